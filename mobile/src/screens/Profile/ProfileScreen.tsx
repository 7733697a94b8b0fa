import { useAction, useClient, useDtoForm, useFormat, useMe, useText, words } from '@fleet/client';
import {
  UpdateMeDto,
  cityLabels,
  cityNames,
  meApi,
  mutableSubjects,
  profileApi,
} from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Card,
  Choices,
  ErrorNote,
  FormError,
  ListRow,
  Page,
  SwitchRow,
  Text,
  TextField,
  ask,
  showToast,
  useDiscardGuard,
} from '../../components';
import { getOutbox } from '../../outbox/app-outbox';
import { messages } from './messages';
import { PhoneDialog } from './PhoneDialog';

const languageChoices = [
  { value: 'ar', label: 'العربية' },
  { value: 'en', label: 'English' },
] as const;

function NameCard(): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const { name, displayName } = useMe();
  const update = useAction(meApi.update, { onSuccess: () => showToast(t('saved')) });
  const form = useDtoForm(UpdateMeDto, { values: { name, displayName: displayName ?? '' } });
  const { isDirty } = form.formState;
  useDiscardGuard(isDirty);
  return (
    <Card>
      <TextField control={form.control} name="name" label={t('name')} />
      <TextField control={form.control} name="displayName" label={t('displayName')} />
      <FormError control={form.control} />
      {isDirty && (
        <Button
          label={word('save')}
          busy={update.isPending}
          onPress={form.submit((body) => update.mutateAsync({ body }))}
        />
      )}
    </Card>
  );
}

function AlertsCard(): ReactElement {
  const t = useText(messages);
  const me = useMe();
  const setMuted = useAction(profileApi.setMuted, { refreshes: [meApi.get.path] });
  const muted = (!setMuted.isError && setMuted.variables?.body.subjects) || me.mutedSubjects;
  return (
    <Card title={t('alerts')}>
      <Text variant="detail">{t('alertsBody')}</Text>
      {mutableSubjects.map((subject) => (
        <SwitchRow
          key={subject}
          label={t(subject)}
          value={!muted.includes(subject)}
          onChange={(on) =>
            setMuted.mutate({
              body: {
                subjects: on ? muted.filter((each) => each !== subject) : [...muted, subject],
              },
            })
          }
        />
      ))}
      <ErrorNote error={setMuted.error} />
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const client = useClient();
  const me = useMe();
  const [changesPhone, setChangesPhone] = useState(false);
  // Taken now: the server closes the socket, and so signs them out, before it answers.
  const [outbox] = useState(getOutbox);
  const move = useAction(meApi.update);
  const erase = useAction(profileApi.erase, { onSuccess: forgetEverything });

  async function forgetEverything(): Promise<void> {
    outbox.erase();
    await client.session.signOut();
  }

  async function confirmErasing(): Promise<void> {
    const question = { title: t('eraseTitle'), body: t('eraseBody'), confirmLabel: t('erase') };
    if (await ask({ ...question, danger: true })) erase.mutate();
  }

  return (
    <Page title={t('profile')}>
      <NameCard />
      <ListRow
        icon="call"
        title={t('phone')}
        detail={me.phone ? format.contact(me.phone) : t('noPhone')}
        onPress={() => setChangesPhone(true)}
      />
      <Card title={t('language')}>
        <Choices
          label={t('language')}
          options={[...languageChoices]}
          value={format.language}
          onChoose={(language) => client.setLanguage(language)}
        />
      </Card>
      <Card title={t('city')}>
        <Choices
          label={t('city')}
          options={cityNames.map((value) => ({ value, label: format.name(cityLabels[value]) }))}
          value={me.city ?? 'cairo'}
          onChoose={(city) => move.mutate({ body: { city } })}
        />
        <ErrorNote error={move.error} />
      </Card>
      <AlertsCard />
      <ErrorNote error={erase.error} />
      <Button kind="danger" label={t('erase')} busy={erase.isPending} onPress={confirmErasing} />
      {changesPhone && <PhoneDialog onClose={() => setChangesPhone(false)} />}
    </Page>
  );
}
