import { defineErrors } from '../common';

export const membersErrors = defineErrors({
  codeUnknown: {
    status: 404,
    en: 'No line or company has this code. Check it and try again.',
    ar: 'لا يوجد خط أو جهة بهذا الكود. راجعه وحاول مرة أخرى.',
  },
  childrenOnly: {
    status: 403,
    en: 'This is a school line. Add your child to it from the Children page.',
    ar: 'هذا خط مدرسة. أضف طفلك إليه من صفحة الأبناء.',
  },
  notSchoolLine: {
    status: 422,
    en: "This is not a school line's code.",
    ar: 'هذا ليس كود خط مدرسة.',
  },
  cannotRejoin: {
    status: 403,
    en: "The line's owner has ended this place, so the code cannot be used again.",
    ar: 'أنهى مسؤول الخط هذا الاشتراك، فلا يمكن استخدام الكود مرة أخرى.',
  },
  alreadySeated: {
    status: 409,
    en: 'You already have a place on %{line} at this time. Leave it first.',
    ar: 'لديك مكان في %{line} في نفس الموعد. غادره أولًا.',
  },
  stopUnknown: { status: 422, en: "Choose one of the line's stops.", ar: 'اختر إحدى محطات الخط.' },
});
