import { useFormat, useText } from '@fleet/client';
import { addServiceDays, serviceDates, type ServiceDate } from '@fleet/contracts';
import { ActionIcon, Group, Text } from '@mantine/core';
import { IconChevronLeft, IconChevronRight } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { kitMessages } from '../messages';

export function datesOfMonth(month: string): ServiceDate[] {
  const first = `${month}-01`;
  return serviceDates(first, addServiceDays(first, 30)).filter((date) => date.startsWith(month));
}

interface Props {
  /** `YYYY-MM`. */
  month: string;
  onChange: (month: string) => void;
}

export function MonthSwitch({ month, onChange }: Props): ReactNode {
  const t = useText(kitMessages);
  const format = useFormat();
  const first: ServiceDate = `${month}-01`;
  const goTo = (days: number): void => onChange(addServiceDays(first, days).slice(0, 7));
  return (
    <Group gap="xs" wrap="nowrap">
      <ActionIcon
        variant="default"
        size="lg"
        aria-label={t('previousMonth')}
        onClick={() => goTo(-1)}
      >
        <IconChevronLeft size={18} className="mantine-rotate-rtl" />
      </ActionIcon>
      <Text fw={700} miw={120} ta="center" aria-live="polite">
        {format.month(first)}
      </Text>
      <ActionIcon variant="default" size="lg" aria-label={t('nextMonth')} onClick={() => goTo(31)}>
        <IconChevronRight size={18} className="mantine-rotate-rtl" />
      </ActionIcon>
    </Group>
  );
}
