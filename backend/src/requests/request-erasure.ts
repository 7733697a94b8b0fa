import { cancellableRequestStates } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { idsOf } from '../common/collections';
import { Events } from '../common/events';
import { InboxService } from '../inbox/inbox.service';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';
import { RequestsService } from './requests.service';

const blank = '—';
const blankPlace = { lat: 0, lng: 0, label: blank };

/** Leaves a deleted account's requests, and the trips made for them, without a rider or an address. */
@Injectable()
export class RequestErasure implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly inbox: InboxService,
    private readonly requests: RequestsService,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, ({ userId }) => this.erase(userId));
  }

  private async erase(userId: string): Promise<void> {
    const { db } = this.prisma;
    const requests = await db.vehicleRequest.findMany({ where: { userId } });
    for (const request of requests)
      if (cancellableRequestStates.includes(request.state)) await this.requests.withdraw(request);
    await db.vehicleRequest.updateMany({
      where: { userId },
      data: { userId: null, pickup: blankPlace, dropoff: blankPlace, cargoNote: null },
    });
    const trips = await db.trip.updateManyAndReturn({
      where: { requestId: { in: idsOf(requests) } },
      data: { riderId: null, name: blank },
    });
    await db.tripStop.updateMany({
      where: { tripId: { in: idsOf(trips) } },
      data: { nameAr: blank, nameEn: blank },
    });
    await this.inbox.forgetSubjects(idsOf([...requests, ...trips]));
  }
}
