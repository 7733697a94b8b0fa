import { longestRideS, longestWalkM } from './figures';
import type { PlannedLine, PlanSettings } from './plan.types';

export interface BrokenPlanLimit {
  limit: 'seats' | 'rideMin' | 'walkM' | 'onHand';
  value: number;
  max: number;
}

/** What a line breaks. The search never breaks a limit, but an edit may, until it is approved. */
export function brokenLimits(
  line: PlannedLine,
  lines: PlannedLine[],
  settings: PlanSettings,
): BrokenPlanLimit[] {
  const onHand = settings.vehicleTypes.find(({ name }) => name === line.vehicleType)?.onHand;
  const isAlike = (other: PlannedLine): boolean =>
    other.shiftId === line.shiftId && other.vehicleType === line.vehicleType;
  const limits: BrokenPlanLimit[] = [
    { limit: 'seats', value: line.riderCount, max: line.seats },
    { limit: 'rideMin', value: Math.ceil(longestRideS(line) / 60), max: settings.maxRideMin },
    { limit: 'walkM', value: longestWalkM(line), max: settings.maxWalkM },
  ];
  if (typeof onHand === 'number') {
    limits.push({ limit: 'onHand', value: lines.filter(isAlike).length, max: onHand });
  }
  return limits.filter(({ value, max }) => value > max);
}
