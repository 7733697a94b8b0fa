import FlatQueue from 'flatqueue';
import { Column } from '../column';
import type { Hierarchy } from './contract';

export const UNREACHED = 2 ** 31 - 1;

/** A node where a search starts, and the cost of getting between it and the point. */
export interface Seed {
  node: number;
  cost: number;
}

/** One half of a query: all that can be reached from a point, or reach it, climbing only. */
export class UpwardSearch {
  /** By node. */
  readonly cost: Int32Array;
  /** By node: the arc that it was reached by, or `~index` of the seed that it is. */
  readonly arc: Int32Array;
  /** By node: the node at that arc's lower end. */
  readonly parent: Int32Array;
  /** The nodes where a best route might peak, each after its parent. */
  readonly peaks = new Column(Int32Array);
  private readonly touched = new Column(Int32Array);
  private readonly queue = new FlatQueue<number>();
  private readonly side: number;

  constructor(
    private readonly hierarchy: Hierarchy,
    direction: 'forward' | 'backward',
  ) {
    const nodeCount = hierarchy.firstArc.length >> 1;
    this.cost = new Int32Array(nodeCount).fill(UNREACHED);
    this.arc = new Int32Array(nodeCount);
    this.parent = new Int32Array(nodeCount);
    this.side = direction === 'forward' ? 0 : 1;
  }

  run(seeds: Seed[]): void {
    const { cost, queue, touched, peaks, side } = this;
    const { firstArc, upper, cost: arcCost } = this.hierarchy;
    for (let at = 0; at < touched.length; at++) cost[touched.values[at]] = UNREACHED;
    touched.length = peaks.length = 0;
    seeds.forEach((seed, index) => this.reach(seed.node, seed.cost, ~index, -1));

    while (queue.length > 0) {
      const node = queue.pop() as number;
      if (this.isStalled(node)) continue;
      peaks.push(node);
      const reached = cost[node];
      const end = firstArc[2 * node + side + 1];
      for (let arc = firstArc[2 * node + side]; arc < end; arc++) {
        this.reach(upper[arc], reached + arcCost[arc], arc, node);
      }
    }
  }

  private reach(node: number, cost: number, arc: number, parent: number): void {
    if (cost >= this.cost[node]) return;
    if (this.cost[node] === UNREACHED) {
      this.touched.push(node);
      // Arcs only climb, so taking nodes by rank settles each one with a single turn in the queue.
      this.queue.push(node, node);
    }
    this.cost[node] = cost;
    this.arc[node] = arc;
    this.parent[node] = parent;
  }

  /** If coming down from a higher node is cheaper, no best route climbs through this one. */
  private isStalled(node: number): boolean {
    const { cost } = this;
    const { firstArc, upper, cost: arcCost } = this.hierarchy;
    const reached = cost[node];
    const end = firstArc[2 * node + 2 - this.side];
    for (let arc = firstArc[2 * node + 1 - this.side]; arc < end; arc++) {
      if (cost[upper[arc]] < reached - arcCost[arc]) return true;
    }
    return false;
  }
}
