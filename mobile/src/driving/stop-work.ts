import {
  type DriverTrip,
  type Passenger,
  type TripStopView,
  stopRadiusM,
  straightM,
} from '@fleet/contracts';
import type { Fix } from '../location/types';

/** The stop that the vehicle is at or heading for: the one after the last that it left. */
export function currentStop({ stops }: DriverTrip): TripStopView {
  const lastLeft = stops.findLastIndex((stop) => stop.departedAt || stop.skipped);
  const lastReached = stops.findLastIndex((stop) => stop.arrivedAt);
  return stops[Math.min(stops.length - 1, Math.max(lastLeft + 1, lastReached))];
}

export const isLastStop = (trip: DriverTrip, stop: TripStopView): boolean =>
  stop.order === trip.stops.at(-1)?.order;

export const listAboard = (trip: DriverTrip): Passenger[] =>
  trip.passengers.filter(({ status }) => status === 'picked_up');

export const listBoarding = (trip: DriverTrip, stop: TripStopView): Passenger[] =>
  trip.passengers.filter(({ fromOrder }) => fromOrder === stop.order);

/** Those who get off here, and anyone still marked aboard from a stop that is behind. */
export function listAlighting(trip: DriverTrip, stop: TripStopView): Passenger[] {
  return trip.passengers.filter(({ toOrder, status }) =>
    status === 'dropped' ? toOrder === stop.order : status === 'picked_up' && toOrder <= stop.order,
  );
}

export const listLeftUnmarked = (trip: DriverTrip, stop: TripStopView): Passenger[] =>
  trip.passengers.filter(({ fromOrder, status }) => fromOrder < stop.order && status === 'pending');

export function tripTotals({
  passengers,
}: DriverTrip): Record<'carried' | 'noShows' | 'cashPiastres', number> {
  return {
    carried: passengers.filter(({ status }) => status === 'picked_up' || status === 'dropped')
      .length,
    noShows: passengers.filter(({ status }) => status === 'no_show').length,
    cashPiastres: passengers.reduce((sum, one) => sum + (one.cashTaken ? one.farePiastres : 0), 0),
  };
}

export type NextStep =
  | { step: 'arrive' | 'markEach' | 'leave' | 'end' }
  | { step: 'dropAll' | 'boardAll'; passengers: Passenger[] };

/** The one thing that the driver of a running trip does next. People get off before others get on. */
export function nextStep(trip: DriverTrip): NextStep {
  const stop = currentStop(trip);
  if (!stop.arrivedAt) return { step: 'arrive' };
  const toDrop = listAlighting(trip, stop).filter(({ status }) => status === 'picked_up');
  const toBoard = listBoarding(trip, stop).filter(({ status }) => status === 'pending');
  if (trip.school && toDrop.length + toBoard.length > 0) return { step: 'markEach' };
  if (toDrop.length) return { step: 'dropAll', passengers: toDrop };
  if (toBoard.length) return { step: 'boardAll', passengers: toBoard };
  return { step: isLastStop(trip, stop) ? 'end' : 'leave' };
}

/** Wider than arriving, so that a wandering fix at the kerb does not count as leaving. */
const leftBeyondM = 2 * stopRadiusM;

/** A bus that stands far from a misplaced pin has not left either. */
const walkingKmh = 6;

/** Notices arrival on the phone itself, so that it works offline. It never leaves people unmarked. */
export function detectStopEvent(trip: DriverTrip, fix: Fix): 'arrived' | 'left' | undefined {
  if ((fix.accuracyM ?? 0) > stopRadiusM) return undefined;
  const awayM = straightM(fix, currentStop(trip));
  const { step } = nextStep(trip);
  if (step === 'arrive' && awayM <= stopRadiusM) return 'arrived';
  const isDrivingOff = awayM > leftBeyondM && (fix.speedKmh ?? 0) > walkingKmh;
  return step === 'leave' && isDrivingOff ? 'left' : undefined;
}
