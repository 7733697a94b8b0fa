import { useEndpoint, useText } from '@fleet/client';
import { rosterApi } from '@fleet/contracts';
import { Grid, UnstyledButton } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { QueryTable, Section, TwoLines, usePaging } from '../../../kit';
import type { StudioSite } from '../SitePage';
import { rosterMessages } from './messages';
import { PinEditor, PinPill } from './PinEditor';

/** The doubtful pins, worst first. Saving one takes it off the list and opens the next. */
export function AddressReview({ site }: { site: StudioSite }): ReactNode {
  const t = useText(rosterMessages);
  const paging = usePaging(8);
  const [chosenId, setChosenId] = useState<string | null>(null);
  const doubtful = useEndpoint(rosterApi.list, {
    params: { siteId: site.id },
    query: { filter: 'doubtful', ...paging.query },
  });
  const person =
    doubtful.data?.items.find(({ id }) => id === chosenId) ?? doubtful.data?.items.at(0);
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: person ? 5 : 12 }}>
        <Section flush>
          <QueryTable
            query={doubtful}
            paging={paging}
            rowKey={({ id }) => id}
            selectedKey={person?.id}
            onRowClick={({ id }) => setChosenId(id)}
            empty={{ title: t('allChecked'), hint: t('allCheckedHint') }}
            columns={[
              {
                title: t('address'),
                cell: ({ id, name, address }) => (
                  <UnstyledButton ta="start" onClick={() => setChosenId(id)}>
                    <TwoLines main={name} detail={<bdi>{address}</bdi>} />
                  </UnstyledButton>
                ),
              },
              {
                title: t('pin'),
                align: 'end',
                cell: ({ pinSource }) => <PinPill source={pinSource} />,
              },
            ]}
          />
        </Section>
      </Grid.Col>
      {person && (
        <Grid.Col span={{ base: 12, md: 7 }}>
          <Section>
            <PinEditor site={site} person={person} />
          </Section>
        </Grid.Col>
      )}
    </Grid>
  );
}
