import FlatQueue from 'flatqueue';
import { Column } from '../column';
import { LINK_SIZE, Links } from './links';
import type { TurnGraph } from './turn-graph';
import { WitnessSearch } from './witness-search';

/**
 * A contraction hierarchy. Nodes are numbered from the least important to the most, and an arc is
 * kept at its lower end: those that leave a node upwards start at `firstArc[2 * node]`, and those
 * that come down to it at `firstArc[2 * node + 1]`.
 */
export type Hierarchy = {
  firstArc: Uint32Array;
  /** By arc: its higher end. */
  upper: Uint32Array;
  cost: Int32Array;
  /** A shortcut's two halves, both earlier arcs. A plain arc has its course, then -1. */
  firstHalf: Int32Array;
  secondHalf: Int32Array;
};

class Contraction {
  private readonly out: Links;
  private readonly in: Links;
  private readonly witnesses: WitnessSearch;
  private readonly level: Int32Array;
  private readonly firstHalf = new Column(Int32Array);
  private readonly secondHalf = new Column(Int32Array);
  /** By arc: how many plain arcs it stands for. */
  private readonly hops = new Column(Int32Array);
  /** The shortcuts that the node last weighed would need: pairs of places in the two pools. */
  private readonly needed = new Column(Int32Array);

  constructor({ nodeCount, tail, head, course }: TurnGraph, costOf: (course: number) => number) {
    this.out = new Links(nodeCount);
    this.in = new Links(nodeCount);
    this.witnesses = new WitnessSearch(this.out);
    this.level = new Int32Array(nodeCount);
    course.forEach((driven, arc) => this.addArc(tail[arc], head[arc], costOf(driven), driven, -1));
  }

  /** Lower goes first. The measure is RoutingKit's: depth so far, plus growth in arcs and in hops. */
  weigh(node: number): number {
    const { out, in: into, needed, witnesses } = this;
    const hops = this.hops.values;
    let [addedHops, removedHops, removed] = [0, 0, 0];
    needed.length = 0;
    for (let from = into.start[node]; from < into.end[node]; from += LINK_SIZE) {
      witnesses.run(into.pool[from], node, into.pool[from + 1]);
      for (let to = out.start[node]; to < out.end[node]; to += LINK_SIZE) {
        if (witnesses.reaches(out.pool[to], into.pool[from + 1] + out.pool[to + 1])) continue;
        needed.push(from);
        needed.push(to);
        addedHops += hops[into.pool[from + 2]] + hops[out.pool[to + 2]];
      }
    }
    for (const { pool, start, end } of [out, into]) {
      for (let at = start[node]; at < end[node]; at += LINK_SIZE) {
        removed++;
        removedHops += hops[pool[at + 2]];
      }
    }
    const growth = needed.length / 2 / (removed || 1) + addedHops / (removedHops || 1);
    return this.level[node] + growth;
  }

  /** Takes out the node that was weighed last. Its own links stay, and become its arcs. */
  remove(node: number): void {
    const { out, in: into, needed, level } = this;
    for (const [links, opposite] of [
      [out, into],
      [into, out],
    ]) {
      for (let at = links.start[node]; at < links.end[node]; at += LINK_SIZE) {
        const neighbour = links.pool[at];
        opposite.remove(neighbour, node);
        level[neighbour] = Math.max(level[neighbour], level[node] + 1);
      }
    }
    for (let pair = 0; pair < needed.length; pair += 2) {
      const from = needed.values[pair];
      const to = needed.values[pair + 1];
      const cost = into.pool[from + 1] + out.pool[to + 1];
      this.addArc(into.pool[from], out.pool[to], cost, into.pool[from + 2], out.pool[to + 2]);
    }
  }

  finish(order: Uint32Array, rank: Uint32Array): Hierarchy {
    const firstArc = new Uint32Array(2 * order.length + 1);
    const upper = new Column(Uint32Array);
    const [cost, firstHalf, secondHalf] = [0, 1, 2].map(() => new Column(Int32Array));
    const placeOf = new Int32Array(this.hops.length);
    order.forEach((node, position) => {
      [this.out, this.in].forEach(({ pool, start, end }, side) => {
        for (let at = start[node]; at < end[node]; at += LINK_SIZE) {
          const arc = pool[at + 2];
          const first = this.firstHalf.values[arc];
          const second = this.secondHalf.values[arc];
          placeOf[arc] = upper.length;
          upper.push(rank[pool[at]]);
          cost.push(pool[at + 1]);
          firstHalf.push(second < 0 ? first : placeOf[first]);
          secondHalf.push(second < 0 ? -1 : placeOf[second]);
        }
        firstArc[2 * position + side + 1] = upper.length;
      });
    });
    return {
      firstArc,
      upper: upper.toArray(),
      cost: cost.toArray(),
      firstHalf: firstHalf.toArray(),
      secondHalf: secondHalf.toArray(),
    };
  }

  private addArc(tail: number, head: number, cost: number, first: number, second: number): void {
    const existing = this.out.find(tail, head);
    if (tail === head || (existing >= 0 && this.out.pool[existing + 1] <= cost)) return;
    const arc = this.hops.length;
    this.firstHalf.push(first);
    this.secondHalf.push(second);
    this.hops.push(second < 0 ? 1 : this.hops.values[first] + this.hops.values[second]);
    this.out.set(tail, head, cost, arc);
    this.in.set(head, tail, cost, arc);
  }
}

/** `rank` gives each of the graph's nodes its number in the hierarchy. */
export function contract(
  graph: TurnGraph,
  costOf: (course: number) => number,
  onProgress?: (share: number) => void,
): { hierarchy: Hierarchy; rank: Uint32Array } {
  const { nodeCount } = graph;
  const contraction = new Contraction(graph, costOf);
  const queue = new FlatQueue<number>();
  for (let node = 0; node < nodeCount; node++) queue.push(node, contraction.weigh(node));

  const order = new Uint32Array(nodeCount);
  const rank = new Uint32Array(nodeCount);
  for (let done = 0; done < nodeCount;) {
    // Weights go stale as neighbours leave, so each is checked when its turn comes.
    const node = queue.pop() as number;
    const weight = contraction.weigh(node);
    if (weight > (queue.peekValue() ?? Infinity)) {
      queue.push(node, weight);
      continue;
    }
    contraction.remove(node);
    order[done] = node;
    rank[node] = done++;
    if (done % 2048 === 0) onProgress?.(done / nodeCount);
  }
  return { hierarchy: contraction.finish(order, rank), rank };
}
