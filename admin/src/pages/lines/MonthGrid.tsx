import { useFormat } from '@fleet/client';
import {
  cairoDate,
  weekdayOf,
  type CalendarEntry,
  type CalendarKind,
  type ServiceDate,
} from '@fleet/contracts';
import { alpha, Box, SimpleGrid, Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { datesOfMonth, weekOrder } from '../../kit';
import { colors, toneColors, type Tone } from '../../theme';

export const kindTones: Record<CalendarKind, Tone> = {
  holiday: 'danger',
  extraDay: 'success',
  shiftedHours: 'warning',
};

interface Props {
  month: string;
  entries: CalendarEntry[];
  onPick?: (date: ServiceDate) => void;
}

export function MonthGrid({ month, entries, onPick }: Props): ReactNode {
  const format = useFormat();
  const dates = datesOfMonth(month);
  const today = cairoDate(new Date());
  return (
    <SimpleGrid cols={7} spacing={4}>
      {weekOrder.map((day) => (
        <Text key={day} size="xs" c="dimmed" fw={600} ta="center" pb={4}>
          {format.weekday(day)}
        </Text>
      ))}
      {dates.map((date) => (
        <UnstyledButton
          key={date}
          disabled={!onPick || date < today}
          onClick={() => onPick?.(date)}
          className="calendar-day"
          aria-current={date === today ? 'date' : undefined}
          style={{ gridColumnStart: weekOrder.indexOf(weekdayOf(date)) + 1 }}
        >
          <Text component="span" size="sm" fw={600} c={date < today ? colors.muted : colors.text}>
            {Number(date.slice(-2))}
          </Text>
          {entries
            .filter(({ fromDate, toDate }) => fromDate <= date && date <= toDate)
            .map(({ id, kind, name }) => (
              <Box
                key={id}
                component="span"
                title={name}
                c={toneColors[kindTones[kind]]}
                bg={alpha(toneColors[kindTones[kind]], 0.15)}
              >
                {name}
              </Box>
            ))}
        </UnstyledButton>
      ))}
    </SimpleGrid>
  );
}
