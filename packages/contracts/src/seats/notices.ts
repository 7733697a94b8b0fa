import { defineNotices } from '../common';

export const seatsNotices = defineNotices({
  seatFreed: {
    en: {
      title: 'You have a seat',
      body: 'A seat came free on %{line}, %{date} at %{time}, and it is yours.',
    },
    ar: {
      title: 'أصبح لك مقعد',
      body: 'توفّر مقعد في %{line} يوم %{date} الساعة %{time} وحجزناه لك.',
    },
  },
  seatLost: {
    en: {
      title: 'Your seat is no longer sure',
      body: 'A smaller vehicle runs %{line}, %{date} at %{time}. You are at the head of the waitlist; you can also choose another trip.',
    },
    ar: {
      title: 'مقعدك لم يعد مؤكدًا',
      body: 'مركبة أصغر ستعمل على %{line} يوم %{date} الساعة %{time}. أنت في مقدمة قائمة الانتظار، ويمكنك اختيار رحلة أخرى.',
    },
  },
});
