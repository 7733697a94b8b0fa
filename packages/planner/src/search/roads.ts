import type { Problem } from '../problem';

const LARGEST_CELL = 2 ** 16 - 1;
/** A stop's sketch holds, for each other stop: distance out, time out, distance in, time in. */
const SKETCH_FIELDS = 4;
/** Rings around a stop are this many, and widen outwards. */
const RINGS = 512;
const STOPS_PER_CACHE_LINE = 8;

/** The problem's matrices, with rough copies that are laid out for the search. */
export class Roads {
  readonly stopCount: number;
  readonly distanceM: Problem['distanceM'];
  readonly durationS: Problem['durationS'];
  /** What one step of a sketch stands for. */
  readonly stepM: number;
  readonly stepS: number;
  /** Where each stop's fields begin in a sketch. Stops near each other lie side by side. */
  readonly sketchAt: Int32Array;
  /**
   * For each stop, `sketchSize` cells: all legs from and to it, rounded to 16 bits and side by side,
   * so that judging a position reads one cache line in place of four. Blank until `draw` is called.
   */
  readonly sketches: Uint16Array;
  readonly sketchSize: number;
  private readonly drawn: Uint8Array;
  private readonly neighbours: (Uint16Array | undefined)[];

  constructor({ stopCount, distanceM, durationS }: Problem) {
    this.stopCount = stopCount;
    this.distanceM = distanceM;
    this.durationS = durationS;
    this.stepM = stepFor(distanceM, stopCount);
    this.stepS = stepFor(durationS, stopCount);
    this.sketchSize = stopCount * SKETCH_FIELDS;
    this.sketches = new Uint16Array(stopCount * this.sketchSize);
    this.drawn = new Uint8Array(stopCount);
    this.neighbours = Array.from({ length: stopCount }, () => undefined);
    this.sketchAt = new Int32Array(stopCount);
    this.orderByPlace([...this.sketchAt.keys()]).forEach((stop, rank) => {
      this.sketchAt[stop] = rank * SKETCH_FIELDS;
    });
  }

  draw(stop: number): void {
    if (this.drawn[stop] === 0) this.drawSketch(stop);
  }

  /** All stops, about nearest first in whichever direction is shorter. Sorted on first use. */
  around(stop: number): Uint16Array {
    return (this.neighbours[stop] ??= this.sortAround(stop));
  }

  /** Halves the stops again and again, between two that are far apart. */
  private orderByPlace(stops: number[]): number[] {
    if (stops.length <= STOPS_PER_CACHE_LINE) return stops;
    const apart = (from: number, to: number): number =>
      Math.min(LARGEST_CELL, this.distanceM[from * this.stopCount + to] / this.stepM);
    const farthest = (from: number): number =>
      stops.reduce((far, stop) => (apart(from, stop) > apart(from, far) ? stop : far));
    const end = farthest(stops[0]);
    const otherEnd = farthest(end);
    const keys = new Uint32Array(stops.length).map((_, index) => {
      const side = (LARGEST_CELL + apart(end, stops[index]) - apart(otherEnd, stops[index])) / 2;
      return (side << 16) | stops[index];
    });
    // Narrowing keeps the low half of each key, which is the stop.
    const sorted = [...new Uint16Array(keys.sort())];
    const half = sorted.splice(0, sorted.length >> 1);
    return this.orderByPlace(half).concat(this.orderByPlace(sorted));
  }

  private drawSketch(stop: number): void {
    const { stopCount, distanceM, durationS, sketchAt } = this;
    const [perM, perS] = [1 / this.stepM, 1 / this.stepS];
    const sketch = this.sketches.subarray(stop * this.sketchSize);
    for (let other = 0; other < stopCount; other++) {
      const at = sketchAt[other];
      sketch[at] = narrow(distanceM[stop * stopCount + other] * perM);
      sketch[at + 1] = narrow(durationS[stop * stopCount + other] * perS);
      sketch[at + 2] = narrow(distanceM[other * stopCount + stop] * perM);
      sketch[at + 3] = narrow(durationS[other * stopCount + stop] * perS);
    }
    this.drawn[stop] = 1;
  }

  /** A counting sort by ring, as the order within one does not matter. */
  private sortAround(stop: number): Uint16Array {
    const { stopCount, sketchAt } = this;
    const sketch = this.sketches.subarray(stop * this.sketchSize);
    this.draw(stop);
    const rings = new Uint16Array(stopCount);
    const starts = new Int32Array(RINGS + 1);
    for (let other = 0; other < stopCount; other++) {
      const steps = Math.min(sketch[sketchAt[other]], sketch[sketchAt[other] + 2]);
      rings[other] = RINGS * Math.sqrt(steps / (LARGEST_CELL + 1));
      starts[rings[other] + 1]++;
    }
    for (let ring = 1; ring < RINGS; ring++) starts[ring] += starts[ring - 1];
    const around = new Uint16Array(stopCount);
    for (let other = 0; other < stopCount; other++) around[starts[rings[other]]++] = other;
    return around;
  }
}

function narrow(steps: number): number {
  return steps < LARGEST_CELL ? steps + 0.5 : LARGEST_CELL;
}

/** Leaves room for a leg three times as long as the longest to the site. */
function stepFor(matrix: Problem['distanceM'], stopCount: number): number {
  let longest = 1;
  for (let leg = 0; leg < matrix.length; leg += stopCount) {
    if (Number.isFinite(matrix[leg])) longest = Math.max(longest, matrix[leg]);
  }
  return (3 * longest) / LARGEST_CELL;
}
