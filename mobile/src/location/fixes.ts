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

/** Slower than this a heading is noise, and Android gives 0, due north, for none at all. */
const movingMps = 1;

export function toFix(
  { latitude, longitude, speed, heading, accuracy }: Reading,
  atMs: number,
): Fix {
  const speedMps = known(speed);
  return {
    lat: latitude,
    lng: longitude,
    atMs,
    speedKmh: speedMps === null ? null : speedMps * 3.6,
    heading: speedMps !== null && speedMps < movingMps ? null : known(heading),
    accuracyM: known(accuracy),
  };
}

/** A position from a phone mast can be a kilometre out. No point is better than that one. */
const roughestM = 250;

/** iOS marks a reading with no valid position by a negative accuracy. */
export function isUsable({ accuracy }: Reading): boolean {
  return (accuracy ?? 0) >= 0 && (accuracy ?? 0) <= roughestM;
}

/**
 * A reading's time on the phone's clock. Android may stamp it by the satellites' clock instead,
 * which is the server's, so of the two meanings the one nearer to now is taken.
 */
export function onPhoneClock(stampMs: number, nowMs: number, serverNowMs: number): number {
  const isServerTime = Math.abs(stampMs - serverNowMs) < Math.abs(stampMs - nowMs);
  return isServerTime ? stampMs - (serverNowMs - nowMs) : stampMs;
}
