import { defineErrors } from '../common';

export const organisationsErrors = defineErrors({
  nameTaken: {
    status: 409,
    en: 'The name “%{name}” is already in use. Choose another.',
    ar: 'الاسم «%{name}» مستخدم بالفعل. اختر اسمًا آخر.',
  },
  plateTaken: {
    status: 409,
    en: 'You already have a vehicle with this plate.',
    ar: 'لديك مركبة مسجّلة بهذه اللوحة بالفعل.',
  },
  vehicleInUse: {
    status: 409,
    en: 'This vehicle still has lines or trips. Give them another vehicle before you change its seats or take it out of service.',
    ar: 'هذه المركبة ما زالت على خطوط أو رحلات. عيّن لها مركبة أخرى قبل تغيير عدد المقاعد أو إيقاف المركبة.',
  },
  driverInUse: {
    status: 409,
    en: 'This driver still has lines or trips. Give them another driver first.',
    ar: 'هذا السائق ما زال على خطوط أو رحلات. عيّن لها سائقًا آخر أولًا.',
  },
  siteInUse: {
    status: 409,
    en: 'Staff or lines still use this site. Move them first.',
    ar: 'يوجد موظفون أو خطوط على هذا الموقع. انقلهم أولًا.',
  },
  shiftInUse: {
    status: 409,
    en: 'Staff or lines still use this shift. Move them first.',
    ar: 'يوجد موظفون أو خطوط على هذه الوردية. انقلهم أولًا.',
  },
  setUpLimit: {
    status: 409,
    en: 'You can have at most %{max} of these.',
    ar: 'الحد الأقصى المسموح به %{max}.',
  },
  companyCodeUnknown: {
    status: 404,
    en: 'No company has this code. Check it with your admin.',
    ar: 'لا توجد جهة بهذا الكود. تأكد منه مع المسؤول.',
  },
  companyRequestRefused: {
    status: 409,
    en: '%{company} did not accept you. Ask its admin to look again.',
    ar: 'لم تقبل %{company} طلبك. اطلب من المسؤول مراجعته.',
  },
});
