import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { Problem } from './problem';
import type { FoundLines } from './search/best-lines';
import type { RankedPlan, SoloOptions } from './solve-alone';

/** By way of dist, so that it is found from the source too. */
const WORKER_FILE = join(__dirname, '../dist/search-worker.js');
const STOP_POLL_MS = 50;
/** Keeps one run's threads off the seeds that neighbouring runs use. */
const SEED_STRIDE = 1_000_003;

type Job = Omit<SoloOptions, 'onBetter' | 'shouldStop' | 'share'>;

export interface WorkerInput {
  problem: Problem;
  job: Job;
  stopFlag: Int32Array;
}

export interface WorkerReport extends RankedPlan {
  final: boolean;
}

interface SearchThreads {
  share: SoloOptions['share'];
  collect(shouldStop?: () => boolean): Promise<RankedPlan[]>;
  close(): Promise<void>;
}

export function startSearchThreads(
  count: number,
  problem: Problem,
  job: Job,
  onBetter: (found: RankedPlan) => void,
): SearchThreads {
  const stopFlag = new Int32Array(new SharedArrayBuffer(Int32Array.BYTES_PER_ELEMENT));
  const workers = Array.from({ length: count }, (_, index) => {
    const seed = job.seed + (index + 1) * SEED_STRIDE;
    const workerData: WorkerInput = { problem, job: { ...job, seed }, stopFlag };
    return new Worker(WORKER_FILE, { workerData });
  });
  const results = Promise.all(workers.map((worker) => resultOf(worker, onBetter)));
  // A worker may fail while the caller is still searching; `collect` is where that is thrown.
  const settled = Promise.allSettled([results]);

  const share = async (found?: FoundLines): Promise<undefined> => {
    for (const worker of workers) worker.postMessage(found);
  };

  return {
    share,
    async collect(shouldStop) {
      // The workers wait for the caller's lines, and it may have stopped before it shared them.
      await share();
      const poll = setInterval(() => shouldStop?.() && Atomics.store(stopFlag, 0, 1), STOP_POLL_MS);
      await settled;
      clearInterval(poll);
      return results;
    },
    async close() {
      await Promise.all(workers.map((worker) => worker.terminate()));
    },
  };
}

function resultOf(worker: Worker, onBetter: (found: RankedPlan) => void): Promise<RankedPlan> {
  return new Promise((resolve, reject) => {
    worker.on('message', (report: WorkerReport) =>
      report.final ? resolve(report) : onBetter(report),
    );
    worker.on('error', reject);
    worker.on('exit', () => reject(new Error('A search thread ended without a plan')));
  });
}
