import { pageWindow } from '@fleet/contracts';
import type {
  CreatePlanDto,
  Page,
  PageQuery,
  PlanDetail,
  PlanSettings,
  PlanSummary,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { byId, idsOf } from '../common/collections';
import type { Plan } from '../generated/prisma/client';
import { fromDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fromJson, toJson } from '../roster/json-column';
import { OwnSites, type FullSite } from '../roster/own-sites';
import { dateAhead } from '../roster/staff-rows';
import { findDrift } from './drift';
import { startOf } from './pipeline/plan-job';
import { isEstimated } from './estimated';
import { bulkyColumns, inputsOf, resultOf, toSummary } from './plan-rows';
import { PlanRunner } from './plan-runner.service';
import { sittingsOn } from './running-lines';
import { SiteFacts } from './site-facts.service';

const MOST_AT_ONCE = 3;

@Injectable()
export class PlansService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly cities: CitiesService,
    private readonly ownSites: OwnSites,
    private readonly facts: SiteFacts,
    private readonly runner: PlanRunner,
  ) {}

  async settings(
    actor: Actor,
    siteId: string,
  ): Promise<{ settings: PlanSettings; isExample: boolean }> {
    await this.ownSites.get(actor, siteId);
    return this.facts.settings(siteId, actor.language);
  }

  async saveSettings(actor: Actor, siteId: string, settings: PlanSettings): Promise<void> {
    const site = await this.ownSites.get(actor, siteId);
    const names = settings.vehicleTypes.map(({ name }) => name);
    const repeat = names.findIndex((name, index) => names.indexOf(name) < index);
    if (repeat >= 0)
      throw ApiError.atField(`vehicleTypes.${repeat}.name`, 'planVehicleNamesRepeat');
    for (const point of [...settings.preferredStops, ...settings.forbiddenStops]) {
      this.cities.requireServed(site.company.city, point);
    }
    const data = { siteId, settings: toJson({ ...settings }) };
    await this.prisma.transaction(async () => {
      await this.prisma.db.sitePlanSettings.upsert({
        where: { siteId },
        create: data,
        update: data,
      });
      await this.audit.record({
        actorId: actor.id,
        action: 'plan.settingsSaved',
        label: {
          en: `Set the rates and limits of ${site.name}`,
          ar: `ضبط أسعار وحدود ${site.name}`,
        },
        subjectId: siteId,
        companyId: site.companyId,
        details: Object.fromEntries(
          settings.vehicleTypes.map((type) => [
            type.name,
            `${type.dayPiastres / 100} + ${type.kmPiastres / 100}/km`,
          ]),
        ),
      });
    });
  }

  async list(actor: Actor, siteId: string, query: PageQuery): Promise<Page<PlanSummary>> {
    const site = await this.ownSites.get(actor, siteId);
    this.runner.warmUp(site, (await this.facts.settings(siteId, actor.language)).settings);
    const { plan } = this.prisma.db;
    const rows = await plan.findMany({
      where: { siteId },
      omit: bulkyColumns,
      orderBy: { number: 'desc' },
      ...pageWindow(query),
    });
    return { items: rows.map(toSummary), total: await plan.count({ where: { siteId } }) };
  }

  async create(actor: Actor, siteId: string, dto: CreatePlanDto): Promise<PlanSummary> {
    const site = await this.ownSites.get(actor, siteId);
    return this.ownSites.exclusively(siteId, async () => {
      const { db } = this.prisma;
      await this.requireRoomToSearch(site.companyId);
      const source = dto.fromPlanId
        ? orNotFound(await db.plan.findFirst({ where: { id: dto.fromPlanId, siteId } }))
        : null;
      const base = source
        ? inputsOf(source).settings
        : (await this.facts.settings(siteId, actor.language)).settings;
      const limits = {
        maxWalkM: dto.maxWalkM ?? base.maxWalkM,
        maxRideMin: dto.maxRideMin ?? base.maxRideMin,
        searchS: dto.searchS ?? base.searchS,
      };
      const forDate = dto.forDate
        ? dateAhead(dto.forDate, this.clock.today(), 'forDate')
        : source && inputsOf(source).forDate;
      const inputs = await this.facts.inputs(site, { ...base, ...limits }, forDate);
      if (inputs.people.length === 0) throw new ApiError('planNobody');
      const running = await this.facts.runningLines(siteId, forDate);
      const fewestChanges = dto.fewestChanges ?? false;
      const runningIds = new Set<string | null>(idsOf(running));
      const kept = source
        ? resultOf(source).lines.map((line) => ({
            ...startOf(line),
            lineId: runningIds.has(line.lineId) ? line.lineId : null,
          }))
        : await this.facts.sketches(running, inputs.settings);
      const last = await db.plan.aggregate({ where: { siteId }, _max: { number: true } });
      const plan = await db.plan.create({
        omit: bulkyColumns,
        data: {
          ...limits,
          siteId,
          fewestChanges,
          companyId: site.companyId,
          number: (last._max.number ?? 0) + 1,
          createdAt: this.clock.now(),
          estimated: isEstimated(this.cities.get(site.company.city), inputs),
          inputs: toJson(inputs),
          start: toJson(fewestChanges ? kept : []),
          before: toJson(sittingsOn(running)),
        },
      });
      this.runner.wake();
      return toSummary(plan);
    });
  }

  async requireRoomToSearch(companyId: string): Promise<void> {
    const searching = await this.prisma.db.plan.count({
      where: { companyId, state: { in: ['queued', 'running'] } },
    });
    if (searching >= MOST_AT_ONCE) throw new ApiError('planBusy');
  }

  async progress(actor: Actor, id: string): Promise<PlanSummary> {
    const where = { id, companyId: orNotFound(actor.managedCompanyId) };
    return toSummary(
      orNotFound(await this.prisma.db.plan.findFirst({ where, omit: bulkyColumns })),
    );
  }

  async detail(actor: Actor, id: string): Promise<PlanDetail> {
    const { db } = this.prisma;
    const plan = orNotFound(await db.plan.findUnique({ where: { id } }));
    const site = await this.ownSites.get(actor, plan.siteId);
    const inputs = inputsOf(plan);
    const approvals = await db.planApproval.findMany({ where: { planId: id } });
    const lines = byId(
      await db.line.findMany({ where: { id: { in: approvals.map(({ lineId }) => lineId) } } }),
    );
    const linked = await db.staffMember.findMany({
      where: { siteId: site.id, userId: { not: null } },
      select: { id: true },
    });
    return {
      ...toSummary(plan),
      ...inputs,
      ...resultOf(plan),
      city: site.company.city,
      siteName: site.name,
      undoCount: await db.planUndo.count({ where: { planId: id } }),
      drift: findDrift(inputs, await this.facts.inputs(site, inputs.settings, inputs.forDate))
        .counts,
      before: fromJson(plan.before),
      withAccount: idsOf(linked),
      approvals: Object.fromEntries(
        approvals.map(({ number, lineId, startsOn }) => {
          const { code, name } = orNotFound(lines.get(lineId));
          return [number, { code, name, startsOn: fromDbDate(startsOn) }];
        }),
      ),
    };
  }

  async stop(actor: Actor, id: string): Promise<void> {
    await this.progress(actor, id);
    await this.prisma.db.plan.updateMany({
      where: { id, state: { in: ['queued', 'running'] } },
      data: { stopping: true },
    });
  }

  async remove(actor: Actor, id: string): Promise<void> {
    const { siteId } = await this.progress(actor, id);
    await this.ownSites.exclusively(siteId, async () => {
      const { count } = await this.prisma.db.plan.deleteMany({
        where: { id, approvals: { none: {} } },
      });
      if (count === 0) throw new ApiError('planHasApprovedLines');
    });
  }

  /** Changes a finished plan under its site's lock. */
  async change(
    actor: Actor,
    id: string,
    apply: (plan: Plan, site: FullSite) => Promise<void>,
  ): Promise<void> {
    const { siteId } = await this.progress(actor, id);
    await this.ownSites.exclusively(siteId, async () => {
      const plan = orNotFound(await this.prisma.db.plan.findUnique({ where: { id } }));
      if (plan.state !== 'ready') throw new ApiError('planNotReady');
      await apply(plan, await this.ownSites.get(actor, siteId));
    });
  }
}
