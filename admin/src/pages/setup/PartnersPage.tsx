import { useAction, useDtoForm, useEndpoint, useFormat, useText } from '@fleet/client';
import { cityLabels, CreatePartnerDto, partnersApi } from '@fleet/contracts';
import { useDisclosure } from '@mantine/hooks';
import { IconBuildingWarehouse } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  AddButton,
  FormDialog,
  kitMessages,
  Page,
  QueryTable,
  Section,
  TextField,
  TwoLines,
  useSearchedList,
} from '../../kit';
import { messages } from './operator-messages';
import { AdminsCell, CityAndAdminFields, OrganisationMenu } from './organisation-parts';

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
  const kit = useText(kitMessages);
  const format = useFormat();
  const { query, paging, searchBox, empty } = useSearchedList();
  const partners = useEndpoint(partnersApi.list, { query });
  const [adding, dialog] = useDisclosure();
  return (
    <Page
      title={t('partners')}
      subtitle={t('partnersHint')}
      actions={<AddButton onClick={dialog.open}>{t('addPartner')}</AddButton>}
    >
      <Section flush actions={searchBox}>
        <QueryTable
          query={partners}
          paging={paging}
          rowKey={({ id }) => id}
          empty={empty({
            icon: IconBuildingWarehouse,
            title: t('noPartners'),
            hint: t('noPartnersHint'),
          })}
          columns={[
            {
              title: kit('name'),
              cell: ({ name, city }) => (
                <TwoLines main={name} detail={format.name(cityLabels[city])} />
              ),
            },
            { title: t('admins'), cell: ({ admins }) => <AdminsCell admins={admins} /> },
            { title: t('vehicles'), align: 'end', cell: ({ vehicles }) => vehicles },
            { title: t('activeLines'), align: 'end', cell: ({ activeLines }) => activeLines },
            {
              title: '',
              width: 60,
              cell: (partner) => <OrganisationMenu api={partnersApi} organisation={partner} />,
            },
          ]}
        />
      </Section>
      {adding && <NewPartnerDialog onClose={dialog.close} />}
    </Page>
  );
}
