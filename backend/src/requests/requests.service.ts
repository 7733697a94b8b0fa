import {
  type CityName,
  type EstimateRequestDto,
  type RequestEstimate,
  type VehicleRequestDto,
  cancellableRequestStates,
  estimateFare,
  listRequestFaults,
} from '@fleet/contracts';
import { timeBandAt } from '@fleet/city';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import type { VehicleRequest } from '../generated/prisma/client';
import { listOperatorIds } from '../organisations/overseers';
import { PaymentsService } from '../payments/payments.service';
import { PrismaService } from '../prisma/prisma.service';
import { TripStore } from '../trips/trip-store';
import { RequestRates } from './request-rates';
import { paymentRefOf } from './request-rows';
import { RequestStore } from './request-store';

/** One band for every hour, so that the estimate on the form is the one on the request. */
const estimateBand = timeBandAt(12 * 60);

function cityOf({ city }: Actor): CityName {
  if (!city) throw new ApiError('requestNeedsCity');
  return city;
}

/** The rider's side of a request. */
@Injectable()
export class RequestsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly cities: CitiesService,
    private readonly rates: RequestRates,
    private readonly store: RequestStore,
    private readonly trips: TripStore,
    private readonly payments: PaymentsService,
  ) {}

  async getOwn(actor: Actor, id: string): Promise<VehicleRequest> {
    const where = { id, userId: actor.id };
    return orNotFound(await this.prisma.db.vehicleRequest.findUnique({ where }));
  }

  async estimate(actor: Actor, dto: EstimateRequestDto): Promise<RequestEstimate> {
    const city = cityOf(actor);
    this.cities.requireServed(city, dto.pickup, 'pickup');
    this.cities.requireServed(city, dto.dropoff, 'dropoff');
    const route = this.cities.get(city).route(dto.pickup, dto.dropoff, estimateBand);
    const distanceM = Math.round(route.distanceM);
    const rate = await this.rates.get(dto.category);
    return { distanceM, estimatePiastres: estimateFare(rate, distanceM) };
  }

  create(actor: Actor, dto: VehicleRequestDto): Promise<VehicleRequest> {
    return this.prisma.transaction(async () => {
      const { vehicleRequest } = this.prisma.db;
      const key = { userId: actor.id, clientId: dto.clientId };
      await this.prisma.lock(`requests:${actor.id}`);
      const earlier = await vehicleRequest.findFirst({ where: key });
      if (earlier) return earlier;

      const [city, now] = [cityOf(actor), this.clock.now()];
      const { seats } = await this.rates.get(dto.category);
      const faults = listRequestFaults(dto, { city, seats, nowMs: now.getTime() });
      if (faults.length) throw new ApiError(faults[0].code, faults[0].values, faults);
      const when = new Date(dto.when ?? now);
      const request = await vehicleRequest.create({
        data: {
          ...dto,
          ...key,
          ...(await this.estimate(actor, dto)),
          city,
          when,
          pickup: { ...dto.pickup },
          dropoff: { ...dto.dropoff },
          createdAt: now,
          expiresAt: this.store.expiryOf('submitted', when),
        },
      });
      await this.store.tellStaff(
        await listOperatorIds(this.prisma.db),
        request,
        'requestNeedsQuote',
      );
      await this.store.refresh(request);
      return request;
    });
  }

  confirm(actor: Actor, id: string, pricePiastres: number): Promise<VehicleRequest> {
    return this.prisma.transaction(async () => {
      const request = await this.getOwn(actor, id);
      const lapsed = request.expiresAt !== null && request.expiresAt <= this.clock.now();
      if (lapsed || request.state === 'expired') throw new ApiError('quoteExpired');
      if (request.pricePiastres !== pricePiastres) throw new ApiError('requestMovedOn');
      const confirmed = await this.store.move(request, ['quoted'], { state: 'confirmed' });
      await this.store.offerToPartners(confirmed);
      return confirmed;
    });
  }

  cancel(actor: Actor, id: string, acceptFee: boolean): Promise<VehicleRequest> {
    return this.prisma.transaction(async () => {
      const request = await this.getOwn(actor, id);
      if (request.state === 'cancelled') return request;
      const fee = request.state === 'assigned' ? request.cancelFeePiastres : null;
      if (fee && !acceptFee) throw new ApiError('cancelFeeDue');
      const cancelled = await this.withdraw(request);
      if (fee)
        await this.payments.record({
          providerRef: paymentRefOf(request),
          requestId: id,
          partnerId: request.partnerId ?? undefined,
          amountPiastres: fee,
          state: 'pending',
        });
      return cancelled;
    });
  }

  /** Cancels a request and its trip, at no charge. */
  async withdraw(request: VehicleRequest): Promise<VehicleRequest> {
    // The trip is locked first, as a driver's Start does, so exactly one of the two wins.
    const [trip] = request.tripId ? await this.trips.lock([request.tripId]) : [];
    const cancelled = await this.store.move(request, cancellableRequestStates, {
      state: 'cancelled',
    });
    if (trip) {
      await this.trips.cancel([trip.id], 'dispatcher', null);
      await this.store.tellStaff([trip.driverId], cancelled, 'requestWithdrawn');
    }
    return cancelled;
  }
}
