import { useAction, useDtoForm, useMe, useText } from '@fleet/client';
import { calendarApi, CalendarEntryDto, calendarKinds, type ServiceDate } from '@fleet/contracts';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import {
  DateField,
  FormDialog,
  kitMessages,
  SelectField,
  TextField,
  useCityChoices,
} from '../../kit';
import { calendarMessages } from './calendar-messages';

export interface EntryDraft {
  date: ServiceDate;
  name?: string;
}

export function CalendarEntryDialog({
  draft: { date, name = '' },
  onClose,
}: {
  draft: EntryDraft;
  onClose: () => void;
}): ReactNode {
  const t = useText(calendarMessages);
  const cities = useCityChoices();
  const kit = useText(kitMessages);
  const forCity = useMe().roles.includes('operator');
  const add = useAction(calendarApi.add);
  const form = useDtoForm<CalendarEntryDto>(CalendarEntryDto, {
    defaultValues: {
      kind: 'holiday',
      name,
      fromDate: date,
      toDate: date,
      city: forCity ? 'cairo' : undefined,
    },
  });
  return (
    <FormDialog
      title={t('add')}
      form={form}
      onSave={(body) => add.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField name="name" label={kit('name')} data-autofocus />
      <SelectField
        name="kind"
        label={t('kind')}
        data={calendarKinds.map((value) => ({ value, label: t(value) }))}
      />
      {forCity && <SelectField name="city" label={t('city')} data={cities} />}
      <Group grow align="flex-start">
        <DateField name="fromDate" pushes="toDate" label={t('fromDate')} />
        <DateField name="toDate" label={t('toDate')} />
      </Group>
      {form.watch('kind') === 'shiftedHours' && (
        <Group grow align="flex-start">
          <TextField
            name="toSiteShiftMin"
            dir="ltr"
            label={t('toSiteShift')}
            description={t('earlierHint')}
          />
          <TextField
            name="toHomeShiftMin"
            dir="ltr"
            label={t('toHomeShift')}
            description={t('earlierHint')}
          />
        </Group>
      )}
    </FormDialog>
  );
}
