import { setTimeout as sleep } from 'node:timers/promises';
import { sumOf, type CostPoint, type PlanSettings } from '@fleet/contracts';
import { Injectable, Logger, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { Clock } from '../common/clock';
import type { Plan, Prisma } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { fromJson, toJson } from '../roster/json-column';
import type { FullSite } from '../roster/own-sites';
import { Settings } from '../settings/settings';
import { bandsOf } from './pipeline/bands';
import { startOf, type PlanJob, type PlanOutcome } from './pipeline/plan-job';
import { PlanningPool } from './pipeline/planning-pool';
import { isFixed } from './pipeline/shift-task';
import { inputsOf, resultColumns, resultOf } from './plan-rows';

const JOB = 'search-plans';
const BEAT_MS = 300;
const STALE_S = 15;
const MOST_AT_ONCE = 3;
/** A plan that keeps killing its process is given up on. */
const MOST_ATTEMPTS = 5;

/** Claims waiting plans and searches them. Their rows hold all that a restart needs to go on. */
@Injectable()
export class PlanRunner implements OnModuleInit, OnModuleDestroy {
  private readonly pool = new PlanningPool();
  private readonly searches = new Set<Promise<void>>();
  private readonly logger = new Logger(PlanRunner.name);
  private isClosing = false;

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly settings: Settings,
    private readonly jobs: Jobs,
    private readonly cities: CitiesService,
  ) {}

  onModuleInit(): void {
    this.jobs.define({ name: JOB, everyS: 3, parallel: true, run: () => this.claimWaiting() });
  }

  async onModuleDestroy(): Promise<void> {
    this.isClosing = true;
    await this.pool.close();
    await Promise.all(this.searches);
  }

  /** Whoever looks at a site's roster or plans is likely to start one, and then need not wait for threads. */
  warmUp({ company, shifts }: FullSite, settings: PlanSettings): void {
    if (!this.settings.env.RUN_JOBS || this.isClosing) return;
    this.pool
      .warmUp(this.cities.get(company.city), bandsOf(shifts, settings))
      .catch((error: unknown) => this.isClosing || this.logger.warn(error));
  }

  wake(): void {
    this.jobs.wake(JOB);
  }

  private async claimWaiting(): Promise<void> {
    const { plan: plans } = this.prisma.db;
    const waiting: Prisma.PlanWhereInput = {
      OR: [
        { state: 'queued' },
        { state: 'running', heartbeatAt: { lt: this.clock.inSeconds(-STALE_S) } },
      ],
    };
    while (this.searches.size < MOST_AT_ONCE && !this.isClosing) {
      const next = await plans.findFirst({
        where: waiting,
        select: { id: true },
        orderBy: { createdAt: 'asc' },
      });
      if (!next) return;
      const [plan] = await plans.updateManyAndReturn({
        where: { id: next.id, ...waiting },
        data: { state: 'running', attempt: { increment: 1 }, heartbeatAt: this.clock.now() },
      });
      if (!plan) continue;
      const search: Promise<void> = this.search(plan)
        .catch((error: unknown) => this.logger.error({ err: error, planId: plan.id }))
        .finally(() => this.searches.delete(search));
      this.searches.add(search);
    }
  }

  private async search(plan: Plan): Promise<void> {
    const job = jobOf(plan);
    const stop = new AbortController();
    const write = async (data: Prisma.PlanUpdateManyMutationInput): Promise<void> => {
      const [row] = await this.prisma.db.plan.updateManyAndReturn({
        where: { id: plan.id, attempt: plan.attempt, state: 'running' },
        data,
        select: { stopping: true },
      });
      if (!row || row.stopping) stop.abort();
    };
    const curve = fromJson<CostPoint[]>(plan.curve);
    const startedMs = performance.now() - (curve.at(-1)?.elapsedS ?? 0) * 1000;
    const curveTo = (dayPiastres?: number): Prisma.InputJsonValue => {
      const elapsedS = Math.round((performance.now() - startedMs) / 100) / 10;
      if (dayPiastres !== undefined) curve.push({ elapsedS, dayPiastres });
      return toJson(curve);
    };
    let ending: Prisma.PlanUpdateManyMutationInput;
    try {
      if (plan.attempt > MOST_ATTEMPTS) throw new Error('The search was cut off too many times');
      const { city } = await this.prisma.db.company.findUniqueOrThrow({
        where: { id: plan.companyId },
      });
      const news: { outcome?: PlanOutcome; dayPiastres?: number } = {};
      const finished = this.pool.plan(this.cities.get(city), job, {
        stop: stop.signal,
        onPlan: (outcome) => (news.outcome = outcome),
        onCost: (dayPiastres) => (news.dayPiastres = dayPiastres),
      });
      let outcome: PlanOutcome | undefined;
      while (!(outcome = await Promise.race([finished, sleep(BEAT_MS, undefined)]))) {
        const latest = news.outcome;
        const shown = latest && resultColumns(latest, job.inputs.shifts);
        const beat = { ...shown, curve: curveTo(news.dayPiastres), heartbeatAt: this.clock.now() };
        // A database that is away for a moment must not cost the search: the next beat tries again.
        await write(beat).then(
          () => news.outcome === latest && delete news.outcome,
          (error: unknown) => this.logger.warn({ err: error, planId: plan.id }),
        );
      }
      ending = {
        ...resultColumns(outcome, job.inputs.shifts),
        ...(outcome.clustering && { clustering: toJson(outcome.clustering) }),
        curve: curveTo(sumOf(outcome.lines, (line) => line.dayPiastres)),
        state: 'ready',
        stopping: false,
      };
    } catch (error) {
      stop.abort();
      if (this.isClosing) return write({ state: 'queued', attempt: 0 });
      // A failed re-plan leaves the lines as they were.
      await write({ state: plan.result ? 'ready' : 'failed', stopping: false });
      throw error;
    }
    // If this fails the plan stays running, and is claimed again from its last checkpoint.
    await write(ending);
  }
}

/** A plan that has lines already, from edits or from before a restart, goes on from them. */
function jobOf(plan: Plan): PlanJob {
  const { lines, unplaced } = resultOf(plan);
  return {
    inputs: inputsOf(plan),
    fixed: lines.filter(isFixed),
    takenOff: unplaced.filter(({ reason }) => reason === 'takenOff'),
    start: plan.result ? lines.filter((line) => !isFixed(line)).map(startOf) : fromJson(plan.start),
    before: fromJson(plan.before),
    fewestChanges: plan.fewestChanges,
    seed: plan.revision + 1,
  };
}
