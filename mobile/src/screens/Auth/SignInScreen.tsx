import { useClient, useDtoForm, useLanguage, useText } from '@fleet/client';
import { RequestCodeDto, authApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Button, FormError, LanguageButton, Page, TextField } from '../../components';
import { CodeScreen, type SentCode } from './CodeScreen';
import { messages } from './messages';
import { RouteArt } from './RouteArt';
import { SampleAccounts } from './SampleAccounts';

export function SignInScreen(): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const language = useLanguage();
  const form = useDtoForm(RequestCodeDto, { defaultValues: { contact: '' } });
  const [sent, setSent] = useState<SentCode>();
  const { isSubmitting } = form.formState;

  const send = form.submit(async ({ contact }) => {
    const { resendInS } = await client.call(authApi.requestCode, { body: { contact, language } });
    setSent({ contact, resendInS });
  });

  if (sent) return <CodeScreen sent={sent} onBack={() => setSent(undefined)} />;
  return (
    <Page
      hero={<RouteArt />}
      title={t('title')}
      subtitle={t('subtitle')}
      badge="Ride Sharing Fleet"
      actions={<LanguageButton />}
      footer={<Button label={t('sendCode')} busy={isSubmitting} onPress={send} />}
    >
      <TextField
        ltr
        control={form.control}
        name="contact"
        label={t('contact')}
        hint={t('contactHint')}
        placeholder="010 1234 5678"
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
        onSubmitEditing={() => send()}
      />
      <FormError control={form.control} />
      <SampleAccounts />
    </Page>
  );
}
