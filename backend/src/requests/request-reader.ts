import {
  type Page,
  type RequestView,
  type RequestsQuery,
  endedRequestStates,
  pageWindow,
  shownName,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { type Actor, isOperator, managesPartner } from '../common/actor';
import { byId, distinct, idsOf } from '../common/collections';
import type { Prisma, VehicleRequest } from '../generated/prisma/client';
import { LineParties } from '../lines/line-parties';
import { ownPartnerId } from '../organisations/own-organisation';
import { PrismaService } from '../prisma/prisma.service';
import { placesOf } from './request-rows';

type Scope = Prisma.VehicleRequestWhereInput;

@Injectable()
export class RequestReader {
  constructor(
    private readonly prisma: PrismaService,
    private readonly parties: LineParties,
  ) {}

  /** The operator sees all. A partner sees its own, and those of its city that need a vehicle. */
  async queueOf(actor: Actor): Promise<Scope> {
    if (isOperator(actor)) return {};
    const partnerId = ownPartnerId(actor);
    const { city } = await this.prisma.db.partner.findUniqueOrThrow({ where: { id: partnerId } });
    return { OR: [{ partnerId }, { city, state: 'confirmed' }] };
  }

  /** Open requests come soonest first, and any other list latest first. */
  async list(actor: Actor, scope: Scope, query: RequestsQuery): Promise<Page<RequestView>> {
    const { vehicleRequest } = this.prisma.db;
    const states = query.open ? { notIn: endedRequestStates } : { in: endedRequestStates };
    const where = { ...scope, state: typeof query.open === 'boolean' ? states : undefined };
    const rows = await vehicleRequest.findMany({
      where,
      orderBy: [{ when: query.open ? 'asc' : 'desc' }, { id: 'asc' }],
      ...pageWindow(query),
    });
    return { items: await this.views(actor, rows), total: await vehicleRequest.count({ where }) };
  }

  async view(actor: Actor, request: VehicleRequest): Promise<RequestView> {
    const [view] = await this.views(actor, [request]);
    return view;
  }

  private async views(actor: Actor, rows: VehicleRequest[]): Promise<RequestView[]> {
    const { db } = this.prisma;
    const among = (key: 'userId' | 'tripId'): { where: { id: { in: string[] } } } => ({
      where: { id: { in: distinct(rows.map((row) => row[key])) } },
    });
    const riders = byId(await db.user.findMany(among('userId')));
    const trips = byId(await db.trip.findMany(among('tripId')));
    const names = await this.parties.name([...trips.values()]);
    const payments = await db.payment.findMany({ where: { requestId: { in: idsOf(rows) } } });
    const paymentOf = new Map(payments.map((payment) => [payment.requestId, payment]));

    return rows.map((row) => {
      const rider = riders.get(row.userId ?? '');
      const trip = trips.get(row.tripId ?? '');
      const payment = paymentOf.get(row.id);
      const knowsRider =
        row.userId === actor.id || isOperator(actor) || managesPartner(actor, row.partnerId);
      return {
        id: row.id,
        state: row.state,
        city: row.city,
        category: row.category,
        riderName: rider && knowsRider ? shownName(rider) : null,
        ...placesOf(row),
        when: row.when.toISOString(),
        passengers: row.passengers,
        cargoNote: row.cargoNote,
        distanceM: row.distanceM,
        estimatePiastres: row.estimatePiastres,
        pricePiastres: row.pricePiastres,
        cancelFeePiastres: row.cancelFeePiastres,
        expiresAt: row.expiresAt?.toISOString() ?? null,
        partnerName: trip ? names.partner(trip) : null,
        trip: trip && trip.state !== 'cancelled' ? { id: trip.id, ...names.crew(trip) } : null,
        payment: payment ? { amountPiastres: payment.amountPiastres, state: payment.state } : null,
      };
    });
  }
}
