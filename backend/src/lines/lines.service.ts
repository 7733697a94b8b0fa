import { randomUUID } from 'node:crypto';
import { type ServiceDate, addServiceDays, directions } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { newJoinCode } from '../common/codes';
import { distinct, idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { Line, Prisma } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { Jobs } from '../jobs/jobs.service';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';
import type { CreatedLine, LineDraft } from './line-draft';
import { lineEnding, linesChanged } from './line-events';
import { LineParties } from './line-parties';
import { toDepartureRow, toStopRow } from './line-rows';

/** The life of a line. It checks no access: its callers do. */
@Injectable()
export class LinesService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly inbox: InboxService,
    private readonly parties: LineParties,
  ) {}

  onModuleInit(): void {
    this.jobs.define({ name: 'archive-ended-lines', everyS: 3600, run: () => this.archiveEnded() });
    this.events.on(accountDeleted, ({ userId }) => this.loseDriver(userId));
  }

  create({ stops, departures, booking, ...draft }: LineDraft): Promise<CreatedLine> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const runs = Boolean(draft.partnerId && draft.vehicleId && draft.driverId);
      const vehicle =
        draft.vehicleId && (await db.vehicle.findUniqueOrThrow({ where: { id: draft.vehicleId } }));
      const rows = directions.flatMap((direction) =>
        stops[direction].map((stop, order) => ({
          id: randomUUID(),
          ...toStopRow(stop, direction, order),
        })),
      );
      const line = await db.line.create({
        data: {
          ...draft,
          ...booking,
          code: draft.code ?? (await newJoinCode(db)),
          seats: vehicle ? vehicle.seats : draft.seats,
          status: runs ? 'active' : 'proposed',
          offerState: runs ? 'accepted' : draft.partnerId ? 'offered' : 'none',
          createdAt: this.clock.now(),
          stops: { createMany: { data: rows } },
          departures: { createMany: { data: departures.map(toDepartureRow) } },
        },
      });
      if (line.offerState === 'offered') await this.announceOffer(line);
      await this.events.emit(linesChanged, { lineIds: [line.id] });
      const idsFor = (direction: string): string[] =>
        idsOf(rows.filter((row) => row.direction === direction));
      return {
        id: line.id,
        code: line.code,
        stopIds: { toSite: idsFor('toSite'), toHome: idsFor('toHome') },
      };
    });
  }

  /** The line runs for the last time on the day before. */
  endFrom(lineId: string, fromDate: ServiceDate): Promise<void> {
    return this.prisma.transaction(async () => {
      const validTo = toDbDate(addServiceDays(fromDate, -1));
      const { db } = this.prisma;
      await db.departure.updateMany({
        where: { lineId, OR: [{ validTo: null }, { validTo: { gt: validTo } }] },
        data: { validTo },
      });
      // One that never ran has nothing to finish, and must not stay on offer.
      await db.line.updateMany({
        where: { id: lineId, status: 'proposed' },
        data: { status: 'archived' },
      });
      await this.events.emit(linesChanged, { lineIds: [lineId] });
      await this.events.emit(lineEnding, { lineId, fromDate });
    });
  }

  /** Changes the line's own row, and makes its trips follow. */
  async update(id: string, data: Prisma.LineUncheckedUpdateInput): Promise<Line> {
    const line = await this.prisma.db.line.update({ where: { id }, data });
    await this.events.emit(linesChanged, { lineIds: [id] });
    if (data.status === 'archived')
      await this.events.emit(lineEnding, { lineId: id, fromDate: this.clock.today() });
    return line;
  }

  async announceOffer(line: Line): Promise<void> {
    if (!line.companyId) return;
    const values = {
      line: line.name,
      company: (await this.parties.name([line])).company(line) ?? '',
    };
    const admins = await this.parties.listAdminIds({ partnerId: line.partnerId });
    await this.inbox.notify(admins.map((userId) => ({ userId, kind: 'lineOffered', values })));
  }

  /** A departure falls back on its line's driver, and a line with none is paused. */
  private async loseDriver(driverId: string): Promise<void> {
    const { db } = this.prisma;
    const departures = await db.departure.updateManyAndReturn({
      where: { driverId },
      data: { driverId: null },
    });
    for (const line of await db.line.findMany({ where: { driverId } })) {
      const isRunning = line.status === 'active';
      await this.update(line.id, { driverId: null, ...(isRunning && { status: 'paused' }) });
      if (isRunning) await this.parties.tellAdmins(line, 'lineLostDriver');
    }
    const lineIds = distinct(departures.map(({ lineId }) => lineId));
    await this.events.emit(linesChanged, { lineIds, mustGoThrough: true });
  }

  /** A day's grace lets a night shift's last trip home run. */
  private async archiveEnded(): Promise<void> {
    const ended = { validTo: { lt: toDbDate(addServiceDays(this.clock.today(), -1)) } };
    await this.prisma.db.formerRoute.deleteMany({ where: { lastDate: ended.validTo } });
    const lines = await this.prisma.db.line.findMany({
      where: {
        status: { not: 'archived' },
        departures: {
          some: ended,
          every: {
            OR: [{ AND: [{ validTo: { not: null } }, ended] }, { removedAt: { not: null } }],
          },
        },
      },
    });
    for (const { id } of lines)
      await this.prisma.transaction(() => this.update(id, { status: 'archived' }));
  }
}
