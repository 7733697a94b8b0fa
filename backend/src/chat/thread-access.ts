import type { MessageView } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { orNotFound } from '../common/api-error';
import { distinct } from '../common/collections';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { TripAccess, onTheList } from '../trips/trip-access';

/** One person's standing in a thread. */
export interface ThreadPlace {
  role: MessageView['role'];
  /** The name of the trip or request. */
  title: string;
  /** Who is alerted to their message. */
  listAlertedIds(): Promise<string[]>;
}

/** Gives null for a thread that is not of its kind, or not the person's. */
export type ThreadRule = (actor: Actor, threadId: string) => Promise<ThreadPlace | null>;

/** Who may read and write a thread, over HTTP and the socket. Trips have one; other features add theirs. */
@Injectable()
export class ThreadAccess implements OnModuleInit {
  private readonly rules: ThreadRule[] = [(actor, id) => this.findInTrip(actor, id)];

  constructor(
    private readonly prisma: PrismaService,
    private readonly realtime: Realtime,
    private readonly trips: TripAccess,
  ) {}

  onModuleInit(): void {
    this.realtime.defineRoom('thread', async (actor, id) => (await this.find(actor, id)) !== null);
  }

  define(rule: ThreadRule): void {
    this.rules.push(rule);
  }

  async get(actor: Actor, threadId: string): Promise<ThreadPlace> {
    return orNotFound(await this.find(actor, threadId));
  }

  private async find(actor: Actor, threadId: string): Promise<ThreadPlace | null> {
    for (const rule of this.rules) {
      const place = await rule(actor, threadId);
      if (place) return place;
    }
    return null;
  }

  /** A rider's message alerts only the driver. The driver's or dispatcher's alerts everyone. */
  private async findInTrip(actor: Actor, tripId: string): Promise<ThreadPlace | null> {
    const found = await this.trips.find(actor, tripId);
    if (!found) return null;
    const { trip, role } = found;
    const listAlertedIds = async (): Promise<string[]> => {
      const seats =
        role === 'rider'
          ? []
          : await this.prisma.db.seat.findMany({ where: { tripId, ...onTheList } });
      return distinct([trip.driverId, trip.riderId, ...seats.map(({ userId }) => userId)]);
    };
    return { role, title: trip.name, listAlertedIds };
  }
}
