import { useClient, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  citiesApi,
  describeError,
  isServed,
  maxStops,
  type CityName,
  type LatLng,
  type RouteStopsDto,
  type SiteView,
} from '@fleet/contracts';
import { ActionIcon, Badge, Button, Grid, Group, Stack, Text } from '@mantine/core';
import { keepPreviousData } from '@tanstack/react-query';
import { IconArrowDown, IconArrowUp, IconX } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { joinDetails, kitMessages, MapView, PlaceSearch, Section, TextField } from '../../kit';
import { colors } from '../../theme';
import { drawMessages } from './draw-messages';

const SITES_OFFERED = 4;

/** Edits the `stops` of the form around it, on a map and in a list. Its children go under the list. */
export function StopsEditor({
  city,
  sites = [],
  children,
}: {
  city: CityName;
  /** Offered as the destination. */
  sites?: SiteView[];
  children?: ReactNode;
}): ReactNode {
  const t = useText(drawMessages);
  const kit = useText(kitMessages);
  const format = useFormat();
  const client = useClient();
  const form = useFormContext<RouteStopsDto>();
  const { fields, insert, remove, swap } = useFieldArray<RouteStopsDto, 'stops', 'key'>({
    name: 'stops',
    keyName: 'key',
  });
  const stops = useWatch<RouteStopsDto, 'stops'>({ name: 'stops' });
  const { errors } = useFormState<RouteStopsDto>();
  const [found, setFound] = useState<LatLng>();
  const [refusal, setRefusal] = useState<string>();
  const points = stops.map(({ lat, lng }) => ({ lat, lng }));
  const preview = useEndpoint(
    citiesApi.route,
    points.length > 1 ? { params: { city }, body: { points } } : null,
    { placeholderData: keepPreviousData },
  );
  const route = points.length > 1 ? preview.data : undefined;

  // A saved stop or a site at the end is the line's destination, and stays there.
  const last = stops.at(-1);
  const hasDestination =
    Boolean(last?.id) || sites.some(({ lat, lng }) => lat === last?.lat && lng === last.lng);

  function accepts(point: LatLng): boolean {
    const served = isServed(point, city);
    setRefusal(served ? undefined : describeError({ code: 'outsideServiceArea' }, format.language));
    return served;
  }
  function add({ lat, lng }: LatLng, label: string): void {
    if (stops.length >= maxStops || !accepts({ lat, lng })) return;
    const index = stops.length - (hasDestination ? 1 : 0);
    insert(index, { lat, lng, label }, { shouldFocus: false });
  }
  function addAt(point: LatLng): void {
    add(point, t('newStop'));
    // Stops may be reordered or renamed before the answer comes. Without one, the stand-in name stays.
    client.call(citiesApi.describe, { params: { city }, query: point }).then(
      ({ label }) => {
        const index = form
          .getValues('stops')
          .findIndex((stop) => stop.lat === point.lat && stop.label === t('newStop'));
        if (index >= 0) form.setValue(`stops.${index}.label`, format.name(label));
      },
      () => null,
    );
  }
  function move(index: number, to: LatLng): void {
    if (!accepts(to)) return;
    form.setValue(`stops.${index}.lat`, to.lat, { shouldDirty: true });
    form.setValue(`stops.${index}.lng`, to.lng, { shouldDirty: true });
  }

  const colorOf = (index: number): string =>
    (index > 0 || hasDestination) && index === stops.length - 1 ? colors.success : colors.accent;
  const summary =
    route &&
    joinDetails([
      format.distance(route.distanceM),
      format.duration(route.durationS),
      route.estimated && t('estimated'),
    ]);
  return (
    <Grid>
      <Grid.Col span={{ base: 12, md: 5.4 }}>
        <Stack>
          <Section title={t('stops')} hint={summary}>
            <Stack gap="xs">
              {fields.map(({ key }, index) => (
                <Group key={key} gap={4} wrap="nowrap">
                  <Badge circle size="lg" flex="none" me={4} bg={colorOf(index)} c={colors.sidebar}>
                    {index + 1}
                  </Badge>
                  <TextField
                    name={`stops.${index}.label`}
                    aria-label={t('stopName', { number: index + 1 })}
                    flex={1}
                  />
                  <ActionIcon
                    variant="default"
                    aria-label={t('earlier')}
                    disabled={index === 0}
                    onClick={() => swap(index, index - 1)}
                  >
                    <IconArrowUp size={16} />
                  </ActionIcon>
                  <ActionIcon
                    variant="default"
                    aria-label={t('later')}
                    disabled={index === fields.length - 1}
                    onClick={() => swap(index, index + 1)}
                  >
                    <IconArrowDown size={16} />
                  </ActionIcon>
                  <ActionIcon
                    variant="default"
                    aria-label={kit('remove')}
                    onClick={() => remove(index)}
                  >
                    <IconX size={16} />
                  </ActionIcon>
                </Group>
              ))}
              <PlaceSearch
                city={city}
                aria-label={t('addStop')}
                error={refusal}
                disabled={stops.length >= maxStops}
                onPick={(place) => {
                  add(place, format.name(place.label));
                  setFound(place);
                }}
              />
              {!hasDestination && sites.length > 0 && (
                <Group gap="xs">
                  {sites.slice(0, SITES_OFFERED).map((site) => (
                    <Button
                      key={site.id}
                      size="compact-sm"
                      variant="default"
                      maw="100%"
                      onClick={() => {
                        add(site, site.name);
                        setFound(site);
                      }}
                    >
                      <bdi>{t('endAt', { site: site.name })}</bdi>
                    </Button>
                  ))}
                </Group>
              )}
              {stops.length < 2 && (
                <Text size="sm" c={errors.stops ? 'red.4' : 'dimmed'}>
                  {t('needsStops')}
                </Text>
              )}
              {stops.length >= 2 && errors.stops && (
                <Text size="sm" c="red.4">
                  {errors.stops.message ?? errors.stops.root?.message}
                </Text>
              )}
            </Stack>
          </Section>
          {children}
        </Stack>
      </Grid.Col>
      <Grid.Col span={{ base: 12, md: 6.6 }}>
        <MapView
          city={city}
          height="max(420px, 100dvh - 220px)"
          fitTo={found ? [...points, found] : points}
          fitKey={found?.lat}
          routes={route && [{ id: 'preview', path: route.path, dashed: true }]}
          pins={stops.map(({ lat, lng, label }, index) => ({
            id: String(index),
            lat,
            lng,
            title: label,
            text: String(index + 1),
            color: colorOf(index),
          }))}
          onPinMove={(id, to) => move(Number(id), to)}
          onClick={addAt}
        />
      </Grid.Col>
    </Grid>
  );
}
