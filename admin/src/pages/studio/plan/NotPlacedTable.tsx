import { useFormat, useText } from '@fleet/client';
import { notPlacedTexts, type NotPlaced, type PlanDetail } from '@fleet/contracts';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { DataTable, Section, TwoLines, usePaging } from '../../../kit';
import { planMessages } from './messages';
import type { Move } from './MoveDialog';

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
  function action({ id }: NotPlaced): ReactNode {
    const person = people.get(id);
    if (!person?.home)
      return (
        <Button size="xs" variant="default" component={Link} to="/roster?tab=addresses">
          {t('fixPin')}
        </Button>
      );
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
  return (
    <Section flush title={`${t('notPlaced')} (${plan.unplaced.length})`}>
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
