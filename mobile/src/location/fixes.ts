import type { Fix } from './types';

export const fixEveryMs = 5000;

interface Reading {
  latitude: number;
  longitude: number;
  speed?: number | null;
  heading?: number | null;
  accuracy?: number | null;
}

/** Phones give -1 or null for what they do not know, and browsers NaN for a heading at rest. */
const known = (value: number | null | undefined): number | null =>
  typeof value === 'number' && value >= 0 ? value : null;

export function toFix(
  { latitude, longitude, speed, heading, accuracy }: Reading,
  atMs: number,
): Fix {
  const speedMs = known(speed);
  return {
    lat: latitude,
    lng: longitude,
    atMs,
    speedKmh: speedMs === null ? null : speedMs * 3.6,
    heading: known(heading),
    accuracyM: known(accuracy),
  };
}
