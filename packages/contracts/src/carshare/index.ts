import {
  IsClockTime,
  IsFlag,
  IsId,
  IsNested,
  IsText,
  IsWhole,
  Optional,
  type Page,
  PageQuery,
  endpoint,
} from '../common';
import { LabelledPointDto } from '../geo';

export class CarShareProfileDto {
  @IsNested(() => LabelledPointDto) home!: LabelledPointDto;
  @IsId() officeId!: string;
  @IsClockTime() arriveTime!: string;
  @IsClockTime() leaveTime!: string;
  @IsFlag() canDrive!: boolean;
}

export class CarShareVehicleDto {
  @IsText({ min: 3, max: 20 }) plate!: string;
  @Optional() @IsText({ max: 60 }) model?: string | null;
}

export class CarShareRateDto {
  @IsWhole({ min: 1, max: 500_00 }) kmPiastres!: number;
}

export interface CarShareSaving {
  /** For the whole group. */
  monthPiastres: number;
  /** Of what everyone driving alone would cost, from 0 to 0.5. */
  share: number;
  /** The company has not set its own rate. */
  exampleRate: boolean;
}

export interface CarShareGroupView {
  id: string;
  officeName: string;
  members: { name: string; arriveTime: string; leaveTime: string; isMe: boolean }[];
  /** Null while a group without a driver waits for a company vehicle. */
  vehicle:
    | { kind: 'member'; ownerName: string }
    | { kind: 'company'; plate: string; model: string | null }
    | null;
  saving: CarShareSaving;
}

export interface MyCarShare {
  /** Empty for someone who is not with a company. */
  offices: { id: string; name: string }[];
  profile: CarShareProfileDto | null;
  group: CarShareGroupView | null;
}

export interface CompanyCarShare extends Page<CarShareGroupView> {
  /** People who opted in and match nobody yet. */
  unmatched: number;
  kmPiastres: number;
  exampleRate: boolean;
}

export const carShareApi = {
  mine: endpoint({
    method: 'GET',
    path: '/carshare',
    summary: 'Your CarShare profile and group',
    access: ['rider'],
  }).returns<MyCarShare>(),
  save: endpoint({
    method: 'PUT',
    path: '/carshare',
    summary: 'Opt in to CarShare, or change your profile',
    access: ['rider'],
    body: CarShareProfileDto,
    limit: { count: 30, perS: 3600 },
  }).returns<MyCarShare>(),
  leave: endpoint({
    method: 'DELETE',
    path: '/carshare',
    summary: 'Leave CarShare and erase your profile',
    access: ['rider'],
  }).returns(),
  groups: endpoint({
    method: 'GET',
    path: '/carshare/groups',
    summary: "Your company's CarShare groups",
    access: ['companyAdmin'],
    query: PageQuery,
  }).returns<CompanyCarShare>(),
  assignVehicle: endpoint({
    method: 'PUT',
    path: '/carshare/groups/:id/vehicle',
    summary: 'Give a group a company vehicle',
    access: ['companyAdmin'],
    body: CarShareVehicleDto,
  }).returns(),
  removeVehicle: endpoint({
    method: 'DELETE',
    path: '/carshare/groups/:id/vehicle',
    summary: "Take a group's company vehicle back",
    access: ['companyAdmin'],
  }).returns(),
  setRate: endpoint({
    method: 'PUT',
    path: '/carshare/rate',
    summary: 'Set the cost of a car kilometre, from which savings are estimated',
    access: ['companyAdmin'],
    body: CarShareRateDto,
  }).returns(),
};
