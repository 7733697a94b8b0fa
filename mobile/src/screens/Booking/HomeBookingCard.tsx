import type { ReactElement } from 'react';

/** On Home, below Today's trip: the usual commute, two taps from booked. */
export function HomeBookingCard(): ReactElement | null {
  return null;
}
