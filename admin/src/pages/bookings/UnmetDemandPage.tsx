import { useEndpoint, useFormat, useText } from '@fleet/client';
import {
  cityNames,
  minuteToClock,
  seatReportsApi,
  type CityName,
  type UnmetDemandView,
} from '@fleet/contracts';
import { Group, SegmentedControl } from '@mantine/core';
import { IconMapSearch } from '@tabler/icons-react';
import { useMemo, useState, type ReactNode } from 'react';
import {
  MapView,
  Page,
  QueryTable,
  Section,
  useCityChoices,
  useUrlState,
  type MapDot,
  type MapRoute,
} from '../../kit';
import { colors } from '../../theme';
import { messages } from './messages';

const periods = ['7', '30', '90'];

const keyOf = ({ from, to }: UnmetDemandView): string =>
  [from.lat, from.lng, to.lat, to.lng].join();

/** Journeys asked for at least half as often as the busiest stand out in amber. */
function draw(
  journeys: UnmetDemandView[],
  selectedKey: string | null,
): { routes: MapRoute[]; points: MapDot[] } {
  const drawn = journeys.map((journey) => ({
    journey,
    id: keyOf(journey),
    color: journey.searches * 2 >= journeys[0].searches ? colors.warning : colors.accent,
    dimmed: selectedKey !== null && selectedKey !== keyOf(journey),
  }));
  return {
    routes: drawn.map(({ journey: { from, to }, ...look }) => ({
      ...look,
      path: [from, to],
      dashed: true,
    })),
    points: drawn.flatMap(({ journey: { from, to, searches }, ...look }): MapDot[] => [
      { ...look, lat: from.lat, lng: from.lng, kind: 'stop', label: String(searches) },
      { ...look, lat: to.lat, lng: to.lng, kind: 'site' },
    ]),
  };
}

export function UnmetDemandPage(): ReactNode {
  const t = useText(messages);
  const cities = useCityChoices();
  const format = useFormat();
  const [city, setCity] = useUrlState<CityName>('city', 'cairo', cityNames);
  const [days, setDays] = useUrlState('days', '30', periods);
  const [selectedKey, setSelectedKey] = useState<string | null>(null);
  const demand = useEndpoint(seatReportsApi.unmetDemand, { query: { city, days: Number(days) } });
  const drawing = useMemo(() => {
    const journeys = demand.data ?? [];
    return draw(journeys, journeys.map(keyOf).find((key) => key === selectedKey) ?? null);
  }, [demand.data, selectedKey]);

  const filters = (
    <Group>
      <SegmentedControl aria-label={t('city')} value={city} onChange={setCity} data={cities} />
      <SegmentedControl
        aria-label={t('period')}
        value={days}
        onChange={setDays}
        data={periods.map((value) => ({ value, label: t('lastDays', { count: Number(value) }) }))}
      />
    </Group>
  );
  return (
    <Page title={t('demand')} subtitle={t('demandHint')} actions={filters}>
      <MapView
        city={city}
        {...drawing}
        fitKey={`${city}:${days}:${demand.isSuccess}`}
        onClick={(_, hit) => setSelectedKey(hit?.id ?? null)}
      />
      <Section flush>
        <QueryTable
          query={demand}
          rowKey={keyOf}
          selectedKey={selectedKey}
          onRowClick={(journey) => setSelectedKey(keyOf(journey))}
          empty={{ icon: IconMapSearch, title: t('noDemand') }}
          columns={[
            {
              title: t('journey'),
              cell: ({ from, to }) =>
                t('stretch', { from: format.name(from.name), to: format.name(to.name) }),
            },
            { title: t('peak'), cell: ({ peakHour }) => minuteToClock(peakHour * 60) },
            { title: t('searches'), align: 'end', cell: ({ searches }) => format.number(searches) },
          ]}
        />
      </Section>
    </Page>
  );
}
