import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { bookingsApi } from '@fleet/contracts';
import { type ReactElement, useState } from 'react';
import {
  Button,
  Callout,
  Card,
  ErrorNote,
  Loaded,
  Page,
  Row,
  Text,
  ValueRow,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { type BookingChoices, BookingOptions } from './parts/BookingOptions';
import { OfferBadges } from './parts/OfferCard';
import { OfferRoute } from './parts/OfferRoute';
import { useJourneyText } from './parts/useJourneyText';
import { useSeatRequests } from './parts/useSeatRequests';
import { searchMessages } from './search-messages';

export function ConfirmBookingScreen({
  navigation,
  route,
}: ScreenProps<'ConfirmBooking'>): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  const text = useJourneyText();
  const detail = useEndpoint(bookingsApi.offer, { query: route.params });
  const { requestFor } = useSeatRequests();
  const [choices, setChoices] = useState<BookingChoices>({ backTripId: '', days: null });

  // The search is finished with, so going back from the result leads Home.
  const book = useAction(bookingsApi.book, {
    refreshes: ['/bookings', '/trips', bookingsApi.offer.path],
    onSuccess([seat]) {
      navigation.popToTop();
      navigation.navigate('Booking', { bookingId: seat.id });
    },
  });
  const repeat = useAction(bookingsApi.repeat, {
    refreshes: ['/bookings', '/trips', bookingsApi.offer.path],
    onSuccess() {
      navigation.popToTop();
      navigation.navigate('MyBookings', { tab: 'recurring' });
    },
  });

  const offer = detail.data;
  const legs = offer
    ? [offer, ...offer.waysBack.filter(({ tripId }) => tripId === choices.backTripId)]
    : [];
  const farePiastres = legs.reduce((sum, leg) => sum + leg.farePiastres, 0);

  function confirm(): void {
    // Only a trip that was shown as full goes on the waitlist.
    const requests = legs.map((leg) => ({ ...requestFor(leg), waitlist: leg.seatsLeft === 0 }));
    const body = { legs: requests, childId: route.params.childId };
    if (choices.days) repeat.mutate({ body: { ...body, days: choices.days } });
    else book.mutate({ body });
  }

  const footer = offer && (
    <>
      <ErrorNote error={choices.days ? repeat.error : book.error} />
      <ValueRow
        label={t(choices.days ? 'dailyFare' : 'fare')}
        value={text.fare({ farePiastres, payer: offer.payer })}
        color="lines"
      />
      <Button
        label={t(offer.seatsLeft > 0 ? 'confirm' : 'joinWaitlist')}
        busy={book.isPending || repeat.isPending}
        disabled={choices.days?.length === 0}
        onPress={confirm}
      />
    </>
  );

  return (
    <Page
      badge={t('service')}
      title={offer ? format.dateTime(offer.board.at) : t('confirm')}
      subtitle={offer?.lineName}
      footer={footer}
    >
      <Loaded query={detail}>
        {(shown) => (
          <>
            <Row wrap gap={8}>
              <OfferBadges offer={shown} />
            </Row>
            {shown.seatsLeft === 0 && (
              <Callout
                color="warning"
                title={t('waitTitle')}
                text={t('waitBody', { position: shown.waiting + 1 })}
              />
            )}
            {shown.restrictedUntil && (
              <Callout
                color="warning"
                text={t('restricted', { time: format.dateTime(shown.restrictedUntil) })}
              />
            )}
            <OfferRoute offer={shown} />
            <BookingOptions offer={shown} choices={choices} onChange={setChoices} />
            <Card title={t('rules')}>
              <Text color="secondary">{text.rules(shown, shown.rules)}</Text>
              {shown.strikes > 0 && (
                <Text color="warning">{t('yourStrikes', { count: shown.strikes })}</Text>
              )}
            </Card>
          </>
        )}
      </Loaded>
    </Page>
  );
}
