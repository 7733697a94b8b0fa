import { isSignalLost } from '../tracking';
import type { BoardTrip, IssueKind } from './api';

/** A trip is on time up to this far behind its plan, on the board and in reports. */
export const onTimeWithinS = 5 * 60;

export const notStartedAfterS = 2 * 60;

export type AlertKind = IssueKind | 'notStarted' | 'silent' | 'late';

/** The most urgent first. */
const urgency: AlertKind[] = [
  'breakdown',
  'endRefused',
  'notStarted',
  'silent',
  'speeding',
  'offRoute',
  'skippedStop',
  'late',
  'doubleBooked',
  'overCapacity',
  'conflict',
  'riderProblem',
  'notRun',
  'forgotten',
];

export type Watched = Pick<
  BoardTrip,
  'state' | 'plannedStartAt' | 'delayS' | 'startedAt' | 'offRoute'
> & {
  position: { at: string; lateS: number } | null;
  issues: { kind: IssueKind }[];
};

/** What is wrong with a trip now. Silence and lateness grow with the clock, so the board works it out. */
export function listAlerts(trip: Watched, nowMs: number): AlertKind[] {
  const alerts = new Set<AlertKind>(trip.issues.map(({ kind }) => kind));
  const overdueS = (nowMs - Date.parse(trip.plannedStartAt)) / 1000 - trip.delayS;
  if (trip.state === 'scheduled' && overdueS > notStartedAfterS) alerts.add('notStarted');
  if (trip.state === 'started') {
    const heardAt = trip.position?.at ?? trip.startedAt;
    if (heardAt && isSignalLost({ at: heardAt }, nowMs)) alerts.add('silent');
    if ((trip.position?.lateS ?? 0) > onTimeWithinS) alerts.add('late');
    if (trip.offRoute) alerts.add('offRoute');
  }
  return urgency.filter((kind) => alerts.has(kind));
}

const stateOrder = ['started', 'scheduled', 'completed', 'cancelled'];

/** Exceptions first, by urgency; then what is running, what is to come and what is over. */
export function rankTrips<Trip extends Watched>(
  trips: Trip[],
  nowMs: number,
): (Trip & { alerts: AlertKind[] })[] {
  const rank = ({ alerts, state }: Watched & { alerts: AlertKind[] }): number =>
    alerts.length > 0 ? urgency.indexOf(alerts[0]) : urgency.length + stateOrder.indexOf(state);
  return trips
    .map((trip) => ({ ...trip, alerts: listAlerts(trip, nowMs) }))
    .sort((a, b) => rank(a) - rank(b) || a.plannedStartAt.localeCompare(b.plannedStartAt));
}
