import type { City } from '@fleet/city';
import { sumOf, type ClusteringCost, type PlanResult } from '@fleet/contracts';
import {
  explainLowFill,
  planByClustering,
  solve,
  type Plan,
  type SolveOptions,
} from '@fleet/planner';
import { LineDrawer } from './draw-line';
import {
  buildShiftProblem,
  explainUnplaced,
  sketchesOf,
  startingPlanOf,
  type ShiftProblem,
} from './shift-problem';
import type { ShiftTask } from './shift-task';

export interface ShiftOutcome extends PlanResult {
  clustering: ClusteringCost | null;
}

export interface SearchWatcher {
  onCost(dayPiastres: number): void;
  /** A drawn plan, now and then, so that a restart loses little. */
  onCheckpoint(outcome: ShiftOutcome): void;
  shouldStop(): boolean;
}

const CHECKPOINT_EVERY_S = 8;

/** The quick half: the problem, and a first valid plan to show. */
export async function openShift(
  city: City,
  task: ShiftTask,
): Promise<{ prepared: ShiftProblem; outcome: ShiftOutcome }> {
  const prepared = buildShiftProblem(city, task);
  const options = { seed: task.seed, budget: { iterations: 0 }, start: startingPlanOf(prepared) };
  return { prepared, outcome: drawPlan(city, prepared, await solve(prepared.problem, options)) };
}

export async function searchShift(
  city: City,
  prepared: ShiftProblem,
  budget: SolveOptions['budget'],
  watcher: SearchWatcher,
): Promise<ShiftOutcome> {
  let checkpointS = 0;
  const plan = await solve(prepared.problem, {
    seed: prepared.task.seed,
    budget,
    start: startingPlanOf(prepared),
    shouldStop: () => watcher.shouldStop(),
    onProgress: (best, elapsedS) => {
      watcher.onCost(Math.round(best.cost * 100));
      if (elapsedS - checkpointS < CHECKPOINT_EVERY_S) return;
      checkpointS = elapsedS;
      watcher.onCheckpoint(drawPlan(city, prepared, best));
    },
  });
  const outcome = drawPlan(city, prepared, plan, true);
  for (const { line, reason } of explainLowFill(prepared.problem, plan.lines)) {
    outcome.lines[line].lowFill = reason;
  }
  // Drawn like the plan itself, so that it too gets its own best order going home.
  const { lines } = drawPlan(city, prepared, planByClustering(prepared.problem), true);
  const clustering = {
    dayPiastres: sumOf(lines, (line) => line.dayPiastres),
    lineCount: lines.length,
    placed: sumOf(lines, (line) => line.riderCount),
  };
  return { ...outcome, clustering };
}

function drawPlan(city: City, prepared: ShiftProblem, plan: Plan, isFinal = false): ShiftOutcome {
  const drawer = new LineDrawer(city, prepared.task);
  return {
    lines: sketchesOf(prepared, plan).map((sketch) =>
      drawer.draw(sketch, isFinal ? ['toHome'] : []),
    ),
    unplaced: explainUnplaced(city, prepared, plan),
    clustering: null,
  };
}
