import { useEndpoint, useFormat, useText } from '@fleet/client';
import { type BookingView, bookingsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge, Button, Callout, Card, Loaded, Page, PlateBadge, ValueRow } from '../../components';
import { useServerNow } from '../../hooks/useServerNow';
import type { ScreenProps } from '../../navigation/types';
import { bookingMessages } from './booking-messages';
import { BoardingPass } from './parts/BoardingPass';
import { costsStrike, statusOf } from './parts/booking-status';
import { BookingActions } from './parts/BookingActions';
import { JourneyCard } from './parts/JourneyCard';
import { useComingBookings } from './parts/useComingBookings';
import { useJourneyText } from './parts/useJourneyText';
import { searchMessages } from './search-messages';

/** Seat changes arrive over the socket. This keeps the ETA and the waitlist position fresh. */
const refreshMs = 15_000;

function BookingFacts({ booking }: { booking: BookingView }): ReactElement {
  const t = useText(bookingMessages);
  const search = useText(searchMessages);
  const format = useFormat();
  const text = useJourneyText();
  const nowMs = useServerNow();
  const { freeCancelUntil, busHasLeft } = booking;
  return (
    <Card>
      <ValueRow label={t('rider')} value={booking.riderName} />
      <ValueRow label={t('driver')} value={booking.driverName} />
      <ValueRow label={t('vehicle')} value={<PlateBadge plate={booking.plate} />} />
      <ValueRow
        label={search('fare')}
        value={booking.paid ? t('paid') : text.fare(booking)}
        color={booking.paid ? 'success' : undefined}
      />
      {freeCancelUntil && !busHasLeft && !costsStrike(booking, nowMs) && (
        <ValueRow label={t('freeCancel')} value={format.dateTime(freeCancelUntil)} />
      )}
    </Card>
  );
}

export function BookingScreen({ navigation, route }: ScreenProps<'Booking'>): ReactElement {
  const t = useText(bookingMessages);
  const search = useText(searchMessages);
  const text = useJourneyText();
  const { bookingId } = route.params;
  const query = useEndpoint(
    bookingsApi.get,
    { params: { id: bookingId } },
    { refetchInterval: refreshMs },
  );
  const listed = useComingBookings().find(({ id }) => id === bookingId);
  const booking = query.data ?? listed;
  const status = booking && statusOf(booking);
  const isRunning = booking?.tripState === 'started' && (status === 'held' || status === 'boarded');

  return (
    <Page
      badge={search('service')}
      title={status ? t(status, { position: booking.waitlistPosition ?? 0 }) : search('myBookings')}
      footer={
        isRunning && (
          <Button
            icon="navigate"
            label={t('track')}
            onPress={() =>
              navigation.navigate('LiveTrip', {
                tripId: booking.tripId,
                childId: booking.childId ?? undefined,
              })
            }
          />
        )
      }
    >
      <Loaded query={{ data: booking, error: query.error, refetch: query.refetch }}>
        {(shown) => (
          <>
            {status === 'waiting' && (
              <Callout color="warning" text={t(shown.bumped ? 'bumped' : 'waitingHint')} />
            )}
            {shown.strike && <Callout color="warning" text={t(shown.strike)} />}
            <JourneyCard journey={shown}>
              {isRunning && status === 'held' && !shown.busHasLeft && (
                <Badge color="success" icon="radio" label={text.eta(shown)} />
              )}
            </JourneyCard>
            {status === 'held' && <BoardingPass seatId={shown.id} />}
            {(status === 'held' || shown.boarded) && <BookingFacts booking={shown} />}
            <BookingActions booking={shown} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
