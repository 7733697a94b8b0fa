import { Card, rem, SimpleGrid, Skeleton, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { toneColors, type Tone } from '../theme';

export interface Stat {
  label: string;
  /** Undefined while it loads. */
  value: ReactNode;
  hint?: ReactNode;
  tone?: Tone;
}

/** A long amount shrinks to stay on one line. A character is a little over half an em wide. */
const fontSizeFor = (value: ReactNode): string =>
  typeof value === 'string' ? `clamp(1.125rem, ${180 / value.length}cqi, 2rem)` : '2rem';

export function StatCards({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <SimpleGrid minColWidth={150} autoFlow="auto-fit">
      {stats.map(({ label, value, hint, tone }) => (
        <Card key={label} role="group" aria-label={label} py="md" className="stat-card">
          <Text size="sm" c="dimmed" fw={600}>
            {label}
          </Text>
          {value === undefined ? (
            <Skeleton h={30} w={72} my={6} />
          ) : (
            <div style={{ containerType: 'inline-size' }}>
              <Text
                component="div"
                fz={fontSizeFor(value)}
                fw={700}
                lh={rem(42)}
                c={tone && toneColors[tone]}
              >
                {value}
              </Text>
            </div>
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
