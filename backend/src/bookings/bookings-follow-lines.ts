import { type ServiceDate, addServiceDays } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { InboxService } from '../inbox/inbox.service';
import { linesChanged, stopsMoved } from '../lines/line-events';
import { namesOf } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';

/** Tells those who book a line what its changes mean for them. Their seats follow by themselves. */
@Injectable()
export class BookingsFollowLines implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly inbox: InboxService,
  ) {}

  onModuleInit(): void {
    this.events.on(stopsMoved, (moved) =>
      this.tellOfStops(moved.lineId, moved.stopIds, moved.fromDate),
    );
    this.events.on(linesChanged, ({ lineIds }) => this.tellOfEndings(lineIds));
  }

  private async tellOfStops(lineId: string, stopIds: string[], date: ServiceDate): Promise<void> {
    if (stopIds.length === 0) return;
    type Row = { userId: string; line: string; nameAr: string; nameEn: string };
    const rows = await this.prisma.db.$queryRaw<Row[]>`
      WITH booked AS (
        SELECT s."userId", stop."stopId" FROM "Trip" t
        JOIN "Seat" s ON s."tripId" = t.id AND s."memberId" IS NULL AND s.state IN ('held', 'waiting')
        JOIN "TripStop" stop ON stop."tripId" = t.id AND stop."order" IN (s."fromOrder", s."toOrder")
        WHERE t."lineId" = ${lineId}::uuid AND t."serviceDate" >= ${date}::date AND t.state = 'scheduled'
        UNION SELECT "userId", unnest(ARRAY["fromStopId", "toStopId"]) FROM "RecurringBooking"
        WHERE "lineId" = ${lineId}::uuid AND "endedAt" IS NULL
      )
      SELECT DISTINCT ON (booked."userId") booked."userId", l.name AS line, now."nameAr", now."nameEn"
      FROM booked JOIN "Stop" now ON now.id = current_stop(booked."stopId") JOIN "Line" l ON l.id = now."lineId"
      WHERE booked."stopId" = ANY(${stopIds}::uuid[]) ORDER BY booked."userId", now.direction`;
    await this.inbox.notify(
      rows.map(({ userId, line, ...stop }) => ({
        userId,
        kind: 'bookedStopMoved',
        values: { line, date, stop: namesOf(stop) },
      })),
    );
  }

  /** A recurring booking goes with its departure: at once, or after that one's last date. */
  private async tellOfEndings(lineIds: string[]): Promise<void> {
    const today = this.clock.today();
    type Row = { userId: string; lineId: string; line: string; lastDate: ServiceDate };
    const rows = await this.prisma.db.$queryRaw<Row[]>`
      SELECT DISTINCT r."userId", l.id AS "lineId", l.name AS line, CASE
        WHEN d."removedAt" IS NULL AND l.status <> 'archived' THEN d."validTo"
        ELSE least(d."validTo", ${today}::date - 1) END::text AS "lastDate"
      FROM "Line" l JOIN "Departure" d ON d."lineId" = l.id JOIN "RecurringBooking" r ON r."departureId" = d.id
      WHERE l.id = ANY(${lineIds}::uuid[]) AND r."endedAt" IS NULL
        AND (d."removedAt" IS NOT NULL OR d."validTo" IS NOT NULL OR l.status = 'archived')`;
    if (rows.length === 0) return;
    await this.inbox.notify(
      rows.map(({ userId, lineId, line, lastDate }) => ({
        userId,
        kind: 'recurringEnds',
        values: { line, date: addServiceDays(lastDate, 1) },
        onceKey: `recurringEnds:${lineId}:${lastDate}`,
      })),
    );
    await this.prisma.db.$executeRaw`
      UPDATE "RecurringBooking" r SET "endedAt" = ${this.clock.now()}::timestamptz
      FROM "Departure" d JOIN "Line" l ON l.id = d."lineId"
      WHERE d.id = r."departureId" AND l.id = ANY(${lineIds}::uuid[]) AND r."endedAt" IS NULL
        AND (d."removedAt" IS NOT NULL OR l.status = 'archived')`;
  }
}
