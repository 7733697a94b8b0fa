import {
  type ErrorText,
  type Language,
  type NoticeText,
  type TextValues,
  commonErrors,
  fieldErrors,
  fillText,
} from './common';
import { authErrors } from './auth';
import { geoErrors } from './geo';
import { organisationsErrors } from './organisations/errors';
import { organisationsNotices } from './organisations/notices';
import { linesErrors } from './lines/errors';
import { linesNotices } from './lines/notices';
import { membersErrors } from './members/errors';
import { membersNotices } from './members/notices';
import { calendarErrors } from './calendar/errors';
import { calendarNotices } from './calendar/notices';
import { tripsErrors } from './trips/errors';
import { tripsNotices } from './trips/notices';
import { trackingErrors } from './tracking/errors';
import { trackingNotices } from './tracking/notices';
import { chatErrors } from './chat/errors';
import { chatNotices } from './chat/notices';
import { seatsErrors } from './seats/errors';
import { seatsNotices } from './seats/notices';
import { bookingsErrors } from './bookings/errors';
import { bookingsNotices } from './bookings/notices';
import { paymentsErrors } from './payments/errors';
import { paymentsNotices } from './payments/notices';
import { rosterErrors } from './roster/errors';
import { rosterNotices } from './roster/notices';
import { plansErrors } from './plans/errors';
import { plansNotices } from './plans/notices';
import { dispatchErrors } from './dispatch/errors';
import { dispatchNotices } from './dispatch/notices';
import { reportsErrors } from './reports/errors';
import { reportsNotices } from './reports/notices';
import { requestsErrors } from './requests/errors';
import { requestsNotices } from './requests/notices';
import { rentalsErrors } from './rentals/errors';
import { rentalsNotices } from './rentals/notices';
import { carshareErrors } from './carshare/errors';
import { carshareNotices } from './carshare/notices';
import { childrenErrors } from './children/errors';
import { childrenNotices } from './children/notices';
import { historyErrors } from './history/errors';
import { historyNotices } from './history/notices';
import { profileErrors } from './profile/errors';
import { profileNotices } from './profile/notices';

export const errorTexts = {
  ...commonErrors,
  ...fieldErrors,
  ...authErrors,
  ...geoErrors,
  ...organisationsErrors,
  ...linesErrors,
  ...membersErrors,
  ...calendarErrors,
  ...tripsErrors,
  ...trackingErrors,
  ...chatErrors,
  ...seatsErrors,
  ...bookingsErrors,
  ...paymentsErrors,
  ...rosterErrors,
  ...plansErrors,
  ...dispatchErrors,
  ...reportsErrors,
  ...requestsErrors,
  ...rentalsErrors,
  ...carshareErrors,
  ...childrenErrors,
  ...historyErrors,
  ...profileErrors,
};

export const noticeTexts = {
  ...organisationsNotices,
  ...linesNotices,
  ...membersNotices,
  ...calendarNotices,
  ...tripsNotices,
  ...trackingNotices,
  ...chatNotices,
  ...seatsNotices,
  ...bookingsNotices,
  ...paymentsNotices,
  ...rosterNotices,
  ...plansNotices,
  ...dispatchNotices,
  ...reportsNotices,
  ...requestsNotices,
  ...rentalsNotices,
  ...carshareNotices,
  ...childrenNotices,
  ...historyNotices,
  ...profileNotices,
};

export type ErrorCode = keyof typeof errorTexts;
export type NoticeKind = keyof typeof noticeTexts;

/** An app older than its server may meet a code that it does not know; it shows the server's text. */
export function describeError(
  error: { code: string; values?: TextValues; message?: string },
  language: Language,
): string {
  const text = (errorTexts as Record<string, ErrorText | undefined>)[error.code];
  if (!text) return error.message ?? errorTexts.invalid[language];
  return fillText(text[language], language, error.values);
}

const unknownNotice: NoticeText = {
  en: { title: 'New update', body: 'Update the app to read this notice.' },
  ar: { title: 'تنبيه جديد', body: 'حدّث التطبيق لقراءة هذا التنبيه.' },
};

export function describeNotice(
  notice: { kind: string; values?: TextValues },
  language: Language,
): { title: string; body: string } {
  const text = (noticeTexts as Record<string, NoticeText | undefined>)[notice.kind];
  const { title, body } = (text ?? unknownNotice)[language];
  return {
    title: fillText(title, language, notice.values),
    body: fillText(body, language, notice.values),
  };
}
