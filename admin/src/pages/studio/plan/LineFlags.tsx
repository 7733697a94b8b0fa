import { useText } from '@fleet/client';
import {
  WANTED_FILL_SHARE,
  brokenLimits,
  type PlanDetail,
  type PlannedLine,
} from '@fleet/contracts';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { StatusPill } from '../../../kit';
import { planMessages } from './messages';

export const isUnderFilled = ({ riderCount, seats }: PlannedLine): boolean =>
  riderCount / seats < WANTED_FILL_SHARE;

export function LineFlags({
  plan,
  line,
  children,
}: {
  plan: PlanDetail;
  line: PlannedLine;
  children?: ReactNode;
}): ReactNode {
  const t = useText(planMessages);
  return (
    <Group gap={4}>
      {line.approved && <StatusPill tone="success">{t('approved')}</StatusPill>}
      {line.locked && !line.approved && <StatusPill tone="neutral">{t('locked')}</StatusPill>}
      {brokenLimits(line, plan.lines, plan.settings).map(({ limit, value, max }) => (
        <StatusPill key={limit} tone="danger">
          {t(`broken_${limit}`, { value, max })}
        </StatusPill>
      ))}
      {isUnderFilled(line) && <StatusPill tone="warning">{t('underFilled')}</StatusPill>}
      {children}
    </Group>
  );
}
