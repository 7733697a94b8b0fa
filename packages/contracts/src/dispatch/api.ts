import {
  type CityName,
  IsOneOf,
  IsServiceDate,
  type Names,
  Optional,
  type ServiceDate,
  cityNames,
  endpoint,
} from '../common';
import type { LocationUpdate } from '../tracking';
import type { TripSummary } from '../trips';

export type IssueKind =
  | 'breakdown'
  | 'conflict'
  | 'forgotten'
  | 'notRun'
  | 'endRefused'
  | 'doubleBooked'
  | 'overCapacity'
  | 'skippedStop'
  | 'speeding'
  | 'offRoute'
  | 'riderProblem';

export interface IssueView {
  id: string;
  kind: IssueKind;
  /** By kind: the problem's topic, the conflict's cause, the stop's order or the speed. */
  detail: string | null;
  note: string | null;
  at: string;
}

export type BoardPosition = Omit<LocationUpdate, 'etaS'>;

/** What the list and the map need, since a large fleet has over a thousand. */
export interface BoardTrip extends Omit<
  TripSummary,
  'lineId' | 'requestId' | 'city' | 'school' | 'vehicleCategory' | 'plannedEndAt'
> {
  /** The caller's partner runs it. Everyone else only watches. */
  controllable: boolean;
  companyName: string | null;
  startedAt: string | null;
  /** Seats on the driver's list, and how many people have boarded so far. */
  expected: number;
  boarded: number;
  /** These three are null, false and empty unless the trip is running. */
  position: BoardPosition | null;
  offRoute: boolean;
  nextStops: { order: number; name: Names }[];
  /** Those that nobody has dealt with yet. */
  issues: IssueView[];
}

export interface Board {
  date: ServiceDate;
  city: CityName;
  serverTime: string;
  trips: BoardTrip[];
}

export class BoardQuery {
  /** Today's board also holds whatever is running, and open issues of the week before. */
  @Optional() @IsServiceDate() date?: ServiceDate;
  /** For the operator. Others get their organisation's city. */
  @Optional() @IsOneOf(cityNames) city?: CityName;
}

export const dispatchApi = {
  board: endpoint({
    method: 'GET',
    path: '/dispatch',
    summary: "A day's trips with their positions and open issues",
    access: ['partner', 'companyAdmin', 'operator'],
    query: BoardQuery,
  }).returns<Board>(),
};
