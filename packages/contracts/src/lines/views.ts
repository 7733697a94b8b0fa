import {
  type CityName,
  type Direction,
  type Names,
  type ServiceDate,
  type VehicleCategory,
  clockToMinute,
  minuteToClock,
} from '../common';
import type { LatLng } from '../geo';

export const lineKinds = ['employee', 'university', 'school', 'private'] as const;
export type LineKind = (typeof lineKinds)[number];

export const lineStatuses = ['proposed', 'active', 'paused', 'archived'] as const;
export type LineStatus = (typeof lineStatuses)[number];

export type OfferState = 'none' | 'offered' | 'accepted' | 'declined';

export const bookingAudiences = ['closed', 'company', 'public'] as const;
export const farePayers = ['employer', 'rider'] as const;
export type FarePayer = (typeof farePayers)[number];

export interface BookingRules {
  audience: (typeof bookingAudiences)[number];
  payer: FarePayer;
  baseFarePiastres: number;
  /** Zero makes the fare flat. */
  farePerKmPiastres: number;
  freeCancelMin: number;
  strikeLimit: number;
  strikeWindowDays: number;
  restrictionDays: number;
}

export interface StopView extends LatLng {
  id: string;
  name: Names;
  /** Both from the direction's first stop. */
  offsetS: number;
  alongM: number;
}

export interface TimeChangeView {
  id: string;
  fromDate: ServiceDate;
  toDate: ServiceDate | null;
  departTime: string;
}

export interface DepartureView {
  id: string;
  /** Days of the service date, 0 for Sunday. */
  days: number[];
  /** `HH:mm` at the first stop. */
  departTime: string;
  /** 1 when it leaves on the day after its service date, -1 on the day before. */
  dayOffset: number;
  validFrom: ServiceDate | null;
  validTo: ServiceDate | null;
  /** Whether members have standing seats on it. Other departures are only booked. */
  forMembers: boolean;
  changes: TimeChangeView[];
}

/** One direction of a line. The site is the last stop to the site, and the first going home. */
export interface Way {
  stops: StopView[];
  path: LatLng[];
  departures: DepartureView[];
}

/** What anyone with the line's code may see. A line with no way home has no stops in `toHome`. */
export interface LineView {
  id: string;
  name: string;
  kind: LineKind;
  status: LineStatus;
  city: CityName;
  companyName: string | null;
  ways: Record<Direction, Way>;
}

export interface CrewView {
  driverName: string | null;
  plate: string | null;
  vehicleCategory: VehicleCategory | null;
}

/** A line as its company or partner sees it in a list. */
export interface LineListing extends Omit<LineView, 'ways'>, CrewView {
  /** Only the owner sees it. */
  code: string | null;
  /** The company if the line has one, else the partner. */
  isOwner: boolean;
  /** The caller's partner runs it, or has been offered it. */
  isPartner: boolean;
  partnerId: string | null;
  partnerName: string | null;
  offerState: OfferState;
  /** For one trip. */
  ratePiastres: number | null;
  vehicleId: string | null;
  driverId: string | null;
  seats: number;
  members: number;
  /** Those waiting for approval or for a seat. */
  applicants: number;
  departTime: string | null;
}

export interface LineDetail extends LineListing, LineView {
  requiresApproval: boolean;
  booking: BookingRules;
  /** After a re-plan: the coming date from which `ways` apply. Trips until then keep the old ones. */
  routeFrom: ServiceDate | null;
}

/** `HH:mm` at a stop, on a departure. */
export function timeAtStop(departure: { departTime: string }, stop: { offsetS: number }): string {
  return minuteToClock(clockToMinute(departure.departTime) + Math.floor(stop.offsetS / 60));
}
