import {
  type Direction,
  IsFlag,
  IsId,
  IsInstant,
  IsList,
  IsOneOf,
  IsText,
  IsWhole,
  Optional,
  directions,
  endpoint,
} from '../common';
import {
  type DriverTrip,
  type InspectedTrip,
  type LiveTrip,
  type PickupStatus,
  type RiderTrip,
  pickupStatuses,
} from './views';

export const problemTopics = [
  'late',
  'missedStop',
  'driving',
  'vehicle',
  'behaviour',
  'other',
] as const;

export class RateTripDto {
  @IsWhole({ min: 1, max: 5 }) stars!: number;
  @Optional() @IsText({ max: 500 }) comment?: string;
}

export class ReportProblemDto {
  @IsOneOf(problemTopics) topic!: (typeof problemTopics)[number];
  @Optional() @IsText({ max: 500 }) note?: string;
}

export const tripsApi = {
  mine: endpoint({
    method: 'GET',
    path: '/trips',
    summary: "Your trips and your children's, from today for a week",
    access: 'signedIn',
  }).returns<RiderTrip[]>(),
  get: endpoint({
    method: 'GET',
    path: '/trips/:id',
    summary: 'A trip that you have a seat on, drive or manage',
    access: 'signedIn',
  }).returns<LiveTrip>(),
  rate: endpoint({
    method: 'PUT',
    path: '/trips/:id/rating',
    summary: 'Rate a completed trip',
    access: 'signedIn',
    body: RateTripDto,
  }).returns(),
  report: endpoint({
    method: 'POST',
    path: '/trips/:id/problems',
    summary: 'Tell the dispatcher of a problem',
    access: 'signedIn',
    body: ReportProblemDto,
    limit: { count: 10, perS: 3600 },
  }).returns(),
};

/** What every queued action carries. Sending one again changes nothing. */
export class TripActionDto {
  @IsId() tripId!: string;
  @IsId() clientId!: string;
  /** When it was done, on the server's clock: add the phone's known offset. */
  @IsInstant() at!: string;
  /** Rises with each action on this device. It orders them, whatever the clock did. */
  @IsWhole({ min: 0, max: Number.MAX_SAFE_INTEGER }) seq!: number;
}

export class MarkDto extends TripActionDto {
  @IsId() stopId!: string;
  /** Several for "all boarded" and "all dropped", except on a school trip. */
  @IsList({ min: 1, max: 200 }) @IsId({ each: true }) memberRefs!: string[];
  /** An undo is a mark with the status before. */
  @IsOneOf(pickupStatuses) status!: PickupStatus;
}

/** The walk-on's `memberRef` is the action's `clientId`. They count as picked up. */
export class WalkOnDto extends TripActionDto {
  @IsId() stopId!: string;
  @Optional() @IsText({ max: 40 }) name?: string;
}

export class PassStopDto extends TripActionDto {
  @IsId() stopId!: string;
  @IsOneOf(['arrived', 'left']) event!: 'arrived' | 'left';
}

export class NotedActionDto extends TripActionDto {
  @Optional() @IsText({ max: 200 }) note?: string;
}

const driver = { method: 'POST', access: ['driver'] } as const;
const driverOrDispatcher = { method: 'POST', access: ['driver', 'partner'] } as const;

/** A dispatcher may start, mark and end for a driver whose phone has died. */
export const drivingApi = {
  trips: endpoint({
    method: 'GET',
    path: '/driving',
    summary: 'Your trips of today and tomorrow in full, to keep for offline use',
    access: ['driver'],
  }).returns<{ trips: DriverTrip[]; serverTime: string }>(),
  start: endpoint({
    ...driverOrDispatcher,
    path: '/driving/start',
    socketEvent: 'start',
    summary: 'Start a trip',
    body: TripActionDto,
  }).returns(),
  mark: endpoint({
    ...driverOrDispatcher,
    path: '/driving/marks',
    socketEvent: 'pickup',
    summary: 'Mark passengers as picked up, no show or dropped',
    body: MarkDto,
  }).returns(),
  addWalkOn: endpoint({
    ...driver,
    path: '/driving/walk-ons',
    socketEvent: 'walkOn',
    summary: 'Record someone who boarded without a seat',
    body: WalkOnDto,
  }).returns(),
  passStop: endpoint({
    ...driver,
    path: '/driving/stops',
    socketEvent: 'stop',
    summary: 'Record arriving at or leaving a stop',
    body: PassStopDto,
  }).returns(),
  reportBreakdown: endpoint({
    ...driver,
    path: '/driving/breakdown',
    socketEvent: 'breakdown',
    summary: 'Tell the dispatcher and riders of a breakdown',
    body: NotedActionDto,
  }).returns(),
  end: endpoint({
    ...driverOrDispatcher,
    path: '/driving/end',
    socketEvent: 'end',
    summary: 'End a trip; with a note, it was cut short',
    body: NotedActionDto,
  }).returns(),
};

export class ManyTripsDto {
  @IsList({ min: 1, max: 500 }) @IsId({ each: true }) tripIds!: string[];
  /** Riders read it. */
  @IsText({ max: 200 }) note!: string;
}

export class DelayTripsDto extends ManyTripsDto {
  /** From the planned time. Zero withdraws a delay. */
  @IsWhole({ min: 0, max: 240 }) delayMin!: number;
}

export class SwapCrewDto {
  @IsId() vehicleId!: string;
  @IsId() driverId!: string;
}

export class ExtraRunDto {
  @IsId() lineId!: string;
  @IsOneOf(directions) direction!: Direction;
  @IsInstant() startAt!: string;
  /** Gives the line's members seats on it. */
  @IsFlag() forMembers!: boolean;
  /** The line's own, when left out. */
  @Optional() @IsId() vehicleId?: string;
  @Optional() @IsId() driverId?: string;
}

const dispatcher = { method: 'POST', access: ['partner'] } as const;

export const tripControlApi = {
  inspect: endpoint({
    method: 'GET',
    path: '/trips/:id/passengers',
    summary: 'A trip with its passengers and their marks',
    access: ['partner', 'companyAdmin', 'operator'],
  }).returns<InspectedTrip>(),
  swap: endpoint({
    ...dispatcher,
    path: '/trips/:id/crew',
    summary:
      'Give one trip another vehicle or driver; a running trip is handed over with its passengers',
    body: SwapCrewDto,
  }).returns(),
  delay: endpoint({
    ...dispatcher,
    path: '/trips/delays',
    summary: 'Delay trips that have not started, with one notice',
    body: DelayTripsDto,
  }).returns(),
  cancel: endpoint({
    ...dispatcher,
    path: '/trips/cancellations',
    summary: 'Cancel trips that have not started, with one notice',
    body: ManyTripsDto,
  }).returns(),
  addRun: endpoint({
    ...dispatcher,
    path: '/trips/extra-runs',
    summary: 'Add one run of a line, for overtime say',
    body: ExtraRunDto,
  }).returns<{ tripId: string }>(),
  resolveIssue: endpoint({
    ...dispatcher,
    path: '/trip-issues/:id/resolution',
    summary: 'Mark an issue as dealt with',
  }).returns(),
};
