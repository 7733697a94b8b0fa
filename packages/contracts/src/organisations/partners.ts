import {
  type CityName,
  IsNested,
  IsOneOf,
  IsPhone,
  Optional,
  type Page,
  cityNames,
  endpoint,
} from '../common';
import { RenameDto } from './companies';
import { type ColleagueView, InviteDto, NameSearchQuery } from './people';

export interface PartnerView {
  id: string;
  name: string;
  city: CityName;
  /** The number that its drivers call from the app. */
  dispatchPhone: string | null;
}

export interface PartnerListing extends PartnerView {
  admins: ColleagueView[];
  vehicles: number;
  activeLines: number;
}

/** What a company may know of a partner before offering it a line. */
export interface PartnerChoice {
  id: string;
  name: string;
  vehicles: number;
  largestSeats: number;
}

export interface DriverView extends ColleagueView {
  /** The names of the lines that they drive. */
  lines: string[];
}

export class CreatePartnerDto extends RenameDto {
  @IsOneOf(cityNames) city!: CityName;
  @IsNested(() => InviteDto) admin!: InviteDto;
}

export class DispatchPhoneDto {
  @Optional() @IsPhone() dispatchPhone?: string | null;
}

/** The operator's side. */
export const partnersApi = {
  list: endpoint({
    method: 'GET',
    path: '/partners',
    summary: 'Partners, by name',
    access: ['operator'],
    query: NameSearchQuery,
  }).returns<Page<PartnerListing>>(),
  create: endpoint({
    method: 'POST',
    path: '/partners',
    summary: 'Create a partner and invite its first admin',
    access: ['operator'],
    body: CreatePartnerDto,
  }).returns<PartnerView>(),
  rename: endpoint({
    method: 'PATCH',
    path: '/partners/:id',
    summary: 'Rename a partner',
    access: ['operator'],
    body: RenameDto,
  }).returns<PartnerView>(),
  inviteAdmin: endpoint({
    method: 'POST',
    path: '/partners/:id/admins',
    summary: "Invite another of a partner's admins",
    access: ['operator'],
    body: InviteDto,
  }).returns<ColleagueView>(),
  removeAdmin: endpoint({
    method: 'DELETE',
    path: '/partners/:id/admins/:userId',
    summary: "Take away a partner admin's access",
    access: ['operator'],
  }).returns(),
  choices: endpoint({
    method: 'GET',
    path: '/company/partners',
    summary: "The partners in your company's city",
    access: ['companyAdmin'],
  }).returns<PartnerChoice[]>(),
};

const access = ['partner'] as const;

/** The partner that the caller manages. */
export const partnerApi = {
  get: endpoint({
    method: 'GET',
    path: '/partner',
    summary: 'Your partner',
    access,
  }).returns<PartnerView>(),
  setDispatchPhone: endpoint({
    method: 'PUT',
    path: '/partner/dispatch-phone',
    summary: 'Set the number that your drivers call',
    access,
    body: DispatchPhoneDto,
  }).returns<PartnerView>(),
};

export const driversApi = {
  list: endpoint({
    method: 'GET',
    path: '/partner/drivers',
    summary: 'Your drivers, by name',
    access,
    query: NameSearchQuery,
  }).returns<Page<DriverView>>(),
  add: endpoint({
    method: 'POST',
    path: '/partner/drivers',
    summary: 'Add a driver',
    access,
    body: InviteDto,
    limit: { count: 300, perS: 3600 },
  }).returns<ColleagueView>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/partner/drivers/:userId',
    summary: 'Remove a driver who has no line or trip',
    access,
  }).returns(),
};
