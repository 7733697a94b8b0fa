import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { type ColorName, colors, radii, sizes } from '../theme';
import { Badge } from './badges';
import { Column, Row, Tappable } from './layout';
import { Text } from './Text';

export interface TimelineStop {
  id: string;
  title: string;
  detail?: string;
  /** Already formatted. */
  time?: string;
  state?: 'passed' | 'current' | 'ahead';
  /** Picks the stop out, such as "Your stop". */
  tag?: string;
  /** Shown among a choice of stops, but not on offer. */
  fixed?: boolean;
}

interface StopTimelineProps {
  stops: TimelineStop[];
  accent?: ColorName;
  /** Turns the stops into a choice. */
  onChoose?: (id: string) => void;
  chosenId?: string | null;
}

/** Stops, or the states of a request, in order down a rail. */
export function StopTimeline(props: StopTimelineProps): ReactElement {
  const { stops, accent = 'lines', onChoose, chosenId } = props;
  const rail = (shown: boolean, passed: boolean): ReactElement => (
    <View
      style={[styles.rail, shown && { backgroundColor: colors[passed ? 'borderStrong' : accent] }]}
    />
  );
  return (
    <View role={onChoose ? 'radiogroup' : 'list'}>
      {stops.map((stop, index) => {
        const passed = stop.state === 'passed';
        const chosen = stop.id === chosenId;
        const filled = chosen || !!stop.tag || stop.state === 'current';
        const color =
          colors[passed ? 'borderStrong' : stop.state === 'current' ? 'vehicle' : accent];
        const content = (
          <>
            <View style={styles.track}>
              {rail(index > 0, passed || stop.state === 'current')}
              <View
                style={[
                  styles.dot,
                  filled && styles.large,
                  { borderColor: color },
                  (filled || passed) && { backgroundColor: color },
                ]}
              />
              {rail(index < stops.length - 1, passed)}
            </View>
            <Column grow gap={0} style={styles.words}>
              <Row wrap gap={6}>
                <Text variant="strong" color={passed ? 'hint' : 'text'} style={styles.title}>
                  {stop.title}
                </Text>
                {stop.tag ? <Badge label={stop.tag} color={accent} /> : null}
              </Row>
              {stop.detail ? <Text variant="detail">{stop.detail}</Text> : null}
            </Column>
            <Text variant="strong" color={filled && !passed ? 'text' : 'secondary'}>
              {stop.time}
            </Text>
          </>
        );
        return onChoose ? (
          <Tappable
            key={stop.id}
            role="radio"
            aria-checked={chosen}
            disabled={stop.fixed}
            onPress={() => onChoose(stop.id)}
            style={[styles.stop, styles.choice, chosen && styles.chosen]}
          >
            {content}
          </Tappable>
        ) : (
          <View key={stop.id} role="listitem" style={styles.stop}>
            {content}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  stop: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: sizes.touch },
  choice: { paddingHorizontal: 10, marginHorizontal: -6, borderRadius: radii.small, minHeight: 50 },
  chosen: { backgroundColor: colors.chosen },
  track: { width: 18, alignSelf: 'stretch', alignItems: 'center' },
  rail: { flex: 1, width: 2 },
  dot: { width: 12, height: 12, borderRadius: radii.pill, borderWidth: 2 },
  large: { width: 18, height: 18 },
  words: { paddingVertical: 8 },
  title: { flexShrink: 1 },
});
