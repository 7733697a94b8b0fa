import { defineErrors } from './error-shape';

export const commonErrors = defineErrors({
  invalidInput: {
    status: 400,
    en: 'Some of what you entered is not valid. Check it and try again.',
    ar: 'بعض البيانات غير صحيحة. راجعها وحاول مرة أخرى.',
  },
  signedOut: { status: 401, en: 'Please sign in again.', ar: 'سجّل الدخول مرة أخرى.' },
  forbidden: {
    status: 403,
    en: 'Your account is not allowed to do this.',
    ar: 'حسابك غير مسموح له بهذا الإجراء.',
  },
  notFound: {
    status: 404,
    en: 'We could not find this. It may have been removed.',
    ar: 'لم نجد ما تبحث عنه. ربما تم حذفه.',
  },
  conflict: {
    status: 409,
    en: 'This has just changed. Refresh and try again.',
    ar: 'تغيّرت هذه البيانات للتو. حدّث الصفحة وحاول مرة أخرى.',
  },
  tooLarge: {
    status: 413,
    en: 'This is too large to send.',
    ar: 'الحجم أكبر من المسموح به.',
  },
  tooManyRequests: {
    status: 429,
    en: 'Too many tries. Try again in %{waitS} s.',
    ar: 'محاولات كثيرة. حاول مرة أخرى بعد %{waitS} ث.',
  },
  serverFault: {
    status: 500,
    en: 'Something went wrong on our side. Please try again.',
    ar: 'حدث خطأ من جانبنا. حاول مرة أخرى.',
  },
  unreachable: {
    status: 503,
    en: 'We cannot reach the server. Check your connection and try again.',
    ar: 'تعذّر الاتصال بالخادم. تأكد من الإنترنت وحاول مرة أخرى.',
  },
});

const field = (en: string, ar: string): { status: number; en: string; ar: string } => ({
  status: 400,
  en,
  ar,
});

/** What is wrong with one field. Shown beside it. */
export const fieldErrors = defineErrors({
  required: field('This is required.', 'هذا الحقل مطلوب.'),
  invalid: field('This is not valid.', 'هذه القيمة غير صحيحة.'),
  unknownField: field('This field is not known.', 'هذا الحقل غير معروف.'),
  textTooShort: field('Use at least %{min} characters.', 'الحد الأدنى لعدد الأحرف %{min}.'),
  textTooLong: field('Use at most %{max} characters.', 'الحد الأقصى لعدد الأحرف %{max}.'),
  notWhole: field(
    'Enter a whole number from %{min} to %{max}.',
    'أدخل عددًا صحيحًا من %{min} إلى %{max}.',
  ),
  notInRange: field('Enter a number from %{min} to %{max}.', 'أدخل رقمًا من %{min} إلى %{max}.'),
  listSize: field('Choose from %{min} to %{max}.', 'اختر من %{min} إلى %{max}.'),
  notPhone: field(
    'Enter an Egyptian mobile number: 11 digits starting 010, 011, 012 or 015.',
    'أدخل رقم موبايل مصري من 11 رقمًا يبدأ بـ 010 أو 011 أو 012 أو 015.',
  ),
  notContact: field(
    'Enter an Egyptian mobile number or an email address.',
    'أدخل رقم موبايل مصري أو بريدًا إلكترونيًا.',
  ),
  notClockTime: field('Enter a time such as 07:30.', 'أدخل وقتًا مثل 07:30.'),
  notDate: field('Enter a real date.', 'أدخل تاريخًا صحيحًا.'),
  notCode: field('A code has %{length} characters.', 'الكود مكوّن من %{length} خانات.'),
});
