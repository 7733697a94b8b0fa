import { carShareWords, useAction, useDtoForm, useText } from '@fleet/client';
import {
  carShareApi,
  CarShareRateDto,
  CarShareVehicleDto,
  type CarShareGroupView,
} from '@fleet/contracts';
import { Button } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { FormDialog, MoneyField, TextField, useConfirm } from '../../kit';
import { messages } from './carshare-messages';

export function KmCostDialog(props: { kmPiastres: number; onClose: () => void }): ReactNode {
  const t = useText(messages);
  const save = useAction(carShareApi.setRate);
  const form = useDtoForm(CarShareRateDto, { defaultValues: { kmPiastres: props.kmPiastres } });
  return (
    <FormDialog
      title={t('setRate')}
      form={form}
      onSave={(body) => save.mutateAsync({ body })}
      onClose={props.onClose}
    >
      <MoneyField name="kmPiastres" label={t('rate')} data-autofocus />
    </FormDialog>
  );
}

function VehicleDialog({ id, onClose }: { id: string; onClose: () => void }): ReactNode {
  const word = useText(carShareWords);
  const assign = useAction(carShareApi.assignVehicle);
  const form = useDtoForm(CarShareVehicleDto);
  return (
    <FormDialog
      title={word('assign')}
      form={form}
      onSave={(body) => assign.mutateAsync({ params: { id }, body })}
      onClose={onClose}
    >
      <TextField name="plate" label={word('plate')} dir="auto" data-autofocus />
      <TextField name="model" label={word('model')} />
    </FormDialog>
  );
}

export function VehicleButton({ group: { id, vehicle } }: { group: CarShareGroupView }): ReactNode {
  const word = useText(carShareWords);
  const confirm = useConfirm();
  const remove = useAction(carShareApi.removeVehicle);
  const [assigning, setAssigning] = useState(false);
  const isLent = vehicle?.kind === 'company';
  const askToTakeBack = (): void =>
    confirm({
      title: word('takeBack'),
      body: word('takeBackBody'),
      confirmLabel: word('takeBack'),
      danger: true,
      onConfirm: () => remove.mutateAsync({ params: { id } }),
    });
  return (
    <>
      <Button
        size="xs"
        variant={vehicle ? 'default' : 'filled'}
        onClick={isLent ? askToTakeBack : () => setAssigning(true)}
      >
        {word(isLent ? 'takeBack' : 'assign')}
      </Button>
      {assigning && <VehicleDialog id={id} onClose={() => setAssigning(false)} />}
    </>
  );
}
