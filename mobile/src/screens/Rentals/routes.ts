import type { Screens } from '../../navigation/types';
import { NewRentalScreen } from './NewRentalScreen';
import { RentalsScreen } from './RentalsScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    Rentals: undefined;
    NewRental: undefined;
  }
}

export const rentalScreens = {
  Rentals: RentalsScreen,
  NewRental: NewRentalScreen,
} satisfies Partial<Screens>;
