import { useClient, useEndpoint, useRoom, useServerEvent, useText } from '@fleet/client';
import { chatApi, messageEvent, threadRoom } from '@fleet/contracts';
import type { ReactElement } from 'react';
import { Button, IconButton } from '../../components';
import { useAppNavigation } from '../../navigation/types';
import { messages } from './messages';

interface ChatButtonProps {
  /** A trip's id, or a vehicle request's. */
  threadId: string;
  title?: string;
  /** A round button, to float over a map. */
  round?: boolean;
  grow?: boolean;
}

/** Opens a thread, and counts its unread messages live. */
export function ChatButton({ threadId, title, round, grow }: ChatButtonProps): ReactElement {
  const t = useText(messages);
  const client = useClient();
  const navigation = useAppNavigation();
  const count = useEndpoint(chatApi.unread, { params: { id: threadId } }).data?.unread ?? 0;
  const open = (): void => navigation.navigate('Chat', { threadId, title });

  useRoom(threadRoom(threadId));
  useServerEvent(messageEvent, (message) => {
    if (message.threadId === threadId) client.refetch([chatApi.unread.path]);
  });

  return round ? (
    <IconButton icon="chatbubble" label={t('chat')} count={count} onPress={open} />
  ) : (
    <Button
      kind="secondary"
      grow={grow}
      icon="chatbubble"
      label={t('chat')}
      count={count}
      onPress={open}
    />
  );
}
