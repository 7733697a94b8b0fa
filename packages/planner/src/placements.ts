import {
  getVehicleType,
  listRiders,
  listStops,
  measureRoute,
  priceLine,
  vehicleCost,
} from './price-line';
import type { PlanLine, Problem, Visit } from './problem';
import { findCheapestType, listIdleTypes } from './vehicles';

export interface Placement {
  /** An index into the lines given. Their length means a new line. */
  line: number;
  stop: number;
  walkM: number;
  addsStop: boolean;
  changesVehicle: boolean;
  addedCost: number;
  /** The line with the rider on it. */
  result: PlanLine;
}

/**
 * The best place on each line for a rider who is on none, within every limit, and last resort a line
 * of their own. Cheapest first, then the shortest walk. On one line, a stop that it serves already
 * comes before a new one.
 */
export function listPlacements(problem: Problem, lines: PlanLine[], rider: number): Placement[] {
  const served = new Set(problem.oneLinePerStop ? lines.flatMap(listStops) : []);
  const idleTypes = listIdleTypes(problem, lines);

  const placeOn = (line: PlanLine | undefined, index: number): Placement[] => {
    const own = line && getVehicleType(problem, line.vehicleType);
    const riders = (line ? listRiders(line).length : 0) + 1;
    if (![own, ...idleTypes].some((type) => type && type.seats >= riders)) return [];
    const costBefore = line ? priceLine(problem, line).cost : 0;
    const before = line?.visits ?? [];
    const placements = problem.riders[rider].options.flatMap(({ stop, walkM }) => {
      const addsStop = before.every((visit) => visit.stop !== stop);
      if (addsStop && served.has(stop)) return [];
      return waysToBoard(before, stop, rider).flatMap((visits) => {
        const { lengthM, rideS } = measureRoute(
          problem,
          visits.map((visit) => visit.stop),
        );
        const type =
          own && own.seats >= riders ? own : findCheapestType(idleTypes, riders, lengthM);
        const inTime = Number.isFinite(rideS) && rideS <= (problem.maxRideS ?? Infinity);
        if (!type || !inTime) return [];
        return {
          line: index,
          stop,
          walkM,
          addsStop,
          changesVehicle: type !== own,
          addedCost: vehicleCost(type, lengthM) - costBefore,
          result: { ...line, vehicleType: type.name, visits },
        };
      });
    });
    return placements.sort((a, b) => +a.addsStop - +b.addsStop || byCostThenWalk(a, b)).slice(0, 1);
  };
  return [...lines, undefined].flatMap(placeOn).sort(byCostThenWalk);
}

function waysToBoard(visits: Visit[], stop: number, rider: number): Visit[][] {
  const at = visits.findIndex((visit) => visit.stop === stop);
  if (at >= 0) return [visits.with(at, { stop, riders: [...visits[at].riders, rider] })];
  return Array.from({ length: visits.length + 1 }, (_, position) =>
    visits.toSpliced(position, 0, { stop, riders: [rider] }),
  );
}

function byCostThenWalk(a: Placement, b: Placement): number {
  return a.addedCost - b.addedCost || a.walkM - b.walkM;
}
