import { defineErrors } from '../common';

export const carshareErrors = defineErrors({
  carShareNeedsCompany: {
    status: 409,
    en: 'CarShare is among colleagues. Join your company with its code first.',
    ar: 'مشاركة السيارة بين الزملاء. انضم لشركتك بالكود أولًا.',
  },
  carShareVehicleTaken: {
    status: 409,
    en: 'Another group has this vehicle.',
    ar: 'هذه السيارة مخصصة لمجموعة أخرى.',
  },
});
