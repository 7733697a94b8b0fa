import {
  type AssignRequestDto,
  type SettleRequestDto,
  cairoClock,
  suitsRequest,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { max } from 'date-fns';
import { AuditService } from '../audit/audit.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import type { VehicleRequest } from '../generated/prisma/client';
import { LineParties } from '../lines/line-parties';
import { LineRouter } from '../lines/line-router';
import { ownPartnerId } from '../organisations/own-organisation';
import { PaymentsService } from '../payments/payments.service';
import { PrismaService } from '../prisma/prisma.service';
import { TripMaker } from '../trips/trip-maker';
import { RequestRates } from './request-rates';
import { RequestReader } from './request-reader';
import { paymentRefOf, placesOf, titleOf } from './request-rows';
import { RequestStore } from './request-store';

/** The operator's and the partners' side of a request. */
@Injectable()
export class RequestDesk {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly audit: AuditService,
    private readonly rates: RequestRates,
    private readonly reader: RequestReader,
    private readonly store: RequestStore,
    private readonly parties: LineParties,
    private readonly router: LineRouter,
    private readonly maker: TripMaker,
    private readonly payments: PaymentsService,
  ) {}

  quote(actor: Actor, id: string, pricePiastres: number): Promise<VehicleRequest> {
    return this.prisma.transaction(async () => {
      const request = await this.get(actor, id);
      const rate = await this.rates.get(request.category);
      const quoted = await this.store.move(request, ['submitted', 'quoted'], {
        state: 'quoted',
        pricePiastres,
        // Cancelling never costs more than riding.
        cancelFeePiastres: Math.min(rate.cancelFeePiastres, pricePiastres),
      });
      await this.store.tellRider(quoted, 'requestQuoted');
      await this.audit.record({
        actorId: actor.id,
        action: 'request.quoted',
        label: { en: 'Quoted a vehicle request', ar: 'تسعير طلب مركبة' },
        subjectId: id,
        details: { pricePiastres },
      });
      return quoted;
    });
  }

  assign(actor: Actor, id: string, crew: AssignRequestDto): Promise<VehicleRequest> {
    return this.prisma.transaction(async () => {
      const request = await this.get(actor, id);
      const { userId: riderId, city } = request;
      if (request.state !== 'confirmed' || !riderId) throw new ApiError('requestMovedOn');
      const partnerId = ownPartnerId(actor);
      const vehicle = await this.parties.getCrew(partnerId, crew);
      if (!suitsRequest(vehicle, request))
        throw ApiError.atField('vehicleId', 'vehicleUnfitForRequest');

      const startAt = max([request.when, this.clock.now()]);
      const { pickup, dropoff } = placesOf(request);
      const points = [pickup, dropoff].map(({ label, ...at }) => ({
        ...at,
        name: { ar: label, en: label },
      }));
      const trip = await this.maker.createOneOff({
        ...crew,
        requestId: id,
        riderId,
        partnerId,
        city,
        name: titleOf(request),
        startAt,
        stops: this.router.route(city, points, cairoClock(startAt)),
      });
      const assigned = await this.store.move(request, ['confirmed'], {
        state: 'assigned',
        partnerId,
        tripId: trip.id,
      });
      await this.store.tellRider(assigned, 'requestAssigned');
      return assigned;
    });
  }

  settle(actor: Actor, id: string, { state }: SettleRequestDto): Promise<VehicleRequest> {
    return this.prisma.transaction(async () => {
      const request = await this.get(actor, id);
      if (!(await this.payments.settle(paymentRefOf(request), state)))
        throw new ApiError('requestMovedOn');
      await this.audit.record({
        actorId: actor.id,
        action: 'request.settled',
        label: { en: "Recorded a request's payment", ar: 'تسجيل دفع طلب مركبة' },
        subjectId: id,
        partnerId: request.partnerId,
        details: { state },
      });
      await this.store.refresh(request);
      return request;
    });
  }

  private async get(actor: Actor, id: string): Promise<VehicleRequest> {
    const where = { ...(await this.reader.queueOf(actor)), id };
    return orNotFound(await this.prisma.db.vehicleRequest.findFirst({ where }));
  }
}
