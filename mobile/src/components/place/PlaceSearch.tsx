import { useEndpoint, useLanguage, useText } from '@fleet/client';
import { citiesApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCity } from '../../hooks/useCity';
import { useSettled } from '../../hooks/useSettled';
import { space } from '../../theme';
import { ListRow } from '../Card';
import type { IconName } from '../Icon';
import { Input } from '../Input';
import { Column } from '../layout';
import { messages } from '../messages';
import { PageFrame } from '../Page';
import { EmptyState, Loaded } from '../states';
import { Text } from '../Text';
import { MyLocationRow } from './MyLocationRow';
import type { Place } from './types';

interface PlaceSearchProps {
  title: string;
  saved?: (Place & { icon: IconName; title: string })[];
  onChoose: (place: Place) => void;
  onPin: () => void;
  onBack: () => void;
}

function Results({ text, onChoose }: { text: string } & PlaceSearchProps): ReactElement {
  const t = useText(messages);
  const language = useLanguage();
  const places = useEndpoint(citiesApi.search, { params: { city: useCity() }, query: { text } });
  return (
    <Loaded query={places}>
      {(found) =>
        found.length ? (
          <Column role="list">
            {found.map((place, index) => (
              <View key={index} role="listitem">
                <ListRow
                  bare
                  icon="location-outline"
                  accent="secondary"
                  title={place.label[language]}
                  onPress={() => onChoose({ ...place, label: place.label[language] })}
                />
              </View>
            ))}
          </Column>
        ) : (
          <EmptyState icon="search" title={t('noPlaces')} body={t('noPlacesBody')} />
        )
      }
    </Loaded>
  );
}

export function PlaceSearch(props: PlaceSearchProps): ReactElement {
  const t = useText(messages);
  const [typed, setTyped] = useState('');
  const text = useSettled(typed.trim());
  return (
    <PageFrame onBack={props.onBack} lead={<Text variant="cardTitle">{props.title}</Text>}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
        <Input
          autoFocus
          label={t('searchPlace')}
          placeholder={t('searchHint')}
          returnKeyType="search"
          maxLength={300}
          value={typed}
          onChangeText={setTyped}
        />
        <ListRow bare icon="map-outline" title={t('pinOnMap')} onPress={props.onPin} />
        {text ? (
          <Results {...props} text={text} />
        ) : (
          <>
            <MyLocationRow onChoose={props.onChoose} />
            {props.saved?.map((place) => (
              <ListRow
                key={place.title}
                bare
                icon={place.icon}
                title={place.title}
                detail={place.label}
                onPress={() => props.onChoose(place)}
              />
            ))}
          </>
        )}
      </ScrollView>
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingVertical: 8, gap: space.gap },
});
