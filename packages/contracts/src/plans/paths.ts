import { decode, encode } from '@googlemaps/polyline-codec';
import type { LatLng } from '../geo';
import type { PlannedRun } from './plan.types';

/** A large plan's roads are a sixth of the size as encoded polylines, and good to a metre. */
export const encodePath = (path: LatLng[]): string => encode(path);

export const decodePath = (text: string): LatLng[] =>
  decode(text).map(([lat, lng]) => ({ lat, lng }));

export const pathOfRun = (run: PlannedRun): LatLng[] =>
  run.legs.flatMap(({ path }) => decodePath(path));
