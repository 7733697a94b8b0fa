import {
  type NotedActionDto,
  type PassStopDto,
  type TripActionDto,
  canStartAt,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { max } from 'date-fns';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { Trip, TripEndCause } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { watchersOf } from './trip-access';
import { TripActions } from './trip-actions';
import { tripEnded, tripStarted, tripsCreated } from './trip-events';
import { TripNews } from './trip-news';
import { TripStore } from './trip-store';

/** A trip this long past its end, delay included, with no sign of life, has been forgotten. */
const forgottenAfterS = 3 * 3600;

/** A start that reaches the server later than this is no longer news. */
const startIsNewsForS = 600;

@Injectable()
export class TripRunning implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly realtime: Realtime,
    private readonly actions: TripActions,
    private readonly store: TripStore,
    private readonly news: TripNews,
  ) {}

  onModuleInit(): void {
    this.jobs.define({
      name: 'close-forgotten-trips',
      everyS: 300,
      run: () => this.closeForgotten(),
    });
  }

  start(actor: Actor, dto: TripActionDto): Promise<void> {
    return this.actions.perform(actor, dto, async ({ trip, at, conflict }) => {
      // Closing it as not run was only a guess, which a phone that was offline now corrects.
      const wasGuessed = trip.cancelCause === 'notRun' && trip.driverId === actor.id;
      if (!wasGuessed && (conflict || trip.state !== 'scheduled')) return;
      if (!canStartAt({ plannedStartAt: trip.plannedStartAt.toISOString() }, at.getTime()))
        throw new ApiError('tooEarlyToStart');
      await this.releaseCrew(trip, at);
      const data = { state: 'started' as const, startedAt: at, cancelCause: null };
      const started = await this.prisma.db.trip.update({ where: { id: trip.id }, data });
      if (wasGuessed) await this.events.emit(tripsCreated, { tripIds: [trip.id] });
      await this.events.emit(tripStarted, { tripId: trip.id });
      if (at > this.clock.inSeconds(-startIsNewsForS) && !trip.simulated)
        await this.news.tellRiders([started], 'tripStarted', { onceKey: 'started' });
      await this.news.refresh([started]);
    });
  }

  passStop(actor: Actor, dto: PassStopDto): Promise<void> {
    return this.actions.perform(actor, dto, async ({ trip, at }) => {
      const stop = await this.prisma.db.tripStop.findFirst({
        where: { tripId: trip.id, stopId: dto.stopId },
      });
      if (!stop) throw new ApiError('stopUnknown');
      await this.recordStops(trip, [
        { order: stop.order, arrivedAt: at, departedAt: dto.event === 'left' ? at : null },
      ]);
    });
  }

  /** Fills in stops' actual times. The first to report one, the driver or the tracker, stands. */
  async recordStops(
    trip: Pick<Trip, 'id' | 'partnerId' | 'companyId'>,
    visits: {
      order: number;
      arrivedAt?: Date | null;
      departedAt?: Date | null;
      skipped?: boolean;
    }[],
  ): Promise<void> {
    for (const { order, arrivedAt = null, departedAt = null, skipped = false } of visits) {
      await this.prisma.db.$executeRaw`
        UPDATE "TripStop" SET "arrivedAt" = coalesce("arrivedAt", ${arrivedAt}::timestamptz),
          "departedAt" = coalesce("departedAt", ${departedAt}::timestamptz), skipped = ${skipped} AND "arrivedAt" IS NULL
        WHERE "tripId" = ${trip.id}::uuid AND "order" = ${order}`;
    }
    if (visits.length) this.realtime.refresh(watchersOf(trip), ['/trips/:id', '/driving']);
  }

  reportBreakdown(actor: Actor, dto: NotedActionDto): Promise<void> {
    return this.actions.perform(actor, dto, async ({ trip, conflict }) => {
      const key = `breakdown:${trip.vehicleId}`;
      await this.news.raise(trip, { kind: 'breakdown', key, note: dto.note, reporterId: actor.id });
      if (!conflict) await this.news.tellRiders([trip], 'tripBrokeDown', { onceKey: key });
    });
  }

  async end(actor: Actor, dto: NotedActionDto): Promise<void> {
    try {
      await this.actions.perform(actor, dto, async ({ trip, at, conflict }) => {
        if (trip.state === 'scheduled' && !conflict) throw new ApiError('tripNotRunning');
        const isOpen = trip.state === 'started' || trip.endCause === 'forgotten';
        if (!isOpen || conflict === 'swapped') return;
        if (await this.hasChildAboard(trip)) throw new ApiError('childAboard');
        const by = trip.driverId === actor.id ? 'driver' : 'dispatcher';
        await this.complete(trip, at, dto.note ? 'cutShort' : by, dto.note);
      });
    } catch (error) {
      // Raised outside the transaction that the refusal has undone.
      if (error instanceof ApiError && error.code === 'childAboard') {
        await this.news.raise(
          await this.prisma.db.trip.findUniqueOrThrow({ where: { id: dto.tripId } }),
          { kind: 'endRefused' },
        );
      }
      throw error;
    }
  }

  /** Nobody is on two trips at once: starting one closes the crew's last, unless it is not due to be over. */
  private async releaseCrew({ id, driverId, vehicleId }: Trip, at: Date): Promise<void> {
    const others = await this.prisma.db.trip.findMany({
      where: {
        state: 'started',
        id: { not: id },
        startedAt: { lte: at },
        OR: [{ driverId }, { vehicleId }],
      },
    });
    for (const other of await this.store.lock(idsOf(others))) {
      if (other.state !== 'started') continue;
      if (other.plannedEndAt > at || (await this.hasChildAboard(other)))
        throw new ApiError('crewBusy', { trip: other.name });
      await this.closeAsForgotten(other, at);
    }
  }

  private async hasChildAboard({ id: tripId, school }: Trip): Promise<boolean> {
    return (
      school &&
      (await this.prisma.db.pickupEvent.count({
        where: { tripId, current: true, status: 'picked_up' },
      })) > 0
    );
  }

  private async complete(
    trip: Trip,
    at: Date,
    endCause: TripEndCause,
    note?: string,
  ): Promise<void> {
    const data = {
      state: 'completed' as const,
      endedAt: max([at, trip.startedAt ?? at]),
      endCause,
      note: note ?? undefined,
    };
    const ended = await this.prisma.db.trip.update({ where: { id: trip.id }, data });
    if (endCause === 'cutShort')
      await this.news.tellRiders([{ ...ended, state: trip.state }], 'tripCutShort');
    await this.events.emit(tripEnded, { tripId: trip.id });
    await this.news.refresh([ended]);
  }

  private async closeAsForgotten(trip: Trip, at: Date): Promise<void> {
    if (await this.hasChildAboard(trip)) return this.news.raise(trip, { kind: 'endRefused' });
    await this.complete(trip, at, 'forgotten');
    await this.news.raise(trip, { kind: 'forgotten' });
  }

  private async closeForgotten(): Promise<void> {
    const before = this.clock.inSeconds(-forgottenAfterS);
    const overdue = await this.prisma.db.$queryRaw<{ id: string; lastSeenAt: Date | null }[]>`
      SELECT trip.id, progress.at AS "lastSeenAt" FROM "Trip" trip
      LEFT JOIN "TripProgress" progress ON progress."tripId" = trip.id
      WHERE trip.state IN ('scheduled', 'started') AND trip."plannedStartAt" < ${before}
        AND greatest(trip."plannedEndAt" + make_interval(secs => trip."delayS"), trip."startedAt") < ${before}
        AND coalesce(progress.at < ${before} OR trip."plannedEndAt" < ${before}::timestamptz - interval '6 hours', true)`;
    for (const { id, lastSeenAt } of overdue) {
      await this.prisma.transaction(async () => {
        const [trip] = await this.store.lock([id]);
        if (trip.state === 'started')
          return this.closeAsForgotten(trip, lastSeenAt ?? trip.plannedEndAt);
        if (trip.state !== 'scheduled') return;
        await this.store.cancel([id], 'notRun', null);
        await this.news.raise(trip, { kind: 'notRun' });
      });
    }
  }
}
