import type { ReactElement } from 'react';
import { Text as NativeText, Platform, type TextProps as NativeProps } from 'react-native';
import { type ColorName, colors, typeScale } from '../theme';
import { useDirection } from './direction';
import { scalableText } from './text-size';

export interface TextProps extends NativeProps {
  variant?: keyof typeof typeScale;
  color?: ColorName;
  center?: boolean;
  /** Takes the free width of a row, and wraps within it. */
  grow?: boolean;
  /** For what people wrote, which may be in either language. */
  ownDirection?: boolean;
}

/** Phones read `left` as the start of the line; a browser starts there unless told otherwise. */
const lineStart = Platform.OS === 'web' ? undefined : 'left';

/** Reading sizes double with the person's text size. Titles are large already, and grow less. */
const mostGrowth = (fontSize: number): number => Math.min(2, 0.55 + 22 / fontSize);

export function Text({
  variant = 'body',
  color = variant === 'detail' ? 'secondary' : 'text',
  center,
  grow,
  ownDirection,
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactElement {
  const readers = useDirection();
  const dir = ownDirection ? 'auto' : readers;
  const growth = maxFontSizeMultiplier ?? mostGrowth(typeScale[variant].fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={growth}
      {...props}
      {...{ dir }}
      style={[
        scalableText(typeScale[variant], growth),
        { color: colors[color], textAlign: center ? 'center' : lineStart, writingDirection: dir },
        grow && { flex: 1 },
        style,
      ]}
    />
  );
}
