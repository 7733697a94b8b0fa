import { Module } from '@nestjs/common';
import { CalendarModule } from '../calendar/calendar.module';
import { LinesModule } from '../lines/lines.module';
import { DrivingController } from './driving.controller';
import { LostDriver } from './lost-driver';
import { PassengerLists } from './passenger-lists';
import { TripAccess } from './trip-access';
import { TripActions } from './trip-actions';
import { TripControlController } from './trip-control.controller';
import { TripControl } from './trip-control';
import { TripFeedback } from './trip-feedback';
import { TripMaker } from './trip-maker';
import { TripMarks } from './trip-marks';
import { TripNews } from './trip-news';
import { TripReader } from './trip-reader';
import { TripRunning } from './trip-running';
import { TripSchedule } from './trip-schedule';
import { TripStore } from './trip-store';
import { TripsController } from './trips.controller';

@Module({
  imports: [LinesModule, CalendarModule],
  controllers: [DrivingController, TripControlController, TripsController],
  providers: [
    LostDriver,
    TripAccess,
    TripActions,
    TripControl,
    TripFeedback,
    TripMaker,
    TripMarks,
    TripNews,
    PassengerLists,
    TripReader,
    TripRunning,
    TripSchedule,
    TripStore,
  ],
  exports: [PassengerLists, TripAccess, TripMaker, TripNews, TripRunning, TripStore],
})
export class TripsModule {}
