import { startSearchThreads } from './threads';
import type { Plan, Problem, SolveOptions } from './problem';
import { type RankedPlan, solveAlone } from './solve-alone';

export const MAX_THREADS = 64;

/**
 * Plans lines for a problem. With more threads, each runs a search of its own and the best plan wins.
 * The calling thread's is the search that one thread would have run. The others breed with its plan.
 */
export async function solve(problem: Problem, options: SolveOptions): Promise<Plan> {
  const { seed, budget, start, threads = 1, onProgress, shouldStop } = options;
  const amount = 'seconds' in budget ? budget.seconds : budget.iterations;
  if (!(amount >= 0 && Number.isFinite(amount)))
    throw new RangeError('budget must be a number, 0 or more');
  if (!Number.isInteger(threads) || threads < 1 || threads > MAX_THREADS) {
    throw new RangeError(`threads must be a whole number from 1 to ${MAX_THREADS}`);
  }

  const job = { seed, budget, start, startedAtMs: Date.now() };
  let bestValue = Infinity;
  const onBetter = ({ plan, value }: RankedPlan): void => {
    if (value >= bestValue) return;
    bestValue = value;
    onProgress?.(plan, (Date.now() - job.startedAtMs) / 1000);
  };
  const others = startSearchThreads(threads - 1, problem, job, onBetter);
  try {
    const own = await solveAlone(problem, { ...job, onBetter, shouldStop, share: others.share });
    const results = [own, ...(await others.collect(shouldStop))];
    return results.reduce((best, result) => (result.value < best.value ? result : best)).plan;
  } finally {
    await others.close();
  }
}
