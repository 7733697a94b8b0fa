import type { ServiceDate } from '@fleet/contracts';
import { ApiError } from '../common/api-error';
import type { Prisma } from '../generated/prisma/client';
import { toDbDate } from '../prisma/db-dates';
import { fold } from './import/fold';
import type { Identity } from './import/match-people';

/** Those who have not left by a date. */
export const stillThereOn = (date: ServiceDate): Prisma.StaffMemberWhereInput => ({
  OR: [{ leavesOn: null }, { leavesOn: { gt: toDbDate(date) } }],
});

/** Places on lines that have not ended by a date, those that start later included. */
export const heldFrom = (date: ServiceDate): Prisma.LineMemberWhereInput => ({
  state: 'active',
  OR: [{ validTo: null }, { validTo: { gte: toDbDate(date) } }],
});

export const searchKeyOf = ({ name, staffNo, phone, address }: Identity): string =>
  [name, staffNo, phone, address].map((text) => fold(text ?? '')).join(' ');

/** The date if it lies ahead, or null for "at once". */
export function dateAhead(
  date: ServiceDate | null | undefined,
  today: ServiceDate,
  field = 'fromDate',
): ServiceDate | null {
  if (date && date < today) throw ApiError.atField(field, 'rosterPastDate');
  return date && date > today ? date : null;
}
