import { availableParallelism } from 'node:os';
import path from 'node:path';
import { MessageChannel } from 'node:worker_threads';
import { shareCity, type City, type TimeBand } from '@fleet/city';
import { sumOf } from '@fleet/contracts';
import Piscina from 'piscina';
import { installRoot } from '../../common/install-root';
import { joinShifts, splitByShift, type PlanJob, type PlanOutcome } from './plan-job';
import type { ShiftOutcome } from './plan-shift';
import type { open, OpenCall, SearchCall, SearchNews, WarmUpCall } from './plan.worker';

export interface PlanWatcher {
  /** The first valid plan, then a better one now and then. */
  onPlan?(outcome: PlanOutcome): void;
  onCost?(dayPiastres: number): void;
  /** Ends the search early, with its best plan. */
  stop?: AbortSignal;
}

/** Plans on worker threads, a shift to a thread, leaving one core to whoever asked. */
export class PlanningPool {
  private readonly threads = Math.max(1, availableParallelism() - 1);
  private readonly pool = new Piscina({
    filename: path.join(installRoot, 'backend/dist/plans/pipeline/plan.worker.js'),
    minThreads: 0,
    maxThreads: this.threads,
    idleTimeout: 300_000,
  });

  private readonly warmed = new Set<string>();

  /** Starts the threads ahead of a plan, and has each work out these hours' speeds. */
  async warmUp(city: City, bands: TimeBand[]): Promise<void> {
    if (this.pool.threads.length === 0) this.warmed.clear();
    const key = String([city.info.city, bands.toSorted()]);
    if (this.warmed.has(key)) return;
    this.warmed.add(key);
    const call: WarmUpCall = { city: shareCity(city), bands };
    await Promise.all(
      Array.from({ length: this.threads }, () => this.pool.run(call, { name: 'warmUp' })),
    );
  }

  async plan(city: City, job: PlanJob, watcher: PlanWatcher = {}): Promise<PlanOutcome> {
    const shared = shareCity(city);
    // Every shift gets its first plan before any is searched, so that something shows early.
    const opened: Awaited<ReturnType<typeof open>>[] = await Promise.all(
      splitByShift(job).map((task) =>
        this.pool.run({ city: shared, task } satisfies OpenCall, { name: 'open' }),
      ),
    );
    const outcomes = opened.map(({ outcome }) => outcome);
    const costs = outcomes.map(({ lines }) => sumOf(lines, (line) => line.dayPiastres));
    const tellCost = (): void =>
      watcher.onCost?.(sumOf(costs, (cost) => cost) + sumOf(job.fixed, (line) => line.dayPiastres));
    watcher.onPlan?.(joinShifts(job, outcomes));
    tellCost();

    const stopFlag = new Int32Array(new SharedArrayBuffer(4));
    const stop = (): void => void Atomics.store(stopFlag, 0, 1);
    if (watcher.stop?.aborted) stop();
    watcher.stop?.addEventListener('abort', stop);
    const seconds = job.inputs.settings.searchS / Math.ceil(opened.length / this.threads);
    const searches = opened.map(async ({ prepared }, shift): Promise<ShiftOutcome> => {
      const { port1: inbox, port2: port } = new MessageChannel();
      inbox.on('message', (news: SearchNews) => {
        if ('checkpoint' in news) {
          outcomes[shift] = news.checkpoint;
          watcher.onPlan?.(joinShifts(job, outcomes));
        } else {
          costs[shift] = news.dayPiastres;
          tellCost();
        }
      });
      const call: SearchCall = { city: shared, prepared, seconds, stopFlag, port };
      return this.pool
        .run(call, { name: 'search', transferList: [port] as never })
        .finally(() => inbox.close());
    });
    return joinShifts(job, await Promise.all(searches).finally(stop));
  }

  close(): Promise<void> {
    return this.pool.destroy();
  }
}
