import {
  type BookedSeat,
  type BookingView,
  type OfferDetail,
  type OfferResults,
  type Page,
  type RecurringView,
  type SavedPlaces,
  type SeatOffer,
  type UsualCommute,
  bookingsApi,
} from '@fleet/contracts';
import { Controller } from '@nestjs/common';
import { type Call, Handles } from '../http/handles.decorator';
import { BookingReader } from './booking-reader.service';
import { BookingsService } from './bookings.service';
import { OfferDetails } from './offer-details.service';
import { OfferSearch } from './offer-search.service';
import { Rebooking } from './rebooking.service';
import { RecurringBookings } from './recurring-bookings.service';
import { SavedPlacesService } from './saved-places.service';

@Controller()
export class BookingsController {
  constructor(
    private readonly offers: OfferSearch,
    private readonly details: OfferDetails,
    private readonly bookings: BookingsService,
    private readonly reader: BookingReader,
    private readonly rebooking: Rebooking,
    private readonly repeats: RecurringBookings,
    private readonly savedPlaces: SavedPlacesService,
  ) {}

  @Handles(bookingsApi.search)
  search({ actor, query }: Call<typeof bookingsApi.search>): Promise<OfferResults> {
    return this.offers.search({ userId: actor.id, childId: query.childId ?? null }, query);
  }

  @Handles(bookingsApi.offer)
  offer({ actor, query }: Call<typeof bookingsApi.offer>): Promise<OfferDetail> {
    return this.details.get({ userId: actor.id, childId: query.childId ?? null }, query);
  }

  @Handles(bookingsApi.book)
  book({ actor, body }: Call<typeof bookingsApi.book>): Promise<BookedSeat[]> {
    return this.bookings.book(actor.id, body);
  }

  @Handles(bookingsApi.mine)
  mine({ actor, query }: Call<typeof bookingsApi.mine>): Promise<Page<BookingView>> {
    return this.reader.list(actor.id, query);
  }

  @Handles(bookingsApi.usual)
  async usual({ actor }: Call<typeof bookingsApi.usual>): Promise<{ usual: UsualCommute | null }> {
    return { usual: await this.rebooking.findUsual(actor.id) };
  }

  @Handles(bookingsApi.children)
  children({ actor }: Call<typeof bookingsApi.children>): Promise<{ id: string; name: string }[]> {
    return this.reader.listChildren(actor.id);
  }

  @Handles(bookingsApi.recurring)
  recurring({ actor }: Call<typeof bookingsApi.recurring>): Promise<RecurringView[]> {
    return this.repeats.list(actor.id);
  }

  @Handles(bookingsApi.repeat)
  repeat({ actor, body }: Call<typeof bookingsApi.repeat>): Promise<RecurringView[]> {
    return this.repeats.create(actor.id, body);
  }

  @Handles(bookingsApi.endRecurring)
  endRecurring({ actor, params }: Call<typeof bookingsApi.endRecurring>): Promise<void> {
    return this.repeats.end(actor.id, params.id);
  }

  @Handles(bookingsApi.get)
  get({ actor, params }: Call<typeof bookingsApi.get>): Promise<BookingView> {
    return this.reader.get(actor.id, params.id);
  }

  @Handles(bookingsApi.otherTrips)
  otherTrips({ actor, params }: Call<typeof bookingsApi.otherTrips>): Promise<SeatOffer[]> {
    return this.rebooking.listOtherTrips(actor.id, params.id);
  }

  @Handles(bookingsApi.move)
  move({ actor, params, body }: Call<typeof bookingsApi.move>): Promise<BookedSeat> {
    return this.bookings.move(actor.id, params.id, body);
  }

  @Handles(bookingsApi.cancel)
  cancel({ actor, params }: Call<typeof bookingsApi.cancel>): Promise<{ strike: boolean }> {
    return this.bookings.cancel(actor.id, params.id);
  }

  @Handles(bookingsApi.places)
  places({ actor }: Call<typeof bookingsApi.places>): Promise<SavedPlaces> {
    return this.savedPlaces.list(actor.id);
  }

  @Handles(bookingsApi.savePlace)
  savePlace({ actor, params, body }: Call<typeof bookingsApi.savePlace>): Promise<void> {
    return this.savedPlaces.save(actor.id, params.kind, body);
  }
}
