import { useAction, useDtoForm, useText, words } from '@fleet/client';
import {
  addServiceDays,
  cairoDate,
  DepartureDto,
  linesApi,
  officeWeek,
  TimeChangeDto,
  type DepartureView,
  type Direction,
} from '@fleet/contracts';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { DateField, DaysField, FormDialog, SwitchField, TimeField } from '../../kit';
import { messages } from './messages';

interface Props {
  lineId: string;
  onClose: () => void;
}

export function AddDepartureDialog({
  lineId,
  direction,
  onClose,
}: Props & { direction: Direction }): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const add = useAction(linesApi.addDeparture);
  const form = useDtoForm<DepartureDto>(DepartureDto, {
    defaultValues: { direction, departTime: '', days: officeWeek, forMembers: false },
  });
  return (
    <FormDialog
      title={`${t('addDeparture')} · ${word(direction)}`}
      form={form}
      onSave={(body) => add.mutateAsync({ params: { id: lineId }, body })}
      onClose={onClose}
    >
      <TimeField name="departTime" label={t('departTime')} data-autofocus />
      <DaysField name="days" label={t('days')} />
      <Group grow align="flex-start">
        <DateField name="validFrom" label={t('validFrom')} />
        <DateField name="validTo" label={t('validTo')} />
      </Group>
      <SwitchField name="forMembers" label={t('forMembers')} />
      {direction === 'toHome' && <SwitchField name="nextDay" label={t('nextDay')} />}
    </FormDialog>
  );
}

export function ChangeTimeDialog({
  lineId,
  departure,
  onClose,
}: Props & { departure: DepartureView }): ReactNode {
  const t = useText(messages);
  const change = useAction(linesApi.changeTime);
  const form = useDtoForm<TimeChangeDto>(TimeChangeDto, {
    defaultValues: {
      departTime: departure.departTime,
      fromDate: addServiceDays(cairoDate(new Date()), 1),
    },
  });
  return (
    <FormDialog
      title={t('changeTime')}
      hint={t('changeTimeHint')}
      form={form}
      onSave={(body) =>
        change.mutateAsync({ params: { id: lineId, departureId: departure.id }, body })
      }
      onClose={onClose}
    >
      <TimeField name="departTime" label={t('departTime')} data-autofocus />
      <Group grow align="flex-start">
        <DateField name="fromDate" label={t('firstDay')} />
        <DateField name="toDate" label={t('validTo')} />
      </Group>
    </FormDialog>
  );
}
