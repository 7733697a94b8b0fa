import { defineNotices } from '../common';

export const chatNotices = defineNotices({
  newMessage: {
    en: { title: 'New message', body: 'In the chat of %{title}.' },
    ar: { title: 'رسالة جديدة', body: 'في محادثة %{title}.' },
  },
});
