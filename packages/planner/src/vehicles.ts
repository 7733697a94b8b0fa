import { vehicleCost } from './price-line';
import type { PlanLine, Problem, VehicleType } from './problem';

/** The types of which these lines leave at least one on hand. */
export function listIdleTypes(problem: Problem, lines: PlanLine[]): VehicleType[] {
  return problem.vehicleTypes.filter(
    ({ name, count }) =>
      count === undefined || lines.filter((line) => line.vehicleType === name).length < count,
  );
}

export function findCheapestType(
  types: VehicleType[],
  riders: number,
  lengthM: number,
): VehicleType | undefined {
  return types
    .filter(({ seats }) => seats >= riders)
    .sort((a, b) => vehicleCost(a, lengthM) - vehicleCost(b, lengthM))[0];
}
