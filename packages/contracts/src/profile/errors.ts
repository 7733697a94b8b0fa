import { defineErrors } from '../common';

export const profileErrors = defineErrors({
  phoneTaken: {
    status: 409,
    en: 'Another account has this number.',
    ar: 'هذا الرقم مسجّل في حساب آخر.',
  },
  stillDriving: {
    status: 409,
    en: 'End the trip that you are driving first.',
    ar: 'أنهِ الرحلة التي تقودها أولًا.',
  },
});
