import type { LatLng } from '../city';
import { normalise } from './words';

/** In order of trust: a link's pin comes before the centre of its view. */
const PATTERNS = [
  /!3d(-?\d{1,2}\.\d+)!4d(-?\d{1,3}\.\d+)/,
  /mlat=(-?\d{1,2}\.\d+)&mlon=(-?\d{1,3}\.\d+)/,
  /[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?(-?\d{1,2}\.\d+)[, +]+(-?\d{1,3}\.\d+)/,
  /(?<![\d.])(-?\d{1,2}\.\d{2,})(?:°? ?n)?[,،/ +]+(-?\d{1,3}\.\d{2,})/,
  // Alone, even a rough pair is a position and not a string of house numbers.
  /^\s*(-?\d{1,2}\.\d+)[,، ]+(-?\d{1,3}\.\d+)\s*$/,
];
const DEGREES_MINUTES_SECONDS =
  /(\d{1,2})° ?(\d{1,2})\D{1,2}([\d.]{1,8})\D{0,3}n[ ,+]*(\d{1,3})° ?(\d{1,2})\D{1,2}([\d.]{1,8})\D{0,3}e/;

/** Coordinates, or a full map link. Short links hold no position and are never fetched. */
export function findPastedPosition(pasted: string): LatLng | null {
  const text = normalise(pasted.replace(/['’]/g, '′'))
    .replaceAll('٫', '.')
    .replaceAll('%2c', ',')
    .replaceAll('%20', ' ');
  const decimal = PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  const parts = DEGREES_MINUTES_SECONDS.exec(text)?.slice(1).map(Number);
  const [lat, lng] = decimal
    ? decimal.slice(1).map(Number)
    : [0, 3].map((at) => (parts ? parts[at] + parts[at + 1] / 60 + parts[at + 2] / 3600 : NaN));
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}
