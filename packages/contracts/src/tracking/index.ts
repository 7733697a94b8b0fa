import {
  IsDecimal,
  IsId,
  IsInstant,
  IsList,
  IsNested,
  Optional,
  endpoint,
  serverEvent,
} from '../common';
import { type LatLng, LatLngDto } from '../geo';

export const pointEveryS = 5;
export const signalLostAfterS = 60;
export const maxPointsPerBatch = 500;

export interface Position extends LatLng {
  speedKmh: number | null;
  heading: number | null;
  at: string;
}

/** Where a trip is. Keep the one with the latest `at`. */
export interface LocationUpdate extends Position {
  tripId: string;
  /** The first stop that the vehicle has not left. */
  nextOrder: number;
  atStop: boolean;
  offRoute: boolean;
  /** Behind the planned times. Negative when early. */
  lateS: number;
  /** Seconds from `at` to each stop, by order. Null for a stop that is passed or cannot be timed. */
  etaS: (number | null)[];
}

export const locationEvent = serverEvent<LocationUpdate>('location');

export function isSignalLost(position: { at: string }, nowMs: number): boolean {
  return nowMs - Date.parse(position.at) > signalLostAfterS * 1000;
}

export class PointDto extends LatLngDto {
  /** Null when the phone does not know. */
  @Optional() @IsDecimal({ min: 0, max: 5000 }) speedKmh?: number | null;
  @Optional() @IsDecimal({ min: 0, max: 360 }) heading?: number | null;
  /** On the server's clock: add the phone's known offset. */
  @IsInstant() at!: string;
}

export class LocationDto extends PointDto {
  @IsId() tripId!: string;
}

export class PointsDto {
  @IsId() tripId!: string;
  @IsList({ min: 1, max: maxPointsPerBatch })
  @IsNested(() => PointDto, { each: true })
  points!: PointDto[];
}

/** Both answer once the points are stored. Repeats and any order are fine. */
export const trackingApi = {
  send: endpoint({
    method: 'POST',
    path: '/locations',
    socketEvent: 'location',
    summary: 'Report where your trip is',
    access: ['driver'],
    body: LocationDto,
  }).returns(),
  sendBacklog: endpoint({
    method: 'POST',
    path: '/locations/backlog',
    socketEvent: 'locations',
    summary: 'Report points that were taken offline',
    access: ['driver'],
    body: PointsDto,
    limit: { count: 240, perS: 60 },
  }).returns(),
};
