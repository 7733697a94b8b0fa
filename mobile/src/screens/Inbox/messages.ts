import { defineMessages } from '@fleet/client';

export const messages = defineMessages({
  en: {
    title: 'Inbox',
    channel: 'Trip alerts',
    markAll: 'Mark all as read',
    unread: 'Unread',
    empty: 'Nothing yet',
    emptyBody: 'We will tell you here when your bus sets off, runs late or changes.',
  },
  ar: {
    title: 'التنبيهات',
    channel: 'تنبيهات الرحلات',
    markAll: 'تحديد الكل كمقروء',
    unread: 'غير مقروء',
    empty: 'لا توجد تنبيهات بعد',
    emptyBody: 'سنخبرك هنا عندما يتحرك أتوبيسك أو يتأخر أو يتغيّر.',
  },
});
