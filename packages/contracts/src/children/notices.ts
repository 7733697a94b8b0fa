import { defineNotices } from '../common';

export const childrenNotices = defineNotices({
  childBoarded: {
    en: { title: '%{name} boarded', body: 'At %{stop}, at %{time}.' },
    ar: { title: 'تم صعود %{name}', body: 'من %{stop} الساعة %{time}.' },
  },
  childDropped: {
    en: { title: '%{name} was dropped off', body: 'At %{stop}, at %{time}.' },
    ar: { title: 'تم نزول %{name}', body: 'في %{stop} الساعة %{time}.' },
  },
  childAbsent: {
    en: { title: '%{name} did not board', body: 'The driver waited at %{stop} until %{time}.' },
    ar: { title: 'لم يتم صعود %{name}', body: 'انتظر السائق في %{stop} حتى الساعة %{time}.' },
  },
  childMarkUndone: {
    en: {
      title: 'Correction: %{name} is not marked yet',
      body: 'The driver undid the last mark at %{time}.',
    },
    ar: { title: 'تصحيح: لم يُسجَّل %{name} بعد', body: 'تراجع السائق عن آخر تسجيل الساعة %{time}.' },
  },
});
