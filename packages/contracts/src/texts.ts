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
import { tripsErrors } from './trips/errors';
import { tripsNotices } from './trips/notices';
import { trackingNotices } from './tracking/notices';
import { chatNotices } from './chat/notices';
import { seatsNotices } from './seats/notices';
import { bookingsErrors } from './bookings/errors';
import { bookingsNotices } from './bookings/notices';
import { paymentsErrors } from './payments/errors';
import { rosterErrors } from './roster/errors';
import { rosterNotices } from './roster/notices';
import { plansErrors } from './plans/errors';
import { requestsErrors } from './requests/errors';
import { requestsNotices } from './requests/notices';
import { rentalsErrors } from './rentals/errors';
import { rentalsNotices } from './rentals/notices';
import { carshareErrors } from './carshare/errors';
import { carshareNotices } from './carshare/notices';
import { childrenNotices } from './children/notices';
import { historyErrors } from './history/errors';
import { profileErrors } from './profile/errors';

export const errorTexts = {
  ...commonErrors,
  ...fieldErrors,
  ...authErrors,
  ...geoErrors,
  ...organisationsErrors,
  ...linesErrors,
  ...membersErrors,
  ...tripsErrors,
  ...bookingsErrors,
  ...paymentsErrors,
  ...rosterErrors,
  ...plansErrors,
  ...requestsErrors,
  ...rentalsErrors,
  ...carshareErrors,
  ...historyErrors,
  ...profileErrors,
};

export const noticeTexts = {
  ...organisationsNotices,
  ...linesNotices,
  ...membersNotices,
  ...tripsNotices,
  ...trackingNotices,
  ...chatNotices,
  ...seatsNotices,
  ...bookingsNotices,
  ...rosterNotices,
  ...requestsNotices,
  ...rentalsNotices,
  ...carshareNotices,
  ...childrenNotices,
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
