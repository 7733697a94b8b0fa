import { useText } from '@fleet/client';
import { Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { NavLink } from 'react-router';
import { messages } from './messages';
import { useFirstSteps } from './useFirstSteps';

/** Heads the sidebar, and names the next step, until set-up is done. */
export function NextStepLink({ onClick }: { onClick: () => void }): ReactNode {
  const t = useText(messages);
  const steps = useFirstSteps() ?? [];
  const next = steps.find(({ isDone }) => !isDone);
  if (!next) return null;
  const done = steps.filter(({ isDone }) => isDone).length;
  return (
    <NavLink to="/start" className="next-step mantine-focus-auto" onClick={onClick}>
      <Group justify="space-between" gap="xs" fz="xs" c="dimmed">
        <span>{t('start')}</span>
        <span>{t('progress', { done, total: steps.length })}</span>
      </Group>
      <Text size="sm" fw={700}>
        {t(next.name)}
      </Text>
      <Progress aria-hidden size="xs" mt={6} color="blue.5" value={(100 * done) / steps.length} />
    </NavLink>
  );
}
