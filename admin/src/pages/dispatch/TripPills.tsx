import { useFormat, useText } from '@fleet/client';
import type { AlertKind } from '@fleet/contracts';
import type { ReactNode } from 'react';
import { StatusPill } from '../../kit';
import { alertMessages, messages } from './messages';
import type { LiveTrip } from './useLiveBoard';

const grave: AlertKind[] = ['breakdown', 'endRefused', 'notStarted', 'silent', 'speeding'];

const stateTones = {
  scheduled: 'info',
  started: 'success',
  completed: 'neutral',
  cancelled: 'neutral',
} as const;

export const toneOf = (alert: AlertKind): 'danger' | 'warning' =>
  grave.includes(alert) ? 'danger' : 'warning';

/** What is wrong with a trip or, if nothing is, its state. */
export function TripPills({ trip }: { trip: LiveTrip }): ReactNode {
  const t = useText(messages);
  const alertText = useText(alertMessages);
  const format = useFormat();
  const { alerts, state, delayS, position } = trip;
  if (alerts.length > 0) {
    const time = format.duration(position?.lateS ?? 0);
    return alerts.map((alert) => (
      <StatusPill key={alert} tone={toneOf(alert)}>
        {alertText(alert, { time })}
      </StatusPill>
    ));
  }
  if (state === 'scheduled' && delayS > 0)
    return (
      <StatusPill tone="warning">{t('delayed', { time: format.duration(delayS) })}</StatusPill>
    );
  // Green is for a trip that is known to be on time, with nothing wrong.
  if (state === 'started' && (!position || trip.issues.length > 0))
    return <StatusPill tone="info">{t('running')}</StatusPill>;
  return <StatusPill tone={stateTones[state]}>{t(state)}</StatusPill>;
}
