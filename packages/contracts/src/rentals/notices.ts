import { defineNotices } from '../common';

export const rentalsNotices = defineNotices({
  rentalRequested: {
    en: { title: '%{company} wants to rent vehicles', body: 'Make them an offer.' },
    ar: { title: 'طلب إيجار من %{company}', body: 'أرسل لهم عرضًا.' },
  },
  rentalOffered: {
    en: { title: 'Your rental offer is ready', body: 'Accept or decline it.' },
    ar: { title: 'عرض الإيجار جاهز', body: 'يمكنك قبوله أو رفضه.' },
  },
  rentalAccepted: {
    en: { title: '%{company} accepted your offer', body: 'The rental starts on %{date}.' },
    ar: { title: 'تم قبول عرضك من %{company}', body: 'يبدأ الإيجار يوم %{date}.' },
  },
  rentalDeclined: {
    en: { title: 'A rental was declined', body: 'It was for %{company}, from %{date}.' },
    ar: { title: 'تم رفض طلب إيجار', body: 'طلب %{company} الذي يبدأ يوم %{date}.' },
  },
});
