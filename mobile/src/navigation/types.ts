import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

export type TabName = 'RiderTab' | 'ParentTab' | 'DriverTab' | 'CompanyTab' | 'PartnerTab';

/** Every screen and its parameters. Each folder of screens adds its own in its `routes.ts`. */
export interface AppRoutes {
  Tabs: { screen: TabName } | undefined;
}

export type RouteName = keyof AppRoutes;

type Params = { [Name in RouteName]: AppRoutes[Name] };

export type ScreenProps<Name extends RouteName> = NativeStackScreenProps<Params, Name>;

export type Screens = { [Name in RouteName]: ComponentType<ScreenProps<Name>> };

export type AppNavigation = NativeStackNavigationProp<Params>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();
