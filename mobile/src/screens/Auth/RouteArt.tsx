import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Directed, Icon } from '../../components';
import { colors, mapColors, radii } from '../../theme';

const stops = [
  [34, 104],
  [104, 72],
  [236, 44],
];

/** A line crossing the Nile, with its bus on the way. */
export function RouteArt(): ReactElement {
  return (
    <Directed aria-hidden direction="ltr" style={styles.frame}>
      <Svg
        viewBox="0 0 340 144"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M0 26H340M0 124H340M62 0V144M214 0V144M300 0V144M0 58L110 0M230 144L340 84"
          stroke={colors.card}
          strokeWidth={3}
        />
        <Path
          d="M150-8C116 40 158 92 122 152"
          stroke={mapColors.water}
          strokeWidth={26}
          fill="none"
        />
        <Path
          d="M34 104H66Q72 104 76 100L100 76Q104 72 110 72H202Q208 72 212 68L232 48Q236 44 242 44H300"
          stroke={colors.lines}
          strokeWidth={4}
          fill="none"
        />
        {stops.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={5}
            fill={colors.screen}
            stroke={colors.lines}
            strokeWidth={3}
          />
        ))}
        <Circle cx={300} cy={44} r={9} fill={colors.lines} stroke={colors.text} strokeWidth={4} />
      </Svg>
      <View style={styles.bus}>
        <Icon name="bus" color="onLight" />
      </View>
    </Directed>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: mapColors.land,
  },
  bus: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.vehicle,
  },
});
