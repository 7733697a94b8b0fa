import { defineNotices } from '../common';

export const bookingsNotices = defineNotices({
  recurringGaps: {
    en: {
      title: 'Some dates have no seat',
      body: 'Your recurring booking on %{line} has no seat on: %{dates}.',
    },
    ar: { title: 'بعض الأيام بدون مقعد', body: 'حجزك المتكرر على %{line} بدون مقعد في: %{dates}.' },
  },
  busMissed: {
    en: {
      title: 'You missed your bus',
      body: '%{line} left your stop. Open this to see the next trips.',
    },
    ar: { title: 'فاتك الأتوبيس', body: '%{line} غادر محطتك. افتح التنبيه لترى الرحلات التالية.' },
  },
  strikeGiven: {
    en: {
      title: 'A no-show was counted',
      body: 'You did not board %{line}. %{limit} strikes in %{days} days limit you to same-day booking.',
    },
    ar: {
      title: 'احتُسبت مخالفة عدم حضور',
      body: 'لم تركب %{line}. إذا بلغت مخالفاتك %{limit} خلال %{days} يومًا يقتصر حجزك على نفس اليوم.',
    },
  },
});
