import { Injectable, type OnModuleInit } from '@nestjs/common';
import { byId, groupBy } from '../common/collections';
import { Events } from '../common/events';
import { PrismaService } from '../prisma/prisma.service';
import {
  type StatusChange,
  tripCrewsChanged,
  tripEnded,
  tripMarked,
  tripsCancelled,
  tripsCreated,
  tripsReplanned,
} from '../trips/trip-events';
import { accountDeleted } from '../users/user-events';
import { seatsLeft } from './allocation';
import { SeatLedger } from './seat-ledger';
import { StandingSeats } from './standing-seats';

/** Keeps the ledger in step with what happens to trips. */
@Injectable()
export class SeatsFollowTrips implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly ledger: SeatLedger,
    private readonly standing: StandingSeats,
  ) {}

  onModuleInit(): void {
    const { events } = this;
    events.on(tripsCreated, ({ tripIds }) => this.open(tripIds));
    events.on(tripsReplanned, ({ trips }) => this.reseat(trips));
    events.on(tripCrewsChanged, ({ tripIds }) => this.ledger.settle(tripIds));
    events.on(tripsCancelled, ({ tripIds }) => this.close(tripIds, ['held', 'waiting']));
    events.on(tripEnded, ({ tripId }) => this.close([tripId], ['waiting']));
    events.on(tripMarked, ({ tripId, marks }) => this.followMarks(tripId, marks));
    events.on(accountDeleted, ({ userId }) => this.ledger.erase({ userId }));
  }

  private async open(tripIds: string[]): Promise<void> {
    if (tripIds.length === 0) return;
    await this.prisma.db.$executeRaw`
      INSERT INTO "TripLoad" ("tripId", seats, taken, open)
      SELECT id, capacity, '{}', true FROM "Trip" WHERE id = ANY(${tripIds}::uuid[]) AND "lineId" IS NOT NULL
      ON CONFLICT ("tripId") DO UPDATE SET open = true, seats = excluded.seats`;
    await this.standing.followTrips(tripIds);
  }

  private async close(tripIds: string[], states: ('held' | 'waiting')[]): Promise<void> {
    const where = { tripId: { in: tripIds } };
    await this.ledger.lock(tripIds);
    await this.prisma.db.tripLoad.updateMany({ where, data: { open: false } });
    await this.prisma.db.seat.updateMany({
      where: { ...where, state: { in: states } },
      data: { state: 'released' },
    });
  }

  /** Each seat follows its stops, or those that replaced them, to their new places and times. */
  private async reseat(trips: { tripId: string; before: string[] }[]): Promise<void> {
    const { db } = this.prisma;
    const before = new Map(trips.map(({ tripId, before: stopIds }) => [tripId, stopIds]));
    const where = { tripId: { in: [...before.keys()] } };
    await this.ledger.lock(where.tripId.in);
    const stops = groupBy(
      await db.tripStop.findMany({ where, orderBy: { order: 'asc' } }),
      ({ tripId }) => tripId,
    );
    const seats = await db.seat.findMany({
      where: { ...where, state: { in: ['held', 'waiting'] } },
    });
    const asked = trips.flatMap(({ tripId, before: stopIds }) =>
      stopIds.map((stopId) => ({ tripId, stopId })),
    );
    const found = await db.$queryRaw<{ key: string; stopId: string | null }[]>`
      SELECT "tripId"::text || "stopId" AS key, stop_on_trip("tripId", "stopId") AS "stopId"
      FROM json_to_recordset(${JSON.stringify(asked)}::text::json) asked("tripId" uuid, "stopId" uuid)`;
    const successors = new Map(found.map(({ key, stopId }) => [key, stopId]));

    const moved = seats.map(({ id, tripId, fromOrder: oldFrom, toOrder: oldTo }) => {
      const now = stops.get(tripId) ?? [];
      const orderOf = (oldOrder: number): number => {
        const successor = successors.get(`${tripId}${before.get(tripId)?.[oldOrder]}`);
        return now.findIndex(({ stopId }) => stopId === successor);
      };
      const fromOrder = Math.min(Math.max(orderOf(oldFrom), 0), now.length - 2);
      const toOrder = Math.max(orderOf(oldTo), fromOrder + 1);
      return {
        id,
        fromOrder,
        toOrder,
        boardAt: now[fromOrder].plannedAt,
        alightAt: now[toOrder].plannedAt,
      };
    });
    // Stretches may now overlap that did not, so the check is eased until the ledger has settled.
    await db.tripLoad.updateMany({ where, data: { seats: { increment: seats.length } } });
    await db.$executeRaw`
      UPDATE "Seat" seat SET "fromOrder" = moved."fromOrder", "toOrder" = moved."toOrder", "boardAt" = moved."boardAt", "alightAt" = moved."alightAt"
      FROM json_populate_recordset(NULL::"Seat", ${JSON.stringify(moved)}::text::json) moved WHERE moved.id = seat.id`;
    await this.standing.followTrips(where.tripId.in);
    await this.ledger.settle(where.tripId.in);
  }

  /** A no-show frees the seat. If they board after all they get it back, while there is room. */
  private async followMarks(tripId: string, marks: StatusChange[]): Promise<void> {
    const { seat: seats, tripLoad } = this.prisma.db;
    await this.ledger.lock([tripId]);
    const known = byId(
      await seats.findMany({
        where: { tripId, id: { in: marks.map(({ memberRef }) => memberRef) } },
      }),
    );
    for (const { memberRef: id, status, at } of marks) {
      const seat = known.get(id);
      if (!seat) continue;
      let { state } = seat;
      if (status === 'no_show' && state === 'held') state = 'missed';
      else if (status !== 'no_show' && state === 'missed') {
        if (seatsLeft(await tripLoad.findUniqueOrThrow({ where: { tripId } }), seat) > 0)
          state = 'held';
      }
      const rode = status === 'picked_up' || status === 'dropped';
      await seats.update({
        where: { id },
        data: { state, boardedAt: rode ? (seat.boardedAt ?? at) : null },
      });
    }
    if (marks.some(({ status }) => status === 'no_show')) await this.ledger.settle([tripId]);
  }
}
