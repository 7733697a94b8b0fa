import { groupByKey } from '../groups';
import type { TurnGraph } from './turn-graph';

/** Nodes in the order that a depth-first search finishes them. */
function finishingOrder({ nodeCount, tail, head }: TurnGraph): number[] {
  const { first, items } = groupByKey(tail, nodeCount);
  const nextArc = first.slice();
  const seen = new Uint8Array(nodeCount);
  const order: number[] = [];
  for (let root = 0; root < nodeCount; root++) {
    const stack = seen[root] ? [] : [root];
    while (stack.length > 0) {
      const node = stack[stack.length - 1];
      seen[node] = 1;
      if (nextArc[node] === first[node + 1]) {
        order.push(node);
        stack.pop();
      } else {
        const next = head[items[nextArc[node]++]];
        if (!seen[next]) stack.push(next);
      }
    }
  }
  return order;
}

/** The largest part in which every node can reach every other (Kosaraju), numbered afresh. */
export function largestComponent(graph: TurnGraph): TurnGraph {
  const { nodeCount, tail, head, course } = graph;
  const { first, items } = groupByKey(head, nodeCount);
  const seen = new Uint8Array(nodeCount);
  let largest: number[] = [];
  for (const root of finishingOrder(graph).reverse()) {
    if (seen[root]) continue;
    seen[root] = 1;
    const members = [root];
    for (const node of members) {
      for (let at = first[node]; at < first[node + 1]; at++) {
        const previous = tail[items[at]];
        if (!seen[previous]) members.push(previous);
        seen[previous] = 1;
      }
    }
    if (members.length > largest.length) largest = members;
  }

  const renumbered = new Int32Array(nodeCount).fill(-1);
  Uint32Array.from(largest)
    .sort()
    .forEach((node, index) => (renumbered[node] = index));
  const isKept = (_: number, arc: number): boolean =>
    renumbered[tail[arc]] >= 0 && renumbered[head[arc]] >= 0;
  return {
    nodeCount: largest.length,
    tail: tail.filter(isKept).map((node) => renumbered[node]),
    head: head.filter(isKept).map((node) => renumbered[node]),
    course: course.filter(isKept),
  };
}
