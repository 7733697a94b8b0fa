import { useText } from '@fleet/client';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, tint } from '../theme';
import { isolated } from './direction';
import { Icon, type IconName } from './Icon';
import { Row } from './layout';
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
        {isolated(plate)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radii.small, paddingHorizontal: 10, paddingVertical: 4, maxWidth: '100%' },
  shrink: { flexShrink: 1 },
  plate: {
    backgroundColor: colors.text,
    borderRadius: 8,
    borderTopWidth: 5,
    borderTopColor: colors.lines,
    paddingHorizontal: 10,
    paddingBottom: 4,
  },
});
