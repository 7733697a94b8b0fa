import {
  type LoadQuery,
  type SwapPreview,
  type TripLoadView,
  addServiceDays,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { orNotFound } from '../common/api-error';
import { byId, distinct, groupBy, idsOf } from '../common/collections';
import type { Seat } from '../generated/prisma/client';
import { LineAccess } from '../lines/line-access';
import { namesOf } from '../lines/line-rows';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { allocate, byTurn } from '../seats/allocation';
import { toClaim } from '../seats/seat-ledger';
import { overseesTrip } from '../trips/trip-access';
import { withStops } from '../trips/trip-rows';
import { tallySeats } from './seat-tally';

const describeHolder = ({ id, name, memberId }: Seat): SwapPreview['left'][number] => ({
  id,
  name,
  isMember: memberId !== null,
});

@Injectable()
export class SeatReports {
  constructor(
    private readonly prisma: PrismaService,
    private readonly lines: LineAccess,
  ) {}

  async listLoads(
    actor: Actor,
    lineId: string,
    { fromDate, days }: LoadQuery,
  ): Promise<TripLoadView[]> {
    const { db } = this.prisma;
    await this.lines.get(actor, lineId, () => true);
    const serviceDate = { gte: toDbDate(fromDate), lt: toDbDate(addServiceDays(fromDate, days)) };
    const all = await db.trip.findMany({
      where: { lineId, serviceDate, state: { not: 'cancelled' } },
      include: withStops,
      orderBy: { plannedStartAt: 'asc' },
    });
    // A partner that took the line over does not see the trips of the one before.
    const trips = all.filter((trip) => overseesTrip(actor, trip));
    const seats = await db.seat.findMany({ where: { tripId: { in: idsOf(trips) } } });
    const payments = await db.payment.findMany({
      where: {
        seatId: { in: idsOf(seats.filter(({ payer }) => payer === 'rider')) },
        state: 'paid',
      },
    });
    const paidSeatIds = new Set(distinct(payments.map(({ seatId }) => seatId)));
    const seatsByTrip = groupBy(seats, ({ tripId }) => tripId);

    return trips.map((trip) => {
      const own = seatsByTrip.get(trip.id) ?? [];
      return {
        tripId: trip.id,
        serviceDate: fromDbDate(trip.serviceDate),
        direction: trip.direction ?? 'toSite',
        startAt: trip.plannedStartAt.toISOString(),
        state: trip.state,
        seats: trip.capacity,
        stops: trip.stops.map(namesOf),
        ...tallySeats(own, {
          stretches: trip.stops.length - 1,
          capacity: trip.capacity,
          paidSeatIds,
        }),
        waitlist: own
          .filter(({ state }) => state === 'waiting')
          .sort((a, b) => byTurn(toClaim(a), toClaim(b)))
          .map((seat) => ({
            ...describeHolder(seat),
            fromOrder: seat.fromOrder,
            toOrder: seat.toOrder,
          })),
      };
    });
  }

  /** Runs the ledger's own allocation, without writing it. */
  async previewSwap(actor: Actor, tripId: string, vehicleId: string): Promise<SwapPreview> {
    const { db } = this.prisma;
    const found = await db.trip.findUnique({ where: { id: tripId } });
    const { partnerId } = orNotFound(found && overseesTrip(actor, found) ? found : null);
    const { seats } = orNotFound(
      await db.vehicle.findFirst({ where: { id: vehicleId, partnerId } }),
    );
    const held = await db.seat.findMany({ where: { tripId, state: 'held' } });
    const known = byId(held);
    return {
      seats,
      left: allocate(held.map(toClaim), seats).bumped.map(({ id }) =>
        describeHolder(known.get(id) as Seat),
      ),
    };
  }
}
