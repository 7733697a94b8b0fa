import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { distinct, groupBy, idsOf } from '../common/collections';
import type { Prisma, SeatState } from '../generated/prisma/client';
import { ridesOn } from '../lines/places-taken';
import { PrismaService } from '../prisma/prisma.service';
import { withStops } from '../trips/trip-rows';
import { SeatLedger } from './seat-ledger';

type OpenTrip = Prisma.TripGetPayload<{ include: typeof withStops }>;
type Member = Prisma.LineMemberGetPayload<{ include: { skips: true } }>;

interface Wanted {
  tripId: string;
  memberId: string;
  /** A seat is asked for as `waiting`, and the ledger hands it out. */
  state: SeatState;
  fromOrder: number;
  toOrder: number;
  boardAt: Date;
  alightAt: Date;
  userId: string | null;
  childId: string | null;
  name: string;
}

/** The seat that a member should have on a trip, if any. */
function findWanted(trip: OpenTrip, member: Member): Wanted | null {
  if (member.state !== 'active' || !ridesOn(member, trip.serviceDate)) return null;
  const { stops, direction, serviceDate } = trip;
  const own = stops.find(
    ({ stopId }) => stopId === (direction === 'toSite' ? member.stopId : member.homeStopId),
  );
  const [board, alight] = direction === 'toSite' ? [own, stops.at(-1)] : [stops[0], own];
  if (!board || !alight || board.order >= alight.order) return null;
  const skips = member.skips.some(
    (skip) =>
      skip.fromDate <= serviceDate &&
      serviceDate <= skip.toDate &&
      (skip.direction ?? direction) === direction,
  );
  const { id: memberId, userId, childId, name } = member;
  return {
    tripId: trip.id,
    memberId,
    userId,
    childId,
    name,
    state: skips ? 'skipped' : 'waiting',
    fromOrder: board.order,
    toOrder: alight.order,
    boardAt: board.plannedAt,
    alightAt: alight.plannedAt,
  };
}

/** Keeps members' seats on coming trips equal to their memberships and skipped days. */
@Injectable()
export class StandingSeats {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly ledger: SeatLedger,
  ) {}

  async followMembers(memberIds: string[]): Promise<void> {
    const members = await this.prisma.db.lineMember.findMany({
      where: { id: { in: memberIds } },
      include: { skips: true },
    });
    const trips = await this.listTrips({
      lineId: { in: distinct(members.map(({ lineId }) => lineId)) },
    });
    await this.sync(trips, members);
    await this.ledger.announce(
      idsOf(trips),
      members.map(({ userId }) => userId),
    );
  }

  async followTrips(tripIds: string[]): Promise<void> {
    const trips = await this.listTrips({ id: { in: tripIds } });
    if (trips.length === 0) return;
    const where = {
      lineId: { in: distinct(trips.map(({ lineId }) => lineId)) },
      state: 'active' as const,
    };
    await this.sync(
      trips,
      await this.prisma.db.lineMember.findMany({
        where,
        include: { skips: true },
        orderBy: { seq: 'asc' },
      }),
    );
  }

  private listTrips(where: Prisma.TripWhereInput): Promise<OpenTrip[]> {
    return this.prisma.db.trip.findMany({
      where: { ...where, forMembers: true, state: { in: ['scheduled', 'started'] } },
      include: withStops,
    });
  }

  private async sync(trips: OpenTrip[], members: Member[]): Promise<void> {
    const { db } = this.prisma;
    const tripIds = idsOf(trips);
    await this.ledger.lock(tripIds);
    const byLine = groupBy(members, ({ lineId }) => lineId);
    const wanted = trips.flatMap((trip) =>
      (byLine.get(trip.lineId ?? '') ?? []).flatMap((member) => findWanted(trip, member) ?? []),
    );

    // A held seat stays held while its stretch does not grow. One that has been used is left alone,
    // and so is a day on which the person has booked another seat.
    const written = await db.$queryRaw<{ id: string; state: SeatState }[]>`
      WITH wanted AS MATERIALIZED (
        SELECT * FROM json_populate_recordset(NULL::"Seat", ${JSON.stringify(wanted)}::text::json) w
        WHERE NOT EXISTS (
          SELECT FROM "Seat" booked WHERE booked."userId" = w."userId" AND booked."memberId" IS NULL
            AND booked."childId" IS NOT DISTINCT FROM w."childId" AND booked.state = 'held' AND w.state <> 'skipped'
            AND booked."boardAt" < w."alightAt" AND w."boardAt" < booked."alightAt"
        )
      ), ended AS (
        UPDATE "Seat" seat SET state = 'cancelled'
        WHERE "tripId" = ANY(${tripIds}::uuid[]) AND "memberId" = ANY(${idsOf(members)}::uuid[]) AND state <> 'cancelled'
          AND ("tripId", "memberId") NOT IN (SELECT "tripId", "memberId" FROM wanted)
      )
      INSERT INTO "Seat" AS seat ("tripId", "memberId", state, "fromOrder", "toOrder", "boardAt", "alightAt", "userId", "childId", name, "createdAt")
      SELECT "tripId", "memberId", state, "fromOrder", "toOrder", "boardAt", "alightAt", "userId", "childId", name, ${this.clock.now()}::timestamptz FROM wanted
      ON CONFLICT ("tripId", "memberId") DO UPDATE SET
        state = CASE
          WHEN seat.state = 'missed' OR (seat.state = 'held' AND seat."boardedAt" IS NOT NULL) THEN seat.state
          WHEN seat.state = 'held' AND excluded.state = 'waiting'
            AND excluded."fromOrder" >= seat."fromOrder" AND excluded."toOrder" <= seat."toOrder" THEN seat.state
          ELSE excluded.state END,
        "fromOrder" = CASE WHEN seat."boardedAt" IS NULL THEN excluded."fromOrder" ELSE seat."fromOrder" END,
        "toOrder" = CASE WHEN seat."boardedAt" IS NULL THEN excluded."toOrder" ELSE seat."toOrder" END,
        "boardAt" = excluded."boardAt", "alightAt" = excluded."alightAt",
        "userId" = excluded."userId", "childId" = excluded."childId", name = excluded.name
      RETURNING id, state::text`;
    // Nobody holds two seats at once, so a wait for another one at that hour ends.
    await db.$executeRaw`
      UPDATE "Seat" booked SET state = 'released' FROM "Seat" own
      WHERE own.id = ANY(${idsOf(written)}::uuid[]) AND own.state IN ('held', 'waiting')
        AND booked."userId" = own."userId" AND booked."childId" IS NOT DISTINCT FROM own."childId"
        AND booked."memberId" IS NULL AND booked.state = 'waiting'
        AND booked."boardAt" < own."alightAt" AND own."boardAt" < booked."alightAt"`;
    await this.ledger.settle(tripIds, idsOf(written.filter(({ state }) => state === 'waiting')));
  }
}
