import { useAction, useFormat, useText } from '@fleet/client';
import {
  drivingApi,
  pickupStatuses,
  type DriverTrip,
  type Passenger,
  type PickupStatus,
} from '@fleet/contracts';
import { Group, Text, Timeline } from '@mantine/core';
import type { ReactNode } from 'react';
import { joinDetails, RowMenu, Shortened, StatusPill, useShowError } from '../../kit';
import type { Tone } from '../../theme';
import { messages } from './messages';
import { newTripAction } from './trip-action';

const tones: Record<PickupStatus, Tone> = {
  pending: 'neutral',
  picked_up: 'success',
  no_show: 'danger',
  dropped: 'info',
};

interface Props {
  trip: DriverTrip;
  /** Lets the dispatcher mark for a driver whose phone has died. */
  markable: boolean;
  nowMs: number;
}

function PassengerRow({
  trip,
  markable,
  nowMs,
  passenger,
}: Props & { passenger: Passenger }): ReactNode {
  const t = useText(messages);
  const mark = useAction(drivingApi.mark, { onError: useShowError() });
  const name = passenger.name ?? t('walkOn');
  const markAs = (status: PickupStatus): void => {
    const { stopId } = trip.stops[status === 'dropped' ? passenger.toOrder : passenger.fromOrder];
    mark.mutate({
      body: { ...newTripAction(trip.id, nowMs), stopId, status, memberRefs: [passenger.memberRef] },
    });
  };
  return (
    <Group gap={4} wrap="nowrap" mih={30}>
      <Shortened size="sm" c="dark.1" flex={1}>
        {name}
      </Shortened>
      {passenger.status !== 'pending' && (
        <StatusPill tone={tones[passenger.status]}>{t(passenger.status)}</StatusPill>
      )}
      {markable && (
        <RowMenu
          name={name}
          actions={pickupStatuses.map(
            (status) =>
              status !== passenger.status && { label: t(status), onClick: () => markAs(status) },
          )}
        />
      )}
    </Group>
  );
}

/** Passengers stand under their own stop: where they board going in, and where they get off going home. */
export function StopTimeline(props: Props): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const { stops, passengers, direction } = props.trip;
  const ownStop = (passenger: Passenger): number =>
    direction === 'toHome' ? passenger.toOrder : passenger.fromOrder;
  return (
    <Timeline
      aria-label={t('stops')}
      role="group"
      bulletSize={12}
      lineWidth={2}
      color="blue.5"
      active={stops.findLastIndex(({ arrivedAt, departedAt }) => arrivedAt ?? departedAt)}
    >
      {stops.map(({ order, name, plannedAt, arrivedAt, skipped }) => (
        <Timeline.Item key={order} mt={order === 0 ? 0 : 'sm'}>
          <Text size="sm" fw={600} lh={1.2}>
            <bdi>{format.name(name)}</bdi>
          </Text>
          <Text size="xs" c="dimmed" mt={2}>
            {joinDetails([
              format.time(plannedAt),
              arrivedAt && t('actual', { time: format.time(arrivedAt) }),
              skipped && t('skipped'),
            ])}
          </Text>
          {passengers
            .filter((passenger) => ownStop(passenger) === order)
            .map((passenger) => (
              <PassengerRow key={passenger.memberRef} {...props} passenger={passenger} />
            ))}
        </Timeline.Item>
      ))}
    </Timeline>
  );
}
