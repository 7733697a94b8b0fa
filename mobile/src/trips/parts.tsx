import { useConnection, useFormat, useText, words } from '@fleet/client';
import {
  type CrewView,
  type LocationUpdate,
  type Ride,
  type TripSummary,
  isSignalLost,
} from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge, Column, Icon, ListRow, PlateBadge, Row, Text } from '../components';
import { useServerNow } from '../hooks/useServerNow';
import { messages } from './messages';
import { dueMs, rideProgress, walkS } from './ride-progress';

/** Less than this is ordinary traffic, and not worth a rider's worry. */
const notablyLateS = 300;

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

/** Tells "you are offline" from "the bus is silent": the first says nothing about the bus. */
export function SignalBadge({ position }: { position: LocationUpdate | null }): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const offline = useConnection() === 'offline';
  const nowMs = useServerNow();
  if (!position)
    return <Badge color="secondary" label={t(offline ? 'youAreOffline' : 'noPosition')} />;
  const ageS = (nowMs - Date.parse(position.at)) / 1000;
  const updated = ageS < 60 ? t('updatedNow') : t('updatedAgo', { wait: format.duration(ageS) });
  if (offline) {
    return (
      <Badge color="secondary" icon="cloud-offline" label={`${t('youAreOffline')} · ${updated}`} />
    );
  }
  if (isSignalLost(position, nowMs)) {
    return <Badge color="warning" icon="warning" label={`${t('signalLost')} · ${updated}`} />;
  }
  return <Badge color="success" icon="radio" label={t('live')} />;
}

/** What is unusual about a trip: its lateness, and that its bus is a simulation. */
export function TripBadges(props: {
  trip: TripSummary;
  position?: LocationUpdate | null;
}): ReactElement {
  const t = useText(messages);
  const format = useFormat();
  const { trip, position } = props;
  const lateS = position?.lateS ?? trip.delayS;
  const overdueS = (useServerNow() - Date.parse(trip.plannedStartAt)) / 1000 - trip.delayS;
  const isAhead = trip.state === 'scheduled' || trip.state === 'started';
  return (
    <>
      {isAhead && lateS >= (position ? notablyLateS : 60) && (
        <Badge color="warning" icon="time" label={t('late', { wait: format.duration(lateS) })} />
      )}
      {trip.state === 'scheduled' && overdueS >= notablyLateS && (
        <Badge color="warning" icon="alert-circle" label={t('notStarted')} />
      )}
      {trip.simulated && <Badge color="secondary" icon="flask" label={t('simulated')} />}
    </>
  );
}

const stateColors = {
  scheduled: 'secondary',
  started: 'success',
  completed: 'secondary',
  cancelled: 'danger',
} as const;

export function TripStateBadge({ trip }: { trip: TripSummary }): ReactElement {
  const t = useText(messages);
  return <Badge color={stateColors[trip.state]} label={t(`state.${trip.state}`)} />;
}

/** The driver and the plate to look for. */
export function CrewRow({ crew }: { crew: CrewView }): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const about = [t('driver'), crew.vehicleCategory && word(crew.vehicleCategory)];
  return (
    <ListRow
      bare
      icon="person"
      accent="secondary"
      title={crew.driverName ?? t('noDriver')}
      detail={crew.driverName ? about.filter(Boolean).join(' · ') : undefined}
      end={crew.plate ? <PlateBadge plate={crew.plate} /> : null}
    />
  );
}

/** "Way in · Line 3", or the name alone for a one-off trip. */
export function useTripTitle(): (trip: TripSummary) => string {
  const word = useText(words);
  return ({ direction, name }) => (direction ? `${word(direction)} · \u2068${name}\u2069` : name);
}
