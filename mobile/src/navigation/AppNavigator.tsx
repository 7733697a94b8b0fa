import { useText } from '@fleet/client';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDirection } from '../components';
import { PositionSharer } from '../screens/Driver/PositionSharer';
import { NoticeListener } from '../screens/Inbox/NoticeListener';
import { colors } from '../theme';
import { messages } from './messages';
import { screens } from './screens';

const Stack = createNativeStackNavigator();

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screen, card: colors.screen },
};

/** Makes a browser's Back button work. Every screen shares one address, so a reload opens Home. */
const linking = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  getPathFromState: () => `${process.env.EXPO_BASE_URL}/`,
  getStateFromPath: () => undefined,
};

export function AppNavigator(): ReactElement {
  const t = useText(messages);
  return (
    <NavigationContainer
      theme={theme}
      direction={useDirection()}
      linking={linking}
      documentTitle={{ formatter: () => t('appName') }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([name, screen]) => (
          <Stack.Screen key={name} name={name} component={screen as ComponentType} />
        ))}
      </Stack.Navigator>
      <NoticeListener />
      <PositionSharer />
    </NavigationContainer>
  );
}
