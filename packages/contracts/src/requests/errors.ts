import { defineErrors } from '../common';

export const requestsErrors = defineErrors({
  tooManyPassengers: {
    status: 422,
    en: 'This vehicle seats %{seats}. Choose a larger one, or fewer passengers.',
    ar: 'عدد مقاعد هذه المركبة %{seats}. اختر مركبة أكبر أو قلّل عدد الركاب.',
  },
  cargoNoteNeeded: {
    status: 422,
    en: 'Say what the truck will carry.',
    ar: 'اكتب وصف الحمولة.',
  },
  requestTimeOutOfRange: {
    status: 422,
    en: 'Choose now, or a time from %{minMinutes} minutes to %{maxDays} days ahead.',
    ar: 'اختر «الآن»، أو موعدًا بعد %{minMinutes} دقيقة على الأقل وخلال %{maxDays} يومًا.',
  },
  requestGoesNowhere: {
    status: 422,
    en: 'The drop-off is the same place as the pickup.',
    ar: 'مكان الوصول هو نفسه مكان الانطلاق.',
  },
  requestNeedsCity: {
    status: 409,
    en: 'Choose your city first.',
    ar: 'اختر مدينتك أولًا.',
  },
  requestMovedOn: {
    status: 409,
    en: 'This request has changed. Check where it stands now.',
    ar: 'تغيّرت حالة هذا الطلب. راجع حالته الآن.',
  },
  quoteExpired: {
    status: 409,
    en: 'This quote has expired. Make a new request.',
    ar: 'انتهت صلاحية عرض السعر. أرسل طلبًا جديدًا.',
  },
  cancelFeeDue: {
    status: 409,
    en: 'A vehicle has been assigned, so cancelling now has a fee. Cancel again to see it.',
    ar: 'تم تخصيص مركبة، والإلغاء الآن برسوم. اضغط إلغاء مرة أخرى لمعرفتها.',
  },
  vehicleUnfitForRequest: {
    status: 422,
    en: 'Choose a vehicle of the requested type, with a seat for every passenger.',
    ar: 'اختر مركبة من النوع المطلوب تتسع لكل الركاب.',
  },
});
