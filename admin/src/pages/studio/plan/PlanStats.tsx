import { useFormat, useText } from '@fleet/client';
import { savingShare, type ClusteringCost, type PlanFigures, wholePounds } from '@fleet/contracts';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { StatCards, type Stat } from '../../../kit';
import { planMessages } from './messages';

export function PlanStats({
  figures,
  clustering,
}: {
  figures: PlanFigures;
  clustering: ClusteringCost | null;
}): ReactNode {
  const t = useText(planMessages);
  const format = useFormat();
  const money = (piastres: number): string => format.money(wholePounds(piastres));
  const saving = savingShare(figures, clustering);
  const stats: (Stat | null)[] = [
    {
      label: t('costDay'),
      value: money(figures.dayPiastres),
      hint: t('aMonth', { cost: money(figures.monthPiastres) }),
    },
    clustering && saving !== null
      ? {
          label: t('saving'),
          value: format.percent(saving),
          tone: saving > 0 ? 'success' : undefined,
          hint: t('savingHint', { cost: money(clustering.dayPiastres) }),
        }
      : null,
    { label: t('costRider'), value: money(figures.riderDayPiastres) },
    {
      label: t('lines'),
      value: format.number(figures.lineCount),
      hint:
        figures.seats > 0 && t('full', { share: format.percent(figures.placed / figures.seats) }),
    },
    {
      label: t('placed'),
      value: format.number(figures.placed),
      tone: figures.unplaced > 0 ? 'warning' : undefined,
      hint: t('ofPeople', { count: format.number(figures.placed + figures.unplaced) }),
    },
    {
      label: t('longestRide'),
      value: format.duration(figures.longestRideS),
      hint: t('walkHint', { walk: format.distance(figures.longestWalkM) }),
    },
  ];
  // Six cards share a row, and a campus costs six digits a day.
  const fitted = (stat: Stat): Stat => ({
    ...stat,
    value: (
      <Text span inherit fz={21} style={{ whiteSpace: 'nowrap' }}>
        {stat.value}
      </Text>
    ),
  });
  return <StatCards stats={stats.filter((stat) => stat !== null).map(fitted)} />;
}
