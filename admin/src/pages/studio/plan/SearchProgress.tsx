import { useAction, useFormat, useText } from '@fleet/client';
import { plansApi, type CostPoint, type PlanSummary, wholePounds } from '@fleet/contracts';
import { Box, Button, Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Section, useShowError } from '../../../kit';
import { colors, toneColors } from '../../../theme';
import { planMessages } from './messages';

export function SearchProgress({
  plan: { id, number, curve, searchS, stopping },
}: {
  plan: PlanSummary;
}): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const stop = useAction(plansApi.stop, { onError: useShowError() });
  const [first, last] = [curve.at(0), curve.at(-1)];
  const stopButton = (
    <Button
      variant="default"
      loading={stopping || stop.isPending}
      onClick={() => stop.mutate({ params: { id } })}
    >
      {t('stopSearch')}
    </Button>
  );
  if (!first || !last) {
    return (
      <Section title={t('preparing')} hint={t('searchingHint')}>
        <Progress value={100} animated aria-label={t('plan', { number })} />
      </Section>
    );
  }
  const fallen = first.dayPiastres > 0 ? 1 - last.dayPiastres / first.dayPiastres : 0;
  return (
    <Section title={t('searching')} hint={t('searchingHint')} actions={stopButton}>
      <Group gap="xl" align="center">
        <Box miw={190}>
          <Text size="sm" c="dimmed" fw={600}>
            {t('costDay')}
          </Text>
          <Text fz={32} fw={700} lh={1.3}>
            {format.money(wholePounds(last.dayPiastres))}
          </Text>
          {fallen > 0 && (
            <Text size="sm" c={toneColors.success}>
              {t('fallen', { share: format.percent(fallen) })}
            </Text>
          )}
        </Box>
        <Box flex="1 1 280px">
          <CostCurve
            curve={curve}
            spanS={Math.max(searchS, last.elapsedS - first.elapsedS)}
            label={t('curve')}
          />
        </Box>
      </Group>
    </Section>
  );
}

/** Its width is the whole search, so it is the progress bar too. */
function CostCurve({
  curve,
  spanS,
  label,
}: {
  curve: CostPoint[];
  spanS: number;
  label: string;
}): ReactNode {
  const costs = curve.map(({ dayPiastres }) => dayPiastres);
  const [low, high] = [Math.min(...costs), Math.max(...costs)];
  const xs = curve.map(({ elapsedS }) => ((elapsedS - curve[0].elapsedS) / spanS) * 100);
  const points = xs
    .map((x, index) => `${x},${4 + ((high - costs[index]) / (high - low || 1)) * 76}`)
    .join(' ');
  return (
    <svg
      role="img"
      aria-label={label}
      viewBox="0 0 100 100"
      preserveAspectRatio="none"
      width="100%"
      height={96}
      display="block"
      style={{ borderBottom: `2px solid ${colors.border}` }}
    >
      <polygon points={`0,100 ${points} ${xs.at(-1)},100`} fill={colors.accent} opacity={0.14} />
      <polyline
        points={points}
        fill="none"
        stroke={colors.accent}
        strokeWidth={2.5}
        strokeLinejoin="round"
        vectorEffect="non-scaling-stroke"
      />
    </svg>
  );
}
