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

interface GroupProps extends ViewProps {
  gap?: number;
  grow?: boolean;
}

export function Column({ gap = space.gap, grow, style, ...props }: GroupProps): ReactElement {
  return <View {...props} style={[{ gap }, grow && styles.grow, style]} />;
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
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
  divider: { height: 1, backgroundColor: colors.border },
  pressed: { opacity: 0.65 },
});
