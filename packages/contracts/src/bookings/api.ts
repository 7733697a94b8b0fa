import { type Page, endpoint } from '../common';
import { LabelledPointDto } from '../geo';
import {
  BookSeatsDto,
  LoadQuery,
  MyBookingsQuery,
  OfferQuery,
  OfferSearchQuery,
  RecurringBookingDto,
  SeatRequestDto,
  SwapPreviewQuery,
  UnmetDemandQuery,
} from './dtos';
import type {
  BookedSeat,
  BookingView,
  OfferDetail,
  OfferResults,
  RecurringView,
  SavedPlaces,
  SeatOffer,
  SwapPreview,
  TripLoadView,
  UnmetDemandView,
  UsualCommute,
} from './views';

const owners = ['companyAdmin', 'partner', 'operator'] as const;
const bookingLimit = { count: 60, perS: 60 };

export const bookingsApi = {
  search: endpoint({
    method: 'GET',
    path: '/offers/search',
    summary: 'Seats from a place to a place, best door-to-door time first',
    access: 'signedIn',
    query: OfferSearchQuery,
    limit: { count: 120, perS: 60 },
  }).returns<OfferResults>(),
  offer: endpoint({
    method: 'GET',
    path: '/offers/detail',
    summary: 'One offer with its stops, rules and ways back',
    access: 'signedIn',
    query: OfferQuery,
  }).returns<OfferDetail>(),
  book: endpoint({
    method: 'POST',
    path: '/bookings',
    summary: 'Book a seat, or join the waitlist',
    access: 'signedIn',
    body: BookSeatsDto,
    limit: bookingLimit,
  }).returns<BookedSeat[]>(),
  mine: endpoint({
    method: 'GET',
    path: '/bookings',
    summary: 'Your coming or past bookings',
    access: 'signedIn',
    query: MyBookingsQuery,
  }).returns<Page<BookingView>>(),
  usual: endpoint({
    method: 'GET',
    path: '/bookings/usual',
    summary: 'The next run of your usual commute',
    access: 'signedIn',
  }).returns<{ usual: UsualCommute | null }>(),
  children: endpoint({
    method: 'GET',
    path: '/bookings/children',
    summary: 'The children that you may book for',
    access: 'signedIn',
  }).returns<{ id: string; name: string }[]>(),
  recurring: endpoint({
    method: 'GET',
    path: '/bookings/recurring',
    summary: 'Your recurring bookings',
    access: 'signedIn',
  }).returns<RecurringView[]>(),
  repeat: endpoint({
    method: 'POST',
    path: '/bookings/recurring',
    summary: 'Book the same seat every week',
    access: 'signedIn',
    body: RecurringBookingDto,
    limit: bookingLimit,
  }).returns<RecurringView[]>(),
  endRecurring: endpoint({
    method: 'DELETE',
    path: '/bookings/recurring/:id',
    summary: 'End a recurring booking, and cancel the seats that are free to cancel',
    access: 'signedIn',
  }).returns(),
  get: endpoint({
    method: 'GET',
    path: '/bookings/seats/:id',
    summary: 'One booking',
    access: 'signedIn',
  }).returns<BookingView>(),
  otherTrips: endpoint({
    method: 'GET',
    path: '/bookings/seats/:id/other-trips',
    summary: 'Trips that could stand in for a booking or a standing seat',
    access: 'signedIn',
  }).returns<SeatOffer[]>(),
  move: endpoint({
    method: 'POST',
    path: '/bookings/seats/:id/move',
    summary: 'Move to another trip; the first seat is kept if that fails',
    access: 'signedIn',
    body: SeatRequestDto,
    limit: bookingLimit,
  }).returns<BookedSeat>(),
  cancel: endpoint({
    method: 'POST',
    path: '/bookings/seats/:id/cancel',
    summary: 'Cancel a booking, or leave the waitlist',
    access: 'signedIn',
  }).returns<{ strike: boolean }>(),
  places: endpoint({
    method: 'GET',
    path: '/saved-places',
    summary: 'Your saved home and work',
    access: 'signedIn',
  }).returns<SavedPlaces>(),
  savePlace: endpoint({
    method: 'PUT',
    path: '/saved-places/:kind',
    summary: 'Save your home or work',
    access: 'signedIn',
    body: LabelledPointDto,
  }).returns(),
};

export const seatReportsApi = {
  load: endpoint({
    method: 'GET',
    path: '/lines/:id/load',
    summary: "Load by stretch, waitlists and fares of a line's trips",
    access: owners,
    query: LoadQuery,
  }).returns<TripLoadView[]>(),
  previewSwap: endpoint({
    method: 'GET',
    path: '/trips/:id/swap-preview',
    summary: 'Who would lose their seat in another vehicle',
    access: ['partner', 'operator'],
    query: SwapPreviewQuery,
  }).returns<SwapPreview>(),
  unmetDemand: endpoint({
    method: 'GET',
    path: '/unmet-demand',
    summary: 'Journeys that people searched for and found no seat on',
    access: ['operator'],
    query: UnmetDemandQuery,
  }).returns<UnmetDemandView[]>(),
};
