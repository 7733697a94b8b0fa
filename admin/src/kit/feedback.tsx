import { useClient, useErrorText, useText, words } from '@fleet/client';
import type { Endpoint, InputArgs } from '@fleet/contracts';
import { Text } from '@mantine/core';
import { modals } from '@mantine/modals';
import { notifications } from '@mantine/notifications';
import { useState, type ReactNode } from 'react';

export function showDone(message: string): void {
  notifications.show({ message, color: 'green.5' });
}

/** For an action outside a form: `useAction(route, { onError: useShowError() })`. */
export function useShowError(): (error: unknown) => void {
  const errorText = useErrorText();
  return (error) =>
    void notifications.show({ message: errorText(error), color: 'red.5', autoClose: 10_000 });
}

interface Question {
  title: string;
  /** What will happen. */
  body: ReactNode;
  confirmLabel: string;
  danger?: boolean;
  /** If it is refused, the reason is shown. */
  onConfirm: () => Promise<unknown>;
}

export function useConfirm(): (question: Question) => void {
  const word = useText(words);
  const showError = useShowError();
  return ({ title, body, confirmLabel, danger, onConfirm }) =>
    void modals.openConfirmModal({
      title,
      children: (
        <Text component="div" size="sm">
          {body}
        </Text>
      ),
      labels: { confirm: confirmLabel, cancel: word('cancel') },
      confirmProps: { color: danger ? 'red' : undefined },
      withCloseButton: false,
      onConfirm: () => void onConfirm().catch(showError),
    });
}

interface Downloader {
  download<E extends Endpoint>(endpoint: E, ...input: InputArgs<E>): void;
  isPending: boolean;
}

/** Saves the file that a route answers with. A plain link could not carry the access token. */
export function useDownload(): Downloader {
  const client = useClient();
  const showError = useShowError();
  const [isPending, setPending] = useState(false);
  return {
    isPending,
    download(endpoint, ...input) {
      setPending(true);
      void client
        .download(endpoint, ...input)
        .then(({ bytes, contentType, fileName }) => {
          const href = URL.createObjectURL(new Blob([bytes as BlobPart], { type: contentType }));
          Object.assign(document.createElement('a'), { href, download: fileName ?? '' }).click();
          URL.revokeObjectURL(href);
        }, showError)
        .finally(() => setPending(false));
    },
  };
}
