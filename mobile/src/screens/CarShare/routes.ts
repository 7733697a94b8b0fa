import type { Screens } from '../../navigation/types';
import { CarShareScreen } from './CarShareScreen';
import { CarShareGroupsScreen } from './CarShareGroupsScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    CarShare: undefined;
    CarShareGroups: undefined;
  }
}

export const carShareScreens = {
  CarShare: CarShareScreen,
  CarShareGroups: CarShareGroupsScreen,
} satisfies Partial<Screens>;
