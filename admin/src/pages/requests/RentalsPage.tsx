import { useEndpoint, useFormat, useMe, useText, words } from '@fleet/client';
import { rentalsApi, rentalStateLabels } from '@fleet/contracts';
import { IconKey } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import {
  AddButton,
  joinDetails,
  kitMessages,
  Page,
  QueryTable,
  Section,
  StatusPill,
  TwoLines,
  usePaging,
} from '../../kit';
import { NewRentalDialog, RentalActions } from './rental-actions';
import { messages } from './rental-messages';

const tones = {
  submitted: 'warning',
  offered: 'info',
  accepted: 'success',
  declined: 'neutral',
} as const;

export function RentalsPage(): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const word = useText(words);
  const format = useFormat();
  const isOperator = useMe().roles.includes('operator');
  const paging = usePaging();
  const rentals = useEndpoint(isOperator ? rentalsApi.queue : rentalsApi.list, {
    query: paging.query,
  });
  const [asking, setAsking] = useState(false);
  return (
    <Page
      title={t('title')}
      subtitle={t('hint')}
      actions={!isOperator && <AddButton onClick={() => setAsking(true)}>{t('ask')}</AddButton>}
    >
      <Section flush>
        <QueryTable
          query={rentals}
          paging={paging}
          rowKey={({ id }) => id}
          empty={{
            icon: IconKey,
            title: t('none'),
            hint: t(isOperator ? 'operatorNone' : 'companyNone'),
          }}
          columns={[
            {
              title: t('category'),
              cell: ({ category, count, companyName }) => (
                <TwoLines
                  main={`${word(category)} × ${count}`}
                  detail={isOperator && companyName}
                />
              ),
            },
            { title: t('startDate'), cell: ({ startDate }) => format.date(startDate) },
            { title: t('months'), cell: ({ months }) => months },
            {
              title: t('monthly'),
              cell: ({ offer }) =>
                offer ? (
                  <TwoLines
                    main={format.money(offer.monthPiastres)}
                    detail={joinDetails([
                      t('total', { total: format.money(offer.totalPiastres) }),
                      offer.note,
                    ])}
                  />
                ) : (
                  '—'
                ),
            },
            {
              title: kit('status'),
              cell: ({ state }) => (
                <StatusPill tone={tones[state]}>{format.name(rentalStateLabels[state])}</StatusPill>
              ),
            },
            { title: '', align: 'end', cell: (rental) => <RentalActions rental={rental} /> },
          ]}
        />
      </Section>
      {asking && <NewRentalDialog onClose={() => setAsking(false)} />}
    </Page>
  );
}
