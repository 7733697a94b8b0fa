import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { SeatsModule } from '../seats/seats.module';
import { BookingsController } from './bookings.controller';
import { SeatReportsController } from './seat-reports.controller';
import { BookingReader } from './booking-reader.service';
import { BookingsFollowLines } from './bookings-follow-lines';
import { BookingsService } from './bookings.service';
import { NearbyStops } from './nearby-stops.service';
import { OfferDetails } from './offer-details.service';
import { OfferSearch } from './offer-search.service';
import { Passages } from './passages.service';
import { Rebooking } from './rebooking.service';
import { RecurringBookings } from './recurring-bookings.service';
import { RecurringRenewal } from './recurring-renewal.service';
import { SavedPlacesService } from './saved-places.service';
import { SeatClaims } from './seat-claims.service';
import { SeatReports } from './seat-reports.service';
import { Strikes } from './strikes.service';
import { UnmetDemand } from './unmet-demand.service';

@Module({
  imports: [LinesModule, SeatsModule],
  controllers: [BookingsController, SeatReportsController],
  providers: [
    BookingReader,
    BookingsFollowLines,
    BookingsService,
    NearbyStops,
    OfferDetails,
    OfferSearch,
    Passages,
    Rebooking,
    RecurringBookings,
    RecurringRenewal,
    SavedPlacesService,
    SeatClaims,
    SeatReports,
    Strikes,
    UnmetDemand,
  ],
  exports: [BookingsService],
})
export class BookingsModule {}
