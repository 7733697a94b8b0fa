import { useEndpoint, useLanguage, useText } from '@fleet/client';
import {
  type LatLng,
  citiesApi,
  cityCentres,
  describeError,
  isServed,
  straightM,
} from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCity } from '../../hooks/useCity';
import { findMyPosition } from '../../location/position';
import { Button, IconButton } from '../Button';
import { Callout } from '../Card';
import { Icon } from '../Icon';
import { CityMap } from '../map/CityMap';
import { messages } from '../messages';
import { PageFrame } from '../Page';
import { Text } from '../Text';
import type { Place } from './types';

interface PinPickerProps {
  title: string;
  start?: LatLng | null;
  onChoose: (place: Place) => void;
  onBack: () => void;
  confirmLabel?: string;
  busy?: boolean;
}

const pinSize = 44;
const unmovedM = 25;

/** A whole page: the map moves under a fixed pin, which has to end inside the service area. */
export function PinPicker(props: PinPickerProps): ReactElement {
  const t = useText(messages);
  const language = useLanguage();
  const city = useCity();
  const { lat, lng } = props.start ?? cityCentres[city];
  const [focus, setFocus] = useState<LatLng>();
  const [locateCount, setLocateCount] = useState(0);
  const [unlocated, setUnlocated] = useState(false);
  const [centre, setCentre] = useState({ lat, lng });
  const named = useEndpoint(citiesApi.describe, { params: { city }, query: centre });
  const label = named.data?.label[language] || t('pinned');
  const served = isServed(centre, city);
  // The middle of the city is only where the map opens, and must not pass for an answer.
  const isPlaced = !!props.start || straightM(centre, cityCentres[city]) > unmovedM;
  const start = props.start ? [props.start] : undefined;

  const locate = async (): Promise<void> => {
    const here = await findMyPosition();
    setUnlocated(!here);
    if (!here) return;
    setFocus(here);
    setCentre(here);
    setLocateCount(locateCount + 1);
  };

  return (
    <PageFrame
      onBack={props.onBack}
      lead={<Text variant="cardTitle">{props.title}</Text>}
      actions={<IconButton icon="locate" label={t('myLocation')} onPress={locate} />}
      footer={
        <>
          <View style={styles.words}>
            {served ? (
              <>
                <Text variant="cardTitle" numberOfLines={1}>
                  {label}
                </Text>
                <Text variant="detail">{t(unlocated ? 'noLocation' : 'moveMap')}</Text>
              </>
            ) : (
              <Callout
                color="danger"
                text={describeError({ code: 'outsideServiceArea' }, language)}
              />
            )}
          </View>
          <Button
            label={props.confirmLabel ?? t('usePlace')}
            disabled={!served || !isPlaced}
            busy={props.busy}
            onPress={() => props.onChoose({ ...centre, label })}
          />
        </>
      }
    >
      <CityMap
        fit={focus ? [focus] : start}
        recentreCount={locateCount}
        onCentreChange={setCentre}
      />
      <View style={styles.pin}>
        <Icon name="location" size={pinSize} color={served ? 'lines' : 'danger'} />
      </View>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  words: { minHeight: 72, justifyContent: 'center' },
  pin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // The pin's tip, not its middle, marks the spot.
    paddingBottom: pinSize,
    pointerEvents: 'none',
  },
});
