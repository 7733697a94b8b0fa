import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { pathFromJson } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';
import { withStops } from '../trips/trip-rows';
import { learnStretchS } from './eta';
import { RouteShape } from './route-shape';

export interface TimedShape {
  shape: RouteShape;
  offsetsS: number[];
}

const pastTripsUsed = 9;

/** What the tracker needs to know of a trip's road. A stored route never changes, so it is cached. */
@Injectable()
export class TripCourses {
  private readonly shapes = new LRUCache<string, TimedShape>({ max: 10_000 });

  constructor(private readonly prisma: PrismaService) {}

  async getShape({ id, routeId }: { id: string; routeId: string }): Promise<TimedShape> {
    const cached = this.shapes.get(routeId);
    if (cached) return cached;
    const { route, stops, plannedStartAt } = await this.prisma.db.trip.findUniqueOrThrow({
      where: { id },
      include: { ...withStops, route: true },
    });
    const timed = {
      shape: new RouteShape(
        pathFromJson(route.path),
        stops.map(({ lat, lng }) => ({ lat, lng })),
      ),
      offsetsS: stops.map(({ plannedAt }) => (+plannedAt - +plannedStartAt) / 1000),
    };
    this.shapes.set(route.id, timed);
    return timed;
  }

  /** Each stretch's usual time, from the latest runs of the same departure on the same road. */
  async learnStretches(tripId: string): Promise<number[]> {
    const trip = await this.prisma.db.trip.findUniqueOrThrow({ where: { id: tripId } });
    const { offsetsS } = await this.getShape(trip);
    const { lineId, departureId, routeId } = trip;
    const past = !lineId
      ? []
      : await this.prisma.db.trip.findMany({
          where: { lineId, departureId, routeId, state: 'completed' },
          select: withStops,
          orderBy: { serviceDate: 'desc' },
          take: pastTripsUsed,
        });
    return offsetsS.map((offsetS, order) => {
      if (order === 0) return 0;
      const pastS = past.flatMap(({ stops }) => {
        // A bus waits at its first stop for its time, which is no part of the stretch.
        const [from, to] = [
          order === 1 ? stops[0].departedAt : stops[order - 1].arrivedAt,
          stops[order].arrivedAt,
        ];
        return from && to && to > from ? (+to - +from) / 1000 : [];
      });
      return Math.round(learnStretchS(offsetS - offsetsS[order - 1], pastS));
    });
  }
}
