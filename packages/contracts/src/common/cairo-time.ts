import { latinDigits } from './digits';

/** `YYYY-MM-DD`. A trip belongs to a service date and may run past its midnight. */
export type ServiceDate = string;

export const minutesPerDay = 1440;
const minuteMs = 60_000;
const dayMs = minutesPerDay * minuteMs;

const cairoHour = new Intl.DateTimeFormat('en-US', { timeZone: 'Africa/Cairo', hour: 'numeric' });

/**
 * Cairo is two or three whole hours ahead, so its hour on any dial gives the offset. Time zone
 * libraries ask `Intl` for a `longOffset`, which Hermes, the phones' engine, does not have.
 */
function readOffsetMs(instantMs: number): number {
  const hoursAhead = parseInt(cairoHour.format(instantMs), 10) - new Date(instantMs).getUTCHours();
  return ((hoursAhead + 24) % 12) * 60 * minuteMs;
}

const knownOffsetsMs = new Map<number, number>();

/** `Intl` is slow, and the clocks only ever change on the hour. */
function offsetMs(instantMs: number): number {
  const hour = Math.floor(instantMs / (60 * minuteMs));
  if (!knownOffsetsMs.has(hour)) {
    if (knownOffsetsMs.size >= 10_000) knownOffsetsMs.clear();
    knownOffsetsMs.set(hour, readOffsetMs(instantMs));
  }
  return knownOffsetsMs.get(hour)!;
}

/** What Cairo's clocks show at an instant, as an ISO string. */
function wallClock(instant: Date | string): string {
  const instantMs = new Date(instant).getTime();
  return new Date(instantMs + offsetMs(instantMs)).toISOString();
}

export const cairoDate = (instant: Date | string): ServiceDate => wallClock(instant).slice(0, 10);

/** `HH:mm` on Cairo's clocks. */
export const cairoClock = (instant: Date | string): string => wallClock(instant).slice(11, 16);

export const cairoMinute = (instant: Date | string): number => clockToMinute(cairoClock(instant));

/**
 * The instant when Cairo's clocks show `minute` past the midnight that starts `date`. The minute
 * may be negative or past 1440. A skipped time moves an hour on; a repeated one is its first turn.
 */
export function cairoInstant(date: ServiceDate, minute: number): Date {
  const wallMs = Date.parse(date) + minute * minuteMs;
  const before = wallMs - offsetMs(wallMs - dayMs);
  const after = wallMs - offsetMs(wallMs + dayMs);
  const shows = (instantMs: number): boolean => instantMs + offsetMs(instantMs) === wallMs;
  return new Date(shows(before) || !shows(after) ? before : after);
}

export function addServiceDays(date: ServiceDate, days: number): ServiceDate {
  return new Date(Date.parse(date) + days * dayMs).toISOString().slice(0, 10);
}

export function serviceDaysBetween(from: ServiceDate, to: ServiceDate): number {
  return (Date.parse(to) - Date.parse(from)) / dayMs;
}

/** Every date from `from` to `to`, both included. */
export function serviceDates(from: ServiceDate, to: ServiceDate): ServiceDate[] {
  const length = Math.max(0, serviceDaysBetween(from, to) + 1);
  return Array.from({ length }, (_, days) => addServiceDays(from, days));
}

/** 0 is Sunday. */
export const weekdayOf = (date: ServiceDate): number => new Date(date).getUTCDay();

export const officeWeek = [0, 1, 2, 3, 4];

export function isServiceDate(text: string): boolean {
  return (
    /^20\d\d-\d\d-\d\d$/.test(text) &&
    !Number.isNaN(Date.parse(text)) &&
    addServiceDays(text, 0) === text
  );
}

export function clockToMinute(clock: string): number {
  const [hours, minutes] = clock.split(':').map(Number);
  return hours * 60 + minutes;
}

/** `HH:mm`, wrapping round midnight either way. */
export function minuteToClock(minute: number): string {
  return new Date(Math.round(minute) * minuteMs).toISOString().slice(11, 16);
}

/** `7:30`, `07.30` or `٧:٣٠` as `07:30`, or null. */
export function parseClock(text: string): string | null {
  const match = /^([01]?\d|2[0-3])[:.]([0-5]\d)$/.exec(latinDigits(text).trim());
  return match && `${match[1].padStart(2, '0')}:${match[2]}`;
}
