import { Column } from '../column';
import type { StreetArrays } from '../network/streets';
import { exitsOf, isOpen } from './banned-turns';

/** A directed graph whose arcs each drive one course. Every path through it is legal. */
export interface TurnGraph {
  nodeCount: number;
  tail: Uint32Array;
  head: Uint32Array;
  course: Uint32Array;
}

/**
 * A junction is one node, plus a copy for each start of a banned run that ends there; the copy
 * lacks the arc that would finish the run. This is string matching by automaton, with courses for
 * letters. It handles restrictions over several roads, and costs nothing at other junctions,
 * where a graph of turns would triple the size.
 */
export function buildTurnGraph(streets: StreetArrays, bannedRuns: number[][]): TurnGraph {
  const junctionCount = streets.firstExit.length - 1;
  const banned = new Set(bannedRuns.map(String));
  const copies = new Map<string, { node: number; run: number[] }>();
  for (const bannedRun of bannedRuns) {
    for (let length = 1; length < bannedRun.length; length++) {
      const run = bannedRun.slice(0, length);
      const node = junctionCount + copies.size;
      if (!copies.has(String(run))) copies.set(String(run), { node, run });
    }
  }

  const [tail, head, course] = [0, 1, 2].map(() => new Column(Uint32Array));
  const addArc = (from: number, history: number[], next: number): void => {
    if (!isOpen(streets, next)) return;
    const endings = [...history, next].map((_, at, run) => String(run.slice(at)));
    if (endings.some((ending) => banned.has(ending))) return;
    const copy = endings.map((ending) => copies.get(ending)).find(Boolean);
    tail.push(from);
    head.push(copy?.node ?? streets.start[next ^ 1]);
    course.push(next);
  };
  streets.start.forEach((junction, next) => addArc(junction, [], next));
  for (const { node, run } of copies.values()) {
    const junction = streets.start[run[run.length - 1] ^ 1];
    for (const next of exitsOf(streets, junction)) addArc(node, run, next);
  }
  return {
    nodeCount: junctionCount + copies.size,
    tail: tail.toArray(),
    head: head.toArray(),
    course: course.toArray(),
  };
}
