import { useDtoForm, useText } from '@fleet/client';
import { RenameDto } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { TextField } from './fields';
import { FormDialog } from './FormDialog';
import { kitMessages } from './messages';

interface Props {
  title: string;
  name: string;
  onSave: (body: RenameDto) => Promise<unknown>;
  onClose: () => void;
}

export function RenameDialog({ name, ...props }: Props): ReactNode {
  const t = useText(kitMessages);
  const form = useDtoForm(RenameDto, { defaultValues: { name } });
  return (
    <FormDialog form={form} {...props}>
      <TextField name="name" label={t('name')} data-autofocus />
    </FormDialog>
  );
}
