import FlatQueue from 'flatqueue';
import { LINK_SIZE, type Links } from './links';

/** Giving up early only adds a shortcut that was not needed. */
const MAX_SETTLED = 600;

/** Looks for ways round a node that are as cheap as going through it. */
export class WitnessSearch {
  private readonly cost: Int32Array;
  private readonly seenIn: Int32Array;
  /** For the nodes still lacking a witness: the cost of reaching them through the node. */
  private readonly toBeat: Int32Array;
  private readonly queue = new FlatQueue<number>();
  private search = 0;

  constructor(private readonly out: Links) {
    const nodeCount = out.start.length;
    this.cost = new Int32Array(nodeCount);
    this.seenIn = new Int32Array(nodeCount);
    this.toBeat = new Int32Array(nodeCount);
  }

  /** Searches from `source`, which reaches `via` at `viaCost`, towards the nodes that follow `via`. */
  run(source: number, via: number, viaCost: number): void {
    const { cost, seenIn, toBeat, queue } = this;
    const { pool, start, end } = this.out;
    const search = ++this.search;
    for (let at = start[via]; at < end[via]; at += LINK_SIZE) {
      if (pool[at] !== source) toBeat[pool[at]] = viaCost + pool[at + 1];
    }
    let bound = this.dearestOpen(via);
    cost[source] = 0;
    seenIn[source] = search;
    queue.clear();
    queue.push(source, 0);
    for (let settled = 0; queue.length > 0 && settled < MAX_SETTLED; settled++) {
      const reached = queue.peekValue() as number;
      if (reached >= bound) break;
      const node = queue.pop() as number;
      if (reached > cost[node]) continue;
      for (let at = start[node], last = end[node]; at < last; at += LINK_SIZE) {
        const next = pool[at];
        const total = reached + pool[at + 1];
        if (total > bound || next === via) continue;
        if (seenIn[next] === search && cost[next] <= total) continue;
        seenIn[next] = search;
        cost[next] = total;
        queue.push(next, total);
        if (total <= toBeat[next]) {
          toBeat[next] = 0;
          bound = this.dearestOpen(via);
        }
      }
    }
    for (let at = start[via]; at < end[via]; at += LINK_SIZE) toBeat[pool[at]] = 0;
  }

  reaches(node: number, withinCost: number): boolean {
    return this.seenIn[node] === this.search && this.cost[node] <= withinCost;
  }

  private dearestOpen(via: number): number {
    const { pool, start, end } = this.out;
    let dearest = 0;
    for (let at = start[via]; at < end[via]; at += LINK_SIZE) {
      dearest = Math.max(dearest, this.toBeat[pool[at]]);
    }
    return dearest;
  }
}
