import { useAction, useEndpoint, useErrorText, useText } from '@fleet/client';
import { LatLng, rosterApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Loaded, Page, PinPicker, PlaceSearch, showToast } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';

export function HomePinScreen({ route, navigation }: ScreenProps<'HomePin'>): ReactElement {
  const t = useText(messages);
  const errorText = useErrorText();
  const { staffId: id } = route.params;
  const places = useEndpoint(rosterApi.myPlaces);
  // A search gets near the home, and the pin finds the door.
  const [pinning, setPinning] = useState<{ near?: LatLng }>();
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
  const saved = places.data.find((place) => place.id === id)?.home;
  if (!saved && !pinning)
    return (
      <PlaceSearch
        title={t('yourHome')}
        onChoose={(near) => setPinning({ near })}
        onPin={() => setPinning({})}
        onBack={navigation.goBack}
      />
    );

  return (
    <PinPicker
      title={t('yourHome')}
      confirmLabel={t('confirmHome')}
      start={pinning?.near ?? saved}
      busy={confirm.isPending}
      onBack={pinning ? () => setPinning(undefined) : navigation.goBack}
      onChoose={({ lat, lng }) => confirm.mutate({ params: { id }, body: { lat, lng } })}
    />
  );
}
