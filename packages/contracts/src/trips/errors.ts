import { defineErrors } from '../common';

export const tripsErrors = defineErrors({
  tooEarlyToStart: {
    status: 409,
    en: 'A trip can be started from two hours before its time.',
    ar: 'يمكن بدء الرحلة قبل موعدها بساعتين على الأكثر.',
  },
  tripNotRunning: {
    status: 409,
    en: 'The trip was not running at that time.',
    ar: 'لم تكن الرحلة جارية في ذلك الوقت.',
  },
  tripNotScheduled: {
    status: 409,
    en: '%{trip} has already started, ended or been cancelled.',
    ar: 'رحلة %{trip} بدأت أو انتهت أو أُلغيت بالفعل.',
  },
  crewBusy: {
    status: 409,
    en: 'This driver or vehicle is on %{trip} at that time.',
    ar: 'هذا السائق أو هذه المركبة على رحلة %{trip} في ذلك الوقت.',
  },
  passengerUnknown: {
    status: 422,
    en: 'This passenger is not on the trip.',
    ar: 'هذا الراكب ليس على الرحلة.',
  },
  markEachChild: {
    status: 422,
    en: 'On a school trip, mark each child singly.',
    ar: 'في رحلة المدرسة يجب تسجيل كل طفل على حدة.',
  },
  childAboard: {
    status: 409,
    en: 'A child is still marked as aboard. Check the vehicle and mark them first.',
    ar: 'ما زال هناك طفل مسجّل داخل المركبة. تفقّد المركبة وسجّل نزوله أولًا.',
  },
  runOutOfRange: {
    status: 422,
    en: 'Choose a time from now to %{days} days ahead.',
    ar: 'اختر موعدًا من الآن وحتى %{days} يومًا.',
  },
});
