import { useText } from '@fleet/client';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';
import { useDirection } from '../components';
import { bookingScreens } from '../screens/Booking/routes';
import { carShareScreens } from '../screens/CarShare/routes';
import { chatScreens } from '../screens/Chat/routes';
import { companyScreens } from '../screens/Company/routes';
import { PositionSharer } from '../screens/Driver/PositionSharer';
import { driverScreens } from '../screens/Driver/routes';
import { inboxScreens } from '../screens/Inbox/routes';
import { NoticeListener } from '../screens/Inbox/NoticeListener';
import { parentScreens } from '../screens/Parent/routes';
import { partnerScreens } from '../screens/Partner/routes';
import { profileScreens } from '../screens/Profile/routes';
import { rentalScreens } from '../screens/Rentals/routes';
import { requestScreens } from '../screens/Requests/routes';
import { riderScreens } from '../screens/Rider/routes';
import { colors } from '../theme';
import { messages } from './messages';
import { RoleTabs } from './RoleTabs';
import type { Screens } from './types';

const Stack = createNativeStackNavigator();

/** Typed whole, so that a route declared without a screen does not compile. */
const screens: Screens = {
  Tabs: RoleTabs,
  ...riderScreens,
  ...driverScreens,
  ...chatScreens,
  ...inboxScreens,
  ...bookingScreens,
  ...companyScreens,
  ...requestScreens,
  ...carShareScreens,
  ...rentalScreens,
  ...parentScreens,
  ...partnerScreens,
  ...profileScreens,
};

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
