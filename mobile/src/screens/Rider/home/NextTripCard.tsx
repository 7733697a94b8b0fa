import { useFormat, useText } from '@fleet/client';
import { type LocationUpdate, type RiderTrip, cairoDate } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Card, Column, Divider, Icon, PlateBadge, Row, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { RideHeadline, SignalBadge, TripBadges, useTripTitle } from '../../../trips/parts';
import { messages } from './messages';

interface NextTripCardProps {
  trip: RiderTrip;
  position: LocationUpdate | null;
}

export function NextTripCard({ trip, position }: NextTripCardProps): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const titleOf = useTripTitle();
  const navigation = useAppNavigation();
  const running = trip.state === 'started';
  const date = cairoDate(trip.ride.board.plannedAt);
  const isToday = running || date <= cairoDate(new Date());
  const open = (): void =>
    trip.ride.seatState === 'held'
      ? navigation.navigate('LiveTrip', { tripId: trip.id })
      : navigation.navigate('MyTrips');
  return (
    <Card live={running} onPress={open}>
      <Column gap={4}>
        <Row wrap gap={6}>
          <Text variant="strong" color="lines">
            {isToday ? t('todaysTrip') : `${t('nextTrip')} · ${format.day(date)}`}
          </Text>
          {running && <SignalBadge position={position} />}
          <TripBadges trip={trip} position={position} />
        </Row>
        <RideHeadline trip={trip} ride={trip.ride} position={position} />
      </Column>
      <Divider />
      <Row gap={8}>
        <Text grow variant="strong">
          {titleOf(trip)}
        </Text>
        {trip.plate ? <PlateBadge plate={trip.plate} /> : null}
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
}
