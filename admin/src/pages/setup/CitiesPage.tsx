import { useEndpoint, useFormat, useText } from '@fleet/client';
import { citiesApi, cityLabels, interestApi, serviceAreas, type CityView } from '@fleet/contracts';
import { Code, SimpleGrid, Stack, Text } from '@mantine/core';
import { useMemo, type ReactNode } from 'react';
import {
  Facts,
  Loaded,
  Ltr,
  MapView,
  Page,
  QueryTable,
  Section,
  StatusPill,
  usePaging,
} from '../../kit';
import { messages } from './operator-messages';

function CityCard({ view: { city, source, pack } }: { view: CityView }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const border = useMemo(
    () => [{ id: city, path: [...serviceAreas[city], serviceAreas[city][0]] }],
    [city],
  );
  return (
    <Section
      title={format.name(cityLabels[city])}
      actions={<StatusPill tone={pack ? 'success' : 'warning'}>{t(source)}</StatusPill>}
    >
      <Stack gap="sm">
        <MapView city={city} height={260} routes={border} />
        {pack ? (
          <Facts
            facts={[
              { label: t('sourceFile'), value: <Ltr>{pack.sourceFile}</Ltr> },
              { label: t('builtAt'), value: format.dateTime(pack.builtAt) },
              { label: t('roads'), value: format.distance(pack.roadKm * 1000) },
            ]}
          />
        ) : (
          <>
            <Text size="sm" c="dimmed">
              {t('outlineHint')}
            </Text>
            <Code block dir="ltr">
              fleet city build FILE.osm.pbf --city {city}
            </Code>
          </>
        )}
      </Stack>
    </Section>
  );
}

export function CitiesPage(): ReactNode {
  const t = useText(messages);
  const paging = usePaging();
  const cities = useEndpoint(citiesApi.list);
  const interest = useEndpoint(interestApi.list, { query: paging.query });
  return (
    <Page title={t('cities')} subtitle={t('citiesHint')}>
      <Loaded query={cities}>
        {(views) => (
          <SimpleGrid cols={{ base: 1, md: 2 }}>
            {views.map((view) => (
              <CityCard key={view.city} view={view} />
            ))}
          </SimpleGrid>
        )}
      </Loaded>
      <Section flush title={t('interest')}>
        <QueryTable
          query={interest}
          paging={paging}
          rowKey={({ place }) => place}
          empty={{ title: t('noInterest'), hint: t('noInterestHint') }}
          columns={[
            { title: t('place'), cell: ({ place }) => place },
            { title: t('people'), align: 'end', cell: ({ people }) => people },
          ]}
        />
      </Section>
    </Page>
  );
}
