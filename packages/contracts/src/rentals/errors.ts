import { defineErrors } from '../common';

export const rentalsErrors = defineErrors({
  rentalStartsInPast: {
    status: 422,
    en: 'Choose today or a later date.',
    ar: 'اختر اليوم أو تاريخًا بعده.',
  },
});
