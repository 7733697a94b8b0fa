import { defineNotices } from '../common';

export const requestsNotices = defineNotices({
  requestNeedsQuote: {
    en: { title: 'A vehicle request needs a quote', body: 'It is for %{date} at %{time}.' },
    ar: { title: 'طلب مركبة ينتظر التسعير', body: 'موعده يوم %{date} الساعة %{time}.' },
  },
  requestQuoted: {
    en: { title: 'Your price is ready', body: 'Confirm it within 24 hours to get your vehicle.' },
    ar: { title: 'سعر طلبك جاهز', body: 'أكّده خلال 24 ساعة لنخصص لك مركبة.' },
  },
  requestNeedsVehicle: {
    en: { title: 'A confirmed request needs a vehicle', body: 'It is for %{date} at %{time}.' },
    ar: { title: 'طلب مؤكد ينتظر مركبة', body: 'موعده يوم %{date} الساعة %{time}.' },
  },
  requestAssigned: {
    en: { title: 'Your vehicle is assigned', body: 'See the driver and plate for %{date}.' },
    ar: { title: 'تم تخصيص مركبتك', body: 'راجع اسم السائق ورقم اللوحة ليوم %{date}.' },
  },
  requestLostVehicle: {
    en: { title: 'We are finding you another vehicle', body: 'Your request and its price stand.' },
    ar: { title: 'نبحث لك عن مركبة أخرى', body: 'طلبك قائم وبنفس السعر.' },
  },
  requestWithdrawn: {
    en: { title: 'A rider has cancelled', body: 'The trip on %{date} at %{time} does not run.' },
    ar: { title: 'ألغى الراكب طلبه', body: 'أُلغيت رحلة يوم %{date} الساعة %{time}.' },
  },
  requestExpired: {
    en: { title: 'Your vehicle request has expired', body: 'You owe nothing for it.' },
    ar: { title: 'انتهت صلاحية طلب المركبة', body: 'لا توجد عليك أي رسوم.' },
  },
});
