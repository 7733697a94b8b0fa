import { useAction, useClient, useDtoForm, useFormat, useText } from '@fleet/client';
import { InterestDto, cityLabels, cityNames, meApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator } from 'react-native';
import {
  Button,
  Callout,
  ErrorNote,
  FormError,
  LanguageButton,
  ListRow,
  Page,
  TextField,
} from '../../components';
import { messages } from './messages';

function NotAvailableScreen({ onBack }: { onBack: () => void }): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const form = useDtoForm(InterestDto, { defaultValues: { place: '' } });
  const [savedPlace, setSavedPlace] = useState<string>();
  const { isSubmitting } = form.formState;
  const save = form.submit(async (body) => {
    await client.call(meApi.saveInterest, { body });
    setSavedPlace(body.place);
  });
  return (
    <Page
      title={t('awayTitle')}
      subtitle={t('awayBody')}
      onBack={onBack}
      footer={
        savedPlace ? (
          <Button kind="secondary" label={t('backToCities')} onPress={onBack} />
        ) : (
          <Button label={t('saveInterest')} busy={isSubmitting} onPress={save} />
        )
      }
    >
      {savedPlace ? (
        <Callout
          color="success"
          icon="checkmark-circle"
          text={t('interestSaved', { place: savedPlace })}
        />
      ) : (
        <TextField control={form.control} name="place" label={t('place')} />
      )}
      <FormError control={form.control} />
    </Page>
  );
}

export function CityGateScreen(): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const [away, setAway] = useState(false);
  const update = useAction(meApi.update, { refreshes: [] });
  if (away) return <NotAvailableScreen onBack={() => setAway(false)} />;
  return (
    <Page title={t('cityTitle')} subtitle={t('cityBody')} actions={<LanguageButton />}>
      {cityNames.map((city) => (
        <ListRow
          key={city}
          icon={city === 'cairo' ? 'business' : 'boat'}
          title={format.name(cityLabels[city])}
          detail={t(city)}
          end={update.isPending && update.variables.body.city === city && <ActivityIndicator />}
          onPress={() => update.mutate({ body: { city } })}
        />
      ))}
      <ListRow
        icon="compass"
        accent="secondary"
        title={t('elsewhere')}
        detail={t('elsewhereAbout')}
        onPress={() => setAway(true)}
      />
      <ErrorNote error={update.error} />
    </Page>
  );
}
