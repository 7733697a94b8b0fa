import { type ServiceDate, addServiceDays } from '@fleet/contracts';
import type { Departure, FormerRoute } from '../generated/prisma/client';
import { fromDbDate } from '../prisma/db-dates';

/** What a former route keeps of each departure, by its id. */
export type FormerTimes = Record<string, Pick<Departure, 'days' | 'departTime' | 'dayOffset'>>;

/** A line's own rows hold its newest route. `formerRoutes` are in the order that they end. */
export interface Routed {
  stops: { id: string }[];
  departures: Departure[];
  formerRoutes: FormerRoute[];
}

/** The line with the stops and times that it has on a service date. */
export function routeOn<Line extends Routed>(line: Line, date: ServiceDate): Line {
  const former = line.formerRoutes.find(({ lastDate }) => date <= fromDbDate(lastDate));
  if (!former) return line;
  const times = former.times as FormerTimes;
  return {
    ...line,
    stops: former.stops as Line['stops'],
    departures: line.departures.map((departure) => ({ ...departure, ...times[departure.id] })),
  };
}

/** The line as it is on a date, less the stops that a later route drops: where one may settle. */
export function lastingRoute<Line extends Routed>(line: Line, fromDate: ServiceDate): Line {
  const route = routeOn(line, fromDate);
  const lasting = new Set(line.stops.map(({ id }) => id));
  return { ...route, stops: route.stops.filter(({ id }) => lasting.has(id)) };
}

/** The day on which the newest route begins, if that is still ahead. */
export function findRouteStart({ formerRoutes }: Routed, today: ServiceDate): ServiceDate | null {
  const last = formerRoutes.at(-1);
  const start = last && addServiceDays(fromDbDate(last.lastDate), 1);
  return start && start > today ? start : null;
}
