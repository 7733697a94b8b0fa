import {
  IsOneOf,
  IsServiceDate,
  IsText,
  IsWhole,
  type Names,
  Optional,
  type Page,
  PageQuery,
  type ServiceDate,
  type VehicleCategory,
  endpoint,
} from '../common';

export const rentalCategories: VehicleCategory[] = ['sedan', 'suv', 'van', 'minibus', 'bus'];

export type RentalState = 'submitted' | 'offered' | 'accepted' | 'declined';

export const rentalStateLabels: Record<RentalState, Names> = {
  submitted: { en: 'Awaiting an offer', ar: 'في انتظار العرض' },
  offered: { en: 'Offered', ar: 'تم تقديم عرض' },
  accepted: { en: 'Accepted', ar: 'مقبول' },
  declined: { en: 'Declined', ar: 'مرفوض' },
};

export class RentalDto {
  @IsOneOf(rentalCategories) category!: VehicleCategory;
  @IsWhole({ min: 1, max: 200 }) count!: number;
  @IsServiceDate() startDate!: ServiceDate;
  @IsWhole({ min: 1, max: 60 }) months!: number;
}

export class RentalPriceDto {
  /** For one vehicle. */
  @IsWhole({ min: 1_00, max: 1_000_000_00 }) monthPiastres!: number;
}

export class RentalOfferDto extends RentalPriceDto {
  @Optional() @IsText({ max: 300 }) note?: string | null;
}

export interface RentalView extends RentalDto {
  id: string;
  state: RentalState;
  companyName: string;
  offer: { monthPiastres: number; totalPiastres: number; note: string | null } | null;
}

export const rentalsApi = {
  list: endpoint({
    method: 'GET',
    path: '/rentals',
    summary: "Your company's rental requests, newest first",
    access: ['companyAdmin'],
    query: PageQuery,
  }).returns<Page<RentalView>>(),
  queue: endpoint({
    method: 'GET',
    path: '/rentals/queue',
    summary: "Every company's rental requests, those without an offer first",
    access: ['operator'],
    query: PageQuery,
  }).returns<Page<RentalView>>(),
  create: endpoint({
    method: 'POST',
    path: '/rentals',
    summary: 'Ask to rent vehicles by the month',
    access: ['companyAdmin'],
    body: RentalDto,
    limit: { count: 30, perS: 3600 },
  }).returns<RentalView>(),
  offer: endpoint({
    method: 'POST',
    path: '/rentals/:id/offer',
    summary: 'Make or change the offer',
    access: ['operator'],
    body: RentalOfferDto,
  }).returns<RentalView>(),
  accept: endpoint({
    method: 'POST',
    path: '/rentals/:id/accept',
    summary: 'Accept the offer, naming the price that you saw',
    access: ['companyAdmin'],
    body: RentalPriceDto,
  }).returns<RentalView>(),
  decline: endpoint({
    method: 'POST',
    path: '/rentals/:id/decline',
    summary: 'Decline a request or an offer that is still open',
    access: ['companyAdmin', 'operator'],
  }).returns<RentalView>(),
};
