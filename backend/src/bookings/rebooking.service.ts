import { type SeatOffer, type UsualCommute, horizonDays } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns';
import { Clock } from '../common/clock';
import { PrismaService } from '../prisma/prisma.service';
import { BookingReader } from './booking-reader.service';
import { NearbyStops } from './nearby-stops.service';
import { longestWalkM } from './offer-ranking';
import { type Passage, cancelRulesOf, describeOffer } from './passage';
import { seatPassages } from './passage-sql';
import { Passages, type StopPair, pairOf } from './passages.service';
import { findRefusal } from './seat-claims.service';

type Habit = StopPair & { departureId: string; childId: string | null };

const habitDays = 60;

/** Suggests what a rider would book next: their usual commute, or a stand-in for a lost seat. */
@Injectable()
export class Rebooking {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly reader: BookingReader,
    private readonly passages: Passages,
    private readonly stops: NearbyStops,
  ) {}

  /** Runs with a free seat between the same places, on this line or another, nearest in time first. */
  async listOtherTrips(userId: string, seatId: string): Promise<SeatOffer[]> {
    const { passage, childId } = await this.reader.getRow(userId, seatId);
    const { city } = await this.prisma.db.trip.findUniqueOrThrow({ where: { id: passage.tripId } });
    const nearby = await this.stops.listPairs(
      { userId, childId },
      { city, from: passage.board, to: passage.alight },
      { walkM: longestWalkM, mostPairs: 60 },
    );
    const otherLines = new Map(
      nearby.reverse().map((pair): [string, StopPair] => [pair.lineId, pair]),
    );
    const pairs = [...otherLines.set(passage.lineId, pairOf(passage)).values()];
    const runs = await this.passages.listOpen({ userId, childId }, pairs, {
      around: passage.board.plannedAt,
      hoursBefore: 24,
      hoursAfter: 96,
    });
    const apartMs = (run: Passage): number =>
      Math.abs(Date.parse(run.board.plannedAt) - Date.parse(passage.board.plannedAt));
    return runs
      .filter((run) => run.tripId !== passage.tripId && run.seatsLeft > 0)
      .sort((a, b) => apartMs(a) - apartMs(b))
      .slice(0, 6)
      .map((run) => describeOffer(run, this.clock.now()));
  }

  async findUsual(userId: string): Promise<UsualCommute | null> {
    const now = this.clock.now();
    const [habit] = await this.prisma.db.$queryRaw<Habit[]>`
      SELECT t."lineId", t."departureId", board."stopId" AS "fromStopId", alight."stopId" AS "toStopId", s."childId"
      FROM ${seatPassages}
      WHERE s."userId" = ${userId}::uuid AND s."memberId" IS NULL AND s.state = 'held'
        AND t."departureId" IS NOT NULL AND s."boardAt" > ${subDays(now, habitDays).toISOString()}::timestamptz
      GROUP BY 1, 2, 3, 4, 5, t.direction ORDER BY count(*) DESC, t.direction, max(s.seq) DESC LIMIT 1`;
    if (!habit) return null;

    const rider = { userId, childId: habit.childId };
    const runs = await this.passages.listOpen(rider, [habit], {
      around: now,
      hoursBefore: 0,
      hoursAfter: (horizonDays + 1) * 24,
    });
    const taken = await this.prisma.db.seat.findMany({
      where: { ...rider, state: { in: ['held', 'waiting'] }, alightAt: { gt: now } },
      select: { boardAt: true, alightAt: true },
    });
    const isFree = ({ board, alight }: Passage): boolean =>
      taken.every(
        (seat) =>
          seat.alightAt <= new Date(board.plannedAt) || new Date(alight.plannedAt) <= seat.boardAt,
      );
    const run = runs.find(
      (one) => one.departureId === habit.departureId && one.seatsLeft > 0 && isFree(one),
    );
    if (!run || findRefusal(await this.passages.get(rider, { ...habit, tripId: run.tripId }), now))
      return null;
    return { ...describeOffer(run, now), childId: habit.childId, rules: cancelRulesOf(run) };
  }
}
