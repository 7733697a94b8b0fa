import {
  IsCode,
  IsFlag,
  IsId,
  IsOneOf,
  IsText,
  Optional,
  type Page,
  PageQuery,
  endpoint,
} from '../common';
import type { ColleagueView } from './people';

export const companyRequestStates = ['pending', 'accepted', 'declined', 'removed'] as const;
export type CompanyRequestState = (typeof companyRequestStates)[number];

/** A request made with a company code, as the person who made it sees it. */
export interface MyCompanyRequest {
  id: string;
  companyName: string;
  state: CompanyRequestState;
}

export interface CompanyRequestView {
  id: string;
  person: ColleagueView;
  note: string | null;
  state: CompanyRequestState;
  requestedAt: string;
}

export class RequestCompanyDto {
  @IsCode() code!: string;
  /** Helps the admin to recognise them: a staff number or a department. */
  @Optional() @IsText({ max: 120 }) note?: string;
}

export class CompanyRequestsQuery extends PageQuery {
  @Optional() @IsOneOf(companyRequestStates) state?: CompanyRequestState;
}

export class AnswerCompanyRequestDto {
  @IsFlag() accept!: boolean;
  /** The roster row that this person is. */
  @Optional() @IsId() staffId?: string;
}

export const companyRequestsApi = {
  create: endpoint({
    method: 'POST',
    path: '/company-requests',
    summary: 'Ask to ride with a company, by its code',
    access: 'signedIn',
    body: RequestCompanyDto,
    limit: { count: 10, perS: 600 },
  }).returns<MyCompanyRequest>(),
  mine: endpoint({
    method: 'GET',
    path: '/company-requests',
    summary: 'Your latest requests to companies',
    access: 'signedIn',
  }).returns<MyCompanyRequest[]>(),
  list: endpoint({
    method: 'GET',
    path: '/company/requests',
    summary: "Requests made with your company's code, newest first",
    access: ['companyAdmin'],
    query: CompanyRequestsQuery,
  }).returns<Page<CompanyRequestView>>(),
  answer: endpoint({
    method: 'POST',
    path: '/company/requests/:id/answer',
    summary: 'Accept or decline a request; a declined one can still be accepted',
    access: ['companyAdmin'],
    body: AnswerCompanyRequestDto,
  }).returns(),
  remove: endpoint({
    method: 'DELETE',
    path: '/company/requests/:id',
    summary: 'Take someone who was accepted out of the company',
    access: ['companyAdmin'],
  }).returns(),
};
