import { useText } from '@fleet/client';
import type { ReactNode } from 'react';
import { SelectField, TextField, useCityChoices } from '../../kit';
import { messages } from './operator-messages';

export function CityAndAdminFields(): ReactNode {
  const t = useText(messages);
  const cities = useCityChoices();
  return (
    <>
      <SelectField name="city" label={t('city')} data={cities} />
      <TextField name="admin.name" label={t('adminName')} />
      <TextField
        name="admin.contact"
        label={t('adminContact')}
        description={t('inviteHint')}
        dir="ltr"
      />
    </>
  );
}
