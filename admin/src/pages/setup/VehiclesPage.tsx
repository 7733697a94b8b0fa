import { useAction, useDtoForm, useEndpoint, useText, words } from '@fleet/client';
import { vehicleCategories, VehicleDto, vehiclesApi, type VehicleView } from '@fleet/contracts';
import { Button, Group } from '@mantine/core';
import { IconBus } from '@tabler/icons-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import {
  AddButton,
  FormDialog,
  joinDetails,
  kitMessages,
  NumberField,
  Page,
  Plate,
  QueryTable,
  Section,
  SelectField,
  StatusPill,
  SwitchField,
  TextField,
  TwoLines,
  useAddDialog,
  useSearchedList,
} from '../../kit';
import { messages } from './partner-messages';

function VehicleDialog({
  vehicle,
  onClose,
}: {
  vehicle?: VehicleView;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const create = useAction(vehiclesApi.create);
  const update = useAction(vehiclesApi.update);
  const {
    plate = '',
    category = 'van',
    seats = 14,
    active = true,
    model,
    capacityKg,
  } = vehicle ?? {};
  const form = useDtoForm(VehicleDto, {
    defaultValues: { plate, category, seats, active, model, capacityKg },
  });
  const save = (body: VehicleDto): Promise<VehicleView> =>
    vehicle
      ? update.mutateAsync({ params: { id: vehicle.id }, body })
      : create.mutateAsync({ body });
  return (
    <FormDialog
      title={t(vehicle ? 'editVehicle' : 'addVehicle')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <Group grow align="flex-start">
        <TextField
          name="plate"
          label={t('plate')}
          dir="auto"
          placeholder="ق ط ر 1234"
          data-autofocus
        />
        <SelectField
          name="category"
          label={t('category')}
          data={vehicleCategories.map((value) => ({ value, label: word(value) }))}
        />
      </Group>
      <TextField name="model" label={t('model')} />
      <Group grow align="flex-start">
        <NumberField name="seats" label={t('seats')} />
        <NumberField name="capacityKg" label={t('capacityKg')} />
      </Group>
      {vehicle && <SwitchField name="active" label={t('inService')} />}
    </FormDialog>
  );
}

export function VehiclesPage(): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const word = useText(words);
  const { query, paging, searchBox, empty } = useSearchedList();
  const vehicles = useEndpoint(vehiclesApi.list, { query });
  const [adding, dialog] = useAddDialog();
  const [edited, setEdited] = useState<VehicleView | null>(null);
  return (
    <Page
      title={t('vehicles')}
      subtitle={t('vehiclesHint')}
      actions={<AddButton onClick={dialog.open}>{t('addVehicle')}</AddButton>}
    >
      <Section flush actions={searchBox}>
        <QueryTable
          query={vehicles}
          paging={paging}
          rowKey={({ id }) => id}
          empty={empty({ icon: IconBus, title: t('noVehicles'), hint: t('noVehiclesHint') })}
          columns={[
            { title: t('plate'), cell: ({ plate }) => <Plate>{plate}</Plate> },
            {
              title: t('category'),
              cell: ({ category, model }) => <TwoLines main={word(category)} detail={model} />,
            },
            { title: t('seats'), cell: ({ seats }) => seats },
            { title: t('lines'), cell: ({ lines }) => joinDetails(lines) || '—' },
            {
              title: kit('status'),
              cell: ({ active }) => (
                <StatusPill tone={active ? 'success' : 'neutral'}>
                  {t(active ? 'inService' : 'outOfService')}
                </StatusPill>
              ),
            },
            {
              title: '',
              align: 'end',
              cell: (vehicle) => (
                <Group gap="xs" justify="flex-end" wrap="nowrap">
                  <Button
                    component={Link}
                    to={`/history?vehicle=${vehicle.id}`}
                    size="xs"
                    variant="default"
                  >
                    {t('trips')}
                  </Button>
                  <Button size="xs" variant="default" onClick={() => setEdited(vehicle)}>
                    {kit('edit')}
                  </Button>
                </Group>
              ),
            },
          ]}
        />
      </Section>
      {adding && <VehicleDialog onClose={dialog.close} />}
      {edited && <VehicleDialog vehicle={edited} onClose={() => setEdited(null)} />}
    </Page>
  );
}
