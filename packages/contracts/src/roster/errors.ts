import { defineErrors } from '../common';

export const rosterErrors = defineErrors({
  rosterTooLarge: {
    status: 413,
    en: 'The file is over 10 MB. Remove unused sheets and columns, or split it.',
    ar: 'حجم الملف أكبر من 10 ميجابايت. احذف الأوراق والأعمدة غير المستخدمة أو قسّمه.',
  },
  rosterTooManyRows: {
    status: 413,
    en: 'A site holds at most 20,000 people. Split the roster by site.',
    ar: 'الحد الأقصى للموقع 20,000 شخص. قسّم الكشف حسب الموقع.',
  },
  rosterTooManyColumns: {
    status: 413,
    en: 'The file has over 100 columns. Remove those that are not needed.',
    ar: 'في الملف أكثر من 100 عمود. احذف الأعمدة غير اللازمة.',
  },
  rosterTooManyShifts: {
    status: 422,
    en: 'The file names over 24 shifts. Check that the shift column holds shifts.',
    ar: 'في الملف أكثر من 24 وردية. تأكد أن عمود الوردية يحتوي على الورديات.',
  },
  rosterUnpacksTooLarge: {
    status: 413,
    en: 'This workbook is too large once opened. Copy the roster into a new workbook, or save it as CSV.',
    ar: 'ملف Excel كبير جدًا عند فتحه. انسخ الكشف إلى ملف جديد أو احفظه بصيغة CSV.',
  },
  rosterUnreadable: {
    status: 422,
    en: 'This file cannot be read. Save it as .xlsx or CSV, with no password.',
    ar: 'تعذّرت قراءة الملف. احفظه بصيغة xlsx أو CSV بدون كلمة مرور.',
  },
  rosterEmpty: {
    status: 422,
    en: 'The file has no people. It needs a row of headings, then a row for each person.',
    ar: 'لا يوجد أشخاص في الملف. يلزم صف للعناوين ثم صف لكل شخص.',
  },
  rosterOpenQuote: {
    status: 422,
    en: 'Row %{row} opens a quotation mark (") and does not close it. Close or remove it.',
    ar: 'في الصف %{row} علامة تنصيص (") لم تُغلق. أغلقها أو احذفها.',
  },
  rosterColumnsMissing: {
    status: 422,
    en: 'Choose the columns that hold the name, home address and shift.',
    ar: 'اختر أعمدة الاسم وعنوان السكن والوردية.',
  },
  rosterUnsure: {
    status: 409,
    en: 'Row %{row} may be someone already on the roster. Say who it is first.',
    ar: 'قد يكون الصف %{row} لشخص موجود في الكشف. حدّد من هو أولًا.',
  },
  rosterStaffNoTaken: {
    status: 409,
    en: '%{name} already has this staff number.',
    ar: 'هذا الرقم الوظيفي مسجّل باسم %{name}.',
  },
  rosterAlreadyLinked: {
    status: 409,
    en: 'This account is already linked to another person on the roster.',
    ar: 'هذا الحساب مرتبط بشخص آخر في الكشف.',
  },
  rosterPastDate: {
    status: 422,
    en: 'Choose today or a later date.',
    ar: 'اختر اليوم أو تاريخًا لاحقًا.',
  },
  rosterBadRotation: {
    status: 422,
    en: 'A rotation needs two or more different shifts that work the same days.',
    ar: 'يحتاج التناوب إلى ورديتين مختلفتين أو أكثر لهما أيام العمل نفسها.',
  },
});
