import { cairoClock, cairoDate, threadRoom, tripRoom, userRoom } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { byId, distinct, groupBy, idsOf } from '../common/collections';
import { Events, defineEvent } from '../common/events';
import type { Prisma, Seat } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { staffOf } from '../trips/trip-access';
import { type Claim, allocate } from './allocation';

type Traveller = { userId: string } | { childId: string };

/** A deleted account or child has lost its seats, and nothing may book it new ones. */
export const seatsErased = defineEvent<Traveller>('seatsErased');

export function toClaim({ id, state, fromOrder, toOrder, memberId, bumped, seq }: Seat): Claim {
  return {
    id,
    state: state as Claim['state'],
    fromOrder,
    toOrder,
    isMember: memberId !== null,
    bumped,
    seq: Number(seq),
  };
}

/**
 * Members' standing seats and bookings, in one table. To change seats: `lock`, write, `settle`,
 * `announce`, all in one transaction. A check in the database stands behind this code.
 */
@Injectable()
export class SeatLedger {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly inbox: InboxService,
    private readonly realtime: Realtime,
  ) {}

  async lock(tripIds: string[]): Promise<void> {
    await this.prisma.db
      .$executeRaw`SELECT FROM "TripLoad" WHERE "tripId" = ANY(${tripIds}::uuid[]) ORDER BY "tripId" FOR NO KEY UPDATE`;
  }

  /**
   * Fits each trip's seats to its vehicle, hands out the free ones, and tells those concerned.
   * Seats in `quiet` were only just asked for, so getting them is not news.
   */
  async settle(tripIds: string[], quiet: string[] = []): Promise<void> {
    const { db } = this.prisma;
    await this.lock(tripIds);
    const unsettled = await db.$queryRaw<
      { id: string; capacity: number; seats: number; nextOrder: number }[]
    >`
      SELECT trip.id, trip.capacity, load.seats, coalesce(
        (SELECT max("order") + 1 FROM "TripStop" WHERE "tripId" = trip.id AND "departedAt" IS NOT NULL), 0
      ) AS "nextOrder"
      FROM "TripLoad" load JOIN "Trip" trip ON trip.id = load."tripId"
      WHERE load."tripId" = ANY(${tripIds}::uuid[]) AND load.open AND (load.seats <> trip.capacity
        OR EXISTS (SELECT FROM "Seat" WHERE "tripId" = trip.id AND state = 'waiting'))`;
    if (unsettled.length === 0) return;

    const seats = await db.seat.findMany({
      where: { tripId: { in: idsOf(unsettled) }, state: { in: ['held', 'waiting'] } },
    });
    const byTrip = groupBy(seats, ({ tripId }) => tripId);
    const outcomes = unsettled.map(({ id, capacity, nextOrder }) =>
      allocate(
        (byTrip.get(id) ?? []).map(toClaim),
        capacity,
        ({ fromOrder }) => fromOrder >= nextOrder,
      ),
    );
    const bumped = idsOf(outcomes.flatMap((outcome) => outcome.bumped));
    const promoted = idsOf(outcomes.flatMap((outcome) => outcome.promoted));
    const unannounced = new Set(quiet);
    const awaited = promoted.filter((id) => !unannounced.has(id));

    await this.write(bumped, { state: 'waiting', bumped: true });
    await db.$executeRaw`
      UPDATE "TripLoad" load SET seats = trip.capacity FROM "Trip" trip
      WHERE trip.id = load."tripId" AND load.seats <> trip.capacity AND trip.id = ANY(${idsOf(unsettled)}::uuid[])`;
    await this.write(
      promoted.filter((id) => unannounced.has(id)),
      { state: 'held' },
    );
    await this.write(awaited, { state: 'held', promotedAt: this.clock.now() });

    const known = byId(seats);
    await this.tell(
      bumped.map((id) => known.get(id) as Seat),
      'seatLost',
    );
    await this.tell(
      awaited.map((id) => known.get(id) as Seat),
      'seatFreed',
    );
  }

  /** Updates the screens of drivers, owners and these riders, and evicts whoever has lost a seat. */
  async announce(tripIds: string[], userIds: (string | null)[] = []): Promise<void> {
    if (tripIds.length === 0 && userIds.length === 0) return;
    const { db } = this.prisma;
    const trips = await db.trip.findMany({
      where: { id: { in: tripIds } },
      select: { id: true, driverId: true, partnerId: true, companyId: true },
    });
    const waiting = await db.seat.groupBy({
      by: ['userId'],
      where: { tripId: { in: tripIds }, state: 'waiting' },
    });
    const riders = distinct([...userIds, ...waiting.map(({ userId }) => userId)]).map(userRoom);
    this.realtime.refresh(distinct([...riders, ...trips.flatMap(staffOf)]), [
      '/trips',
      '/driving',
      '/bookings',
      '/memberships',
      '/lines',
    ]);
    this.realtime.recheck(tripIds.flatMap((id) => [tripRoom(id), threadRoom(id)]));
  }

  /** Frees the coming seats of a person or a child, and leaves their past ones anonymous. A roster row keeps its own. */
  async erase(who: Traveller): Promise<void> {
    const { seat } = this.prisma.db;
    const coming = await seat.findMany({
      where: {
        ...who,
        state: { in: ['held', 'waiting'] },
        load: { open: true },
        OR: [{ memberId: null }, { member: { staffId: null } }],
      },
    });
    const tripIds = coming.map(({ tripId }) => tripId);
    await this.lock(tripIds);
    await this.write(idsOf(coming), { state: 'cancelled' });
    await seat.updateMany({ where: who, data: { userId: null, childId: null, name: '' } });
    await this.events.emit(seatsErased, who);
    await this.settle(tripIds);
    await this.announce(tripIds);
  }

  private async write(ids: string[], data: Prisma.SeatUpdateManyMutationInput): Promise<void> {
    if (ids.length) await this.prisma.db.seat.updateMany({ where: { id: { in: ids } }, data });
  }

  private async tell(seats: Seat[], kind: 'seatLost' | 'seatFreed'): Promise<void> {
    const riders = seats.filter(({ userId }) => userId);
    if (riders.length === 0) return;
    const trips = byId(
      await this.prisma.db.trip.findMany({
        where: { id: { in: distinct(riders.map(({ tripId }) => tripId)) } },
      }),
    );
    await this.inbox.notify(
      riders.map(({ id, userId, tripId, memberId, boardAt }) => ({
        userId: userId as string,
        kind,
        values: {
          line: trips.get(tripId)?.name ?? '',
          date: cairoDate(boardAt),
          time: cairoClock(boardAt),
        },
        subject: memberId ? { type: 'trip', id: tripId } : { type: 'booking', id },
      })),
    );
    await this.announce(
      [...trips.keys()],
      riders.map(({ userId }) => userId),
    );
  }
}
