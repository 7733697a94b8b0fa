import { isSearching, useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { plansApi, wholePounds, type PlanSummary, rosterApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge, Button, ErrorNote, Text, ListRow, Loaded, ListHeading } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { messages } from './messages';

export function SitePlans({ siteId }: { siteId: string }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const navigation = useAppNavigation();
  const params = { siteId };
  const open = ({ id }: PlanSummary): void => navigation.navigate('CompanyPlan', { planId: id });
  const plans = useEndpoint(
    plansApi.list,
    { params, query: { limit: 5 } },
    {
      refetchInterval: ({ state }) => (state.data?.items.some(isSearching) ? 2000 : false),
    },
  );
  const fewestChanges = Boolean(
    useEndpoint(plansApi.joiners, { params, query: { limit: 1 } }).data?.runningLines,
  );
  const isRosterEmpty = useEndpoint(rosterApi.summary, { params }).data?.people === 0;
  const create = useAction(plansApi.create, { onSuccess: open });

  function row(plan: PlanSummary): ReactElement {
    const { id, number, state, figures } = plan;
    const isApproved = Boolean(figures?.approvedCount);
    return (
      <ListRow
        key={id}
        title={t('plan', { number })}
        detail={
          figures
            ? t('planFigures', {
                count: figures.lineCount,
                cost: format.money(wholePounds(figures.dayPiastres)),
              })
            : undefined
        }
        end={
          <Badge
            label={t(isApproved ? 'approved' : state)}
            color={isApproved ? 'success' : state === 'failed' ? 'danger' : 'lines'}
          />
        }
        onPress={() => open(plan)}
      />
    );
  }
  return (
    <>
      <ListHeading>{t('proposedLines')}</ListHeading>
      <Loaded query={plans}>{({ items }) => items.map(row)}</Loaded>
      {isRosterEmpty && <Text color="secondary">{t('importFirst')}</Text>}
      <ErrorNote error={create.error} />
      <Button
        label={t(fewestChanges ? 'replan' : 'planLines')}
        busy={create.isPending}
        disabled={isRosterEmpty}
        onPress={() => create.mutate({ params, body: { fewestChanges } })}
      />
    </>
  );
}
