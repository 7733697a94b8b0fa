import { useAction, useDtoForm, useText, words } from '@fleet/client';
import { RentalDto, rentalCategories, rentalsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { serverToday } from '../../api/server-clock';
import {
  Button,
  ChoiceField,
  DateField,
  FormError,
  Page,
  TextField,
  useDiscardGuard,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';

export function NewRentalScreen({ navigation }: ScreenProps<'NewRental'>): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const today = serverToday();
  const create = useAction(rentalsApi.create);
  const { control, formState, submit } = useDtoForm<RentalDto>(RentalDto, {
    defaultValues: { category: 'van', count: 1, startDate: today, months: 12 },
  });
  useDiscardGuard(formState.isDirty);
  const send = submit(async (body) => {
    await create.mutateAsync({ body });
    navigation.popTo('Rentals');
  });
  return (
    <Page
      title={t('ask')}
      badge={t('title')}
      accent="rentals"
      footer={<Button label={t('send')} busy={formState.isSubmitting} onPress={send} />}
    >
      <ChoiceField
        control={control}
        name="category"
        label={t('category')}
        options={rentalCategories.map((value) => ({ value, label: word(value) }))}
      />
      <TextField control={control} name="count" label={t('count')} keyboardType="number-pad" />
      <DateField control={control} name="startDate" label={t('startDate')} min={today} />
      <TextField control={control} name="months" label={t('months')} keyboardType="number-pad" />
      <FormError control={control} />
    </Page>
  );
}
