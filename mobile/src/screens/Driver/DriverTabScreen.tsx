import { useFormat, useText, words } from '@fleet/client';
import type { DriverTrip } from '@fleet/contracts';
import type { ReactElement } from 'react';
import {
  Card,
  Column,
  EmptyState,
  ListPage,
  PlateBadge,
  Row,
  ListHeading,
  Text,
} from '../../components';
import { MenuButton } from '../../navigation/MenuButton';
import { useAppNavigation } from '../../navigation/types';
import { dueMs } from '../../trips/ride-progress';
import { messages } from './messages';
import { useDriverTrips } from './useDriverTrips';
import { TripStateBadge, TripBadges } from '../../trips/badges';
import { useTripTitle } from '../../trips/useTripTitle';
import { QueuedBadge, FailedActions } from './panel/queue';

function TripCard({ trip }: { trip: DriverTrip }): ReactElement {
  const format = useFormat();
  const word = useText(words);
  const titleOf = useTripTitle();
  const navigation = useAppNavigation();
  const { stops, state } = trip;
  const over = state === 'completed' || state === 'cancelled';
  const counts = [
    word('stops', { count: stops.length }),
    word('riders', { count: trip.passengers.length }),
  ];
  return (
    <Card
      live={state === 'started'}
      onPress={() => navigation.navigate('DriverTrip', { tripId: trip.id })}
    >
      <Row spread>
        <Text variant="heading" color={over ? 'hint' : 'text'}>
          {format.time(new Date(dueMs(stops[0], trip)))}
        </Text>
        {trip.plate && !over ? <PlateBadge plate={trip.plate} /> : null}
      </Row>
      <Column gap={0}>
        <Text variant="section">{titleOf(trip)}</Text>
        <Text color="secondary">{format.name(stops[0].name)}</Text>
      </Column>
      <Row wrap gap={6}>
        <TripStateBadge trip={trip} />
        <TripBadges trip={trip} />
        <QueuedBadge trip={trip} />
        <Text variant="detail">{counts.join(' · ')}</Text>
      </Row>
    </Card>
  );
}

export function DriverTabScreen(): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const query = useDriverTrips();
  const trips = query.data ?? [];
  return (
    <ListPage
      title={t('title')}
      menu={<MenuButton />}
      query={query}
      items={trips}
      keyOf={(trip) => trip.id}
      renderItem={(trip, index) => (
        <Column gap={8}>
          {trip.serviceDate !== trips[index - 1]?.serviceDate && (
            <ListHeading>{format.day(trip.serviceDate)}</ListHeading>
          )}
          <TripCard trip={trip} />
        </Column>
      )}
      empty={<EmptyState icon="speedometer-outline" title={t('noTrips')} body={t('noTripsBody')} />}
    >
      <FailedActions />
    </ListPage>
  );
}
