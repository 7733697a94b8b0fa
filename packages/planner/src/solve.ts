import { setImmediate } from 'node:timers/promises';
import { checkPlan } from './check-plan';
import type { Plan, Problem, SolveOptions } from './problem';
import { Annealer, STEPS_PER_ROUND } from './search/anneal';
import { layStartingLines, toPlan } from './search/convert';
import { Model } from './search/model';
import { Search } from './search/search';

const REPORT_EVERY_S = 0.25;

export async function solve(problem: Problem, options: SolveOptions): Promise<Plan> {
  const { budget, onProgress, shouldStop } = options;
  const startedMs = performance.now();
  const elapsedS = (): number => (performance.now() - startedMs) / 1000;
  const model = new Model(problem, options.start);
  const search = new Search(model, options.seed);
  layStartingLines(search.draft);
  search.repair();
  const annealer = new Annealer(search);
  const bestPlan = (): Plan => {
    const plan = toPlan(model, annealer.best);
    const { faults } = checkPlan(problem, plan);
    if (faults.length > 0)
      throw new Error(`The plan is not valid: ${faults.slice(0, 5).join('; ')}`);
    return plan;
  };
  onProgress?.(bestPlan(), elapsedS());
  if (model.reach.riders.length === 0) return bestPlan();

  model.roads.transpose();
  let reportedS = elapsedS();
  let reportedValue = annealer.bestValue;
  for (let steps = 0; ; steps += STEPS_PER_ROUND) {
    const progress = 'seconds' in budget ? elapsedS() / budget.seconds : steps / budget.iterations;
    if (!(progress < 1) || shouldStop?.()) break;
    annealer.round(progress, STEPS_PER_ROUND);
    if (elapsedS() - reportedS < REPORT_EVERY_S) continue;
    if (annealer.bestValue < reportedValue) onProgress?.(bestPlan(), elapsedS());
    reportedS = elapsedS();
    reportedValue = annealer.bestValue;
    await setImmediate();
  }
  search.repair();
  annealer.offer();
  if (process.env.STATS) console.error(search.tried, search.won);
  return bestPlan();
}
