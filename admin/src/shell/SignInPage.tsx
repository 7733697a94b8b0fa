import {
  useAction,
  useClient,
  useDtoForm,
  useEndpoint,
  useFormat,
  useText,
  words,
} from '@fleet/client';
import { authApi, cityLabels, IsCode, RequestCodeDto, samplesApi } from '@fleet/contracts';
import {
  Button,
  Card,
  Center,
  Divider,
  Group,
  SimpleGrid,
  Stack,
  Text,
  Title,
} from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useShowError } from '../kit/feedback';
import { TextField } from '../kit/fields';
import { Form } from '../kit/Form';
import { Brand, LanguageSwitch } from './Brand';
import { messages } from './messages';

class CodeForm {
  @IsCode() code!: string;
}

function ContactStep({
  contact,
  onSent,
}: {
  contact: string;
  onSent: (contact: string) => void;
}): ReactNode {
  const t = useText(messages);
  const { language } = useFormat();
  const form = useDtoForm(RequestCodeDto, { defaultValues: { contact, language } });
  const request = useAction(authApi.requestCode, {
    refreshes: [],
    onSuccess: (_, { body }) => onSent(body.contact),
  });
  return (
    <Form
      form={form}
      onSave={(body) => request.mutateAsync({ body })}
      buttons={(busy) => (
        <Button type="submit" size="md" loading={busy}>
          {t('sendCode')}
        </Button>
      )}
    >
      <TextField
        name="contact"
        label={t('contact')}
        size="md"
        dir="ltr"
        autoComplete="username"
        autoFocus
      />
    </Form>
  );
}

function CodeStep({ contact, onBack }: { contact: string; onBack: () => void }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const { session } = useClient();
  const form = useDtoForm(CodeForm, { defaultValues: { code: '' } });
  return (
    <Form
      form={form}
      onSave={({ code }) => session.verifyCode({ contact, code, language: format.language })}
      buttons={(busy) => (
        <>
          <Button type="submit" size="md" loading={busy}>
            {t('signIn')}
          </Button>
          <Button variant="subtle" color="gray" onClick={onBack}>
            {t('changeContact')}
          </Button>
        </>
      )}
    >
      <TextField
        name="code"
        label={t('code')}
        description={t('codeSent', { contact: format.contact(contact) })}
        size="md"
        dir="ltr"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
    </Form>
  );
}

function SampleAccounts(): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const format = useFormat();
  const { session } = useClient();
  const showError = useShowError();
  const offered = useEndpoint(samplesApi.list).data ?? [];
  const accounts = ['companyAdmin', 'partner', 'operator'].flatMap((wanted) =>
    offered.filter(({ role }) => role === wanted),
  );
  if (accounts.length === 0) return null;
  return (
    <>
      <Divider label={t('samples')} />
      <SimpleGrid cols={2} spacing="xs">
        {accounts.map(({ role, city }) => (
          <Button
            key={role + city}
            variant="default"
            px="xs"
            fz={13}
            onClick={() => session.enterAsSample(role, city).catch(showError)}
          >
            {word(role)}
            {role !== 'operator' && ` · ${format.name(cityLabels[city])}`}
          </Button>
        ))}
      </SimpleGrid>
    </>
  );
}

export function SignInPage(): ReactNode {
  const t = useText(messages);
  const [{ contact, sent }, setStep] = useState({ contact: '', sent: false });
  return (
    <Center component="main" mih="100dvh" p="md">
      <Stack w={460} maw="100%">
        <Group justify="space-between">
          <Brand />
          <LanguageSwitch />
        </Group>
        <Card padding="xl">
          <Stack>
            <div>
              <Title order={1}>{t('signIn')}</Title>
              <Text size="sm" c="dimmed" mt={4}>
                {t('signInHint')}
              </Text>
            </div>
            {sent ? (
              <CodeStep contact={contact} onBack={() => setStep({ contact, sent: false })} />
            ) : (
              <ContactStep
                contact={contact}
                onSent={(to) => setStep({ contact: to, sent: true })}
              />
            )}
            <SampleAccounts />
          </Stack>
        </Card>
      </Stack>
    </Center>
  );
}
