import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { MembersModule } from '../members/members.module';
import { TripsModule } from '../trips/trips.module';
import { SampleData } from './sample-data';
import { Simulator } from './simulator';

@Module({ imports: [LinesModule, MembersModule, TripsModule], providers: [SampleData, Simulator] })
export class SamplesModule {}
