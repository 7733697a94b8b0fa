import { useAction, useEndpoint, useMe, useRoom, useServerEvent } from '@fleet/client';
import { type MessageView, chatApi, messageEvent, threadRoom } from '@fleet/contracts';
import { useEffect, useState } from 'react';
import type { Fetched } from '../../components';
import { keepMessage, useOutboxEntries } from '../../outbox/app-outbox';
import type { Entry } from '../../outbox/entries';

export type ThreadItem = MessageView | Entry<'message'>;

export interface Thread {
  query: Fetched<unknown>;
  /** Oldest first, with the unsent ones last. */
  items: ThreadItem[];
  /** Undefined once the first message is on screen. */
  loadOlder?: () => void;
  isLoadingOlder: boolean;
}

/** A thread's history and live messages. Whatever is on screen counts as read. */
export function useThread(threadId: string): Thread {
  const me = useMe();
  const params = { id: threadId };
  const query = useEndpoint(chatApi.list, { params }, { staleTime: 0 });
  const [earlier, setEarlier] = useState<MessageView[]>([]);
  const byNumber = new Map([...earlier, ...(query.data ?? [])].map((one) => [one.number, one]));
  const sent = [...byNumber.values()].sort((a, b) => a.number - b.number);
  const older = useAction(chatApi.list, {
    refreshes: [],
    onSuccess: (page) => setEarlier([...page, ...sent]),
  });
  const { mutate: markRead } = useAction(chatApi.markRead, { refreshes: [chatApi.unread.path] });
  const latest = sent.at(-1)?.number;
  const before = sent.at(0)?.number ?? 1;

  useRoom(threadRoom(threadId));
  useServerEvent(messageEvent, (message) => message.threadId === threadId && keepMessage(message));
  useEffect(() => {
    if (latest) markRead({ params: { id: threadId }, body: { number: latest } });
  }, [latest, threadId, markRead]);

  // A message whose ack was lost is in the history and in the queue at once.
  const arrived = new Set(sent.filter((one) => one.senderId === me.id).map((one) => one.clientId));
  const unsent = useOutboxEntries()
    .entries.filter((entry) => entry.kind === 'message')
    .filter(({ body }) => body.threadId === threadId && !arrived.has(body.clientId));

  return {
    query,
    items: [...sent, ...unsent],
    loadOlder: before > 1 ? () => older.mutate({ params, query: { before } }) : undefined,
    isLoadingOlder: older.isPending,
  };
}
