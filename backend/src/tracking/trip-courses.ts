import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { idsOf } from '../common/collections';
import type { Trip } from '../generated/prisma/client';
import { pathFromJson } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';
import { withStops } from '../trips/trip-rows';
import { type Timings, learnTimings, runsRemembered, sameTrafficMs } from './eta';
import type { Run } from './progress';
import { type Itinerary, placeStops } from './road';

/** With this many earlier runs, a trip's own first stretches say little more about the rest. */
const enoughRuns = 3;

/** What the tracker needs to know of a trip's road. A stored route never changes, so it is cached. */
@Injectable()
export class TripCourses {
  private readonly itineraries = new LRUCache<string, Itinerary>({ max: 10_000 });

  constructor(private readonly prisma: PrismaService) {}

  async getRun(trip: Pick<Trip, 'id' | 'routeId' | 'plannedStartAt' | 'delayS'>): Promise<Run> {
    await this.preload([trip]);
    const itinerary = this.itineraries.get(trip.routeId) as Itinerary;
    return { ...itinerary, dueMs: +trip.plannedStartAt + trip.delayS * 1000 };
  }

  /** Each stretch's usual time: from this departure's earlier days, the buses ahead, and itself. */
  async learn(tripId: string): Promise<Timings & { canLearnMore: boolean }> {
    const trip = await this.prisma.db.trip.findUniqueOrThrow({ where: { id: tripId } });
    const { lineId, departureId, routeId, plannedStartAt } = trip;
    const past = !lineId
      ? []
      : await this.prisma.db.trip.findMany({
          where: {
            lineId,
            routeId,
            state: { in: ['started', 'completed'] },
            plannedStartAt: { lte: plannedStartAt },
            OR: [
              { departureId },
              { plannedStartAt: { gt: new Date(+plannedStartAt - sameTrafficMs) } },
            ],
          },
          select: { id: true, state: true, ...withStops },
          orderBy: { plannedStartAt: 'desc' },
          take: runsRemembered,
        });
    const runs = past.map(({ stops }) =>
      stops.map(({ arrivedAt, departedAt }) => ({
        arrivedMs: arrivedAt?.getTime(),
        departedMs: departedAt?.getTime(),
      })),
    );
    return {
      ...learnTimings((await this.getRun(trip)).stops, runs),
      canLearnMore:
        (lineId !== null && past.length <= enoughRuns) ||
        past.some(({ id, state }) => state === 'started' && id !== tripId),
    };
  }

  /** Reads the routes that are not cached yet, all at once: after a restart that is every one. */
  async preload(trips: Pick<Trip, 'id' | 'routeId'>[]): Promise<void> {
    const missing = trips.filter(({ routeId }) => !this.itineraries.has(routeId));
    if (missing.length === 0) return;
    const rows = await this.prisma.db.trip.findMany({
      where: { id: { in: idsOf(missing) } },
      select: { ...withStops, route: true, plannedStartAt: true },
    });
    for (const { route, stops, plannedStartAt } of rows) {
      const planned = stops.map(({ lat, lng, alongM, plannedAt }) => ({
        lat,
        lng,
        alongM,
        offsetS: (+plannedAt - +plannedStartAt) / 1000,
      }));
      this.itineraries.set(route.id, placeStops(pathFromJson(route.path), planned));
    }
  }
}
