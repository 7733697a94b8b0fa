import {
  type LocationUpdate,
  type Ride,
  type RiderTrip,
  type TripStopView,
  type TripSummary,
  isSignalLost,
} from '@fleet/contracts';

export type RideStage =
  | 'cancelled'
  | 'notRiding'
  | 'waitlisted'
  | 'scheduled'
  | 'coming'
  | 'atStop'
  | 'passed'
  | 'aboard'
  | 'missed'
  | 'over';

export interface RideProgress {
  stage: RideStage;
  /** To their stop, or to where they get off once aboard. Null when it is not known. */
  etaS: number | null;
  /** When to set off on foot. Null when the walk is not known, or is over. */
  leaveAtMs: number | null;
}

/** An unhurried walk, and time to be standing there before the bus is. */
const walkMPerS = 1.2;
const spareS = 120;

export const walkS = (walkM: number): number => Math.max(60, walkM / walkMPerS);

export const dueMs = (stop: TripStopView, trip: TripSummary): number =>
  Date.parse(stop.plannedAt) + trip.delayS * 1000;

/** Counts down between points, and gives no number from a vehicle that has gone silent. */
export function findEtaS(
  position: LocationUpdate | null,
  stop: TripStopView,
  nowMs: number,
): number | null {
  const etaS = position?.etaS[stop.order];
  if (!position || typeof etaS !== 'number' || isSignalLost(position, nowMs)) return null;
  return Math.max(0, etaS - Math.max(0, nowMs - Date.parse(position.at)) / 1000);
}

export const hasLeft = (position: LocationUpdate | null, stop: TripStopView): boolean =>
  stop.skipped || !!stop.departedAt || (!!position && position.nextOrder > stop.order);

export const isAt = (position: LocationUpdate | null, stop: TripStopView): boolean =>
  !!position?.atStop && position.nextOrder === stop.order;

function stageOf(
  trip: TripSummary,
  ride: Ride,
  position: LocationUpdate | null,
  nowMs: number,
): RideStage {
  if (trip.state === 'cancelled') return 'cancelled';
  if (ride.status === 'no_show' || ride.seatState === 'missed') return 'missed';
  if (trip.state === 'completed' || ride.status === 'dropped') return 'over';
  if (ride.status === 'picked_up') return 'aboard';
  if (ride.seatState === 'waiting') return 'waitlisted';
  if (ride.seatState !== 'held') return 'notRiding';
  if (trip.state === 'scheduled') return 'scheduled';
  if (hasLeft(position, ride.board)) return 'passed';
  return position && isAt(position, ride.board) && !isSignalLost(position, nowMs)
    ? 'atStop'
    : 'coming';
}

/** Where one person's ride stands. */
export function rideProgress(
  trip: TripSummary,
  ride: Ride,
  position: LocationUpdate | null,
  nowMs: number,
): RideProgress {
  const stage = stageOf(trip, ride, position, nowMs);
  const timed = stage === 'coming' || stage === 'aboard';
  const etaS = timed
    ? findEtaS(position, stage === 'aboard' ? ride.alight : ride.board, nowMs)
    : null;
  const waiting = stage === 'scheduled' || stage === 'coming';
  // Going home, the walk comes after the ride.
  const walkM = waiting && trip.direction !== 'toHome' ? ride.walkM : null;
  const busAtMs = etaS === null ? dueMs(ride.board, trip) : nowMs + etaS * 1000;
  return {
    stage,
    etaS,
    leaveAtMs: walkM === null ? null : busAtMs - (walkS(walkM) + spareS) * 1000,
  };
}

/** A trip that has not been started this long after its end will not be. */
const givenUpAfterMs = 30 * 60_000;

/** What Home leads with: the ride under way, else the next one, a cancelled one included. */
export function findNextTrip(trips: RiderTrip[], nowMs: number): RiderTrip | undefined {
  const ahead = trips
    .filter((trip) => {
      const stage = stageOf(trip, trip.ride, null, nowMs);
      if (stage === 'over' || stage === 'missed' || stage === 'notRiding') return false;
      if (stage === 'cancelled') return nowMs < dueMs(trip.ride.alight, trip);
      return trip.state === 'started' || nowMs < dueMs(trip.ride.alight, trip) + givenUpAfterMs;
    })
    .sort((a, b) => dueMs(a.ride.board, a) - dueMs(b.ride.board, b));
  return ahead.find((trip) => trip.state === 'started') ?? ahead[0];
}
