import { useText } from '@fleet/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, sizes, surface, tint } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Tappable } from './layout';
import { messages } from './messages';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
}

/** A status pill. In a column, put it in a `Row` so that it keeps its own width. */
export function Badge({ label, color = 'lines', icon }: BadgeProps): ReactElement {
  // These two are too dark to read as small text on their own tint.
  const ink = color === 'danger' ? 'dangerText' : color === 'requests' ? 'text' : color;
  return (
    <Row gap={4} style={[styles.badge, { backgroundColor: tint(color) }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text variant="chip" color={ink} style={styles.shrink}>
        {label}
      </Text>
    </Row>
  );
}

export function PlateBadge({ plate }: { plate: string }): ReactElement {
  const t = useText(messages);
  return (
    <View role="img" aria-label={t('plate', { plate })} accessible style={styles.plate}>
      <Text variant="section" color="onLight" numberOfLines={1} maxFontSizeMultiplier={1.5}>
        {`\u2068${plate}\u2069`}
      </Text>
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  chosen?: boolean;
  icon?: IconName;
  disabled?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
}

export function Chip(props: ChipProps): ReactElement {
  const { label, chosen = false, icon, role = 'button', disabled } = props;
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : chosen}
      disabled={disabled}
      onPress={props.onPress}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={16} color={chosen ? 'lines' : 'secondary'} />}
      <Text variant="strong" color={disabled ? 'hint' : 'text'} style={styles.shrink}>
        {label}
      </Text>
    </Tappable>
  );
}

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly Choice<Value>[];
  /** A list lets several be chosen. */
  value: Value | Value[] | null | undefined;
  onChoose: (value: Value) => void;
}

export function Choices<Value extends string | number | boolean>({
  label,
  options,
  value,
  onChoose,
}: ChoicesProps<Value>): ReactElement {
  const several = Array.isArray(value);
  return (
    <Row wrap gap={8} role={several ? 'group' : 'radiogroup'} aria-label={label}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role={several ? 'checkbox' : 'radio'}
          label={option.label}
          icon={option.icon}
          chosen={several ? value.includes(option.value) : value === option.value}
          onPress={() => onChoose(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.pill, paddingHorizontal: 10, paddingVertical: 4, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  plate: {
    backgroundColor: colors.text,
    borderRadius: 8,
    borderTopWidth: 5,
    borderTopColor: colors.lines,
    paddingHorizontal: 10,
    paddingVertical: 2,
  },
  chip: {
    ...surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: '100%',
    paddingHorizontal: 14,
    borderRadius: radii.pill,
  },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.lines },
});
