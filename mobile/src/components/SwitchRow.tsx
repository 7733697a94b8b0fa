import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors, sizes } from '../theme';
import { Column, Row } from './layout';
import { Text } from './Text';

export interface SwitchRowProps {
  label: string;
  hint?: string;
  value: boolean | null | undefined;
  onChange: (on: boolean) => void;
}

export function SwitchRow({ label, hint, value, onChange }: SwitchRowProps): ReactElement {
  return (
    <Row style={{ minHeight: sizes.touch }}>
      <Column grow gap={0}>
        <Text variant="strong">{label}</Text>
        {hint ? <Text variant="detail">{hint}</Text> : null}
      </Column>
      <Switch
        aria-label={label}
        value={!!value}
        onValueChange={onChange}
        trackColor={{ false: colors.borderStrong, true: colors.driver }}
        thumbColor={colors.text}
        {...{ activeThumbColor: colors.text }}
      />
    </Row>
  );
}
