import {
  type RecurringBookingDto,
  type RecurringOutcome,
  type RecurringView,
  type SeatRequestDto,
  type SeatState,
  addServiceDays,
  horizonDays,
  serviceDates,
  timeAtStop,
  weekdayOf,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { RecurringBooking, Stop } from '../generated/prisma/client';
import { routeOn } from '../lines/dated-routes';
import { namesOf, withWays } from '../lines/line-rows';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { SeatLedger, seatsErased } from '../seats/seat-ledger';
import { BookingReader } from './booking-reader.service';
import { isLateToCancel } from './booking-rows';
import type { Rider } from './passage-sql';
import { Passages, pairOf } from './passages.service';
import { RecurringRenewal } from './recurring-renewal.service';
import { SeatClaims, findRefusal } from './seat-claims.service';

/** A seat that the rider gave up is no longer listed. */
const outcomeOfSeat: Partial<Record<SeatState, RecurringOutcome>> = {
  held: 'booked',
  waiting: 'waiting',
  released: 'noService',
};

@Injectable()
export class RecurringBookings implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly passages: Passages,
    private readonly claims: SeatClaims,
    private readonly renewal: RecurringRenewal,
    private readonly reader: BookingReader,
    private readonly ledger: SeatLedger,
  ) {}

  onModuleInit(): void {
    this.events.on(seatsErased, (who) =>
      this.prisma.db.recurringBooking.deleteMany({ where: who }),
    );
  }

  create(userId: string, { legs, days, childId }: RecurringBookingDto): Promise<RecurringView[]> {
    const rider = { userId, childId: childId ?? null };
    return this.prisma.transaction(async () => {
      await this.claims.lock(rider, []);
      const made = [];
      const due = [];
      for (const leg of legs) {
        const recurring = await this.save(rider, leg, days);
        made.push(recurring);
        due.push(...(await this.renewal.listDue(recurring.id)));
      }
      await this.ledger.lock(due.map(({ tripId }) => tripId));
      await this.renewal.renew(due);
      return this.describeAll(made);
    });
  }

  async list(userId: string): Promise<RecurringView[]> {
    const where = { userId, endedAt: null };
    return this.describeAll(
      await this.prisma.db.recurringBooking.findMany({
        where,
        orderBy: [{ createdAt: 'asc' }, { direction: 'asc' }],
      }),
    );
  }

  /** A seat past its cut-off is kept, so that ending never earns a strike unasked. */
  end(userId: string, id: string): Promise<void> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const now = this.clock.now();
      await this.claims.lock({ userId }, []);
      orNotFound(await db.recurringBooking.findFirst({ where: { id, userId } }));
      await db.recurringBooking.updateMany({
        where: { id, endedAt: null },
        data: { endedAt: now },
      });
      const tripIds = (await this.reader.listComingOf(id, userId)).map(
        ({ passage }) => passage.tripId,
      );
      await this.ledger.lock(tripIds);
      const seats = await this.reader.listComingOf(id, userId);
      const free = seats.filter((seat) => !seat.boardedAt && !isLateToCancel(seat, now));
      await db.seat.updateMany({
        where: { id: { in: free.map((seat) => seat.id) } },
        data: { state: 'cancelled' },
      });
      await this.claims.passOn(userId, tripIds);
    });
  }

  private async save(
    rider: Rider,
    leg: SeatRequestDto,
    askedDays: number[],
  ): Promise<RecurringBooking> {
    const { recurringBooking, departure } = this.prisma.db;
    const { clientId } = leg;
    const made = await recurringBooking.findUnique({
      where: { userId_clientId: { userId: rider.userId, clientId } },
    });
    if (made) return made;

    const now = this.clock.now();
    const wanted = await this.passages.get(rider, leg);
    const refusal = findRefusal(wanted, now);
    if (refusal) throw refusal;
    const { departureId, direction, serviceDate } = wanted.passage;
    const timetable = departureId
      ? await departure.findUnique({ where: { id: departureId } })
      : null;
    const days = timetable?.days.filter((day) => askedDays.includes(day)).sort() ?? [];
    if (!departureId || days.length === 0) throw ApiError.atField('days', 'notRecurring');
    const twins = await recurringBooking.count({
      where: { ...rider, departureId, endedAt: null, days: { hasSome: days } },
    });
    if (twins > 0) throw ApiError.atField('days', 'alreadyRecurring');
    return recurringBooking.create({
      data: {
        ...rider,
        ...pairOf(wanted.passage),
        departureId,
        direction,
        days,
        clientId,
        fromDate: toDbDate(serviceDate),
        createdAt: now,
      },
    });
  }

  private async describeAll(all: RecurringBooking[]): Promise<RecurringView[]> {
    const views = [];
    for (const recurring of all) views.push(await this.describe(recurring));
    return views;
  }

  private async describe(recurring: RecurringBooking): Promise<RecurringView> {
    const { db } = this.prisma;
    const { id, childId, direction, days } = recurring;
    const today = this.clock.today();
    const line = routeOn(
      await db.line.findUniqueOrThrow({ where: { id: recurring.lineId }, include: withWays }),
      fromDbDate(recurring.fromDate) > today ? fromDbDate(recurring.fromDate) : today,
    );
    const served = async (stopId: string): Promise<Stop> => {
      const onRoute = line.stops.find((stop) => stop.id === stopId);
      if (onRoute) return onRoute;
      const stop = await db.stop.findUniqueOrThrow({ where: { id: stopId } });
      return stop.replacedById ? served(stop.replacedById) : stop;
    };
    const [from, to] = [await served(recurring.fromStopId), await served(recurring.toStopId)];
    const departure =
      line.departures.find((each) => each.id === recurring.departureId) ??
      (await db.departure.findUniqueOrThrow({ where: { id: recurring.departureId } }));
    return {
      id,
      childId,
      direction,
      days,
      lineName: line.name,
      from: namesOf(from),
      to: namesOf(to),
      boardTime: timeAtStop(departure, from),
      dates: await this.listDates(recurring),
    };
  }

  private async listDates({
    id,
    days,
    fromDate,
  }: RecurringBooking): Promise<RecurringView['dates']> {
    const today = this.clock.today();
    const rows = await this.prisma.db.$queryRaw<
      { date: string; outcome: RecurringOutcome; state: SeatState | null }[]
    >`
      SELECT d.date::text, d.outcome, (
        SELECT s.state::text FROM "Seat" s JOIN "Trip" t ON t.id = s."tripId"
        WHERE s."recurringId" = d."recurringId" AND t."serviceDate" = d.date ORDER BY s.seq DESC LIMIT 1) AS state
      FROM "RecurringDate" d WHERE d."recurringId" = ${id}::uuid AND d.date >= ${today}::date`;
    const lastDate = addServiceDays(today, horizonDays);
    return serviceDates(today, lastDate)
      .filter((date) => date >= fromDbDate(fromDate) && days.includes(weekdayOf(date)))
      .flatMap((date) => {
        const row = rows.find((tried) => tried.date === date);
        // The last day's trips may not have been made yet, which is not the same as having none.
        if (!row) return date < lastDate ? { date, outcome: 'noService' as const } : [];
        const outcome = row.state ? outcomeOfSeat[row.state] : row.outcome;
        return outcome ? { date, outcome } : [];
      });
  }
}
