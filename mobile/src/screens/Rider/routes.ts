import type { Screens } from '../../navigation/types';
import { JoinLineScreen } from './JoinLineScreen';
import { MyTripsScreen } from './MyTripsScreen';
import { LineDetailScreen } from './LineDetailScreen';
import { LiveTripScreen } from './LiveTripScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    JoinLine: undefined;
    MyTrips: undefined;
    /** `skipDate` opens Not riding on that day. */
    LineDetail: { lineId: string; childId?: string; skipDate?: string };
    LiveTrip: { tripId: string; childId?: string };
  }
}

export const riderScreens = {
  JoinLine: JoinLineScreen,
  MyTrips: MyTripsScreen,
  LineDetail: LineDetailScreen,
  LiveTrip: LiveTripScreen,
} satisfies Partial<Screens>;
