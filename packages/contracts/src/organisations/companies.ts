import {
  type CityName,
  IsNested,
  IsOneOf,
  IsText,
  type Page,
  cityNames,
  endpoint,
} from '../common';
import { type ColleagueView, InviteDto, NameSearchQuery } from './people';

export const companyKinds = ['company', 'university', 'school'] as const;
export type CompanyKind = (typeof companyKinds)[number];

export interface CompanyView {
  id: string;
  name: string;
  kind: CompanyKind;
  city: CityName;
  joinCode: string;
}

export interface CompanyListing extends CompanyView {
  admins: ColleagueView[];
  sites: number;
  activeLines: number;
}

export interface CompanyOverview extends CompanyView {
  sites: number;
  shifts: number;
  pendingRequests: number;
}

export class RenameDto {
  @IsText({ max: 80 }) name!: string;
}

export class CreateCompanyDto extends RenameDto {
  @IsOneOf(companyKinds) kind!: CompanyKind;
  @IsOneOf(cityNames) city!: CityName;
  @IsNested(() => InviteDto) admin!: InviteDto;
}

/** The operator's side. */
export const companiesApi = {
  list: endpoint({
    method: 'GET',
    path: '/companies',
    summary: 'Companies, universities and schools, by name',
    access: ['operator'],
    query: NameSearchQuery,
  }).returns<Page<CompanyListing>>(),
  create: endpoint({
    method: 'POST',
    path: '/companies',
    summary: 'Create a company and invite its first admin',
    access: ['operator'],
    body: CreateCompanyDto,
  }).returns<CompanyView>(),
  rename: endpoint({
    method: 'PATCH',
    path: '/companies/:id',
    summary: 'Rename a company',
    access: ['operator'],
    body: RenameDto,
  }).returns<CompanyView>(),
  inviteAdmin: endpoint({
    method: 'POST',
    path: '/companies/:id/admins',
    summary: "Invite another of a company's admins",
    access: ['operator'],
    body: InviteDto,
  }).returns<ColleagueView>(),
  removeAdmin: endpoint({
    method: 'DELETE',
    path: '/companies/:id/admins/:userId',
    summary: "Take away a company admin's access",
    access: ['operator'],
  }).returns(),
};

/** The company that the caller is an admin of. */
export const companyApi = {
  get: endpoint({
    method: 'GET',
    path: '/company',
    summary: 'Your company, and how far it is set up',
    access: ['companyAdmin'],
  }).returns<CompanyOverview>(),
  renewCode: endpoint({
    method: 'POST',
    path: '/company/code',
    summary: 'Replace the company code; the old one stops working',
    access: ['companyAdmin'],
  }).returns<CompanyView>(),
};
