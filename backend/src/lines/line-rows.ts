import {
  type BookingRules,
  type Direction,
  type LatLng,
  type LineView,
  type Names,
  type Way,
} from '@fleet/contracts';
import { pick } from '../common/collections';
import type { Departure, DepartureChange, Line, Prisma, Stop } from '../generated/prisma/client';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import type { DepartureDraft, StopDraft } from './line-draft';

export const withWays = {
  stops: { where: { removedAt: null }, orderBy: { order: 'asc' } },
  departures: {
    where: { removedAt: null },
    orderBy: [{ dayOffset: 'asc' }, { departTime: 'asc' }],
    include: { changes: { orderBy: { fromDate: 'asc' } } },
  },
  formerRoutes: { orderBy: { lastDate: 'asc' } },
} satisfies Prisma.LineInclude;

export type TimedDeparture = Departure & { changes: DepartureChange[] };
export type LineWithWays = Prisma.LineGetPayload<{ include: typeof withWays }>;

export const namesOf = ({ nameAr, nameEn }: { nameAr: string; nameEn: string }): Names => ({
  ar: nameAr,
  en: nameEn,
});

export const stopsOf = <Row extends Pick<Stop, 'direction'>>(
  line: { stops: Row[] },
  direction: Direction,
): Row[] => line.stops.filter((stop) => stop.direction === direction);

/** Prisma's JSON type does not take interfaces. */
export const pathAsJson = (path: LatLng[]): Prisma.InputJsonValue =>
  path.map(({ lat, lng }) => ({ lat: Number(lat.toFixed(6)), lng: Number(lng.toFixed(6)) }));

export const pathFromJson = (json: Prisma.JsonValue): LatLng[] => json as unknown as LatLng[];

export function toStopDraft(stop: Stop): StopDraft {
  const { lat, lng, offsetS, alongM } = stop;
  return { name: namesOf(stop), lat, lng, offsetS, alongM, path: pathFromJson(stop.path) };
}

/** The whole road. It passes through every stop, also where a leg has no path of its own. */
export const joinLegs = (stops: StopDraft[]): LatLng[] =>
  stops.flatMap(({ path, lat, lng }) => (path.length ? path : [{ lat, lng }]));

export function toStopRow(
  draft: StopDraft,
  direction: Direction,
  order: number,
): Omit<Prisma.StopCreateManyInput, 'lineId'> {
  const { name, lat, lng, offsetS, alongM, path } = draft;
  return {
    direction,
    order,
    nameAr: name.ar,
    nameEn: name.en,
    lat,
    lng,
    offsetS: Math.round(offsetS),
    alongM: Math.round(alongM),
    path: pathAsJson(path),
  };
}

export function toDepartureRow({
  validFrom,
  validTo,
  days,
  ...draft
}: DepartureDraft): Omit<Prisma.DepartureCreateManyInput, 'lineId'> {
  return {
    ...draft,
    days: [...new Set(days)].sort(),
    validFrom: validFrom ? toDbDate(validFrom) : null,
    validTo: validTo ? toDbDate(validTo) : null,
  };
}

export const bookingRulesOf = (line: Line): BookingRules => ({
  ...pick(line, ['audience', 'payer', 'baseFarePiastres', 'farePerKmPiastres', 'freeCancelMin']),
  ...pick(line, ['strikeLimit', 'strikeWindowDays', 'restrictionDays']),
});

function toWay(line: LineWithWays, direction: Direction): Way {
  const stops = stopsOf(line, direction);
  return {
    stops: stops.map((stop) => {
      const { id, lat, lng, offsetS, alongM } = stop;
      return { id, name: namesOf(stop), lat, lng, offsetS, alongM };
    }),
    path: joinLegs(stops.map(toStopDraft)),
    departures: line.departures
      .filter((departure) => departure.direction === direction)
      .map(({ id, days, departTime, dayOffset, validFrom, validTo, forMembers, changes }) => ({
        id,
        days,
        departTime,
        dayOffset,
        forMembers,
        validFrom: validFrom && fromDbDate(validFrom),
        validTo: validTo && fromDbDate(validTo),
        changes: changes.map((change) => ({
          id: change.id,
          fromDate: fromDbDate(change.fromDate),
          toDate: change.toDate && fromDbDate(change.toDate),
          departTime: change.departTime,
        })),
      })),
  };
}

export function toLineView(line: LineWithWays, companyName: string | null): LineView {
  const { id, name, kind, status, city } = line;
  return {
    id,
    name,
    kind,
    status,
    city,
    companyName,
    ways: { toSite: toWay(line, 'toSite'), toHome: toWay(line, 'toHome') },
  };
}
