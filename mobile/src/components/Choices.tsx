import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, sizes, surface } from '../theme';
import { Icon, type IconName } from './Icon';
import { Row, Tappable } from './layout';
import { Text } from './Text';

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
  shrink: { flexShrink: 1 },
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
    paddingVertical: 6,
    borderRadius: sizes.touch / 2,
  },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.lines },
});
