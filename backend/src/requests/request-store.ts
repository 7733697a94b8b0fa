import {
  type NoticeKind,
  type RequestState,
  cairoClock,
  cairoDate,
  fleetRoom,
  threadRoom,
  userRoom,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { addHours, max } from 'date-fns';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { distinct, idsOf } from '../common/collections';
import type { Prisma, VehicleRequest } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { listOperatorIds } from '../organisations/overseers';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';

type Change = Prisma.VehicleRequestUpdateManyMutationInput & { state: RequestState };

const waitHours = 24;

/** Moves requests between states, and tells the people concerned. */
@Injectable()
export class RequestStore {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly realtime: Realtime,
  ) {}

  /** A quote lasts a day. A request that nobody serves lapses a day after its time. */
  expiryOf(state: RequestState, when: Date): Date | null {
    const now = this.clock.now();
    if (state === 'quoted') return addHours(now, waitHours);
    if (state !== 'submitted' && state !== 'confirmed') return null;
    return addHours(max([when, now]), waitHours);
  }

  /** Refuses unless the request is in one of `from`, and still as it was read. */
  async move(read: VehicleRequest, from: RequestState[], change: Change): Promise<VehicleRequest> {
    if (!from.includes(read.state)) throw new ApiError('requestMovedOn');
    const { id, state, pricePiastres, tripId, when } = read;
    const [moved] = await this.prisma.db.vehicleRequest.updateManyAndReturn({
      where: { id, state, pricePiastres, tripId },
      data: { ...change, expiresAt: this.expiryOf(change.state, when) },
    });
    if (!moved) throw new ApiError('requestMovedOn');
    await this.refresh(moved);
    if (moved.tripId !== tripId) this.realtime.recheck([threadRoom(id)]);
    return moved;
  }

  /** Another driver has its trip, so the one before loses the chat. */
  changeCrew(request: VehicleRequest): Promise<void> {
    this.realtime.recheck([threadRoom(request.id)]);
    return this.refresh(request);
  }

  async refresh({ userId, city }: VehicleRequest): Promise<void> {
    const people = distinct([userId, ...(await listOperatorIds(this.prisma.db))]);
    const partners = await this.prisma.db.partner.findMany({ where: { city } });
    this.realtime.refresh(
      [...people.map(userRoom), ...idsOf(partners).map(fleetRoom)],
      ['/requests', '/request-queue'],
    );
  }

  tellRider(request: VehicleRequest, kind: NoticeKind): Promise<void> {
    return this.inbox.notify(
      distinct([request.userId]).map((userId) => ({
        userId,
        kind,
        values: this.timeOf(request),
        subject: { type: 'request', id: request.id },
      })),
    );
  }

  /** Without a subject, since the request's own screen is its rider's alone. */
  tellStaff(userIds: string[], request: VehicleRequest, kind: NoticeKind): Promise<void> {
    return this.inbox.notify(
      userIds.map((userId) => ({ userId, kind, values: this.timeOf(request) })),
    );
  }

  async offerToPartners(request: VehicleRequest): Promise<void> {
    const { db } = this.prisma;
    const { city, category } = request;
    const able = await db.partner.findMany({
      where: { city, vehicles: { some: { category, active: true } } },
    });
    const admins = await db.user.findMany({
      where: { partnerId: { in: idsOf(able) }, roles: { has: 'partner' } },
    });
    await this.tellStaff(idsOf(admins), request, 'requestNeedsVehicle');
  }

  private timeOf({ when }: VehicleRequest): { date: string; time: string } {
    return { date: cairoDate(when), time: cairoClock(when) };
  }
}
