import { useEndpoint, useMe, useText } from '@fleet/client';
import { linesApi, lineStatuses, type LineListing } from '@fleet/contracts';
import { Button, Group, Progress, SegmentedControl, Stack, Text } from '@mantine/core';
import { IconRouteSquare } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link, useNavigate } from 'react-router';
import {
  AddButton,
  joinDetails,
  kitMessages,
  Ltr,
  Page,
  Plate,
  QueryTable,
  RowLink,
  Section,
  StatusPill,
  TwoLines,
  useSearchedList,
  useUrlState,
} from '../../kit';
import { LineNextStep } from './LineNextStep';
import { LineStatusPill } from './LineStatusPill';
import { messages } from './messages';

const filters = ['current', ...lineStatuses] as const;

function SeatsCell({ line: { members, seats, applicants } }: { line: LineListing }): ReactNode {
  const t = useText(messages);
  return (
    <Stack gap={4} align="flex-start">
      <Text size="sm">
        <Ltr>
          {members} / {seats}
        </Ltr>
      </Text>
      <Progress aria-hidden w={72} size="xs" color="blue.5" value={(100 * members) / seats} />
      {applicants > 0 && (
        <StatusPill tone="warning">{t('waiting', { count: applicants })}</StatusPill>
      )}
    </Stack>
  );
}

function CrewCell({ line }: { line: LineListing }): ReactNode {
  if (line.status === 'proposed')
    return (
      <Group gap="xs">
        <LineNextStep line={line} size="xs" />
      </Group>
    );
  return (
    <TwoLines main={line.plate ? <Plate>{line.plate}</Plate> : '—'} detail={line.driverName} />
  );
}

export function LinesPage(): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const navigate = useNavigate();
  const me = useMe();
  const { query, paging, searchBox, empty } = useSearchedList();
  const [filter, setFilter] = useUrlState('status', 'current', filters);
  const lines = useEndpoint(linesApi.list, {
    query: { ...query, status: filter === 'current' ? undefined : filter },
  });
  const role = me.managedCompanyId
    ? 'companyAdmin'
    : me.roles.includes('partner')
      ? 'partner'
      : 'operator';
  const noLines = {
    icon: IconRouteSquare,
    title: t('noLines'),
    hint: t(`${role}Empty`),
    action: role === 'companyAdmin' && (
      <Button component={Link} to="/roster" variant="default">
        {t('importStaff')}
      </Button>
    ),
  };

  return (
    <Page
      title={t('lines')}
      subtitle={t('linesHint')}
      actions={
        role !== 'operator' && (
          <AddButton onClick={() => navigate('/lines/new')}>{t('drawLine')}</AddButton>
        )
      }
    >
      <Section
        flush
        actions={
          <>
            {searchBox}
            <SegmentedControl
              value={filter}
              onChange={setFilter}
              data={filters.map((value) => ({ value, label: t(value) }))}
            />
          </>
        }
      >
        <QueryTable
          query={lines}
          paging={paging}
          rowKey={({ id }) => id}
          onRowClick={({ id }) => navigate(`/lines/${id}`)}
          empty={empty(
            filter === 'current' ? noLines : { icon: IconRouteSquare, title: t('noneHere') },
          )}
          columns={[
            {
              title: t('line'),
              cell: (line) => (
                <TwoLines
                  main={<RowLink to={`/lines/${line.id}`}>{line.name}</RowLink>}
                  detail={joinDetails([
                    t(line.kind),
                    !me.managedCompanyId && line.companyName,
                    !line.isPartner && line.partnerName,
                  ])}
                />
              ),
            },
            { title: t('leaves'), cell: ({ departTime }) => departTime ?? '—' },
            { title: t('seats'), cell: (line) => <SeatsCell line={line} /> },
            { title: kit('status'), cell: (line) => <LineStatusPill line={line} /> },
            { title: t('crew'), cell: (line) => <CrewCell line={line} /> },
          ]}
        />
      </Section>
    </Page>
  );
}
