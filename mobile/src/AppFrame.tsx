import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Directed } from './components';
import { colors } from './theme';

export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <Directed style={{ flex: 1, backgroundColor: colors.screen }}>{children}</Directed>
    </GestureHandlerRootView>
  );
}
