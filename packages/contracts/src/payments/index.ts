import { IsId, IsInstant, IsServiceDate, Optional, endpoint } from '../common';

export type PaymentState = 'pending' | 'paid' | 'failed' | 'refunded';

export class CollectFareDto {
  @IsId() seatId!: string;
  /** When the cash was taken, for a record that waited offline. */
  @Optional() @IsInstant() at?: string;
}

export class DriverCashQuery {
  @IsServiceDate() date!: string;
}

export interface DriverCash {
  driverId: string;
  driverName: string;
  fares: number;
  collectedPiastres: number;
  /** Riders who boarded on a cash fare that was not recorded as taken. */
  uncollectedPiastres: number;
}

export const paymentsApi = {
  collectFare: endpoint({
    method: 'POST',
    path: '/fares',
    socketEvent: 'fare',
    summary: "Record a rider's cash fare, once however often it is sent",
    access: ['driver'],
    body: CollectFareDto,
  }).returns(),
  driverCash: endpoint({
    method: 'GET',
    path: '/fares/by-driver',
    summary: "Each driver's cash for a service date",
    access: ['driver', 'partner', 'operator'],
    query: DriverCashQuery,
  }).returns<DriverCash[]>(),
};
