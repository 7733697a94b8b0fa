import { useAction, useDtoForm, useText } from '@fleet/client';
import {
  RotationDto,
  StaffDateDto,
  StaffDto,
  addServiceDays,
  cairoDate,
  formatContact,
  rosterApi,
  weekdayOf,
} from '@fleet/contracts';
import type { RotationView, StaffView } from '@fleet/contracts';
import { Group, MultiSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { DateField, FormDialog, SelectField, TextField } from '../../../kit';
import type { StudioSite } from '../SitePage';
import { rosterMessages } from './messages';

export const shiftChoices = ({
  shifts,
}: {
  shifts: { id: string; name: string }[];
}): { value: string; label: string }[] =>
  shifts.map(({ id, name }) => ({ value: id, label: `\u2068${name}\u2069` }));

export function PersonDialog({
  site,
  person,
  onClose,
}: {
  site: StudioSite;
  person?: StaffView;
  onClose: () => void;
}): ReactNode {
  const t = useText(rosterMessages);
  const add = useAction(rosterApi.add);
  const update = useAction(rosterApi.update);
  const {
    name,
    address,
    staffNo,
    phone,
    email,
    fromDate,
    shiftId = site.shifts[0]?.id,
  } = person ?? {};
  const form = useDtoForm(StaffDto, {
    defaultValues: {
      name,
      address,
      staffNo,
      email,
      fromDate,
      shiftId,
      phone: phone && formatContact(phone),
    },
  });
  const save = (body: StaffDto): Promise<unknown> =>
    person
      ? update.mutateAsync({ params: { id: person.id }, body })
      : add.mutateAsync({ params: { siteId: site.id }, body });
  return (
    <FormDialog
      title={t(person ? 'edit' : 'add')}
      size="lg"
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField name="name" label={t('name')} data-autofocus />
      <TextField name="address" label={t('address')} />
      <Group grow align="flex-start">
        <SelectField name="shiftId" label={t('shift')} data={shiftChoices(site)} />
        <DateField name="fromDate" label={t('fromDate')} description={t('fromDateHint')} />
      </Group>
      <Group grow align="flex-start">
        <TextField name="staffNo" label={t('staffNo')} />
        <TextField name="phone" label={t('phone')} dir="ltr" inputMode="tel" />
      </Group>
      <TextField name="email" label={t('email')} dir="ltr" inputMode="email" />
    </FormDialog>
  );
}

export function LeaveDialog({
  person,
  onClose,
}: {
  person: StaffView;
  onClose: () => void;
}): ReactNode {
  const t = useText(rosterMessages);
  const leave = useAction(rosterApi.leave);
  const form = useDtoForm(StaffDateDto);
  return (
    <FormDialog
      danger
      title={t('leave')}
      hint={t('leaveHint', { name: person.name })}
      saveLabel={t('leave')}
      form={form}
      onSave={(body) => leave.mutateAsync({ params: { id: person.id }, body })}
      onClose={onClose}
    >
      <DateField name="fromDate" label={t('fromDate')} description={t('fromDateHint')} />
    </FormDialog>
  );
}

export function RotationDialog({
  site,
  rotation,
  onClose,
}: {
  site: StudioSite;
  rotation: RotationView | null;
  onClose: () => void;
}): ReactNode {
  const t = useText(rosterMessages);
  const save = useAction(rosterApi.setRotation);
  const today = cairoDate(new Date());
  const lastSaturday = addServiceDays(today, -((weekdayOf(today) + 1) % 7));
  const form = useDtoForm(RotationDto, {
    defaultValues: rotation ?? { shiftIds: [], fromDate: lastSaturday },
  });
  return (
    <FormDialog
      title={t('rotation')}
      hint={t('rotationHint')}
      form={form}
      onSave={(body) => save.mutateAsync({ params: { siteId: site.id }, body })}
      onClose={onClose}
    >
      <Controller
        name="shiftIds"
        render={({ field, fieldState }) => (
          <MultiSelect
            {...field}
            label={t('rotationShifts')}
            data={shiftChoices(site)}
            error={fieldState.error?.message}
          />
        )}
      />
      <DateField name="fromDate" label={t('rotationFrom')} />
    </FormDialog>
  );
}
