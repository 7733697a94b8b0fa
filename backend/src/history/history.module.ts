import { Module } from '@nestjs/common';
import { LinesModule } from '../lines/lines.module';
import { TrackingModule } from '../tracking/tracking.module';
import { TripsModule } from '../trips/trips.module';
import { HistoryController } from './history.controller';
import { HistoryService } from './history.service';

@Module({
  imports: [LinesModule, TripsModule, TrackingModule],
  controllers: [HistoryController],
  providers: [HistoryService],
})
export class HistoryModule {}
