import { useFormat, useText } from '@fleet/client';
import { type LocationUpdate, type RiderTrip, cairoDate } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Card, Column, Divider, Icon, PlateBadge, Row, Text } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { messages } from './messages';
import { serverToday } from '../../../api/server-clock';
import { SignalBadge, TripBadges } from '../../../trips/badges';
import { RideHeadline } from '../../../trips/RideHeadline';
import { useTripTitle } from '../../../trips/useTripTitle';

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
  const isToday = date <= serverToday() || running;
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
        <Row grow wrap gap={8}>
          <Column least={110}>
            <Text variant="strong" numberOfLines={2}>
              {titleOf(trip)}
            </Text>
          </Column>
          {trip.plate ? <PlateBadge plate={trip.plate} /> : null}
        </Row>
        <Icon name="chevron-forward" size={18} color="secondary" />
      </Row>
    </Card>
  );
}
