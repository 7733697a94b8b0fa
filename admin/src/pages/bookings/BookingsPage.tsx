import { useEndpoint, useText } from '@fleet/client';
import { linesApi } from '@fleet/contracts';
import { Button, Group, Select } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { IconArmchair } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import {
  DateFilter,
  EmptyState,
  Loaded,
  Page,
  Section,
  StatusPill,
  useUrlDate,
  useUrlState,
} from '../../kit';
import { bookingMessages } from '../lines/booking-messages';
import { BookingSettings } from './BookingSettings';
import { LineLoad } from './LineLoad';
import { messages } from './messages';

const running = { status: 'active', limit: 100 } as const;

export function BookingsPage(): ReactNode {
  const t = useText(messages);
  const rule = useText(bookingMessages);
  const [editing, setEditing] = useState(false);
  const lines = useEndpoint(linesApi.list, { query: running });
  const [lineId, setLineId] = useUrlState('line', lines.data?.items[0]?.id ?? '');
  const line = useEndpoint(linesApi.get, lineId ? { params: { id: lineId } } : null).data;
  const [fromDate, setFromDate] = useUrlDate();

  // An operator has more lines than one page holds, so typing asks the server.
  const [typed, setTyped] = useState('');
  const [search] = useDebouncedValue(typed === line?.name ? '' : typed.slice(0, 80), 250);
  const found = useEndpoint(linesApi.list, search ? { query: { ...running, search } } : null).data;
  const choices = new Map(
    [line ?? [], (found ?? lines.data)?.items ?? []].flat().map(({ id, name }) => [id, name]),
  );

  const filters = (
    <Group align="flex-end">
      <Select
        searchable
        w={260}
        label={t('line')}
        allowDeselect={false}
        data={[...choices].map(([value, label]) => ({ value, label }))}
        value={lineId}
        onChange={setLineId}
        onSearchChange={setTyped}
      />
      <DateFilter label={t('weekFrom')} value={fromDate} onChange={setFromDate} />
      {line?.isOwner && <Button onClick={() => setEditing(true)}>{t('settings')}</Button>}
    </Group>
  );
  const audience = line?.booking.audience;
  const badge = audience && (
    <StatusPill tone={audience === 'closed' ? 'neutral' : 'success'}>
      {rule('audience')}: {rule(audience)}
    </StatusPill>
  );
  return (
    <Page
      badge={badge}
      title={t('bookings')}
      subtitle={t('bookingsHint')}
      actions={lineId && filters}
    >
      <Loaded query={lines}>
        {() =>
          lineId ? (
            <>
              {line && editing && <BookingSettings line={line} onClose={() => setEditing(false)} />}
              <LineLoad lineId={lineId} fromDate={fromDate} />
            </>
          ) : (
            <Section>
              <EmptyState
                icon={IconArmchair}
                title={t('noLines')}
                hint={t('noLinesHint')}
                action={
                  <Button component={Link} to="/lines" variant="default">
                    {t('openLines')}
                  </Button>
                }
              />
            </Section>
          )
        }
      </Loaded>
    </Page>
  );
}
