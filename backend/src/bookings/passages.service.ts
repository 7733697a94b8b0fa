import { type JourneyDto, addServiceDays, cairoDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { addHours, subHours } from 'date-fns';
import { orNotFound } from '../common/api-error';
import { batched } from '../common/batched';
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

type Wish = Rider & JourneyDto;

export const pairOf = ({ lineId, board, alight }: Passage): StopPair => ({
  lineId,
  fromStopId: board.stopId,
  toStopId: alight.stopId,
});

/** Reads what a rider could book. A line that is not open to them looks like no line at all. */
@Injectable()
export class Passages {
  private readonly findBatched = batched((wishes: readonly Wish[]) => this.findAll(wishes));

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  async get(rider: Rider, journey: JourneyDto): Promise<RiderPassage> {
    return orNotFound(await this.find(rider, journey));
  }

  /** As `get`, sharing its query with other requests, and so not for use in a transaction. */
  async getAmongOthers(rider: Rider, journey: JourneyDto): Promise<RiderPassage> {
    return orNotFound(await this.findBatched({ ...journey, ...rider }));
  }

  async find(rider: Rider, journey: JourneyDto): Promise<RiderPassage | null> {
    return (await this.findAll([{ ...journey, ...rider }]))[0];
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

  /** One round trip to the database, since every booking starts here. */
  private async findAll(wishes: readonly Wish[]): Promise<(RiderPassage | null)[]> {
    type Row = Pick<RiderPassage, 'passage' | 'person'> & { at: number; strikes: string[] };
    const asked = JSON.stringify(wishes.map((wish, at) => ({ ...wish, at })));
    const rows = await this.prisma.db.$queryRaw<Row[]>`/* prepared */
      SELECT wish.at, found.* FROM json_to_recordset(${asked}::text::json)
        wish(at int, "userId" uuid, "childId" uuid, "tripId" uuid, "fromStopId" uuid, "toStopId" uuid),
      LATERAL (
        SELECT ${passageJson} AS passage, CASE WHEN wish."childId" IS NULL
            THEN (SELECT json_build_object('name', name, 'displayName', "displayName") FROM "User" WHERE id = wish."userId")
            ELSE (SELECT json_build_object('name', name, 'displayName', name) FROM "LineMember"
              WHERE "childId" = wish."childId" ORDER BY seq DESC LIMIT 1) END AS person,
          to_json(ARRAY(SELECT "struckAt" FROM "Seat" WHERE "userId" = wish."userId"
            AND "childId" IS NOT DISTINCT FROM wish."childId" AND strike IS NOT NULL)) AS strikes
        FROM "Trip" t ${passageJoins(Prisma.sql`wish."fromStopId"`, Prisma.sql`wish."toStopId"`)}
        WHERE t.id = wish."tripId"
          AND ${mayBook({ userId: Prisma.sql`wish."userId"`, childId: Prisma.sql`wish."childId"` })}
        OFFSET 0
      ) found`;
    return wishes.map(({ userId, childId }, index) => {
      const row = rows.find(({ at }) => at === index);
      if (!row) return null;
      const strikes = row.strikes.map((struckAt) => new Date(struckAt));
      return { passage: row.passage, person: row.person, rider: { userId, childId }, strikes };
    });
  }
}
