import { useAction, useDtoForm, useFormat, useText, words } from '@fleet/client';
import { ConfirmPhoneDto, NewPhoneDto, profileApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Button, CodeField, Dialog, FormError, Text, TextField } from '../../components';
import { messages } from './messages';

function CodeStep({ phone, onDone }: { phone: string; onDone: () => void }): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const confirm = useAction(profileApi.confirmPhone, { onSuccess: onDone });
  const form = useDtoForm(ConfirmPhoneDto, { defaultValues: { phone, code: '' } });
  const send = form.submit((body) => confirm.mutateAsync({ body }));
  return (
    <>
      <Text color="secondary">{t('codeSent', { phone: format.contact(phone) })}</Text>
      <CodeField
        inputMode="numeric"
        autoComplete="one-time-code"
        onComplete={send}
        control={form.control}
        name="code"
        label={t('code')}
      />
      <FormError control={form.control} />
      <Button label={word('confirm')} busy={confirm.isPending} onPress={send} />
    </>
  );
}

export function PhoneDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useText(messages);
  const [phone, setPhone] = useState<string>();
  const request = useAction(profileApi.requestPhone, { refreshes: [] });
  const form = useDtoForm(NewPhoneDto, { defaultValues: { phone: '' } });
  const send = form.submit(async (body) => {
    await request.mutateAsync({ body });
    setPhone(body.phone);
  });
  return (
    <Dialog title={t('phone')} onClose={onClose}>
      {phone ? (
        <CodeStep phone={phone} onDone={onClose} />
      ) : (
        <>
          <TextField
            ltr
            keyboardType="phone-pad"
            control={form.control}
            name="phone"
            label={t('newPhone')}
          />
          <FormError control={form.control} />
          <Button label={t('sendCode')} busy={request.isPending} onPress={send} />
        </>
      )}
    </Dialog>
  );
}
