import { useAction, useDtoForm, useText, words } from '@fleet/client';
import {
  cairoInstant,
  clockToMinute,
  directions,
  IsClockTime,
  IsFlag,
  IsId,
  IsOneOf,
  IsServiceDate,
  linesApi,
  tripControlApi,
  type Direction,
  type ServiceDate,
} from '@fleet/contracts';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { DateField, FormDialog, SelectField, SwitchField, TimeField, useAllPages } from '../../kit';
import { CrewFields } from '../lines/CrewFields';
import { messages } from './messages';

/** The start is typed as a Cairo date and time, whatever the desk's zone. */
class ExtraRunForm {
  @IsId() lineId!: string;
  @IsOneOf(directions) direction!: Direction;
  @IsServiceDate() date!: ServiceDate;
  @IsClockTime() time!: string;
  @IsFlag() forMembers!: boolean;
  @IsId() vehicleId!: string;
  @IsId() driverId!: string;
}

interface Props {
  date: ServiceDate;
  onAdded: (tripId: string) => void;
  onClose: () => void;
}

export function ExtraRunDialog({ date, onAdded, onClose }: Props): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const lines = useAllPages(linesApi.list).data?.filter(
    ({ status, isPartner }) => isPartner && status === 'active',
  );
  const add = useAction(tripControlApi.addRun, { onSuccess: ({ tripId }) => onAdded(tripId) });
  const form = useDtoForm<ExtraRunForm>(ExtraRunForm, {
    defaultValues: { direction: 'toHome', date, time: '', forMembers: true },
  });
  const takeCrewOf = (lineId: string): void => {
    const line = lines?.find(({ id }) => id === lineId);
    form.setValue('vehicleId', line?.vehicleId ?? '');
    form.setValue('driverId', line?.driverId ?? '');
  };
  const save = ({ date: day, time, ...run }: ExtraRunForm): Promise<unknown> =>
    add.mutateAsync({
      body: { ...run, startAt: cairoInstant(day, clockToMinute(time)).toISOString() },
    });
  return (
    <FormDialog
      title={t('extraRun')}
      hint={t('extraRunHint')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <SelectField
        name="lineId"
        label={t('line')}
        searchable
        description={lines?.length === 0 && t('noRunningLine')}
        data={lines?.map(({ id, name }) => ({ value: id, label: name }))}
        onOptionSubmit={takeCrewOf}
      />
      <SelectField
        name="direction"
        label={t('direction')}
        data={directions.map((value) => ({ value, label: word(value) }))}
      />
      <Group grow align="flex-start">
        <DateField name="date" label={t('date')} />
        <TimeField name="time" label={t('time')} />
      </Group>
      <CrewFields />
      <SwitchField name="forMembers" label={t('forMembers')} />
    </FormDialog>
  );
}
