import { useClient, useDtoForm, useText } from '@fleet/client';
import { IsText, meApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, FormError, Page, TextField } from '../../components';
import { messages } from './messages';

/** The route takes any one of its fields; this step needs the name. */
class NameForm {
  @IsText({ max: 80 }) name!: string;
}

export function NameScreen(): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const form = useDtoForm(NameForm, { defaultValues: { name: '' } });
  const save = form.submit((body) => client.call(meApi.update, { body }));
  return (
    <Page
      title={t('nameTitle')}
      subtitle={t('nameBody')}
      actions={
        <Button kind="quiet" label={t('signOut')} onPress={() => client.session.signOut()} />
      }
      footer={<Button label={t('next')} busy={form.formState.isSubmitting} onPress={save} />}
    >
      <TextField
        autoFocus
        control={form.control}
        name="name"
        label={t('name')}
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={() => save()}
      />
      <FormError control={form.control} />
    </Page>
  );
}
