import { setImmediate } from 'node:timers/promises';
import type { City } from '@fleet/city';
import { isServed, type LatLng, type PinSource } from '@fleet/contracts';

export interface HomePin {
  lat: number | null;
  lng: number | null;
  pinSource: PinSource;
}

const LONGEST_TURN_MS = 15;

export function locateHome(
  city: City,
  { address, pin }: { address: string; pin?: LatLng | null },
): HomePin {
  if (pin) return { ...pin, pinSource: 'file' };
  const { best } = city.geocode(address);
  return best && isServed(best, city.info.city)
    ? { lat: best.lat, lng: best.lng, pinSource: best.match }
    : { lat: null, lng: null, pinSource: 'none' };
}

/** Pauses often, so that a long roster does not hold up the server's other calls. */
export async function locateHomes<Row extends { address: string; pin: LatLng | null }>(
  city: City,
  rows: Row[],
): Promise<Map<Row, HomePin>> {
  const pins = new Map<Row, HomePin>();
  let turnStartedMs = performance.now();
  for (const row of rows) {
    pins.set(row, locateHome(city, row));
    if (performance.now() - turnStartedMs < LONGEST_TURN_MS) continue;
    await setImmediate();
    turnStartedMs = performance.now();
  }
  return pins;
}

export const homeOf = ({ lat, lng }: Omit<HomePin, 'pinSource'>): LatLng | null =>
  lat === null || lng === null ? null : { lat, lng };

export const isApproximate = ({ pinSource }: HomePin): boolean =>
  pinSource === 'street' || pinSource === 'area';
