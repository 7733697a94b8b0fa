import type { TripStopView, TripSummary } from './views';

/** Trips exist, and can be booked, this many days ahead. */
export const horizonDays = 14;

export const stopRadiusM = 80;
export const noShowWaitS = 60;
export const earliestStartS = 2 * 3600;

export function canStartAt(trip: Pick<TripSummary, 'plannedStartAt'>, nowMs: number): boolean {
  return nowMs >= Date.parse(trip.plannedStartAt) - earliestStartS * 1000;
}

/** No show is offered only after the planned time, and after a short wait at the stop. */
export function noShowFromMs(
  stop: Pick<TripStopView, 'plannedAt' | 'arrivedAt'>,
  delayS: number,
): number {
  const dueMs = Date.parse(stop.plannedAt) + delayS * 1000;
  return Math.max(dueMs, stop.arrivedAt ? Date.parse(stop.arrivedAt) : 0) + noShowWaitS * 1000;
}
