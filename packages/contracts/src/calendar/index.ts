import {
  type CityName,
  IsOneOf,
  IsServiceDate,
  IsText,
  IsWhole,
  type Names,
  Optional,
  type ServiceDate,
  cityNames,
  endpoint,
} from '../common';

export const calendarKinds = ['holiday', 'extraDay', 'shiftedHours'] as const;
export type CalendarKind = (typeof calendarKinds)[number];

export interface CalendarEntry {
  id: string;
  kind: CalendarKind;
  name: string;
  fromDate: ServiceDate;
  toDate: ServiceDate;
  /** For shifted hours: minutes later, or earlier when negative. */
  toSiteShiftMin: number;
  toHomeShiftMin: number;
  /** Set on the operator's entries, which hold for a whole city unless a company's own says otherwise. */
  city: CityName | null;
  editable: boolean;
}

export class CalendarEntryDto {
  @IsOneOf(calendarKinds) kind!: CalendarKind;
  @IsText({ max: 80 }) name!: string;
  @IsServiceDate() fromDate!: ServiceDate;
  @IsServiceDate() toDate!: ServiceDate;
  @Optional() @IsWhole({ min: -360, max: 360 }) toSiteShiftMin?: number;
  @Optional() @IsWhole({ min: -360, max: 360 }) toHomeShiftMin?: number;
  /** The operator gives a city. A company admin's entry is for their company. */
  @Optional() @IsOneOf(cityNames) city?: CityName;
}

const editors = ['companyAdmin', 'operator'] as const;

export const calendarApi = {
  list: endpoint({
    method: 'GET',
    path: '/calendar',
    summary: 'Coming holidays, extra days and shifted hours',
    access: [...editors, 'partner'],
  }).returns<CalendarEntry[]>(),
  suggest: endpoint({
    method: 'GET',
    path: '/calendar/suggestions',
    summary:
      "Egypt's public holidays in the coming year. Decrees move them, so none is added by itself",
    access: editors,
  }).returns<{ date: ServiceDate; name: Names }[]>(),
  add: endpoint({
    method: 'POST',
    path: '/calendar',
    summary: 'Add an entry; existing trips follow and their riders are told',
    access: editors,
    body: CalendarEntryDto,
    limit: { count: 60, perS: 60 },
  }).returns<CalendarEntry>(),
  remove: endpoint({
    method: 'DELETE',
    path: '/calendar/:id',
    summary: 'Remove an entry; existing trips follow',
    access: editors,
  }).returns(),
};
