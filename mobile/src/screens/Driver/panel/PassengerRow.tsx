import { useFormat, useText } from '@fleet/client';
import { type DriverTrip, type Passenger, type PickupStatus, noShowFromMs } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, Column, Row, Text } from '../../../components';
import { queueAction, queueFare } from '../../../outbox/app-outbox';
import { paysCash } from '../../Booking/parts/useJourneyText';
import { messages } from '../messages';
import { useQueuedActions } from './queue';

export function mark(
  trip: DriverTrip,
  stopId: string,
  passengers: Passenger[],
  status: PickupStatus,
): void {
  const memberRefs = passengers.map(({ memberRef }) => memberRef);
  queueAction('mark', { tripId: trip.id, stopId, memberRefs, status });
}

export const statusBefore = (status: PickupStatus): PickupStatus =>
  status === 'dropped' ? 'picked_up' : 'pending';

const statusColors = {
  pending: 'secondary',
  picked_up: 'success',
  no_show: 'dangerText',
  dropped: 'secondary',
} as const;

interface PassengerRowProps {
  trip: DriverTrip;
  passenger: Passenger;
  /** The stop on show, where a drop-off is recorded. */
  stopId: string;
  alighting?: boolean;
  nowMs: number;
}

/** One passenger, with the marks that can be made next. Each is one tap. */
export function PassengerRow({
  trip,
  passenger,
  stopId,
  alighting,
  nowMs,
}: PassengerRowProps): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const { status, memberRef, kind } = passenger;
  const name = passenger.name ?? t('walkOn');
  const boardAt = trip.stops[passenger.fromOrder];
  const queued = useQueuedActions(trip).some(({ kind, body }) => {
    if (kind === 'mark') return body.memberRefs.includes(memberRef);
    return (kind === 'fare' ? body.seatId : body.clientId) === memberRef;
  });
  const fare = format.money(passenger.farePiastres);
  const owes = paysCash(passenger) && !passenger.cashTaken;
  const notes = [
    kind !== 'member' && passenger.name && t(kind),
    owes && status === 'pending' && t('cash', { fare }),
    passenger.cashTaken && t('cashTaken', { fare }),
  ].filter(Boolean);

  const button = (
    to: PickupStatus,
    label: string,
    look: 'main' | 'secondary' | 'quiet',
  ): ReactElement => (
    <Button
      small
      kind={look}
      label={label}
      name={`${label}: ${name}`}
      disabled={to === 'no_show' && nowMs < noShowFromMs(boardAt, trip.delayS)}
      onPress={() => mark(trip, to === 'dropped' ? stopId : boardAt.stopId, [passenger], to)}
    />
  );

  function buttons(): ReactElement {
    if (alighting && status === 'picked_up') return button('dropped', t('dropped'), 'secondary');
    if (status !== 'pending') return button(statusBefore(status), t('undo'), 'quiet');
    return (
      <>
        {button('no_show', t('no_show'), 'secondary')}
        {button('picked_up', t('picked_up'), 'main')}
      </>
    );
  }

  return (
    <Row wrap gap={8}>
      <Column least={88} gap={0}>
        <Text variant="section">{name}</Text>
        {notes.length > 0 && <Text variant="detail">{notes.join(' · ')}</Text>}
        <Row wrap gap={6}>
          {status !== 'pending' && (
            <Text variant="chip" color={statusColors[status]}>
              {t(status)}
            </Text>
          )}
          {queued && (
            <Text variant="chip" color="warning">
              {t('queued')}
            </Text>
          )}
        </Row>
      </Column>
      {owes && status === (alighting ? 'dropped' : 'picked_up') && (
        <Button
          small
          kind="finish"
          icon="cash"
          label={fare}
          name={`${t('takeCash', { fare })}: ${name}`}
          onPress={() => queueFare(memberRef)}
        />
      )}
      {trip.state === 'started' && buttons()}
    </Row>
  );
}
