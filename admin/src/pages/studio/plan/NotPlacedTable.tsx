import { useFormat, useText } from '@fleet/client';
import { notPlacedTexts, rideRange, type NotPlaced, type PlanDetail } from '@fleet/contracts';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DataTable, Section, TwoLines, usePaging } from '../../../kit';
import { planMessages } from './messages';
import type { Move } from './MoveDialog';
import { useStartPlan } from './parts';

export function NotPlacedTable({
  plan,
  onMove,
}: {
  plan: PlanDetail;
  onMove: (move: Move) => void;
}): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const paging = usePaging(5, 'unplaced');
  const { start, isPending } = useStartPlan(plan.siteId);
  const people = new Map(plan.people.map((person) => [person.id, person]));

  function why({ reason, neededRideMin = 0, nearestStopM }: NotPlaced): ReactNode {
    const nearest = nearestStopM
      ? `${t('nearestStop', { walk: format.distance(nearestStopM) })} `
      : '';
    return (
      <TwoLines
        main={format.name(notPlacedTexts[reason])}
        detail={nearest + t(`fix_${reason}`, { ride: format.duration(neededRideMin * 60) })}
      />
    );
  }
  function action({ id, reason }: NotPlaced): ReactNode {
    const person = people.get(id);
    const link = (to: string, label: string): ReactNode => (
      <Button size="xs" variant="default" component={Link} to={to}>
        {label}
      </Button>
    );
    if (!person?.home) return link('/roster?tab=addresses', t('fixPin'));
    if (reason === 'noStopInReach')
      return link(`/roster?${new URLSearchParams({ search: person.name })}`, t('fixPin'));
    if (reason === 'noVehicleLeft') return link('/plans/settings', t('settings'));
    const move: Move = {
      name: person.name,
      shiftId: person.shiftId,
      at: person.home,
      edit: { kind: 'movePerson', personId: id },
    };
    return (
      <Button
        size="xs"
        variant="default"
        disabled={plan.state !== 'ready'}
        onClick={() => onMove(move)}
      >
        {t('putOn')}
      </Button>
    );
  }
  const maxRideMin = Math.max(...plan.unplaced.map(({ neededRideMin = 0 }) => neededRideMin));
  const allowRide = maxRideMin > plan.maxRideMin && maxRideMin <= rideRange.max && (
    <Button
      variant="default"
      loading={isPending}
      onClick={() => start({ fromPlanId: plan.id, fewestChanges: plan.fewestChanges, maxRideMin })}
    >
      {t('allowRide', { ride: format.duration(maxRideMin * 60) })}
    </Button>
  );
  return (
    <Section flush title={`${t('notPlaced')} (${plan.unplaced.length})`} actions={allowRide}>
      <DataTable
        rows={plan.unplaced}
        paging={paging}
        rowKey={({ id }) => id}
        empty={{ title: t('notPlaced') }}
        columns={[
          { title: t('name'), cell: ({ id }) => <bdi>{people.get(id)?.name}</bdi> },
          { title: t('reason'), cell: why },
          { title: '', align: 'end', cell: action },
        ]}
      />
    </Section>
  );
}
