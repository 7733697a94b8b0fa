import { type Direction, type Figures, type ServiceDate, onTimeWithinS } from '@fleet/contracts';

export type Outcome = 'run' | 'cutShort' | 'cancelled' | 'notRun' | 'upcoming';

/** What the reports need to know of one trip. */
export interface TripFacts {
  lineId: string;
  name: string;
  companyId: string | null;
  partnerId: string;
  vehicleId: string;
  driverId: string;
  date: ServiceDate;
  direction: Direction;
  plannedStartAt: Date;
  extra: boolean;
  outcome: Outcome;
  ratePiastres: number | null;
  capacity: number;
  /** Null when the time is not known. */
  lateS: number | null;
  /** It was driven with people on the driver's list, and none of them was marked. */
  unmarked: boolean;
  boarded: number;
  noShows: number;
}

/** A week of trips both ways. Fewer say too little about a line. */
const fewestTripsForHint = 10;

const sum = (trips: TripFacts[], measure: (trip: TripFacts) => number | boolean): number =>
  trips.reduce((total, trip) => total + Number(measure(trip)), 0);

const share = (part: number, whole: number): number | null => (whole > 0 ? part / whole : null);

export const chargeOf = ({ outcome, ratePiastres }: TripFacts): number =>
  outcome === 'run' ? (ratePiastres ?? 0) : 0;

/** A trip on which the driver marked none of the passengers says nothing about how full it was. */
const isCounted = ({ outcome, unmarked }: TripFacts): boolean => outcome === 'run' && !unmarked;

export function sumFigures(trips: TripFacts[]): Figures {
  const count = (wanted: Outcome): number => sum(trips, ({ outcome }) => outcome === wanted);
  const counted = trips.filter(isCounted);
  const timed = sum(trips, ({ lateS }) => lateS !== null);
  const onTime = sum(trips, ({ lateS }) => lateS !== null && lateS <= onTimeWithinS);
  const boarded = sum(trips, (trip) => trip.boarded);
  const noShows = sum(trips, (trip) => trip.noShows);
  return {
    planned: sum(trips, ({ extra }) => !extra),
    extra: sum(trips, ({ extra }) => extra),
    run: count('run'),
    cutShort: count('cutShort'),
    cancelled: count('cancelled'),
    notRun: count('notRun'),
    upcoming: count('upcoming'),
    amountPiastres: sum(trips, chargeOf),
    timed,
    onTime,
    punctuality: share(onTime, timed),
    // A seat can be used twice along a line, but a bus is no fuller than full.
    occupancy: share(
      sum(counted, (trip) => Math.min(trip.boarded, trip.capacity)),
      sum(counted, (trip) => trip.capacity),
    ),
    noShowShare: share(noShows, boarded + noShows),
    boarded,
    noShows,
    mostBoarded: trips.reduce((most, trip) => Math.max(most, trip.boarded), 0),
  };
}

export function runsHalfEmpty(trips: TripFacts[]): boolean {
  const counted = trips.filter(isCounted);
  return counted.length >= fewestTripsForHint && (sumFigures(counted).occupancy ?? 1) <= 0.5;
}
