import { Injectable, type OnModuleInit } from '@nestjs/common';
import { distinct, idsOf } from '../common/collections';
import { Events } from '../common/events';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';
import { TripSchedule } from './trip-schedule';
import { TripStore } from './trip-store';

/** Frees the trips that a dispatcher gave to a driver who has since deleted their account. */
@Injectable()
export class LostDriver implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly store: TripStore,
    private readonly schedule: TripSchedule,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, ({ userId }) => this.free(userId));
  }

  /** A timetabled trip goes back to its line's crew. Any other has none to go back to. */
  private async free(driverId: string): Promise<void> {
    const trips = await this.prisma.db.trip.updateManyAndReturn({
      where: { driverId, crewPinned: true, startedAt: null },
      data: { crewPinned: false },
    });
    if (trips.length === 0) return;
    const unscheduled = trips.filter(({ departureId }) => !departureId);
    await this.store.cancel(idsOf(unscheduled), 'dispatcher', null);
    const lineIds = distinct(trips.map(({ lineId }) => lineId));
    await this.schedule.schedule(lineIds, { refuseClashes: false });
  }
}
