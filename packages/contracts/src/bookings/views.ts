import type { Direction, Names, ServiceDate } from '../common';
import type { LatLng } from '../geo';
import type { BookingRules, FarePayer } from '../lines';
import type { SeatState } from '../seats';
import type { TripState } from '../trips';

export type CancelRules = Pick<
  BookingRules,
  'freeCancelMin' | 'strikeLimit' | 'strikeWindowDays' | 'restrictionDays'
>;

export interface JourneyStop extends LatLng {
  stopId: string;
  name: Names;
  /** With any announced delay and, once the bus is on its way, its live lateness. */
  at: string;
}

/** A ride on one trip, from one stop to another. */
export interface Journey {
  tripId: string;
  lineId: string;
  lineName: string;
  direction: Direction;
  serviceDate: ServiceDate;
  board: JourneyStop;
  alight: JourneyStop;
  farePiastres: number;
  payer: FarePayer;
}

export interface SeatOffer extends Journey {
  /** Zero means that only the waitlist is open. */
  seatsLeft: number;
  /** The bus has set off, so its times are live. */
  onItsWay: boolean;
}

export interface DoorToDoorOffer extends SeatOffer {
  walkToM: number;
  walkFromM: number;
  /** When to set out, and when the walk at the far end is over. */
  leaveAt: string;
  arriveAt: string;
}

export interface OfferResults {
  offers: DoorToDoorOffer[];
  /** When no offer has a seat: those that need another time or a longer walk. */
  alternatives: DoorToDoorOffer[];
}

/** Everything to show before confirming. */
export interface OfferDetail extends SeatOffer {
  rules: CancelRules;
  strikes: number;
  /** Strikes limit the rider to same-day booking until then. */
  restrictedUntil: string | null;
  /** People already waiting for this trip. */
  waiting: number;
  /** The days on which this departure runs, for a recurring booking. 0 is Sunday. */
  runsOn: number[];
  /** From boarding to alighting. */
  stops: JourneyStop[];
  path: LatLng[];
  /** The same line the other way, later that day. */
  waysBack: SeatOffer[];
}

export interface BookedSeat {
  id: string;
  state: SeatState;
}

export interface BookingView extends Journey, BookedSeat {
  childId: string | null;
  riderName: string;
  tripState: TripState;
  /** Counted from 1. */
  waitlistPosition: number | null;
  /** It lost its seat to a smaller vehicle. */
  bumped: boolean;
  boarded: boolean;
  /** The bus has left the boarding stop. */
  busHasLeft: boolean;
  recurringId: string | null;
  /** Cancelling after this earns a strike. Null when it never does. */
  freeCancelUntil: string | null;
  strike: 'lateCancel' | 'noShow' | null;
  paid: boolean;
  plate: string;
  driverName: string;
}

export const recurringOutcomes = ['booked', 'waiting', 'noService', 'clash', 'restricted'] as const;
export type RecurringOutcome = (typeof recurringOutcomes)[number];

export interface RecurringView {
  id: string;
  lineName: string;
  childId: string | null;
  direction: Direction;
  from: Names;
  to: Names;
  /** HH:mm at the boarding stop. */
  boardTime: string;
  days: number[];
  /** Coming dates, and what became of each. */
  dates: { date: ServiceDate; outcome: RecurringOutcome }[];
}

export const savedPlaceKinds = ['home', 'work'] as const;
export type SavedPlaceKind = (typeof savedPlaceKinds)[number];
export type SavedPlaces = Partial<Record<SavedPlaceKind, LatLng & { label: string }>>;

/** The next unbooked run of the commute that the rider books most. */
export interface UsualCommute extends SeatOffer {
  childId: string | null;
  rules: CancelRules;
}

export interface TripLoadView {
  tripId: string;
  serviceDate: ServiceDate;
  direction: Direction;
  startAt: string;
  state: TripState;
  seats: number;
  stops: Names[];
  /** Seats held from each stop to the next. */
  taken: number[];
  members: number;
  bookings: number;
  /** Members' skipped seats that a booking or a waiting rider took. */
  refilled: number;
  waitlist: { id: string; name: string; fromOrder: number; toOrder: number; isMember: boolean }[];
  employerDuePiastres: number;
  /** Not yet collected. */
  cashDuePiastres: number;
  cashCollectedPiastres: number;
}

export interface SwapPreview {
  seats: number;
  /** Who would lose their seat, in the order in which they would wait. */
  left: { id: string; name: string; isMember: boolean }[];
}

export interface UnmetDemandView {
  from: LatLng & { name: Names };
  to: LatLng & { name: Names };
  searches: number;
  /** The hour most asked for. */
  peakHour: number;
}
