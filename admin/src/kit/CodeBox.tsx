import { useText } from '@fleet/client';
import { Button, CopyButton, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { colors } from '../theme';
import { kitMessages } from './messages';

/** A join code, large enough to read out, with a button that copies it. */
export function CodeBox({ code, children }: { code: string; children?: ReactNode }): ReactNode {
  const t = useText(kitMessages);
  return (
    <Group gap="xs">
      <Text
        component="code"
        dir="ltr"
        ff="monospace"
        fz={22}
        fw={700}
        lts={4}
        px="sm"
        py={4}
        bg={colors.page}
        bdrs="md"
        me="auto"
      >
        {code}
      </Text>
      <CopyButton value={code}>
        {({ copied, copy }) => (
          <Button variant="default" size="xs" onClick={copy}>
            {t(copied ? 'copied' : 'copy')}
          </Button>
        )}
      </CopyButton>
      {children}
    </Group>
  );
}
