import { useText, words, type DtoForm } from '@fleet/client';
import { Button, Group, Modal, Text, type ModalProps } from '@mantine/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { Form } from './Form';
import { kitMessages } from './messages';

interface Props<Values extends FieldValues> {
  title: string;
  hint?: ReactNode;
  form: DtoForm<Values>;
  /** The dialog closes when this resolves. A refusal is shown, and what was typed stays. */
  onSave: (values: Values) => Promise<unknown>;
  onClose: () => void;
  saveLabel?: string;
  /** For a dialog whose own action is to cancel something. */
  closeLabel?: string;
  danger?: boolean;
  size?: ModalProps['size'];
  children?: ReactNode;
}

/** Open for as long as it is mounted, so that each opening starts with a fresh form. */
export function FormDialog<Values extends FieldValues>({
  title,
  hint,
  form,
  onSave,
  onClose,
  saveLabel,
  closeLabel,
  danger,
  size,
  children,
}: Props<Values>): ReactNode {
  const t = useText(kitMessages);
  const word = useText(words);
  const { dirtyFields } = useFormState({ control: form.control });
  const [asksToDiscard, setAsksToDiscard] = useState(false);
  const [opener] = useState(document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
  const dismiss = (): void =>
    Object.keys(dirtyFields).length > 0 ? setAsksToDiscard(true) : onClose();

  const buttons = (isSubmitting: boolean): ReactNode =>
    asksToDiscard ? (
      <Group key="discard" gap="xs" mt="xs" role="alert">
        <Text size="sm" fw={600} flex={1}>
          {t('discardAsk')}
        </Text>
        <Button variant="default" autoFocus onClick={() => setAsksToDiscard(false)}>
          {t('keepEditing')}
        </Button>
        <Button color="red" onClick={onClose}>
          {t('discard')}
        </Button>
      </Group>
    ) : (
      <Group justify="flex-end" gap="xs" mt="xs">
        <Button variant="default" onClick={onClose}>
          {closeLabel ?? word('cancel')}
        </Button>
        <Button type="submit" color={danger ? 'red' : undefined} loading={isSubmitting}>
          {saveLabel ?? word('save')}
        </Button>
      </Group>
    );

  return (
    <Modal opened title={title} size={size} onClose={dismiss}>
      <Form form={form} onSave={(values) => onSave(values).then(onClose)} buttons={buttons}>
        {hint && (
          <Text component="div" size="sm" c="dimmed">
            {hint}
          </Text>
        )}
        {children}
      </Form>
    </Modal>
  );
}
