import { useAction, useEndpoint, useErrorText, useText } from '@fleet/client';
import { rosterApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Loaded, Page, PinPicker, showToast } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';

export function HomePinScreen({ route, navigation }: ScreenProps<'HomePin'>): ReactElement {
  const t = useText(messages);
  const errorText = useErrorText();
  const { staffId: id } = route.params;
  const places = useEndpoint(rosterApi.myPlaces);
  const confirm = useAction(rosterApi.confirmPin, {
    onError: (error) => showToast(errorText(error)),
    onSuccess: () => {
      showToast(t('homeSaved'));
      navigation.goBack();
    },
  });
  if (!places.data)
    return (
      <Page title={t('yourHome')}>
        <Loaded query={places}>{() => null}</Loaded>
      </Page>
    );
  return (
    <PinPicker
      title={t('yourHome')}
      confirmLabel={t('confirmHome')}
      start={places.data.find((place) => place.id === id)?.home}
      busy={confirm.isPending}
      onBack={() => navigation.goBack()}
      onChoose={({ lat, lng }) => confirm.mutate({ params: { id }, body: { lat, lng } })}
    />
  );
}
