import { useEndpoint } from '@fleet/client';
import { type BookingView, bookingsApi } from '@fleet/contracts';

export const comingQuery = { when: 'coming', limit: 100 } as const;

/** Home reads these and the phone keeps them, so every pass opens offline. */
export function useComingBookings(): BookingView[] {
  return useEndpoint(bookingsApi.mine, { query: comingQuery }).data?.items ?? [];
}
