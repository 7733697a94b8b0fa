import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space } from '../../theme';

export interface SheetProps {
  /** Heights in points: mostly map, at rest, and mostly sheet. */
  heights: [number, number, number];
  /** The content goes back to its top when this changes. */
  scrollKey?: string;
  children: ReactNode;
}

/** Scrolls, and does not remount: the content may hold an open dialog with typed text. */
export function useScrollReset<Scroller extends { scrollTo(to: { y: number }): void }>(
  scrollKey: string | undefined,
): RefObject<Scroller | null> {
  const scroller = useRef<Scroller>(null);
  useEffect(() => void scroller.current?.scrollTo({ y: 0 }), [scrollKey]);
  return scroller;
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
