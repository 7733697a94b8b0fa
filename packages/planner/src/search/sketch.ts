import type { Problem } from '../problem';
import { type Roads, SITE } from './roads';

/** Leaves room in 16 bits for two legs less a third. */
export const MOST_STEPS = 2 ** 14 - 1;
const ROWS_AT_ONCE = 16;
/** Rings around a stop are this many, and widen outwards. */
const RINGS = 512;

/**
 * A rough copy of the roads, laid out for the search. A leg is one word, with its distance in the high
 * half and its time in the low, so that one sum prices a detour. A stop's row holds the leg to each
 * other stop and then the leg back from it.
 */
export class Sketch {
  /** What one step of a half-word stands for. */
  readonly stepM: number;
  readonly stepS: number;
  readonly rowSize: number;
  /** Empty until `draw`, which takes longer than a first plan. */
  legs = new Int32Array(0);
  private drawn = false;
  private readonly neighbours: (Uint16Array | undefined)[];

  constructor(
    private readonly roads: Roads,
    { distanceM, durationS, stopCount, dwellS }: Problem,
  ) {
    // No leg need be longer than the way round by the site.
    const longest = (matrix: Problem['distanceM']): number =>
      2 *
      roads.original.reduce((most, stop) => {
        const legs = [matrix[stop], matrix[stop * stopCount]];
        return Math.max(most, ...legs.filter(Number.isFinite));
      }, 1);
    this.stepM = longest(distanceM) / MOST_STEPS;
    this.stepS = (longest(durationS) + dwellS) / MOST_STEPS;
    this.rowSize = 2 * roads.stopCount;
    this.neighbours = Array.from({ length: roads.stopCount }, () => undefined);
  }

  leg(from: number, to: number): number {
    return this.drawn ? this.legs[from * this.rowSize + 2 * to] : 0;
  }

  draw(): void {
    const { stopCount } = this.roads;
    this.legs = new Int32Array(stopCount * this.rowSize);
    for (let first = SITE; first < stopCount; first += ROWS_AT_ONCE) {
      this.drawRows(first, Math.min(stopCount, first + ROWS_AT_ONCE));
    }
    this.drawn = true;
  }

  /** All stops, about nearest first in whichever direction is shorter. Sorted on first use. */
  around(stop: number): Uint16Array {
    return (this.neighbours[stop] ??= this.sortAround(stop));
  }

  /** Several rows together, so that their cells in every other row share a cache line. */
  private drawRows(first: number, end: number): void {
    const { roads, legs, rowSize } = this;
    const [perM, perS] = [1 / this.stepM, 1 / this.stepS];
    for (let to = SITE; to < roads.stopCount; to++) {
      for (let from = first; from < end; from++) {
        const leg =
          (narrow(roads.legM(from, to) * perM) << 16) | narrow(roads.legS(from, to) * perS);
        legs[from * rowSize + 2 * to] = legs[to * rowSize + 2 * from + 1] = leg;
      }
    }
  }

  /** A counting sort by ring, as the order within one does not matter. */
  private sortAround(stop: number): Uint16Array {
    const { stopCount } = this.roads;
    const row = this.legs.subarray(stop * this.rowSize);
    const rings = new Uint16Array(stopCount);
    const starts = new Int32Array(RINGS + 1);
    for (let other = 0; other < stopCount; other++) {
      const steps = Math.min(row[2 * other], row[2 * other + 1]) >> 16;
      rings[other] = RINGS * Math.sqrt(steps / (MOST_STEPS + 1));
      starts[rings[other] + 1]++;
    }
    for (let ring = 1; ring < RINGS; ring++) starts[ring] += starts[ring - 1];
    const around = new Uint16Array(stopCount);
    for (let other = 0; other < stopCount; other++) around[starts[rings[other]]++] = other;
    return around;
  }
}

function narrow(steps: number): number {
  return steps < MOST_STEPS ? (steps + 0.5) | 0 : MOST_STEPS;
}
