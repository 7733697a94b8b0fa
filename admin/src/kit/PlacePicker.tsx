import { useClient, useEndpoint, useErrorText, useFormat, useText } from '@fleet/client';
import {
  citiesApi,
  describeError,
  isServed,
  type CityName,
  type LabelledPointDto,
  type LatLng,
  type PlaceView,
} from '@fleet/contracts';
import { Loader, Select, Stack, Text, type SelectProps } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { IconSearch } from '@tabler/icons-react';
import { useRef, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { MapView } from './map/MapView';
import { kitMessages } from './messages';

/** Type-ahead over the city's places. It empties after each pick. */
export function PlaceSearch({
  city,
  onPick,
  ...props
}: SelectProps & { city: CityName; onPick: (place: PlaceView) => void }): ReactNode {
  const t = useText(kitMessages);
  const format = useFormat();
  const errorText = useErrorText();
  const [typed, setTyped] = useState('');
  const [text] = useDebouncedValue(typed.trim(), 200);
  const found = useEndpoint(citiesApi.search, text ? { params: { city }, query: { text } } : null);
  const places = found.data ?? [];
  return (
    <Select
      searchable
      value={null}
      placeholder={t('findPlace')}
      leftSection={<IconSearch size={16} />}
      rightSection={found.isFetching ? <Loader size={14} /> : <span />}
      searchValue={typed}
      onSearchChange={setTyped}
      data={places.map(({ label }, index) => ({ value: String(index), label: format.name(label) }))}
      filter={({ options }) => options}
      nothingFoundMessage={found.error ? errorText(found.error) : found.data && t('noMatch')}
      onChange={(index) => {
        if (index !== null) onPick(places[Number(index)]);
        setTyped('');
      }}
      {...props}
    />
  );
}

interface Props {
  city: CityName;
  label: string;
  value: LabelledPointDto | null;
  onChange: (place: LabelledPointDto) => void;
  error?: string;
  height?: number;
}

/** Search, click the map or drag the pin. */
function PlacePicker({ city, label, value, onChange, error, height = 280 }: Props): ReactNode {
  const t = useText(kitMessages);
  const format = useFormat();
  const client = useClient();
  const [searches, setSearches] = useState(0);
  const latest = useRef<LatLng>(null);

  function drop(point: LatLng): void {
    latest.current = point;
    onChange({ ...point, label: `${point.lat.toFixed(5)}, ${point.lng.toFixed(5)}` });
    // The coordinates stand as the label if the place cannot be named.
    client.call(citiesApi.describe, { params: { city }, query: point }).then(
      (named) =>
        latest.current === point && onChange({ ...point, label: format.name(named.label) }),
      () => null,
    );
  }
  function pick({ lat, lng, label: names }: PlaceView): void {
    latest.current = null;
    onChange({ lat, lng, label: format.name(names) });
    setSearches(searches + 1);
  }

  const outside = value && !isServed(value, city);
  return (
    <Stack gap="xs">
      <PlaceSearch
        city={city}
        label={label}
        onPick={pick}
        error={outside ? describeError({ code: 'outsideServiceArea' }, format.language) : error}
      />
      <MapView
        city={city}
        height={height}
        pins={value ? [{ ...value, id: 'place', title: value.label }] : []}
        fitTo={value ? [value] : []}
        fitKey={searches}
        onClick={drop}
        onPinMove={(_, to) => drop(to)}
      />
      <Text size="sm" c={value ? undefined : 'dimmed'} aria-live="polite">
        <bdi>{value?.label ?? t('placeHint')}</bdi>
      </Text>
    </Stack>
  );
}

export function PlaceField({
  name,
  ...props
}: Pick<Props, 'city' | 'label' | 'height'> & { name: string }): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <PlacePicker
      {...props}
      value={field.value ?? null}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}
