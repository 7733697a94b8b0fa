import type { TripActionDto } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { min } from 'date-fns';
import { type Actor, managesPartner } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import type { Trip } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { TripNews } from './trip-news';
import { TripStore } from './trip-store';

/** Whether this person drives the trip, or did: their phone may still hold work on it. */
export function droveTrip(actor: Actor, trip: Pick<Trip, 'driverId' | 'formerDriverIds'>): boolean {
  return trip.driverId === actor.id || trip.formerDriverIds.includes(actor.id);
}

export interface Doing {
  trip: Trip;
  /** When it was done. Never in the future. */
  at: Date;
  /** Why the trip was no longer the driver's to work on, if so. */
  conflict: 'cancelled' | 'swapped' | 'closed' | null;
}

function findConflict(actor: Actor, trip: Trip): Doing['conflict'] {
  if (trip.state === 'cancelled') return 'cancelled';
  if (trip.driverId !== actor.id && !managesPartner(actor, trip.partnerId)) return 'swapped';
  const wasClosedOnThem = trip.state === 'completed' && trip.endCause !== 'driver';
  return wasClosedOnThem && trip.driverId === actor.id ? 'closed' : null;
}

/** What all of a driver's actions share: access, exactly-once, and conflicts for the dispatcher. */
@Injectable()
export class TripActions {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly store: TripStore,
    private readonly news: TripNews,
  ) {}

  perform(
    actor: Actor,
    { tripId, clientId, at: claimed }: TripActionDto,
    work: (doing: Doing) => Promise<unknown>,
  ): Promise<void> {
    return this.prisma.transaction(async () => {
      const [trip] = await this.store.lock([tripId]);
      if (!trip || !(droveTrip(actor, trip) || managesPartner(actor, trip.partnerId)))
        throw new ApiError('notFound');
      const at = min([new Date(claimed), this.clock.now()]);
      const conflict = findConflict(actor, trip);
      const data = { tripId, clientId, conflict: conflict !== null };
      const { count } = await this.prisma.db.tripAction.createMany({ data, skipDuplicates: true });
      if (count === 0) return;
      await work({ trip, at, conflict });
      if (conflict)
        await this.news.raise(trip, {
          kind: 'conflict',
          key: `conflict:${conflict}`,
          detail: conflict,
          reporterId: actor.id,
        });
    });
  }
}
