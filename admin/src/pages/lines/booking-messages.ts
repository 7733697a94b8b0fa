import { defineMessages } from '@fleet/client';

export const bookingMessages = defineMessages({
  en: {
    booking: 'Spare seats',
    open: "See the week's bookings",
    audience: 'Who may book',
    closed: 'Nobody',
    company: "The company's people",
    public: 'Anyone',
    payer: 'Who pays',
    employer: 'The employer',
    rider: 'The rider, in cash',
    baseFare: 'Fare',
    perKm: 'Plus, for each km',
  },
  ar: {
    booking: 'المقاعد الشاغرة',
    open: 'عرض حجوزات الأسبوع',
    audience: 'من يمكنه الحجز',
    closed: 'لا أحد',
    company: 'أفراد الجهة',
    public: 'الجميع',
    payer: 'من يدفع',
    employer: 'جهة العمل',
    rider: 'الراكب نقدًا',
    baseFare: 'الأجرة',
    perKm: 'يضاف لكل كيلومتر',
  },
});
