import { listRiders } from './price-line';
import type { Plan, PlanLine, Problem, UnplacedReason } from './problem';

/** Whether a vehicle that serves this stop alone reaches the site in time. */
export function isServable(problem: Problem, stop: number): boolean {
  const leg = stop * problem.stopCount;
  const rideS = problem.dwellS + problem.durationS[leg];
  const lengthM = problem.distanceM[leg] + (problem.closedRoutes ? problem.distanceM[stop] : 0);
  return Number.isFinite(rideS + lengthM) && rideS <= (problem.maxRideS ?? Infinity);
}

function reasonFor(problem: Problem, rider: number): UnplacedReason {
  const { options } = problem.riders[rider];
  if (options.length === 0) return 'noStopInReach';
  return options.some(({ stop }) => isServable(problem, stop)) ? 'noVehicleLeft' : 'rideTooLong';
}

export function listUnplaced(problem: Problem, lines: PlanLine[]): Plan['unplaced'] {
  const placed = new Set(lines.flatMap(listRiders));
  return problem.riders.flatMap((_, rider) =>
    placed.has(rider) ? [] : { rider, reason: reasonFor(problem, rider) },
  );
}
