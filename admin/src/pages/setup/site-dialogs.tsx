import { useAction, useDtoForm, useText } from '@fleet/client';
import {
  officeWeek,
  ShiftDto,
  SiteDto,
  sitesApi,
  type CityName,
  type ShiftView,
  type SiteView,
} from '@fleet/contracts';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { DaysField, FormDialog, kitMessages, PlaceField, TextField, TimeField } from '../../kit';
import { messages } from './company-messages';

export function SiteDialog({
  city,
  site,
  onClose,
}: {
  city: CityName;
  site?: SiteView;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const create = useAction(sitesApi.create);
  const update = useAction(sitesApi.update);
  const form = useDtoForm<SiteDto>(SiteDto, {
    defaultValues: {
      name: site?.name ?? '',
      place: site && { lat: site.lat, lng: site.lng, label: site.address },
    },
  });
  const save = (body: SiteDto): Promise<SiteView> =>
    site ? update.mutateAsync({ params: { id: site.id }, body }) : create.mutateAsync({ body });
  return (
    <FormDialog
      size="lg"
      title={t(site ? 'editSite' : 'addSite')}
      hint={site && t('keepsLines')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField name="name" label={kit('name')} data-autofocus />
      <PlaceField name="place" city={city} label={t('gate')} />
    </FormDialog>
  );
}

export function ShiftDialog({
  siteId,
  shift,
  onClose,
}: {
  siteId: string;
  shift?: ShiftView;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const add = useAction(sitesApi.addShift);
  const update = useAction(sitesApi.updateShift);
  const { name = '', startTime = '09:00', endTime = '17:00', days = officeWeek } = shift ?? {};
  const form = useDtoForm(ShiftDto, { defaultValues: { name, startTime, endTime, days } });
  const save = (body: ShiftDto): Promise<ShiftView> =>
    shift
      ? update.mutateAsync({ params: { id: shift.id }, body })
      : add.mutateAsync({ params: { id: siteId }, body });
  return (
    <FormDialog
      title={t(shift ? 'editShift' : 'addShift')}
      hint={shift && t('keepsLines')}
      form={form}
      onSave={save}
      onClose={onClose}
    >
      <TextField name="name" label={kit('name')} description={t('shiftNameHint')} data-autofocus />
      <Group grow align="flex-start">
        <TimeField name="startTime" label={t('starts')} />
        <TimeField name="endTime" label={t('ends')} />
      </Group>
      <DaysField name="days" label={t('days')} />
    </FormDialog>
  );
}
