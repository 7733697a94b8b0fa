import {
  type CityName,
  IsFlag,
  IsId,
  IsInstant,
  IsNested,
  IsOneOf,
  IsText,
  IsWhole,
  Optional,
  type Page,
  PageQuery,
  type VehicleCategory,
  endpoint,
  vehicleCategories,
} from '../common';
import { LabelledPointDto, LatLngDto } from '../geo';
import type { CrewView } from '../lines';
import type { PaymentState } from '../payments';
import type { RequestRate, RequestState } from './rules';

export interface RequestEstimate {
  distanceM: number;
  estimatePiastres: number;
}

export interface RequestView extends RequestEstimate {
  id: string;
  state: RequestState;
  city: CityName;
  category: VehicleCategory;
  /** A first name. Hidden from partners until one of them takes the request. */
  riderName: string | null;
  pickup: LabelledPointDto;
  dropoff: LabelledPointDto;
  when: string;
  passengers: number | null;
  cargoNote: string | null;
  pricePiastres: number | null;
  cancelFeePiastres: number | null;
  expiresAt: string | null;
  partnerName: string | null;
  trip: (CrewView & { id: string }) | null;
  /** The price of a completed request, or the fee of a cancelled one. */
  payment: { amountPiastres: number; state: PaymentState } | null;
}

export class EstimateRequestDto {
  @IsOneOf(vehicleCategories) category!: VehicleCategory;
  @IsNested(() => LatLngDto) pickup!: LatLngDto;
  @IsNested(() => LatLngDto) dropoff!: LatLngDto;
}

export class VehicleRequestDto {
  @IsId() clientId!: string;
  @IsOneOf(vehicleCategories) category!: VehicleCategory;
  @IsNested(() => LabelledPointDto) pickup!: LabelledPointDto;
  @IsNested(() => LabelledPointDto) dropoff!: LabelledPointDto;
  /** Now, when left out. */
  @Optional() @IsInstant() when?: string | null;
  @Optional() @IsWhole({ min: 1, max: 999 }) passengers?: number | null;
  @Optional() @IsText({ max: 300 }) cargoNote?: string | null;
}

export class RequestsQuery extends PageQuery {
  /** True for those still under way, false for those that have ended. */
  @Optional() @IsFlag() open?: boolean;
}

export class RequestPriceDto {
  @IsWhole({ min: 1_00, max: 500_000_00 }) pricePiastres!: number;
}

export class AssignRequestDto {
  @IsId() vehicleId!: string;
  @IsId() driverId!: string;
}

export class CancelRequestDto {
  /** The rider has read the fee notice. Required once a vehicle is assigned. */
  @Optional() @IsFlag() acceptFee?: boolean;
}

export class SettleRequestDto {
  @IsOneOf(['paid', 'failed', 'refunded']) state!: Exclude<PaymentState, 'pending'>;
}

export class RequestRateDto {
  @IsOneOf(vehicleCategories) category!: VehicleCategory;
  @IsWhole({ min: 1, max: 90 }) seats!: number;
  @IsWhole({ min: 0, max: 50_000_00 }) basePiastres!: number;
  @IsWhole({ min: 0, max: 1_000_00 }) kmPiastres!: number;
  @IsWhole({ min: 0, max: 50_000_00 }) cancelFeePiastres!: number;
}

export const requestsApi = {
  rates: endpoint({
    method: 'GET',
    path: '/request-rates',
    summary: 'The seats and rates of each vehicle category',
    access: 'signedIn',
  }).returns<RequestRate[]>(),
  setRate: endpoint({
    method: 'PUT',
    path: '/request-rates',
    summary: "Set a category's seats and rates",
    access: ['operator'],
    body: RequestRateDto,
  }).returns(),
  estimate: endpoint({
    method: 'POST',
    path: '/request-estimates',
    summary: 'Estimate a price from the road distance',
    access: ['rider'],
    body: EstimateRequestDto,
    limit: { count: 60, perS: 60 },
  }).returns<RequestEstimate>(),
  create: endpoint({
    method: 'POST',
    path: '/requests',
    summary: 'Request a vehicle, once however often it is sent',
    access: ['rider'],
    body: VehicleRequestDto,
    limit: { count: 30, perS: 3600 },
  }).returns<RequestView>(),
  mine: endpoint({
    method: 'GET',
    path: '/requests',
    summary: 'Your vehicle requests',
    access: ['rider'],
    query: RequestsQuery,
  }).returns<Page<RequestView>>(),
  queue: endpoint({
    method: 'GET',
    path: '/request-queue',
    summary: "Every request; for a partner, its own and its city's confirmed ones",
    access: ['operator', 'partner'],
    query: RequestsQuery,
  }).returns<Page<RequestView>>(),
  get: endpoint({
    method: 'GET',
    path: '/requests/:id',
    summary: 'One of your vehicle requests',
    access: ['rider'],
  }).returns<RequestView>(),
  quote: endpoint({
    method: 'POST',
    path: '/requests/:id/quote',
    summary: 'Give the final price, which holds for 24 hours',
    access: ['operator'],
    body: RequestPriceDto,
  }).returns<RequestView>(),
  confirm: endpoint({
    method: 'POST',
    path: '/requests/:id/confirm',
    summary: 'Accept the quote, naming the price that you saw',
    access: ['rider'],
    body: RequestPriceDto,
  }).returns<RequestView>(),
  assign: endpoint({
    method: 'POST',
    path: '/requests/:id/assign',
    summary: 'Take a confirmed request with one of your vehicles and drivers',
    access: ['partner'],
    body: AssignRequestDto,
  }).returns<RequestView>(),
  cancel: endpoint({
    method: 'POST',
    path: '/requests/:id/cancel',
    summary: 'Cancel your request before its trip starts',
    access: ['rider'],
    body: CancelRequestDto,
  }).returns<RequestView>(),
  settle: endpoint({
    method: 'POST',
    path: '/requests/:id/payment',
    summary: "Record what became of a request's payment",
    access: ['operator', 'partner'],
    body: SettleRequestDto,
  }).returns<RequestView>(),
};
