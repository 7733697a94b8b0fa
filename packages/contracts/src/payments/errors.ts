import { defineErrors } from '../common';

export const paymentsErrors = defineErrors({
  noCashDue: {
    status: 409,
    en: 'This rider has no cash fare to pay.',
    ar: 'لا توجد أجرة نقدية على هذا الراكب.',
  },
});
