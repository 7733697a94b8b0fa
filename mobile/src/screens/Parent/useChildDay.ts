import { useEndpoint, useFormat, useText } from '@fleet/client';
import { type Membership, type RiderTrip, membersApi, tripsApi } from '@fleet/contracts';
import { messages } from './messages';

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

  function summarise(): string {
    if (!membership) return t('noLine');
    if (membership.state !== 'active')
      return t(membership.state === 'pending' ? 'awaitingSchool' : 'waitlisted');
    if (!trip) return t('noTrip');
    const { status, statusAt, board } = trip.ride;
    if (trip.state === 'scheduled')
      return t('nextTrip', { time: format.dateTime(board.plannedAt) });
    return status !== 'pending' && statusAt
      ? t('statusAt', { status: t(status), time: format.time(statusAt) })
      : t('pending');
  }
  return { membership, trip, summary: summarise() };
}
