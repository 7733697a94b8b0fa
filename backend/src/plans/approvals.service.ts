import { addServiceDays } from '@fleet/contracts';
import type { ApprovePlanDto, PlanDetail, PlannedLine, ServiceDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { Plan } from '../generated/prisma/client';
import { linesChanged, stopsMoved } from '../lines/line-events';
import { LineReplanning } from '../lines/line-replanning.service';
import { LinesService } from '../lines/lines.service';
import { RosterSeats, type Placement } from '../members/roster-seats.service';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { toJson } from '../roster/json-column';
import type { FullSite } from '../roster/own-sites';
import { dateAhead } from '../roster/staff-rows';
import { Settings } from '../settings/settings';
import { requireApprovable } from './approval-checks';
import { draftOf, rotationOf } from './line-drafts';
import { holdingOf, placementsOf } from './placements';
import { inputsOf, requireRevision, resultColumns, resultOf } from './plan-rows';
import { PlansService } from './plans.service';
import { Rotations } from './rotations.service';
import type { RunningLine } from './running-lines';
import { SiteFacts } from './site-facts.service';

interface Approval extends ApprovePlanDto {
  actor: Actor;
  plan: Plan;
  site: FullSite;
}

/** Turns a plan's lines into real ones. A line that continues a running one changes it in place. */
@Injectable()
export class Approvals {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly settings: Settings,
    private readonly audit: AuditService,
    private readonly plans: PlansService,
    private readonly facts: SiteFacts,
    private readonly lines: LinesService,
    private readonly replanning: LineReplanning,
    private readonly seats: RosterSeats,
    private readonly rotations: Rotations,
  ) {}

  async approve(actor: Actor, id: string, dto: ApprovePlanDto): Promise<PlanDetail> {
    await this.plans.change(actor, id, async (plan, site) => {
      const { db } = this.prisma;
      const result = resultOf(plan);
      const numbered = (number: number): PlannedLine =>
        orNotFound(result.lines.find((line) => line.number === number));
      const chosen = [...new Set(dto.lines?.map(numbered) ?? result.lines)].filter(
        ({ approved }) => !approved,
      );
      if (chosen.length === 0) return;
      const approval = { ...dto, actor, plan, site };
      const running = await this.facts.runningLines(site.id, dto.startsOn);
      await this.check(approval, chosen, running);
      await this.putInService(approval, chosen);
      await this.endEmptiedLines(site, running, result.lines, dto.startsOn);
      // An undo would bring approved lines back as proposed ones.
      await db.planUndo.deleteMany({ where: { planId: id } });
      await db.plan.updateMany({
        where: { id },
        data: resultColumns(result, inputsOf(plan).shifts),
      });
      await this.audit.record({
        actorId: actor.id,
        action: 'plan.approved',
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
    { plan, site, revision, startsOn, partnerId }: Approval,
    chosen: PlannedLine[],
    running: RunningLine[],
  ): Promise<void> {
    const planned = { ...inputsOf(plan), ...resultOf(plan) };
    requireRevision(plan, revision);
    dateAhead(startsOn, this.clock.today(), 'startsOn');
    if (planned.forDate && startsOn < planned.forDate)
      throw ApiError.atField('startsOn', 'planStartsTooEarly', { date: planned.forDate });
    if (plan.estimated && this.settings.mode === 'serve') throw new ApiError('planNeedsStreets');
    if (partnerId) {
      const where = { id: partnerId, city: site.company.city };
      orNotFound(await this.prisma.db.partner.findFirst({ where }));
    }
    const inputs = await this.facts.inputs(site, planned.settings, planned.forDate);
    requireApprovable(chosen, planned, { inputs, running });
  }

  /** Trips follow last, when stops, places and times are all written, so only real changes are told. */
  private async putInService(approval: Approval, chosen: PlannedLine[]): Promise<void> {
    const { db } = this.prisma;
    const { actor, plan, site, partnerId, startsOn: fromDate } = approval;
    const inputs = inputsOf(plan);
    const lineCount = resultOf(plan).lines.length;
    const people = await db.staffMember.findMany({ where: { siteId: site.id } });
    const holdings = new Map(people.map((row) => [row.id, holdingOf(row, site, fromDate)]));
    const placements: Placement[] = [];
    const movedStops = new Map<string, string[]>();
    for (const line of chosen) {
      const draft = {
        ...draftOf(line, inputs, site, { language: actor.language, fromDate, lineCount }),
        planId: plan.id,
        partnerId,
      };
      const rotation = rotationOf(line, inputs);
      const { lineId } = line;
      if (lineId) await this.rotations.handOver(lineId, fromDate);
      const made = lineId
        ? { ...(await this.replanning.rewrite(lineId, draft, fromDate)), id: lineId }
        : await this.lines.create(draft);
      if ('movedIds' in made) movedStops.set(made.id, made.movedIds);
      await db.planApproval.create({
        data: {
          planId: plan.id,
          number: line.number,
          lineId: made.id,
          vehicleType: line.vehicleType,
          startsOn: toDbDate(fromDate),
          ...(rotation && { rotation: toJson(rotation), rotatedTo: toDbDate(fromDate) }),
        },
      });
      placements.push(...placementsOf(line, made, holdings));
      Object.assign(line, { approved: true, lineId: made.id });
    }
    const lineIds = [...movedStops.keys()];
    await this.seats.unseat(idsOf(resultOf(plan).unplaced), lineIds, fromDate);
    await this.seats.place(placements, fromDate);
    for (const [lineId, stopIds] of movedStops) {
      await this.events.emit(stopsMoved, { lineId, stopIds, fromDate });
      await this.replanning.askForSeats(lineId, fromDate);
    }
    await this.rotations.extend();
    await this.events.emit(linesChanged, { lineIds, mustGoThrough: true });
  }

  /** A planned line whose whole roster has just moved to other lines has no reason to run. */
  private async endEmptiedLines(
    site: FullSite,
    before: RunningLine[],
    planned: PlannedLine[],
    fromDate: ServiceDate,
  ): Promise<void> {
    const awaited = new Set(planned.map(({ lineId }) => lineId));
    const hadRoster = new Set(
      idsOf(before.filter(({ members }) => members.some(({ staffId }) => staffId))),
    );
    for (const line of await this.facts.runningLines(site.id, fromDate)) {
      const isEmptied = hadRoster.has(line.id) && line.seated.length === 0;
      if (!line.planId || !isEmptied || awaited.has(line.id)) continue;
      // Someone whose move takes effect later rides it until then.
      const freeDates = line.members.flatMap(({ staffId, validTo }) =>
        staffId && validTo ? addServiceDays(fromDbDate(validTo), 1) : [],
      );
      await this.lines.endFrom(line.id, [fromDate, ...freeDates].sort().at(-1) ?? fromDate);
    }
  }
}
