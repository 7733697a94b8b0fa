import type { LiveTrip, Ride, RiderTrip } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { Clock } from '../common/clock';
import { groupBy } from '../common/collections';
import type { Prisma } from '../generated/prisma/client';
import { LineParties } from '../lines/line-parties';
import { PrismaService } from '../prisma/prisma.service';
import { TripAccess } from './trip-access';
import { toStopView, toSummary } from './trip-rows';
import {
  type MarkedTrip,
  currentTrips,
  inFull,
  statusOf,
  toTripView,
  withMarks,
} from './trip-views';

type OwnSeat = Prisma.SeatGetPayload<{ include: { member: true } }>;

const daysShown = 7;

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

/** Trips as their riders see them. */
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
        OR: [{ id: { in: seats.map(({ tripId }) => tripId) } }, { riderId: userId }],
        ...currentTrips(this.clock.today(), daysShown),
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
    return {
      ...toTripView(trip, await this.parties.name([trip])),
      rides: trip.riderId === actor.id ? [toRide(trip)] : seats.map((seat) => toRide(trip, seat)),
      driverPhone: driver?.phone ?? null,
      canRate:
        role === 'rider' &&
        trip.state === 'completed' &&
        !(await db.tripRating.count({ where: { tripId, userId: actor.id } })),
      serverTime: this.clock.now().toISOString(),
    };
  }
}
