import { orderStops } from './order-stops';
import { listRiders, listStops, measureRoute, totalCost } from './price-line';
import type { Plan, PlanLine, Problem, Visit } from './problem';
import { isServable, listUnplaced } from './unplaced';
import { findCheapestType, listIdleTypes } from './vehicles';

/**
 * Nearest-home clustering, as a careful person would plan by hand, at the same rates and limits.
 * It is tried with each vehicle size as the cluster size, and the cheapest result is returned.
 */
export function planByClustering(problem: Problem): Plan {
  const sizes = new Set(problem.vehicleTypes.map(({ seats }) => seats));
  const plans = [...sizes].map((size) => toPlan(problem, cluster(problem, size)));
  const [best] = plans.sort((a, b) => a.unplaced.length - b.unplaced.length || a.cost - b.cost);
  return toPlan(
    problem,
    (best?.lines ?? []).map((line) => orderStops(problem, line)),
  );
}

function toPlan(problem: Problem, lines: PlanLine[]): Plan {
  return { cost: totalCost(problem, lines), lines, unplaced: listUnplaced(problem, lines) };
}

/** Each line starts at the farthest home left, and takes the nearest homes until seats or time run out. */
function cluster(problem: Problem, size: number): PlanLine[] {
  const { stopCount, distanceM } = problem;
  const waiting = new Set<number>();
  const walkers = Array.from({ length: stopCount }, (): number[] => []);
  const homeStop = problem.riders.map(({ options }, rider) => {
    const usable = options.filter(({ stop }) => isServable(problem, stop));
    for (const { stop } of usable) walkers[stop].push(rider);
    if (usable.length > 0) waiting.add(rider);
    return usable.sort((a, b) => a.walkM - b.walkM)[0]?.stop;
  });
  const served = new Set<number>();
  const findLeast = (key: (stop: number) => number): number | undefined => {
    let best: number | undefined;
    let least = Infinity;
    for (const rider of waiting) {
      const stop = homeStop[rider];
      if (key(stop) < least && !served.has(stop)) [best, least] = [stop, key(stop)];
    }
    return best;
  };

  const lines: PlanLine[] = [];
  for (;;) {
    const types = listIdleTypes(problem, lines);
    const seats = Math.min(size, Math.max(0, ...types.map((type) => type.seats)));
    let next = findLeast((stop) => -distanceM[stop * stopCount]);
    if (next === undefined || seats === 0) return lines;

    const line: PlanLine = { vehicleType: '', visits: [] };
    const gapM = new Float64Array(stopCount).fill(Infinity);
    for (let free = seats; next !== undefined && free > 0; next = findLeast((stop) => gapM[stop])) {
      const visit = {
        stop: next,
        riders: walkers[next].filter((rider) => waiting.has(rider)).slice(0, free),
      };
      const visits = withVisit(problem, line.visits, visit);
      if (!visits) break;
      line.visits = visits;
      free -= visit.riders.length;
      for (const rider of visit.riders) waiting.delete(rider);
      if (problem.oneLinePerStop) served.add(next);
      for (let stop = 0; stop < stopCount; stop++) {
        gapM[stop] = Math.min(gapM[stop], distanceM[next * stopCount + stop]);
      }
    }
    const { lengthM } = measureRoute(problem, listStops(line));
    const type = findCheapestType(types, listRiders(line).length, lengthM);
    if (type) lines.push({ ...line, vehicleType: type.name });
  }
}

/** The shortest way to add a visit within the longest ride, if there is one. */
function withVisit(problem: Problem, visits: Visit[], visit: Visit): Visit[] | undefined {
  const stops = visits.map(({ stop }) => stop);
  const [best] = Array.from({ length: stops.length + 1 }, (_, position) => ({
    position,
    ...measureRoute(problem, stops.toSpliced(position, 0, visit.stop)),
  }))
    .filter(({ rideS }) => Number.isFinite(rideS) && rideS <= (problem.maxRideS ?? Infinity))
    .sort((a, b) => a.lengthM - b.lengthM);
  return best && visits.toSpliced(best.position, 0, visit);
}
