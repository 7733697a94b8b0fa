import { defineErrors } from '../common';

export const bookingsErrors = defineErrors({
  noSeatLeft: {
    status: 409,
    en: 'The last seat has just been taken. Join the waitlist or choose another trip.',
    ar: 'حُجز آخر مقعد للتو. انضم لقائمة الانتظار أو اختر رحلة أخرى.',
  },
  seatClash: {
    status: 409,
    en: 'You already have a seat or a waitlist place at that time. Move or cancel it first.',
    ar: 'لديك مقعد أو مكان في قائمة انتظار في نفس الوقت. انقله أو ألغِه أولًا.',
  },
  tripNotBookable: {
    status: 409,
    en: 'This trip no longer takes bookings. Choose another.',
    ar: 'هذه الرحلة لم تعد تقبل الحجز. اختر رحلة أخرى.',
  },
  busHasLeft: {
    status: 409,
    en: 'The bus has already left that stop.',
    ar: 'الأتوبيس غادر هذه المحطة بالفعل.',
  },
  busOutOfContact: {
    status: 409,
    en: 'We cannot reach this bus right now, so it takes no bookings. Choose another.',
    ar: 'لا يمكننا الوصول لهذا الأتوبيس الآن، لذلك لا يقبل الحجز. اختر رحلة أخرى.',
  },
  tooFarAhead: {
    status: 422,
    en: 'Seats can be booked from today up to %{days} days ahead.',
    ar: 'الحجز متاح من اليوم وحتى %{days} يومًا مقدمًا.',
  },
  sameDayOnly: {
    status: 403,
    en: 'After late cancellations or no-shows, you can book only same-day trips until %{date}.',
    ar: 'بسبب الإلغاء المتأخر أو عدم الحضور، يمكنك حجز رحلات نفس اليوم فقط حتى %{date}.',
  },
  bookingIsOver: {
    status: 409,
    en: 'This booking can no longer be changed.',
    ar: 'لم يعد ممكنًا تعديل هذا الحجز.',
  },
  notRecurring: {
    status: 422,
    en: 'This trip does not run on those days.',
    ar: 'هذه الرحلة لا تعمل في هذه الأيام.',
  },
  alreadyRecurring: {
    status: 409,
    en: 'You already book this departure on some of those days.',
    ar: 'لديك حجز متكرر لهذا الموعد في بعض هذه الأيام.',
  },
});
