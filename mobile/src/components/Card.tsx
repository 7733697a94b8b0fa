import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { type ColorName, colors, radii, sizes, space, surface, tint } from '../theme';
import { Icon, type IconName, IconTile } from './Icon';
import { Column, Row, Tappable } from './layout';
import { Text } from './Text';

interface CardProps {
  children: ReactNode;
  title?: string;
  /** The smaller corners of a card in a list. */
  compact?: boolean;
  chosen?: boolean;
  /** Outlined in the accent, for something that is happening now. */
  live?: boolean;
  /** Makes the whole card one button, so put no other control inside. */
  onPress?: () => void;
  name?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card(props: CardProps): ReactElement {
  const { title, onPress, name } = props;
  const style = [
    styles.card,
    props.compact && styles.compact,
    props.chosen && styles.chosen,
    props.live && styles.live,
    props.style,
  ];
  const content = (
    <>
      {title ? <ListHeading>{title}</ListHeading> : null}
      {props.children}
    </>
  );
  return onPress ? (
    <Tappable aria-label={name} onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

export function ListHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="section">
      {children}
    </Text>
  );
}

interface ValueRowProps {
  label: string;
  /** Text, or an element such as a plate. */
  value: ReactNode;
  color?: ColorName;
}

export function ValueRow({ label, value, color }: ValueRowProps): ReactElement {
  return (
    <Row spread wrap style={styles.pair}>
      <Text color="secondary" style={styles.shrink}>
        {label}
      </Text>
      {typeof value === 'object' ? (
        value
      ) : (
        <Text variant="strong" color={color} style={styles.shrink}>
          {value}
        </Text>
      )}
    </Row>
  );
}

interface ListRowProps {
  title: string;
  detail?: string;
  icon?: IconName;
  accent?: ColorName;
  /** Stands at the end of the row, before the arrow. */
  end?: ReactNode;
  onPress?: () => void;
  /** Without its own card, for use inside one. */
  bare?: boolean;
}

export function ListRow(props: ListRowProps): ReactElement {
  const { title, detail, icon, onPress } = props;
  const style = [styles.listRow, !props.bare && [styles.card, styles.compact, styles.listCard]];
  const content = (
    <>
      {icon && <IconTile name={icon} color={props.accent} size={props.bare ? 38 : 44} />}
      <Row grow wrap spread style={styles.ends}>
        <Column least={96} gap={0}>
          <Text variant={props.bare ? 'strong' : 'section'}>{title}</Text>
          {detail ? <Text variant="detail">{detail}</Text> : null}
        </Column>
        {props.end}
      </Row>
      {onPress && <Icon name="chevron-forward" size={18} color="hint" />}
    </>
  );
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

interface CalloutProps {
  text: string;
  title?: string;
  color?: ColorName;
  icon?: IconName;
  /** Buttons that answer it. */
  children?: ReactNode;
}

/** Something that the reader should notice: a warning, a rule, a result. */
export function Callout(props: CalloutProps): ReactElement {
  const { text, title, color = 'warning', icon = 'alert-circle' } = props;
  return (
    <Column style={[styles.callout, { backgroundColor: tint(color) }]}>
      <Row role="alert" gap={10} style={styles.top}>
        <Icon name={icon} color={color} size={22} />
        <Column grow gap={2}>
          {title ? <Text variant="section">{title}</Text> : null}
          <Text>{text}</Text>
        </Column>
      </Row>
      {props.children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { ...surface, borderRadius: radii.card, padding: space.card, gap: space.gap },
  compact: { borderRadius: radii.list },
  chosen: { backgroundColor: colors.chosen, borderColor: colors.lines },
  live: { borderColor: colors.lines },
  pair: { columnGap: 16, rowGap: 2 },
  shrink: { flexShrink: 1 },
  ends: { columnGap: space.gap, rowGap: 6 },
  listRow: { flexDirection: 'row', alignItems: 'center', gap: space.gap, minHeight: sizes.touch },
  listCard: { padding: space.gap },
  callout: { borderRadius: radii.list, padding: 14 },
  top: { alignItems: 'flex-start' },
});
