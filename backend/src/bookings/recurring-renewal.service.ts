import {
  type JourneyDto,
  type RecurringOutcome,
  type ServiceDate,
  addServiceDays,
  horizonDays,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { groupBy } from '../common/collections';
import { Events } from '../common/events';
import { InboxService } from '../inbox/inbox.service';
import { Jobs } from '../jobs/jobs.service';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { tripsCancelled, tripsCreated } from '../trips/trip-events';
import type { Rider } from './passage-sql';
import { Passages } from './passages.service';
import { SeatClaims } from './seat-claims.service';

export interface DueDate extends Rider, JourneyDto {
  recurringId: string;
  lineName: string;
  date: ServiceDate;
}

const jobName = 'renew-recurring-bookings';

/** Books each recurring commute on its trips as they appear. A holiday has no trip, so no seat. */
@Injectable()
export class RecurringRenewal implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly inbox: InboxService,
    private readonly passages: Passages,
    private readonly claims: SeatClaims,
  ) {}

  onModuleInit(): void {
    this.jobs.define({ name: jobName, everyS: 600, run: (signal) => this.renewAll(signal) });
    this.events.on(tripsCreated, () => this.jobs.wake(jobName));
    // If a cancelled trip comes back, its date is tried again.
    this.events.on(
      tripsCancelled,
      ({ tripIds }) => this.prisma.db.$executeRaw`
      DELETE FROM "RecurringDate" d USING "Seat" s JOIN "Trip" t ON t.id = s."tripId"
      WHERE t.id = ANY(${tripIds}::uuid[]) AND s.state <> 'cancelled'
        AND d."recurringId" = s."recurringId" AND d.date = t."serviceDate"`,
    );
  }

  /** The dates that have a trip and have not been tried, the oldest recurring bookings first. */
  listDue(onlyId: string | null): Promise<DueDate[]> {
    const today = this.clock.today();
    return this.prisma.db.$queryRaw`
      SELECT r.id AS "recurringId", r."userId", r."childId", t.id AS "tripId", t.name AS "lineName",
        t."serviceDate"::text AS date, stop_on_trip(t.id, r."fromStopId") AS "fromStopId", stop_on_trip(t.id, r."toStopId") AS "toStopId"
      FROM "RecurringBooking" r JOIN "Trip" t ON t."departureId" = r."departureId"
      WHERE r."endedAt" IS NULL AND r.id = coalesce(${onlyId}::uuid, r.id) AND t.state IN ('scheduled', 'started')
        AND t."serviceDate" BETWEEN greatest(r."fromDate", ${today}::date) AND ${addServiceDays(today, horizonDays)}::date
        AND extract(dow FROM t."serviceDate")::int = ANY(r.days)
        AND NOT EXISTS (SELECT FROM "RecurringDate" d WHERE d."recurringId" = r.id AND d.date = t."serviceDate")
      ORDER BY r."createdAt", r.id, t."serviceDate"`;
  }

  /** Tries each date once, under locks that the caller holds. Gives the dates that got no seat. */
  async renew(dates: DueDate[]): Promise<ServiceDate[]> {
    const gaps = [];
    for (const due of dates) {
      const outcome = await this.tryDate(due);
      await this.prisma.db.recurringDate.create({
        data: { recurringId: due.recurringId, date: toDbDate(due.date), outcome },
      });
      if (outcome !== 'booked') gaps.push(due.date);
    }
    return gaps;
  }

  private async renewAll(signal: AbortSignal): Promise<void> {
    for (const [id, seen] of groupBy(await this.listDue(null), (due) => due.recurringId)) {
      if (signal.aborted) return;
      const [{ userId, lineName }] = seen;
      await this.prisma.transaction(async () => {
        await this.claims.lock(
          { userId },
          seen.map(({ tripId }) => tripId),
        );
        const gaps = await this.renew(await this.listDue(id));
        if (gaps.length === 0) return;
        const dates = gaps.map((date) => `${date.slice(8)}/${date.slice(5, 7)}`).join(' · ');
        await this.inbox.notify([
          { userId, kind: 'recurringGaps', values: { line: lineName, dates } },
        ]);
      });
    }
  }

  private async tryDate(due: DueDate): Promise<RecurringOutcome> {
    const wanted = await this.passages.find(due, due);
    if (!wanted) return 'noService';
    try {
      const seat = await this.claims.claim(wanted, {
        recurringId: due.recurringId,
        waitlist: true,
      });
      return seat.state === 'held' ? 'booked' : 'waiting';
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      if (error.code === 'seatClash') return 'clash';
      return error.code === 'sameDayOnly' ? 'restricted' : 'noService';
    }
  }
}
