import { Module } from '@nestjs/common';
import { AuditModule } from './audit/audit.module';
import { AuthModule } from './auth/auth.module';
import { BookingsModule } from './bookings/bookings.module';
import { CalendarModule } from './calendar/calendar.module';
import { CarshareModule } from './carshare/carshare.module';
import { ChatModule } from './chat/chat.module';
import { ChildrenModule } from './children/children.module';
import { CitiesModule } from './cities/cities.module';
import { DispatchModule } from './dispatch/dispatch.module';
import { HealthModule } from './health/health.module';
import { HistoryModule } from './history/history.module';
import { HttpModule } from './http/http.module';
import { InboxModule } from './inbox/inbox.module';
import { JobsModule } from './jobs/jobs.module';
import { LinesModule } from './lines/lines.module';
import { MembersModule } from './members/members.module';
import { OrganisationsModule } from './organisations/organisations.module';
import { PaymentsModule } from './payments/payments.module';
import { PlansModule } from './plans/plans.module';
import { ProfileModule } from './profile/profile.module';
import { RealtimeModule } from './realtime/realtime.module';
import { RentalsModule } from './rentals/rentals.module';
import { ReportsModule } from './reports/reports.module';
import { RequestsModule } from './requests/requests.module';
import { RosterModule } from './roster/roster.module';
import { SeatsModule } from './seats/seats.module';
import { TrackingModule } from './tracking/tracking.module';
import { TripsModule } from './trips/trips.module';
import { UsersModule } from './users/users.module';

@Module({
  imports: [
    HttpModule,
    JobsModule,
    RealtimeModule,
    UsersModule,
    AuthModule,
    AuditModule,
    InboxModule,
    CitiesModule,
    HealthModule,
    OrganisationsModule,
    LinesModule,
    CalendarModule,
    TripsModule,
    MembersModule,
    SeatsModule,
    PaymentsModule,
    BookingsModule,
    RosterModule,
    PlansModule,
    TrackingModule,
    ChatModule,
    DispatchModule,
    ReportsModule,
    RequestsModule,
    RentalsModule,
    CarshareModule,
    ChildrenModule,
    HistoryModule,
    ProfileModule,
  ],
})
export class AppModule {}
