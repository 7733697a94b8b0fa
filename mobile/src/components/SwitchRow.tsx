import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { colors, sizes, space } from '../theme';
import { Column, Tappable } from './layout';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean | null | undefined;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, since the switch alone is too small for a thumb. */
export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={!!value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column grow gap={0}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Column>
      <View aria-hidden {...{ inert: true }} style={styles.picture}>
        <Switch
          value={!!value}
          trackColor={{ false: colors.borderStrong, true: colors.driver }}
          thumbColor={colors.text}
          {...{ activeThumbColor: colors.text }}
        />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: sizes.touch },
  picture: { pointerEvents: 'none' },
});
