import { type BookingView, type FarePayer, type SeatState, shownName } from '@fleet/contracts';
import { type Passage, busHasLeft, describeJourney, latenessS } from './passage';
import { findCutOff, toleratedLateS } from './strike-rules';

/** A seat with its trip, as `BookingReader` reads it. */
export interface BookingRow {
  passage: Passage;
  id: string;
  state: SeatState;
  memberId: string | null;
  childId: string | null;
  name: string;
  bumped: boolean;
  promotedAt: Date | null;
  boardedAt: Date | null;
  recurringId: string | null;
  farePiastres: number;
  payer: FarePayer | null;
  strike: BookingView['strike'];
  waitlistPosition: number | null;
  paid: boolean;
  plate: string;
  driver: { name: string; displayName: string | null };
}

export const isLive = ({ state }: { state: SeatState }): boolean =>
  state === 'held' || state === 'waiting';

/** When giving this seat up starts to cost a strike. Null when, as things stand, it does not. */
export function findFreeCancelEnd(
  { passage, state, memberId, promotedAt }: BookingRow,
  now: Date,
): Date | null {
  if (state !== 'held' || memberId || latenessS(passage, now) > toleratedLateS) return null;
  const { freeCancelMin } = passage.rules;
  return findCutOff({ plannedAt: new Date(passage.board.plannedAt), freeCancelMin, promotedAt });
}

export function isLateToCancel(row: BookingRow, now: Date): boolean {
  return now > (findFreeCancelEnd(row, now) ?? now);
}

export function describeBooking(row: BookingRow, now: Date): BookingView {
  const { passage } = row;
  const isOver = passage.tripState === 'completed' || passage.tripState === 'cancelled';
  return {
    ...describeJourney(passage, isOver || !isLive(row) ? 0 : latenessS(passage, now)),
    id: row.id,
    state: row.state,
    farePiastres: row.farePiastres,
    payer: row.payer ?? 'employer',
    childId: row.childId,
    riderName: row.name,
    tripState: passage.tripState,
    waitlistPosition: row.waitlistPosition,
    bumped: row.bumped && row.state === 'waiting',
    boarded: row.boardedAt !== null,
    busHasLeft: busHasLeft(passage),
    recurringId: row.recurringId,
    freeCancelUntil: findFreeCancelEnd(row, now)?.toISOString() ?? null,
    strike: row.strike,
    paid: row.paid,
    plate: row.plate,
    driverName: shownName(row.driver),
  };
}
