import { historyMessages, useEndpoint, useFormat, useReplay, useText } from '@fleet/client';
import { type TripReplay, historyApi } from '@fleet/contracts';
import { type ReactElement, useMemo } from 'react';
import {
  Badge,
  Button,
  Card,
  CityMap,
  ListRow,
  Loaded,
  Page,
  Row,
  Text,
  ValueRow,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { useTripTitle } from '../../trips/useTripTitle';

const statusColors = {
  pending: 'secondary',
  picked_up: 'lines',
  no_show: 'dangerText',
  dropped: 'success',
} as const;

function ReplayMap({ trip }: { trip: TripReplay }): ReactElement {
  const t = useText(historyMessages);
  const format = useFormat();
  const { points, path, stops } = trip;
  const { point, isPlaying, toggle } = useReplay(points);
  const drawn = useMemo(
    () => ({
      routes: [points.length ? { id: 'track', path: points } : { id: 'plan', path, dashed: true }],
      stops: stops.map((stop) => ({ ...stop, id: stop.stopId })),
    }),
    [points, path, stops],
  );
  return (
    <>
      <CityMap height={260} {...drawn} vehicle={point} />
      {point ? (
        <Row spread>
          <Button
            small
            icon={isPlaying ? 'pause' : 'play'}
            label={t(isPlaying ? 'pause' : 'play')}
            onPress={toggle}
          />
          <Text variant="strong">{`${format.time(point.at)} · ${format.speed(point.speedKmh ?? 0)}`}</Text>
        </Row>
      ) : (
        <Text color="secondary">{t('noPoints')}</Text>
      )}
    </>
  );
}

function Details({ trip }: { trip: TripReplay }): ReactElement {
  const t = useText(historyMessages);
  const format = useFormat();
  const timeOf = (at: string | null): string => (at ? format.time(at) : '—');
  return (
    <>
      <ReplayMap trip={trip} />
      <Card>
        <ValueRow label={t('maxSpeed')} value={format.speed(trip.maxSpeedKmh)} />
        <ValueRow label={t('distance')} value={format.distance(trip.distanceM)} />
        <ValueRow label={t('start')} value={timeOf(trip.startedAt)} />
        <ValueRow label={t('end')} value={timeOf(trip.endedAt)} />
        <ValueRow label={t('driver')} value={trip.driverName ?? '—'} />
      </Card>
      <Card title={t('pickups')}>
        {trip.passengers.length === 0 && <Text color="secondary">{t('noPassengers')}</Text>}
        {trip.passengers.map(({ memberRef, name, fromOrder, status, statusAt }) => (
          <ListRow
            key={memberRef}
            bare
            title={name ?? t('unnamed')}
            detail={`${format.name(trip.stops[fromOrder].name)} · ${timeOf(statusAt)}`}
            end={<Badge color={statusColors[status]} label={t(status)} />}
          />
        ))}
      </Card>
    </>
  );
}

export function TripReplayScreen({ route }: ScreenProps<'TripReplay'>): ReactElement {
  const t = useText(historyMessages);
  const format = useFormat();
  const titleOf = useTripTitle();
  const query = useEndpoint(historyApi.replay, { params: { id: route.params.tripId } });
  const trip = query.data;
  return (
    <Page
      title={trip ? titleOf(trip) : t('trip')}
      subtitle={trip && `${format.day(trip.serviceDate)} · ${t(trip.state)}`}
      badge={t(trip?.simulated ? 'simulated' : 'replay')}
    >
      <Loaded query={query}>{(loaded) => <Details trip={loaded} />}</Loaded>
    </Page>
  );
}
