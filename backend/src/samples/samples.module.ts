import { Module } from '@nestjs/common';
import { ChildrenModule } from '../children/children.module';
import { LinesModule } from '../lines/lines.module';
import { MembersModule } from '../members/members.module';
import { RosterModule } from '../roster/roster.module';
import { SeatsModule } from '../seats/seats.module';
import { TripsModule } from '../trips/trips.module';
import { SampleData } from './sample-data';
import { SamplePeople } from './sample-people';
import { SamplePlaces } from './sample-places';
import { Simulator } from './simulator';

@Module({
  imports: [ChildrenModule, LinesModule, MembersModule, RosterModule, SeatsModule, TripsModule],
  providers: [SampleData, SamplePeople, SamplePlaces, Simulator],
})
export class SamplesModule {}
