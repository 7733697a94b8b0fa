import {
  type DepartureDto,
  type ServiceDate,
  clockToMinute,
  maxDepartures,
  minutesPerDay,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import type { DepartureDraft } from './line-draft';
import { linesChanged } from './line-events';
import { toDepartureRow } from './line-rows';
import { type Period, cutOut } from './periods';

export interface TimeChange extends Period {
  departTime: string;
}

export function requireOrdered(from?: ServiceDate | null, to?: ServiceDate | null): void {
  if (from && to && to < from) throw new ApiError('datesReversed');
}

export function toDepartureDraft({ nextDay, forMembers, ...dto }: DepartureDto): DepartureDraft {
  requireOrdered(dto.validFrom, dto.validTo);
  return { ...dto, dayOffset: nextDay ? 1 : 0, forMembers: forMembers ?? true };
}

@Injectable()
export class DeparturesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
  ) {}

  async add(lineId: string, draft: DepartureDraft): Promise<void> {
    const { db } = this.prisma;
    const live = { lineId, removedAt: null };
    if (!(await db.stop.count({ where: { ...live, direction: draft.direction } })))
      throw new ApiError('noWayHome');
    if ((await db.departure.count({ where: live })) >= maxDepartures)
      throw new ApiError('setUpLimit', { max: maxDepartures });
    await db.departure.create({ data: { lineId, ...toDepartureRow(draft) } });
    await this.events.emit(linesChanged, { lineIds: [lineId] });
  }

  async remove(lineId: string, id: string): Promise<void> {
    await this.prisma.db.departure.update({
      where: { id, lineId },
      data: { removedAt: this.clock.now() },
    });
    await this.events.emit(linesChanged, { lineIds: [lineId] });
  }

  /** Re-times the same trips, so their seats stay. It overrides earlier changes on its dates. */
  changeTime(
    departureId: string,
    { fromDate, toDate, departTime }: TimeChange,
    lineId?: string,
  ): Promise<void> {
    requireOrdered(fromDate, toDate);
    return this.prisma.transaction(async () => {
      const departure = orNotFound(
        await this.prisma.db.departure.findFirst({ where: { id: departureId, lineId } }),
      );
      const daysApart = Math.round(
        (clockToMinute(departure.departTime) - clockToMinute(departTime)) / minutesPerDay,
      );
      const change = { fromDate, toDate, departTime, dayOffset: departure.dayOffset + daysApart };
      await this.writeTimes(departureId, change, [change]);
      await this.events.emit(linesChanged, { lineIds: [departure.lineId] });
    });
  }

  /** Puts these times in place of whichever were set for a period. The caller emits `linesChanged`. */
  async writeTimes(
    departureId: string,
    period: Period,
    times: (TimeChange & { dayOffset: number })[],
  ): Promise<void> {
    const { departureChange } = this.prisma.db;
    const before = (await departureChange.findMany({ where: { departureId } })).map((old) => ({
      ...old,
      fromDate: fromDbDate(old.fromDate),
      toDate: old.toDate && fromDbDate(old.toDate),
    }));
    await departureChange.deleteMany({ where: { departureId } });
    await departureChange.createMany({
      data: [...cutOut(before, period), ...times].map(
        ({ fromDate, toDate, departTime, dayOffset }) => ({
          departureId,
          departTime,
          dayOffset,
          fromDate: toDbDate(fromDate),
          toDate: toDate ? toDbDate(toDate) : null,
        }),
      ),
    });
  }
}
