import { useText, words } from '@fleet/client';
import { NavigationContext } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, space } from '../theme';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { CityMap, type MapContent } from './map/CityMap';
import { messages } from './messages';
import { useGoBack } from './Page';
import { Sheet } from './sheet/Sheet';
import { OfflineStrip } from './states';

interface MapPageProps {
  /** Left out until it is known, so that the map neither opens elsewhere nor slows that answer. */
  map?: MapContent;
  /** On a tab, in place of the back button. */
  menu?: ReactNode;
  /** Float at the end of the top bar. */
  actions?: ReactNode;
  /** The share of the height that the sheet rests at. */
  rest?: number;
  /** The sheet scrolls back to its top when this changes. */
  scrollKey?: string;
  /** Stays in view below the sheet. */
  footer?: ReactNode;
  /** The sheet's content, spaced for you. */
  children: ReactNode;
}

const lowestSheet = 110;

/** A full-screen map with floating buttons and a bottom sheet. */
export function MapPage({ rest = 0.55, ...props }: MapPageProps): ReactElement {
  const t = useText(messages);
  const word = useText(words);
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const inTab = useContext(NavigationContext)?.getState().type === 'tab';
  const [height, setHeight] = useState(0);
  const [recentreCount, setRecentreCount] = useState(0);
  const barHeight = insets.top + sizes.mapButton + 2 * space.gap;
  const restHeight = Math.round(height * rest);
  return (
    <View style={[styles.page, { paddingBottom: inTab ? 0 : insets.bottom }]}>
      <View
        testID="map-page"
        style={styles.stage}
        // A screen that is covered by another measures as nothing; keep its last height.
        onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setHeight(layout.height)}
      >
        {height > 0 && props.map && (
          <CityMap
            {...props.map}
            covered={{ top: barHeight - 2 * space.gap, bottom: restHeight }}
            recentreCount={recentreCount}
          />
        )}
        <View style={[styles.through, { paddingTop: insets.top }]}>
          <OfflineStrip />
          <Row spread style={[styles.bar, styles.through]}>
            {props.menu ??
              (goBack && <IconButton icon="arrow-back" label={word('back')} onPress={goBack} />)}
            <Row gap={8}>
              {props.actions}
              <IconButton
                icon="locate"
                label={t('recentre')}
                onPress={() => setRecentreCount(recentreCount + 1)}
              />
            </Row>
          </Row>
        </View>
        {height > 0 && (
          <Sheet
            scrollKey={props.scrollKey}
            heights={[lowestSheet, restHeight, Math.max(restHeight + 1, height - barHeight)]}
          >
            {props.children}
          </Sheet>
        )}
      </View>
      {props.footer ? <Column style={styles.footer}>{props.footer}</Column> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.screen },
  stage: { flex: 1, overflow: 'hidden' },
  through: { pointerEvents: 'box-none' },
  bar: { paddingHorizontal: space.gutter, paddingTop: space.gap },
  footer: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.gap,
    gap: 8,
    borderTopWidth: 1,
    borderTopColor: colors.card,
  },
});
