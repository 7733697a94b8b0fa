import { type LocationUpdate, type TripView, isSignalLost } from '@fleet/contracts';
import type { MapContent } from '../components';
import type { ColorName } from '../theme';
import { hasLeft } from './ride-progress';

export function accentOf(trip: { school: boolean; requestId: string | null }): ColorName {
  if (trip.requestId) return 'requests';
  return trip.school ? 'school' : 'lines';
}

/** A trip's route, stops and vehicle, with one stop picked out. */
export function tripMap(
  trip: TripView,
  markedOrder: number | undefined,
  nowMs: number,
): MapContent {
  const color = accentOf(trip);
  const position: LocationUpdate | null = trip.position;
  return {
    routes: [{ id: trip.id, path: trip.path, color }],
    stops: trip.stops.map((stop) => ({
      id: stop.stopId,
      lat: stop.lat,
      lng: stop.lng,
      color,
      look: stop.order === markedOrder ? 'mine' : hasLeft(position, stop) ? 'passed' : 'plain',
    })),
    vehicle: position && { ...position, stale: isSignalLost(position, nowMs) },
  };
}
