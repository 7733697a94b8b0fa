import { isSearching, useAction, useFormat, usePlan, useText } from '@fleet/client';
import {
  notPlacedTexts,
  pathOfRun,
  plansApi,
  savingShare,
  wholePounds,
  type PlanDetail,
} from '@fleet/contracts';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  Callout,
  Card,
  CityMap,
  EmptyState,
  ErrorNote,
  ListPage,
  ValueRow,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { ApproveDialog } from './ApproveDialog';
import { messages } from './messages';
import { ProposedLine } from './ProposedLine';

const unplacedShown = 10;

export function CompanyPlanScreen({ route }: ScreenProps<'CompanyPlan'>): ReactElement {
  const t = useText(messages);
  const { planId: id } = route.params;
  const { detail } = usePlan(id);
  const plan = detail.data;
  const stop = useAction(plansApi.stop);
  const [opened, setOpened] = useState<number | null>(null);
  const [isApproving, setApproving] = useState(false);
  const footer = isSearching(plan) ? (
    <Button
      kind="secondary"
      label={t('stopSearch')}
      busy={stop.isPending || plan?.stopping}
      onPress={() => stop.mutate({ params: { id } })}
    />
  ) : (
    plan?.lines.some(({ approved }) => !approved) && (
      <Button label={t('approveAll')} onPress={() => setApproving(true)} />
    )
  );
  return (
    <ListPage
      title={t('proposedLines')}
      subtitle={plan && `${t('plan', { number: plan.number })} · ${plan.siteName}`}
      footer={footer}
      query={detail}
      items={plan?.lines.map((line) => ({ plan, line, isOpen: line.number === opened }))}
      keyOf={({ line }) => String(line.number)}
      renderItem={(item) => (
        <ProposedLine {...item} onPress={() => setOpened(item.isOpen ? null : item.line.number)} />
      )}
      empty={
        !isSearching(plan) && (
          <EmptyState
            icon="bus-outline"
            title={t(plan?.state === 'failed' ? 'failedHint' : 'noLines')}
          />
        )
      }
    >
      {isSearching(plan) && (
        <Callout color="lines" icon="hourglass-outline" text={t('searching')} />
      )}
      <ErrorNote error={stop.error} />
      {plan && <Overview plan={plan} />}
      {plan && isApproving && <ApproveDialog plan={plan} onClose={() => setApproving(false)} />}
    </ListPage>
  );
}

function Overview({ plan }: { plan: PlanDetail }): ReactElement | null {
  const t = useText(messages);
  const format = useFormat();
  const { figures, lines, unplaced, people, site, siteName } = plan;
  const routes = useMemo(
    () =>
      lines.map(({ number, toSite, approved }) => ({
        id: String(number),
        path: pathOfRun(toSite),
        dashed: !approved,
      })),
    [lines],
  );
  if (!figures) return null;
  const saving = savingShare(figures, plan.clustering);
  return (
    <>
      <CityMap
        height={220}
        routes={routes}
        pins={[{ ...site, id: 'site', icon: 'business', label: siteName }]}
      />
      {plan.estimated && <Callout text={t('estimated')} />}
      <Card>
        <ValueRow label={t('costDay')} value={format.money(wholePounds(figures.dayPiastres))} />
        {saving !== null && <ValueRow label={t('saving')} value={format.percent(saving)} />}
        <ValueRow
          label={t('placed')}
          value={t('ofAll', { placed: figures.placed, all: people.length })}
        />
        <ValueRow label={t('longestWalk')} value={format.distance(figures.longestWalkM)} />
        <ValueRow label={t('longestRide')} value={format.duration(figures.longestRideS)} />
      </Card>
      {unplaced.length > 0 && (
        <Card title={`${t('notPlaced')} (${unplaced.length})`}>
          {unplaced.slice(0, unplacedShown).map(({ id, reason }) => (
            <ValueRow
              key={id}
              label={people.find((person) => person.id === id)?.name ?? ''}
              value={format.name(notPlacedTexts[reason])}
            />
          ))}
        </Card>
      )}
    </>
  );
}
