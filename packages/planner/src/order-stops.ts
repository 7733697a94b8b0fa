import { measureRoute } from './price-line';
import type { PlanLine, Problem } from './problem';
import { Random } from './search/random';

const LONGEST_MOVED_RUN = 3;
/** Short lines get many restarts and long ones few, so that an edit is priced at once either way. */
const RESTART_BUDGET = 20_000;
const MOST_RESTARTS = 30;
/** A second over the limit outweighs any distance. */
const LATE_WEIGHT = 1e7;
const RIDE_WEIGHT = 1e-4;

/**
 * The same visits in their best order: within the longest ride if any order found is, then shortest.
 * Never worse than the order given.
 */
export function orderStops<Line extends PlanLine>(problem: Problem, line: Line): Line {
  const { visits } = line;
  const badness = (order: number[]): number => {
    const stops = order.map((index) => visits[index].stop);
    const { lengthM, rideS } = measureRoute(problem, stops);
    const lateS = Math.max(0, rideS - (problem.maxRideS ?? Infinity));
    return lateS * LATE_WEIGHT + lengthM + rideS * RIDE_WEIGHT;
  };
  const random = new Random(1);
  let best = descend([...visits.keys()], badness);
  const restarts = Math.min(MOST_RESTARTS, Math.floor(RESTART_BUDGET / visits.length ** 3));
  for (let restart = 0; restart < restarts; restart++) {
    const keys = best.map(() => random.next());
    const order = descend(
      best.toSorted((a, b) => keys[a] - keys[b]),
      badness,
    );
    if (badness(order) < badness(best)) best = order;
  }
  return { ...line, visits: best.map((index) => visits[index]) };
}

/** Moves short runs of stops and reverses stretches, until neither helps. */
function descend(start: number[], badness: (order: number[]) => number): number[] {
  let best = start;
  let least = badness(start);
  const consider = (order: number[]): void => {
    const value = badness(order);
    if (value < least) [best, least] = [order, value];
  };
  for (let before: number[] | undefined; before !== best;) {
    before = best;
    for (let from = 0; from < start.length; from++) {
      for (let to = 0; to < start.length; to++) {
        if (to > from)
          consider(best.toSpliced(from, to - from + 1, ...best.slice(from, to + 1).reverse()));
        for (let run = 1; run <= LONGEST_MOVED_RUN; run++) {
          consider(best.toSpliced(from, run).toSpliced(to, 0, ...best.slice(from, from + run)));
        }
      }
    }
  }
  return best;
}
