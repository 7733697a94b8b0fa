import { useText } from '@fleet/client';
import { ROSTER_FIELDS, parseClock } from '@fleet/contracts';
import type { ImportShift, ImportShiftHoursDto, RosterColumn, RosterField } from '@fleet/contracts';
import { Group, Paper, Select, SimpleGrid, Text, TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import { Ltr, Section, StatusPill, TwoLines } from '../../../kit';
import { importMessages } from './import-messages';

export function ImportColumns({
  columns,
  onChange,
}: {
  columns: RosterColumn[];
  onChange: (fields: RosterField[]) => void;
}): ReactNode {
  const t = useText(importMessages);
  const data = ROSTER_FIELDS.map((value) => ({ value, label: t(value) }));
  return (
    <Section title={t('columns')} hint={t('columnsHint')}>
      <SimpleGrid minColWidth={190}>
        {columns.map(({ heading, field, samples }, index) => (
          <div key={index}>
            <Select
              label={heading || t('column', { number: index + 1 })}
              allowDeselect={false}
              data={data}
              value={field}
              onChange={(value) =>
                onChange(
                  columns.map((column, at) =>
                    at === index ? (value as RosterField) : column.field,
                  ),
                )
              }
            />
            {samples.map((sample, row) => (
              <Text key={row} size="xs" c="dimmed" mt={4} truncate>
                <bdi>{sample}</bdi>
              </Text>
            ))}
          </div>
        ))}
      </SimpleGrid>
    </Section>
  );
}

export function ImportShifts({
  shifts,
  onChange,
}: {
  shifts: ImportShift[];
  onChange: (hours: ImportShiftHoursDto) => void;
}): ReactNode {
  const t = useText(importMessages);
  const timeInput = (
    { key, startTime, endTime }: ImportShift,
    field: 'startTime' | 'endTime',
  ): ReactNode => {
    const hours = { key, startTime, endTime };
    return (
      <TextInput
        dir="ltr"
        size="xs"
        label={t(field === 'startTime' ? 'starts' : 'ends')}
        defaultValue={hours[field]}
        onBlur={({ currentTarget }) => {
          currentTarget.value = parseClock(currentTarget.value) ?? hours[field];
          if (currentTarget.value !== hours[field])
            onChange({ ...hours, [field]: currentTarget.value });
        }}
      />
    );
  };
  return (
    <Section title={t('shifts')}>
      <SimpleGrid minColWidth={250} autoFlow="auto-fill">
        {shifts.map((shift) => (
          <Paper key={`${shift.key} ${shift.shiftId}`} withBorder radius="md" p="sm">
            <Group justify="space-between" align="flex-start" wrap="nowrap">
              <TwoLines main={shift.name} detail={t('shiftPeople', { count: shift.people })} />
              {shift.shiftId ? (
                !shift.name.includes(shift.startTime) && (
                  <Text size="sm" c="dimmed">
                    <Ltr>{`${shift.startTime}–${shift.endTime}`}</Ltr>
                  </Text>
                )
              ) : (
                <StatusPill tone={shift.assumed ? 'warning' : 'info'}>
                  {t(shift.assumed ? 'checkHours' : 'newShift')}
                </StatusPill>
              )}
            </Group>
            {!shift.shiftId && (
              <Group grow mt="xs">
                {timeInput(shift, 'startTime')}
                {timeInput(shift, 'endTime')}
              </Group>
            )}
          </Paper>
        ))}
      </SimpleGrid>
    </Section>
  );
}
