import { listRiders, listStops } from '../price-line';
import type { Problem, StartingPlan } from '../problem';
import { isServable } from '../unplaced';
import { Reach } from './reach';
import { NO_ROAD, Roads } from './roads';
import { Sketch } from './sketch';

export const NONE = -1;

/** How far past the largest vehicle a line may be loaded while the search explores. */
const SPARE_PLACES = 8;
/** A position on a line fits in a byte. */
const MOST_STOPS = 255;

/** A problem as flat arrays, less the riders, vehicles and stops that locked lines have taken. */
export class Model {
  readonly roads: Roads;
  readonly sketch: Sketch;
  readonly reach: Reach;
  readonly maxRideS: number;
  readonly oneLinePerStop: boolean;
  readonly stopCost: Float64Array;

  readonly typeCount: number;
  readonly seats: Int32Array;
  readonly fixedCost: Float64Array;
  readonly costPerM: Float64Array;
  readonly onHand: Float64Array;

  /** The most riders that a line can hold, overload included. */
  readonly maxLoad: number;
  readonly maxStops: number;
  readonly maxLines: number;

  readonly moveCost: number;
  /** The riders of each line of the starting plan who can still walk to their stop. */
  readonly formerRiders: number[][];
  readonly formerLine: Int32Array;
  readonly formerStop: Int32Array;

  constructor(
    readonly problem: Problem,
    readonly start: StartingPlan = { lines: [], moveCost: 0 },
  ) {
    const locked = start.lines.filter((line) => line.locked);
    const choices = listChoices(problem, locked);
    const usedStops = new Set<number>();
    for (const stops of choices) for (const stop of stops) usedStops.add(stop);
    this.roads = new Roads(problem, usedStops);
    this.sketch = new Sketch(this.roads, problem);
    this.reach = new Reach(choices, this.roads, problem.dwellS);
    const { riderCount } = this.reach;
    this.maxRideS = Math.min(problem.maxRideS ?? Infinity, NO_ROAD / 2);
    this.oneLinePerStop = problem.oneLinePerStop ?? false;
    this.stopCost = Float64Array.from(this.roads.original, (stop) => problem.stopCost?.[stop] ?? 0);

    const types = problem.vehicleTypes;
    this.typeCount = types.length;
    this.seats = Int32Array.from(types, ({ seats }) => Math.min(seats, riderCount));
    this.fixedCost = Float64Array.from(types, ({ fixedCost }) => fixedCost);
    this.costPerM = Float64Array.from(types, ({ costPerKm }) => costPerKm / 1000);
    this.onHand = Float64Array.from(
      types,
      ({ name, count = Infinity }) =>
        count - locked.filter((line) => line.vehicleType === name).length,
    );
    this.maxLoad = Math.max(0, ...this.seats) + SPARE_PLACES;
    this.maxStops = Math.min(this.maxLoad, MOST_STOPS);
    this.maxLines = start.lines.length + 2 * riderCount + SPARE_PLACES;

    this.moveCost = start.moveCost;
    this.formerRiders = start.lines.map(() => []);
    this.formerLine = new Int32Array(riderCount).fill(NONE);
    this.formerStop = new Int32Array(riderCount).fill(NONE);
    if (start.lines.length > 0) this.noteFormerSeats(choices);
  }

  vehicleCost(type: number, lengthM: number): number {
    return this.fixedCost[type] + this.costPerM[type] * lengthM;
  }

  private noteFormerSeats(choices: number[][]): void {
    const renumbered = new Map(this.reach.original.map((original, rider) => [original, rider]));
    this.start.lines.forEach(({ visits }, line) => {
      for (const { stop, riders } of visits) {
        for (const original of riders) {
          const rider = renumbered.get(original);
          if (rider === undefined || this.formerLine[rider] !== NONE) continue;
          if (!choices[original].includes(stop)) continue;
          this.formerRiders[line].push(rider);
          this.formerLine[rider] = line;
          this.formerStop[rider] = this.roads.renumbered[stop];
        }
      }
    });
  }
}

/** The stops that are open to each rider, nearest first. */
function listChoices(problem: Problem, locked: StartingPlan['lines']): number[][] {
  const lockedRiders = new Set(locked.flatMap(listRiders));
  const takenStops = new Set(problem.oneLinePerStop ? locked.flatMap(listStops) : []);
  const isOpen = Array.from(
    { length: problem.stopCount },
    (_, stop) => !takenStops.has(stop) && isServable(problem, stop),
  );
  return problem.riders.map(({ options }, rider) =>
    (lockedRiders.has(rider) ? [] : options)
      .filter(({ stop }) => isOpen[stop])
      .sort((a, b) => a.walkM - b.walkM)
      .map(({ stop }) => stop),
  );
}
