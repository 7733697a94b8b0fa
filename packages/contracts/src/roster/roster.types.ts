import type { ServiceDate } from '../common';
import type { LatLng } from '../geo';

/** Where a home's pin came from: the address (`exact`, `street`, `area`, `none`), or a person. */
export type PinSource = 'none' | 'area' | 'street' | 'exact' | 'file' | 'admin' | 'rider';

/** Worst first, which is the order to review them in. */
export const doubtfulPins: PinSource[] = ['none', 'area', 'street'];

/** `shared`: the contact is on another row too, so it invites nobody. */
export type AccountState = 'linked' | 'invited' | 'shared' | 'declined' | 'noContact';

export interface StaffView {
  id: string;
  staffNo: string | null;
  name: string;
  phone: string | null;
  email: string | null;
  address: string;
  shiftId: string;
  home: LatLng | null;
  pinSource: PinSource;
  account: AccountState;
  /** Set while a joiner's start, a move or a change of shift lies ahead. */
  fromDate: ServiceDate | null;
  /** The first day on which they no longer ride. */
  leavesOn: ServiceDate | null;
  lineName: string | null;
}

/** Each week, the people of every listed shift move on to the next one. */
export interface RotationView {
  shiftIds: string[];
  /** The first day of a week in which everyone works the shift that the roster gives them. */
  fromDate: ServiceDate;
}

export interface RosterSummary {
  people: number;
  noPin: number;
  approximate: number;
  linked: number;
  /** People with a leaving date that is still ahead. */
  leaving: number;
  byShift: Record<string, number>;
  rotation: RotationView | null;
}

export interface RosterInvitation {
  id: string;
  companyName: string;
  siteName: string;
  firstName: string;
  /** The row is a pupil, and the invitation is to their guardian. */
  pupil: boolean;
}

export interface MyRosterPlace extends RosterInvitation {
  /** Null until the rider sets it: a matching phone alone never reveals a home. */
  home: LatLng | null;
  confirmed: boolean;
}
