import { useAction, useClient, useDtoForm, useFormat, useNow, useText } from '@fleet/client';
import { IsCode, authApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Button, ErrorNote, FormError, Page, Text, CodeField, showToast } from '../../components';
import { messages } from './messages';

export interface SentCode {
  contact: string;
  resendInS: number;
}

class CodeForm {
  @IsCode() code!: string;
}

export function CodeScreen({ sent, onBack }: { sent: SentCode; onBack: () => void }): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const format = useFormat();
  const { contact } = sent;
  const { language } = format;
  const form = useDtoForm(CodeForm, { defaultValues: { code: '' } });
  const [resendAtMs, setResendAtMs] = useState(() => Date.now() + sent.resendInS * 1000);
  const waitS = Math.floor((resendAtMs - useNow(1)) / 1000);
  const verify = form.submit(({ code }) => client.session.verifyCode({ contact, code, language }));
  const resend = useAction(authApi.requestCode, {
    refreshes: [],
    onSuccess({ resendInS }) {
      setResendAtMs(Date.now() + resendInS * 1000);
      form.reset();
      showToast(t('resent'));
    },
  });

  return (
    <Page
      title={t('codeTitle')}
      subtitle={t('codeSent', { contact: format.contact(contact) })}
      onBack={onBack}
      footer={<Button label={t('signIn')} busy={form.formState.isSubmitting} onPress={verify} />}
    >
      <CodeField
        control={form.control}
        name="code"
        label={t('code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        onComplete={verify}
      />
      <FormError control={form.control} />
      <ErrorNote error={resend.error} />
      {waitS > 0 ? (
        <Text center color="secondary">
          {t('resendIn', { waitS })}
        </Text>
      ) : (
        <Button
          kind="quiet"
          label={t('resend')}
          busy={resend.isPending}
          onPress={() => resend.mutate({ body: { contact, language } })}
        />
      )}
    </Page>
  );
}
