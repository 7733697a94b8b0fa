import { clockToMinute, examplePlanSettingsIn, minuteToClock } from '@fleet/contracts';
import type { Language, PlanInputs, PlanSettings, Sitting } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { byId, groupBy, idsOf, minBy } from '../common/collections';
import type { Departure, Line, LineMember, Stop } from '../generated/prisma/client';
import { namesOf, stopsOf } from '../lines/line-rows';
import { fromDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fromJson } from '../roster/json-column';
import { homeOf, isApproximate } from '../roster/locate-homes';
import type { FullSite } from '../roster/own-sites';
import { heldFrom } from '../roster/staff-rows';
import type { PlanJob } from './pipeline/plan-job';

export type RunningLine = Line & { stops: Stop[]; departures: Departure[]; members: LineMember[] };

export const kerbOf = (stop: Stop): Sitting['stop'] => ({
  lat: stop.lat,
  lng: stop.lng,
  name: namesOf(stop),
});

/** The stops where people board or get off: all of a direction's but the site. */
export function kerbStops(line: RunningLine, direction: Stop['direction']): Stop[] {
  const way = stopsOf(line, direction);
  return direction === 'toSite' ? way.slice(0, -1) : way.slice(1);
}

export function pickupTime({ departures }: RunningLine, { offsetS }: Stop): string {
  const departTime = departures.find(({ direction }) => direction === 'toSite')?.departTime;
  return minuteToClock(clockToMinute(departTime ?? '00:00') + Math.floor(offsetS / 60));
}

/** Reads a site as planning sees it: its settings, its people, and the lines that run now. */
@Injectable()
export class SiteFacts {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  async settings(
    siteId: string,
    language: Language,
  ): Promise<{ settings: PlanSettings; isExample: boolean }> {
    const row = await this.prisma.db.sitePlanSettings.findUnique({ where: { siteId } });
    return {
      settings: row ? fromJson(row.settings) : examplePlanSettingsIn(language),
      isExample: !row,
    };
  }

  async inputs(site: FullSite, settings: PlanSettings): Promise<PlanInputs> {
    const { db } = this.prisma;
    const rows = await db.staffMember.findMany({
      where: { siteId: site.id, leavesOn: null },
      select: {
        id: true,
        name: true,
        shiftId: true,
        phone: true,
        lat: true,
        lng: true,
        pinSource: true,
      },
      orderBy: { searchKey: 'asc' },
    });
    const rotation = await db.shiftRotation.findUnique({ where: { siteId: site.id } });
    const cycle = (rotation?.shiftIds ?? []).flatMap((id) => byId(site.shifts).get(id) ?? []);
    const firstSibling = new Map(rows.toReversed().map(({ phone, id }) => [phone, id]));
    return {
      site: { lat: site.lat, lng: site.lng },
      settings,
      rotationFrom: rotation && fromDbDate(rotation.fromDate),
      shifts: site.shifts.map(({ id, name, startTime, endTime, days }) => {
        const at = idsOf(cycle).indexOf(id);
        const following = at < 0 ? [] : [...cycle.slice(at + 1), ...cycle.slice(0, at)];
        const rotatesWith = following.map((next) => ({
          startTime: next.startTime,
          endTime: next.endTime,
        }));
        return { id, name, startTime, endTime, days, rotatesWith };
      }),
      people: rows.map((row) => ({
        id: row.id,
        name: row.name,
        shiftId: row.shiftId,
        home: homeOf(row),
        approximate: isApproximate(row),
        household:
          (site.company.kind === 'school' && row.phone && firstSibling.get(row.phone)) || null,
      })),
    };
  }

  /** The site's lines that have no end date, each with those whose places have none either. */
  runningLines(siteId: string): Promise<RunningLine[]> {
    const current = { removedAt: null, validTo: null, forMembers: true };
    return this.prisma.db.line.findMany({
      where: { siteId, status: { not: 'archived' }, departures: { some: current } },
      include: {
        stops: { where: { removedAt: null }, orderBy: { order: 'asc' } },
        departures: { where: current },
        members: { where: heldFrom(this.clock.today()) },
      },
      orderBy: { name: 'asc' },
    });
  }

  sittings(lines: RunningLine[]): Sitting[] {
    return lines.flatMap((line) => {
      const stops = byId(line.stops);
      return line.members.flatMap(({ staffId, stopId, validTo }) => {
        const stop = stops.get(stopId);
        if (!staffId || !stop || validTo) return [];
        return {
          personId: staffId,
          lineId: line.id,
          lineName: line.name,
          stop: kerbOf(stop),
          time: pickupTime(line, stop),
        };
      });
    });
  }

  /** The running lines as a plan to start from. */
  async sketches(lines: RunningLine[], { vehicleTypes }: PlanSettings): Promise<PlanJob['start']> {
    const approvals = await this.prisma.db.planApproval.findMany({
      where: { lineId: { in: idsOf(lines) } },
    });
    const numbers = new Set<number>();
    return lines.flatMap((line) => {
      const approval = approvals.find(({ lineId }) => lineId === line.id);
      const type =
        vehicleTypes.find(({ name }) => name === approval?.vehicleType) ??
        minBy(vehicleTypes, ({ seats }) => Math.abs(seats - line.seats));
      const byStop = groupBy(
        line.members.filter(({ validTo }) => !validTo),
        ({ stopId }) => stopId,
      );
      const stops = kerbStops(line, 'toSite').map((stop) => ({
        kerb: kerbOf(stop),
        riderIds: (byStop.get(stop.id) ?? []).flatMap(({ staffId }) => staffId ?? []),
      }));
      if (!type || !line.shiftId || stops.every(({ riderIds }) => riderIds.length === 0)) return [];
      const number = approval && !numbers.has(approval.number) ? approval.number : null;
      if (number) numbers.add(number);
      return { shiftId: line.shiftId, lineId: line.id, number, vehicleType: type.name, stops };
    });
  }
}
