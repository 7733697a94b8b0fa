import { useAction, useDtoForm, useText } from '@fleet/client';
import { CreatePartnerDto, partnersApi } from '@fleet/contracts';
import { IconBuildingWarehouse } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { AddButton, FormDialog, kitMessages, Page, TextField, useAddDialog } from '../../kit';
import { CityAndAdminFields } from './CityAndAdminFields';
import { messages } from './operator-messages';
import { OrganisationTable } from './OrganisationTable';

function NewPartnerDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const create = useAction(partnersApi.create);
  const form = useDtoForm<CreatePartnerDto>(CreatePartnerDto, {
    defaultValues: { name: '', city: 'cairo', admin: { name: '', contact: '' } },
  });
  return (
    <FormDialog
      title={t('addPartner')}
      form={form}
      onSave={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField name="name" label={kit('name')} data-autofocus />
      <CityAndAdminFields />
    </FormDialog>
  );
}

export function PartnersPage(): ReactNode {
  const t = useText(messages);
  const [adding, dialog] = useAddDialog();
  return (
    <Page
      title={t('partners')}
      subtitle={t('partnersHint')}
      actions={<AddButton onClick={dialog.open}>{t('addPartner')}</AddButton>}
    >
      <OrganisationTable
        api={partnersApi}
        countTitle={t('vehicles')}
        none={{ icon: IconBuildingWarehouse, title: t('noPartners'), hint: t('noPartnersHint') }}
      />
      {adding && <NewPartnerDialog onClose={dialog.close} />}
    </Page>
  );
}
