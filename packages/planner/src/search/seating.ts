import { countBits, lowestBit } from './bits';
import type { Line } from './line';
import { NONE } from './model';
import type { Reach } from './reach';

/** Moves riders between the lines and the waiting, a word of them at a time. */
export class Seating {
  readonly waiting: Int32Array;
  waitingCount: number;
  private committedCount: number;
  private readonly crowdStart: Int32Array;
  private readonly crowds: Int32Array;
  /** Since the last commit: a line, a word, and the bits that changed sides. */
  private readonly trail: number[] = [];
  private trailSize = 0;

  constructor({ riderCount, wordCount, crowdStart, crowds }: Reach) {
    this.waiting = new Int32Array(wordCount);
    for (let rider = 0; rider < riderCount; rider++) this.waiting[rider >> 5] |= 1 << rider;
    this.waitingCount = this.committedCount = riderCount;
    this.crowdStart = crowdStart;
    this.crowds = crowds;
  }

  countWaitingAt(stop: number): number {
    const { crowds, waiting } = this;
    const end = this.crowdStart[stop + 1];
    let count = 0;
    for (let cell = this.crowdStart[stop]; cell < end; cell += 2) {
      count += countBits(waiting[crowds[cell]] & crowds[cell + 1]);
    }
    return count;
  }

  /** One of these riders who can walk to the stop, or NONE. Each `turn` prefers other bits. */
  findWalker(riders: Int32Array, stop: number, turn: number): number {
    const { crowds } = this;
    const end = this.crowdStart[stop + 1];
    for (let cell = this.crowdStart[stop]; cell < end; cell += 2) {
      const bits = riders[crowds[cell]] & crowds[cell + 1];
      if (bits === 0) continue;
      const turned = (bits >>> turn) | (bits << (32 - turn));
      return 32 * crowds[cell] + ((lowestBit(turned) + turn) & 31);
    }
    return NONE;
  }

  board(rider: number, line: Line): void {
    this.flip(line, rider >> 5, 1 << rider, 1);
  }

  alight(rider: number, line: Line): void {
    this.flip(line, rider >> 5, 1 << rider, -1);
  }

  /** Boards those who wait within reach of the stop, until the line holds `fullLoad`. */
  boardAt(stop: number, line: Line, fullLoad: number): void {
    const { crowds, waiting } = this;
    const end = this.crowdStart[stop + 1];
    for (let cell = this.crowdStart[stop]; cell < end && line.load < fullLoad; cell += 2) {
      let bits = waiting[crowds[cell]] & crowds[cell + 1];
      if (bits === 0) continue;
      let count = countBits(bits);
      for (; line.load + count > fullLoad; count--) bits ^= 1 << (31 - Math.clz32(bits));
      this.flip(line, crowds[cell], bits, count);
    }
  }

  /** Everybody on the line who can walk to the stop is left waiting. */
  alightAt(stop: number, line: Line): void {
    const { crowds } = this;
    const end = this.crowdStart[stop + 1];
    for (let cell = this.crowdStart[stop]; cell < end; cell += 2) {
      const bits = line.riders[crowds[cell]] & crowds[cell + 1];
      this.flip(line, crowds[cell], bits, 0 - countBits(bits));
    }
  }

  /** Takes a rider out of sight of those who look for the waiting, or brings them back. */
  toggleHidden(rider: number): void {
    this.waiting[rider >> 5] ^= 1 << rider;
  }

  commit(): void {
    this.trailSize = 0;
    this.committedCount = this.waitingCount;
  }

  rollBack(lines: Line[]): void {
    const { trail, waiting } = this;
    for (let at = 0; at < this.trailSize; at += 3) {
      const word = trail[at + 1];
      const bits = trail[at + 2];
      lines[trail[at]].riders[word] ^= bits;
      waiting[word] ^= bits;
    }
    this.trailSize = 0;
    this.waitingCount = this.committedCount;
  }

  private flip(line: Line, word: number, bits: number, boarding: number): void {
    const { trail, trailSize } = this;
    line.riders[word] ^= bits;
    line.load += boarding;
    this.waiting[word] ^= bits;
    this.waitingCount -= boarding;
    trail[trailSize] = line.id;
    trail[trailSize + 1] = word;
    trail[trailSize + 2] = bits;
    this.trailSize = trailSize + 3;
  }
}
