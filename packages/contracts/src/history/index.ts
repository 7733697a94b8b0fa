import {
  type FileReply,
  IsId,
  IsServiceDate,
  Optional,
  type Page,
  PageQuery,
  type ServiceDate,
  endpoint,
} from '../common';
import type { Position } from '../tracking';
import type { DriverTrip, TripSummary } from '../trips';

export const maxHistoryDays = 90;

export interface PastTrip extends TripSummary {
  startedAt: string | null;
  endedAt: string | null;
  maxSpeedKmh: number;
  distanceM: number;
}

export interface TripReplay extends PastTrip, DriverTrip {
  /** In time order. Empty once they are older than the server keeps them. */
  points: Position[];
}

export class HistoryQuery extends PageQuery {
  @IsServiceDate() fromDate!: ServiceDate;
  @IsServiceDate() toDate!: ServiceDate;
  @Optional() @IsId() vehicleId?: string;
}

const access = ['partner', 'companyAdmin', 'operator'] as const;

export const historyApi = {
  list: endpoint({
    method: 'GET',
    path: '/history',
    summary: 'Your trips that ran or were due in up to 90 days, newest first',
    access,
    query: HistoryQuery,
  }).returns<Page<PastTrip>>(),
  export: endpoint({
    method: 'GET',
    path: '/history/export',
    summary: 'The same trips, all of them, as CSV',
    access,
    query: HistoryQuery,
    limit: { count: 20, perS: 60 },
  }).returns<FileReply>(),
  replay: endpoint({
    method: 'GET',
    path: '/history/trips/:id',
    summary: "A trip's track, max speed and pickups",
    access,
  }).returns<TripReplay>(),
};
