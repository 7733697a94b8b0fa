import { historyMessages, useEndpoint, useFormat, useMe, useText, words } from '@fleet/client';
import {
  addServiceDays,
  historyApi,
  maxHistoryDays,
  serviceDaysBetween,
  vehiclesApi,
} from '@fleet/contracts';
import { Button, Group, Select, type SelectProps } from '@mantine/core';
import { IconDownload } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import {
  DateFilter,
  joinDetails,
  Page,
  Plate,
  QueryTable,
  RowLink,
  Section,
  StatusPill,
  TwoLines,
  useAllPages,
  useDownload,
  usePaging,
  useUrlDate,
  useUrlState,
} from '../../kit';

const stateTones = {
  scheduled: 'warning',
  started: 'info',
  completed: 'success',
  cancelled: 'neutral',
} as const;

function VehicleFilter(props: Pick<SelectProps, 'value' | 'onChange'>): ReactNode {
  const t = useText(historyMessages);
  return (
    <Select
      searchable
      clearable
      label={t('vehicle')}
      placeholder={t('allVehicles')}
      data={useAllPages(vehiclesApi.list).data?.map(({ id, plate }) => ({
        value: id,
        label: plate,
      }))}
      {...props}
    />
  );
}

export function HistoryPage(): ReactNode {
  const t = useText(historyMessages);
  const word = useText(words);
  const format = useFormat();
  const navigate = useNavigate();
  const paging = usePaging();
  const { download, isPending } = useDownload();
  const [fromDate, setFromDate] = useUrlDate('from', 7);
  const [toDate, setToDate] = useUrlDate('to');
  const [vehicleId, setVehicleId] = useUrlState('vehicle', '');
  const isPartner = useMe().roles.includes('partner');
  // The other end follows, so that the period stays in order and within the limit.
  const isAllowed = (from: string, to: string): boolean =>
    from <= to && serviceDaysBetween(from, to) < maxHistoryDays;
  const changeFrom = (date: string): void => {
    setFromDate(date);
    if (!isAllowed(date, toDate))
      setToDate(date > toDate ? date : addServiceDays(date, maxHistoryDays - 1));
  };
  const changeTo = (date: string): void => {
    setToDate(date);
    if (!isAllowed(fromDate, date))
      setFromDate(date < fromDate ? date : addServiceDays(date, 1 - maxHistoryDays));
  };
  const filter = { fromDate, toDate, vehicleId };
  const trips = useEndpoint(historyApi.list, { query: { ...filter, ...paging.query } });
  return (
    <Page
      title={t('history')}
      subtitle={t('historyHint')}
      actions={
        <Button
          variant="default"
          loading={isPending}
          leftSection={<IconDownload size={18} />}
          onClick={() => download(historyApi.export, { query: filter })}
        >
          {t('export')}
        </Button>
      }
    >
      <Group align="flex-end">
        <DateFilter label={t('from')} value={fromDate} onChange={changeFrom} />
        <DateFilter label={t('to')} value={toDate} onChange={changeTo} />
        {isPartner && <VehicleFilter value={vehicleId || null} onChange={setVehicleId} />}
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
              cell: ({ id, name, direction, simulated }) => (
                <TwoLines
                  main={<RowLink to={`/history/${id}`}>{name}</RowLink>}
                  detail={joinDetails([direction && word(direction), simulated && t('simulated')])}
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
