import { carShareWords, useEndpoint, useFormat, useText } from '@fleet/client';
import { carShareApi, type CarShareGroupView } from '@fleet/contracts';
import { Button } from '@mantine/core';
import { IconFriends } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import {
  joinDetails,
  Page,
  Plate,
  QueryTable,
  Section,
  StatCards,
  StatusPill,
  TwoLines,
  usePaging,
} from '../../kit';
import { KmCostDialog, VehicleButton } from './carshare-actions';
import { messages } from './carshare-messages';

function Vehicle({ vehicle }: Pick<CarShareGroupView, 'vehicle'>): ReactNode {
  const word = useText(carShareWords);
  if (!vehicle) return <StatusPill tone="warning">{word('noVehicle')}</StatusPill>;
  if (vehicle.kind === 'member') return word('ownCar', { name: vehicle.ownerName });
  return <TwoLines main={<Plate>{vehicle.plate}</Plate>} detail={vehicle.model} />;
}

export function CarSharePage(): ReactNode {
  const t = useText(messages);
  const word = useText(carShareWords);
  const format = useFormat();
  const paging = usePaging();
  const groups = useEndpoint(carShareApi.groups, { query: paging.query });
  const [pricing, setPricing] = useState(false);
  const { data } = groups;
  return (
    <Page
      title={word('title')}
      subtitle={t('hint')}
      actions={
        <Button variant="default" disabled={!data} onClick={() => setPricing(true)}>
          {t('setRate')}
        </Button>
      }
    >
      {data && (
        <StatCards
          stats={[
            { label: t('groups'), value: format.number(data.total) },
            { label: t('unmatched'), value: format.number(data.unmatched) },
            {
              label: t('rate'),
              value: format.money(data.kmPiastres),
              hint: data.exampleRate ? t('exampleRate') : undefined,
            },
          ]}
        />
      )}
      <Section flush>
        <QueryTable
          query={groups}
          paging={paging}
          rowKey={({ id }) => id}
          empty={{ icon: IconFriends, title: word('noGroups'), hint: t('noneHint') }}
          columns={[
            {
              title: t('members'),
              cell: ({ members, officeName }) => (
                <TwoLines main={joinDetails(members.map(({ name }) => name))} detail={officeName} />
              ),
            },
            { title: word('vehicle'), cell: ({ vehicle }) => <Vehicle vehicle={vehicle} /> },
            {
              title: t('saving'),
              cell: ({ saving }) => (
                <TwoLines
                  main={format.money(saving.monthPiastres)}
                  detail={format.percent(saving.share)}
                />
              ),
            },
            { title: '', align: 'end', cell: (group) => <VehicleButton group={group} /> },
          ]}
        />
      </Section>
      {data && pricing && (
        <KmCostDialog kmPiastres={data.kmPiastres} onClose={() => setPricing(false)} />
      )}
    </Page>
  );
}
