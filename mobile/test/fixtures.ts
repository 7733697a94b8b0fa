import { randomUUID } from 'node:crypto';
import {
  type DriverTrip,
  type LiveTrip,
  type LocationUpdate,
  type Me,
  type Passenger,
  type Ride,
  type TripStopView,
  cairoDate,
} from '@fleet/contracts';

export const inS = (seconds: number, fromMs = Date.now()) =>
  new Date(fromMs + seconds * 1000).toISOString();

export const aUser = (changes: Partial<Me> = {}): Me => ({
  id: randomUUID(),
  name: 'Salma Adel',
  displayName: null,
  phone: '+201001234567',
  email: null,
  roles: ['rider'],
  city: 'cairo',
  language: 'en',
  companyId: null,
  managedCompanyId: null,
  partnerId: null,
  mutedSubjects: [],
  isSample: false,
  ...changes,
});

export const aPassenger = (name: string, changes: Partial<Passenger> = {}): Passenger => ({
  memberRef: randomUUID(),
  name,
  kind: 'member',
  fromOrder: 0,
  toOrder: 2,
  status: 'pending',
  statusAt: null,
  farePiastres: 0,
  payer: null,
  cashTaken: false,
  ...changes,
});

/** Three stops, ten minutes and about a kilometre apart. */
export function aTrip(
  changes: Partial<DriverTrip> = {},
  startMs = Date.now() - 300_000,
): DriverTrip {
  const stops = ['Roxy', 'Ramses', 'Smart Village'].map((name, order): TripStopView => ({
    order,
    stopId: randomUUID(),
    name: { en: name, ar: `محطة ${order + 1}` },
    lat: 30.09 - order / 100,
    lng: 31.3,
    plannedAt: inS(order * 600, startMs),
    arrivedAt: null,
    departedAt: null,
    skipped: false,
  }));
  return {
    id: randomUUID(),
    lineId: randomUUID(),
    requestId: null,
    name: 'Heliopolis',
    city: 'cairo',
    direction: 'toSite',
    serviceDate: cairoDate(new Date(startMs)),
    state: 'scheduled',
    simulated: false,
    school: false,
    plannedStartAt: stops[0].plannedAt,
    plannedEndAt: stops[2].plannedAt,
    delayS: 0,
    note: null,
    driverName: 'Hossam',
    plate: 'ق س م 4821',
    vehicleCategory: 'van',
    path: stops.map(({ lat, lng }) => ({ lat, lng })),
    stops,
    position: null,
    passengers: [aPassenger('Salma'), aPassenger('Omar')],
    capacity: 14,
    dispatchPhone: '+201000000000',
    ...changes,
  };
}

export const aRide = (trip: DriverTrip, changes: Partial<Ride> = {}): Ride => ({
  memberRef: randomUUID(),
  childId: null,
  seatState: 'held',
  isBooking: false,
  board: trip.stops[1],
  alight: trip.stops[2],
  status: 'pending',
  statusAt: null,
  walkM: null,
  ...changes,
});

export const aLiveTrip = (trip: DriverTrip, ride: Ride): LiveTrip => ({
  ...trip,
  rides: [ride],
  driverPhone: '+201111111111',
  canRate: false,
  serverTime: inS(0),
});

export const aPosition = (
  trip: DriverTrip,
  changes: Partial<LocationUpdate> = {},
): LocationUpdate => ({
  tripId: trip.id,
  lat: 30.085,
  lng: 31.3,
  speedKmh: 40,
  heading: 180,
  at: inS(0),
  nextOrder: 1,
  atStop: false,
  lateS: 0,
  etaS: [null, 400, 1000],
  ...changes,
});
