import { type ErrorCode, earliestStartS, locationEvent } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../common/clock';
import { distinct, groupBy } from '../common/collections';
import { Events } from '../common/events';
import type { Prisma, Trip } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { watchersOf } from '../trips/trip-access';
import { tripStarted } from '../trips/trip-events';
import { TripStore } from '../trips/trip-store';
import { type Fix, inTimeOrder } from './clean-track';
import { TrackService } from './track.service';
import { type AlertedTrip, type Announced, TripAlerts } from './trip-alerts';
import { TripCourses } from './trip-courses';
import { type TrackerState, freshState, track } from './trip-tracker';

export interface Report {
  driverId: string;
  tripId: string;
  fixes: Fix[];
}

type Memory = TrackerState & { announced: Announced; driverId?: string; canLearnMore?: boolean };

type TripRow = AlertedTrip &
  Pick<
    Trip,
    | 'state'
    | 'routeId'
    | 'driverId'
    | 'formerDriverIds'
    | 'plannedStartAt'
    | 'handedOverAt'
    | 'endedAt'
  > & { memory: Memory | null; stretchS: number[] | null; dwellS: number[] | null };

const freshMemory: Memory = { ...freshState, announced: { nearOrder: -1 } };

const asJson = (memory: Memory): Prisma.InputJsonValue => JSON.parse(JSON.stringify(memory));

/** A phone's clock may be this far ahead even after its offset is taken off. */
const clockSlackS = 30;

