import { useEndpoint, useText } from '@fleet/client';
import { rentalsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, EmptyState, ListPage } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { messages } from './messages';
import { RentalCard } from './RentalCard';

export function RentalsScreen({ navigation }: ScreenProps<'Rentals'>): ReactElement {
  const t = useText(messages);
  const rentals = useEndpoint(rentalsApi.list, { query: { limit: 200 } });
  return (
    <ListPage
      title={t('title')}
      query={rentals}
      items={rentals.data?.items}
      keyOf={({ id }) => id}
      renderItem={(rental) => <RentalCard key={rental.id} rental={rental} />}
      empty={<EmptyState icon="key" accent="rentals" title={t('none')} body={t('noneBody')} />}
      footer={
        <Button icon="add" label={t('ask')} onPress={() => navigation.navigate('NewRental')} />
      }
    />
  );
}
