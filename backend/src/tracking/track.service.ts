import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Trip } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { Settings } from '../settings/settings';
import { tripEnded } from '../trips/trip-events';
import { withStops } from '../trips/trip-rows';
import { TripRunning } from '../trips/trip-running';
import { type Fix, cleanTrack, summariseTrack } from './clean-track';
import { listVisits } from './progress';
import { TripCourses } from './trip-courses';
import { toStopTimes } from './trip-tracker';

const tripsPerPurge = 200;

/** A trip's recorded track. */
@Injectable()
export class TrackService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly settings: Settings,
    private readonly courses: TripCourses,
    private readonly running: TripRunning,
  ) {}

  onModuleInit(): void {
    this.events.on(tripEnded, ({ tripId }) => this.summarise(tripId));
    this.jobs.define({
      name: 'forget-points',
      everyS: 86_400,
      run: (signal) => this.forgetOld(signal),
    });
  }

  get keptSince(): Date {
    return this.clock.inSeconds(-this.settings.env.POINT_RETENTION_DAYS * 86_400);
  }

  /** The points from start to end, in order, without the impossible ones. */
  async read({
    id: tripId,
    startedAt,
    endedAt,
  }: Pick<Trip, 'id' | 'startedAt' | 'endedAt'>): Promise<Fix[]> {
    if (!startedAt) return [];
    // Fixes are stored to the whole second.
    const at = { gt: new Date(startedAt.getTime() - 1000), lte: endedAt ?? undefined };
    const rows = await this.prisma.db.locationFix.findMany({ where: { tripId, at } });
    return cleanTrack(
      rows.map(({ at: taken, lat, lng, speedKmh, heading }) => ({
        atMs: taken.getTime(),
        lat,
        lng,
        speedKmh,
        heading,
      })),
    );
  }

  /**
   * Stores max speed and distance on the trip, where they outlive its points, and the times at
   * stops that were passed while the phone was out of contact.
   */
  async summarise(tripId: string): Promise<void> {
    const where = { id: tripId };
    const trip = await this.prisma.db.trip.findUniqueOrThrow({ where, include: withStops });
    const points = await this.read(trip);
    await this.prisma.db.trip.update({ where, data: summariseTrack(points) });
    if (points.length === 0) return;
    const missing = listVisits(await this.courses.getRun(trip), points).filter(
      ({ order, arrivedMs, departedMs }) =>
        (arrivedMs && !trip.stops[order].arrivedAt) ||
        (departedMs && !trip.stops[order].departedAt),
    );
    await this.running.recordStops(trip, missing.map(toStopTimes));
  }

  /** A trip's progress row goes with its points, so each trip is visited once. */
  private async forgetOld(signal: AbortSignal): Promise<void> {
    let purged = tripsPerPurge;
    while (purged === tripsPerPurge && !signal.aborted) {
      purged = await this.prisma.db.$executeRaw`
        WITH old AS (
          SELECT "tripId" FROM "TripProgress" JOIN "Trip" ON id = "tripId"
          WHERE "plannedEndAt" < ${this.keptSince} LIMIT ${tripsPerPurge}
        ), points AS (DELETE FROM "LocationFix" WHERE "tripId" IN (SELECT "tripId" FROM old))
        DELETE FROM "TripProgress" WHERE "tripId" IN (SELECT "tripId" FROM old)`;
    }
  }
}
