import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ThreadAccess, type ThreadPlace } from '../chat/thread-access';
import { type Actor, isOperator } from '../common/actor';
import { distinct } from '../common/collections';
import { listOperatorIds } from '../organisations/overseers';
import { PrismaService } from '../prisma/prisma.service';
import { TripAccess } from '../trips/trip-access';
import { titleOf } from './request-rows';

/** A request's chat: its rider and the operator from the start, then its partner and driver too. */
@Injectable()
export class RequestThreads implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly threads: ThreadAccess,
    private readonly trips: TripAccess,
  ) {}

  onModuleInit(): void {
    this.threads.define((actor, id) => this.find(actor, id));
  }

  private async find(actor: Actor, id: string): Promise<ThreadPlace | null> {
    const request = await this.prisma.db.vehicleRequest.findUnique({ where: { id } });
    if (!request) return null;
    const onTrip = request.tripId ? await this.trips.find(actor, request.tripId) : null;
    const beforeTrip = request.userId === actor.id ? 'rider' : isOperator(actor) && 'dispatch';
    const role = onTrip?.role ?? beforeTrip;
    if (!role) return null;
    const listAlertedIds = async (): Promise<string[]> => {
      const staff = onTrip ? [onTrip.trip.driverId] : await listOperatorIds(this.prisma.db);
      return distinct([request.userId, ...staff]);
    };
    return { role, title: titleOf(request), listAlertedIds };
  }
}
