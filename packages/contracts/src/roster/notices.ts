import { defineNotices } from '../common';

export const rosterNotices = defineNotices({
  rosterInvited: {
    en: {
      title: '%{company} has invited you',
      body: 'Accept on Home to see your line, stop and time.',
    },
    ar: {
      title: 'دعوة من %{company}',
      body: 'اقبل الدعوة من الصفحة الرئيسية لترى خطك ومحطتك وموعدك.',
    },
  },
});
