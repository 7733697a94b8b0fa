import { useFormat, useMe, useText } from '@fleet/client';
import type { LineFigures, MonthReport } from '@fleet/contracts';
import { Button, Group, Progress, Stack, Text, Tooltip } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import {
  DataTable,
  joinDetails,
  RowLink,
  Section,
  TwoLines,
  usePaging,
  type Column,
} from '../../kit';
import { countLost } from './DayChart';
import { messages } from './messages';

const HINTS_SHOWN = 5;

const keyOf = ({ lineId, partnerName, ratePiastres }: LineFigures): string =>
  `${lineId} ${partnerName} ${ratePiastres}`;

function LineCell({ line }: { line: LineFigures }): ReactNode {
  const { roles } = useMe();
  const others = [
    !roles.includes('companyAdmin') && line.companyName,
    !roles.includes('partner') && line.partnerName,
  ];
  return (
    <TwoLines
      main={<RowLink to={`/lines/${line.lineId}`}>{line.name}</RowLink>}
      detail={joinDetails(others)}
    />
  );
}

/** `goodFrom` is a percentage, compared with the figure as it is shown. */
function ShareBar({ share, goodFrom }: { share: number | null; goodFrom: number }): ReactNode {
  const format = useFormat();
  if (share === null) return '—';
  return (
    <Group gap="xs" wrap="nowrap">
      <Text size="sm" w={40}>
        {format.percent(share)}
      </Text>
      <Progress
        aria-hidden
        w={80}
        size="sm"
        value={share * 100}
        color={Math.round(share * 100) >= goodFrom ? 'green.5' : 'yellow.5'}
      />
    </Group>
  );
}

export function ReplanHints({ lines }: { lines: LineFigures[] }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const mayPlan = useMe().roles.includes('companyAdmin');
  const halfEmpty = lines
    .filter(({ suggestsReplan }) => suggestsReplan)
    .sort((a, b) => (a.occupancy ?? 0) - (b.occupancy ?? 0));
  if (halfEmpty.length === 0) return null;
  return (
    <Section
      title={t('halfEmpty')}
      hint={t('halfEmptyHint')}
      actions={
        mayPlan && (
          <Button component={Link} to="/plans" size="xs">
            {t('replan')}
          </Button>
        )
      }
    >
      <Stack gap="xs">
        {halfEmpty.slice(0, HINTS_SHOWN).map((line) => (
          <TwoLines
            key={keyOf(line)}
            main={line.name}
            detail={t('halfEmptyLine', {
              share: format.percent(line.occupancy ?? 0),
              most: line.mostBoarded,
              seats: line.seats,
            })}
          />
        ))}
        {halfEmpty.length > HINTS_SHOWN && (
          <Text size="sm" c="dimmed">
            {t('halfEmptyMore', { total: halfEmpty.length, shown: HINTS_SHOWN })}
          </Text>
        )}
      </Stack>
    </Section>
  );
}

/** A row for each line, named in the first column. */
function LineTable({
  lines,
  columns,
}: {
  lines: LineFigures[];
  columns: Column<LineFigures>[];
}): ReactNode {
  const t = useText(messages);
  return (
    <DataTable
      rows={lines}
      paging={usePaging()}
      rowKey={keyOf}
      empty={{ title: t('noTrips') }}
      columns={[{ title: t('line'), cell: (line) => <LineCell line={line} /> }, ...columns]}
    />
  );
}

export function PerformanceTable({ lines }: { lines: LineFigures[] }): ReactNode {
  const t = useText(messages);
  return (
    <Section flush>
      <LineTable
        lines={lines}
        columns={[
          {
            title: t('punctuality'),
            cell: ({ punctuality }) => <ShareBar share={punctuality} goodFrom={90} />,
          },
          {
            title: t('occupancy'),
            cell: ({ occupancy }) => <ShareBar share={occupancy} goodFrom={70} />,
          },
          { title: t('noShows'), align: 'end', cell: ({ noShows }) => noShows },
          { title: t('tripsRun'), align: 'end', cell: ({ run }) => run },
        ]}
      />
    </Section>
  );
}

export function StatementTable({ report: { lines, total } }: { report: MonthReport }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const renderLost = (line: LineFigures): ReactNode => {
    const { cancelled, notRun, cutShort } = line;
    return (
      countLost(line) && (
        <Tooltip label={t('lostDetail', { cancelled, notRun, cutShort })}>
          <Text component="span" tabIndex={0} size="sm" c="red.4" td="underline dotted">
            {countLost(line)}
          </Text>
        </Tooltip>
      )
    );
  };
  return (
    <Section
      flush
      title={t('total', { amount: format.money(total.amountPiastres) })}
      hint={t('statementHint')}
    >
      <LineTable
        lines={lines}
        columns={[
          ...(['planned', 'extra', 'upcoming'] as const).map((key) => ({
            title: t(key),
            align: 'end' as const,
            cell: (line: LineFigures) => line[key],
          })),
          { title: t('lost'), align: 'end', cell: renderLost },
          { title: t('run'), align: 'end', cell: ({ run }) => run },
          {
            title: t('rate'),
            align: 'end',
            cell: ({ ratePiastres }) => (ratePiastres === null ? '—' : format.money(ratePiastres)),
          },
          {
            title: t('amount'),
            align: 'end',
            cell: ({ amountPiastres }) => <TwoLines main={format.money(amountPiastres)} />,
          },
        ]}
      />
    </Section>
  );
}
