import { useEndpoint, useFormat, useText } from '@fleet/client';
import { paymentsApi } from '@fleet/contracts';
import { IconCash } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  DateFilter,
  Page,
  QueryTable,
  Section,
  StatCards,
  StatusPill,
  useUrlDate,
} from '../../kit';
import { messages } from './messages';

export function DriverCashPage(): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const [date, setDate] = useUrlDate();
  const cash = useEndpoint(paymentsApi.driverCash, { query: { date } });
  const total = (key: 'collectedPiastres' | 'uncollectedPiastres'): string | undefined =>
    cash.data && format.money(cash.data.reduce((sum, driver) => sum + driver[key], 0));
  return (
    <Page
      title={t('cash')}
      subtitle={t('cashHint')}
      actions={<DateFilter label={t('day')} value={date} onChange={setDate} />}
    >
      <StatCards
        stats={[
          { label: t('cashCollected'), value: total('collectedPiastres') },
          { label: t('uncollected'), value: total('uncollectedPiastres') },
        ]}
      />
      <Section flush>
        <QueryTable
          query={cash}
          rowKey={({ driverId }) => driverId}
          empty={{ icon: IconCash, title: t('noCash') }}
          columns={[
            { title: t('driver'), cell: ({ driverName }) => driverName },
            { title: t('faresTaken'), cell: ({ fares }) => fares },
            {
              title: t('uncollected'),
              cell: ({ uncollectedPiastres: owed }) =>
                owed > 0 ? <StatusPill tone="warning">{format.money(owed)}</StatusPill> : '—',
            },
            {
              title: t('cashCollected'),
              align: 'end',
              cell: ({ collectedPiastres }) => format.money(collectedPiastres),
            },
          ]}
        />
      </Section>
    </Page>
  );
}
