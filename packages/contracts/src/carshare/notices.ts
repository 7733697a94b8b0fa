import { defineNotices } from '../common';

export const carshareNotices = defineNotices({
  carShareMatched: {
    en: { title: 'You have a CarShare group', body: 'See who you ride with.' },
    ar: { title: 'وجدنا لك مجموعة لمشاركة السيارة', body: 'تعرّف على زملاء الطريق.' },
  },
  carShareChanged: {
    en: { title: 'Your CarShare group has changed', body: 'Check its members and vehicle.' },
    ar: { title: 'تغيّرت مجموعة مشاركة السيارة', body: 'راجع الأعضاء والسيارة.' },
  },
  carShareEnded: {
    en: { title: 'Your CarShare group has ended', body: 'We will tell you of a new match.' },
    ar: { title: 'انتهت مجموعة مشاركة السيارة', body: 'سنخبرك عندما نجد لك مجموعة جديدة.' },
  },
});
