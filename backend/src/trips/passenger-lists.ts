import { type DriverTrip, type InspectedTrip, type Passenger, shownName } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { byId, distinct, groupBy, idsOf } from '../common/collections';
import { LineParties } from '../lines/line-parties';
import { PrismaService } from '../prisma/prisma.service';
import { onTheList, overseenBy, overseesTrip } from './trip-access';
import { type FullTrip, currentTrips, inFull, statusOf, toTripView } from './trip-views';

/** Trips with everyone on them, as drivers and dispatchers see them. */
@Injectable()
export class PassengerLists {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly parties: LineParties,
  ) {}

  async listForDriver(driverId: string): Promise<DriverTrip[]> {
    const trips = await this.prisma.db.trip.findMany({
      where: { driverId, ...currentTrips(this.clock.today(), 1) },
      include: inFull,
      orderBy: { plannedStartAt: 'asc' },
    });
    return this.withPassengers(trips);
  }

  async inspect(actor: Actor, id: string): Promise<InspectedTrip> {
    const { db } = this.prisma;
    const trip = await db.trip.findUnique({ where: { id } });
    const { vehicleId, driverId, partnerId } = orNotFound(
      trip && overseesTrip(actor, trip) ? trip : null,
    );
    const isOwn = partnerId === overseenBy(actor)?.partnerId;
    const [view, partner, driver] = await Promise.all([
      this.getWithPassengers(id),
      db.partner.findUnique({ where: { id: partnerId } }),
      isOwn ? db.user.findUnique({ where: { id: driverId } }) : null,
    ]);
    const partnerName = partner?.name ?? null;
    return { ...view, vehicleId, driverId, partnerName, driverPhone: driver?.phone ?? null };
  }

  async getWithPassengers(id: string): Promise<DriverTrip> {
    const trip = await this.prisma.db.trip.findUniqueOrThrow({ where: { id }, include: inFull });
    const [view] = await this.withPassengers([trip]);
    return view;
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
    const [names, seatsByTrip] = [
      await this.parties.name(trips),
      groupBy(seats, ({ tripId }) => tripId),
    ];

    return trips.map((trip) => {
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
        ...toTripView(trip, names),
        passengers,
        capacity: trip.capacity,
        dispatchPhone: partners.get(trip.partnerId)?.dispatchPhone ?? null,
      };
    });
  }
}
