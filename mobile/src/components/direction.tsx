import { useLanguage } from '@fleet/client';
import type { ReactElement } from 'react';
import { Platform, View, type ViewProps } from 'react-native';

export type TextDirection = 'ltr' | 'rtl';

export function useDirection(): TextDirection {
  return useLanguage() === 'ar' ? 'rtl' : 'ltr';
}

/** Lays its children out in the reader's direction, or in a given one. Each modal needs its own. */
export function Directed({
  direction,
  style,
  ...props
}: ViewProps & { direction?: TextDirection }): ReactElement {
  const readers = useDirection();
  const dir = direction ?? readers;
  return Platform.OS === 'web' ? (
    <View {...props} {...{ dir }} style={style} />
  ) : (
    <View {...props} style={[{ direction: dir }, style]} />
  );
}

/** Keeps what people wrote in its own direction, inside text of the other script. */
export const isolated = (text: string): string => `\u2068${text}\u2069`;
