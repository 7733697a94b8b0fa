import { type DimensionValue, PixelRatio, type TextStyle } from 'react-native';

/** A text style that follows the person's text size, which a phone sees to by itself. */
export const scalableText: (style: TextStyle, mostGrowth: number) => TextStyle = (style) => style;

/** A width that grows with the person's text size. */
export const scalableWidth = (points: number): DimensionValue => points * PixelRatio.getFontScale();
