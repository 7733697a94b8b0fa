import { defineErrors } from '../common';

export const authErrors = defineErrors({
  wrongCode: {
    status: 400,
    en: 'That code is not right. Check it and try again.',
    ar: 'الكود غير صحيح. راجعه وحاول مرة أخرى.',
  },
  codeExpired: {
    status: 400,
    en: 'That code no longer works. Ask for a new one.',
    ar: 'انتهت صلاحية الكود. اطلب كودًا جديدًا.',
  },
  codeNotSent: {
    status: 503,
    en: 'We could not send the code. Try again in a moment.',
    ar: 'تعذّر إرسال الكود. حاول مرة أخرى بعد قليل.',
  },
  useEmail: {
    status: 422,
    en: 'Text messages are not set up here. Use your email address.',
    ar: 'الرسائل النصية غير متاحة هنا. استخدم بريدك الإلكتروني.',
  },
  usePhone: {
    status: 422,
    en: 'Email is not set up here. Use your mobile number.',
    ar: 'البريد الإلكتروني غير متاح هنا. استخدم رقم الموبايل.',
  },
  alreadyElsewhere: {
    status: 409,
    en: 'This person already works with another organisation in that role.',
    ar: 'هذا الشخص مسجّل بهذا الدور لدى جهة أخرى.',
  },
});
