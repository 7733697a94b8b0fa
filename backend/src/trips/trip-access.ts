import { type Room, fleetRoom, tripRoom, userRoom } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type Actor, isOperator, managesCompany, managesPartner } from '../common/actor';
import { ApiError } from '../common/api-error';
import { distinct } from '../common/collections';
import type { Prisma, Trip } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';

export type TripRole = 'driver' | 'rider' | 'dispatch';

type Owned = Pick<Trip, 'partnerId' | 'companyId'>;

/** The seats on the driver's list. A no-show stays on it, so that the mark can be undone. */
export const onTheList = { state: { in: ['held', 'missed'] } } satisfies Prisma.SeatWhereInput;

export function overseesTrip(actor: Actor, trip: Owned): boolean {
  return (
    isOperator(actor) ||
    managesPartner(actor, trip.partnerId) ||
    managesCompany(actor, trip.companyId)
  );
}

export type Overseen = { companyId: string | null; partnerId: string | null };

/** Whose trips `overseesTrip` allows, for a query. Null is everyone's. */
export function overseenBy(actor: Actor): Overseen | null {
  if (isOperator(actor)) return null;
  const partnerId = managesPartner(actor, actor.partnerId) ? actor.partnerId : null;
  return { companyId: actor.managedCompanyId, partnerId };
}

export const fleetRoomsOf = (trip: Owned): Room[] =>
  distinct([trip.partnerId, trip.companyId]).map(fleetRoom);

/** Everyone who may see the trip's position. */
export const watchersOf = (trip: Owned & { id: string }): Room[] => [
  tripRoom(trip.id),
  ...fleetRoomsOf(trip),
];

/** Who may see passengers' marks, besides each passenger. */
export const staffOf = (trip: Owned & { driverId: string }): Room[] => [
  userRoom(trip.driverId),
  ...fleetRoomsOf(trip),
];

/** The one rule for a trip's page, position and chat, over HTTP and the socket. */
@Injectable()
export class TripAccess implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly realtime: Realtime,
  ) {}

  onModuleInit(): void {
    this.realtime.defineRoom('trip', async (actor, id) => (await this.find(actor, id)) !== null);
    this.realtime.defineRoom('fleet', (actor, id) =>
      overseesTrip(actor, { partnerId: id, companyId: id }),
    );
  }

  async find(actor: Actor, tripId: string): Promise<{ trip: Trip; role: TripRole } | null> {
    const { db } = this.prisma;
    const trip = await db.trip.findUnique({ where: { id: tripId } });
    if (!trip) return null;
    if (trip.driverId === actor.id && actor.partnerId === trip.partnerId)
      return { trip, role: 'driver' };
    // A cancelled trip has released its seats, but its riders still need to read why.
    const seat = trip.state === 'cancelled' ? { state: 'released' as const } : onTheList;
    if (
      trip.riderId === actor.id ||
      (await db.seat.count({ where: { tripId, userId: actor.id, ...seat } }))
    )
      return { trip, role: 'rider' };
    return overseesTrip(actor, trip) ? { trip, role: 'dispatch' } : null;
  }

  async get(actor: Actor, tripId: string): Promise<{ trip: Trip; role: TripRole }> {
    const found = await this.find(actor, tripId);
    if (!found) throw new ApiError('notFound');
    return found;
  }
}
