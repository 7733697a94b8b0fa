import { useAction, useText } from '@fleet/client';
import {
  type SavedPlaceKind,
  type SavedPlaces,
  bookingsApi,
  savedPlaceKinds,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import {
  Column,
  ErrorNote,
  type IconName,
  type Place,
  PlaceChooser,
  Row,
  Text,
  showToast,
  Button,
} from '../../../components';
import { searchMessages } from '../search-messages';

const icons: Record<SavedPlaceKind, IconName> = { home: 'home', work: 'briefcase' };

interface EndChooserProps {
  end: 'from' | 'to';
  place: Place | undefined;
  saved: SavedPlaces;
  onChange: (place: Place) => void;
}

/** One end of a journey. A place that is not saved yet can be kept as home or work. */
export function EndChooser({ end, place, saved, onChange }: EndChooserProps): ReactElement {
  const t = useText(searchMessages);
  const save = useAction(bookingsApi.savePlace, { onSuccess: () => showToast(t('placeSaved')) });
  const offered = savedPlaceKinds.flatMap((kind) =>
    saved[kind] ? { ...saved[kind], icon: icons[kind], title: t(kind) } : [],
  );
  const isNew = place && !offered.some(({ lat, lng }) => lat === place.lat && lng === place.lng);
  return (
    <Column gap={0}>
      <PlaceChooser
        label={t(end)}
        icon={end === 'from' ? 'radio-button-on' : 'location'}
        value={place}
        saved={offered}
        onChange={onChange}
      />
      {isNew && (
        <Row wrap gap={4}>
          <Text variant="detail">{t('saveAs')}</Text>
          {savedPlaceKinds.map((kind) => (
            <Button
              kind="quiet"
              key={kind}
              icon={icons[kind]}
              label={t(kind)}
              name={`${t('saveAs')} ${t(kind)}`}
              disabled={save.isPending}
              onPress={() =>
                save.mutate({
                  params: { kind },
                  body: { lat: place.lat, lng: place.lng, label: place.label },
                })
              }
            />
          ))}
        </Row>
      )}
      <ErrorNote error={save.error} />
    </Column>
  );
}
