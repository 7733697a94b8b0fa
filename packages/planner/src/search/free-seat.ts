import type { Draft } from './draft';
import { IntSet } from './int-set';
import type { Line } from './line';
import { NONE } from './model';

/**
 * Seats a rider at a stop that is served already. If those lines are full, it looks for a chain of
 * riders who each step over to another line within their walk (an augmenting path).
 */
export class FreeSeatFinder {
  /** After a failure, the first `servedCount` are the full lines within the rider's own walk. */
  readonly reached: IntSet;
  servedCount = 0;
  /** For each line reached: who would board it, where, and from which line. */
  readonly boardsAt: Int32Array;
  private readonly boarder: Int32Array;
  private readonly leaves: Int32Array;

  constructor(private readonly draft: Draft) {
    const { maxLines } = draft.model;
    this.reached = new IntSet(maxLines);
    this.boardsAt = new Int32Array(maxLines);
    this.boarder = new Int32Array(maxLines);
    this.leaves = new Int32Array(maxLines);
  }

  /** Others who wait at the stop board too. */
  seatNearby(rider: number): boolean {
    const { draft, reached } = this;
    const { count, start, lines: callers } = draft.callers;
    const { optionStart, optionStop } = draft.model.reach;
    reached.clear();
    const end = optionStart[rider + 1];
    for (let option = optionStart[rider]; option < end; option++) {
      const stop = optionStop[option];
      for (let index = count[stop] - 1; index >= 0; index--) {
        const line = draft.lines[callers[start[stop] + index]];
        if (line.load < line.seats) {
          draft.edit(line);
          draft.seating.board(rider, line);
          draft.seating.boardAt(stop, line, line.seats);
          return true;
        }
        this.reach(line.id, rider, stop, NONE);
      }
    }
    this.servedCount = reached.size;
    return false;
  }

  /** Call once `seatNearby` has failed. `mostLines` full lines are searched for somebody to step over. */
  seatByChain(candidates: IntSet, mostLines: number, turn: number): boolean {
    const { reached } = this;
    const { lines } = this.draft;
    for (let next = 0; next < reached.size && next < mostLines; next++) {
      const full = lines[reached.items[next]];
      for (let index = 0; index < candidates.size; index++) {
        const line = lines[candidates.items[index]];
        const hasRoom = line.load < line.seats;
        if (!hasRoom && (reached.size >= mostLines || reached.has(line.id))) continue;
        if (!this.stepOver(full, line, turn) || !hasRoom) continue;
        this.shiftInto(line.id);
        return true;
      }
    }
    return false;
  }

  private stepOver(from: Line, to: Line, turn: number): boolean {
    for (let position = 0; position < to.size; position++) {
      const stop = to.stopAt(position);
      const rider = this.draft.seating.findWalker(from.riders, stop, turn);
      if (rider < 0) continue;
      this.reach(to.id, rider, stop, from.id);
      return true;
    }
    return false;
  }

  private reach(line: number, rider: number, stop: number, leaving: number): void {
    if (!this.reached.add(line)) return;
    this.boarder[line] = rider;
    this.boardsAt[line] = stop;
    this.leaves[line] = leaving;
  }

  private shiftInto(last: number): void {
    const { draft, boarder, leaves } = this;
    for (let id = last; id !== NONE; id = leaves[id]) draft.edit(draft.lines[id]);
    for (let id = last; id !== NONE; id = leaves[id]) {
      if (leaves[id] !== NONE) draft.seating.alight(boarder[id], draft.lines[leaves[id]]);
      draft.seating.board(boarder[id], draft.lines[id]);
    }
  }
}
