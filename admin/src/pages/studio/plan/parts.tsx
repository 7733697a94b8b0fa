import { useAction, useFormat, useText, words } from '@fleet/client';
import { directions, plansApi } from '@fleet/contracts';
import type { CreatePlanDto, Direction, PlannedLine, PlanSummary } from '@fleet/contracts';
import { SegmentedControl } from '@mantine/core';
import type { ReactNode } from 'react';
import { useNavigate } from 'react-router';
import { StatusPill, useShowError } from '../../../kit';
import { lineColor } from '../../../theme';
import { planMessages } from './messages';

export const colorOf = ({ number }: PlannedLine): string => lineColor(number - 1);

export function PlanStatePill({ plan: { state, figures } }: { plan: PlanSummary }): ReactNode {
  const t = useText(planMessages);
  if (state !== 'ready' || !figures?.approvedCount) {
    return (
      <StatusPill tone={state === 'failed' ? 'danger' : state === 'ready' ? 'info' : 'warning'}>
        {t(state)}
      </StatusPill>
    );
  }
  const { approvedCount: done, lineCount: all } = figures;
  return (
    <StatusPill tone="success">
      {done === all ? t('approved') : t('partlyApproved', { done, all })}
    </StatusPill>
  );
}

export function DirectionSwitch({
  value,
  onChange,
}: {
  value: Direction;
  onChange: (value: Direction) => void;
}): ReactNode {
  const word = useText(words);
  return (
    <SegmentedControl
      value={value}
      onChange={(to) => onChange(to as Direction)}
      data={directions.map((way) => ({ value: way, label: word(way) }))}
    />
  );
}

export function useLimitsText(): (plan: PlanSummary) => string {
  const t = useText(planMessages);
  const format = useFormat();
  return ({ maxWalkM, maxRideMin }) =>
    t('limits', { walk: format.distance(maxWalkM), ride: format.duration(maxRideMin * 60) });
}

/** Starts a plan and opens it, or the page that `pathOf` names. */
export function useStartPlan(siteId: string): {
  start(body: CreatePlanDto, pathOf?: (id: string) => string): void;
  isPending: boolean;
} {
  const navigate = useNavigate();
  const { mutate, isPending } = useAction(plansApi.create, {
    onError: useShowError(),
    refreshes: ['/plans/sites'],
  });
  return {
    isPending,
    start: (body, pathOf = (id) => `/plans/${id}`) =>
      mutate({ params: { siteId }, body }, { onSuccess: ({ id }) => void navigate(pathOf(id)) }),
  };
}
