import type { Screens } from '../../navigation/types';
import { BookingSearchScreen } from './BookingSearchScreen';
import { MyBookingsScreen } from './MyBookingsScreen';
import { BookingScreen } from './BookingScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    BookingSearch: undefined;
    MyBookings: undefined;
    Booking: { bookingId: string };
  }
}

export const bookingScreens = {
  BookingSearch: BookingSearchScreen,
  MyBookings: MyBookingsScreen,
  Booking: BookingScreen,
} satisfies Partial<Screens>;
