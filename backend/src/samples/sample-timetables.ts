import {
  type Direction,
  clockToMinute,
  directions,
  minuteToClock,
  officeWeek,
} from '@fleet/contracts';
import type { DepartureDraft, StopDraft } from '../lines/line-draft';

export type Ways = Record<Direction, StopDraft[]>;
export type Crew = { vehicleId: string; driverId: string };

const everyDay = [0, 1, 2, 3, 4, 5, 6];

/** In by ten minutes before the start, and out a quarter of an hour after the end. */
export function commuteTimes(ways: Ways, start: string, end: string): DepartureDraft[] {
  const rideMin = Math.ceil((ways.toSite.at(-1)?.offsetS ?? 0) / 300) * 5;
  return [
    {
      direction: 'toSite',
      days: officeWeek,
      departTime: minuteToClock(clockToMinute(start) - 10 - rideMin),
    },
    { direction: 'toHome', days: officeWeek, departTime: minuteToClock(clockToMinute(end) + 15) },
  ];
}

/** Two buses share the line round the clock, so one leaves each end every two hours. */
export function publicTimes(secondCrew: Crew): DepartureDraft[] {
  return Array.from({ length: 12 }, (_, slot) =>
    directions.map((direction, way) => ({
      direction,
      days: everyDay,
      departTime: minuteToClock(slot * 120),
      forMembers: false,
      ...((slot + way) % 2 ? secondCrew : {}),
    })),
  ).flat();
}
