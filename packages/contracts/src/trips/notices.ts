import { defineNotices } from '../common';

export const tripsNotices = defineNotices({
  tripStarted: {
    en: { title: '%{trip} is on its way', body: 'Follow it live.' },
    ar: { title: 'تحركت رحلة %{trip}', body: 'تابعها على الخريطة.' },
  },
  tripDelayed: {
    en: {
      title: '%{trip} is delayed',
      body: 'On %{date} it reaches your stop at %{time}. %{note}',
    },
    ar: { title: 'تأخير في %{trip}', body: 'تصل محطتك يوم %{date} الساعة %{time}. %{note}' },
  },
  tripRetimed: {
    en: {
      title: '%{trip} has a new time',
      body: 'From %{date} it reaches your stop at %{time}. See your trips for each day.',
    },
    ar: {
      title: 'موعد جديد لـ %{trip}',
      body: 'من يوم %{date} تصل محطتك الساعة %{time}. راجع رحلاتك لمعرفة موعد كل يوم.',
    },
  },
  tripCancelled: {
    en: { title: '%{trip} is cancelled', body: 'It does not run on %{date} at %{time}. %{note}' },
    ar: { title: 'أُلغيت رحلة %{trip}', body: 'لن تعمل يوم %{date} الساعة %{time}. %{note}' },
  },
  tripsCancelled: {
    en: {
      title: 'Trips of %{trip} are cancelled',
      body: 'The first is on %{date} at %{time}. See your trips for the rest. %{note}',
    },
    ar: {
      title: 'أُلغيت رحلات من %{trip}',
      body: 'أولها يوم %{date} الساعة %{time}. راجع رحلاتك لمعرفة الباقي. %{note}',
    },
  },
  tripRestored: {
    en: { title: '%{trip} runs after all', body: 'On %{date} it reaches your stop at %{time}.' },
    ar: { title: 'عادت رحلة %{trip}', body: 'تصل محطتك يوم %{date} الساعة %{time}.' },
  },
  vehicleChanged: {
    en: { title: '%{trip} has another vehicle', body: 'On %{date}, look for the plate %{plate}.' },
    ar: { title: 'تغيّرت مركبة %{trip}', body: 'يوم %{date} انتظر المركبة رقم %{plate}.' },
  },
  tripBrokeDown: {
    en: { title: '%{trip} has broken down', body: 'The dispatcher has been told.' },
    ar: { title: 'عطل في مركبة %{trip}', body: 'تم إبلاغ غرفة التشغيل.' },
  },
  tripCutShort: {
    en: { title: '%{trip} ended early', body: '%{note}' },
    ar: { title: 'انتهت رحلة %{trip} قبل اكتمالها', body: 'السبب: %{note}' },
  },
  tripNeedsAttention: {
    en: { title: '%{trip} needs you', body: 'Open the dispatch board.' },
    ar: { title: 'رحلة %{trip} تحتاج تدخلك', body: 'افتح لوحة التشغيل.' },
  },
  tripAssigned: {
    en: { title: 'You drive %{trip}', body: 'On %{date} at %{time}.' },
    ar: { title: 'أُسندت إليك رحلة %{trip}', body: 'يوم %{date} الساعة %{time}.' },
  },
});
