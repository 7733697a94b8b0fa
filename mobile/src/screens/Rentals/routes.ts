import type { Screens } from '../../navigation/types';
import { RentalsScreen } from './RentalsScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    Rentals: undefined;
  }
}

export const rentalScreens = {
  Rentals: RentalsScreen,
} satisfies Partial<Screens>;
