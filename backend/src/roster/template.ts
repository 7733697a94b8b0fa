import type { FileReply, Language } from '@fleet/contracts';
import { exportTable } from '../spreadsheets/export-table';

const HEADINGS = {
  en: [
    'Name',
    'Home address',
    'Shift (such as 08:00-16:00)',
    'Staff no (optional)',
    'Phone (optional)',
    'Email (optional)',
    'Lat (optional)',
    'Lng (optional)',
  ],
  ar: [
    'الاسم',
    'عنوان السكن',
    'الوردية (مثل 08:00-16:00)',
    'الرقم الوظيفي (اختياري)',
    'الموبايل (اختياري)',
    'البريد الإلكتروني (اختياري)',
    'خط العرض (اختياري)',
    'خط الطول (اختياري)',
  ],
};

/** Headings alone: an example row would be imported as a person by whoever forgets it. */
export function rosterTemplate(language: Language): Promise<FileReply> {
  const rightToLeft = language === 'ar';
  return exportTable({
    name: 'roster',
    format: 'xlsx',
    header: HEADINGS[language],
    rows: [],
    rightToLeft,
  });
}
