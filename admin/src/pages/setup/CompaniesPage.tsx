import { useAction, useDtoForm, useText } from '@fleet/client';
import { companiesApi, companyKinds, CreateCompanyDto } from '@fleet/contracts';
import { IconBuilding } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  AddButton,
  FormDialog,
  kitMessages,
  Page,
  SelectField,
  TextField,
  useAddDialog,
} from '../../kit';
import { CityAndAdminFields } from './CityAndAdminFields';
import { messages } from './operator-messages';
import { OrganisationTable } from './OrganisationTable';

function NewCompanyDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const create = useAction(companiesApi.create);
  const form = useDtoForm<CreateCompanyDto>(CreateCompanyDto, {
    defaultValues: { name: '', kind: 'company', city: 'cairo', admin: { name: '', contact: '' } },
  });
  return (
    <FormDialog
      title={t('addCompany')}
      form={form}
      onSave={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField name="name" label={kit('name')} data-autofocus />
      <SelectField
        name="kind"
        label={t('kind')}
        data={companyKinds.map((value) => ({ value, label: t(value) }))}
      />
      <CityAndAdminFields />
    </FormDialog>
  );
}

export function CompaniesPage(): ReactNode {
  const t = useText(messages);
  const [adding, dialog] = useAddDialog();
  return (
    <Page
      title={t('companies')}
      subtitle={t('companiesHint')}
      actions={<AddButton onClick={dialog.open}>{t('addCompany')}</AddButton>}
    >
      <OrganisationTable
        api={companiesApi}
        countTitle={t('sites')}
        none={{ icon: IconBuilding, title: t('noCompanies'), hint: t('noCompaniesHint') }}
      />
      {adding && <NewCompanyDialog onClose={dialog.close} />}
    </Page>
  );
}
