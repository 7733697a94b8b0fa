import type { Problem } from '../problem';

/** Who can walk where, both ways, as compressed rows. */
export class Reach {
  /** A rider's options are `optionStart[rider]` up to `optionStart[rider + 1]`, nearest first. */
  readonly optionStart: Int32Array;
  readonly optionStop: Int32Array;
  readonly optionWalkM: Float64Array;
  /** A stop's walkers are `walkerStart[stop]` up to `walkerStart[stop + 1]`, least choice first. */
  readonly walkerStart: Int32Array;
  readonly walkers: Int32Array;
  /** Riders with the same stops to choose from share a group. */
  readonly groupOf: Int32Array;
  /** By stop: how many riders have no other. */
  readonly captives: Int32Array;
  /** The longest round trip from a rider's nearest option to another of theirs. */
  readonly spreadM: Float64Array;
  readonly spreadS: Float64Array;
  /** Riders with at least one option. */
  readonly riders: Int32Array;

  constructor(problem: Problem, isOpen: (rider: number, stop: number) => boolean) {
    const { stopCount, distanceM, durationS } = problem;
    const options = problem.riders.map((rider, index) =>
      rider.options.filter(({ stop }) => isOpen(index, stop)).sort((a, b) => a.walkM - b.walkM),
    );
    const all = options.flat();
    this.optionStart = rowStarts(options);
    this.optionStop = new Int32Array(all.map(({ stop }) => stop));
    this.optionWalkM = new Float64Array(all.map(({ walkM }) => walkM));

    const groups = new Map<string, number>();
    this.groupOf = Int32Array.from(options, (own, rider) => {
      const key = own
        .map(({ stop }) => stop)
        .sort()
        .join();
      if (!groups.has(key)) groups.set(key, rider);
      return groups.get(key) ?? rider;
    });

    const riders = [...options.keys()].filter((rider) => options[rider].length > 0);
    this.riders = new Int32Array(riders);
    const walkers = Array.from({ length: stopCount }, (): number[] => []);
    for (const rider of riders.sort((a, b) => options[a].length - options[b].length)) {
      for (const { stop } of options[rider]) walkers[stop].push(rider);
    }
    this.captives = Int32Array.from(
      walkers,
      (row) => row.filter((rider) => options[rider].length === 1).length,
    );
    this.walkerStart = rowStarts(walkers);
    this.walkers = new Int32Array(walkers.flat());

    const spread = (matrix: Problem['distanceM']): Float64Array =>
      Float64Array.from(options, (own) =>
        own.reduce((most, { stop }) => {
          const home = own[0].stop;
          return Math.max(most, matrix[home * stopCount + stop] + matrix[stop * stopCount + home]);
        }, 0),
      );
    this.spreadM = spread(distanceM);
    this.spreadS = spread(durationS);
  }

  nearestStop(rider: number): number {
    return this.optionStop[this.optionStart[rider]];
  }

  canWalk(rider: number, stop: number): boolean {
    for (let option = this.optionStart[rider]; option < this.optionStart[rider + 1]; option++) {
      if (this.optionStop[option] === stop) return true;
    }
    return false;
  }
}

function rowStarts(rows: unknown[][]): Int32Array {
  const starts = new Int32Array(rows.length + 1);
  rows.forEach((row, index) => (starts[index + 1] = starts[index] + row.length));
  return starts;
}
