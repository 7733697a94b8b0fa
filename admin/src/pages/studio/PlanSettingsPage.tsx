import {
  useAction,
  useClient,
  useDtoForm,
  useEndpoint,
  useFormat,
  useText,
  words,
} from '@fleet/client';
import {
  PlanSettingsDto,
  citiesApi,
  cityCentres,
  plansApi,
  type LatLng,
  type Names,
  type PlanSettings,
} from '@fleet/contracts';
import {
  ActionIcon,
  Alert,
  Button,
  Group,
  Pill,
  SegmentedControl,
  SimpleGrid,
  Stack,
} from '@mantine/core';
import { IconPlus, IconTrash } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { useFieldArray } from 'react-hook-form';
import {
  Form,
  LeaveGuard,
  Loaded,
  MapView,
  MoneyField,
  NumberField,
  Page,
  PlaceSearch,
  Section,
  showDone,
  TextField,
  useShowError,
  type MapDot,
} from '../../kit';
import { colors, toneColors } from '../../theme';
import { planMessages } from './plan/messages';
import { settingsMessages } from './settings-messages';
import { SitePage, type StudioSite } from './SitePage';

const limitFields = [
  'maxWalkM',
  'maxRideMin',
  'arrivalMarginMin',
  'leaveMarginMin',
  'dwellS',
  'searchS',
] as const;
const stopLists = ['preferredStops', 'forbiddenStops'] as const;
const stopColors = { preferredStops: toneColors.success, forbiddenStops: toneColors.danger };

export function PlanSettingsPage(): ReactNode {
  const t = useText(planMessages);
  return <SitePage title={t('settings')}>{(site) => <SiteSettings site={site} />}</SitePage>;
}

function SiteSettings({ site }: { site: StudioSite }): ReactNode {
  const t = useText(settingsMessages);
  const planText = useText(planMessages);
  const saved = useEndpoint(plansApi.settings, { params: { siteId: site.id } });
  return (
    <Page
      title={planText('settings')}
      subtitle={site.name}
      back={{ to: '/plans', label: planText('plans') }}
    >
      {saved.data?.isExample && <Alert color="blue">{t('example')}</Alert>}
      <Loaded query={saved}>
        {({ settings }) => <SettingsForm site={site} settings={settings} />}
      </Loaded>
    </Page>
  );
}

function SettingsForm({ site, settings }: { site: StudioSite; settings: PlanSettings }): ReactNode {
  const t = useText(settingsMessages);
  const word = useText(words);
  const form = useDtoForm(PlanSettingsDto, { defaultValues: settings });
  const action = useAction(plansApi.saveSettings);
  async function save(body: PlanSettingsDto): Promise<void> {
    await action.mutateAsync({ params: { siteId: site.id }, body });
    form.reset(form.getValues());
    showDone(t('saved'));
  }
  return (
    <Form
      form={form}
      onSave={save}
      buttons={(isSaving) => (
        <Group justify="flex-end">
          <Button type="submit" loading={isSaving}>
            {word('save')}
          </Button>
        </Group>
      )}
    >
      <LeaveGuard />
      <VehicleTypes />
      <Section title={t('limits')}>
        <SimpleGrid cols={{ base: 2, md: 3 }}>
          {limitFields.map((name) => (
            <NumberField key={name} name={name} label={t(name)} />
          ))}
        </SimpleGrid>
      </Section>
      <SpecialStops site={site} />
    </Form>
  );
}

function VehicleTypes(): ReactNode {
  const t = useText(settingsMessages);
  const { fields, append, remove } = useFieldArray<PlanSettings, 'vehicleTypes'>({
    name: 'vehicleTypes',
  });
  const add = (
    <Button
      variant="default"
      leftSection={<IconPlus size={16} />}
      disabled={fields.length >= 12}
      onClick={() => append({ name: '', seats: 14, dayPiastres: 0, kmPiastres: 0, onHand: null })}
    >
      {t('addVehicle')}
    </Button>
  );
  return (
    <Section title={t('vehicles')} hint={t('vehiclesHint')} actions={add}>
      <Stack gap="xs">
        {fields.map(({ id }, index) => {
          const field = (
            name: string,
            label: string,
          ): { name: string; label?: string; 'aria-label': string; flex: number } => ({
            name: `vehicleTypes.${index}.${name}`,
            label: index === 0 ? label : undefined,
            'aria-label': label,
            flex: 1,
          });
          return (
            <Group key={id} gap="xs" align="flex-start" wrap="nowrap">
              <TextField {...field('name', t('name'))} />
              <NumberField {...field('seats', t('seats'))} />
              <MoneyField {...field('dayPiastres', t('dayRate'))} />
              <MoneyField {...field('kmPiastres', t('kmRate'))} />
              <NumberField {...field('onHand', t('onHand'))} placeholder={t('noLimit')} />
              <ActionIcon
                mt={index === 0 ? 25 : 0}
                size={36}
                variant="subtle"
                color="gray"
                aria-label={t('remove')}
                disabled={fields.length === 1}
                onClick={() => remove(index)}
              >
                <IconTrash size={18} />
              </ActionIcon>
            </Group>
          );
        })}
      </Stack>
    </Section>
  );
}

function SpecialStops({ site }: { site: StudioSite }): ReactNode {
  const t = useText(settingsMessages);
  const format = useFormat();
  const client = useClient();
  const showError = useShowError();
  const { city } = site;
  const [list, setList] = useState<(typeof stopLists)[number]>('preferredStops');
  const lists = {
    preferredStops: useFieldArray<PlanSettings, 'preferredStops'>({ name: 'preferredStops' }),
    forbiddenStops: useFieldArray<PlanSettings, 'forbiddenStops'>({ name: 'forbiddenStops' }),
  };
  const add = ({ lat, lng }: LatLng, label: Names): void =>
    lists[list].append({ lat, lng, name: format.name(label).slice(0, 200) });
  const addAt = (point: LatLng): void =>
    void client
      .call(citiesApi.describe, { params: { city }, query: point })
      .then(({ label }) => add(point, label), showError);
  const points = stopLists.flatMap((name) =>
    lists[name].fields.map(({ id, lat, lng }): MapDot => ({
      id,
      lat,
      lng,
      kind: 'stop',
      color: stopColors[name],
    })),
  );
  return (
    <Section title={t('stops')} hint={t('stopsHint')}>
      <Stack gap="xs">
        <Group gap="xs">
          <SegmentedControl
            value={list}
            onChange={(value) => setList(value as typeof list)}
            data={stopLists.map((value) => ({ value, label: t(value) }))}
          />
          <PlaceSearch
            flex={1}
            city={city}
            aria-label={t('stops')}
            onPick={(place) => add(place, place.label)}
          />
        </Group>
        <MapView
          city={city}
          height={340}
          points={[
            ...points,
            { id: 'site', kind: 'site', lat: site.lat, lng: site.lng, label: site.name },
          ]}
          fitTo={[site, cityCentres[city], ...points]}
          onClick={addAt}
        />
        <Pill.Group>
          {stopLists.flatMap((name) =>
            lists[name].fields.map((stop, index) => (
              <Pill
                key={stop.id}
                size="md"
                withRemoveButton
                c={stopColors[name]}
                bg={colors.page}
                onRemove={() => lists[name].remove(index)}
                removeButtonProps={{ 'aria-label': t('remove'), 'aria-hidden': false, tabIndex: 0 }}
              >
                {t(name)}: <bdi>{stop.name}</bdi>
              </Pill>
            )),
          )}
        </Pill.Group>
      </Stack>
    </Section>
  );
}
