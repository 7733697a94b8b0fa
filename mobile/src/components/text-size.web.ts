import type { DimensionValue, TextStyle } from 'react-native';

/** A browser's text size reaches only what is measured in `rem`. */
const inRem = (px: number): string => `${px / 16}rem`;

export function scalableText(style: TextStyle, mostGrowth: number): TextStyle {
  const size = (px?: number): unknown => px && `min(${inRem(px)}, ${px * mostGrowth}px)`;
  return {
    ...style,
    fontSize: size(style.fontSize),
    lineHeight: size(style.lineHeight),
  } as TextStyle;
}

export const scalableWidth = (points: number): DimensionValue => inRem(points) as DimensionValue;
