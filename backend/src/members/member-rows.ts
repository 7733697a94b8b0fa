import {
  type LatLng,
  type MemberState,
  type Membership,
  type ServiceDate,
  type TextValues,
  straightM,
  timeAtStop,
} from '@fleet/contracts';
import { ApiError } from '../common/api-error';
import { minBy } from '../common/collections';
import type { LineMember, MemberSkip } from '../generated/prisma/client';
import { routeOn } from '../lines/dated-routes';
import type { PartyNames } from '../lines/line-parties';
import { type LineWithWays, namesOf, stopsOf, toLineView } from '../lines/line-rows';
import { fromDbDate } from '../prisma/db-dates';

export type OwnStops = Pick<LineMember, 'stopId' | 'homeStopId'>;

/** The stops nearest to a point, each way. The site itself is never one. */
export function stopsNear(line: LineWithWays, point: LatLng): OwnStops {
  const nearest = (stops: (LatLng & { id: string })[]): string | null =>
    minBy(stops, (stop) => straightM(stop, point))?.id ?? null;
  return {
    stopId: nearest(stopsOf(line, 'toSite').slice(0, -1)) as string,
    homeStopId: nearest(stopsOf(line, 'toHome').slice(1)),
  };
}

export function chooseStops(line: LineWithWays, stopId: string): OwnStops {
  const stop = stopsOf(line, 'toSite')
    .slice(0, -1)
    .find(({ id }) => id === stopId);
  if (!stop) throw ApiError.atField('stopId', 'stopUnknown');
  return { ...stopsNear(line, stop), stopId };
}

/** The first day from today on which a member rides. */
export function firstDateOf({ validFrom }: LineMember, today: Date): ServiceDate {
  return fromDbDate(validFrom > today ? validFrom : today);
}

/** The values of a notice that names a member's line, stop and time from a date. */
export function describePlace(newest: LineWithWays, stopId: string, date: ServiceDate): TextValues {
  const line = routeOn(newest, date);
  const stop = line.stops.find(({ id }) => id === stopId);
  const departure = line.departures.find(
    ({ direction, forMembers }) => direction === 'toSite' && forMembers,
  );
  return {
    date,
    line: line.name,
    stop: stop ? namesOf(stop) : '',
    time: stop && departure ? timeAtStop(departure, stop) : '—',
  };
}

export function toMembership(
  member: LineMember & { line: LineWithWays; skips: MemberSkip[] },
  names: PartyNames,
  today: Date,
): Membership {
  const { id, childId, stopId, homeStopId, walkM, approximate, line } = member;
  const isActive = member.state === 'active';
  return {
    id,
    childId,
    stopId,
    homeStopId,
    walkM,
    approximate,
    ...(isActive ? names.crew(line) : { driverName: null, plate: null, vehicleCategory: null }),
    state: member.state as MemberState,
    line: toLineView(routeOn(line, firstDateOf(member, today)), names.company(line)),
    validFrom: fromDbDate(member.validFrom),
    validTo: member.validTo && fromDbDate(member.validTo),
    skips: member.skips.map((skip) => ({
      id: skip.id,
      direction: skip.direction,
      fromDate: fromDbDate(skip.fromDate),
      toDate: fromDbDate(skip.toDate),
    })),
  };
}
