import { defineErrors } from '../common';

export const linesErrors = defineErrors({
  lineState: {
    status: 409,
    en: 'This cannot be done to the line as it is now. Refresh to see its state.',
    ar: 'لا يمكن تنفيذ هذا على الخط في حالته الحالية. حدّث الصفحة لترى حالته.',
  },
  vehicleTooSmall: {
    status: 409,
    en: 'This vehicle has too few seats. The line needs %{needed}.',
    ar: 'مقاعد هذه المركبة لا تكفي. الخط يحتاج %{needed}.',
  },
  crewUnknown: {
    status: 422,
    en: 'Choose one of your own drivers, and a vehicle that is in service.',
    ar: 'اختر سائقًا من سائقيك ومركبة في الخدمة.',
  },
  noWayHome: {
    status: 422,
    en: 'This line has no stops on the way home.',
    ar: 'هذا الخط ليس له محطات عودة.',
  },
  datesReversed: {
    status: 422,
    en: 'The last day cannot be before the first.',
    ar: 'لا يمكن أن يكون آخر يوم قبل أول يوم.',
  },
  needsCompany: {
    status: 422,
    en: "Only a company's line can be limited to its people or paid for by the employer.",
    ar: 'قصر الحجز على الموظفين أو دفع جهة العمل متاح لخطوط الشركات فقط.',
  },
});
