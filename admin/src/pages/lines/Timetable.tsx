import { useAction, useFormat, useText } from '@fleet/client';
import {
  linesApi,
  timeAtStop,
  type Direction,
  type DepartureView,
  type LineDetail,
  type StopView,
} from '@fleet/contracts';
import { Group, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { AddButton, DataTable, RowMenu, Section, TwoLines, useConfirm } from '../../kit';
import { AddDepartureDialog, ChangeTimeDialog } from './departure-dialogs';
import { messages } from './messages';

function DepartureHeading({
  lineId,
  departure,
  editable,
}: {
  lineId: string;
  departure: DepartureView;
  editable: boolean;
}): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const confirm = useConfirm();
  const remove = useAction(linesApi.removeDeparture);
  const [changing, dialog] = useDisclosure();
  const period = (from: string | null, to: string | null): string =>
    [from && t('from', { date: format.date(from) }), to && t('until', { date: format.date(to) })]
      .filter(Boolean)
      .join(' ');
  const notes = [
    period(departure.validFrom, departure.validTo),
    !departure.forMembers && t('bookedOnly'),
    ...departure.changes.map(
      ({ departTime, fromDate, toDate }) => `${departTime} ${period(fromDate, toDate)}`,
    ),
  ];
  const askToRemove = (): void =>
    confirm({
      title: t('removeDeparture'),
      body: t('removeDepartureBody'),
      confirmLabel: t('removeDeparture'),
      danger: true,
      onConfirm: () => remove.mutateAsync({ params: { id: lineId, departureId: departure.id } }),
    });
  return (
    <Group gap={4} wrap="nowrap">
      <div>
        {format.weekdays(departure.days)}
        {notes.map(
          (note, index) =>
            note && (
              <Text key={index} size="xs" c="dimmed">
                {note}
              </Text>
            ),
        )}
      </div>
      {editable && (
        <RowMenu
          name={departure.departTime}
          actions={[
            { label: t('changeTime'), onClick: dialog.open },
            { label: t('removeDeparture'), danger: true, onClick: askToRemove },
          ]}
        />
      )}
      {changing && (
        <ChangeTimeDialog lineId={lineId} departure={departure} onClose={dialog.close} />
      )}
    </Group>
  );
}

/** A row for each stop and a column for each departure, as on a printed timetable. */
export function Timetable({
  line,
  direction,
  editable,
  switcher,
}: {
  line: LineDetail;
  direction: Direction;
  editable: boolean;
  switcher: ReactNode;
}): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const [adding, dialog] = useDisclosure();
  const { stops, departures } = line.ways[direction];
  return (
    <Section
      flush
      title={t('timetable')}
      hint={stops.length > 0 && departures.length === 0 && t('noDepartures')}
      actions={
        <>
          {switcher}
          {editable && stops.length > 0 && (
            <AddButton quiet onClick={dialog.open}>
              {t('addDeparture')}
            </AddButton>
          )}
        </>
      }
    >
      <DataTable
        rows={stops}
        rowKey={({ id }) => id}
        empty={{ title: t('noWayHome') }}
        columns={[
          { title: t('stop'), cell: ({ name }) => <TwoLines main={format.name(name)} /> },
          {
            title: t('distance'),
            cell: ({ alongM }) => format.distance(alongM),
          },
          ...departures.map((departure) => ({
            title: (
              <DepartureHeading
                key={departure.id}
                lineId={line.id}
                departure={departure}
                editable={editable}
              />
            ),
            cell: (stop: StopView) => timeAtStop(departure, stop),
          })),
        ]}
      />
      {adding && (
        <AddDepartureDialog lineId={line.id} direction={direction} onClose={dialog.close} />
      )}
    </Section>
  );
}
