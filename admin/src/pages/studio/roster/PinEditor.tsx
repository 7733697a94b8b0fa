import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  citiesApi,
  rosterApi,
  type LatLng,
  type PinSource,
  type StaffView,
} from '@fleet/contracts';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { MapView, PlaceSearch, showDone, StatusPill, TwoLines, useShowError } from '../../../kit';
import type { Tone } from '../../../theme';
import type { StudioSite } from '../SitePage';
import { rosterMessages } from './messages';

const pinTones: Partial<Record<PinSource, Tone>> = {
  none: 'danger',
  area: 'warning',
  street: 'warning',
};

export function PinPill({ source }: { source: PinSource }): ReactNode {
  const t = useText(rosterMessages);
  return <StatusPill tone={pinTones[source] ?? 'neutral'}>{t(`pin_${source}`)}</StatusPill>;
}

/** Keeps one map from person to person, so that a long review does not reload it. */
export function PinEditor({
  site,
  person,
  onSaved,
}: {
  site: StudioSite;
  person: StaffView;
  onSaved?: () => void;
}): ReactNode {
  const t = useText(rosterMessages);
  const format = useFormat();
  const { city } = site;
  const [moved, setMoved] = useState<{ id: string; at: LatLng } | null>(null);
  const [jumps, setJumps] = useState(0);
  const found = useEndpoint(
    citiesApi.geocode,
    person.address ? { params: { city }, query: { text: person.address } } : null,
  );
  const save = useAction(rosterApi.setPin, {
    onError: useShowError(),
    onSuccess: () => {
      showDone(t('pinSaved'));
      onSaved?.();
    },
  });
  const pin = moved?.id === person.id ? moved.at : person.home;
  const alternatives = found.data?.alternatives.slice(0, 5) ?? [];
  const drop = ({ lat, lng }: LatLng): void => setMoved({ id: person.id, at: { lat, lng } });
  function jump(to: LatLng): void {
    drop(to);
    setJumps(jumps + 1);
  }
  return (
    <Stack gap="sm">
      <Group justify="space-between" wrap="nowrap">
        <TwoLines main={person.name} detail={<bdi>{person.address}</bdi>} />
        <Button
          flex="none"
          disabled={!pin}
          loading={save.isPending}
          onClick={() => pin && save.mutate({ params: { id: person.id }, body: pin })}
        >
          {t('savePin')}
        </Button>
      </Group>
      <PlaceSearch city={city} onPick={jump} aria-label={t('address')} />
      <MapView
        city={city}
        height={380}
        pins={pin ? [{ ...pin, id: 'home', title: person.name }] : []}
        points={alternatives.map(({ lat, lng }, index) => ({
          id: String(index),
          kind: 'stop',
          lat,
          lng,
          label: String(index + 1),
        }))}
        fitTo={pin ? [pin] : [site, ...alternatives]}
        fitKey={`${person.id} ${jumps} ${!person.home && alternatives.length}`}
        closest={pin ? 'street' : 'district'}
        onClick={drop}
        onPinMove={(_, to) => drop(to)}
      />
      <Text size="sm" c="dimmed">
        {t('pinHint')}
      </Text>
      <Group gap="xs">
        {alternatives.map((place, index) => (
          <Button key={index} size="xs" variant="default" maw="100%" onClick={() => jump(place)}>
            {index + 1}.&nbsp;<bdi>{format.name(place.label)}</bdi>
          </Button>
        ))}
      </Group>
    </Stack>
  );
}
