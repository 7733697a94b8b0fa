import { useText } from '@fleet/client';
import { type ReactElement, useEffect } from 'react';
import { Loaded, Page } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useLiveTrip } from '../../trips/useLiveTrip';
import { useDriverTrips } from '../Driver/useDriverTrips';
import { LiveTripView } from './live/LiveTripView';
import { messages } from './live/messages';

export function LiveTripScreen({ route, navigation }: ScreenProps<'LiveTrip'>): ReactElement {
  const t = useText(messages);
  const { tripId, childId } = route.params;
  const query = useLiveTrip(tripId);
  const drivesIt = useDriverTrips().data?.some((trip) => trip.id === tripId);

  // A notice about a trip leads here, also for its driver.
  useEffect(() => {
    if (drivesIt) navigation.replace('DriverTrip', { tripId });
  }, [drivesIt, navigation, tripId]);

  if (query.data) return <LiveTripView trip={query.data} childId={childId} />;
  return (
    <Page title={t('title')}>
      <Loaded query={query}>{() => null}</Loaded>
    </Page>
  );
}
