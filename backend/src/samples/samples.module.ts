import { Module } from '@nestjs/common';
import { ChildrenModule } from '../children/children.module';
import { LinesModule } from '../lines/lines.module';
import { MembersModule } from '../members/members.module';
import { RosterModule } from '../roster/roster.module';
import { TripsModule } from '../trips/trips.module';
import { SampleData } from './sample-data';
import { Simulator } from './simulator';

@Module({
  imports: [ChildrenModule, LinesModule, MembersModule, RosterModule, TripsModule],
  providers: [SampleData, Simulator],
})
export class SamplesModule {}
