import { decodePath, directions, minuteToClock, minutesPerDay, sumOf } from '@fleet/contracts';
import type {
  Direction,
  Language,
  LatLng,
  LineKind,
  PlanInputs,
  ServiceDate,
  Names,
  PlannedLine,
  PlannedRun,
  PlanSettings,
  ShiftHours,
} from '@fleet/contracts';
import { orNotFound } from '../common/api-error';
import type { LineDraft, StopDraft } from '../lines/line-draft';
import type { FullSite } from '../roster/own-sites';
import { siteMinute } from './pipeline/bands';

type WeekTimes = Record<Direction, { departTime: string; dayOffset: number }>;

export interface Rotation {
  /** The first day of a week that has `weeks[0]`'s times. */
  fromDate: ServiceDate;
  weeks: WeekTimes[];
}

const LINE_KINDS: Record<FullSite['company']['kind'], LineKind> = {
  company: 'employee',
  university: 'university',
  school: 'school',
};

const eachWay = <Value>(valueOf: (direction: Direction) => Value): Record<Direction, Value> =>
  Object.fromEntries(directions.map((direction) => [direction, valueOf(direction)])) as Record<
    Direction,
    Value
  >;

const shiftOf = ({ shiftId }: PlannedLine, { shifts }: PlanInputs): PlanInputs['shifts'][number] =>
  orNotFound(shifts.find(({ id }) => id === shiftId));

export function draftOf(
  line: PlannedLine,
  inputs: PlanInputs,
  site: FullSite,
  {
    language,
    fromDate,
    lineCount,
  }: { language: Language; fromDate: ServiceDate; lineCount: number },
): LineDraft {
  const shift = shiftOf(line, inputs);
  const times = departureTimes(line, shift, inputs.settings);
  const sitePoint = { lat: site.lat, lng: site.lng, name: { ar: site.name, en: site.name } };
  // Lists are in the order of names, where 10 would come before 2.
  const number = String(line.number).padStart(String(lineCount).length, '0');
  return {
    name: `${number} · ${line.toSite.stops[0].name[language]}`.slice(0, 80),
    kind: LINE_KINDS[site.company.kind],
    city: site.company.city,
    seats: line.seats,
    companyId: site.companyId,
    siteId: site.id,
    shiftId: shift.id,
    ratePiastres: Math.round(line.dayPiastres / directions.length),
    stops: eachWay((direction) => stopDrafts(line[direction], direction, sitePoint)),
    departures: directions.map((direction) => ({
      direction,
      days: shift.days,
      validFrom: fromDate,
      ...times[direction],
    })),
  };
}

/** Null unless the line's crew rotates. */
export function rotationOf(line: PlannedLine, inputs: PlanInputs): Rotation | null {
  const shift = shiftOf(line, inputs);
  const weeks = [shift, ...shift.rotatesWith].map((hours) =>
    departureTimes(line, hours, inputs.settings),
  );
  return inputs.rotationFrom && weeks.length > 1 ? { fromDate: inputs.rotationFrom, weeks } : null;
}

function stopDrafts(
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
function departureTimes(line: PlannedLine, hours: ShiftHours, settings: PlanSettings): WeekTimes {
  return eachWay((direction) => {
    const rideMin = direction === 'toSite' ? line.toSite.rideS / 60 : 0;
    const minute = Math.floor(siteMinute(hours, direction, settings) - rideMin);
    return { departTime: minuteToClock(minute), dayOffset: Math.floor(minute / minutesPerDay) };
  });
}
