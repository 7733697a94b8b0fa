import type { CollectFareDto, DriverCash, ServiceDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { min } from 'date-fns';
import { type Actor, isOperator } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { PrismaService } from '../prisma/prisma.service';
import { PaymentsService } from './payments.service';

@Injectable()
export class CashFares {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly payments: PaymentsService,
  ) {}

  /** Cash in a driver's hand is a fact, so it is recorded whatever became of the seat or trip. */
  async collect(actor: Actor, { seatId, at }: CollectFareDto): Promise<void> {
    const { db } = this.prisma;
    const seat = orNotFound(await db.seat.findUnique({ where: { id: seatId } }));
    const drove = [{ driverId: actor.id }, { formerDriverIds: { has: actor.id } }];
    const trip = orNotFound(await db.trip.findFirst({ where: { id: seat.tripId, OR: drove } }));
    if (seat.payer !== 'rider' || seat.farePiastres === 0) throw new ApiError('noCashDue');
    const now = this.clock.now();
    await this.payments.record({
      providerRef: `seat:${seatId}`,
      seatId,
      amountPiastres: seat.farePiastres,
      state: 'paid',
      partnerId: trip.partnerId,
      collectedById: actor.id,
      paidAt: min([at ?? now, now]),
    });
  }

  /** The operator sees every driver, a partner its own, and a driver only themselves. */
  listByDriver(actor: Actor, date: ServiceDate): Promise<DriverCash[]> {
    return this.prisma.db.$queryRaw`
      SELECT driver.id AS "driverId", coalesce(driver."listedName", driver.name) AS "driverName",
        count(p.id)::int AS fares,
        coalesce(sum(p."amountPiastres"), 0)::int AS "collectedPiastres",
        coalesce(sum(s."farePiastres") FILTER (WHERE p.id IS NULL), 0)::int AS "uncollectedPiastres"
      FROM "Trip" t
      JOIN "Seat" s ON s."tripId" = t.id AND s.payer = 'rider' AND s."farePiastres" > 0
      LEFT JOIN "Payment" p ON p."seatId" = s.id AND p.state = 'paid'
      JOIN "User" driver ON driver.id = coalesce(p."collectedById", t."driverId")
      WHERE t."serviceDate" = ${date}::date AND (p.id IS NOT NULL OR s."boardedAt" IS NOT NULL)
        AND (${isOperator(actor)} OR t."partnerId" = ${actor.partnerId}::uuid
          AND (${actor.roles.includes('partner')} OR driver.id = ${actor.id}::uuid))
      GROUP BY driver.id ORDER BY "driverName"`;
  }
}
