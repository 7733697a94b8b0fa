import type { Draft } from './draft';
import { IntSet } from './int-set';
import { NONE } from './model';

/**
 * Seats a rider at a stop that is served already. If those lines are full, it looks for a chain of
 * riders who each step over to another line within their walk (an augmenting path).
 */
export class FreeSeatFinder {
  private readonly reached: IntSet;
  private readonly triedGroups: IntSet;
  /** For each line reached: who would board it, and where. */
  private readonly boarder: Int32Array;
  private readonly boardsAt: Int32Array;
  private readonly chain: Int32Array;

  constructor(private readonly draft: Draft) {
    const { maxLines } = draft.model;
    this.reached = new IntSet(maxLines);
    this.triedGroups = new IntSet(draft.model.riderCount);
    this.boarder = new Int32Array(maxLines);
    this.boardsAt = new Int32Array(maxLines);
    this.chain = new Int32Array(maxLines);
  }

  /** `maxLines` is how many full lines may be searched for somebody to step over. */
  seat(rider: number, maxLines: number): boolean {
    const { draft, reached } = this;
    const { riders, visitsInReach } = draft;
    if (visitsInReach[rider] === 0) return false;
    reached.clear();
    this.triedGroups.clear();
    let found = this.reachFrom(rider);
    if (found === NONE && !this.anyFreeSeat()) return false;
    for (let next = 0; found === NONE && next < reached.size && next < maxLines; next++) {
      const line = reached.items[next];
      const end = line * draft.width + draft.load[line];
      for (let seat = line * draft.width; found === NONE && seat < end; seat++) {
        if (visitsInReach[riders[seat]] > 1) found = this.reachFrom(riders[seat]);
      }
    }
    if (found !== NONE) this.shiftInto(found);
    return found !== NONE;
  }

  private anyFreeSeat(): boolean {
    const { draft } = this;
    for (let line = draft.lineLimit - 1; line >= 0; line--) {
      if (draft.size[line] > 0 && draft.freeSeats(line) > 0) return true;
    }
    return false;
  }

  /** Notes the lines that a rider can walk to, and returns the first with a free seat. */
  private reachFrom(rider: number): number {
    const { draft, reached } = this;
    const { callers, callerStart, callerCount } = draft;
    const { optionStart, optionStop, groupOf } = draft.model.reach;
    if (!this.triedGroups.add(groupOf[rider])) return NONE;
    const end = optionStart[rider + 1];
    for (let option = optionStart[rider]; option < end; option++) {
      const stop = optionStop[option];
      for (let index = callerCount[stop] - 1; index >= 0; index--) {
        const line = callers[callerStart[stop] + index];
        if (!reached.add(line)) continue;
        this.boarder[line] = rider;
        this.boardsAt[line] = stop;
        if (draft.freeSeats(line) > 0) return line;
      }
    }
    return NONE;
  }

  private shiftInto(lastLine: number): void {
    const { draft, chain, boarder } = this;
    let length = 0;
    for (let line = lastLine; line !== NONE; line = draft.lineOf[boarder[line]]) {
      chain[length++] = line;
    }
    // Each line is boarded before it is left, so that the stop is still there.
    while (length > 0) {
      const line = chain[--length];
      if (draft.lineOf[boarder[line]] !== NONE) draft.alight(boarder[line]);
      draft.board(boarder[line], line, this.boardsAt[line]);
    }
  }
}
