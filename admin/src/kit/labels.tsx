import { useFormat } from '@fleet/client';
import { alpha, Anchor, Badge, Box, Group, Stack, Text, type TextProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { colors, toneColors, type Tone } from '../theme';

export function StatusPill({ tone, children }: { tone: Tone; children: ReactNode }): ReactNode {
  return (
    <Badge
      component="span"
      c={toneColors[tone]}
      bg={alpha(toneColors[tone], 0.15)}
      h={24}
      fz={12}
      miw="max-content"
    >
      {children}
    </Badge>
  );
}

/** Keeps a phone number, code or time range in its order inside Arabic text. */
export function Ltr({ children }: { children: ReactNode }): ReactNode {
  return (
    <bdi dir="ltr" style={{ whiteSpace: 'nowrap' }}>
      {children}
    </bdi>
  );
}

export function Plate({ children }: { children: string }): ReactNode {
  return (
    <Badge
      component="span"
      radius="xs"
      c={colors.page}
      bg={colors.text}
      px={7}
      h={22}
      fz={12}
      miw="max-content"
    >
      <bdi>{children}</bdi>
    </Badge>
  );
}

/** In a table, a date or an amount stays on one line, so that the long names beside it do the wrapping. */
export const wrapClassOf = (content: ReactNode): string | undefined =>
  typeof content === 'string' && content.length <= 24 ? 'short' : undefined;

/** A table cell's main text, with a quieter line under it. */
export function TwoLines({ main, detail }: { main: ReactNode; detail?: ReactNode }): ReactNode {
  return (
    <Box miw={0} style={{ overflowWrap: 'break-word' }}>
      <Text component="div" size="sm" fw={600} className={wrapClassOf(main)}>
        <bdi>{main}</bdi>
      </Text>
      {detail && (
        <Text component="div" size="xs" c="dimmed">
          {detail}
        </Text>
      )}
    </Box>
  );
}

/** A name on one line, or on `lineClamp` lines. In either script it loses its end, and not its start. */
export function Shortened({ children, ...props }: TextProps & { children: string }): ReactNode {
  const { isRtl } = useFormat();
  return (
    <Text
      component="span"
      {...(props.lineClamp ? {} : { display: 'block', truncate: true })}
      dir="auto"
      ta={isRtl ? 'right' : 'left'}
      title={children}
      {...props}
    >
      {children}
    </Text>
  );
}

/** The name in a table row, which opens that row's page. */
export function RowLink({ to, children }: { to: string; children: ReactNode }): ReactNode {
  return (
    <Anchor component={Link} to={to} inherit c="bright">
      {children}
    </Anchor>
  );
}

/** Rows of label and value. */
export function Facts({ facts }: { facts: { label: string; value: ReactNode }[] }): ReactNode {
  return (
    <Stack component="dl" gap="xs" m={0}>
      {facts.map(({ label, value }) => (
        <Group key={label} justify="space-between" wrap="nowrap" align="baseline">
          <Text component="dt" size="sm" c="dimmed" flex="none">
            {label}
          </Text>
          <Text component="dd" size="sm" fw={600} ta="end">
            {value ?? '—'}
          </Text>
        </Group>
      ))}
    </Stack>
  );
}

/** Joins the parts that are there with dots. Each keeps its own direction, whatever script it is in. */
export function joinDetails(parts: (string | false | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? `\u2068${part}\u2069` : [])).join(' · ');
}
