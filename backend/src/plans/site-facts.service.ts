import { examplePlanSettingsIn } from '@fleet/contracts';
import type { Language, PlanInputs, PlanSettings, ServiceDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { millisecondsInDay } from 'date-fns/constants';
import { Clock } from '../common/clock';
import { byId, groupBy, idsOf, minBy } from '../common/collections';
import type { LineMember } from '../generated/prisma/client';
import { withWays } from '../lines/line-rows';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fromJson } from '../roster/json-column';
import { homeOf, isApproximate } from '../roster/locate-homes';
import type { FullSite } from '../roster/own-sites';
import { heldFrom, stillThereOn } from '../roster/staff-rows';
import type { PlanJob } from './pipeline/plan-job';
import { type RunningLine, currentForMembers, kerbOf, kerbStops } from './running-lines';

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

  /** A leaver counts until their date. */
  async inputs(
    site: FullSite,
    settings: PlanSettings,
    forDate: ServiceDate | null = null,
  ): Promise<PlanInputs> {
    const { db } = this.prisma;
    const rows = await db.staffMember.findMany({
      where: { siteId: site.id, ...stillThereOn(this.dateOf(forDate)) },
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
      forDate,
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

  /** The site's lines that have no end date. Nobody who leaves by `forDate` counts as seated. */
  async runningLines(siteId: string, forDate?: ServiceDate | null): Promise<RunningLine[]> {
    const { db } = this.prisma;
    const lines = await db.line.findMany({
      where: { siteId, status: { not: 'archived' }, departures: { some: currentForMembers } },
      include: {
        ...withWays,
        stops: { ...withWays.stops, omit: { path: true } },
        departures: { ...withWays.departures, where: currentForMembers },
        members: { where: heldFrom(this.clock.today()) },
      },
      orderBy: { name: 'asc' },
    });
    const leavers = await db.staffMember.findMany({
      where: { siteId, leavesOn: { gt: toDbDate(this.dateOf(forDate)) } },
    });
    const lastDays = new Map<string | null, number>(
      leavers.map(({ id, leavesOn }) => [id, Number(leavesOn) - millisecondsInDay]),
    );
    const isSeated = (member: LineMember): member is RunningLine['seated'][number] =>
      member.staffId !== null &&
      (!member.validTo || +member.validTo === lastDays.get(member.staffId));
    return lines.map((line) => ({ ...line, seated: line.members.filter(isSeated) }));
  }

  /** The running lines as a plan to start from. */
  async sketches(lines: RunningLine[], { vehicleTypes }: PlanSettings): Promise<PlanJob['start']> {
    const approvals = await this.prisma.db.planApproval.findMany({
      where: { lineId: { in: idsOf(lines) } },
    });
    const numbers = new Set<number>();
    return lines.flatMap((line) => {
      const approval = approvals.find(
        ({ lineId, planId }) => lineId === line.id && planId === line.planId,
      );
      const type =
        vehicleTypes.find(({ name }) => name === approval?.vehicleType) ??
        minBy(vehicleTypes, ({ seats }) => Math.abs(seats - line.seats));
      const byStop = groupBy(line.seated, ({ stopId }) => stopId);
      const stops = kerbStops(line, 'toSite').map((stop) => ({
        kerb: kerbOf(stop),
        riderIds: (byStop.get(stop.id) ?? []).map(({ staffId }) => staffId),
      }));
      if (!type || !line.shiftId || stops.every(({ riderIds }) => riderIds.length === 0)) return [];
      const number = approval && !numbers.has(approval.number) ? approval.number : null;
      if (number) numbers.add(number);
      return { shiftId: line.shiftId, lineId: line.id, number, vehicleType: type.name, stops };
    });
  }

  private dateOf(forDate?: ServiceDate | null): ServiceDate {
    const today = this.clock.today();
    return forDate && forDate > today ? forDate : today;
  }
}
