import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, tint } from '../theme';
import { useDirection } from './direction';

export type IconName = keyof typeof Ionicons.glyphMap;

export interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

const pointsAlongText = /back|forward|^send|^log-|^arrow-undo|^walk/;

/** Decoration only: the control around it carries the name. Arrows turn round in Arabic. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactElement {
  const mirrored = useDirection() === 'rtl' && pointsAlongText.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={mirrored && styles.mirrored}
    />
  );
}

/** An icon on a faint square of its own colour. */
export function IconTile({ name, color = 'lines', size = 44 }: IconProps): ReactElement {
  const square = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.tile, square, { backgroundColor: tint(color) }]}>
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
  tile: { alignItems: 'center', justifyContent: 'center' },
});
