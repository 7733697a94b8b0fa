import { useEndpoint, useFormat, useText } from '@fleet/client';
import {
  incidentKinds,
  reportsApi,
  reportTables,
  type Figures,
  type MonthQuery,
} from '@fleet/contracts';
import { Button, Menu, Select, Stack, Tabs } from '@mantine/core';
import { IconChartBar, IconDownload } from '@tabler/icons-react';
import { Fragment, type ReactNode } from 'react';
import {
  EmptyState,
  Loaded,
  MonthSwitch,
  Page,
  Section,
  StatCards,
  useDownload,
  useUrlMonth,
  useUrlState,
} from '../../kit';
import { countLost, DayChart } from './DayChart';
import { IncidentsTable } from './IncidentsTable';
import { PerformanceTable, ReplanHints, StatementTable } from './line-tables';
import { messages } from './messages';

const tabs = ['overview', 'statement', ...incidentKinds] as const;

function ExportMenu({ query }: { query: MonthQuery }): ReactNode {
  const t = useText(messages);
  const { language } = useFormat();
  const { download, isPending } = useDownload();
  return (
    <Menu>
      <Menu.Target>
        <Button loading={isPending} leftSection={<IconDownload size={16} />}>
          {t('export')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {(['xlsx', 'csv'] as const).map((format, index) => (
          <Fragment key={format}>
            {index > 0 && <Menu.Divider />}
            {reportTables.map((table) => (
              <Menu.Item
                key={table}
                rightSection={<small>{t(format)}</small>}
                onClick={() =>
                  download(reportsApi.export, { query: { ...query, table, format, language } })
                }
              >
                {t(table)}
              </Menu.Item>
            ))}
          </Fragment>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}

function Headline({ total }: { total: Figures }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const percent = (share: number | null): string => (share === null ? '—' : format.percent(share));
  return (
    <StatCards
      stats={[
        {
          label: t('punctuality'),
          value: percent(total.punctuality),
          hint: t('punctualityHint', { onTime: total.onTime, timed: total.timed }),
        },
        {
          label: t('occupancy'),
          value: percent(total.occupancy),
          hint: t('boardings', { count: total.boarded }),
        },
        {
          label: t('noShows'),
          value: percent(total.noShowShare),
          hint: t('noShowCount', { count: total.noShows }),
        },
        {
          label: t('tripsRun'),
          value: format.number(total.run),
          hint: t('ofDue', { due: total.run + countLost(total) }),
        },
      ]}
    />
  );
}

export function ReportsPage(): ReactNode {
  const t = useText(messages);
  const [month, setMonth] = useUrlMonth();
  const [tab, setTab] = useUrlState('tab', 'overview', tabs);
  const [lineId, setLineId] = useUrlState('line', '');
  const query = { month: `${month}-01`, ...(lineId && { lineId }) };
  const report = useEndpoint(reportsApi.month, { query });
  const everyLine =
    useEndpoint(reportsApi.month, { query: { month: query.month } }).data?.lines ?? [];
  const choices = [...new Map(everyLine.map((line) => [line.lineId, line.name]))].map(
    ([value, label]) => ({ value, label }),
  );

  return (
    <Page
      title={t('reports')}
      subtitle={t('reportsHint')}
      actions={
        <>
          <Select
            w={190}
            searchable
            aria-label={t('line')}
            allowDeselect={false}
            data={[{ value: '', label: t('allLines') }, ...choices]}
            value={lineId}
            onChange={setLineId}
          />
          <MonthSwitch month={month} onChange={setMonth} />
          <ExportMenu query={query} />
        </>
      }
    >
      <Loaded query={report}>
        {(data) =>
          data.lines.length === 0 ? (
            <Section>
              <EmptyState icon={IconChartBar} title={t('noTrips')} hint={t('noTripsHint')} />
            </Section>
          ) : (
            <>
              <Headline total={data.total} />
              <Tabs
                value={tab}
                onChange={(value) => setTab(value as typeof tab)}
                keepMounted={false}
              >
                <Tabs.List mb="md">
                  {tabs.map((name) => (
                    <Tabs.Tab key={name} value={name}>
                      {t(name)}
                    </Tabs.Tab>
                  ))}
                </Tabs.List>
                <Tabs.Panel value="overview">
                  <Stack>
                    <DayChart month={month} report={data} />
                    <ReplanHints lines={data.lines} />
                    <PerformanceTable lines={data.lines} />
                  </Stack>
                </Tabs.Panel>
                <Tabs.Panel value="statement">
                  <StatementTable report={data} />
                </Tabs.Panel>
                {incidentKinds.map((kind) => (
                  <Tabs.Panel key={kind} value={kind}>
                    <IncidentsTable query={query} kind={kind} />
                  </Tabs.Panel>
                ))}
              </Tabs>
            </>
          )
        }
      </Loaded>
    </Page>
  );
}
