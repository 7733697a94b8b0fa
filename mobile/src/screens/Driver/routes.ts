import type { Screens } from '../../navigation/types';
import { DriverTripScreen } from './DriverTripScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    DriverTrip: { tripId: string };
  }
}

export const driverScreens = {
  DriverTrip: DriverTripScreen,
} satisfies Partial<Screens>;
