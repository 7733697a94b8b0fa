import { historyMessages, useEndpoint, useFormat, useReplay, useText } from '@fleet/client';
import { historyApi, type TripReplay } from '@fleet/contracts';
import { Button, Group, Slider, Text } from '@mantine/core';
import { useMemo, type ReactNode } from 'react';
import { useParams } from 'react-router';
import {
  DataTable,
  joinDetails,
  Loaded,
  MapView,
  Page,
  Section,
  StatCards,
  StatusPill,
} from '../../kit';

const statusTones = {
  pending: 'neutral',
  picked_up: 'info',
  no_show: 'danger',
  dropped: 'success',
} as const;

function ReplayMap({ trip }: { trip: TripReplay }): ReactNode {
  const t = useText(historyMessages);
  const format = useFormat();
  const { id, city, points, path, stops } = trip;
  const { point, index, isPlaying, seek, toggle } = useReplay(points);
  const routes = useMemo(
    () => [points.length ? { id: 'track', path: points } : { id: 'plan', path, dashed: true }],
    [points, path],
  );
  const stopPoints = useMemo(
    () =>
      stops.map(({ stopId, lat, lng, name }) => ({
        id: stopId,
        lat,
        lng,
        kind: 'stop' as const,
        label: format.name(name),
      })),
    [stops, format],
  );
  return (
    <Section title={t('replay')} hint={point ? undefined : t('noPoints')}>
      <MapView
        city={city}
        height={400}
        routes={routes}
        points={stopPoints}
        vehicles={point ? [{ ...point, id }] : []}
      />
      {point && (
        <Group mt="md">
          <Button onClick={toggle}>{t(isPlaying ? 'pause' : 'play')}</Button>
          <Slider
            flex={1}
            max={points.length - 1}
            value={index}
            onChange={seek}
            label={null}
            thumbLabel={t('time')}
          />
          <Text fw={700} w={170}>
            {joinDetails([format.time(point.at), format.speed(point.speedKmh ?? 0)])}
          </Text>
        </Group>
      )}
    </Section>
  );
}

function Details({ trip }: { trip: TripReplay }): ReactNode {
  const t = useText(historyMessages);
  const format = useFormat();
  const timeOf = (at: string | null): string => (at ? format.time(at) : '—');
  return (
    <>
      <StatCards
        stats={[
          { label: t('maxSpeed'), value: format.speed(trip.maxSpeedKmh) },
          { label: t('distance'), value: format.distance(trip.distanceM) },
          { label: t('start'), value: timeOf(trip.startedAt) },
          { label: t('end'), value: timeOf(trip.endedAt) },
        ]}
      />
      <ReplayMap trip={trip} />
      <Section flush title={t('pickups')}>
        <DataTable
          rows={trip.passengers}
          empty={{ title: t('noPassengers') }}
          rowKey={({ memberRef }) => memberRef}
          columns={[
            { title: t('passenger'), cell: ({ name }) => name ?? t('unnamed') },
            { title: t('stop'), cell: ({ fromOrder }) => format.name(trip.stops[fromOrder].name) },
            {
              title: t('state'),
              cell: ({ status }) => <StatusPill tone={statusTones[status]}>{t(status)}</StatusPill>,
            },
            { title: t('time'), cell: ({ statusAt }) => timeOf(statusAt) },
          ]}
        />
      </Section>
    </>
  );
}

export function ReplayPage(): ReactNode {
  const t = useText(historyMessages);
  const format = useFormat();
  const { id = '' } = useParams();
  const query = useEndpoint(historyApi.replay, { params: { id } });
  const trip = query.data;
  const facts = trip && [
    format.day(trip.serviceDate),
    t(trip.state),
    trip.plate,
    trip.driverName,
    trip.simulated && t('simulated'),
  ];
  return (
    <Page
      title={trip?.name ?? t('trip')}
      subtitle={facts && joinDetails(facts)}
      back={{ to: '/history', label: t('history') }}
    >
      <Loaded query={query}>{(loaded) => <Details trip={loaded} />}</Loaded>
    </Page>
  );
}
