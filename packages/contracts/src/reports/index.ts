import {
  type FileReply,
  IsId,
  IsOneOf,
  IsServiceDate,
  type Language,
  Optional,
  type Page,
  PageQuery,
  type ServiceDate,
  endpoint,
  languages,
} from '../common';

/** Counts of trips. Holidays, and trips that left the timetable, are in none of them. */
export interface TripCounts {
  /** In the timetable. `planned + extra = run + cutShort + cancelled + notRun + upcoming`. */
  planned: number;
  extra: number;
  /** Driven to the end. Only these are charged. */
  run: number;
  cutShort: number;
  /** By the dispatcher. */
  cancelled: number;
  /** Nobody started them. */
  notRun: number;
  /** Still to come, or running now. */
  upcoming: number;
}

export interface Figures extends TripCounts {
  amountPiastres: number;
  /** Trips whose time is known: arrival on the way in, departure on the way home. */
  timed: number;
  onTime: number;
  /** Shares from 0 to 1, null where there is nothing to measure. */
  punctuality: number | null;
  occupancy: number | null;
  noShowShare: number | null;
  boarded: number;
  noShows: number;
  /** The most who boarded one trip. */
  mostBoarded: number;
}

/** A line at one rate: a rate that changed during the month gives the line two rows. */
export interface LineFigures extends Figures {
  lineId: string;
  name: string;
  companyName: string | null;
  partnerName: string | null;
  ratePiastres: number | null;
  seats: number;
  /** It runs half empty, so a re-plan would probably save money. */
  suggestsReplan: boolean;
}

export interface MonthReport {
  total: Figures;
  days: (Figures & { date: ServiceDate })[];
  lines: LineFigures[];
}

export const incidentKinds = ['late', 'noShows'] as const;
export type IncidentKind = (typeof incidentKinds)[number];

/** One person on one trip. */
export interface RiderIncident {
  seatId: string;
  date: ServiceDate;
  /** In full for a company's own staff, else the first name. */
  name: string;
  staffNumber: string | null;
  lineName: string;
  cause: 'late' | 'cutShort' | 'noBus' | 'noShow';
  plannedAt: string;
  /** How long after its planned time a late bus reached the site. */
  lateS: number | null;
}

export class MonthQuery extends PageQuery {
  /** Any date in the month. */
  @IsServiceDate() month!: ServiceDate;
  @Optional() @IsId() lineId?: string;
}

export class IncidentsQuery extends MonthQuery {
  @IsOneOf(incidentKinds) kind!: IncidentKind;
}

export const reportTables = ['statement', 'trips', ...incidentKinds] as const;
export type ReportTable = (typeof reportTables)[number];

export class ReportExportQuery extends MonthQuery {
  @IsOneOf(reportTables) table!: ReportTable;
  @IsOneOf(['csv', 'xlsx']) format!: 'csv' | 'xlsx';
  @Optional() @IsOneOf(languages) language?: Language;
}

const read = { method: 'GET', access: ['companyAdmin', 'partner', 'operator'] } as const;

export const reportsApi = {
  month: endpoint({
    ...read,
    path: '/reports/month',
    summary: "A month's punctuality, occupancy, no-shows and statement, by line and by day",
    query: MonthQuery,
    limit: { count: 120, perS: 60 },
  }).returns<MonthReport>(),
  incidents: endpoint({
    ...read,
    path: '/reports/riders',
    summary: 'Who was late because of the bus, or who did not show up, newest first',
    query: IncidentsQuery,
    limit: { count: 120, perS: 60 },
  }).returns<Page<RiderIncident>>(),
  export: endpoint({
    ...read,
    path: '/reports/export',
    summary: "One of a month's tables as a spreadsheet",
    query: ReportExportQuery,
    limit: { count: 20, perS: 60 },
  }).returns<FileReply>(),
};
