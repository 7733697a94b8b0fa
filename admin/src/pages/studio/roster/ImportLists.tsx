import { useFormat, useText } from '@fleet/client';
import { rowProblemTexts, type ImportPreview, type PreviewPerson } from '@fleet/contracts';
import { Checkbox, Group, Tabs, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { DataTable, Section, StatusPill, TwoLines, usePaging, type Column } from '../../../kit';
import { importMessages } from './import-messages';

const lists = ['problems', 'missing', 'changed', 'added', 'duplicates'] as const;

interface Props {
  preview: ImportPreview;
  removeIds: string[];
  onRemove: (ids: string[]) => void;
}

/** The file's rows by what saving would do to them, the most pressing kind first. */
export function ImportLists({ preview, removeIds, onRemove }: Props): ReactNode {
  const t = useText(importMessages);
  const format = useFormat();
  const paging = usePaging(8, 'rows');
  const [chosen, setChosen] = useState<string | null>(null);
  const filled = lists.filter((name) => preview[name].length > 0);
  const shown = filled.find((name) => name === chosen) ?? filled.at(0);
  if (!shown) return null;

  const row: Column<{ row: number }> = { title: t('row'), width: 70, cell: (item) => item.row };
  const name: Column<PreviewPerson> = {
    title: t('name'),
    cell: (item) => <TwoLines main={item.name} detail={item.staffNo} />,
  };
  const address: Column<PreviewPerson> = {
    title: t('address'),
    cell: (item) => <bdi>{item.address}</bdi>,
  };
  const table = <Row,>(rows: Row[], columns: Column<NoInfer<Row>>[]): ReactNode => (
    <DataTable
      rows={rows}
      columns={columns}
      paging={paging}
      rowKey={(item) => JSON.stringify(item)}
      empty={{ title: t('none') }}
    />
  );
  const tables: Record<typeof shown, () => ReactNode> = {
    added: () => table(preview.added, [row, name, address]),
    duplicates: () =>
      table(preview.duplicates, [
        row,
        name,
        { title: t('details'), cell: (item) => t('sameAs', { row: item.sameAsRow }) },
      ]),
    problems: () =>
      table(preview.problems, [
        row,
        {
          title: t('details'),
          cell: ({ cause, value }) => (
            <TwoLines main={format.name(rowProblemTexts[cause])} detail={<bdi>{value}</bdi>} />
          ),
        },
        {
          title: '',
          align: 'end',
          cell: ({ skipped }) => (
            <StatusPill tone={skipped ? 'danger' : 'warning'}>
              {t(skipped ? 'skipped' : 'kept')}
            </StatusPill>
          ),
        },
      ]),
    changed: () =>
      table(preview.changed, [
        row,
        name,
        {
          title: t('details'),
          cell: ({ changes }) =>
            changes.map(({ field, before, after }) => (
              <Group key={field} gap="xs">
                <Text size="sm" c="dimmed">
                  {t(field)}
                </Text>
                <Text component="del" size="sm" c="dimmed">
                  <bdi>{before}</bdi>
                </Text>
                <Text size="sm">
                  <bdi>{after}</bdi>
                </Text>
              </Group>
            )),
        },
      ]),
    missing: () => (
      <>
        <Group justify="space-between" p="md">
          <Text size="sm" c="dimmed">
            {t('missingHint')}
          </Text>
          <Checkbox
            label={t('allLeft')}
            checked={removeIds.length === preview.missing.length}
            onChange={({ currentTarget }) =>
              onRemove(currentTarget.checked ? preview.missing.map(({ id }) => id) : [])
            }
          />
        </Group>
        {table(preview.missing, [
          name,
          address,
          {
            title: t('hasLeft'),
            width: 110,
            cell: (person) => (
              <Checkbox
                aria-label={`${t('hasLeft')}: ${person.name}`}
                checked={removeIds.includes(person.id)}
                onChange={({ currentTarget }) =>
                  onRemove(
                    currentTarget.checked
                      ? [...removeIds, person.id]
                      : removeIds.filter((id) => id !== person.id),
                  )
                }
              />
            ),
          },
        ])}
      </>
    ),
  };
  return (
    <Section flush>
      <Tabs value={shown} onChange={setChosen}>
        <Tabs.List px="xs" pt="xs">
          {filled.map((list) => (
            <Tabs.Tab key={list} value={list}>{`${t(list)} (${preview[list].length})`}</Tabs.Tab>
          ))}
        </Tabs.List>
        <Tabs.Panel value={shown}>{tables[shown]()}</Tabs.Panel>
      </Tabs>
    </Section>
  );
}
