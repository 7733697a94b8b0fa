import type { Screens } from '../../navigation/types';
import { ProfileScreen } from './ProfileScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    Profile: undefined;
  }
}

export const profileScreens = {
  Profile: ProfileScreen,
} satisfies Partial<Screens>;
