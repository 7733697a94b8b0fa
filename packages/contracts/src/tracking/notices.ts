import { defineNotices } from '../common';

export const trackingNotices = defineNotices({
  tripNear: {
    en: { title: '%{trip} is nearly there', body: 'It reaches your stop within about 5 minutes.' },
    ar: { title: 'رحلة %{trip} اقتربت', body: 'تصل محطتك خلال 5 دقائق تقريبًا.' },
  },
  tripLate: {
    en: { title: '%{trip} is running late', body: 'It is about %{minutes} min behind.' },
    ar: { title: 'رحلة %{trip} متأخرة', body: 'التأخير حوالي %{minutes} د.' },
  },
});
