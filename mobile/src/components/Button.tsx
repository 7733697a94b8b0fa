import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, sizes, surface } from '../theme';
import { Icon, type IconName } from './Icon';
import { Tappable } from './layout';
import { Text } from './Text';

const looks = {
  main: { fill: 'text', border: 'text', ink: 'onLight' },
  secondary: { fill: 'card', border: 'borderStrong', ink: 'text' },
  danger: { fill: 'dangerFill', border: 'dangerBorder', ink: 'dangerText' },
  driver: { fill: 'driver', border: 'driver', ink: 'onDriver' },
  finish: { fill: 'success', border: 'success', ink: 'onDriver' },
  quiet: { ink: 'lines' },
} satisfies Record<string, { fill?: ColorName; border?: ColorName; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  kind?: keyof typeof looks;
  icon?: IconName;
  small?: boolean;
  /** Shares the width of a row equally. */
  grow?: boolean;
  busy?: boolean;
  /** Shown in a bubble when above zero. */
  count?: number;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what the button acts on. */
  name?: string;
}

const withCount = (name: string, count: number): string => (count ? `${name} (${count})` : name);

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'main', icon, busy, disabled, count = 0 } = props;
  const look = looks[kind];
  const small = props.small || kind === 'quiet';
  const lesser = kind === 'secondary' || kind === 'danger';
  return (
    <Tappable
      aria-label={withCount(props.name ?? label, count)}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => props.onPress()}
      style={[
        styles.button,
        lesser && styles.lesser,
        small && styles.small,
        'fill' in look && {
          backgroundColor: colors[look.fill],
          borderColor: colors[look.border],
          borderWidth: 1,
        },
        props.grow && styles.grow,
        disabled && styles.disabled,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden color={colors[look.ink]} />}
      {icon && !busy && <Icon name={icon} size={small ? 18 : 20} color={look.ink} />}
      <Text
        center
        variant={small || lesser ? 'strong' : 'button'}
        color={look.ink}
        style={styles.label}
      >
        {label}
      </Text>
      <CountBubble count={count} />
    </Tappable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** Shown in a bubble when above zero. */
  count?: number;
  disabled?: boolean;
}

/** A round button, as floats over the map. */
export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, color, count = 0, disabled } = props;
  return (
    <Tappable
      aria-label={withCount(label, count)}
      disabled={disabled}
      onPress={() => props.onPress()}
      style={[styles.round, disabled && styles.disabled]}
    >
      <Icon name={icon} size={22} color={color} />
      <View style={styles.corner}>
        <CountBubble count={count} />
      </View>
    </Tappable>
  );
}

export function CountBubble({ count }: { count: number }): ReactElement | null {
  if (!count) return null;
  return (
    <View style={styles.bubble}>
      <Text center variant="chip" color="onLight" maxFontSizeMultiplier={1.15}>
        {Math.min(count, 99)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: sizes.mainButton,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderRadius: radii.button,
  },
  lesser: { minHeight: sizes.secondaryButton, borderRadius: radii.list },
  small: {
    minHeight: sizes.touch,
    minWidth: 72,
    paddingHorizontal: 12,
    borderRadius: radii.small,
    gap: 6,
  },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
  round: {
    ...surface,
    width: sizes.mapButton,
    height: sizes.mapButton,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  corner: { position: 'absolute', top: -4, end: -4 },
  bubble: {
    minWidth: 20,
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.lines,
  },
});
