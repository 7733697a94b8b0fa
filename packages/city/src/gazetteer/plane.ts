import type { LatLng } from '../city';
import type { Coordinates } from '../map-data';

/** Metres east and north of 30° N 31° E. Both cities lie close enough for a flat map. */
export interface Spot {
  x: number;
  y: number;
}

const NORTH_M = 110_860;
const EAST_M = 96_000;

export const toSpot = (lng: number, lat: number): Spot => ({
  x: (lng - 31) * EAST_M,
  y: (lat - 30) * NORTH_M,
});

export function toLatLng({ x, y }: Spot): LatLng {
  const round = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
  return { lat: round(30 + y / NORTH_M), lng: round(31 + x / EAST_M) };
}

export const toSpots = (line: Coordinates): Spot[] =>
  Array.from({ length: line.length / 2 }, (_, i) => toSpot(line[2 * i], line[2 * i + 1]));

export const gapM = (a: Spot, b: Spot): number => Math.sqrt((a.x - b.x) ** 2 + (a.y - b.y) ** 2);

/** `segments` holds `x1, y1, x2, y2` for each. */
export function segmentGapM(segments: ArrayLike<number>, index: number, { x, y }: Spot): number {
  const fromX = segments[4 * index];
  const fromY = segments[4 * index + 1];
  const east = segments[4 * index + 2] - fromX;
  const north = segments[4 * index + 3] - fromY;
  const along = ((x - fromX) * east + (y - fromY) * north) / (east * east + north * north || 1);
  const share = Math.min(1, Math.max(0, along));
  return Math.sqrt((fromX + share * east - x) ** 2 + (fromY + share * north - y) ** 2);
}

/** Whether a ray going east from the spot crosses the segment: the even-odd rule's one step. */
export function crossesRay(segments: ArrayLike<number>, index: number, { x, y }: Spot): boolean {
  const at = 4 * index;
  if (segments[at + 1] > y === segments[at + 3] > y) return false;
  const share = (y - segments[at + 1]) / (segments[at + 3] - segments[at + 1]);
  return x < segments[at] + share * (segments[at + 2] - segments[at]);
}
