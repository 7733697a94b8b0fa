import { useEndpoint, useMe } from '@fleet/client';
import { type DriverTrip, drivingApi } from '@fleet/contracts';
import { useMemo } from 'react';
import type { Fetched } from '../../components';
import { applyQueued } from '../../driving/apply-action';
import { useOutboxEntries } from '../../outbox/app-outbox';

/** Today's and tomorrow's trips as the driver has left them, sent or not. None for a non-driver. */
export function useDriverTrips(): Fetched<DriverTrip[]> {
  const drives = useMe().roles.includes('driver');
  const { data, error, refetch } = useEndpoint(drivingApi.trips, drives ? undefined : null, {
    // Tomorrow's trips have to be on the phone before the signal goes.
    refetchInterval: 5 * 60_000,
  });
  const { entries } = useOutboxEntries();
  const trips = useMemo(() => data && applyQueued(data.trips, entries), [data, entries]);
  return { data: trips, error, refetch };
}
