import { useEndpoint, useFormat, useText } from '@fleet/client';
import { auditApi, type AuditView } from '@fleet/contracts';
import { Text } from '@mantine/core';
import { IconHistory } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { joinDetails, Page, QueryTable, Section, TwoLines, usePaging } from '../../kit';
import { describeDetails } from './audit-details';
import { messages } from './operator-messages';

function subjectOf({ details }: AuditView): string | undefined {
  return [details.name, details.line, details.plate, details.organisation].find(
    (value) => typeof value === 'string',
  );
}

export function AuditPage(): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const paging = usePaging();
  const entries = useEndpoint(auditApi.list, { query: paging.query });
  return (
    <Page title={t('audit')} subtitle={t('auditHint')}>
      <Section flush>
        <QueryTable
          query={entries}
          paging={paging}
          rowKey={({ id }) => id}
          empty={{ icon: IconHistory, title: t('noAudit') }}
          columns={[
            { title: t('when'), cell: ({ at }) => format.dateTime(at) },
            {
              title: t('what'),
              cell: (entry) => (
                <TwoLines main={format.name(entry.label)} detail={subjectOf(entry)} />
              ),
            },
            {
              title: t('who'),
              cell: ({ actorName }) =>
                actorName ?? (
                  <Text size="sm" c="dimmed">
                    {t('system')}
                  </Text>
                ),
            },
            {
              title: t('details'),
              cell: (entry) => joinDetails(describeDetails(entry, format)) || '—',
            },
          ]}
        />
      </Section>
    </Page>
  );
}
