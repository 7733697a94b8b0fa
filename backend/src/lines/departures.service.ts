import {
  type DepartureDto,
  type ServiceDate,
  addServiceDays,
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

export interface TimeChange {
  fromDate: ServiceDate;
  toDate?: ServiceDate | null;
  departTime: string;
  /** By default, whichever puts the new time nearest to the usual one. */
  dayOffset?: number;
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
    { fromDate, toDate, departTime, dayOffset }: TimeChange,
    lineId?: string,
  ): Promise<void> {
    requireOrdered(fromDate, toDate);
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const departure = orNotFound(
        await db.departure.findFirst({
          where: { id: departureId, lineId },
          include: { changes: true },
        }),
      );
      const kept = departure.changes.flatMap((old) => {
        const time = { departureId, departTime: old.departTime, dayOffset: old.dayOffset };
        const [from, to] = [fromDbDate(old.fromDate), old.toDate && fromDbDate(old.toDate)];
        const before = {
          ...time,
          from,
          to: to && to < fromDate ? to : addServiceDays(fromDate, -1),
        };
        const after = toDate && {
          ...time,
          from: from > toDate ? from : addServiceDays(toDate, 1),
          to,
        };
        return [before, ...(after ? [after] : [])].filter(
          (part) => !part.to || part.from <= part.to,
        );
      });
      const daysApart = Math.round(
        (clockToMinute(departure.departTime) - clockToMinute(departTime)) / minutesPerDay,
      );
      const added = {
        departureId,
        departTime,
        dayOffset: dayOffset ?? departure.dayOffset + daysApart,
        from: fromDate,
        to: toDate,
      };
      await db.departureChange.deleteMany({ where: { departureId } });
      await db.departureChange.createMany({
        data: [...kept, added].map(({ from, to, ...time }) => ({
          ...time,
          fromDate: toDbDate(from),
          toDate: to ? toDbDate(to) : null,
        })),
      });
      await this.events.emit(linesChanged, { lineIds: [departure.lineId] });
    });
  }
}
