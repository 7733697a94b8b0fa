import { defineErrors } from '../common';

export const plansErrors = defineErrors({
  planNobody: {
    status: 422,
    en: 'There is nobody to plan for yet. Import a roster first.',
    ar: 'لا يوجد أشخاص للتخطيط لهم. استورد الكشف أولًا.',
  },
  planBusy: {
    status: 409,
    en: 'Three plans are being worked out already. Wait for one, or stop it.',
    ar: 'يجري حساب ثلاث خطط الآن. انتظر انتهاء إحداها أو أوقفها.',
  },
  planNotReady: {
    status: 409,
    en: 'This plan is not ready. Wait for the search, or stop it.',
    ar: 'الخطة غير جاهزة. انتظر انتهاء البحث أو أوقفه.',
  },
  planLineFixed: {
    status: 409,
    en: 'Line %{line} is locked or approved, so it cannot be changed here.',
    ar: 'الخط %{line} مثبّت أو معتمد، فلا يمكن تعديله هنا.',
  },
  planOtherShift: {
    status: 422,
    en: 'That line serves another shift.',
    ar: 'هذا الخط يخدم وردية أخرى.',
  },
  planNoPin: {
    status: 422,
    en: '%{name} has no home pin yet. Set it under Addresses, then update the plan.',
    ar: 'لا يوجد موقع سكن لـ %{name}. حدّده من «العناوين» ثم حدّث الخطة.',
  },
  planNoKerb: {
    status: 422,
    en: 'No bus can stop near there. Choose a point on a wider street.',
    ar: 'لا يمكن للأتوبيس التوقف هنا. اختر نقطة على شارع أوسع.',
  },
  planTooFarToWalk: {
    status: 422,
    en: '%{name} could not walk to that stop.',
    ar: 'لا يمكن لـ %{name} المشي إلى هذه المحطة.',
  },
  planTooManyStops: {
    status: 422,
    en: 'A line can have at most %{max} stops.',
    ar: 'الحد الأقصى لمحطات الخط %{max}.',
  },
  planNothingToUndo: {
    status: 409,
    en: 'There is nothing to undo.',
    ar: 'لا يوجد ما يمكن التراجع عنه.',
  },
  planBreaksLimits: {
    status: 409,
    en: 'Line %{line} breaks a limit. Fix it before approving.',
    ar: 'الخط %{line} يتجاوز أحد الحدود. صحّحه قبل الاعتماد.',
  },
  planOutOfDate: {
    status: 409,
    en: 'The roster, shifts or running lines have changed since line %{line} was planned. Update the plan first.',
    ar: 'تغيّر الكشف أو الورديات أو الخطوط العاملة بعد تخطيط الخط %{line}. حدّث الخطة أولًا.',
  },
  planStartsTooEarly: {
    status: 422,
    en: 'This plan leaves out people who ride until %{date}. Start on that date or later.',
    ar: 'لا تشمل هذه الخطة أشخاصًا يركبون حتى %{date}. ابدأ في هذا التاريخ أو بعده.',
  },
  planWouldStrand: {
    status: 409,
    en: '%{name} would lose their seat. Approve line %{line} together with these.',
    ar: 'سيفقد %{name} مقعده. اعتمد الخط %{line} مع هذه الخطوط.',
  },
  planNeedsStreets: {
    status: 409,
    en: 'This plan was made on the city outline, where walks are only estimates. Ask the operator to add the street map, then plan again.',
    ar: 'أُعدّت هذه الخطة على مخطط تقريبي للمدينة، ومسافات المشي فيه تقديرية. اطلب من المشغّل إضافة خريطة الشوارع ثم خطّط من جديد.',
  },
  planHasApprovedLines: {
    status: 409,
    en: 'A plan with approved lines is kept as their record.',
    ar: 'الخطة التي لها خطوط معتمدة تُحفظ كسجل لها.',
  },
  planVehicleNamesRepeat: {
    status: 422,
    en: 'Give each vehicle type its own name.',
    ar: 'اجعل لكل نوع مركبة اسمًا مختلفًا.',
  },
  planStopGone: {
    status: 409,
    en: 'That stop no longer has a seat for this person. Choose another.',
    ar: 'لم يعد في هذه المحطة مقعد لهذا الشخص. اختر محطة أخرى.',
  },
});
