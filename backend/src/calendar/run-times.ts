import {
  type CalendarKind,
  type Direction,
  type ServiceDate,
  cairoInstant,
  clockToMinute,
  minutesPerDay,
  weekdayOf,
} from '@fleet/contracts';

interface Period {
  fromDate: ServiceDate | null;
  toDate: ServiceDate | null;
}

interface Time {
  departTime: string;
  dayOffset: number;
}

export interface Timetable extends Period, Time {
  direction: Direction;
  days: number[];
  changes: (Period & Time)[];
}

export interface CalendarRule extends Period {
  kind: CalendarKind;
  name: string;
  /** A company's own entry, as against its city's. */
  isOwn: boolean;
  toSiteShiftMin: number;
  toHomeShiftMin: number;
}

export type Run = { startAt: Date; holiday?: undefined } | { holiday: string } | null;

const covers = ({ fromDate, toDate }: Period, date: ServiceDate): boolean =>
  (!fromDate || fromDate <= date) && (!toDate || date <= toDate);

/**
 * When a departure leaves on a service date, or the holiday that stops it, or null on a day off.
 * `calendar` is oldest first: a company's entry beats its city's, and then the newer one wins.
 * An extra day runs as the first working day of the week does on the whole `line`.
 */
export function findRun(
  timetable: Timetable,
  calendar: CalendarRule[],
  date: ServiceDate,
  line = [timetable],
): Run {
  if (!covers(timetable, date)) return null;
  const rules = calendar
    .filter((rule) => covers(rule, date))
    .sort((a, b) => Number(a.isOwn) - Number(b.isOwn));
  const day = rules.findLast(({ kind }) => kind !== 'shiftedHours');
  const workingDays = line.filter((each) => covers(each, date)).flatMap(({ days }) => days);
  const standsIn = day?.kind === 'extraDay' && !workingDays.includes(weekdayOf(date));
  if (!timetable.days.includes(standsIn ? Math.min(...workingDays) : weekdayOf(date))) return null;
  if (day?.kind === 'holiday') return { holiday: day.name };

  // A time set for this very departure is meant as it stands, so shifted hours leave it alone.
  const change = timetable.changes.find((each) => each.toDate && covers(each, date));
  const shift = change ? undefined : rules.findLast(({ kind }) => kind === 'shiftedHours');
  const { departTime, dayOffset } =
    timetable.changes.find((each) => covers(each, date)) ?? timetable;
  const shiftMin = shift?.[`${timetable.direction}ShiftMin`] ?? 0;
  return {
    startAt: cairoInstant(date, dayOffset * minutesPerDay + clockToMinute(departTime) + shiftMin),
  };
}
