import type { RequestState } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { VehicleRequest } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { PaymentsService } from '../payments/payments.service';
import { PrismaService } from '../prisma/prisma.service';
import { tripCrewsChanged, tripEnded, tripStarted, tripsCancelled } from '../trips/trip-events';
import { paymentRefOf } from './request-rows';
import { RequestStore } from './request-store';

/** What happens to requests by itself: they follow their trips, and they expire. */
@Injectable()
export class RequestProgress implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly store: RequestStore,
    private readonly payments: PaymentsService,
  ) {}

  onModuleInit(): void {
    // A trip closed as not run can still be started by a phone that was offline.
    this.events.on(tripStarted, ({ tripId }) =>
      this.follow([tripId], ['assigned', 'expired'], (request) =>
        this.store.move(request, [request.state], { state: 'in_progress' }),
      ),
    );
    this.events.on(tripEnded, ({ tripId }) =>
      this.follow([tripId], ['in_progress'], (request) => this.complete(request)),
    );
    this.events.on(tripsCancelled, ({ tripIds }) =>
      this.follow(tripIds, ['assigned'], (request) => this.loseTrip(request)),
    );
    this.events.on(tripCrewsChanged, ({ tripIds }) =>
      this.follow(tripIds, ['assigned', 'in_progress'], (request) =>
        this.store.changeCrew(request),
      ),
    );
    this.jobs.define({ name: 'expire-requests', everyS: 60, run: () => this.expireLapsed() });
  }

  private async follow(
    tripIds: string[],
    states: RequestState[],
    act: (request: VehicleRequest) => Promise<unknown>,
  ): Promise<void> {
    const where = { tripId: { in: tripIds }, state: { in: states } };
    for (const request of await this.prisma.db.vehicleRequest.findMany({ where }))
      await act(request);
  }

  private async complete(request: VehicleRequest): Promise<void> {
    await this.store.move(request, ['in_progress'], { state: 'completed' });
    await this.payments.record({
      providerRef: paymentRefOf(request),
      requestId: request.id,
      partnerId: request.partnerId ?? undefined,
      amountPiastres: request.pricePiastres as number,
      state: 'pending',
    });
  }

  /** A request that its partner drops goes back to the others. One that nobody drove is over. */
  private async loseTrip(request: VehicleRequest): Promise<void> {
    const where = { id: request.tripId as string };
    const { cancelCause } = await this.prisma.db.trip.findUniqueOrThrow({ where });
    if (cancelCause === 'notRun') {
      await this.store.move(request, ['assigned'], { state: 'expired' });
      return this.store.tellRider(request, 'requestExpired');
    }
    await this.store.move(request, ['assigned'], {
      state: 'confirmed',
      partnerId: null,
      tripId: null,
    });
    await this.store.tellRider(request, 'requestLostVehicle');
    await this.store.offerToPartners(request);
  }

  private expireLapsed(): Promise<void> {
    return this.prisma.transaction(async () => {
      const expired = await this.prisma.db.vehicleRequest.updateManyAndReturn({
        where: { expiresAt: { lte: this.clock.now() } },
        data: { state: 'expired', expiresAt: null },
      });
      for (const request of expired) {
        await this.store.tellRider(request, 'requestExpired');
        await this.store.refresh(request);
      }
    });
  }
}
