import type { LabelledPointDto } from '@fleet/contracts';
import type { VehicleRequest } from '../generated/prisma/client';

type Place = Pick<LabelledPointDto, 'lat' | 'lng' | 'label'>;

export const placesOf = (request: VehicleRequest): { pickup: Place; dropoff: Place } => ({
  pickup: request.pickup as Place,
  dropoff: request.dropoff as Place,
});

/** What its trip and its chat are called. */
export const titleOf = (request: VehicleRequest): string => placesOf(request).dropoff.label;

export const paymentRefOf = (request: { id: string }): string => `request:${request.id}`;