/** Stores a batch of reports and moves their trips on, in a few statements however many there are. */
@Injectable()
export class PointWriter implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly realtime: Realtime,
    private readonly store: TripStore,
    private readonly courses: TripCourses,
    private readonly alerts: TripAlerts,
    private readonly tracks: TrackService,
  ) {}

  onModuleInit(): void {
    this.events.on(tripStarted, async ({ tripId }) => {
      const { canLearnMore, ...timings } = await this.courses.learn(tripId);
      const state = asJson({ ...freshMemory, canLearnMore });
      const row = { tripId, state, ...timings };
      await this.prisma.db.tripProgress.upsert({ where: { tripId }, create: row, update: row });
    });
  }

  /** Returns, for each report, why it was refused, or null once it is stored. */
  write(reports: Report[]): Promise<(ErrorCode | null)[]> {
    return this.prisma.transaction(async () => {
      const trips = await this.lockTrips(distinct(reports.map(({ tripId }) => tripId)));
      const isAllowed = ({ tripId, driverId }: Report): boolean => {
        const trip = trips.get(tripId);
        return trip !== undefined && [trip.driverId, ...trip.formerDriverIds].includes(driverId);
      };
      const accepted = reports.filter(isAllowed).map((report) => ({
        ...report,
        fixes: this.listUsable(trips.get(report.tripId) as TripRow, report),
      }));
      await this.storeFixes(accepted);
      // Old points are found through their trip's progress row, which a trip that never started lacks.
      const unstarted = accepted.filter(({ tripId }) => !trips.get(tripId)?.memory);
      if (unstarted.length) await this.addProgress(unstarted);
      await this.courses.preload([...trips.values()].filter(({ state }) => state === 'started'));

      const moved: object[] = [];
      for (const [tripId, own] of groupBy(accepted, (report) => report.tripId)) {
        const trip = trips.get(tripId) as TripRow;
        const live = own
          .filter(({ driverId }) => driverId === trip.driverId)
          .flatMap(({ fixes }) => fixes);
        if (trip.state === 'started' && live.length) moved.push(await this.move(trip, live));
        if (trip.state === 'completed') await this.tracks.summarise(tripId);
      }
      await this.storeProgress(moved);
      return reports.map((report) => (isAllowed(report) ? null : 'notFound'));
    });
  }

  private async lockTrips(ids: string[]): Promise<Map<string, TripRow>> {
    // The read is a statement of its own, so that it sees what the lock's last holder wrote.
    await this.store.hold(ids);
    const rows = await this.prisma.db.$queryRaw<TripRow[]>`
      SELECT id, name, trip.state::text, "partnerId", "companyId", "riderId", "routeId", "driverId",
        "formerDriverIds"::text[], "plannedStartAt", "handedOverAt", "delayS",
        CASE WHEN "endCause" = 'driver' THEN "endedAt" END AS "endedAt", progress.state AS memory, "stretchS", "dwellS"
      FROM "Trip" trip LEFT JOIN "TripProgress" progress ON "tripId" = id WHERE id = ANY(${ids}::uuid[])`;
    return new Map(rows.map((row) => [row.id, row]));
  }

  /** Leaves out fixes from the future, from before the trip, and from after the driver ended it or handed it over. */
  private listUsable(trip: TripRow, { driverId, fixes }: Report): Fix[] {
    if (trip.plannedStartAt < this.tracks.keptSince) return [];
    const fromMs = +trip.plannedStartAt - earliestStartS * 1000;
    const toMs =
      driverId === trip.driverId ? +this.clock.inSeconds(clockSlackS) : +(trip.handedOverAt ?? 0);
    return fixes.filter(
      ({ atMs }) => fromMs <= atMs && atMs <= Math.min(toMs, +(trip.endedAt ?? Infinity)),
    );
  }

  private async storeFixes(reports: Report[]): Promise<void> {
    const rows = [...groupBy(reports, ({ tripId }) => tripId)].flatMap(([tripId, own]) =>
      inTimeOrder(own.flatMap(({ fixes }) => fixes)).map(({ atMs, ...fix }) => ({
        ...fix,
        tripId,
        at: new Date(atMs),
      })),
    );
    // Of two fixes in one second, the one that `inTimeOrder` keeps stays, whichever came first.
    await this.prisma.db.$executeRaw`
      INSERT INTO "LocationFix" AS kept SELECT * FROM json_populate_recordset(NULL::"LocationFix", ${JSON.stringify(rows)}::text::json)
      ON CONFLICT ("tripId", at) DO UPDATE
      SET (lat, lng, "speedKmh", heading) = (excluded.lat, excluded.lng, excluded."speedKmh", excluded.heading)
      WHERE (excluded.lat, excluded.lng, coalesce(excluded."speedKmh", -1), coalesce(excluded.heading, -1))
        < (kept.lat, kept.lng, coalesce(kept."speedKmh", -1), coalesce(kept.heading, -1))`;
  }

  private async addProgress(reports: Report[]): Promise<void> {
    await this.prisma.db.tripProgress.createMany({
      data: reports.map(({ tripId }) => ({ tripId, state: asJson(freshMemory), stretchS: [] })),
      skipDuplicates: true,
    });
  }

  private async move(trip: TripRow, fixes: Fix[]): Promise<object> {
    const memory = trip.memory ?? freshMemory;
    const course = {
      ...(await this.courses.getRun(trip)),
      id: trip.id,
      stretchS: trip.stretchS ?? [],
      dwellS: trip.dwellS ?? [],
      delayS: trip.delayS,
    };
    // Another vehicle is somewhere else, which is not a jump.
    const recent = memory.driverId === trip.driverId ? memory.recent : [];
    const tracked = track(course, { ...memory, recent }, fixes);
    // Only a new line, or a bus that follows another, learns on the way and pays for the query.
    const { stretchS, dwellS, canLearnMore } =
      memory.canLearnMore && tracked.state.progress.nextOrder > memory.progress.nextOrder
        ? await this.courses.learn(trip.id)
        : { ...course, canLearnMore: memory.canLearnMore };
    const state: Memory = {
      ...tracked.state,
      canLearnMore,
      driverId: trip.driverId,
      announced: await this.alerts.announce(trip, tracked, memory.announced),
    };
    if (tracked.update) this.realtime.emit(locationEvent, watchersOf(trip), tracked.update);
    return { ...tracked.update, tripId: trip.id, state, stretchS, dwellS };
  }

  private async storeProgress(moved: object[]): Promise<void> {
    if (moved.length === 0) return;
    await this.prisma.db.$executeRaw`
      WITH moved AS (SELECT * FROM json_populate_recordset(NULL::"TripProgress", ${JSON.stringify(moved)}::text::json)),
      unmoved AS (
        UPDATE "TripProgress" progress SET state = moved.state FROM moved WHERE moved."tripId" = progress."tripId" AND moved.at IS NULL
      )
      UPDATE "TripProgress" progress SET (state, at, lat, lng, "speedKmh", heading, "nextOrder", "atStop", "lateS", "offRoute", "etaS", "stretchS", "dwellS") =
        (moved.state, moved.at, moved.lat, moved.lng, moved."speedKmh", moved.heading, moved."nextOrder", moved."atStop", moved."lateS", moved."offRoute", moved."etaS", moved."stretchS", moved."dwellS")
      FROM moved WHERE moved."tripId" = progress."tripId" AND moved.at IS NOT NULL`;
  }
}
