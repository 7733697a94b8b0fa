import type { CancelRules, TripState } from '@fleet/contracts';
import { addMinutes, addSeconds, subMinutes } from 'date-fns';
import { millisecondsInDay } from 'date-fns/constants';

/** A bus later than this excuses its riders. */
export const toleratedLateS = 300;

/** The end of the rider's same-day limit, or null when none is in force. */
export function findRestrictionEnd(strikes: Date[], rules: CancelRules, now: Date): Date | null {
  const times = strikes.map((strike) => strike.getTime()).sort((a, b) => a - b);
  const windowMs = rules.strikeWindowDays * millisecondsInDay;
  const last = times.findLast(
    (time, index) => time - times[index - rules.strikeLimit + 1] <= windowMs,
  );
  if (last === undefined) return null;
  const end = new Date(last + rules.restrictionDays * millisecondsInDay);
  return end > now ? end : null;
}

export function countStrikes(strikes: Date[], rules: CancelRules, now: Date): number {
  const windowMs = rules.strikeWindowDays * millisecondsInDay;
  return strikes.filter((strike) => now.getTime() - strike.getTime() <= windowMs).length;
}

export interface Commitment {
  /** At the boarding stop. */
  plannedAt: Date;
  freeCancelMin: number;
  /** When the seat came from the waitlist. */
  promotedAt: Date | null;
}

/** When cancelling stops being free. Null for a seat that came from the waitlist after that. */
export function findCutOff({ plannedAt, freeCancelMin, promotedAt }: Commitment): Date | null {
  const cutOff = subMinutes(plannedAt, freeCancelMin);
  return promotedAt && promotedAt > cutOff ? null : cutOff;
}

export interface BusAtStop {
  tripState: TripState;
  skipped: boolean;
  arrivedAt: Date | null;
  departedAt: Date | null;
  /** The driver's no-show mark, which also shows that the bus was there. */
  markedAt: Date | null;
}

/** Whether the bus let the rider down: over 5 minutes late, gone early, or never there. */
export function busFailed(plannedAt: Date, bus: BusAtStop): boolean {
  if (bus.tripState === 'cancelled' || bus.skipped) return true;
  const cameAt = bus.arrivedAt ?? bus.markedAt ?? bus.departedAt;
  if (!cameAt) return bus.tripState === 'completed';
  const leftAt = bus.departedAt ?? bus.markedAt;
  // Riders are shown whole minutes, so leaving within the planned minute is not early.
  const leftEarly = leftAt !== null && addMinutes(leftAt, 1) <= plannedAt;
  return leftEarly || cameAt > addSeconds(plannedAt, toleratedLateS);
}
