import type { CityName, TextValues, VehicleCategory } from '../common';
import { type LatLng, isServed, straightM } from '../geo';
import type { requestsErrors } from './errors';

/** The states of a request that goes well, in order. */
export const requestSteps = [
  'submitted',
  'quoted',
  'confirmed',
  'assigned',
  'in_progress',
  'completed',
] as const;
export type RequestState = (typeof requestSteps)[number] | 'cancelled' | 'expired';

export const endedRequestStates: RequestState[] = ['completed', 'cancelled', 'expired'];
export const cancellableRequestStates: RequestState[] = [
  'submitted',
  'quoted',
  'confirmed',
  'assigned',
];

export const requestLead = { minMinutes: 15, maxDays: 30 };

/** Nearer than this, the same place has been chosen twice. */
const shortestRideM = 50;

export interface RequestRate {
  category: VehicleCategory;
  seats: number;
  basePiastres: number;
  kmPiastres: number;
  cancelFeePiastres: number;
  /** The operator has not set this category yet. */
  example: boolean;
}

export const carriesCargo = (category: VehicleCategory): boolean =>
  category === 'pickupTruck' || category === 'truck';

/** For estimates, where piastres would claim a precision that they lack. */
export const toWholePounds = (piastres: number): number => Math.round(piastres / 100) * 100;

export const estimateFare = (rate: RequestRate, distanceM: number): number =>
  toWholePounds(rate.basePiastres + (rate.kmPiastres * distanceM) / 1000);

interface Wish {
  category: VehicleCategory;
  pickup: LatLng;
  dropoff: LatLng;
  when?: string | null;
  passengers?: number | null;
  cargoNote?: string | null;
}

export interface RequestFault {
  path: keyof Wish;
  code: keyof typeof requestsErrors | 'outsideServiceArea' | 'required';
  values?: TextValues;
}

/** The rules that span several fields. The form and the server both apply them. */
export function listRequestFaults(
  wish: Wish,
  { city, seats, nowMs }: { city: CityName; seats: number; nowMs: number },
): RequestFault[] {
  const faults: RequestFault[] = [];
  for (const path of ['pickup', 'dropoff'] as const)
    if (!isServed(wish[path], city)) faults.push({ path, code: 'outsideServiceArea' });
  if (straightM(wish.pickup, wish.dropoff) < shortestRideM)
    faults.push({ path: 'dropoff', code: 'requestGoesNowhere' });
  if (wish.when) {
    const aheadMinutes = (Date.parse(wish.when) - nowMs) / 60_000;
    if (aheadMinutes < requestLead.minMinutes || aheadMinutes > requestLead.maxDays * 1440)
      faults.push({ path: 'when', code: 'requestTimeOutOfRange', values: requestLead });
  }
  if ((wish.passengers ?? 0) > seats)
    faults.push({ path: 'passengers', code: 'tooManyPassengers', values: { seats } });
  if (carriesCargo(wish.category)) {
    if (!wish.cargoNote) faults.push({ path: 'cargoNote', code: 'cargoNoteNeeded' });
  } else if (!wish.passengers) faults.push({ path: 'passengers', code: 'required' });
  return faults;
}

export function suitsRequest(
  vehicle: { category: VehicleCategory; seats: number },
  request: { category: VehicleCategory; passengers: number | null },
): boolean {
  return vehicle.category === request.category && vehicle.seats >= (request.passengers ?? 0);
}
