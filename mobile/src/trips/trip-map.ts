import { type LatLng, type TripView, isSignalLost } from '@fleet/contracts';
import type { MapContent } from '../components';
import type { ColorName } from '../theme';
import { hasLeft } from './ride-progress';

export function accentOf(trip: { school: boolean; requestId: string | null }): ColorName {
  if (trip.requestId) return 'requests';
  return trip.school ? 'school' : 'lines';
}

const cellsPerDegree = 200;

/**
 * What lies between a vehicle and a stop. The vehicle counts as the 500 m square that it is in,
 * so that the camera holds still while the marker moves.
 */
export function fitAhead(vehicle: LatLng, stops: LatLng[]): LatLng[] {
  const corners = [Math.floor, Math.ceil].map((round) => ({
    lat: round(vehicle.lat * cellsPerDegree) / cellsPerDegree,
    lng: round(vehicle.lng * cellsPerDegree) / cellsPerDegree,
  }));
  return [...corners, ...stops];
}

/** A trip's route, stops and vehicle, with one stop picked out. */
export function tripMap(
  trip: TripView,
  markedOrder: number | undefined,
  nowMs: number,
): MapContent {
  const color = accentOf(trip);
  const { position } = trip;
  const ahead =
    position && markedOrder !== undefined
      ? trip.stops.slice(position.nextOrder, markedOrder + 1)
      : [];
  return {
    fit: position && ahead.length ? fitAhead(position, ahead) : undefined,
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
