import type { OfferQuery, OfferSearchQuery } from '@fleet/contracts';
import type { Screens } from '../../navigation/types';
import { BookingScreen } from './BookingScreen';
import { BookingSearchScreen } from './BookingSearchScreen';
import { ConfirmBookingScreen } from './ConfirmBookingScreen';
import { MyBookingsScreen } from './MyBookingsScreen';
import { OffersScreen } from './OffersScreen';
import { OtherTripsScreen } from './OtherTripsScreen';

declare module '../../navigation/types' {
  interface AppRoutes {
    BookingSearch: { childId?: string } | undefined;
    Offers: { query: OfferSearchQuery; fromLabel: string; toLabel: string };
    ConfirmBooking: OfferQuery;
    MyBookings: { tab: 'coming' | 'recurring' | 'past' } | undefined;
    Booking: { bookingId: string };
    /** For a booking, or a member's standing seat whose bus has gone. */
    OtherTrips: { seatId: string };
  }
}

export const bookingScreens = {
  BookingSearch: BookingSearchScreen,
  Offers: OffersScreen,
  ConfirmBooking: ConfirmBookingScreen,
  MyBookings: MyBookingsScreen,
  Booking: BookingScreen,
  OtherTrips: OtherTripsScreen,
} satisfies Partial<Screens>;
