import { useAction, useEndpoint, useFormat, useText } from '@fleet/client';
import { type UsualCommute, bookingsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, Card, ErrorNote, ListRow, ask, isolated, showToast } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { bookingMessages } from './booking-messages';
import { statusColors, statusOf } from './parts/booking-status';
import { useComingBookings } from './parts/useComingBookings';
import { useJourneyText } from './parts/useJourneyText';
import { useSeatRequests } from './parts/useSeatRequests';
import { searchMessages } from './search-messages';

function UsualCommuteCard({ usual }: { usual: UsualCommute }): ReactElement {
  const t = useText(searchMessages);
  const format = useFormat();
  const text = useJourneyText();
  const { requestFor, forget } = useSeatRequests();
  const time = format.dateTime(usual.board.at);
  const book = useAction(bookingsApi.book);

  async function askToBook(): Promise<void> {
    const body = [text.ends(usual), text.fare(usual), text.rules(usual, usual.rules)].join('\n\n');
    if (!(await ask({ title: t('bookUsual', { time }), body, confirmLabel: t('confirm') }))) return;
    book.mutate(
      { body: { legs: [requestFor(usual)], childId: usual.childId ?? undefined } },
      {
        onSuccess() {
          forget();
          showToast(t('booked'), time);
        },
      },
    );
  }

  return (
    <Card compact>
      <ListRow bare icon="repeat" title={t('usual')} detail={`${time}\n${text.ends(usual)}`} />
      <ErrorNote error={book.error} />
      <Button
        small
        kind="secondary"
        label={`${t('bookAgain')} · ${text.price(usual)}`}
        busy={book.isPending}
        onPress={askToBook}
      />
    </Card>
  );
}

/** On Home, below Today's trip: the next pass, and the usual commute two taps from booked. */
export function HomeBookingCard(): ReactElement {
  const t = useText(bookingMessages);
  const format = useFormat();
  const navigation = useAppNavigation();
  const next = useComingBookings().at(0);
  const usual = useEndpoint(bookingsApi.usual).data?.usual;
  return (
    <>
      {next && (
        <ListRow
          icon="qr-code"
          accent={statusColors[statusOf(next)]}
          title={t(statusOf(next), { position: next.waitlistPosition ?? 0 })}
          detail={`${format.dateTime(next.board.at)}\n${isolated(next.lineName)}`}
          onPress={() => navigation.navigate('Booking', { bookingId: next.id })}
        />
      )}
      {usual && <UsualCommuteCard usual={usual} />}
    </>
  );
}
