import { useFormat, useText } from '@fleet/client';
import { type LocationUpdate, type Ride, type TripSummary } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Column, Icon, Row, Text } from '../components';
import { useServerNow } from '../hooks/useServerNow';
import { messages } from './messages';
import { dueMs, rideProgress, walkS } from './ride-progress';

interface RideHeadlineProps {
  trip: TripSummary;
  ride: Ride;
  position: LocationUpdate | null;
}

/** The one thing that a rider wants to know, the stop that it is about, and when to set off. */
export function RideHeadline({ trip, ride, position }: RideHeadlineProps): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const nowMs = useServerNow();
  const { stage, etaS, leaveAtMs } = rideProgress(trip, ride, position, nowMs);
  const stop = stage === 'aboard' || stage === 'over' ? ride.alight : ride.board;

  function headline(): string {
    if (etaS === null) return t(stage, { time: format.time(new Date(dueMs(stop, trip))) });
    if (etaS < 60) return t('comingNow');
    // Rounded down, because a missed bus is worse than a wait.
    return t(stage === 'aboard' ? 'aboardFor' : 'comingIn', { count: Math.floor(etaS / 60) });
  }

  return (
    <Column gap={2}>
      <Text role="heading" variant="headline" color={stage === 'cancelled' ? 'dangerText' : 'text'}>
        {headline()}
      </Text>
      <Row gap={6}>
        <Icon name="location" size={15} color="secondary" />
        <Text grow color="secondary">
          {format.name(stop.name)}
        </Text>
      </Row>
      {leaveAtMs !== null && (
        <Row gap={6}>
          <Icon name="walk" size={15} color={leaveAtMs > nowMs ? 'secondary' : 'warning'} />
          <Text grow color={leaveAtMs > nowMs ? 'secondary' : 'warning'}>
            {t(leaveAtMs > nowMs ? 'leaveBy' : 'leaveNow', {
              time: format.time(new Date(leaveAtMs)),
              walk: format.duration(walkS(ride.walkM ?? 0)),
            })}
          </Text>
        </Row>
      )}
    </Column>
  );
}
