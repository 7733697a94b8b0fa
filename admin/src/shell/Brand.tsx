import { useClient, useLanguage, useText } from '@fleet/client';
import { Button, Group, Text } from '@mantine/core';
import { IconLanguage } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { kitMessages } from '../kit/messages';
import { messages } from './messages';

export function Brand(): ReactNode {
  const t = useText(kitMessages);
  return (
    <Group gap="xs" wrap="nowrap">
      <img src={`${import.meta.env.BASE_URL}icon.svg`} width={30} height={30} alt="" />
      <Text fw={700} fz={15} lh={1.3}>
        {t('product')}
      </Text>
    </Group>
  );
}

export function LanguageSwitch(): ReactNode {
  const t = useText(messages);
  const client = useClient();
  const other = useLanguage() === 'ar' ? 'en' : 'ar';
  return (
    <Button
      variant="subtle"
      color="gray"
      size="xs"
      lang={other}
      leftSection={<IconLanguage size={16} />}
      onClick={() => client.setLanguage(other)}
    >
      {t('otherLanguage')}
    </Button>
  );
}
