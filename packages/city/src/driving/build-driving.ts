import { groupByKey } from '../groups';
import type { SplitRoads } from '../network/split-roads';
import type { StreetArrays } from '../network/streets';
import { BACKWARD, DRIVABLE, FORWARD, STOPPABLE, type RoadMap } from '../road-map';
import { listBannedRuns } from './banned-turns';
import { contract, type Hierarchy } from './contract';
import { largestComponent } from './largest-component';
import { Costs } from './pace';
import { buildTurnGraph } from './turn-graph';

export type DrivingArrays = Hierarchy & {
  /** By course: where its passages start. There are several only just after a restricted turn. */
  firstPassage: Uint32Array;
  /** By passage: the nodes that the course is driven from and to. */
  tail: Uint32Array;
  head: Uint32Array;
};

/** Afterwards, whatever a point snaps to can be both reached and left. */
function closeUnusedCourses({ flags }: StreetArrays, used: Uint32Array): void {
  flags.forEach((bits, edge) => (flags[edge] = bits & ~DRIVABLE));
  for (const course of used) flags[course >> 1] |= course & 1 ? BACKWARD : FORWARD;
  flags.forEach((bits, edge) => (flags[edge] = bits & DRIVABLE ? bits : bits & ~STOPPABLE));
}

/** Builds the hierarchy, and closes the roads that are cut off from the rest in `split`. */
export function buildDriving(
  map: RoadMap,
  split: SplitRoads,
  onProgress?: (share: number) => void,
): DrivingArrays {
  const streets = split.arrays;
  const graph = largestComponent(buildTurnGraph(streets, listBannedRuns(map, split)));
  closeUnusedCourses(streets, graph.course);
  const costs = new Costs(streets);
  const { hierarchy, rank } = contract(graph, (course) => costs.edge(course >> 1), onProgress);
  const { first, items } = groupByKey(graph.course, streets.start.length);
  return {
    ...hierarchy,
    firstPassage: first,
    tail: items.map((arc) => rank[graph.tail[arc]]),
    head: items.map((arc) => rank[graph.head[arc]]),
  };
}
