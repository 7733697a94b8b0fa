import { defineErrors } from '../common';

export const geoErrors = defineErrors({
  outsideServiceArea: {
    status: 422,
    en: 'This place is outside service area. Choose one inside your city.',
    ar: 'هذا المكان خارج نطاق الخدمة. اختر مكانًا داخل مدينتك.',
  },
});
