import { clockToMinute, minutesPerDay } from '../common';
import type { PlannedLine, PlanShift } from './plan.types';

/** One bus can bring `inLine` to the site, wait, and take `homeLine` home. */
export interface BusChain {
  inLine: number;
  homeLine: number;
  waitMin: number;
}

const LONGEST_WAIT_MIN = 90;

/**
 * Pairs arriving lines with leaving ones. The fullest leaving line chooses first and takes the
 * smallest bus that holds it, which between two shifts pairs as many as can be paired.
 */
export function chainBuses(lines: PlannedLine[], shifts: PlanShift[]): BusChain[] {
  const daysOf = new Map(shifts.map(({ id, days }) => [id, [...days].sort().join()]));
  const arriving = [...lines].sort((a, b) => a.seats - b.seats);
  const chains: BusChain[] = [];
  for (const leaving of [...lines].sort((a, b) => b.riderCount - a.riderCount)) {
    const leavesAtMin = clockToMinute(leaving.toHome.siteTime);
    const waitMin = (bus: PlannedLine): number =>
      (leavesAtMin - clockToMinute(bus.toSite.siteTime) + minutesPerDay) % minutesPerDay;
    const index = arriving.findIndex(
      (bus) =>
        bus.shiftId !== leaving.shiftId &&
        bus.seats >= leaving.riderCount &&
        daysOf.get(bus.shiftId) === daysOf.get(leaving.shiftId) &&
        waitMin(bus) <= LONGEST_WAIT_MIN,
    );
    if (index < 0) continue;
    const [bus] = arriving.splice(index, 1);
    chains.push({ inLine: bus.number, homeLine: leaving.number, waitMin: waitMin(bus) });
  }
  return chains;
}
