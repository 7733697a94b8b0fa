import type { ServiceDate } from '@fleet/contracts';
import { type CalendarRule, type Timetable, findRun } from '../calendar/run-times';
import { groupBy } from '../common/collections';
import { routeOn } from '../lines/dated-routes';
import type { LineWithWays, TimedDeparture } from '../lines/line-rows';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { courseOf, inheritedFrom } from './trip-rows';
import type { NewTrip } from './trip-store';

export const runKey = (departureId: string | null | undefined, date: ServiceDate): string =>
  `${departureId} ${date}`;

const dateOrNull = (date: Date | null): ServiceDate | null => date && fromDbDate(date);

function toTimetable(departure: TimedDeparture): Timetable {
  return {
    ...departure,
    fromDate: dateOrNull(departure.validFrom),
    toDate: dateOrNull(departure.validTo),
    changes: departure.changes.map((change) => ({
      ...change,
      fromDate: fromDbDate(change.fromDate),
      toDate: dateOrNull(change.toDate),
    })),
  };
}

/** The trips that a line should have on these dates, and the holidays that stop others, by `runKey`. */
export function listWantedTrips(
  line: LineWithWays,
  calendar: CalendarRule[],
  dates: ServiceDate[],
  seatsOf: (vehicleId: string) => number,
): { trips: Map<string, NewTrip>; holidays: Map<string, string> } {
  const wanted = { trips: new Map<string, NewTrip>(), holidays: new Map<string, string>() };
  if (line.status !== 'active') return wanted;
  const byRoute = groupBy(dates, (date) => routeOn(line, date).stops);
  for (const routeDates of byRoute.values()) {
    const route = routeOn(line, routeDates[0]);
    const timetables = route.departures.map(toTimetable);
    for (const [index, departure] of route.departures.entries()) {
      const { id: departureId, direction, forMembers } = departure;
      const course = courseOf(route, direction);
      const vehicleId = departure.vehicleId ?? (line.vehicleId as string);
      const crew = {
        vehicleId,
        driverId: departure.driverId ?? (line.driverId as string),
        capacity: seatsOf(vehicleId),
      };
      for (const date of routeDates) {
        const run = findRun(timetables[index], calendar, date, timetables);
        if (run?.holiday !== undefined) wanted.holidays.set(runKey(departureId, date), run.holiday);
        else if (run) {
          const fields = {
            ...inheritedFrom(line),
            ...crew,
            departureId,
            direction,
            forMembers,
            serviceDate: toDbDate(date),
          };
          wanted.trips.set(runKey(departureId, date), { fields, course, startAt: run.startAt });
        }
      }
    }
  }
  return wanted;
}
