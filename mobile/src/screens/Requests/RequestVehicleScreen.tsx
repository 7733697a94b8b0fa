import { useAction, useDtoForm, useEndpoint, useText, words } from '@fleet/client';
import {
  Refusal,
  VehicleRequestDto,
  carriesCargo,
  listRequestFaults,
  requestsApi,
  vehicleCategories,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Controller, useWatch } from 'react-hook-form';
import { serverNowMs } from '../../api/server-clock';
import {
  Button,
  ChoiceField,
  FormError,
  IconButton,
  Page,
  PlaceField,
  TextField,
  useDiscardGuard,
} from '../../components';
import { useCity } from '../../hooks/useCity';
import type { ScreenProps } from '../../navigation/types';
import { randomUUID } from '../../platform/ids';
import { EstimateCard } from './EstimateCard';
import { messages } from './messages';
import { WhenChooser } from './WhenChooser';

export function RequestVehicleScreen({ navigation }: ScreenProps<'RequestVehicle'>): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const city = useCity();
  const form = useDtoForm(VehicleRequestDto, {
    defaultValues: {
      clientId: randomUUID(),
      category: 'sedan',
      when: null,
      passengers: 1,
      cargoNote: null,
    },
  });
  const { control, formState } = form;
  const [category, pickup, dropoff] = useWatch({
    control,
    name: ['category', 'pickup', 'dropoff'],
  });
  const rate = useEndpoint(requestsApi.rates).data?.find((one) => one.category === category);
  const create = useAction(requestsApi.create);
  const isCargo = carriesCargo(category);
  useDiscardGuard(formState.isDirty);

  const send = form.submit(async (values) => {
    // The field that this category hides may still hold what was typed for another.
    const body = { ...values, ...(isCargo ? { passengers: null } : { cargoNote: null }) };
    const seats = rate?.seats ?? Infinity;
    const fields = listRequestFaults(body, { city, seats, nowMs: serverNowMs() });
    if (fields.length) throw new Refusal({ ...fields[0], status: 422, message: '', fields });
    const { id } = await create.mutateAsync({ body });
    navigation.replace('RequestStatus', { requestId: id });
  });

  return (
    <Page
      title={t('title')}
      badge={t('service')}
      accent="requests"
      actions={
        <IconButton
          icon="list"
          label={t('mine')}
          onPress={() => navigation.navigate('MyRequests')}
        />
      }
      footer={
        <>
          <FormError control={control} />
          <Button label={t('submit')} busy={formState.isSubmitting} onPress={send} />
        </>
      }
    >
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        options={vehicleCategories.map((value) => ({ value, label: word(value) }))}
      />
      {isCargo ? (
        <TextField
          key="cargo"
          multiline
          control={control}
          name="cargoNote"
          label={t('cargo')}
          placeholder={t('cargoHint')}
        />
      ) : (
        <TextField
          key="passengers"
          control={control}
          name="passengers"
          label={t('passengers')}
          hint={rate && word('seats', { count: rate.seats })}
          keyboardType="number-pad"
        />
      )}
      <PlaceField control={control} name="pickup" label={t('pickup')} icon="radio-button-on" />
      <PlaceField control={control} name="dropoff" label={t('dropoff')} />
      <Controller
        control={control}
        name="when"
        render={({ field, fieldState }) => (
          <WhenChooser
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      {rate && pickup && dropoff && <EstimateCard rate={rate} pickup={pickup} dropoff={dropoff} />}
    </Page>
  );
}
