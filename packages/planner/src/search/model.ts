import { listRiders, listStops } from '../price-line';
import type { Problem, StartingPlan } from '../problem';
import { isServable } from '../unplaced';
import { Reach } from './reach';
import { Roads } from './roads';

export const NONE = -1;

/** How far past the largest vehicle a line may be loaded while the search explores. */
const SPARE_PLACES = 8;

/** A problem as flat arrays, less the riders, vehicles and stops that locked lines have taken. */
export class Model {
  readonly roads: Roads;
  readonly reach: Reach;
  readonly riderCount: number;
  readonly dwellS: number;
  readonly maxRideS: number;
  readonly closedRoutes: boolean;
  readonly oneLinePerStop: boolean;
  readonly stopCost: Float64Array;

  readonly typeCount: number;
  readonly seats: Int32Array;
  readonly fixedCost: Float64Array;
  readonly costPerM: Float64Array;
  readonly onHand: Float64Array;

  /** The most riders that a line can hold, overload included. */
  readonly maxLoad: number;
  readonly maxLines: number;

  /** Line numbers below this belong to the lines of the starting plan. */
  readonly startLineCount: number;
  readonly moveCost: number;
  readonly formerLine: Int32Array;
  readonly formerStop: Int32Array;

  constructor(
    readonly problem: Problem,
    readonly start: StartingPlan = { lines: [], moveCost: 0 },
  ) {
    const locked = start.lines.filter((line) => line.locked);
    const lockedRiders = new Set(locked.flatMap(listRiders));
    const takenStops = new Set(problem.oneLinePerStop ? locked.flatMap(listStops) : []);
    this.roads = new Roads(problem);
    this.reach = new Reach(
      problem,
      (rider, stop) =>
        !lockedRiders.has(rider) && !takenStops.has(stop) && isServable(problem, stop),
    );
    this.riderCount = problem.riders.length;
    this.dwellS = problem.dwellS;
    // Finite, so that a leg with no road is always over the limit.
    this.maxRideS = Math.min(problem.maxRideS ?? Infinity, Number.MAX_VALUE);
    this.closedRoutes = problem.closedRoutes ?? false;
    this.oneLinePerStop = problem.oneLinePerStop ?? false;
    this.stopCost = new Float64Array(problem.stopCount);
    this.stopCost.set(problem.stopCost ?? []);

    const types = problem.vehicleTypes;
    this.typeCount = types.length;
    this.seats = Int32Array.from(types, ({ seats }) => Math.min(seats, this.riderCount));
    this.fixedCost = Float64Array.from(types, ({ fixedCost }) => fixedCost);
    this.costPerM = Float64Array.from(types, ({ costPerKm }) => costPerKm / 1000);
    this.onHand = Float64Array.from(
      types,
      ({ name, count = Infinity }) =>
        count - locked.filter((line) => line.vehicleType === name).length,
    );
    this.maxLoad = Math.max(0, ...this.seats) + SPARE_PLACES;
    this.startLineCount = start.lines.length;
    this.maxLines = this.startLineCount + 2 * this.riderCount + 2;

    this.moveCost = start.moveCost;
    this.formerLine = new Int32Array(this.riderCount).fill(NONE);
    this.formerStop = new Int32Array(this.riderCount).fill(NONE);
    start.lines.forEach(({ visits }, line) => {
      for (const { stop, riders } of visits) {
        for (const rider of riders.filter((candidate) => this.reach.canWalk(candidate, stop))) {
          this.formerLine[rider] = line;
          this.formerStop[rider] = stop;
        }
      }
    });
  }

  vehicleCost(type: number, lengthM: number): number {
    return this.fixedCost[type] + this.costPerM[type] * lengthM;
  }
}
