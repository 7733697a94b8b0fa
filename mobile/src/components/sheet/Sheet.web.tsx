import { useText } from '@fleet/client';
import { type ReactElement, useRef, useState } from 'react';
import { ScrollView, StyleSheet, View, type ViewStyle } from 'react-native';
import { sizes } from '../../theme';
import { Tappable } from '../layout';
import { messages } from '../messages';
import { type SheetProps, sheetStyles, useScrollReset } from './shared';

const dragSlop = 24;
const eased = { transitionProperty: 'height', transitionDuration: '200ms' } as ViewStyle;
const noTouchScroll = { touchAction: 'none' } as ViewStyle;

/** Scrolls at any height, so that a wheel or a keyboard reaches all of it. */
export function Sheet({ heights, scrollKey, children }: SheetProps): ReactElement {
  const t = useText(messages);
  const [level, setLevel] = useState(1);
  const touchedAtY = useRef(0);
  const scroller = useScrollReset<ScrollView>(scrollKey);
  const isTall = level === 2;
  const swipe = (toY: number): void => {
    const rise = touchedAtY.current - toY;
    if (Math.abs(rise) > dragSlop) setLevel(Math.max(0, Math.min(2, level + Math.sign(rise))));
  };
  return (
    <View style={[sheetStyles.sheet, styles.sheet, eased, { height: heights[level] }]}>
      <Tappable
        aria-label={t(isTall ? 'collapse' : 'expand')}
        onPress={() => setLevel(isTall ? 1 : level + 1)}
        onPointerDown={({ nativeEvent }) => (touchedAtY.current = nativeEvent.pageY)}
        onPointerUp={({ nativeEvent }) => swipe(nativeEvent.pageY)}
        style={[styles.grip, noTouchScroll]}
      >
        <View style={sheetStyles.handle} />
      </Tappable>
      <ScrollView ref={scroller} contentContainerStyle={sheetStyles.content}>
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { position: 'absolute', bottom: 0, start: 0, end: 0 },
  // It reaches over the map's edge, to be tall enough for a thumb.
  grip: {
    height: sizes.touch,
    marginTop: -16,
    paddingTop: 16,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
