import { defineNotices } from '../common';

export const bookingsNotices = defineNotices({
  recurringGaps: {
    en: {
      title: 'Some dates have no seat',
      body: 'Your recurring booking on %{line} has no seat on: %{dates}.',
    },
    ar: { title: 'بعض الأيام بدون مقعد', body: 'حجزك المتكرر على %{line} بدون مقعد في: %{dates}.' },
  },
  recurringEnds: {
    en: {
      title: 'Your recurring booking on %{line} ends',
      body: 'That bus no longer runs from %{date}. Search again to book another.',
    },
    ar: {
      title: 'ينتهي حجزك المتكرر على %{line}',
      body: 'تتوقف هذه الرحلة من %{date}. ابحث من جديد لحجز رحلة أخرى.',
    },
  },
  bookedStopMoved: {
    en: {
      title: 'A stop that you booked on %{line} moves',
      body: 'From %{date} the bus stops at %{stop} instead. Your booking follows it; check the time.',
    },
    ar: {
      title: 'تتغيّر محطة حجزتها على %{line}',
      body: 'من %{date} يقف الأتوبيس عند %{stop} بدلًا منها. ينتقل حجزك إليها، فراجع الموعد.',
    },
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
