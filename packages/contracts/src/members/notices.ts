import { defineNotices } from '../common';

export const membersNotices = defineNotices({
  memberJoined: {
    en: { title: 'Someone joined %{line}', body: 'They used its code. See them in its members.' },
    ar: { title: 'انضمام جديد إلى %{line}', body: 'انضم شخص بكود الخط. تجده في قائمة الأعضاء.' },
  },
  memberApplied: {
    en: { title: 'Someone asks to join %{line}', body: 'Approve or decline them in its members.' },
    ar: { title: 'طلب انضمام إلى %{line}', body: 'اقبل الطلب أو ارفضه من قائمة الأعضاء.' },
  },
  placeGiven: {
    en: { title: 'You have a place on %{line}', body: 'Your stop is %{stop}, at %{time}.' },
    ar: { title: 'لك مكان في %{line}', body: 'محطتك %{stop} الساعة %{time}.' },
  },
  placeMoved: {
    en: {
      title: 'Your ride changes from %{date}',
      body: 'You ride %{line}. Your stop is %{stop}, at %{time}.',
    },
    ar: { title: 'تتغيّر رحلتك من %{date}', body: 'خطك %{line}، ومحطتك %{stop} الساعة %{time}.' },
  },
  placeEnded: {
    en: { title: 'No place on %{line}', body: "If this is a mistake, talk to the line's owner." },
    ar: { title: 'لم يعد لك مكان في %{line}', body: 'إن كان ذلك خطأً فتواصل مع مسؤول الخط.' },
  },
  placeWaitlisted: {
    en: {
      title: '%{line} is now full',
      body: 'You are on its waitlist, and get the next free place.',
    },
    ar: { title: 'اكتمل %{line}', body: 'أنت الآن في قائمة الانتظار، ولك أول مكان يتوفر.' },
  },
  stopChanged: {
    en: { title: 'Your stop on %{line} has changed', body: 'It is now %{stop}, at %{time}.' },
    ar: { title: 'تغيّرت محطتك في %{line}', body: 'أصبحت %{stop} الساعة %{time}.' },
  },
});
