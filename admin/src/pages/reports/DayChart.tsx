import { useFormat, useText } from '@fleet/client';
import type { Figures, MonthReport } from '@fleet/contracts';
import { Box, ColorSwatch, Flex, Group, Text, Tooltip } from '@mantine/core';
import type { ReactNode } from 'react';
import { datesOfMonth, joinDetails, Section } from '../../kit';
import { colors } from '../../theme';
import { messages } from './messages';

export const countLost = ({ cancelled, notRun, cutShort }: Figures): number =>
  cancelled + notRun + cutShort;

/** From the foot of a bar up. */
const bands = [
  { key: 'barOnTime', color: colors.success, count: (day: Figures) => day.onTime },
  { key: 'barLate', color: colors.warning, count: (day: Figures) => day.timed - day.onTime },
  { key: 'barUntimed', color: colors.muted, count: (day: Figures) => day.run - day.timed },
  { key: 'barLost', color: colors.danger, count: countLost },
  { key: 'barUpcoming', color: colors.border, count: (day: Figures) => day.upcoming },
] as const;

export function DayChart({
  month,
  report: { days, total },
}: {
  month: string;
  report: MonthReport;
}): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const dates = datesOfMonth(month);
  const tallest = Math.max(...days.map(({ planned, extra }) => planned + extra));
  const used = bands.filter(({ count }) => count(total) > 0);
  const legend = used.map(({ key, color }) => (
    <Group key={key} gap={6} ms="xs">
      <ColorSwatch size={10} color={color} withShadow={false} />
      <Text size="xs" c="dimmed">
        {t(key)}
      </Text>
    </Group>
  ));

  return (
    <Section title={t('byDay')} actions={legend}>
      <Flex gap={4}>
        {dates.map((date) => {
          const day = days.find((each) => each.date === date);
          const parts = used.flatMap(({ count, ...band }) =>
            day && count(day) > 0 ? { ...band, trips: count(day) } : [],
          );
          const label = joinDetails([
            format.date(date),
            ...parts.map(({ key, trips }) => `${t(key)} ${trips}`),
          ]);
          return (
            <Tooltip key={date} label={label}>
              <Box role="img" aria-label={label} flex={1} miw={0}>
                <Flex h={130} direction="column-reverse" gap={1}>
                  {parts.map(({ key, color, trips }) => (
                    <Box key={key} bg={color} h={`${(100 * trips) / tallest}%`} bdrs={3} />
                  ))}
                </Flex>
                <Text fz={11} c="dimmed" ta="center" mt={4}>
                  {Number(date.slice(-2))}
                </Text>
              </Box>
            </Tooltip>
          );
        })}
      </Flex>
    </Section>
  );
}
