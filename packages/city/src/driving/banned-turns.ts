import type { SplitRoads } from '../network/split-roads';
import type { StreetArrays } from '../network/streets';
import { BACKWARD, FORWARD, type RoadMap, type TurnRestriction } from '../road-map';

export const isOpen = ({ flags }: StreetArrays, course: number): boolean =>
  (flags[course >> 1] & (course & 1 ? BACKWARD : FORWARD)) !== 0;

export const exitsOf = ({ firstExit, exits }: StreetArrays, junction: number): number[] => [
  ...exits.subarray(firstExit[junction], firstExit[junction + 1]),
];

/** The runs of courses that a restriction describes. None, if its roads do not meet. */
function traceRestriction({ roads, viaNode }: TurnRestriction, split: SplitRoads): number[][] {
  const { arrays, firstEdge, junctionOf } = split;
  const endOf = (run: number[]): number => arrays.start[run[run.length - 1] ^ 1];
  const forwardOn = (road: number): number[] =>
    Array.from(
      { length: firstEdge[road + 1] - firstEdge[road] },
      (_, at) => 2 * (firstEdge[road] + at),
    );
  const coursesOn = (road: number): number[] =>
    forwardOn(road).flatMap((course) => [course, course ^ 1]);
  const extend = (runs: number[][], steps: number[][]): number[][] =>
    runs.flatMap((run) =>
      steps
        .filter(([first]) => arrays.start[first] === endOf(run))
        .map((step) => [...run, ...step]),
    );

  let runs = coursesOn(roads[0]).map((course) => [course]);
  if (viaNode !== undefined) runs = runs.filter((run) => endOf(run) === junctionOf[viaNode]);
  else if (roads.length === 2) return [];
  for (const via of roads.slice(1, -1)) {
    const forward = forwardOn(via);
    runs = extend(runs, [forward, forward.map((course) => course ^ 1).reverse()]);
  }
  const lastSteps = coursesOn(roads[roads.length - 1]).map((course) => [course]);
  // From a road on to itself means a U-turn, not carrying straight on.
  const isUTurn = roads.length === 2 && roads[0] === roads[1];
  return extend(runs, lastSteps).filter(
    (run) => run.every((course) => isOpen(arrays, course)) && (!isUTurn || run[0] === (run[1] ^ 1)),
  );
}

/** Every way of straying from the runs that an `only` restriction allows. */
function strayings(allowed: number[][], arrays: StreetArrays): number[][] {
  const isAllowed = (start: number[]): boolean =>
    allowed.some((run) => start.every((course, at) => run[at] === course));
  return allowed.flatMap((run) =>
    run.slice(0, -1).flatMap((course, at) =>
      exitsOf(arrays, arrays.start[course ^ 1])
        .map((exit) => [...run.slice(0, at + 1), exit])
        .filter((start) => !isAllowed(start)),
    ),
  );
}

/** Restrictions and barriers alike, as runs of courses that no route may drive in a row. */
export function listBannedRuns(map: RoadMap, split: SplitRoads): number[][] {
  const { arrays, junctionOf } = split;
  const restricted = map.restrictions.flatMap((restriction) => {
    const runs = traceRestriction(restriction, split);
    return restriction.kind === 'no' ? runs : strayings(runs, arrays);
  });
  const barred = map.barriers.flatMap((node) => {
    const exits = junctionOf[node] < 0 ? [] : exitsOf(arrays, junctionOf[node]);
    return exits.flatMap((back) => exits.filter((on) => on !== back).map((on) => [back ^ 1, on]));
  });
  return [...restricted, ...barred];
}
