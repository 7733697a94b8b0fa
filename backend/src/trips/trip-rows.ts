import { createHash } from 'node:crypto';
import type { CrewView, Direction, TripStopView, TripSummary } from '@fleet/contracts';
import { addSeconds } from 'date-fns';
import type { Line, Prisma, Trip, TripStop } from '../generated/prisma/client';
import type { StopDraft } from '../lines/line-draft';
import {
  type LineWithWays,
  joinLegs,
  namesOf,
  pathAsJson,
  stopsOf,
  toStopDraft,
} from '../lines/line-rows';
import { fromDbDate } from '../prisma/db-dates';

/** A road with its stops. The id is a hash of both, so equal courses share one stored route. */
export interface Course {
  routeId: string;
  path: Prisma.InputJsonValue;
  stops: (StopDraft & { id: string })[];
}

export function courseThrough(stops: Course['stops']): Course {
  const routeId = createHash('sha1').update(JSON.stringify(stops)).digest('base64url');
  return { routeId, path: pathAsJson(joinLegs(stops)), stops };
}

export function courseOf(line: LineWithWays, direction: Direction): Course {
  return courseThrough(
    stopsOf(line, direction).map((stop) => ({ ...toStopDraft(stop), id: stop.id })),
  );
}

export function planOf(
  { routeId, stops }: Course,
  startAt: Date,
): Pick<Trip, 'routeId' | 'plannedStartAt' | 'plannedEndAt' | 'plannedDistanceM'> {
  const last = stops[stops.length - 1];
  return {
    routeId,
    plannedStartAt: startAt,
    plannedEndAt: addSeconds(startAt, Math.round(last.offsetS)),
    plannedDistanceM: Math.round(last.alongM),
  };
}

/** What a trip takes from its line. */
export function inheritedFrom(
  line: Line,
): Pick<Trip, 'lineId' | 'companyId' | 'partnerId' | 'city' | 'name' | 'school' | 'ratePiastres'> {
  const { id: lineId, companyId, city, name, ratePiastres } = line;
  return {
    lineId,
    companyId,
    partnerId: line.partnerId ?? '',
    city,
    name,
    school: line.kind === 'school',
    ratePiastres,
  };
}

export const withStops = { stops: { orderBy: { order: 'asc' } } } satisfies Prisma.TripInclude;

export function toStopView(stop: TripStop): TripStopView {
  const { order, stopId, lat, lng, skipped } = stop;
  return {
    order,
    stopId,
    lat,
    lng,
    skipped,
    name: namesOf(stop),
    plannedAt: stop.plannedAt.toISOString(),
    arrivedAt: stop.arrivedAt?.toISOString() ?? null,
    departedAt: stop.departedAt?.toISOString() ?? null,
  };
}

export function toSummary(trip: Trip, crew: CrewView): TripSummary {
  const { id, lineId, requestId, name, city, direction, state, simulated, school, delayS, note } =
    trip;
  return {
    id,
    lineId,
    requestId,
    name,
    city,
    direction,
    state,
    simulated,
    school,
    delayS,
    note,
    ...crew,
    serviceDate: fromDbDate(trip.serviceDate),
    plannedStartAt: trip.plannedStartAt.toISOString(),
    plannedEndAt: trip.plannedEndAt.toISOString(),
  };
}
