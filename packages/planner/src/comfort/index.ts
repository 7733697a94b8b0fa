import { listStops, totalCost } from '../price-line';
import type { Plan, PlanLine, Problem, StartingPlan } from '../problem';
import { Journeys } from './journeys';
import { chooseKinderStops } from './kinder-stops';
import { tradeSeats } from './seat-trades';

/**
 * Shortens walks and rides at no cost, in place. Lines that are locked, or whose riders have a price
 * on moving, stay as they are.
 */
export function easeJourneys(problem: Problem, plan: Plan, start?: StartingPlan): void {
  const isSettled = ({ startLine }: PlanLine): boolean =>
    startLine !== undefined && Boolean(start?.moveCost || start?.lines[startLine].locked);
  const open = plan.lines.filter((line) => !isSettled(line));
  const journeys = new Journeys(problem);
  const taken = new Set(problem.oneLinePerStop ? plan.lines.flatMap(listStops) : []);
  for (const line of open) {
    line.visits = chooseKinderStops(problem, journeys, line, (stop) => taken.has(stop));
    if (problem.oneLinePerStop) for (const stop of listStops(line)) taken.add(stop);
  }
  tradeSeats(problem, journeys, open);
  for (const { visits } of open) for (const { riders } of visits) riders.sort((a, b) => a - b);
  plan.cost = totalCost(problem, plan.lines);
}
