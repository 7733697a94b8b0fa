import { useText } from '@fleet/client';
import type { Page } from '@fleet/contracts';
import { Group, Pagination, Table, Text, VisuallyHidden } from '@mantine/core';
import { useEffect, type ReactNode } from 'react';
import { colors } from '../theme';
import { wrapClassOf } from './labels';
import { kitMessages } from './messages';
import { EmptyState, Loaded, type EmptyStateProps, type Loadable } from './states';
import type { Paging } from './url-state';

export interface Column<Row> {
  /** Empty for a column of buttons. */
  title: ReactNode;
  cell: (row: Row) => ReactNode;
  align?: 'end';
  width?: number;
}

interface TableProps<Row> {
  columns: Column<Row>[];
  rowKey: (row: Row) => string;
  empty: EmptyStateProps;
  /** A shortcut for the mouse. Put a link or button in the row too, for the keyboard. */
  onRowClick?: (row: Row) => void;
  selectedKey?: string | null;
  paging?: Paging;
}

function Pager({
  paging: { page, query, setPage },
  total,
}: {
  paging: Paging;
  total: number;
}): ReactNode {
  const t = useText(kitMessages);
  const pages = Math.max(1, Math.ceil(total / query.limit));
  useEffect(() => {
    if (page > pages) setPage(pages);
  }, [page, pages, setPage]);
  if (pages === 1) return null;
  return (
    <Group
      justify="space-between"
      px="lg"
      py="sm"
      style={{ borderTop: `1px solid ${colors.border}` }}
    >
      <Text size="sm" c="dimmed">
        {t('range', {
          first: query.offset + 1,
          last: Math.min(total, query.offset + query.limit),
          total,
        })}
      </Text>
      <Pagination
        size="sm"
        total={pages}
        value={page}
        onChange={setPage}
        getControlProps={(control) => ({
          'aria-label': t(control === 'next' ? 'next' : 'previous'),
        })}
      />
    </Group>
  );
}

/** With `paging`, a plain list is paged here, and a `Page` is taken as paged by the server. */
export function DataTable<Row>({
  rows,
  columns,
  rowKey,
  empty,
  onRowClick,
  selectedKey,
  paging,
}: TableProps<Row> & { rows: Row[] | Page<Row> }): ReactNode {
  const t = useText(kitMessages);
  const { offset, limit } = paging?.query ?? { offset: 0, limit: Infinity };
  const { items, total } = Array.isArray(rows)
    ? { items: rows.slice(offset, offset + limit), total: rows.length }
    : rows;
  if (total === 0) return <EmptyState {...empty} />;
  return (
    <>
      <Table.ScrollContainer minWidth={columns.length * 80} type="native" pos="relative">
        <Table
          miw={{ base: columns.length * 130, md: 0 }}
          horizontalSpacing="md"
          verticalSpacing={10}
          highlightOnHover={Boolean(onRowClick)}
        >
          <Table.Thead>
            <Table.Tr>
              {columns.map(({ title, align, width }, index) => (
                <Table.Th key={index} ta={align ?? 'start'} w={width}>
                  {title || <VisuallyHidden>{t('actions')}</VisuallyHidden>}
                </Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {items.map((row) => (
              <Table.Tr
                key={rowKey(row)}
                bg={rowKey(row) === selectedKey ? 'dark.5' : undefined}
                style={onRowClick && { cursor: 'pointer' }}
                onClick={({ target, currentTarget }) => {
                  const clicked = target as Element;
                  // Clicks in a row's dialog bubble here too, although it is drawn elsewhere.
                  if (
                    currentTarget.contains(clicked) &&
                    !clicked.closest('a, button, input, label')
                  )
                    onRowClick?.(row);
                }}
              >
                {columns.map(({ cell, align }, index) => {
                  const content = cell(row);
                  return (
                    <Table.Td key={index} ta={align} className={wrapClassOf(content)}>
                      {content}
                    </Table.Td>
                  );
                })}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
      {paging && <Pager paging={paging} total={total} />}
    </>
  );
}

/** A table with the loading and error states of the `useEndpoint` result that fills it. */
export function QueryTable<Row>({
  query,
  ...table
}: TableProps<Row> & { query: Loadable<Row[] | Page<Row>> }): ReactNode {
  return <Loaded query={query}>{(rows) => <DataTable rows={rows} {...table} />}</Loaded>;
}
