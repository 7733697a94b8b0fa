import {
  type CityName,
  IsClockTime,
  IsDecimal,
  IsFlag,
  IsId,
  IsList,
  IsNested,
  IsOneOf,
  IsServiceDate,
  IsWhole,
  Optional,
  PageQuery,
  cityNames,
} from '../common';

export const searchModes = ['leaveAfter', 'arriveBy'] as const;
export type SearchMode = (typeof searchModes)[number];

const latitude = { min: -90, max: 90 };
const longitude = { min: -180, max: 180 };

export class OfferSearchQuery {
  @IsDecimal(latitude) fromLat!: number;
  @IsDecimal(longitude) fromLng!: number;
  @IsDecimal(latitude) toLat!: number;
  @IsDecimal(longitude) toLng!: number;
  @IsOneOf(searchModes) mode!: SearchMode;
  /** Without a date and time, the search leaves now. */
  @Optional() @IsServiceDate() date?: string;
  @Optional() @IsClockTime() time?: string;
  /** A guardian searches for a child with it. */
  @Optional() @IsId() childId?: string;
}

export class JourneyDto {
  @IsId() tripId!: string;
  @IsId() fromStopId!: string;
  @IsId() toStopId!: string;
}

export class OfferQuery extends JourneyDto {
  @Optional() @IsId() childId?: string;
}

export class SeatRequestDto extends JourneyDto {
  /** Made by the client. Sending it again books nothing more. */
  @IsId() clientId!: string;
  /** Joins the waitlist if the trip is full. */
  @Optional() @IsFlag() waitlist?: boolean;
}

export class BookSeatsDto {
  /** One way, or there and back. Both are booked, or neither. */
  @IsList({ min: 1, max: 2 })
  @IsNested(() => SeatRequestDto, { each: true })
  legs!: SeatRequestDto[];
  @Optional() @IsId() childId?: string;
}

export class RecurringBookingDto extends BookSeatsDto {
  /** 0 is Sunday. The legs give the first date, the stops and the times. */
  @IsList({ min: 1, max: 7 }) @IsWhole({ min: 0, max: 6, each: true }) days!: number[];
}

export class MyBookingsQuery extends PageQuery {
  @IsOneOf(['coming', 'past']) when!: 'coming' | 'past';
}

export class LoadQuery {
  @IsServiceDate() fromDate!: string;
  @IsWhole({ min: 1, max: 31 }) days!: number;
}

export class SwapPreviewQuery {
  @IsId() vehicleId!: string;
}

export class UnmetDemandQuery {
  @IsOneOf(cityNames) city!: CityName;
  /** How far back to look. */
  @IsWhole({ min: 1, max: 90 }) days!: number;
}
