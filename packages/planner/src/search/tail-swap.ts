import type { Draft } from './draft';
import type { Line } from './line';
import { NONE } from './model';

/**
 * Exchanges the ends of two lines, from the two positions on. With an empty end it is a split; with a
 * whole line, a merge. Riders beyond what a line can hold are left waiting.
 */
export function swapTails(
  draft: Draft,
  line: Line,
  position: number,
  other: Line,
  otherPosition: number,
): void {
  const tail = cut(draft, line, position);
  const otherTail = cut(draft, other, otherPosition);
  append(draft, other, tail);
  append(draft, line, otherTail);
}

function cut(draft: Draft, line: Line, position: number): number[] {
  const tail = line.listStops(position);
  draft.removeStops(line, position, tail.length);
  return tail;
}

function append(draft: Draft, line: Line, tail: number[]): void {
  const { maxLoad, maxStops } = draft.model;
  for (const stop of tail) {
    if (line.load >= maxLoad || line.size >= maxStops) return;
    if (line.positionOf(stop) === NONE) draft.addStop(line, line.size, stop);
    draft.seating.boardAt(stop, line, maxLoad);
  }
}
