import { useEndpoint, useFormat, useText } from '@fleet/client';
import { type RiderTrip, tripsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import {
  Badge,
  Button,
  Card,
  Column,
  EmptyState,
  ListPage,
  Row,
  ListHeading,
  Text,
} from '../../components';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { dueMs } from '../../trips/ride-progress';
import { messages } from './line/messages';
import { TripStateBadge, TripBadges } from '../../trips/badges';
import { useTripTitle } from '../../trips/useTripTitle';

function TripRow({ trip }: { trip: RiderTrip }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const titleOf = useTripTitle();
  const navigation = useAppNavigation();
  const { ride, lineId } = trip;
  const childId = ride.childId ?? undefined;
  const seated = ride.seatState === 'held' || ride.seatState === 'missed';

  // Without a seat there is no live view, but the line or booking can bring the seat back.
  function open(): void {
    if (seated || !lineId) navigation.navigate('LiveTrip', { tripId: trip.id, childId });
    else if (ride.isBooking) navigation.navigate('Booking', { bookingId: ride.memberRef });
    else navigation.navigate('LineDetail', { lineId, childId });
  }

  return (
    <Card compact onPress={open}>
      <Row wrap>
        <Text variant="headline" color={seated && trip.state !== 'cancelled' ? 'text' : 'hint'}>
          {format.time(new Date(dueMs(ride.board, trip)))}
        </Text>
        <Column least={150} gap={2}>
          <Text variant="strong">{titleOf(trip)}</Text>
          <Text variant="detail">{format.name(ride.board.name)}</Text>
          <Row wrap gap={6}>
            {trip.state !== 'scheduled' && <TripStateBadge trip={trip} />}
            {!seated && trip.state !== 'cancelled' && (
              <Badge
                color="warning"
                label={t(ride.seatState === 'waiting' ? 'waitlisted' : 'notRiding')}
              />
            )}
            {ride.isBooking && <Badge label={t('booked')} />}
            {childId ? <Badge color="school" label={t('child')} /> : null}
            <TripBadges trip={trip} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

export function MyTripsScreen({ navigation }: ScreenProps<'MyTrips'>): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const query = useEndpoint(tripsApi.mine);
  const trips = query.data ?? [];
  return (
    <ListPage
      title={t('myTrips')}
      query={query}
      items={trips}
      keyOf={(trip) => trip.ride.memberRef}
      renderItem={(trip, index) => (
        <Column gap={8}>
          {trip.serviceDate !== trips[index - 1]?.serviceDate && (
            <ListHeading>{format.day(trip.serviceDate)}</ListHeading>
          )}
          <TripRow trip={trip} />
        </Column>
      )}
      empty={
        <EmptyState icon="calendar-outline" title={t('noTrips')} body={t('noTripsBody')}>
          <Button small label={t('joinTitle')} onPress={() => navigation.navigate('JoinLine')} />
        </EmptyState>
      }
    />
  );
}
