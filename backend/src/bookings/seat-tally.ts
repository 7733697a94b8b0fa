import type { TripLoadView } from '@fleet/contracts';
import type { Seat } from '../generated/prisma/client';

type Tallied = Pick<
  Seat,
  'id' | 'state' | 'fromOrder' | 'toOrder' | 'memberId' | 'payer' | 'farePiastres' | 'boardedAt'
>;

type Tally = Pick<
  TripLoadView,
  | 'taken'
  | 'members'
  | 'bookings'
  | 'refilled'
  | 'employerDuePiastres'
  | 'cashDuePiastres'
  | 'cashCollectedPiastres'
>;

const sumFares = (seats: Tallied[]): number =>
  seats.reduce((sum, seat) => sum + seat.farePiastres, 0);

/** One trip's figures for its owner. */
export function tallySeats(
  seats: Tallied[],
  {
    stretches,
    capacity,
    paidSeatIds,
  }: { stretches: number; capacity: number; paidSeatIds: Set<string> },
): Tally {
  const countByStretch = (some: Tallied[]): number[] =>
    Array.from(
      { length: stretches },
      (_, stretch) =>
        some.filter(({ fromOrder, toOrder }) => fromOrder <= stretch && stretch < toOrder).length,
    );
  const held = seats.filter(({ state }) => state === 'held');
  const members = held.filter(({ memberId }) => memberId).length;
  const skipped = seats.filter(({ state }) => state === 'skipped');
  const riding = seats.filter(({ state, boardedAt }) => state === 'held' || boardedAt);
  const paid = seats.filter(({ id }) => paidSeatIds.has(id));
  return {
    taken: countByStretch(held),
    members,
    bookings: held.length - members,
    // How many of those who skipped would no longer fit if they all came back.
    refilled: Math.max(0, Math.max(...countByStretch([...held, ...skipped])) - capacity),
    employerDuePiastres: sumFares(riding.filter(({ payer }) => payer === 'employer')),
    cashDuePiastres: sumFares(
      riding.filter(({ id, payer }) => payer === 'rider' && !paidSeatIds.has(id)),
    ),
    cashCollectedPiastres: sumFares(paid),
  };
}
