import type { DriverTrip, Passenger, TripStopView } from '@fleet/contracts';
import { type DriverEntry, type Entry, isAction, isOnTrip } from '../outbox/entries';

function passStop(stop: TripStopView, { event, at }: Entry<'passStop'>['body']): TripStopView {
  return {
    ...stop,
    arrivedAt: stop.arrivedAt ?? at,
    departedAt: stop.departedAt ?? (event === 'left' ? at : null),
  };
}

function walkOn(trip: DriverTrip, body: Entry<'walkOn'>['body']): Passenger {
  return {
    memberRef: body.clientId,
    name: body.name ?? null,
    kind: 'walkOn',
    fromOrder: trip.stops.find((stop) => stop.stopId === body.stopId)?.order ?? 0,
    toOrder: trip.stops[trip.stops.length - 1].order,
    status: 'picked_up',
    statusAt: body.at,
    farePiastres: 0,
    payer: null,
    cashTaken: false,
  };
}

/** The trip as it will be once the server has this action. Applying it twice changes nothing. */
export function applyAction(trip: DriverTrip, entry: DriverEntry): DriverTrip {
  if (!isOnTrip(entry, trip)) return trip;
  const { kind, body } = entry;
  const { passengers, stops } = trip;
  switch (kind) {
    case 'start':
      return trip.state === 'scheduled' ? { ...trip, state: 'started' } : trip;
    case 'end':
      return trip.state === 'started' ? { ...trip, state: 'completed' } : trip;
    case 'mark': {
      const mark = { status: body.status, statusAt: body.at };
      const isMarked = ({ memberRef }: Passenger): boolean => body.memberRefs.includes(memberRef);
      return {
        ...trip,
        passengers: passengers.map((one) => (isMarked(one) ? { ...one, ...mark } : one)),
      };
    }
    case 'walkOn':
      if (passengers.some(({ memberRef }) => memberRef === body.clientId)) return trip;
      return { ...trip, passengers: [...passengers, walkOn(trip, body)] };
    case 'passStop':
      return {
        ...trip,
        stops: stops.map((stop) => (stop.stopId === body.stopId ? passStop(stop, body) : stop)),
      };
    case 'fare':
      return {
        ...trip,
        passengers: passengers.map((one) =>
          one.memberRef === body.seatId ? { ...one, cashTaken: true } : one,
        ),
      };
    case 'breakdown':
      return trip;
  }
}

/** The server's last word on each trip, with what is still queued laid over it. */
export function applyQueued(trips: DriverTrip[], entries: Entry[]): DriverTrip[] {
  const queued = entries.filter(isAction).filter((entry) => !entry.failure);
  return trips.map((trip) => queued.reduce(applyAction, trip));
}
