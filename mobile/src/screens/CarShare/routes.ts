import type { Screens } from '../../navigation/types';
import { CarShareScreen } from './CarShareScreen';
import { CarShareGroupsScreen } from './CarShareGroupsScreen';
import { CarShareProfileScreen } from './CarShareProfileScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    CarShare: undefined;
    CarShareProfile: undefined;
    CarShareGroups: undefined;
  }
}

export const carShareScreens = {
  CarShare: CarShareScreen,
  CarShareProfile: CarShareProfileScreen,
  CarShareGroups: CarShareGroupsScreen,
} satisfies Partial<Screens>;
