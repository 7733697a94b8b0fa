import type { Language, Names, NoticeSubject } from '@fleet/contracts';

const titles: Record<NoticeSubject['type'], Names> = {
  trip: { en: 'News of your trip', ar: 'جديد بخصوص رحلتك' },
  chat: { en: 'New message', ar: 'رسالة جديدة' },
  line: { en: 'News of your line', ar: 'جديد بخصوص خطك' },
  booking: { en: 'News of your booking', ar: 'جديد بخصوص حجزك' },
  child: { en: "News of your child's trip", ar: 'جديد بخصوص رحلة طفلك' },
  request: { en: 'News of your request', ar: 'جديد بخصوص طلبك' },
  rental: { en: 'News of your rental', ar: 'جديد بخصوص طلب التأجير' },
  carShare: { en: 'News of your CarShare group', ar: 'جديد بخصوص مجموعة مشاركة السيارة' },
  plan: { en: 'News of your plan', ar: 'جديد بخصوص خطتك' },
};

const anyTitle: Names = { en: 'New update', ar: 'تنبيه جديد' };
const body: Names = { en: 'Tap to see it.', ar: 'اضغط لعرض التفاصيل.' };

/** A push passes through other companies' servers, so it holds no names or positions. */
export function pushText(
  subjectType: string | null,
  language: Language,
): { title: string; body: string } {
  const title = titles[subjectType as NoticeSubject['type']] ?? anyTitle;
  return { title: title[language], body: body[language] };
}
