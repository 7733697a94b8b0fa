import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { byId, idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { Prisma, Trip, TripCancelCause } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { tripsCancelled, tripsCreated, tripsReplanned } from './trip-events';
import { TripNews } from './trip-news';
import { type Course, planOf } from './trip-rows';

export interface Timed {
  course: Course;
  startAt: Date;
}

export interface NewTrip extends Timed {
  fields: Omit<Prisma.TripCreateManyInput, keyof ReturnType<typeof planOf>>;
}

/** Writes trips in bulk, each with its own copy of the stops. Call it inside a transaction. */
@Injectable()
export class TripStore {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly news: TripNews,
  ) {}

  /** Holds trips until the transaction ends, always in one order. */
  async hold(ids: string[]): Promise<void> {
    await this.prisma.db
      .$executeRaw`SELECT FROM "Trip" WHERE id = ANY(${ids}::uuid[]) ORDER BY id FOR NO KEY UPDATE`;
  }

  /** Holds trips, and then reads them. */
  async lock(ids: string[]): Promise<Trip[]> {
    await this.hold(ids);
    return this.prisma.db.trip.findMany({
      where: { id: { in: ids } },
      orderBy: { plannedStartAt: 'asc' },
    });
  }

  async create(drafts: NewTrip[]): Promise<Trip[]> {
    if (drafts.length === 0) return [];
    const trips = drafts.map((draft) => ({ ...draft, id: randomUUID() }));
    await this.storeRoutes(trips);
    const created = await this.prisma.db.trip.createManyAndReturn({
      data: trips.map(({ id, fields, course, startAt }) => ({
        ...fields,
        ...planOf(course, startAt),
        id,
      })),
    });
    await this.storeStops(trips);
    await this.events.emit(tripsCreated, { tripIds: idsOf(trips) });
    await this.news.refresh(created);
    return created;
  }

  /** Gives trips that have not started other stops or times. */
  async replan(trips: (Timed & { id: string })[]): Promise<void> {
    if (trips.length === 0) return;
    const { db } = this.prisma;
    const where = { tripId: { in: idsOf(trips) } };
    const before = await db.$queryRaw<{ tripId: string; before: string[] }[]>`
      SELECT "tripId", array_agg("stopId"::text ORDER BY "order") AS before FROM "TripStop"
      WHERE "tripId" = ANY(${idsOf(trips)}::uuid[]) GROUP BY "tripId"`;
    await this.storeRoutes(trips);
    for (const { id, course, startAt } of trips)
      await db.trip.update({ where: { id }, data: planOf(course, startAt) });
    await db.tripStop.deleteMany({ where });
    await this.storeStops(trips);
    await this.events.emit(tripsReplanned, { trips: before });
  }

  async cancel(ids: string[], cancelCause: TripCancelCause, note: string | null): Promise<void> {
    if (ids.length === 0) return;
    const trips = await this.prisma.db.trip.updateManyAndReturn({
      where: { id: { in: ids }, state: 'scheduled' },
      data: { state: 'cancelled', cancelCause, note },
    });
    await this.news.tellRiders(trips, 'tripCancelled', { several: 'tripsCancelled' });
    await this.events.emit(tripsCancelled, { tripIds: idsOf(trips) });
    await this.news.refresh(trips, { accessChanged: true });
  }

  /** Refuses if one of these trips shares its driver or vehicle with another at the same time. */
  async requireFreeCrew(ids: string[]): Promise<void> {
    const [clash] = await this.listClashes(ids);
    if (clash) throw new ApiError('crewBusy', { trip: clash.otherName });
  }

  /** For a change that has to go through anyway: its clashes go to the dispatcher. */
  async flagClashes(trips: Trip[]): Promise<void> {
    const known = byId(trips);
    for (const { id, otherName } of await this.listClashes(idsOf(trips))) {
      await this.news.raise(known.get(id) as Trip, { kind: 'doubleBooked', detail: otherName });
    }
  }

  private async listClashes(ids: string[]): Promise<{ id: string; otherName: string }[]> {
    if (ids.length === 0) return [];
    const { db } = this.prisma;
    // Two changes for one partner take turns, so that each sees the other's trips.
    const partners = await db.trip.groupBy({
      by: ['partnerId'],
      where: { id: { in: ids } },
      orderBy: { partnerId: 'asc' },
    });
    for (const { partnerId } of partners) await this.prisma.lock(`crews:${partnerId}`);
    return db.$queryRaw`
      SELECT DISTINCT ON (trip.id) trip.id, other.name AS "otherName"
      FROM "Trip" trip JOIN "Trip" other
        ON (other."driverId" = trip."driverId" OR other."vehicleId" = trip."vehicleId")
        AND other."plannedStartAt" > trip."plannedStartAt" - interval '1 day'
        AND other."plannedStartAt" < trip."plannedEndAt" + make_interval(secs => trip."delayS" - other."delayS")
        AND trip."plannedStartAt" < other."plannedEndAt" + make_interval(secs => other."delayS" - trip."delayS")
      WHERE trip.id = ANY(${ids}::uuid[]) AND other.id <> trip.id
        AND trip.state IN ('scheduled', 'started') AND other.state IN ('scheduled', 'started')`;
  }

  private async storeRoutes(trips: Timed[]): Promise<void> {
    const routes = new Map(trips.map(({ course }) => [course.routeId, course.path]));
    await this.prisma.db.tripRoute.createMany({
      data: [...routes].map(([id, path]) => ({ id, path })),
      skipDuplicates: true,
    });
  }

  private async storeStops(trips: (Timed & { id: string })[]): Promise<void> {
    const rows = trips.flatMap(({ id: tripId, course, startAt }) =>
      course.stops.map(({ id: stopId, name, lat, lng, alongM, offsetS }, order) => ({
        tripId,
        order,
        stopId,
        lat,
        lng,
        nameAr: name.ar,
        nameEn: name.en,
        alongM: Math.round(alongM),
        plannedAt: new Date(startAt.getTime() + Math.round(offsetS) * 1000),
        skipped: false,
      })),
    );
    // One parameter for all rows: several times faster than createMany for a fortnight of trips.
    await this.prisma.db
      .$executeRaw`INSERT INTO "TripStop" SELECT * FROM json_populate_recordset(NULL::"TripStop", ${JSON.stringify(rows)}::text::json)`;
  }
}
