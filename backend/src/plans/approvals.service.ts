import { brokenLimits, directions, firstName, riderIdsOf } from '@fleet/contracts';
import type {
  ApprovePlanDto,
  LineKind,
  PlanDetail,
  PlannedLine,
  ServiceDate,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { byId } from '../common/collections';
import type { Plan, StaffMember } from '../generated/prisma/client';
import type { CreatedLine, LineDraft } from '../lines/line-draft';
import { LinesService } from '../lines/lines.service';
import { RosterSeats, type Placement } from '../members/roster-seats.service';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { toJson } from '../roster/json-column';
import type { FullSite } from '../roster/own-sites';
import { dateAhead } from '../roster/staff-rows';
import { Settings } from '../settings/settings';
import { findDrift } from './drift';
import { departureTimes, eachWay, stopDrafts } from './line-drafts';
import { inputsOf, requireRevision, resultColumns, resultOf } from './plan-rows';
import { PlansService } from './plans.service';
import { Rotations, type Rotation } from './rotations.service';
import { SiteFacts, type RunningLine } from './site-facts.service';

const LINE_KINDS: Record<FullSite['company']['kind'], LineKind> = {
  company: 'employee',
  university: 'university',
  school: 'school',
};

/** The part of a place that names its holder. A pupil's has no account until it has a Child. */
export function holderOf(
  person: StaffMember,
  { company }: FullSite,
): Pick<Placement, 'staffId' | 'name' | 'userId' | 'childId'> {
  const { id, name, userId, childId } = person;
  return {
    staffId: id,
    name: firstName(name),
    childId,
    userId: company.kind === 'school' && !childId ? null : userId,
  };
}

@Injectable()
export class Approvals {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly audit: AuditService,
    private readonly plans: PlansService,
    private readonly facts: SiteFacts,
    private readonly lines: LinesService,
    private readonly seats: RosterSeats,
    private readonly rotations: Rotations,
  ) {}

  async approve(actor: Actor, id: string, dto: ApprovePlanDto): Promise<PlanDetail> {
    await this.plans.change(actor, id, async (plan, site) => {
      const { db } = this.prisma;
      const { lines, unplaced } = resultOf(plan);
      const asked =
        dto.lines?.map((number) => orNotFound(lines.find((line) => line.number === number))) ??
        lines;
      const chosen = [...new Set(asked)].filter(({ approved }) => !approved);
      if (chosen.length === 0) return;
      requireRevision(plan, dto.revision);
      dateAhead(dto.startsOn, this.clock.today(), 'startsOn');
      if (plan.estimated && this.settings.mode === 'serve') throw new ApiError('planNeedsStreets');
      if (dto.partnerId)
        orNotFound(
          await db.partner.findFirst({ where: { id: dto.partnerId, city: site.company.city } }),
        );
      const running = await this.facts.runningLines(site.id);
      await this.check(plan, site, chosen, running);

      const people = byId(await db.staffMember.findMany({ where: { siteId: site.id } }));
      const placements: Placement[] = [];
      for (const line of chosen) {
        const created = await this.createLine(plan, site, line, dto, actor);
        placements.push(
          ...placementsOf(
            line,
            created,
            (staffId) => orNotFound(people.get(staffId)),
            site,
            dto.startsOn,
          ),
        );
        Object.assign(line, { approved: true, lineId: created.id });
      }
      await this.seats.place(placements, dto.startsOn);
      await this.endEmptiedLines(site, running, lines, dto.startsOn);
      await this.rotations.extend();
      // An undo would bring approved lines back as proposed ones.
      await db.planUndo.deleteMany({ where: { planId: id } });
      await db.plan.updateMany({
        where: { id },
        data: resultColumns({ lines, unplaced }, inputsOf(plan).shifts),
      });
      await this.audit.record({
        actorId: actor.id,
        action: 'planApproved',
        label: {
          en: `Approved lines of plan ${plan.number} at ${site.name}`,
          ar: `اعتماد خطوط من الخطة ${plan.number} في ${site.name}`,
        },
        subjectId: id,
        companyId: site.companyId,
        details: { lines: chosen.map(({ number }) => number).join(', '), startsOn: dto.startsOn },
      });
    });
    return this.plans.detail(actor, id);
  }

  private async check(
    plan: Plan,
    site: FullSite,
    chosen: PlannedLine[],
    running: RunningLine[],
  ): Promise<void> {
    const inputs = inputsOf(plan);
    const { lines, unplaced } = resultOf(plan);
    const now = await this.facts.inputs(site, inputs.settings);
    const { staleIds } = findDrift(inputs, now);
    const staying = byId(now.people);
    const lineOf = new Map(lines.flatMap((line) => riderIdsOf(line).map((id) => [id, line])));
    const knownUnplaced = byId(unplaced);
    for (const line of chosen) {
      const named = { line: line.number };
      if (brokenLimits(line, lines, inputs.settings).length > 0)
        throw new ApiError('planBreaksLimits', named);
      if (riderIdsOf(line).some((id) => staleIds.has(id)))
        throw new ApiError('planOutOfDate', named);
      if (!line.lineId) continue;
      const replaced = running.find(({ id }) => id === line.lineId);
      if (!replaced) throw new ApiError('planOutOfDate', named);
      for (const { personId } of this.facts.sittings([replaced])) {
        const [person, next] = [staying.get(personId), lineOf.get(personId)];
        if (!person || knownUnplaced.has(personId)) continue;
        if (!next) throw new ApiError('planOutOfDate', named);
        if (!chosen.includes(next))
          throw new ApiError('planWouldStrand', { name: person.name, line: next.number });
      }
    }
  }

  private async createLine(
    plan: Plan,
    site: FullSite,
    line: PlannedLine,
    dto: ApprovePlanDto,
    actor: Actor,
  ): Promise<CreatedLine> {
    const { shifts, settings, rotationFrom } = inputsOf(plan);
    const shift = orNotFound(shifts.find(({ id }) => id === line.shiftId));
    const weeks = [shift, ...shift.rotatesWith].map((hours) =>
      departureTimes(line, hours, settings),
    );
    const sitePoint = { lat: site.lat, lng: site.lng, name: { ar: site.name, en: site.name } };
    const draft: LineDraft = {
      name: `${line.number} · ${line.toSite.stops[0].name[actor.language]}`.slice(0, 80),
      kind: LINE_KINDS[site.company.kind],
      city: site.company.city,
      seats: line.seats,
      companyId: site.companyId,
      siteId: site.id,
      shiftId: shift.id,
      planId: plan.id,
      partnerId: dto.partnerId,
      ratePiastres: Math.round(line.dayPiastres / directions.length),
      stops: eachWay((direction) => stopDrafts(line[direction], direction, sitePoint)),
      departures: directions.map((direction) => ({
        direction,
        days: shift.days,
        validFrom: dto.startsOn,
        ...weeks[0][direction],
      })),
    };
    const created = line.lineId
      ? await this.lines.replace(line.lineId, draft, dto.startsOn)
      : await this.lines.create(draft);
    const startsOn = toDbDate(dto.startsOn);
    const rotation: Rotation | null =
      rotationFrom && weeks.length > 1 ? { fromDate: rotationFrom, weeks } : null;
    await this.prisma.db.planApproval.create({
      data: {
        planId: plan.id,
        number: line.number,
        lineId: created.id,
        vehicleType: line.vehicleType,
        startsOn,
        ...(rotation && { rotation: toJson(rotation), rotatedTo: startsOn }),
      },
    });
    return created;
  }

  /** A planned line whose whole roster has just moved to other lines has no reason to run. */
  private async endEmptiedLines(
    site: FullSite,
    before: RunningLine[],
    planned: PlannedLine[],
    fromDate: ServiceDate,
  ): Promise<void> {
    const awaited = new Set(planned.map(({ lineId }) => lineId));
    const hadRoster = new Set(this.facts.sittings(before).map(({ lineId }) => lineId));
    for (const line of await this.facts.runningLines(site.id)) {
      const isEmptied = hadRoster.has(line.id) && this.facts.sittings([line]).length === 0;
      if (line.planId && isEmptied && !awaited.has(line.id))
        await this.lines.endFrom(line.id, fromDate);
    }
  }
}

function placementsOf(
  { toSite, toHome }: PlannedLine,
  { id: lineId, stopIds }: CreatedLine,
  personOf: (staffId: string) => StaffMember,
  site: FullSite,
  startsOn: ServiceDate,
): Placement[] {
  const homeStopIds = new Map(
    toHome.stops.flatMap(({ riders }, index) =>
      riders.map(({ id }) => [id, stopIds.toHome[index + 1]]),
    ),
  );
  return toSite.stops.flatMap(({ riders }, index) =>
    riders.map(({ id, walkM }) => {
      const person = personOf(id);
      const fromDate =
        person.fromDate && person.fromDate > toDbDate(startsOn)
          ? fromDbDate(person.fromDate)
          : undefined;
      return {
        ...holderOf(person, site),
        lineId,
        stopId: stopIds.toSite[index],
        homeStopId: homeStopIds.get(id),
        walkM,
        fromDate,
      };
    }),
  );
}
