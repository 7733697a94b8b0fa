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
  lineLostDriver: {
    en: {
      title: '%{line} is paused: it needs a driver',
      body: 'Its driver deleted their account. It runs again once it has another and is resumed.',
    },
    ar: {
      title: 'توقف %{line} ويحتاج سائقًا',
      body: 'حذف سائقه حسابه. يعود للعمل بعد تعيين سائق آخر واستئناف الخط.',
    },
  },
  lineOutgrown: {
    en: {
      title: '%{line} needs a larger vehicle',
      body: 'From %{date} its riders number %{seats}. Those who do not fit have no seat until the partner assigns one.',
    },
    ar: {
      title: 'يحتاج %{line} مركبة أكبر',
      body: 'من %{date} يصبح عدد ركابه %{seats}. يبقى الزائدون بلا مقعد حتى يعيّن الشريك مركبة أكبر.',
    },
  },
  lineDeclined: {
    en: {
      title: '%{partner} declined %{line}',
      body: 'Offer it to another partner, or at another rate.',
    },
    ar: { title: 'اعتذرت %{partner} عن %{line}', body: 'اعرضه على شريك آخر أو بسعر آخر.' },
  },
});
