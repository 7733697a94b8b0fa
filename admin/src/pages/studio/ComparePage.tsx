import { isSearching, useEndpoint, useFormat, usePlan, useText } from '@fleet/client';
import {
  plansApi,
  type PlanDetail,
  type PlanFigures,
  type PlanSummary,
  wholePounds,
} from '@fleet/contracts';
import { Button, Select, SimpleGrid, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link, useParams } from 'react-router';
import { DataTable, Loaded, Page, Section, useUrlState } from '../../kit';
import { toneColors } from '../../theme';
import { planMessages } from './plan/messages';
import { useLimitsText } from './plan/parts';
import { PlanMap } from './plan/PlanMap';
import { SearchProgress } from './plan/SearchProgress';

export function ComparePage(): ReactNode {
  const { id = '' } = useParams();
  return <Loaded query={usePlan(id).detail}>{(plan) => <Comparison plan={plan} />}</Loaded>;
}

function Comparison({ plan }: { plan: PlanDetail }): ReactNode {
  const t = useText(planMessages);
  const limitsText = useLimitsText();
  const listed = useEndpoint(plansApi.list, {
    params: { siteId: plan.siteId },
    query: { limit: 200 },
  });
  const others = listed.data?.items.filter(({ id }) => id !== plan.id) ?? [];
  const [otherId, setOtherId] = useUrlState('with', others.at(0)?.id ?? '');
  const { detail, progress } = usePlan(otherId || null);
  const other = detail.data;
  const side = (shown: PlanDetail): ReactNode => (
    <Section
      key={shown.id}
      title={t('plan', { number: shown.number })}
      hint={limitsText(shown)}
      actions={
        <Button size="xs" variant="default" component={Link} to={`/plans/${shown.id}`}>
          {t('open')}
        </Button>
      }
    >
      <PlanMap plan={shown} lines={shown.lines} direction="toSite" height={340} />
    </Section>
  );
  const chooser = (
    <Select
      w={220}
      aria-label={t('compareWith')}
      placeholder={t('compareWith')}
      value={otherId || null}
      onChange={setOtherId}
      data={others.map(({ id, number }) => ({ value: id, label: t('plan', { number }) }))}
    />
  );
  return (
    <Page
      title={t('compare')}
      subtitle={plan.siteName}
      back={{ to: `/plans/${plan.id}`, label: t('plan', { number: plan.number }) }}
      actions={chooser}
    >
      {progress && isSearching(other) && <SearchProgress plan={progress} />}
      {other && !isSearching(other) && <Differences plans={[plan, other]} />}
      <SimpleGrid cols={{ base: 1, md: 2 }}>
        {side(plan)}
        {otherId && <Loaded query={detail}>{side}</Loaded>}
      </SimpleGrid>
    </Page>
  );
}

function Differences({ plans }: { plans: [PlanSummary, PlanSummary] }): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const [first, second] = plans.map(({ figures }) => figures);
  if (!first || !second) return null;
  const money = (piastres: number): string => format.money(wholePounds(piastres));
  // Less is better in every row.
  const rows: { label: string; key: keyof PlanFigures; show: (value: number) => string }[] = [
    { label: t('costDay'), key: 'dayPiastres', show: money },
    { label: t('costMonth'), key: 'monthPiastres', show: money },
    { label: t('costRider'), key: 'riderDayPiastres', show: money },
    { label: t('lines'), key: 'lineCount', show: format.number },
    { label: t('notPlaced'), key: 'unplaced', show: format.number },
    { label: t('longestRide'), key: 'longestRideS', show: format.duration },
    { label: t('longestWalk'), key: 'longestWalkM', show: format.distance },
  ];
  function difference({ key, show }: (typeof rows)[number]): ReactNode {
    const change = (second?.[key] ?? 0) - (first?.[key] ?? 0);
    const size = show(Math.abs(change));
    if (size === show(0))
      return (
        <Text span size="sm" c="dimmed">
          {t('same')}
        </Text>
      );
    return (
      <Text
        span
        size="sm"
        fw={700}
        c={toneColors[change < 0 ? 'success' : 'danger']}
      >{`${change < 0 ? '−' : '+'} ${size}`}</Text>
    );
  }
  return (
    <Section flush>
      <DataTable
        rows={rows}
        rowKey={({ key }) => key}
        empty={{ title: t('noLines') }}
        columns={[
          { title: t('compare'), cell: ({ label }) => label },
          {
            title: t('plan', { number: plans[0].number }),
            align: 'end',
            cell: ({ key, show }) => show(first[key]),
          },
          {
            title: t('plan', { number: plans[1].number }),
            align: 'end',
            cell: ({ key, show }) => show(second[key]),
          },
          { title: t('difference'), align: 'end', cell: difference },
        ]}
      />
    </Section>
  );
}
