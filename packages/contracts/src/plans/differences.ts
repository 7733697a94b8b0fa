import { clockToMinute, minutesPerDay } from '../common';
import { type LatLng, straightM } from '../geo';
import type { PlannedLine } from './plan.types';
import type { Sitting } from './views';

export interface SeatDifference {
  change: 'line' | 'stop' | 'time' | 'noSeat';
  before: Sitting;
  after: Sitting | null;
}

/** Smaller moves of a pickup time are not worth listing. */
const NOTABLE_MIN = 5;

export const sameKerbM = 2;

export const isSameKerb = (a: LatLng, b: LatLng): boolean => straightM(a, b) <= sameKerbM;

export function listSittings(lines: PlannedLine[]): Sitting[] {
  return lines.flatMap(({ lineId, number, toSite }) =>
    toSite.stops.flatMap(({ lat, lng, name, time, riders }) =>
      riders.map(({ id }) => ({
        personId: id,
        lineId,
        lineName: String(number),
        stop: { lat, lng, name },
        time,
      })),
    ),
  );
}

/** Whom these lines would affect, of the people who have a seat now. */
export function seatDifferences(
  seated: Sitting[],
  lines: PlannedLine[],
  notableMin = NOTABLE_MIN,
): SeatDifference[] {
  const planned = new Map(listSittings(lines).map((sitting) => [sitting.personId, sitting]));
  return seated.flatMap((before): SeatDifference[] => {
    const after = planned.get(before.personId);
    if (!after) return [{ change: 'noSeat', before, after: null }];
    if (after.lineId !== before.lineId) return [{ change: 'line', before, after }];
    if (!isSameKerb(after.stop, before.stop)) return [{ change: 'stop', before, after }];
    const gapMin = Math.abs(clockToMinute(after.time) - clockToMinute(before.time));
    const isNotable = Math.min(gapMin, minutesPerDay - gapMin) >= notableMin;
    return isNotable ? [{ change: 'time', before, after }] : [];
  });
}
