import { Module } from '@nestjs/common';
import { SeatLedger } from './seat-ledger';
import { SeatsFollowTrips } from './seats-follow-trips';
import { StandingSeats } from './standing-seats';

@Module({
  providers: [SeatLedger, SeatsFollowTrips, StandingSeats],
  exports: [SeatLedger, StandingSeats],
})
export class SeatsModule {}
