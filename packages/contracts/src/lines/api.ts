import {
  type Direction,
  IsClockTime,
  IsFlag,
  IsId,
  IsList,
  IsNested,
  IsOneOf,
  IsServiceDate,
  IsText,
  IsWhole,
  Optional,
  type Page,
  PageQuery,
  type ServiceDate,
  directions,
  endpoint,
} from '../common';
import { LabelledPointDto } from '../geo';
import {
  type BookingRules,
  type FarePayer,
  type LineDetail,
  type LineKind,
  type LineListing,
  type LineStatus,
  bookingAudiences,
  farePayers,
  lineKinds,
  lineStatuses,
} from './views';

export const maxStops = 60;
export const maxDepartures = 60;

export class LinesQuery extends PageQuery {
  /** Everything but the archived, when left out. */
  @Optional() @IsOneOf(lineStatuses) status?: LineStatus;
  @Optional() @IsText({ max: 80 }) search?: string;
}

export class StopDto extends LabelledPointDto {
  /** An existing stop keeps its riders, wherever it moves. */
  @Optional() @IsId() id?: string;
}

export class DepartureDto {
  @IsOneOf(directions) direction!: Direction;
  @IsList({ min: 1, max: 7 }) @IsWhole({ min: 0, max: 6, each: true }) days!: number[];
  @IsClockTime() departTime!: string;
  /** Set for a night shift's trip home, which belongs to the day before. */
  @Optional() @IsFlag() nextDay?: boolean;
  @Optional() @IsServiceDate() validFrom?: ServiceDate;
  @Optional() @IsServiceDate() validTo?: ServiceDate;
  /** True when left out. */
  @Optional() @IsFlag() forMembers?: boolean;
}

export class RouteStopsDto {
  /** In order to the site, which is the last. The way home runs back through the same stops. */
  @IsList({ min: 2, max: maxStops }) @IsNested(() => StopDto, { each: true }) stops!: StopDto[];
}

export class CreateLineDto extends RouteStopsDto {
  @IsText({ max: 80 }) name!: string;
  @IsOneOf(lineKinds) kind!: LineKind;
  @IsWhole({ min: 1, max: 90 }) seats!: number;
  @IsList({ min: 1, max: maxDepartures })
  @IsNested(() => DepartureDto, { each: true })
  departures!: DepartureDto[];
}

export class UpdateLineDto {
  @Optional() @IsText({ max: 80 }) name?: string;
  @Optional() @IsFlag() requiresApproval?: boolean;
}

export class OfferLineDto {
  @IsId() partnerId!: string;
  /** For one trip. */
  @IsWhole({ min: 0, max: 10_000_000 }) ratePiastres!: number;
}

export class AssignCrewDto {
  @IsId() vehicleId!: string;
  @IsId() driverId!: string;
}

export class LineStatusDto {
  @IsOneOf(['active', 'paused', 'archived']) status!: Exclude<LineStatus, 'proposed'>;
}

export class TimeChangeDto {
  @IsServiceDate() fromDate!: ServiceDate;
  @Optional() @IsServiceDate() toDate?: ServiceDate;
  @IsClockTime() departTime!: string;
}

export class BookingRulesDto implements BookingRules {
  @IsOneOf(bookingAudiences) audience!: BookingRules['audience'];
  @IsOneOf(farePayers) payer!: FarePayer;
  @IsWhole({ min: 0, max: 1_000_000 }) baseFarePiastres!: number;
  @IsWhole({ min: 0, max: 100_000 }) farePerKmPiastres!: number;
  @IsWhole({ min: 0, max: 1440 }) freeCancelMin!: number;
  @IsWhole({ min: 1, max: 30 }) strikeLimit!: number;
  @IsWhole({ min: 1, max: 90 }) strikeWindowDays!: number;
  @IsWhole({ min: 0, max: 30 }) restrictionDays!: number;
}

const access = ['companyAdmin', 'partner', 'operator'] as const;

export const linesApi = {
  list: endpoint({
    method: 'GET',
    path: '/lines',
    summary: 'The lines that you own, run or have been offered',
    access,
    query: LinesQuery,
  }).returns<Page<LineListing>>(),
  get: endpoint({
    method: 'GET',
    path: '/lines/:id',
    summary: 'A line with its stops and timetable',
    access,
  }).returns<LineDetail>(),
  create: endpoint({
    method: 'POST',
    path: '/lines',
    summary: 'Draw a line by hand',
    access: ['companyAdmin', 'partner'],
    body: CreateLineDto,
    limit: { count: 60, perS: 60 },
  }).returns<LineDetail>(),
  update: endpoint({
    method: 'PATCH',
    path: '/lines/:id',
    summary: 'Rename a line, or require approval to join it',
    access,
    body: UpdateLineDto,
  }).returns(),
  setStops: endpoint({
    method: 'PUT',
    path: '/lines/:id/stops',
    summary: 'Redraw a line; riders of a moved or removed stop are re-seated and told',
    access,
    body: RouteStopsDto,
    limit: { count: 60, perS: 60 },
  }).returns(),
  renewCode: endpoint({
    method: 'POST',
    path: '/lines/:id/code',
    summary: "Replace a line's code",
    access,
  }).returns(),
  offer: endpoint({
    method: 'POST',
    path: '/lines/:id/offer',
    summary: 'Offer a line to a partner at a rate',
    access: ['companyAdmin'],
    body: OfferLineDto,
  }).returns(),
  decline: endpoint({
    method: 'DELETE',
    path: '/lines/:id/offer',
    summary: 'Decline a line that you were offered',
    access: ['partner'],
  }).returns(),
  assign: endpoint({
    method: 'PUT',
    path: '/lines/:id/crew',
    summary: 'Give a line its vehicle and driver; this accepts an offer and starts its trips',
    access: ['partner'],
    body: AssignCrewDto,
  }).returns(),
  setStatus: endpoint({
    method: 'PUT',
    path: '/lines/:id/status',
    summary: 'Pause, resume or archive a line',
    access,
    body: LineStatusDto,
  }).returns(),
  setBookingRules: endpoint({
    method: 'PUT',
    path: '/lines/:id/booking-rules',
    summary: 'Set who may book spare seats, the fare and the cancelling rules',
    access,
    body: BookingRulesDto,
  }).returns(),
  addDeparture: endpoint({
    method: 'POST',
    path: '/lines/:id/departures',
    summary: 'Add a departure',
    access,
    body: DepartureDto,
  }).returns(),
  removeDeparture: endpoint({
    method: 'DELETE',
    path: '/lines/:id/departures/:departureId',
    summary: 'Remove a departure and cancel its coming trips',
    access,
  }).returns(),
  changeTime: endpoint({
    method: 'POST',
    path: '/lines/:id/departures/:departureId/changes',
    summary: "Change a departure's time from a date, for a period or for good",
    access,
    body: TimeChangeDto,
  }).returns(),
};
