import type {
  BookingRules,
  CityName,
  Direction,
  LatLng,
  LineKind,
  Names,
  ServiceDate,
} from '@fleet/contracts';

export interface StopDraft extends LatLng {
  name: Names;
  /** Both from the direction's first stop. */
  offsetS: number;
  alongM: number;
  /** The road from the stop before. Empty for the first stop. */
  path: LatLng[];
}

export interface DepartureDraft {
  direction: Direction;
  days: number[];
  /** `HH:mm` at the first stop. */
  departTime: string;
  /** Days after its service date that it leaves: -1, 0 or 1. */
  dayOffset?: number;
  validFrom?: ServiceDate | null;
  validTo?: ServiceDate | null;
  forMembers?: boolean;
  vehicleId?: string;
  driverId?: string;
}

/** With a partner the line is on offer. With a vehicle and driver too, it runs. */
export interface LineDraft {
  name: string;
  kind: LineKind;
  city: CityName;
  seats: number;
  companyId?: string | null;
  siteId?: string | null;
  shiftId?: string | null;
  planId?: string | null;
  requiresApproval?: boolean;
  code?: string;
  partnerId?: string | null;
  /** For one trip. */
  ratePiastres?: number | null;
  vehicleId?: string | null;
  driverId?: string | null;
  booking?: Partial<BookingRules>;
  /** The site is the last stop to the site and the first going home. */
  stops: Record<Direction, StopDraft[]>;
  departures: DepartureDraft[];
}

export interface CreatedLine {
  id: string;
  code: string;
  stopIds: Record<Direction, string[]>;
}
