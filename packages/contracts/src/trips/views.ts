import {
  type CityName,
  type Direction,
  type Names,
  type Room,
  type ServiceDate,
  serverEvent,
} from '../common';
import type { LatLng } from '../geo';
import type { CrewView, FarePayer } from '../lines';
import type { SeatState } from '../seats';
import type { LocationUpdate } from '../tracking';

export type TripState = 'scheduled' | 'started' | 'completed' | 'cancelled';

export const pickupStatuses = ['pending', 'picked_up', 'no_show', 'dropped'] as const;
export type PickupStatus = (typeof pickupStatuses)[number];

/** Position, chat and changes of one trip. */
export const tripRoom = (tripId: string): Room => `trip:${tripId}`;

/** Every trip of one partner or company, for its admins. */
export const fleetRoom = (organisationId: string): Room => `fleet:${organisationId}`;

export interface TripStopView extends LatLng {
  order: number;
  stopId: string;
  name: Names;
  /** Leaves out the trip's `delayS`. */
  plannedAt: string;
  arrivedAt: string | null;
  departedAt: string | null;
  skipped: boolean;
}

export interface TripSummary extends CrewView {
  id: string;
  lineId: string | null;
  requestId: string | null;
  name: string;
  city: CityName;
  direction: Direction | null;
  serviceDate: ServiceDate;
  state: TripState;
  simulated: boolean;
  school: boolean;
  plannedStartAt: string;
  plannedEndAt: string;
  /** Announced by the dispatcher. */
  delayS: number;
  /** Why it was delayed, cancelled or cut short. */
  note: string | null;
}

/** One person's part in a trip. */
export interface Ride {
  /** The seat's id, or the trip's for a one-off. */
  memberRef: string;
  childId: string | null;
  seatState: SeatState;
  isBooking: boolean;
  board: TripStopView;
  alight: TripStopView;
  status: PickupStatus;
  statusAt: string | null;
  /** Between home and their stop, where it is known. */
  walkM: number | null;
}

export interface RiderTrip extends TripSummary {
  ride: Ride;
}

export interface TripView extends TripSummary {
  path: LatLng[];
  stops: TripStopView[];
  /** Null unless the trip is running. */
  position: LocationUpdate | null;
}

export interface LiveTrip extends TripView {
  /** The caller's and their children's. Empty for a dispatcher. */
  rides: Ride[];
  /** Only while the trip runs. */
  driverPhone: string | null;
  canRate: boolean;
  serverTime: string;
}

export interface Passenger {
  memberRef: string;
  /** A first name. Null for a walk-on who gave none. */
  name: string | null;
  kind: 'member' | 'booking' | 'walkOn';
  fromOrder: number;
  toOrder: number;
  status: PickupStatus;
  statusAt: string | null;
  farePiastres: number;
  payer: FarePayer | null;
  cashTaken: boolean;
}

export interface DriverTrip extends TripView {
  passengers: Passenger[];
  capacity: number;
  dispatchPhone: string | null;
}

/** A trip as those who oversee it see it. */
export interface InspectedTrip extends DriverTrip {
  vehicleId: string;
  driverId: string;
  partnerName: string | null;
  /** For the trip's own partner only. */
  driverPhone: string | null;
}

/** Goes only to that person or their guardian, the driver and the line's owners. */
export interface PickupUpdate {
  tripId: string;
  stopId: string;
  memberRef: string;
  status: PickupStatus;
  at: string;
}

export const pickupEvent = serverEvent<PickupUpdate>('pickup');
