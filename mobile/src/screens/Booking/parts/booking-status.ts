import type { BookingView } from '@fleet/contracts';
import type { ColorName } from '../../../theme';

export type BookingStatus =
  'held' | 'waiting' | 'boarded' | 'done' | 'missed' | 'cancelled' | 'tripCancelled' | 'noSeatCame';

export function statusOf({ state, tripState, boarded, busHasLeft }: BookingView): BookingStatus {
  if (boarded) return tripState === 'completed' ? 'done' : 'boarded';
  if (state === 'released') return tripState === 'cancelled' ? 'tripCancelled' : 'noSeatCame';
  if (state === 'held') return tripState === 'completed' ? 'done' : 'held';
  if (state === 'waiting') return busHasLeft ? 'noSeatCame' : 'waiting';
  return state === 'missed' ? 'missed' : 'cancelled';
}

export const statusColors: Record<BookingStatus, ColorName> = {
  held: 'success',
  waiting: 'warning',
  boarded: 'lines',
  done: 'secondary',
  missed: 'dangerText',
  cancelled: 'secondary',
  tripCancelled: 'dangerText',
  noSeatCame: 'secondary',
};

export function costsStrike({ freeCancelUntil, busHasLeft }: BookingView, nowMs: number): boolean {
  return !busHasLeft && freeCancelUntil !== null && nowMs > Date.parse(freeCancelUntil);
}
