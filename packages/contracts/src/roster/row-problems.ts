import type { Names } from '../common';
import type { RowProblem } from './import.types';

export const rowProblemTexts: Record<RowProblem['cause'], Names> = {
  noName: { en: 'The name is empty.', ar: 'الاسم فارغ.' },
  noAddress: { en: 'The address is empty.', ar: 'العنوان فارغ.' },
  noShift: { en: 'The shift is empty.', ar: 'الوردية فارغة.' },
  badShift: {
    en: 'Write the shift as a name, or as 08:00-16:00.',
    ar: 'اكتب اسم الوردية أو مواعيدها مثل 08:00-16:00.',
  },
  shiftIsDate: {
    en: 'Excel turned this shift into a date. Write it as 08:00-16:00.',
    ar: 'حوّل Excel هذه الوردية إلى تاريخ. اكتبها مثل 08:00-16:00.',
  },
  tooLong: { en: 'A value is too long.', ar: 'إحدى القيم طويلة جدًا.' },
  extraCells: {
    en: 'It has more cells than headings. An address with a comma needs quotes.',
    ar: 'الخانات أكثر من العناوين. العنوان الذي فيه فاصلة يحتاج إلى علامتي تنصيص.',
  },
  badPhone: {
    en: 'This is not an Egyptian mobile, so it is not saved.',
    ar: 'هذا ليس رقم موبايل مصري، فلن يُحفظ.',
  },
  badEmail: {
    en: 'This is not an email address, so it is not saved.',
    ar: 'هذا ليس بريدًا إلكترونيًا، فلن يُحفظ.',
  },
  badPin: {
    en: 'This is not a latitude and longitude. The address is used.',
    ar: 'هذه ليست إحداثيات. سيُستخدم العنوان.',
  },
  pinOutsideArea: {
    en: 'This pin is outside service area. The address is used.',
    ar: 'هذا الموقع خارج نطاق الخدمة. سيُستخدم العنوان.',
  },
};
