import { useEndpoint, useFormat, useMe, useRoom, useText, words } from '@fleet/client';
import {
  cityLabels,
  fleetRoom,
  paymentStateLabels,
  requestsApi,
  requestStateLabels,
  type RequestView,
} from '@fleet/contracts';
import { SegmentedControl } from '@mantine/core';
import { IconCar } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  joinDetails,
  kitMessages,
  Page,
  QueryTable,
  Section,
  StatusPill,
  TwoLines,
  usePaging,
  useUrlState,
} from '../../kit';
import { messages } from './request-messages';
import { RequestActions } from './RequestActions';

const tabs = ['open', 'ended'] as const;

const tones = {
  submitted: 'warning',
  quoted: 'neutral',
  confirmed: 'warning',
  assigned: 'info',
  in_progress: 'success',
  completed: 'success',
  cancelled: 'danger',
  expired: 'neutral',
} as const;

function Price({ state, payment, pricePiastres, estimatePiastres }: RequestView): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  return (
    <TwoLines
      main={format.money(payment?.amountPiastres ?? pricePiastres ?? estimatePiastres)}
      detail={joinDetails([
        pricePiastres ? null : t('estimate'),
        payment && state === 'cancelled' ? t('fee') : null,
        payment && format.name(paymentStateLabels[payment.state]),
      ])}
    />
  );
}

export function RequestsPage(): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const word = useText(words);
  const format = useFormat();
  const { roles, partnerId } = useMe();
  const paging = usePaging();
  const [tab, setTab] = useUrlState('show', 'open', tabs);
  const requests = useEndpoint(requestsApi.queue, {
    query: { ...paging.query, open: tab === 'open' },
  });
  useRoom(partnerId && roles.includes('partner') ? fleetRoom(partnerId) : null);
  return (
    <Page
      title={t('title')}
      subtitle={t(roles.includes('operator') ? 'operatorHint' : 'partnerHint')}
      actions={
        <SegmentedControl
          value={tab}
          onChange={(value) => setTab(value as typeof tab)}
          data={tabs.map((value) => ({ value, label: t(value) }))}
        />
      }
    >
      <Section flush>
        <QueryTable
          query={requests}
          paging={paging}
          rowKey={({ id }) => id}
          empty={{ icon: IconCar, title: t('none'), hint: t('noneHint') }}
          columns={[
            {
              title: t('when'),
              cell: ({ when, riderName, city }) => (
                <TwoLines
                  main={format.dateTime(when)}
                  detail={joinDetails([riderName, format.name(cityLabels[city])])}
                />
              ),
            },
            {
              title: t('route'),
              cell: ({ pickup, dropoff, distanceM }) => (
                <TwoLines
                  main={dropoff.label}
                  detail={joinDetails([
                    t('from', { place: pickup.label }),
                    format.distance(distanceM),
                  ])}
                />
              ),
            },
            {
              title: t('category'),
              cell: ({ category, passengers, cargoNote }) => (
                <TwoLines
                  main={word(category)}
                  detail={joinDetails([
                    passengers ? word('riders', { count: passengers }) : null,
                    cargoNote,
                  ])}
                />
              ),
            },
            { title: t('price'), cell: (request) => <Price {...request} /> },
            {
              title: kit('status'),
              cell: ({ state, partnerName, trip }) => (
                <TwoLines
                  main={
                    <StatusPill tone={tones[state]}>
                      {format.name(requestStateLabels[state])}
                    </StatusPill>
                  }
                  detail={joinDetails([partnerName, trip?.driverName])}
                />
              ),
            },
            { title: '', align: 'end', cell: (request) => <RequestActions request={request} /> },
          ]}
        />
      </Section>
    </Page>
  );
}
