import {
  randomId,
  useAction,
  useEndpoint,
  useErrorText,
  useFormat,
  useRoom,
  useServerEvent,
  useText,
} from '@fleet/client';
import { chatApi, maxMessageLength, messageEvent, threadRoom } from '@fleet/contracts';
import { Button, Group, Modal, Stack, Text, TextInput } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { joinDetails, Loaded, TwoLines } from '../../kit';
import type { RequestDialogProps } from './request-dialogs';
import { messages } from './request-messages';

const draftOf = (text: string): { text: string; clientId: string } => ({
  text,
  clientId: randomId(),
});

export function ChatDialog({ request: { id, riderName }, onClose }: RequestDialogProps): ReactNode {
  const t = useText(messages);
  const format = useFormat();
  const errorText = useErrorText();
  const [draft, setDraft] = useState(() => draftOf(''));
  const thread = useEndpoint(chatApi.list, { params: { id }, query: {} });
  const send = useAction(chatApi.send, { onSuccess: () => setDraft(draftOf('')) });
  useRoom(threadRoom(id));
  useServerEvent(messageEvent, ({ threadId }) => {
    if (threadId === id) void thread.refetch();
  });
  return (
    <Modal opened title={joinDetails([t('chat'), riderName])} onClose={onClose}>
      <Stack>
        <Loaded query={thread}>
          {(lines) => (
            // Reversed, so that it opens scrolled to the latest.
            <Stack
              gap="xs"
              mah={360}
              tabIndex={0}
              role="log"
              aria-label={t('chat')}
              style={{ flexDirection: 'column-reverse', overflowY: 'auto' }}
            >
              {lines.length === 0 && <Text c="dimmed">{t('noMessages')}</Text>}
              {[...lines].reverse().map(({ number, text, senderName, sentAt }) => (
                <TwoLines
                  key={number}
                  main={text}
                  detail={joinDetails([senderName, format.dateTime(sentAt)])}
                />
              ))}
            </Stack>
          )}
        </Loaded>
        <form
          onSubmit={(event) => {
            event.preventDefault();
            send.mutate({ body: { ...draft, threadId: id } });
          }}
        >
          <Group align="flex-start" gap="xs">
            <TextInput
              flex={1}
              dir="auto"
              data-autofocus
              aria-label={t('message')}
              placeholder={t('message')}
              maxLength={maxMessageLength}
              value={draft.text}
              error={send.error && errorText(send.error)}
              onChange={(event) => setDraft(draftOf(event.currentTarget.value))}
            />
            <Button type="submit" loading={send.isPending} disabled={!draft.text.trim()}>
              {t('send')}
            </Button>
          </Group>
        </form>
      </Stack>
    </Modal>
  );
}
