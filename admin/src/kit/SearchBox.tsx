import { useText } from '@fleet/client';
import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { kitMessages } from './messages';

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (text: string) => void;
}): ReactNode {
  const t = useText(kitMessages);
  const report = useDebouncedCallback(onChange, 250);
  return (
    <TextInput
      type="search"
      w={240}
      maxLength={80}
      aria-label={t('search')}
      placeholder={t('search')}
      leftSection={<IconSearch size={16} />}
      defaultValue={value}
      // Inside a form, Enter would otherwise submit it.
      onKeyDown={(event) => event.key === 'Enter' && event.preventDefault()}
      onChange={(event) => report(event.currentTarget.value.trim())}
    />
  );
}
