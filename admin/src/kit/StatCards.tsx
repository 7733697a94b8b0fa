import { Card, SimpleGrid, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { toneColors, type Tone } from '../theme';

export interface Stat {
  label: string;
  /** Undefined while it loads. */
  value: ReactNode;
  hint?: ReactNode;
  tone?: Tone;
}

export function StatCards({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <SimpleGrid minColWidth={150} autoFlow="auto-fit">
      {stats.map(({ label, value, hint, tone }) => (
        <Card key={label} role="group" aria-label={label} py="md">
          <Text size="sm" c="dimmed" fw={600}>
            {label}
          </Text>
          {value === undefined ? (
            <Skeleton h={30} w={72} my={6} />
          ) : (
            <Text component="div" fz={32} fw={700} lh={1.3} c={tone && toneColors[tone]}>
              {value}
            </Text>
          )}
          {hint && (
            <Text component="div" size="xs" c="dimmed">
              {hint}
            </Text>
          )}
        </Card>
      ))}
    </SimpleGrid>
  );
}
