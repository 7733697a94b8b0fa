import { useAction, useText } from '@fleet/client';
import { type BookingView, bookingsApi } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { serverNowMs } from '../../../api/server-clock';
import { Button, ErrorNote, ask } from '../../../components';
import { useAppNavigation } from '../../../navigation/types';
import { bookingMessages } from '../booking-messages';
import { costsStrike, statusOf } from './booking-status';

export function BookingActions({ booking }: { booking: BookingView }): ReactElement | null {
  const t = useText(bookingMessages);
  const navigation = useAppNavigation();
  const cancel = useAction(bookingsApi.cancel);
  const status = statusOf(booking);
  if (status === 'boarded' || status === 'done' || status === 'cancelled') return null;

  const isOpen = (status === 'held' || status === 'waiting') && !booking.busHasLeft;
  const cancelLabel = t(status === 'waiting' ? 'leaveWaitlist' : 'cancel');

  async function askToCancel(): Promise<void> {
    const body = t(costsStrike(booking, serverNowMs()) ? 'cancelLate' : 'cancelFree');
    const agreed = await ask({
      title: t('cancelTitle'),
      body,
      confirmLabel: cancelLabel,
      cancelLabel: t('keep'),
      danger: true,
    });
    if (agreed) cancel.mutate({ params: { id: booking.id } });
  }

  return (
    <>
      <Button
        kind={isOpen ? 'secondary' : 'main'}
        label={t(isOpen ? 'move' : 'nextTrips')}
        onPress={() => navigation.navigate('OtherTrips', { seatId: booking.id })}
      />
      <ErrorNote error={cancel.error} />
      {isOpen && (
        <Button kind="danger" label={cancelLabel} busy={cancel.isPending} onPress={askToCancel} />
      )}
    </>
  );
}
