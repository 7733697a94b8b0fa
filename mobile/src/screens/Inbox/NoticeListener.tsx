import { useClient, useConnection, useServerEvent } from '@fleet/client';
import { inboxApi, noticeEvent } from '@fleet/contracts';
import { useEffect, useRef } from 'react';
import { showToast } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { findPushToken, onPushTapped } from '../../platform/push';
import { messages } from './messages';
import { isChatOpen, openSubject } from './subjects';
import { useNoticeText } from './useNoticeText';

/** Registers once a run. A try that fails is made again at the next connection. */
function usePushRegistration(): void {
  const client = useClient();
  const online = useConnection() === 'online';
  const tried = useRef(false);
  useEffect(() => {
    if (!online || tried.current) return;
    tried.current = true;
    findPushToken(messages[client.language.getState()]('channel'))
      .then((token) => (token ? client.call(inboxApi.registerDevice, { body: { token } }) : null))
      .catch(() => (tried.current = false));
  }, [client, online]);
}

/** Shows notices that arrive while the app is open, and follows taps on push alerts. */
export function NoticeListener(): null {
  const navigation = useAppNavigation();
  const textOf = useNoticeText();
  usePushRegistration();
  useEffect(() => onPushTapped((subject) => openSubject(navigation, subject)), [navigation]);
  useServerEvent(noticeEvent, (notice) => {
    if (isChatOpen(navigation, notice.subject)) return;
    const { title, body } = textOf(notice);
    showToast(title, body);
  });
  return null;
}
