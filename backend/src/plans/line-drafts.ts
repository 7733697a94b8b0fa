import { decodePath, directions, minuteToClock, minutesPerDay, sumOf } from '@fleet/contracts';
import type {
  Direction,
  LatLng,
  Names,
  PlannedLine,
  PlannedRun,
  PlanSettings,
  ShiftHours,
} from '@fleet/contracts';
import type { StopDraft } from '../lines/line-draft';
import { siteMinute } from './pipeline/bands';

export type WeekTimes = Record<Direction, { departTime: string; dayOffset: number }>;

export const eachWay = <Value>(
  valueOf: (direction: Direction) => Value,
): Record<Direction, Value> =>
  Object.fromEntries(directions.map((direction) => [direction, valueOf(direction)])) as Record<
    Direction,
    Value
  >;

export function stopDrafts(
  run: PlannedRun,
  direction: Direction,
  site: LatLng & { name: Names },
): StopDraft[] {
  const points = direction === 'toSite' ? [...run.stops, site] : [site, ...run.stops];
  return points.map(({ name, lat, lng }, index) => {
    const driven = run.legs.slice(0, index);
    return {
      name,
      lat,
      lng,
      offsetS: Math.floor(sumOf(driven, (leg) => leg.durationS)),
      alongM: sumOf(driven, (leg) => leg.distanceM),
      path: index === 0 ? [] : decodePath(run.legs[index - 1].path),
    };
  });
}

/** When a line leaves each way for these hours. A midnight shift is fetched the evening before. */
export function departureTimes(
  line: PlannedLine,
  hours: ShiftHours,
  settings: PlanSettings,
): WeekTimes {
  return eachWay((direction) => {
    const rideMin = direction === 'toSite' ? line.toSite.rideS / 60 : 0;
    const minute = Math.floor(siteMinute(hours, direction, settings) - rideMin);
    return { departTime: minuteToClock(minute), dayOffset: Math.floor(minute / minutesPerDay) };
  });
}
