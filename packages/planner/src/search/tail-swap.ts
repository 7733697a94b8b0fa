import type { Draft } from './draft';

/** Exchanges the ends of two lines. With an empty line it is a split; with a whole one, a merge. */
export class TailSwap {
  private readonly stops: Int32Array;
  private readonly riders: Int32Array;

  constructor(private readonly draft: Draft) {
    this.stops = new Int32Array(2 * draft.width);
    this.riders = new Int32Array(2 * draft.width);
  }

  /** Swaps everything from the two positions on. Riders beyond what a line can hold are left waiting. */
  swap(line: number, position: number, other: number, otherPosition: number): void {
    const { draft } = this;
    const { width } = draft;
    const stopCount = draft.size[line] - position;
    const otherStopCount = draft.size[other] - otherPosition;
    const riderCount = this.lift(line, position, 0);
    const otherRiderCount = this.lift(other, otherPosition, width);
    this.append(other, 0, stopCount, riderCount);
    this.append(line, width, otherStopCount, otherRiderCount);
  }

  private lift(line: number, position: number, offset: number): number {
    const { draft } = this;
    const { waiting } = draft;
    const count = draft.size[line] - position;
    for (let index = 0; index < count; index++) {
      this.stops[offset + index] = draft.stops[line * draft.width + position + index];
    }
    const before = waiting.size;
    draft.removeStops(line, position, count);
    for (let index = before; index < waiting.size; index++) {
      this.riders[offset + index - before] = waiting.items[index];
    }
    return waiting.size - before;
  }

  private append(line: number, offset: number, stopCount: number, riderCount: number): void {
    const { draft } = this;
    const { maxLoad } = draft.model;
    for (let index = offset; index < offset + stopCount && draft.load[line] < maxLoad; index++) {
      const stop = this.stops[index];
      if (!draft.callsAt(line, stop)) draft.addStop(line, draft.size[line], stop);
      for (let seat = offset; seat < offset + riderCount && draft.load[line] < maxLoad; seat++) {
        if (draft.stopOf[this.riders[seat]] === stop) draft.board(this.riders[seat], line, stop);
      }
    }
    draft.measure(line);
  }
}
