import { type ReactElement, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { type ColorName, colors, sizes } from '../../theme';
import { Directed } from '../direction';
import type { IconName } from '../Icon';
import { type FieldFrameProps, PickerBox } from '../Input';
import { PinPicker } from './PinPicker';
import { PlaceSearch } from './PlaceSearch';
import type { Place } from './types';

export interface PlaceChooserProps extends FieldFrameProps {
  value: Place | null | undefined;
  onChange: (place: Place) => void;
  icon?: IconName;
  accent?: ColorName;
  placeholder?: string;
  /** Offered before anything is typed, such as home and work. */
  saved?: (Place & { icon: IconName; title: string })[];
}

/** A place in the person's city, found by search or by a pin on the map. */
export function PlaceChooser(props: PlaceChooserProps): ReactElement {
  const { label, value } = props;
  const [step, setStep] = useState<'search' | 'pin'>();
  const back = (): void => setStep(step === 'pin' ? 'search' : undefined);
  const choose = ({ lat, lng, label: words }: Place): void => {
    setStep(undefined);
    props.onChange({ lat, lng, label: words });
  };
  return (
    <>
      <PickerBox
        {...props}
        icon={props.icon ?? 'location-outline'}
        text={value?.label}
        onPress={() => setStep('search')}
      />
      {step && (
        <Modal statusBarTranslucent aria-label={label} onRequestClose={back}>
          <View style={styles.ground}>
            <Directed style={styles.page}>
              {step === 'search' ? (
                <PlaceSearch
                  title={label}
                  saved={props.saved}
                  onChoose={choose}
                  onPin={() => setStep('pin')}
                  onBack={back}
                />
              ) : (
                <PinPicker title={label} start={value} onChoose={choose} onBack={back} />
              )}
            </Directed>
          </View>
        </Modal>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, alignItems: 'center', backgroundColor: colors.screen },
  page: { flex: 1, width: '100%', maxWidth: sizes.page },
});
