import { useDtoForm, useText } from '@fleet/client';
import { InviteDto } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { FormDialog, kitMessages, TextField } from '../../kit';
import { messages } from './operator-messages';

interface Props {
  title: string;
  onSave: (invite: InviteDto) => Promise<unknown>;
  onClose: () => void;
}

export function InviteDialog(props: Props): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const form = useDtoForm(InviteDto, { defaultValues: { name: '', contact: '' } });
  return (
    <FormDialog form={form} {...props}>
      <TextField name="name" label={kit('name')} data-autofocus />
      <TextField name="contact" label={t('contact')} description={t('inviteHint')} dir="ltr" />
    </FormDialog>
  );
}
