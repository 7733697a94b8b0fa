import {
  type LatLng,
  type OfferDetail,
  type OfferQuery,
  type SeatOffer,
  horizonDays,
  straightM,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { minBy } from '../common/collections';
import { pathFromJson } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';
import {
  type Passage,
  cancelRulesOf,
  describeOffer,
  describeStop,
  findObstacle,
  latenessS,
} from './passage';
import type { Rider } from './passage-sql';
import { Passages } from './passages.service';
import { countStrikes, findRestrictionEnd } from './strike-rules';

function nearest<Point extends LatLng>(points: Point[], to: LatLng): Point | undefined {
  return minBy(points, (point) => straightM(point, to));
}

/** The part of a road between the points nearest to two stops. */
function cutPath(path: LatLng[], from: LatLng, to: LatLng): LatLng[] {
  const onward = path.slice(path.indexOf(nearest(path, from) ?? from));
  return onward.slice(0, onward.indexOf(nearest(onward, to) ?? to) + 1);
}

@Injectable()
export class OfferDetails {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly passages: Passages,
  ) {}

  async get(rider: Rider, query: OfferQuery): Promise<OfferDetail> {
    const { db } = this.prisma;
    const now = this.clock.now();
    const { passage, strikes } = await this.passages.get(rider, query);
    const obstacle = findObstacle(passage, now);
    if (obstacle) throw new ApiError(obstacle, { days: horizonDays });

    const { tripId, departureId, board, alight, rules } = passage;
    const between = { order: { gte: board.order, lte: alight.order } };
    const trip = await db.trip.findUniqueOrThrow({
      where: { id: tripId },
      select: { route: true, stops: { where: between, orderBy: { order: 'asc' } } },
    });
    const departure = departureId
      ? await db.departure.findUnique({ where: { id: departureId } })
      : null;
    return {
      ...describeOffer(passage, now),
      rules: cancelRulesOf(passage),
      strikes: countStrikes(strikes, rules, now),
      restrictedUntil: findRestrictionEnd(strikes, rules, now)?.toISOString() ?? null,
      waiting: await db.seat.count({ where: { tripId, state: 'waiting' } }),
      runsOn: departure?.days ?? [],
      stops: trip.stops.map((stop) => describeStop(stop, latenessS(passage, now))),
      path: cutPath(pathFromJson(trip.route.path), board, alight),
      waysBack: await this.listWaysBack(rider, passage),
    };
  }

  /** The other direction has its own kerbs, so each end takes the stop nearest to it. */
  private async listWaysBack(
    rider: Rider,
    { lineId, direction, serviceDate, board, alight }: Passage,
  ): Promise<SeatOffer[]> {
    const stops = await this.prisma.db.stop.findMany({
      where: { lineId, direction: { not: direction }, removedAt: null },
      omit: { path: true },
    });
    const [from, to] = [nearest(stops, alight), nearest(stops, board)];
    if (!from || !to) return [];
    const pair = { lineId, fromStopId: from.id, toStopId: to.id };
    const runs = await this.passages.listOpen(rider, [pair], {
      around: alight.plannedAt,
      hoursBefore: 0,
      hoursAfter: 24,
    });
    return runs
      .filter((run) => run.serviceDate === serviceDate)
      .map((run) => describeOffer(run, this.clock.now()));
  }
}
