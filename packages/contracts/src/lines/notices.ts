import { defineNotices } from '../common';

export const linesNotices = defineNotices({
  lineOffered: {
    en: {
      title: 'A line is on offer',
      body: '%{company} offers you %{line}. Assign a vehicle and driver to accept it.',
    },
    ar: {
      title: 'عرض خط جديد',
      body: 'تعرض عليك %{company} تشغيل %{line}. عيّن مركبة وسائقًا لقبوله.',
    },
  },
  lineAccepted: {
    en: { title: '%{line} is running', body: '%{partner} has assigned its vehicle and driver.' },
    ar: { title: 'بدأ تشغيل %{line}', body: 'عيّنت %{partner} المركبة والسائق.' },
  },
  lineDeclined: {
    en: {
      title: '%{partner} declined %{line}',
      body: 'Offer it to another partner, or at another rate.',
    },
    ar: { title: 'اعتذرت %{partner} عن %{line}', body: 'اعرضه على شريك آخر أو بسعر آخر.' },
  },
});
