import { Refusal, describeError } from '@fleet/contracts';
import { useCallback } from 'react';
import { useLanguage } from '../hooks/use-client';
import { type Format, formats } from './format';
import type { Messages, Translate } from './messages';

export function useText<Key extends string>(messages: Messages<Key>): Translate<Key> {
  return messages[useLanguage()];
}

export const useFormat = (): Format => formats[useLanguage()];

/** Turns anything thrown into a sentence in the reader's language. */
export function useErrorText(): (error: unknown) => string {
  const language = useLanguage();
  return useCallback(
    (error) => describeError(error instanceof Refusal ? error : { code: 'serverFault' }, language),
    [language],
  );
}
