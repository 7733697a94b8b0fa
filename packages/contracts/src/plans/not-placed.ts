import type { Names } from '../common';
import type { NotPlacedReason } from './plan.types';

export const notPlacedTexts: Record<NotPlacedReason, Names> = {
  noPin: { en: 'The address was not found', ar: 'لم يُعثر على العنوان' },
  noStopInReach: {
    en: 'No bus can stop within the walk limit',
    ar: 'لا يمكن للأتوبيس التوقف ضمن مسافة المشي',
  },
  rideTooLong: {
    en: 'Even a direct ride is over the limit',
    ar: 'حتى الرحلة المباشرة تتجاوز الحد',
  },
  noVehicleLeft: { en: 'Every vehicle on hand is in use', ar: 'كل المركبات المتاحة مستخدمة' },
  takenOff: { en: 'Taken off by hand', ar: 'استُبعد يدويًا' },
};
