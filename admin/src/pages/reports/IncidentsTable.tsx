import { useEndpoint, useFormat, useText } from '@fleet/client';
import {
  reportsApi,
  type IncidentKind,
  type MonthQuery,
  type RiderIncident,
} from '@fleet/contracts';
import { IconCircleCheck } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { QueryTable, Section, StatusPill, TwoLines, usePaging } from '../../kit';
import { messages } from './messages';

export function IncidentsTable({
  query,
  kind,
}: {
  query: MonthQuery;
  kind: IncidentKind;
}): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const paging = usePaging();
  const incidents = useEndpoint(reportsApi.incidents, {
    query: { ...query, ...paging.query, kind },
  });
  const renderCause = ({ cause, lateS }: RiderIncident): ReactNode =>
    cause === 'late' ? (
      <StatusPill tone="warning">{t('lateBy', { time: format.duration(lateS ?? 0) })}</StatusPill>
    ) : (
      <StatusPill tone="danger">{t(cause)}</StatusPill>
    );
  return (
    <Section flush>
      <QueryTable
        query={incidents}
        paging={paging}
        rowKey={({ seatId }) => seatId}
        empty={{ icon: IconCircleCheck, title: t(`${kind}Empty`) }}
        columns={[
          { title: t('day'), cell: ({ date }) => format.day(date) },
          {
            title: t('person'),
            cell: ({ name, staffNumber }) => <TwoLines main={name || '—'} detail={staffNumber} />,
          },
          { title: t('line'), cell: ({ lineName }) => lineName },
          { title: t('plannedAt'), cell: ({ plannedAt }) => format.time(plannedAt) },
          { title: t('what'), cell: renderCause },
        ]}
      />
    </Section>
  );
}
