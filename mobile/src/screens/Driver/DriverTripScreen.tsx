import { useClient, useRoom, useServerEvent, useText } from '@fleet/client';
import { drivingApi, pickupEvent, tripRoom } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { EmptyState, Loaded, Page } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';
import { DriverPanel } from './panel/DriverPanel';
import { useDriverTrips } from './useDriverTrips';

export function DriverTripScreen({ route }: ScreenProps<'DriverTrip'>): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const { tripId } = route.params;
  const query = useDriverTrips();
  const trip = query.data?.find(({ id }) => id === tripId);

  useRoom(tripRoom(tripId));
  // A dispatcher can mark too.
  useServerEvent(pickupEvent, ({ memberRef, status }) => {
    const shown = trip?.passengers.find((passenger) => passenger.memberRef === memberRef);
    if (shown && shown.status !== status) client.refetch([drivingApi.trips.path]);
  });

  if (trip) return <DriverPanel trip={trip} />;
  return (
    <Page title={t('trip')}>
      <Loaded query={query}>
        {() => <EmptyState icon="swap-horizontal" title={t('gone')} body={t('goneBody')} />}
      </Loaded>
    </Page>
  );
}
