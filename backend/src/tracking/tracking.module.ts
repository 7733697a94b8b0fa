import { Module } from '@nestjs/common';
import { TripsModule } from '../trips/trips.module';
import { OneOffErasure } from './one-off-erasure';
import { PointIntake } from './point-intake';
import { PointWriter } from './point-writer';
import { TrackService } from './track.service';
import { TrackingController } from './tracking.controller';
import { TripAlerts } from './trip-alerts';
import { TripCourses } from './trip-courses';

@Module({
  imports: [TripsModule],
  controllers: [TrackingController],
  providers: [OneOffErasure, PointIntake, PointWriter, TrackService, TripAlerts, TripCourses],
  exports: [TrackService],
})
export class TrackingModule {}
