import { type DepartureView, type Way } from '@fleet/contracts';
import { type MapContent } from '../../../components';
import { serverToday } from '../../../api/server-clock';

/** The departures that members ride, today or from a later date. */
export function listDepartures(way: Way): DepartureView[] {
  const today = serverToday();
  return way.departures.filter(
    ({ forMembers, validTo }) => forMembers && (validTo ?? today) >= today,
  );
}

/** The first departure's time as it stands today, with any dated change. */
export function findDepartTime(way: Way): string | undefined {
  const today = serverToday();
  const departure = listDepartures(way).at(0);
  const change = departure?.changes.findLast(
    ({ fromDate, toDate }) => fromDate <= today && (toDate ?? today) >= today,
  );
  return (change ?? departure)?.departTime;
}

export function wayMap(way: Way, myStopId: string | null | undefined): MapContent {
  return {
    routes: [{ id: 'way', path: way.path }],
    stops: way.stops.map((stop) => ({ ...stop, look: stop.id === myStopId ? 'mine' : 'plain' })),
  };
}
