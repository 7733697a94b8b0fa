import { useText } from '@fleet/client';
import { Anchor, Box, Card, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { IconArrowLeft } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { kitMessages } from './messages';

interface PageProps {
  title: string;
  subtitle?: ReactNode;
  /** Beside the title, such as a status pill. */
  badge?: ReactNode;
  back?: { to: string; label: string };
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, subtitle, badge, back, actions, children }: PageProps): ReactNode {
  const t = useText(kitMessages);
  useDocumentTitle(`${title} · ${t('product')}`);
  return (
    <Stack gap="lg">
      <Group component="header" justify="space-between" align="flex-end">
        <Box flex="1 1 280px" miw={0}>
          {back && (
            <Anchor
              component={Link}
              to={back.to}
              size="sm"
              c="dimmed"
              display="inline-flex"
              style={{ alignItems: 'center', gap: 6 }}
            >
              <IconArrowLeft size={16} className="mantine-rotate-rtl" />
              {back.label}
            </Anchor>
          )}
          <Group gap="sm">
            <Title order={1} style={{ overflowWrap: 'anywhere' }}>
              {title}
            </Title>
            {badge}
          </Group>
          {subtitle && (
            <Text component="div" c="dimmed" size="sm" mt={4}>
              {subtitle}
            </Text>
          )}
        </Box>
        {actions && <Group gap="xs">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}

interface SectionProps {
  title?: string;
  hint?: ReactNode;
  actions?: ReactNode;
  /** Lets a table run to the card's edges. */
  flush?: boolean;
  children?: ReactNode;
}

/** A card with a heading. */
export function Section({ title, hint, actions, flush, children }: SectionProps): ReactNode {
  const hasHeader = Boolean(title ?? actions);
  return (
    <Card component="section" aria-label={title} padding={0}>
      {hasHeader && (
        <Group justify="space-between" px="lg" py="md">
          {title && (
            <Box flex="1 1 160px">
              <Title order={2}>{title}</Title>
              {hint && (
                <Text component="div" c="dimmed" size="sm">
                  {hint}
                </Text>
              )}
            </Box>
          )}
          {actions && <Group gap="xs">{actions}</Group>}
        </Group>
      )}
      <Box px={flush ? 0 : 'lg'} pb={flush ? 0 : 'lg'} pt={flush || hasHeader ? 0 : 'lg'}>
        {children}
      </Box>
    </Card>
  );
}
