import type { Screens } from '../../navigation/types';
import { RequestVehicleScreen } from './RequestVehicleScreen';
import { MyRequestsScreen } from './MyRequestsScreen';
import { RequestStatusScreen } from './RequestStatusScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    RequestVehicle: undefined;
    MyRequests: undefined;
    RequestStatus: { requestId: string };
  }
}

export const requestScreens = {
  RequestVehicle: RequestVehicleScreen,
  MyRequests: MyRequestsScreen,
  RequestStatus: RequestStatusScreen,
} satisfies Partial<Screens>;
