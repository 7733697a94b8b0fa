import { historyMessages, useEndpoint, useFormat, useMe, useText, words } from '@fleet/client';
import { addServiceDays, cairoDate, historyApi, vehiclesApi } from '@fleet/contracts';
import { Button, Group, Select, TextInput } from '@mantine/core';
import { IconDownload } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { useNavigate } from 'react-router';
import {
  Page,
  Plate,
  QueryTable,
  Section,
  StatusPill,
  TwoLines,
  useDownload,
  usePaging,
  useUrlState,
} from '../../kit';

const stateTones = {
  scheduled: 'warning',
  started: 'info',
  completed: 'success',
  cancelled: 'neutral',
} as const;

export function HistoryPage(): ReactNode {
  const t = useText(historyMessages);
  const word = useText(words);
  const format = useFormat();
  const navigate = useNavigate();
  const paging = usePaging();
  const { download } = useDownload();
  const [today] = useState(() => cairoDate(new Date()));
  const [fromDate, setFromDate] = useUrlState('from', addServiceDays(today, -7));
  const [toDate, setToDate] = useUrlState('to', today);
  const [vehicleId, setVehicleId] = useUrlState('vehicle', '');
  const vehicles = useEndpoint(
    vehiclesApi.list,
    useMe().roles.includes('partner') ? { query: { limit: 200 } } : null,
  ).data;
  const filter = { fromDate, toDate, vehicleId };
  const trips = useEndpoint(historyApi.list, { query: { ...filter, ...paging.query } });
  return (
    <Page
      title={t('history')}
      subtitle={t('historyHint')}
      actions={
        <Button
          variant="default"
          leftSection={<IconDownload size={18} />}
          onClick={() => download(historyApi.export, { query: filter })}
        >
          {t('export')}
        </Button>
      }
    >
      <Group align="flex-end">
        <TextInput
          type="date"
          label={t('from')}
          value={fromDate}
          onChange={({ target }) => setFromDate(target.value || null)}
        />
        <TextInput
          type="date"
          label={t('to')}
          value={toDate}
          onChange={({ target }) => setToDate(target.value || null)}
        />
        {vehicles && (
          <Select
            searchable
            clearable
            label={t('vehicle')}
            placeholder={t('allVehicles')}
            data={vehicles.items.map(({ id, plate }) => ({ value: id, label: plate }))}
            value={vehicleId || null}
            onChange={setVehicleId}
          />
        )}
      </Group>
      <Section flush>
        <QueryTable
          query={trips}
          paging={paging}
          rowKey={({ id }) => id}
          onRowClick={({ id }) => void navigate(`/history/${id}`)}
          empty={{ title: t('noTrips'), hint: t('noTripsHint') }}
          columns={[
            {
              title: t('trip'),
              cell: ({ name, direction, simulated }) => (
                <TwoLines
                  main={name}
                  detail={[direction && word(direction), simulated && t('simulated')]
                    .filter(Boolean)
                    .join(' · ')}
                />
              ),
            },
            {
              title: t('start'),
              cell: (trip) => format.dateTime(trip.startedAt ?? trip.plannedStartAt),
            },
            { title: t('vehicle'), cell: ({ plate }) => plate && <Plate>{plate}</Plate> },
            { title: t('driver'), cell: ({ driverName }) => driverName ?? '—' },
            {
              title: t('distance'),
              cell: (trip) => (trip.endedAt ? format.distance(trip.distanceM) : '—'),
            },
            {
              title: t('maxSpeed'),
              cell: (trip) => (trip.endedAt ? format.speed(trip.maxSpeedKmh) : '—'),
            },
            {
              title: t('state'),
              cell: ({ state }) => <StatusPill tone={stateTones[state]}>{t(state)}</StatusPill>,
            },
          ]}
        />
      </Section>
    </Page>
  );
}
