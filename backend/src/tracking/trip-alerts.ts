import { type NoticeKind, signalLostAfterS } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import type { Prisma, Trip } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { TripNews } from '../trips/trip-news';
import { TripRunning } from '../trips/trip-running';
import { type Tracked, toStopTimes } from './trip-tracker';

/** What has been announced for a trip, so that a point with no news costs no query. */
export interface Announced {
  /** The last stop whose riders know that the vehicle is near. */
  nearOrder: number;
  late?: boolean;
  speeding?: boolean;
  offRoute?: boolean;
}

export type AlertedTrip = Pick<
  Trip,
  'id' | 'name' | 'partnerId' | 'companyId' | 'riderId' | 'delayS'
>;

const nearS = 300;
const lateAfterS = 600;
const lateIsNewsForS = 600;
const speedLimitKmh = 110;

/** Turns a trip's progress into stop times, alerts for riders and issues for the dispatcher. */
@Injectable()
export class TripAlerts implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly news: TripNews,
    private readonly running: TripRunning,
    private readonly jobs: Jobs,
  ) {}

  onModuleInit(): void {
    this.jobs.define({
      name: 'tell-of-late-starts',
      everyS: 60,
      run: () => this.tellOfLateStarts(),
    });
  }

  async announce(
    trip: AlertedTrip,
    { update, visits, sustainedKmh }: Tracked,
    before: Announced,
  ): Promise<Announced> {
    const announced = { ...before };
    await this.running.recordStops(trip, visits.map(toStopTimes));
    for (const { order } of visits.filter(({ skipped }) => skipped)) {
      await this.news.raise(trip, {
        kind: 'skippedStop',
        key: `skippedStop:${order}`,
        detail: String(order),
      });
    }
    if (sustainedKmh > speedLimitKmh && !before.speeding) {
      announced.speeding = true;
      await this.news.raise(trip, { kind: 'speeding', detail: String(Math.round(sustainedKmh)) });
    }
    if (update?.offRoute && !before.offRoute) {
      announced.offRoute = true;
      await this.news.raise(trip, { kind: 'offRoute' });
    }
    // A backlog tells where the bus was, which is no reason to hurry anyone.
    if (!update || new Date(update.at) < this.clock.inSeconds(-signalLostAfterS)) return announced;

    const nearOrder = update.etaS.findLastIndex((etaS) => etaS !== null && etaS <= nearS);
    if (nearOrder > before.nearOrder) {
      announced.nearOrder = nearOrder;
      await this.tell(trip, 'tripNear', {
        gte: Math.max(update.nextOrder, before.nearOrder + 1),
        lte: nearOrder,
      });
    }
    if (update.lateS - trip.delayS > lateAfterS && !before.late) {
      announced.late = true;
      await this.tell(trip, 'tripLate', { gte: update.nextOrder }, Math.round(update.lateS / 60));
    }
    return announced;
  }

  /** A trip that has not started sends no points, so its lateness is found by the clock. */
  private async tellOfLateStarts(): Promise<void> {
    const now = this.clock.now();
    const trips = await this.prisma.db.trip.findMany({
      where: { state: 'scheduled', plannedStartAt: { lt: this.clock.inSeconds(-lateAfterS) } },
    });
    for (const trip of trips) {
      const lateS = (+now - +trip.plannedStartAt) / 1000;
      const overdueS = lateS - trip.delayS - lateAfterS;
      if (overdueS > 0 && overdueS < lateIsNewsForS)
        await this.tell(trip, 'tripLate', { gte: 0 }, Math.round(lateS / 60));
    }
  }

  /** Tells those who are still to board at these stops. */
  private async tell(
    trip: AlertedTrip,
    kind: NoticeKind,
    fromOrder: Prisma.IntFilter & { gte: number },
    minutes = 0,
  ): Promise<void> {
    const seats = await this.prisma.db.seat.findMany({
      where: { tripId: trip.id, state: 'held', boardedAt: null, fromOrder },
      select: { userId: true },
    });
    const userIds = [
      ...seats.map(({ userId }) => userId),
      fromOrder.gte === 0 ? trip.riderId : null,
    ].filter((id) => id !== null);
    await this.inbox.notify(
      userIds.map((userId) => ({
        userId,
        kind,
        values: { trip: trip.name, minutes },
        subject: { type: 'trip', id: trip.id },
        onceKey: `${kind}:${trip.id}`,
        freshForS: nearS,
      })),
    );
  }
}
