import { timeBandAt, type TimeBand } from '@fleet/city';
import { clockToMinute, directions, minutesPerDay } from '@fleet/contracts';
import type { Direction, PlanSettings, PlanShift } from '@fleet/contracts';

const SLOWEST_FIRST: TimeBand[] = ['eveningPeak', 'morningPeak', 'day', 'night'];

type Hours = Pick<PlanShift, 'startTime' | 'endTime'>;

/** When the bus is at the site, in minutes from the midnight that starts the service date. */
export function siteMinute(hours: Hours, direction: Direction, settings: PlanSettings): number {
  const startMin = clockToMinute(hours.startTime);
  if (direction === 'toSite') return startMin - settings.arrivalMarginMin;
  const endMin = clockToMinute(hours.endTime);
  return endMin + (endMin <= startMin ? minutesPerDay : 0) + settings.leaveMarginMin;
}

/** The bands that planning these shifts will use, unless they rotate. */
export function bandsOf(shifts: Hours[], settings: PlanSettings): TimeBand[] {
  const used = shifts.flatMap((hours) =>
    directions.map((direction) => bandOf({ ...hours, rotatesWith: [] }, direction, settings)),
  );
  return [...new Set(used)];
}

/** The traffic halfway through a full-length ride. A rotating crew gets its slowest week's. */
export function bandOf(
  shift: Hours & Pick<PlanShift, 'rotatesWith'>,
  direction: Direction,
  settings: PlanSettings,
): TimeBand {
  const halfRideMin = ((direction === 'toSite' ? -1 : 1) * settings.maxRideMin) / 2;
  const ranks = [shift, ...shift.rotatesWith].map((hours) => {
    const minute = siteMinute(hours, direction, settings) + halfRideMin;
    return SLOWEST_FIRST.indexOf(timeBandAt((minute + minutesPerDay) % minutesPerDay));
  });
  return SLOWEST_FIRST[Math.min(...ranks)];
}
