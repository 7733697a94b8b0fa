import { useConnection, useFormat, useText } from '@fleet/client';
import { type LocationUpdate, type TripSummary, isSignalLost } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Badge } from '../components';
import { useServerNow } from '../hooks/useServerNow';
import { messages } from './messages';

/** Less than this is ordinary traffic, and not worth a rider's worry. */
const notablyLateS = 300;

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
