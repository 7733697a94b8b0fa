import { useClient, useLanguage, useText } from '@fleet/client';
import { citiesApi, describeError, isServed } from '@fleet/contracts';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useCity } from '../../hooks/useCity';
import { findMyPosition } from '../../location/position';
import { colors } from '../../theme';
import { Callout, ListRow } from '../Card';
import { messages } from '../messages';
import type { Place } from './types';

/** Chooses where the phone is, in one tap. */
export function MyLocationRow({ onChoose }: { onChoose: (place: Place) => void }): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const language = useLanguage();
  const city = useCity();

  async function findPlace(): Promise<Place> {
    const here = await findMyPosition();
    if (!here) throw new Error(t('noLocation'));
    if (!isServed(here, city))
      throw new Error(describeError({ code: 'outsideServiceArea' }, language));
    // The place serves without its name.
    const named = await client
      .call(citiesApi.describe, { params: { city }, query: here })
      .catch(() => null);
    return { ...here, label: named?.label[language] || t('pinned') };
  }

  const locate = useMutation({ mutationFn: findPlace });
  return (
    <>
      <ListRow
        bare
        icon="locate"
        title={t('myLocation')}
        end={
          locate.isPending && <ActivityIndicator aria-label={t('loading')} color={colors.lines} />
        }
        onPress={() => locate.mutate(undefined, { onSuccess: onChoose })}
      />
      {locate.error && <Callout text={locate.error.message} />}
    </>
  );
}
