import {
  type Direction,
  IsCode,
  IsFlag,
  IsId,
  IsOneOf,
  IsServiceDate,
  type Names,
  Optional,
  type Page,
  PageQuery,
  type ServiceDate,
  directions,
  endpoint,
} from '../common';
import type { CrewView, LineView } from '../lines';

export type MemberState = 'pending' | 'waitlisted' | 'active';

/** One box takes both kinds of code. A company's goes on to `companyRequestsApi.create`. */
export type CodeMatch =
  | { type: 'company'; companyName: string }
  | { type: 'line'; line: LineView; isFull: boolean; needsApproval: boolean };

export interface SkipView {
  id: string;
  fromDate: ServiceDate;
  toDate: ServiceDate;
  /** Null for both. */
  direction: Direction | null;
}

/** A person's place on a line, or their child's. */
export interface Membership extends CrewView {
  id: string;
  state: MemberState;
  childId: string | null;
  line: LineView;
  stopId: string;
  homeStopId: string | null;
  /** Known when the place was planned from their home. */
  walkM: number | null;
  /** The walk is from a home that is known only to its street or district. */
  approximate: boolean;
  validFrom: ServiceDate;
  validTo: ServiceDate | null;
  skips: SkipView[];
}

export interface MemberListing {
  id: string;
  /** In full for a company's own staff, else the first name. */
  name: string;
  state: MemberState;
  source: 'roster' | 'code';
  isChild: boolean;
  hasAccount: boolean;
  stop: Names;
  walkM: number | null;
  /** The walk is from a home that is known only to its street or district. */
  approximate: boolean;
  joinedAt: string;
}

export class CodeDto {
  @IsCode() code!: string;
}

export class ChooseStopDto {
  /** A stop on the way to the site. The stop going home is the nearest to it. */
  @IsId() stopId!: string;
}

export class JoinLineDto extends ChooseStopDto {
  @IsCode() code!: string;
}

export class SkipDto {
  @IsServiceDate() fromDate!: ServiceDate;
  @IsServiceDate() toDate!: ServiceDate;
  /** Both, when left out. */
  @Optional() @IsOneOf(directions) direction?: Direction;
}

export class DecideMemberDto {
  @IsFlag() approve!: boolean;
}

const owners = ['companyAdmin', 'partner', 'operator'] as const;

export const membersApi = {
  lookUp: endpoint({
    method: 'POST',
    path: '/codes/look-up',
    summary: 'See the line or company that a code belongs to',
    access: 'signedIn',
    body: CodeDto,
  }).returns<CodeMatch>(),
  join: endpoint({
    method: 'POST',
    path: '/memberships',
    summary: 'Join a line by its code, or its waitlist when it is full',
    access: 'signedIn',
    body: JoinLineDto,
  }).returns<Membership>(),
  mine: endpoint({
    method: 'GET',
    path: '/memberships',
    summary: "Your lines and your children's, in full",
    access: 'signedIn',
  }).returns<Membership[]>(),
  changeStop: endpoint({
    method: 'PUT',
    path: '/memberships/:id/stop',
    summary: 'Change your stop for the trips that have not started',
    access: 'signedIn',
    body: ChooseStopDto,
  }).returns(),
  skip: endpoint({
    method: 'POST',
    path: '/memberships/:id/skips',
    summary: 'Say that you are not riding, which frees your seat',
    access: 'signedIn',
    body: SkipDto,
    limit: { count: 60, perS: 3600 },
  }).returns(),
  unskip: endpoint({
    method: 'DELETE',
    path: '/memberships/:id/skips/:skipId',
    summary: 'Ride after all. Where the seat has been booked meanwhile, you head the waitlist',
    access: 'signedIn',
  }).returns<{ fullDates: ServiceDate[] }>(),
  leave: endpoint({
    method: 'DELETE',
    path: '/memberships/:id',
    summary: 'Leave a line',
    access: 'signedIn',
  }).returns(),
  list: endpoint({
    method: 'GET',
    path: '/lines/:id/members',
    summary: "A line's members, applicants first",
    access: owners,
    query: PageQuery,
  }).returns<Page<MemberListing>>(),
  decide: endpoint({
    method: 'POST',
    path: '/lines/:id/members/:memberId/decision',
    summary: 'Approve or decline an applicant',
    access: owners,
    body: DecideMemberDto,
  }).returns(),
  remove: endpoint({
    method: 'DELETE',
    path: '/lines/:id/members/:memberId',
    summary: 'Remove a member, who cannot then rejoin by code',
    access: owners,
  }).returns(),
};
