import type { LatLng } from '@fleet/contracts';
import type { Bounds } from './types';

/** About 600 m, so that one point alone is shown with the streets round it. */
const leastSpanDegrees = 0.006;

function span(values: number[]): [number, number] {
  const low = values.reduce((a, b) => Math.min(a, b));
  const high = values.reduce((a, b) => Math.max(a, b));
  const margin = Math.max(0, leastSpanDegrees - (high - low)) / 2;
  return [low - margin, high + margin];
}

export function boundsOf(points: LatLng[]): Bounds {
  const [south, north] = span(points.map((point) => point.lat));
  const [west, east] = span(points.map((point) => point.lng));
  return [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
}

/** The middle of a city, for a map with nothing on it yet. */
export const around = ({ lat, lng }: LatLng): LatLng[] => [
  { lat: lat - 0.04, lng: lng - 0.04 },
  { lat: lat + 0.04, lng: lng + 0.04 },
];
