import { type JourneyDto, addServiceDays, cairoDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { addHours, subHours } from 'date-fns';
import { orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { type Passage, findObstacle } from './passage';
import { type Rider, mayBook, passageJoins, passageJson } from './passage-sql';

export interface StopPair {
  lineId: string;
  fromStopId: string;
  toStopId: string;
}

/** By the planned time at the boarding stop. */
export interface BoardingWindow {
  around: Date | string | number;
  hoursBefore: number;
  hoursAfter: number;
}

/** A passage with what the rules need to know about the person who wants it. */
export interface RiderPassage {
  passage: Passage;
  rider: Rider;
  strikes: Date[];
  /** What the driver's list will call them. */
  person: { name: string; displayName: string | null };
}

export const pairOf = ({ lineId, board, alight }: Passage): StopPair => ({
  lineId,
  fromStopId: board.stopId,
  toStopId: alight.stopId,
});

/** Reads what a rider could book. A line that is not open to them looks like no line at all. */
@Injectable()
export class Passages {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  async get(rider: Rider, journey: JourneyDto): Promise<RiderPassage> {
    return orNotFound(await this.find(rider, journey));
  }

  /** One round trip to the database, since every booking starts here. */
  async find(
    rider: Rider,
    { tripId, fromStopId, toStopId }: JourneyDto,
  ): Promise<RiderPassage | null> {
    const { userId, childId } = rider;
    const person = childId
      ? Prisma.sql`SELECT name, name AS "displayName" FROM "LineMember" WHERE "childId" = ${childId}::uuid ORDER BY seq DESC LIMIT 1`
      : Prisma.sql`SELECT name, "displayName" FROM "User" WHERE id = ${userId}::uuid`;
    type Row = Pick<RiderPassage, 'passage' | 'person'> & { strikes: string[] };
    const [row] = await this.prisma.db.$queryRaw<Row[]>`/* prepared */
      SELECT ${passageJson} AS passage, (SELECT to_json(person) FROM (${person}) person) AS person,
        to_json(ARRAY(SELECT "struckAt" FROM "Seat" WHERE "userId" = ${userId}::uuid
          AND "childId" IS NOT DISTINCT FROM ${childId}::uuid AND strike IS NOT NULL)) AS strikes
      FROM "Trip" t ${passageJoins(Prisma.sql`${fromStopId}::uuid`, Prisma.sql`${toStopId}::uuid`)}
      WHERE t.id = ${tripId}::uuid AND ${mayBook(rider)}`;
    return row ? { ...row, rider, strikes: row.strikes.map((at) => new Date(at)) } : null;
  }

  /** Every bookable run between these stops in that time, full ones included, earliest first. */
  async listOpen(
    rider: Rider,
    pairs: StopPair[],
    { around, hoursBefore, hoursAfter }: BoardingWindow,
  ): Promise<Passage[]> {
    if (pairs.length === 0) return [];
    const [from, to] = [subHours(around, hoursBefore), addHours(around, hoursAfter)];
    // A night shift's trip may leave on the day before or after its service date.
    const [fromDate, toDate] = [
      addServiceDays(cairoDate(from), -1),
      addServiceDays(cairoDate(to), 1),
    ];
    // OFFSET 0 keeps the planner to one index look-up for each pair.
    const rows = await this.prisma.db.$queryRaw<{ passage: Passage }[]>`
      SELECT found.passage
      FROM json_to_recordset(${JSON.stringify(pairs)}::json) pair("lineId" uuid, "fromStopId" uuid, "toStopId" uuid),
      LATERAL (
        SELECT ${passageJson} AS passage, board."plannedAt"
        FROM "Trip" t ${passageJoins(Prisma.sql`pair."fromStopId"`, Prisma.sql`pair."toStopId"`)}
        WHERE t."lineId" = pair."lineId" AND t."serviceDate" BETWEEN ${fromDate}::date AND ${toDate}::date
          AND board."plannedAt" BETWEEN ${from.toISOString()}::timestamptz AND ${to.toISOString()}::timestamptz
          AND t.state IN ('scheduled', 'started') AND ${mayBook(rider)}
        OFFSET 0
      ) found ORDER BY found."plannedAt"`;
    const now = this.clock.now();
    return rows.map(({ passage }) => passage).filter((passage) => !findObstacle(passage, now));
  }
}
