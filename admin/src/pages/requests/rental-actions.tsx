import { useAction, useDtoForm, useFormat, useMe, useText, words } from '@fleet/client';
import {
  rentalCategories,
  RentalDto,
  RentalOfferDto,
  rentalsApi,
  type RentalView,
} from '@fleet/contracts';
import { Button, Group } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import {
  DateField,
  FormDialog,
  MoneyField,
  NumberField,
  SelectField,
  TextField,
  useConfirm,
} from '../../kit';
import { messages } from './rental-messages';

export function NewRentalDialog({ onClose }: { onClose: () => void }): ReactNode {
  const t = useText(messages);
  const word = useText(words);
  const create = useAction(rentalsApi.create);
  const form = useDtoForm(RentalDto, { defaultValues: { category: 'van', count: 1, months: 12 } });
  return (
    <FormDialog
      title={t('ask')}
      form={form}
      onSave={(body) => create.mutateAsync({ body })}
      onClose={onClose}
    >
      <SelectField
        name="category"
        label={t('category')}
        data={rentalCategories.map((value) => ({ value, label: word(value) }))}
      />
      <NumberField name="count" label={t('count')} />
      <DateField name="startDate" label={t('startDate')} />
      <NumberField name="months" label={t('months')} />
    </FormDialog>
  );
}

function OfferDialog({ rental, onClose }: { rental: RentalView; onClose: () => void }): ReactNode {
  const t = useText(messages);
  const offer = useAction(rentalsApi.offer);
  const form = useDtoForm(RentalOfferDto, {
    defaultValues: { monthPiastres: rental.offer?.monthPiastres, note: rental.offer?.note },
  });
  return (
    <FormDialog
      title={t('offer')}
      hint={rental.companyName}
      saveLabel={t('sendOffer')}
      form={form}
      onSave={(body) => offer.mutateAsync({ params: { id: rental.id }, body })}
      onClose={onClose}
    >
      <MoneyField name="monthPiastres" label={t('monthly')} data-autofocus />
      <TextField name="note" label={t('note')} />
    </FormDialog>
  );
}

export function RentalActions({ rental }: { rental: RentalView }): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const confirm = useConfirm();
  const isOperator = useMe().roles.includes('operator');
  const accept = useAction(rentalsApi.accept);
  const decline = useAction(rentalsApi.decline);
  const [offering, setOffering] = useState(false);
  const { id, state, offer } = rental;
  if (state === 'accepted' || state === 'declined') return null;

  const askToAccept = ({ monthPiastres, totalPiastres }: NonNullable<typeof offer>): void =>
    confirm({
      title: t('acceptTitle'),
      body: t('total', { total: format.money(totalPiastres) }),
      confirmLabel: t('accept'),
      onConfirm: () => accept.mutateAsync({ params: { id }, body: { monthPiastres } }),
    });
  const askToDecline = (): void =>
    confirm({
      title: t('declineTitle'),
      body: t('declineBody'),
      confirmLabel: t('decline'),
      danger: true,
      onConfirm: () => decline.mutateAsync({ params: { id } }),
    });

  return (
    <Group gap="xs" justify="flex-end" wrap="nowrap">
      {isOperator && (
        <Button size="xs" variant={offer ? 'default' : 'filled'} onClick={() => setOffering(true)}>
          {t(offer ? 'changeOffer' : 'offer')}
        </Button>
      )}
      {!isOperator && offer && (
        <Button size="xs" onClick={() => askToAccept(offer)}>
          {t('accept')}
        </Button>
      )}
      <Button size="xs" variant="default" onClick={askToDecline}>
        {t('decline')}
      </Button>
      {offering && <OfferDialog rental={rental} onClose={() => setOffering(false)} />}
    </Group>
  );
}
