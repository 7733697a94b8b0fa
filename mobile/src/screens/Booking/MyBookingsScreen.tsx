import { useEndpoint, useText } from '@fleet/client';
import { type BookingView, type RecurringView, bookingsApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import { Button, Choices, EmptyState, ListPage } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { bookingMessages } from './booking-messages';
import { BookingCard } from './parts/BookingCard';
import { RecurringCard } from './parts/RecurringCard';
import { comingQuery } from './parts/useComingBookings';
import { searchMessages } from './search-messages';

const tabs = ['coming', 'recurring', 'past'] as const;
const emptyTitles = { coming: 'noComing', recurring: 'noRecurring', past: 'noPast' } as const;
const pastQuery = { when: 'past', limit: 100 } as const;

export function MyBookingsScreen({ navigation, route }: ScreenProps<'MyBookings'>): ReactElement {
  const t = useText(bookingMessages);
  const search = useText(searchMessages);
  const [tab, setTab] = useState(route.params?.tab ?? 'coming');
  const isRecurring = tab === 'recurring';
  const bookings = useEndpoint(
    bookingsApi.mine,
    isRecurring ? null : { query: tab === 'past' ? pastQuery : comingQuery },
  );
  const recurring = useEndpoint(bookingsApi.recurring, isRecurring ? {} : null);
  return (
    <ListPage<BookingView | RecurringView>
      badge={search('service')}
      title={search('myBookings')}
      query={isRecurring ? recurring : bookings}
      items={isRecurring ? recurring.data : bookings.data?.items}
      keyOf={({ id }) => id}
      renderItem={(item) =>
        'dates' in item ? <RecurringCard recurring={item} /> : <BookingCard booking={item} />
      }
      empty={
        <EmptyState
          icon="ticket-outline"
          title={t(emptyTitles[tab])}
          body={isRecurring ? t('noRecurringHint') : undefined}
        />
      }
      footer={
        <Button
          icon="search"
          label={search('findSeats')}
          onPress={() => navigation.navigate('BookingSearch')}
        />
      }
    >
      <Choices
        label={search('myBookings')}
        options={tabs.map((value) => ({ value, label: t(value) }))}
        value={tab}
        onChoose={setTab}
      />
    </ListPage>
  );
}
