import { defineErrors } from '../common';

export const historyErrors = defineErrors({
  rangeTooLong: {
    status: 422,
    en: 'Choose at most %{days} days.',
    ar: 'اختر %{days} يومًا على الأكثر.',
  },
  tooManyTrips: {
    status: 422,
    en: 'An export holds %{max} trips at most. Choose fewer days, or one vehicle.',
    ar: 'الحد الأقصى للتصدير %{max} رحلة. اختر أيامًا أقل أو مركبة واحدة.',
  },
});
