import { historyMessages, useClient, useFormat, useText } from '@fleet/client';
import { type PastTrip, addServiceDays, historyApi, maxHistoryDays } from '@fleet/contracts';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Column,
  DateChooser,
  EmptyState,
  ErrorNote,
  ListPage,
  ListRow,
  Row,
  Text,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { shareFile } from '../../platform/files';
import { usePagedList } from './usePagedList';
import { serverToday } from '../../api/server-clock';
import { useTripTitle } from '../../trips/useTripTitle';

export function VehicleTripsScreen({
  route,
  navigation,
}: ScreenProps<'VehicleTrips'>): ReactElement {
  const t = useText(historyMessages);
  const format = useFormat();
  const client = useClient();
  const titleOf = useTripTitle();
  const today = serverToday();
  const [{ fromDate, toDate }, setRange] = useState({
    fromDate: addServiceDays(today, -7),
    toDate: addServiceDays(today, 1),
  });
  const query = { fromDate, toDate, vehicleId: route.params.vehicleId };
  const share = useMutation({
    mutationFn: async () => shareFile(await client.download(historyApi.export, { query })),
  });
  const lastAllowed = (from: string): string => addServiceDays(from, maxHistoryDays - 1);

  // The end follows the start, so that the range stays in order and within the limit.
  function setStart(from: string): void {
    const [, to] = [from, toDate, lastAllowed(from)].sort();
    setRange({ fromDate: from, toDate: to });
  }

  return (
    <ListPage
      {...usePagedList<PastTrip>(historyApi.list, query)}
      title={route.params.plate}
      badge={t('history')}
      actions={
        <Button
          small
          kind="secondary"
          icon="share-outline"
          label={t('export')}
          busy={share.isPending}
          onPress={() => share.mutate()}
        />
      }
      keyOf={({ id }) => id}
      renderItem={(trip) => (
        <ListRow
          title={titleOf(trip)}
          detail={[
            format.dateTime(trip.plannedStartAt),
            t(trip.state),
            trip.simulated && t('simulated'),
          ]
            .filter(Boolean)
            .join(' · ')}
          end={
            trip.state === 'completed' && (
              <Text variant="strong">{format.speed(trip.maxSpeedKmh)}</Text>
            )
          }
          onPress={() => navigation.navigate('TripReplay', { tripId: trip.id })}
        />
      )}
      empty={<EmptyState icon="time-outline" title={t('noTrips')} body={t('noTripsHint')} />}
    >
      <Row wrap>
        <Column least={190}>
          <DateChooser label={t('from')} value={fromDate} max={today} onChange={setStart} />
        </Column>
        <Column least={190}>
          <DateChooser
            label={t('to')}
            value={toDate}
            min={fromDate}
            max={lastAllowed(fromDate)}
            onChange={(to) => setRange({ fromDate, toDate: to })}
          />
        </Column>
      </Row>
      <ErrorNote error={share.error} />
    </ListPage>
  );
}
