import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { type SeatOffer, bookingsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { serverNowMs } from '../../api/server-clock';
import { Button, EmptyState, ErrorNote, ListPage, Loading, ask } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { bookingMessages } from './booking-messages';
import { costsStrike } from './parts/booking-status';
import { OfferCard } from './parts/OfferCard';
import { useJourneyText } from './parts/useJourneyText';
import { useSeatRequests } from './parts/useSeatRequests';
import { searchMessages } from './search-messages';

export function OtherTripsScreen({ navigation, route }: ScreenProps<'OtherTrips'>): ReactElement {
  const t = useText(bookingMessages);
  const search = useText(searchMessages);
  const format = useFormat();
  const text = useJourneyText();
  const params = { id: route.params.seatId };
  const seat = useEndpoint(bookingsApi.get, { params }).data;
  const offers = useEndpoint(bookingsApi.otherTrips, { params });
  const { requestFor } = useSeatRequests();
  const move = useAction(bookingsApi.move, {
    onSuccess({ id }) {
      navigation.popToTop();
      navigation.navigate('Booking', { bookingId: id });
    },
  });

  async function askToMove(offer: SeatOffer): Promise<void> {
    const warning = seat && costsStrike(seat, serverNowMs()) ? [t('cancelLate')] : [];
    const agreed = await ask({
      title: t('moveTitle', { time: format.dateTime(offer.board.at) }),
      body: [text.ends(offer), text.fare(offer), ...warning].join('\n\n'),
      confirmLabel: t('moveConfirm'),
    });
    if (agreed) move.mutate({ params, body: requestFor(offer) });
  }

  return (
    <ListPage
      badge={search('service')}
      title={t('otherTrips')}
      subtitle={t('otherTripsHint')}
      query={offers}
      items={offers.data}
      keyOf={(offer) => offer.tripId}
      renderItem={(offer) => <OfferCard offer={offer} onPress={() => void askToMove(offer)} />}
      footer={move.isPending ? <Loading /> : move.error && <ErrorNote error={move.error} />}
      empty={
        <EmptyState icon="bus-outline" title={t('noOtherTrips')}>
          <Button
            kind="secondary"
            label={search('findSeats')}
            onPress={() => navigation.navigate('BookingSearch')}
          />
        </EmptyState>
      }
    />
  );
}
