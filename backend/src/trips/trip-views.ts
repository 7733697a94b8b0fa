import {
  type LocationUpdate,
  type Ride,
  type ServiceDate,
  type TripView,
  addServiceDays,
} from '@fleet/contracts';
import type { Prisma, TripProgress } from '../generated/prisma/client';
import type { PartyNames } from '../lines/line-parties';
import { pathFromJson } from '../lines/line-rows';
import { toDbDate } from '../prisma/db-dates';
import { toStopView, toSummary, withStops } from './trip-rows';

export const withMarks = {
  ...withStops,
  pickups: { where: { current: true } },
} satisfies Prisma.TripInclude;
export const inFull = {
  ...withMarks,
  route: true,
  progress: true,
  walkOns: true,
} satisfies Prisma.TripInclude;

export type MarkedTrip = Prisma.TripGetPayload<{ include: typeof withMarks }>;
export type FullTrip = Prisma.TripGetPayload<{ include: typeof inFull }>;

/**
 * Today's trips and those of the next days, with any from yesterday that are not over. A trip that
 * left the timetable is gone, unlike one cancelled for the day.
 */
export function currentTrips(today: ServiceDate, daysAhead: number): Prisma.TripWhereInput {
  const dates = (from: number): Prisma.DateTimeFilter => ({
    gte: toDbDate(addServiceDays(today, from)),
    lte: toDbDate(addServiceDays(today, daysAhead)),
  });
  return {
    AND: [
      {
        OR: [
          { serviceDate: dates(0) },
          { serviceDate: dates(-1), state: 'scheduled' },
          { state: 'started' },
        ],
      },
      { OR: [{ cancelCause: null }, { cancelCause: { not: 'timetable' } }] },
    ],
  };
}

export function toLocationUpdate({
  tripId,
  at,
  lat,
  lng,
  speedKmh,
  heading,
  nextOrder,
  atStop,
  offRoute,
  lateS,
  etaS,
}: TripProgress): LocationUpdate | null {
  if (!at || lat === null || lng === null) return null;
  return {
    tripId,
    at: at.toISOString(),
    lat,
    lng,
    speedKmh,
    heading,
    nextOrder,
    atStop,
    offRoute,
    lateS,
    etaS: etaS as LocationUpdate['etaS'],
  };
}

export function statusOf(
  trip: MarkedTrip,
  memberRef: string,
): Pick<Ride, 'memberRef' | 'status' | 'statusAt'> {
  const mark = trip.pickups.find((each) => each.memberRef === memberRef);
  return { memberRef, status: mark?.status ?? 'pending', statusAt: mark?.at.toISOString() ?? null };
}

export function toTripView(trip: FullTrip, names: PartyNames): TripView {
  return {
    ...toSummary(trip, names.crew(trip)),
    path: pathFromJson(trip.route.path),
    stops: trip.stops.map(toStopView),
    position: trip.state === 'started' && trip.progress ? toLocationUpdate(trip.progress) : null,
  };
}
