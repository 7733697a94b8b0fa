import { setImmediate } from 'node:timers/promises';
import { checkPlan } from './check-plan';
import { easeJourneys } from './comfort';
import type { Plan, Problem, SolveOptions } from './problem';
import type { FoundLines } from './search/best-lines';
import { listStartingLines, toPlan } from './search/convert';
import { copyLines, layLines } from './search/line-copy';
import { Model } from './search/model';
import { Optimiser } from './search/optimiser';
import { dissolveSpareLines, repair } from './search/repair';
import { Search } from './search/search';

const REPORT_EVERY_S = 0.25;
/** Late enough for each search to have plans of its own, and early enough to breed them. */
const SHARING_POINT = 0.7;

export interface RankedPlan {
  plan: Plan;
  /** Lower is better: the cost, with unplaced riders, moves and preferences priced in. */
  value: number;
}

export interface SoloOptions extends Omit<SolveOptions, 'onProgress' | 'threads'> {
  /** When the budget began, as `Date.now()`, which all threads share. */
  startedAtMs: number;
  onBetter?: (found: RankedPlan) => void;
  /** Called at most once, with this search's best lines. Another's that it returns are bred with them. */
  share: (own: FoundLines) => Promise<FoundLines | undefined>;
}

/** One search, on the calling thread. It lets the event loop run a few times a second. */
export async function solveAlone(problem: Problem, options: SoloOptions): Promise<RankedPlan> {
  const { budget, onBetter, shouldStop } = options;
  const elapsedS = (): number => (Date.now() - options.startedAtMs) / 1000;
  const model = new Model(problem, options.start);
  const search = new Search(model, options.seed);
  layLines(search.draft, listStartingLines(model));
  const optimiser = new Optimiser(search);
  const { best } = optimiser;
  const spent = (): number =>
    'seconds' in budget ? elapsedS() / budget.seconds : search.steps / budget.iterations;

  let reportedValue = best.value;
  let reportedS = elapsedS();
  const report = (): void =>
    onBetter?.({ plan: verified(problem, toPlan(model, best.lines)), value: best.value });
  report();
  let hasShared = false;
  for (
    const rounds = optimiser.run(spent);
    spent() < 1 && !shouldStop?.() && !rounds.next().done;
  ) {
    if (!hasShared && spent() >= SHARING_POINT) {
      hasShared = true;
      const guest = await options.share(best);
      if (guest) optimiser.welcome(guest);
    }
    if (elapsedS() - reportedS < REPORT_EVERY_S) continue;
    if (best.value < reportedValue) report();
    reportedValue = best.value;
    reportedS = elapsedS();
    await setImmediate();
  }

  optimiser.finish();
  if (best.value < reportedValue) report();
  search.load(best.lines);
  dissolveSpareLines(search);
  if (search.draft.seating.waitingCount > 0) repair(search);
  const plan = toPlan(model, copyLines(search.draft));
  const searchedCost = plan.cost;
  easeJourneys(problem, plan, options.start);
  const value = search.objective.total() + plan.cost - searchedCost;
  return { plan: verified(problem, plan), value };
}

function verified(problem: Problem, plan: Plan): Plan {
  const { faults } = checkPlan(problem, plan);
  if (faults.length > 0) throw new Error(`The plan is not valid: ${faults.slice(0, 5).join('; ')}`);
  return plan;
}
