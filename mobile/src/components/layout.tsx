import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { colors, space } from '../theme';
import { scalableWidth } from './text-size';

interface GroupProps extends ViewProps {
  gap?: number;
  grow?: boolean;
  /** Grows, and in a wrapping row keeps this width, more with large text, before its neighbour wraps. */
  least?: number;
}

export function Column({
  gap = space.gap,
  grow,
  least,
  style,
  ...props
}: GroupProps): ReactElement {
  const room = least ? [styles.roomy, { flexBasis: scalableWidth(least) }] : grow && styles.grow;
  return <View {...props} style={[{ gap }, room, style]} />;
}

export function Row({
  wrap,
  spread,
  style,
  ...props
}: GroupProps & { wrap?: boolean; spread?: boolean }): ReactElement {
  return (
    <Column {...props} style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]} />
  );
}

export function Divider(): ReactElement {
  return <View style={styles.divider} />;
}

/** Anything that can be tapped: a button to screen readers, and dimmed while pressed. */
export function Tappable({
  style,
  ...props
}: Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  roomy: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colors.border },
  pressed: { opacity: 0.65 },
});
