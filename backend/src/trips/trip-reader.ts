import {
  type DriverTrip,
  type LiveTrip,
  type LocationUpdate,
  type Passenger,
  type Ride,
  type RiderTrip,
  type TripView,
  addServiceDays,
  shownName,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { type Actor } from '../common/actor';
import { orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { byId, distinct, groupBy, idsOf } from '../common/collections';
import type { Prisma, TripProgress } from '../generated/prisma/client';
import { LineParties } from '../lines/line-parties';
import { pathFromJson } from '../lines/line-rows';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { TripAccess, onTheList, overseesTrip } from './trip-access';
import { toStopView, toSummary, withStops } from './trip-rows';

const withMarks = {
  ...withStops,
  pickups: { where: { current: true } },
} satisfies Prisma.TripInclude;
const inFull = {
  ...withMarks,
  route: true,
  progress: true,
  walkOns: true,
} satisfies Prisma.TripInclude;

type MarkedTrip = Prisma.TripGetPayload<{ include: typeof withMarks }>;
type FullTrip = Prisma.TripGetPayload<{ include: typeof inFull }>;
type OwnSeat = Prisma.SeatGetPayload<{ include: { member: true } }>;

const daysShown = 7;

export function toLocationUpdate({
  tripId,
  at,
  lat,
  lng,
  speedKmh,
  heading,
  nextOrder,
  atStop,
  offRoute,
  lateS,
  etaS,
}: TripProgress): LocationUpdate | null {
  if (!at || lat === null || lng === null) return null;
  return {
    tripId,
    at: at.toISOString(),
    lat,
    lng,
    speedKmh,
    heading,
    nextOrder,
    atStop,
    offRoute,
    lateS,
    etaS: etaS as LocationUpdate['etaS'],
  };
}

function statusOf(
  trip: MarkedTrip,
  memberRef: string,
): Pick<Ride, 'memberRef' | 'status' | 'statusAt'> {
  const mark = trip.pickups.find((each) => each.memberRef === memberRef);
  return { memberRef, status: mark?.status ?? 'pending', statusAt: mark?.at.toISOString() ?? null };
}

/** Without a seat, the ride is a one-off trip's: from its first stop to its last. */
function toRide(trip: MarkedTrip, seat?: OwnSeat): Ride {
  const stopAt = (order = Infinity): Ride['board'] =>
    toStopView(trip.stops[Math.min(order, trip.stops.length - 1)]);
  return {
    ...statusOf(trip, seat?.id ?? trip.id),
    childId: seat?.childId ?? null,
    seatState: seat?.state ?? 'held',
    isBooking: seat?.memberId === null,
    board: stopAt(seat?.fromOrder ?? 0),
    alight: stopAt(seat?.toOrder),
    walkM: seat?.member?.walkM ?? null,
  };
}

/** Trips as riders, drivers and dispatchers see them. */
@Injectable()
export class TripReader {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly parties: LineParties,
    private readonly access: TripAccess,
  ) {}

  async listForRider(userId: string): Promise<RiderTrip[]> {
    const { db } = this.prisma;
    const seats = await db.seat.findMany({
      where: {
        userId,
        state: { not: 'cancelled' },
        boardAt: {
          gt: this.clock.inSeconds(-36 * 3600),
          lt: this.clock.inSeconds((daysShown + 1) * 86_400),
        },
      },
      include: { member: true },
    });
    const trips = await db.trip.findMany({
      where: {
        AND: [
          { OR: [{ id: { in: seats.map(({ tripId }) => tripId) } }, { riderId: userId }] },
          this.currentUntil(daysShown),
          // A trip that left the timetable is gone, unlike one cancelled for the day.
          { OR: [{ cancelCause: null }, { cancelCause: { not: 'timetable' } }] },
        ],
      },
      include: withMarks,
    });
    const [names, seatsByTrip] = [
      await this.parties.name(trips),
      groupBy(seats, ({ tripId }) => tripId),
    ];
    return trips
      .flatMap((trip) =>
        (seatsByTrip.get(trip.id) ?? [undefined]).map((seat) => ({
          ...toSummary(trip, names.crew(trip)),
          ride: toRide(trip, seat),
        })),
      )
      .sort((a, b) => a.ride.board.plannedAt.localeCompare(b.ride.board.plannedAt));
  }

  async getLive(actor: Actor, tripId: string): Promise<LiveTrip> {
    const { db } = this.prisma;
    const { role } = await this.access.get(actor, tripId);
    const trip = await db.trip.findUniqueOrThrow({ where: { id: tripId }, include: inFull });
    const seats = await db.seat.findMany({
      where: { tripId, userId: actor.id, state: { not: 'cancelled' } },
      include: { member: true },
    });
    const driver =
      trip.state === 'started' ? await db.user.findUnique({ where: { id: trip.driverId } }) : null;
    const [view] = await this.toViews([trip]);
    return {
      ...view,
      rides: trip.riderId === actor.id ? [toRide(trip)] : seats.map((seat) => toRide(trip, seat)),
      driverPhone: driver?.phone ?? null,
      canRate:
        role === 'rider' &&
        trip.state === 'completed' &&
        !(await db.tripRating.count({ where: { tripId, userId: actor.id } })),
      serverTime: this.clock.now().toISOString(),
    };
  }

  async listForDriver(driverId: string): Promise<DriverTrip[]> {
    const trips = await this.prisma.db.trip.findMany({
      where: {
        driverId,
        AND: [
          this.currentUntil(1),
          { OR: [{ cancelCause: null }, { cancelCause: { not: 'timetable' } }] },
        ],
      },
      include: inFull,
      orderBy: { plannedStartAt: 'asc' },
    });
    return this.withPassengers(trips);
  }

  async inspect(actor: Actor, id: string): Promise<DriverTrip> {
    const trip = await this.prisma.db.trip.findUnique({ where: { id } });
    return this.getWithPassengers(orNotFound(trip && overseesTrip(actor, trip) ? id : null));
  }

  async getWithPassengers(id: string): Promise<DriverTrip> {
    const trip = await this.prisma.db.trip.findUniqueOrThrow({ where: { id }, include: inFull });
    const [view] = await this.withPassengers([trip]);
    return view;
  }

  /** Today's trips and those of the next days, with any from yesterday that are not over. */
  private currentUntil(days: number): Prisma.TripWhereInput {
    const today = this.clock.today();
    const dates = (from: number): Prisma.DateTimeFilter => ({
      gte: toDbDate(addServiceDays(today, from)),
      lte: toDbDate(addServiceDays(today, days)),
    });
    return {
      OR: [
        { serviceDate: dates(0) },
        { serviceDate: dates(-1), state: 'scheduled' },
        { state: 'started' },
      ],
    };
  }

  private async toViews(trips: FullTrip[]): Promise<TripView[]> {
    const names = await this.parties.name(trips);
    return trips.map((trip) => ({
      ...toSummary(trip, names.crew(trip)),
      path: pathFromJson(trip.route.path),
      stops: trip.stops.map(toStopView),
      position: trip.state === 'started' && trip.progress ? toLocationUpdate(trip.progress) : null,
    }));
  }

  private async withPassengers(trips: FullTrip[]): Promise<DriverTrip[]> {
    const { db } = this.prisma;
    // Someone who is aboard stays on the list even if their seat has gone meanwhile.
    const marked = trips.flatMap(({ pickups }) =>
      pickups.filter(({ status }) => status !== 'pending').map(({ memberRef }) => memberRef),
    );
    const seats = await db.seat.findMany({
      where: { tripId: { in: idsOf(trips) }, OR: [onTheList, { id: { in: marked } }] },
      orderBy: { seq: 'asc' },
    });
    const payments = await db.payment.findMany({
      where: { seatId: { in: idsOf(seats) }, state: 'paid' },
    });
    const paid = new Set(payments.map(({ seatId }) => seatId));
    const riders = byId(
      await db.user.findMany({
        where: { id: { in: distinct(trips.map(({ riderId }) => riderId)) } },
      }),
    );
    const partners = byId(
      await db.partner.findMany({
        where: { id: { in: distinct(trips.map(({ partnerId }) => partnerId)) } },
      }),
    );
    const [views, seatsByTrip] = [
      await this.toViews(trips),
      groupBy(seats, ({ tripId }) => tripId),
    ];

    return trips.map((trip, index) => {
      const passenger = (
        kind: Passenger['kind'],
        who: Pick<Passenger, 'name' | 'fromOrder' | 'toOrder'> &
          Partial<Passenger> & { id: string },
      ): Passenger => {
        const { name, fromOrder, toOrder, farePiastres = 0, payer = null } = who;
        return {
          ...statusOf(trip, who.id),
          kind,
          name: name || null,
          fromOrder,
          toOrder,
          farePiastres,
          payer,
          cashTaken: paid.has(who.id),
        };
      };
      const rider = riders.get(trip.riderId ?? '');
      const passengers = [
        ...(seatsByTrip.get(trip.id) ?? []).map((seat) =>
          passenger(seat.memberId ? 'member' : 'booking', seat),
        ),
        ...trip.walkOns.map((walkOn) => passenger('walkOn', walkOn)),
        ...(rider
          ? [
              passenger('booking', {
                id: trip.id,
                name: shownName(rider),
                fromOrder: 0,
                toOrder: trip.stops.length - 1,
              }),
            ]
          : []),
      ];
      return {
        ...views[index],
        passengers,
        capacity: trip.capacity,
        dispatchPhone: partners.get(trip.partnerId)?.dispatchPhone ?? null,
      };
    });
  }
}
