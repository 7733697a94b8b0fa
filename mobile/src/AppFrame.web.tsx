import { useLanguage } from '@fleet/client';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { Directed } from './components';
import { colors, sizes } from './theme';

/** In a wide window the app keeps a phone's width. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const language = useLanguage();
  useEffect(() => {
    document.documentElement.lang = language;
  }, [language]);
  return (
    <View role="main" style={styles.window}>
      <Directed style={styles.phone}>{children}</Directed>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.dialog },
  phone: {
    flex: 1,
    width: '100%',
    maxWidth: sizes.page,
    overflow: 'hidden',
    backgroundColor: colors.screen,
    boxShadow: `0 0 0 1px ${colors.border}`,
  },
});
