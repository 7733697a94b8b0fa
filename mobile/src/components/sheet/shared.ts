import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';

export interface SheetProps {
  /** Heights in points: mostly map, at rest, and mostly sheet. */
  heights: [number, number, number];
  /** The content goes back to its top when this changes. */
  scrollKey?: string;
  children: ReactNode;
}

export const sheetStyles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.screen,
    borderColor: colors.border,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  handle: { width: 44, height: 5, borderRadius: radii.pill, backgroundColor: colors.borderStrong },
  content: { paddingHorizontal: space.gutter, paddingBottom: 24, gap: space.gap },
});
