import { useAction, useDtoForm, useEndpoint, useFormat, useText } from '@fleet/client';
import {
  DispatchPhoneDto,
  driversApi,
  formatContact,
  partnerApi,
  type DriverView,
} from '@fleet/contracts';
import { Button, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconSteeringWheel } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import {
  AddButton,
  FormDialog,
  joinDetails,
  kitMessages,
  Page,
  QueryTable,
  RowMenu,
  Section,
  TextField,
  TwoLines,
  useAddDialog,
  useConfirm,
  useSearchedList,
} from '../../kit';
import { InviteDialog } from './InviteDialog';
import { messages } from './partner-messages';

function DispatchPhoneDialog({
  phone,
  onClose,
}: {
  phone: string;
  onClose: () => void;
}): ReactNode {
  const t = useText(messages);
  const save = useAction(partnerApi.setDispatchPhone);
  const form = useDtoForm(DispatchPhoneDto, {
    defaultValues: { dispatchPhone: formatContact(phone) },
  });
  return (
    <FormDialog
      title={t('dispatchPhone')}
      form={form}
      onSave={(body) => save.mutateAsync({ body })}
      onClose={onClose}
    >
      <TextField
        name="dispatchPhone"
        type="tel"
        dir="ltr"
        label={t('dispatchPhone')}
        description={t('dispatchPhoneHint')}
        data-autofocus
      />
    </FormDialog>
  );
}

export function DriversPage(): ReactNode {
  const t = useText(messages);
  const kit = useText(kitMessages);
  const format = useFormat();
  const confirm = useConfirm();
  const { query, paging, searchBox, empty } = useSearchedList();
  const drivers = useEndpoint(driversApi.list, { query });
  const phone = useEndpoint(partnerApi.get).data?.dispatchPhone ?? '';
  const add = useAction(driversApi.add);
  const remove = useAction(driversApi.remove);
  const [adding, addDialog] = useAddDialog();
  const [editingPhone, phoneDialog] = useDisclosure();
  const askToRemove = ({ id, name }: DriverView): void =>
    confirm({
      title: t('removeAsk', { name }),
      body: t('removeDriverBody'),
      confirmLabel: kit('remove'),
      danger: true,
      onConfirm: () => remove.mutateAsync({ params: { userId: id } }),
    });

  return (
    <Page
      title={t('drivers')}
      subtitle={t('driversHint')}
      actions={<AddButton onClick={addDialog.open}>{t('addDriver')}</AddButton>}
    >
      <Section
        flush
        title={t('dispatchPhone')}
        hint={t('dispatchPhoneHint')}
        actions={
          <>
            <Text fw={700}>{phone ? format.contact(phone) : '—'}</Text>
            <Button size="xs" variant="default" onClick={phoneDialog.open}>
              {kit('edit')}
            </Button>
          </>
        }
      />
      <Section flush actions={searchBox}>
        <QueryTable
          query={drivers}
          paging={paging}
          rowKey={({ id }) => id}
          empty={empty({
            icon: IconSteeringWheel,
            title: t('noDrivers'),
            hint: t('noVehiclesHint'),
          })}
          columns={[
            { title: kit('name'), cell: ({ name }) => <TwoLines main={name} /> },
            {
              title: t('contact'),
              cell: (driver) => format.contact(driver.phone ?? driver.email ?? ''),
            },
            { title: t('lines'), cell: ({ lines }) => joinDetails(lines) || '—' },
            {
              title: '',
              width: 60,
              cell: (driver) => (
                <RowMenu
                  name={driver.name}
                  actions={[
                    { label: kit('remove'), danger: true, onClick: () => askToRemove(driver) },
                  ]}
                />
              ),
            },
          ]}
        />
      </Section>
      {adding && (
        <InviteDialog
          title={t('addDriver')}
          onSave={(body) => add.mutateAsync({ body })}
          onClose={addDialog.close}
        />
      )}
      {editingPhone && <DispatchPhoneDialog phone={phone} onClose={phoneDialog.close} />}
    </Page>
  );
}
