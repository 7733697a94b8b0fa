import { useEndpoint, useFormat, useText } from '@fleet/client';
import { type Membership, type RiderTrip, membersApi, tripsApi } from '@fleet/contracts';
import { dueMs } from '../../trips/ride-progress';
import { messages } from './messages';
import { serverToday } from '../../api/server-clock';

interface ChildDay {
  membership?: Membership;
  /** The one that is running, else the next. */
  trip?: RiderTrip;
  /** Where things stand, in a line. */
  summary?: string;
}

export function useChildDay(childId: string): ChildDay {
  const t = useText(messages);
  const format = useFormat();
  const today = serverToday();
  const memberships = useEndpoint(membersApi.mine).data;
  const trips = useEndpoint(tripsApi.mine).data;
  if (!memberships || !trips) return {};

  const membership = memberships.find((each) => each.childId === childId);
  const theirs = trips.filter(
    ({ ride }) => ride.childId === childId && ['held', 'missed'].includes(ride.seatState),
  );
  const trip =
    theirs.find(({ state }) => state === 'started') ??
    theirs.find(({ state }) => state === 'scheduled');

  function findMark({ ride: { status, statusAt } }: RiderTrip): string | undefined {
    if (status === 'pending' || !statusAt) return undefined;
    return t('statusAt', { status: t(status), time: format.time(statusAt) });
  }

  function summarise(): string {
    if (!membership) return t('noLine');
    if (membership.state !== 'active')
      return t(membership.state === 'pending' ? 'awaitingSchool' : 'waitlisted');
    if (trip?.state === 'started') return findMark(trip) ?? t('pending');
    // That they got there stays on show for the rest of the day.
    const ridden = theirs.findLast(
      (each) => each.state === 'completed' && each.serviceDate === today,
    );
    const next = trip
      ? t('nextTrip', { time: format.dateTime(new Date(dueMs(trip.ride.board, trip))) })
      : t('noTrip');
    return [ridden && findMark(ridden), next].filter(Boolean).join('\n');
  }
  return { membership, trip, summary: summarise() };
}
