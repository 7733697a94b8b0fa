import { useFormat, useText } from '@fleet/client';
import { seatDifferences, type PlanDetail, type Sitting } from '@fleet/contracts';
import { useMemo, type ReactNode } from 'react';
import { DataTable, Section, StatusPill, TwoLines, usePaging } from '../../../kit';
import { planMessages } from './messages';

const WORST_FIRST = ['noSeat', 'line', 'stop', 'time'];

export function AffectedTable({
  plan: { people, before, lines },
}: {
  plan: PlanDetail;
}): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const paging = usePaging(5, 'affected');
  const { names, seated, differences } = useMemo(() => {
    const names = new Map(people.map(({ id, name }) => [id, name]));
    const seated = before.filter(({ personId }) => names.has(personId));
    const differences = seatDifferences(seated, lines).sort(
      (a, b) => WORST_FIRST.indexOf(a.change) - WORST_FIRST.indexOf(b.change),
    );
    return { names, seated, differences };
  }, [people, before, lines]);
  const moved = differences.filter(({ change }) => change !== 'time').length;
  const sitting = ({ stop, time }: Sitting, lineName: string): ReactNode => (
    <TwoLines
      main={format.name(stop.name)}
      detail={
        <>
          {time} · <bdi>{lineName}</bdi>
        </>
      }
    />
  );
  return (
    <Section
      flush
      title={t('affected')}
      hint={t('affectedHint', { share: format.percent(1 - moved / (seated.length || 1)) })}
    >
      <DataTable
        rows={differences}
        paging={paging}
        rowKey={(row) => row.before.personId}
        empty={{ title: t('nobodyAffected') }}
        columns={[
          { title: t('name'), cell: (row) => <bdi>{names.get(row.before.personId)}</bdi> },
          {
            title: t('change'),
            cell: ({ change }) => (
              <StatusPill
                tone={change === 'noSeat' ? 'danger' : change === 'time' ? 'neutral' : 'warning'}
              >
                {t(`change_${change}`)}
              </StatusPill>
            ),
          },
          { title: t('now'), cell: (row) => sitting(row.before, row.before.lineName) },
          {
            title: t('after'),
            cell: ({ after }) =>
              after ? sitting(after, t('line', { number: after.lineName })) : '—',
          },
        ]}
      />
    </Section>
  );
}
