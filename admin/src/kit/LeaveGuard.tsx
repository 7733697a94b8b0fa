import { useText } from '@fleet/client';
import { Button, Group, Modal } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useBlocker } from 'react-router';
import { kitMessages } from './messages';

/** Put inside a form that fills a page: it asks before unsaved work is left behind. */
export function LeaveGuard(): ReactNode {
  const t = useText(kitMessages);
  const { dirtyFields, isSubmitting } = useFormState();
  const unsaved = JSON.stringify(dirtyFields).includes('true') && !isSubmitting;
  const blocker = useBlocker(unsaved);
  useWindowEvent('beforeunload', (event) => unsaved && event.preventDefault());
  return (
    <Modal
      opened={blocker.state === 'blocked'}
      onClose={() => blocker.reset?.()}
      title={t('discardAsk')}
      withCloseButton={false}
    >
      <Group justify="flex-end" gap="xs">
        <Button variant="default" onClick={() => blocker.reset?.()}>
          {t('keepEditing')}
        </Button>
        <Button color="red" onClick={() => blocker.proceed?.()}>
          {t('discard')}
        </Button>
      </Group>
    </Modal>
  );
}
