import type { Problem } from '../problem';

const STOPS_PER_CACHE_LINE = 8;
const STEP_M = 8;
const MOST_STEPS = 2 ** 15 - 1;

/** Puts stops that are near each other side by side, by halving them between two that are far apart. */
export function orderByPlace(problem: Problem, stops: Uint16Array): void {
  if (stops.length <= STOPS_PER_CACHE_LINE) return;
  const { distanceM, stopCount } = problem;
  const apart = (from: number, to: number): number =>
    Math.min(MOST_STEPS, distanceM[from * stopCount + to] / STEP_M);
  const findFarthest = (from: number): number => {
    let farthest = from;
    for (const stop of stops) if (apart(from, stop) > apart(from, farthest)) farthest = stop;
    return farthest;
  };
  const end = findFarthest(stops[0]);
  const otherEnd = findFarthest(end);
  const keys = new Uint32Array(stops).map(
    (stop) => ((MOST_STEPS + apart(end, stop) - apart(otherEnd, stop)) << 16) | stop,
  );
  // Narrowing keeps the low half of each key, which is the stop.
  stops.set(keys.sort());
  orderByPlace(problem, stops.subarray(0, stops.length >> 1));
  orderByPlace(problem, stops.subarray(stops.length >> 1));
}
