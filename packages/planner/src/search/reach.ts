import type { Roads } from './roads';

/** Who can walk where. Riders who have a stop are numbered so that those who share one are close. */
export class Reach {
  readonly riderCount: number;
  /** The length of a set of riders. */
  readonly wordCount: number;
  /** By rider: their number in the problem. */
  readonly original: number[];
  /** A rider's options are `optionStart[rider]` up to `optionStart[rider + 1]`, nearest first. */
  readonly optionStart: Int32Array;
  readonly optionStop: Int32Array;
  /** A stop's walkers, from `crowdStart[stop]`: pairs of a word's index and its bits. */
  readonly crowdStart: Int32Array;
  readonly crowds: Int32Array;
  readonly walkerCount: Int32Array;
  /** By stop: how many riders have no other. */
  readonly captives: Int32Array;
  /** The longest round trip from a rider's nearest option to another of theirs. */
  readonly spreadM: Float64Array;
  readonly spreadS: Float64Array;

  /** `choices` holds the problem's stops for each of the problem's riders, nearest first. */
  constructor(choices: number[][], roads: Roads, dwellS: number) {
    const stopsOf = choices.map((stops) => stops.map((stop) => roads.renumbered[stop]));
    this.walkerCount = new Int32Array(roads.stopCount);
    this.captives = new Int32Array(roads.stopCount);
    for (const stops of stopsOf) {
      for (const stop of stops) this.walkerCount[stop]++;
      if (stops.length === 1) this.captives[stops[0]]++;
    }
    this.original = orderRiders(stopsOf, this.walkerCount);
    this.riderCount = this.original.length;
    this.wordCount = Math.ceil(this.riderCount / 32);
    const options = this.original.map((rider) => stopsOf[rider]);
    [this.optionStart, this.optionStop] = compress(options);

    const crowds = Array.from({ length: roads.stopCount }, (): number[] => []);
    options.forEach((stops, rider) => {
      for (const stop of stops) {
        const crowd = crowds[stop];
        if (crowd.at(-2) !== rider >> 5) crowd.push(rider >> 5, 0);
        crowd[crowd.length - 1] |= 1 << rider;
      }
    });
    [this.crowdStart, this.crowds] = compress(crowds);

    this.spreadM = new Float64Array(this.riderCount);
    this.spreadS = new Float64Array(this.riderCount);
    options.forEach(([home, ...others], rider) => {
      for (const stop of others) {
        const roundM = roads.legM(home, stop) + roads.legM(stop, home);
        const roundS = roads.legS(home, stop) + roads.legS(stop, home) - 2 * dwellS;
        this.spreadM[rider] = Math.max(this.spreadM[rider], roundM);
        this.spreadS[rider] = Math.max(this.spreadS[rider], roundS);
      }
    });
  }

  nearestStop(rider: number): number {
    return this.optionStop[this.optionStart[rider]];
  }

  listOptions(rider: number): Int32Array {
    return this.optionStop.subarray(this.optionStart[rider], this.optionStart[rider + 1]);
  }
}

/** By their busiest stop, and within each word least choice first, which is the order of boarding. */
function orderRiders(stopsOf: number[][], walkerCount: Int32Array): number[] {
  const busiest = stopsOf.map((stops) =>
    stops.reduce((best, stop) => (walkerCount[stop] > walkerCount[best] ? stop : best), stops[0]),
  );
  const riders = [...stopsOf.keys()].filter((rider) => stopsOf[rider].length > 0);
  riders.sort((a, b) => busiest[a] - busiest[b]);
  const ordered: number[] = [];
  for (let first = 0; first < riders.length; first += 32) {
    const word = riders.slice(first, first + 32);
    ordered.push(...word.sort((a, b) => stopsOf[a].length - stopsOf[b].length));
  }
  return ordered;
}

/** Where each row starts, and all rows end to end. */
function compress(rows: number[][]): [Int32Array, Int32Array] {
  const starts = new Int32Array(rows.length + 1);
  rows.forEach((row, index) => (starts[index + 1] = starts[index] + row.length));
  const cells = new Int32Array(starts[rows.length]);
  rows.forEach((row, index) => cells.set(row, starts[index]));
  return [starts, cells];
}
