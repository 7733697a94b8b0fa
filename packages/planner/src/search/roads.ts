import type { Problem } from '../problem';

const LARGEST_CELL = 2 ** 16 - 1;
/** A stop's sketch holds, for each other stop: distance out, time out, distance in, time in. */
export const SKETCH_FIELDS = 4;

/** The problem's matrices, with rough copies that are laid out for the search. */
export class Roads {
  readonly stopCount: number;
  readonly distanceM: Problem['distanceM'];
  readonly durationS: Problem['durationS'];
  /** What one step of a sketch stands for. */
  readonly stepM: number;
  readonly stepS: number;
  private readonly sketches: (Uint16Array | undefined)[];
  private readonly neighbours: (Uint16Array | undefined)[];

  constructor({ stopCount, distanceM, durationS }: Problem) {
    this.stopCount = stopCount;
    this.distanceM = distanceM;
    this.durationS = durationS;
    this.stepM = stepFor(distanceM, stopCount);
    this.stepS = stepFor(durationS, stopCount);
    this.sketches = Array.from({ length: stopCount }, () => undefined);
    this.neighbours = Array.from({ length: stopCount }, () => undefined);
  }

  /**
   * All legs from and to a stop, rounded to 16 bits and side by side, so that judging a position
   * reads one cache line in place of four. Made on first use.
   */
  sketch(stop: number): Uint16Array {
    return (this.sketches[stop] ??= this.makeSketch(stop));
  }

  /** All stops, nearest first in whichever direction is shorter. Sorted on first use. */
  around(stop: number): Uint16Array {
    return (this.neighbours[stop] ??= this.sortAround(stop));
  }

  private makeSketch(stop: number): Uint16Array {
    const { stopCount, distanceM, durationS, stepM, stepS } = this;
    const sketch = new Uint16Array(stopCount * SKETCH_FIELDS);
    for (let other = 0, at = 0; other < stopCount; other++) {
      sketch[at++] = Math.min(LARGEST_CELL, distanceM[stop * stopCount + other] / stepM);
      sketch[at++] = Math.min(LARGEST_CELL, durationS[stop * stopCount + other] / stepS);
      sketch[at++] = Math.min(LARGEST_CELL, distanceM[other * stopCount + stop] / stepM);
      sketch[at++] = Math.min(LARGEST_CELL, durationS[other * stopCount + stop] / stepS);
    }
    return sketch;
  }

  private sortAround(stop: number): Uint16Array {
    const sketch = this.sketch(stop);
    const keys = new Uint32Array(this.stopCount);
    for (let other = 0; other < keys.length; other++) {
      const at = other * SKETCH_FIELDS;
      keys[other] = (Math.min(sketch[at], sketch[at + 2]) << 16) | other;
    }
    // Narrowing keeps the low half of each key, which is the stop.
    return new Uint16Array(keys.sort());
  }
}

/** Leaves room for a leg three times as long as the longest to the site. */
function stepFor(matrix: Problem['distanceM'], stopCount: number): number {
  let longest = 1;
  for (let leg = 0; leg < matrix.length; leg += stopCount) {
    if (Number.isFinite(matrix[leg])) longest = Math.max(longest, matrix[leg]);
  }
  return (3 * longest) / LARGEST_CELL;
}
