import { useMe, useText } from '@fleet/client';
import { type BottomTabBarProps, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, Row, Tappable, Text } from '../components';
import { CompanyTabScreen } from '../screens/Company/CompanyTabScreen';
import { DriverTabScreen } from '../screens/Driver/DriverTabScreen';
import { ParentTabScreen } from '../screens/Parent/ParentTabScreen';
import { PartnerTabScreen } from '../screens/Partner/PartnerTabScreen';
import { HomeScreen } from '../screens/Rider/HomeScreen';
import { rememberTab, useLastTabs } from '../storage/preferences';
import { colors } from '../theme';
import { messages } from './messages';
import { listTabs } from './role-tabs';
import type { TabName } from './types';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

const tabScreens: Record<TabName, ComponentType> = {
  RiderTab: HomeScreen,
  ParentTab: ParentTabScreen,
  DriverTab: DriverTabScreen,
  CompanyTab: CompanyTabScreen,
  PartnerTab: PartnerTabScreen,
};

/** With one role there is nothing to switch, and the bar only clears the home bar. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const t = useText(messages);
  const me = useMe();
  const tabs = listTabs(me.roles);
  const clear = { paddingBottom: insets.bottom };
  if (tabs.length === 1) return <Row style={clear} />;
  return (
    <Row role="tablist" gap={0} style={[styles.bar, clear]}>
      {tabs.map(({ name, icon, accent }) => {
        const open = state.routes[state.index].name === name;
        const choose = (): void => {
          rememberTab(me.id, name);
          navigation.navigate(name);
        };
        return (
          <Tappable key={name} role="tab" aria-selected={open} onPress={choose} style={styles.tab}>
            <Icon name={icon} size={22} color={open ? accent : 'hint'} />
            <Text
              variant="chip"
              color={open ? 'text' : 'hint'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {t(name)}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

export function RoleTabs(): ReactElement {
  const me = useMe();
  const tabs = listTabs(me.roles);
  const lastUsed = tabs.find((tab) => tab.name === useLastTabs.getState()[me.id]);
  const opened = (lastUsed ?? tabs[0]).name;
  // So that a role gained later adds a tab, and does not bring up the role picker in mid-task.
  useEffect(() => rememberTab(me.id, opened), [me.id, opened]);
  return (
    <Tab.Navigator
      initialRouteName={opened}
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {tabs.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={tabScreens[name]} />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.screen, borderTopWidth: 1, borderTopColor: colors.border },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: 56, paddingTop: 4 },
});
