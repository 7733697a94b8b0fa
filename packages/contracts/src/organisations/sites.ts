import { IsClockTime, IsList, IsNested, IsText, IsWhole, endpoint } from '../common';
import { LabelledPointDto, type LatLng } from '../geo';

export interface ShiftView {
  id: string;
  siteId: string;
  name: string;
  /** `HH:mm`. An end at or before the start falls on the next day. */
  startTime: string;
  endTime: string;
  /** The days on which it starts, 0 for Sunday. */
  days: number[];
}

export interface SiteView extends LatLng {
  id: string;
  name: string;
  address: string;
  shifts: ShiftView[];
}

export const maxSites = 100;
export const maxShiftsPerSite = 30;

export const endsNextDay = (shift: Pick<ShiftView, 'startTime' | 'endTime'>): boolean =>
  shift.endTime <= shift.startTime;

export class SiteDto {
  @IsText({ max: 80 }) name!: string;
  /** The gate where buses stop. */
  @IsNested(() => LabelledPointDto) place!: LabelledPointDto;
}

export class ShiftDto {
  /** As the roster's shift column writes it. */
  @IsText({ max: 40 }) name!: string;
  @IsClockTime() startTime!: string;
  @IsClockTime() endTime!: string;
  @IsList({ min: 1, max: 7 }) @IsWhole({ min: 0, max: 6, each: true }) days!: number[];
}

const access = ['companyAdmin'] as const;

export const sitesApi = {
  list: endpoint({
    method: 'GET',
    path: '/company/sites',
    summary: "Your company's sites with their shifts",
    access,
  }).returns<SiteView[]>(),
  create: endpoint({
    method: 'POST',
    path: '/company/sites',
    summary: 'Add a workplace, campus or school',
    access,
    body: SiteDto,
  }).returns<SiteView>(),
  update: endpoint({
    method: 'PUT',
    path: '/company/sites/:id',
    summary: 'Rename or move a site; lines that already run keep their stops',
    access,
    body: SiteDto,
  }).returns<SiteView>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/company/sites/:id',
    summary: 'Remove a site that nothing uses',
    access,
  }).returns(),
  addShift: endpoint({
    method: 'POST',
    path: '/company/sites/:id/shifts',
    summary: 'Add a shift to a site',
    access,
    body: ShiftDto,
  }).returns<ShiftView>(),
  updateShift: endpoint({
    method: 'PUT',
    path: '/company/shifts/:id',
    summary: 'Change a shift; lines that already run keep their times',
    access,
    body: ShiftDto,
  }).returns<ShiftView>(),
  removeShift: endpoint({
    method: 'DELETE',
    path: '/company/shifts/:id',
    summary: 'Remove a shift that nothing uses',
    access,
  }).returns(),
};
