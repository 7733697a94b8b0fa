import { useText } from '@fleet/client';
import type { BookingView } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { bookingMessages } from '../booking-messages';
import { statusColors, statusOf } from './booking-status';
import { JourneyCard } from './JourneyCard';

export function BookingCard({ booking }: { booking: BookingView }): ReactElement {
  const t = useText(bookingMessages);
  const navigation = useAppNavigation();
  const status = statusOf(booking);
  return (
    <JourneyCard
      journey={booking}
      onPress={() => navigation.navigate('Booking', { bookingId: booking.id })}
    >
      <Badge
        color={statusColors[status]}
        label={t(status, { position: booking.waitlistPosition ?? 0 })}
      />
      {booking.childId && <Badge color="school" label={booking.riderName} />}
      {booking.recurringId && <Badge color="secondary" icon="repeat" label={t('weekly')} />}
    </JourneyCard>
  );
}
