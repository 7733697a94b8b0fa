import type { NoticeSubject } from '@fleet/contracts';
import type { IconName } from '../../components';
import type { AppNavigation } from '../../navigation/types';
import type { ColorName } from '../../theme';

interface SubjectKind {
  icon: IconName;
  accent: ColorName;
  open(navigation: AppNavigation, id: string): void;
}

const kinds: Record<NoticeSubject['type'], SubjectKind> = {
  trip: { icon: 'bus', accent: 'lines', open: (to, tripId) => to.navigate('LiveTrip', { tripId }) },
  chat: {
    icon: 'chatbubble',
    accent: 'lines',
    open: (to, threadId) => to.navigate('Chat', { threadId }),
  },
  line: {
    icon: 'git-commit',
    accent: 'lines',
    open: (to, lineId) => to.navigate('LineDetail', { lineId }),
  },
  booking: {
    icon: 'ticket',
    accent: 'lines',
    open: (to, bookingId) => to.navigate('Booking', { bookingId }),
  },
  child: {
    icon: 'school',
    accent: 'school',
    open: (to, childId) => to.navigate('Child', { childId }),
  },
  request: {
    icon: 'car',
    accent: 'requests',
    open: (to, requestId) => to.navigate('RequestStatus', { requestId }),
  },
  rental: { icon: 'key', accent: 'rentals', open: (to) => to.navigate('Rentals') },
  carShare: { icon: 'people', accent: 'carShare', open: (to) => to.navigate('CarShare') },
  plan: {
    icon: 'map',
    accent: 'lines',
    open: (to, planId) => to.navigate('CompanyPlan', { planId }),
  },
};

/** Undefined for a notice about nothing, or about something that only a newer app knows. */
export const findSubjectKind = (subject: NoticeSubject | null): SubjectKind | undefined =>
  subject ? kinds[subject.type] : undefined;

/** Opens what a notice is about, or else the inbox. */
export function openSubject(navigation: AppNavigation, subject: NoticeSubject | null): void {
  const kind = findSubjectKind(subject);
  if (subject && kind) kind.open(navigation, subject.id);
  else navigation.navigate('Inbox');
}

/** A message in the thread that is on screen needs no alert over it. */
export function isChatOpen(navigation: AppNavigation, subject: NoticeSubject | null): boolean {
  const params = navigation.getState()?.routes.at(-1)?.params;
  return (
    subject?.type === 'chat' && !!params && 'threadId' in params && params.threadId === subject.id
  );
}
