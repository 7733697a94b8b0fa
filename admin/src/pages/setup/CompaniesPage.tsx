import { useAction, useDtoForm, useEndpoint, useFormat, useText } from '@fleet/client';
import { cityLabels, companiesApi, companyKinds, CreateCompanyDto } from '@fleet/contracts';
import { useDisclosure } from '@mantine/hooks';
import { IconBuilding } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  AddButton,
  FormDialog,
  kitMessages,
  Page,
  QueryTable,
  Section,
  SelectField,
  TextField,
  TwoLines,
  useSearchedList,
} from '../../kit';
import { messages } from './operator-messages';
import { AdminsCell, CityAndAdminFields, OrganisationMenu } from './organisation-parts';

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
  const kit = useText(kitMessages);
  const format = useFormat();
  const { query, paging, searchBox, empty } = useSearchedList();
  const companies = useEndpoint(companiesApi.list, { query });
  const [adding, dialog] = useDisclosure();
  return (
    <Page
      title={t('companies')}
      subtitle={t('companiesHint')}
      actions={<AddButton onClick={dialog.open}>{t('addCompany')}</AddButton>}
    >
      <Section flush actions={searchBox}>
        <QueryTable
          query={companies}
          paging={paging}
          rowKey={({ id }) => id}
          empty={empty({ icon: IconBuilding, title: t('noCompanies'), hint: t('noCompaniesHint') })}
          columns={[
            {
              title: kit('name'),
              cell: ({ name, kind }) => <TwoLines main={name} detail={t(kind)} />,
            },
            { title: t('city'), cell: ({ city }) => format.name(cityLabels[city]) },
            { title: t('admins'), cell: ({ admins }) => <AdminsCell admins={admins} /> },
            { title: t('sites'), align: 'end', cell: ({ sites }) => sites },
            { title: t('activeLines'), align: 'end', cell: ({ activeLines }) => activeLines },
            {
              title: '',
              width: 60,
              cell: (company) => <OrganisationMenu api={companiesApi} organisation={company} />,
            },
          ]}
        />
      </Section>
      {adding && <NewCompanyDialog onClose={dialog.close} />}
    </Page>
  );
}
