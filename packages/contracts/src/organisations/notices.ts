import { defineNotices } from '../common';

export const organisationsNotices = defineNotices({
  madeAdmin: {
    en: {
      title: 'You are an admin of %{organisation}',
      body: 'Manage it in the app, or in the web console.',
    },
    ar: {
      title: 'أصبحت مسؤولًا في %{organisation}',
      body: 'يمكنك إدارتها من التطبيق أو من لوحة التحكم.',
    },
  },
  madeDriver: {
    en: {
      title: 'You drive for %{organisation}',
      body: 'Your trips will appear in the Driver tab.',
    },
    ar: { title: 'أصبحت سائقًا لدى %{organisation}', body: 'ستظهر رحلاتك في تبويب السائق.' },
  },
  companyRequested: {
    en: {
      title: 'New request to join',
      body: 'Someone used your company code and is waiting for an answer.',
    },
    ar: { title: 'طلب انضمام جديد', body: 'وصل طلب بكود الجهة وينتظر ردّك.' },
  },
  companyRequestAccepted: {
    en: { title: 'You ride with %{company}', body: 'Your request was accepted.' },
    ar: { title: 'انضممت إلى %{company}', body: 'تم قبول طلبك.' },
  },
  companyRequestDeclined: {
    en: {
      title: '%{company} declined your request',
      body: 'If this is a mistake, talk to its admin.',
    },
    ar: { title: 'لم تقبل %{company} طلبك', body: 'إن كان ذلك خطأً فتواصل مع المسؤول.' },
  },
  companyLeft: {
    en: {
      title: 'You no longer ride with %{company}',
      body: 'If this is a mistake, talk to its admin.',
    },
    ar: { title: 'انتهت عضويتك في %{company}', body: 'إن كان ذلك خطأً فتواصل مع المسؤول.' },
  },
});
