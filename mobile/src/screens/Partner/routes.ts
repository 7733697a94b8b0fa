import type { Screens } from '../../navigation/types';
import { TripReplayScreen } from './TripReplayScreen';
import { VehicleTripsScreen } from './VehicleTripsScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    VehicleTrips: { vehicleId: string; plate: string };
    TripReplay: { tripId: string };
  }
}

export const partnerScreens = {
  VehicleTrips: VehicleTripsScreen,
  TripReplay: TripReplayScreen,
} satisfies Partial<Screens>;
