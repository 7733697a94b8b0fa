import { useErrorText, useText, words } from '@fleet/client';
import { Refusal } from '@fleet/contracts';
import { Button, Skeleton, Stack, Text, ThemeIcon } from '@mantine/core';
import { IconAlertTriangle, IconInbox, type Icon } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { kitMessages } from './messages';

export interface EmptyStateProps {
  title: string;
  /** What to do next. */
  hint?: string;
  icon?: Icon;
  action?: ReactNode;
}

export function EmptyState({
  title,
  hint,
  icon: Glyph = IconInbox,
  action,
}: EmptyStateProps): ReactNode {
  return (
    <Stack align="center" gap={4} px="lg" py={36} ta="center">
      <ThemeIcon size={48} radius="xl" color="dark.5" c="dimmed" mb={6}>
        <Glyph size={24} stroke={1.6} />
      </ThemeIcon>
      <Text fw={700}>{title}</Text>
      {hint && (
        <Text size="sm" c="dimmed" maw={440}>
          {hint}
        </Text>
      )}
      {action && <div style={{ marginTop: 12 }}>{action}</div>}
    </Stack>
  );
}

export function LoadingState(): ReactNode {
  const word = useText(words);
  return (
    <Stack role="status" aria-label={word('loading')} p="lg" gap="md">
      {['90%', '75%', '55%'].map((width) => (
        <Skeleton key={width} h={18} w={width} />
      ))}
    </Stack>
  );
}

/** Trying again is offered only where it could help. */
function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }): ReactNode {
  const t = useText(kitMessages);
  const word = useText(words);
  const errorText = useErrorText();
  const isGone = error instanceof Refusal && (error.status === 403 || error.status === 404);
  return (
    <div role="alert">
      <EmptyState
        icon={IconAlertTriangle}
        title={t('loadFailed')}
        hint={errorText(error)}
        action={
          isGone ? (
            <Button variant="default" component={Link} to="/">
              {t('goHome')}
            </Button>
          ) : (
            <Button variant="default" onClick={() => onRetry()}>
              {word('retry')}
            </Button>
          )
        }
      />
    </div>
  );
}

/** The part of a `useEndpoint` result that the kit reads. */
export interface Loadable<T> {
  data: T | undefined;
  error: unknown;
  refetch: () => unknown;
}

/** Renders its children once the data is there, and the loading or error state until then. */
export function Loaded<T>({
  query,
  children,
}: {
  query: Loadable<T>;
  children: (data: T) => ReactNode;
}): ReactNode {
  if (query.data !== undefined) return children(query.data);
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <LoadingState />
  );
}
