import { isSearching, useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  cairoDate,
  plansApi,
  rosterApi,
  savingShare,
  type PlanSummary,
  wholePounds,
} from '@fleet/contracts';
import { Alert, Anchor, Button, Group } from '@mantine/core';
import { IconAdjustments, IconRoute } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import {
  DateFilter,
  Page,
  QueryTable,
  RowMenu,
  Section,
  TwoLines,
  useConfirm,
  usePaging,
} from '../../kit';
import { planMessages } from './plan/messages';
import { PlanStatePill, useLimitsText, useStartPlan } from './plan/parts';
import { SitePage, type StudioSite } from './SitePage';

export function PlansPage(): ReactNode {
  const t = useText(planMessages);
  return (
    <SitePage title={t('plans')}>
      {(site, picker) => <Plans site={site} picker={picker} />}
    </SitePage>
  );
}

function Plans({ site, picker }: { site: StudioSite; picker: ReactNode }): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const navigate = useNavigate();
  const confirm = useConfirm();
  const paging = usePaging();
  const limitsText = useLimitsText();
  const params = { siteId: site.id };
  const plans = useEndpoint(
    plansApi.list,
    { params, query: paging.query },
    {
      refetchInterval: ({ state }) => (state.data?.items.some(isSearching) ? 1500 : false),
    },
  );
  const roster = useEndpoint(rosterApi.summary, { params }).data;
  const hasPeople = roster?.people !== 0;
  const today = cairoDate(new Date());
  const [forDate, setForDate] = useState(today);
  const hasLines = Boolean(
    useEndpoint(plansApi.joiners, { params, query: { limit: 1 } }).data?.runningLines,
  );
  const isExample = useEndpoint(plansApi.settings, { params }).data?.isExample;
  const { start, isPending } = useStartPlan(site.id);
  const remove = useAction(plansApi.remove);

  const askToRemove = ({ id, number }: PlanSummary): void =>
    confirm({
      title: t('plan', { number }),
      body: t('removeBody'),
      confirmLabel: t('remove'),
      danger: true,
      onConfirm: () => remove.mutateAsync({ params: { id } }),
    });
  const actions = (
    <>
      {picker}
      <Button
        component={Link}
        to="/plans/settings"
        variant="default"
        leftSection={<IconAdjustments size={16} />}
      >
        {t('settings')}
      </Button>
      <Button
        variant={hasLines ? 'default' : 'filled'}
        disabled={!hasPeople}
        loading={isPending}
        leftSection={<IconRoute size={16} />}
        onClick={() => start({ forDate })}
      >
        {t(hasLines ? 'planAfresh' : 'planLines')}
      </Button>
      {hasLines && (
        <Button loading={isPending} onClick={() => start({ forDate, fewestChanges: true })}>
          {t('fewestChanges')}
        </Button>
      )}
    </>
  );
  return (
    <Page title={t('plans')} subtitle={`${site.name} · ${t('plansHint')}`} actions={actions}>
      {isExample && <Alert color="blue">{t('exampleRates')}</Alert>}
      {roster && roster.leaving > 0 && (
        <Alert color="blue">
          <Group justify="space-between">
            {t('leaving', { count: roster.leaving })}
            <DateFilter
              aria-label={t('forDate')}
              min={today}
              value={forDate}
              onChange={setForDate}
            />
          </Group>
        </Alert>
      )}
      <Section flush>
        <QueryTable
          query={plans}
          paging={paging}
          rowKey={({ id }) => id}
          onRowClick={({ id }) => void navigate(`/plans/${id}`)}
          empty={{
            title: t('noPlans'),
            hint: t(hasPeople ? 'noPlansHint' : 'noRosterHint'),
            action: !hasPeople && (
              <Button component={Link} to="/roster">
                {t('toRoster')}
              </Button>
            ),
          }}
          columns={[
            {
              title: t('plans'),
              cell: (plan) => (
                <TwoLines
                  main={
                    <Anchor component={Link} inherit to={`/plans/${plan.id}`}>
                      {t('plan', { number: plan.number })}
                    </Anchor>
                  }
                  detail={[
                    format.dateTime(plan.createdAt),
                    limitsText(plan),
                    plan.fewestChanges && t('keptLines'),
                  ]
                    .filter(Boolean)
                    .join(' · ')}
                />
              ),
            },
            { title: t('state'), cell: (plan) => <PlanStatePill plan={plan} /> },
            { title: t('lines'), align: 'end', cell: ({ figures }) => figures?.lineCount ?? '—' },
            {
              title: t('notPlaced'),
              align: 'end',
              cell: ({ figures }) => figures?.unplaced ?? '—',
            },
            {
              title: t('costDay'),
              align: 'end',
              cell: ({ figures }) =>
                figures ? format.money(wholePounds(figures.dayPiastres)) : '—',
            },
            {
              title: t('saving'),
              align: 'end',
              cell: ({ figures, clustering }) => {
                const share = figures && savingShare(figures, clustering);
                return share === null ? '—' : format.percent(share);
              },
            },
            {
              title: '',
              align: 'end',
              cell: (plan) => (
                <RowMenu
                  name={t('plan', { number: plan.number })}
                  actions={[
                    {
                      label: t('compareWith'),
                      onClick: () => void navigate(`/plans/${plan.id}/compare`),
                    },
                    !plan.figures?.approvedCount && {
                      label: t('remove'),
                      danger: true,
                      onClick: () => askToRemove(plan),
                    },
                  ]}
                />
              ),
            },
          ]}
        />
      </Section>
    </Page>
  );
}
