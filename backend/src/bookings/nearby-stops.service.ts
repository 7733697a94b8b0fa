import { type CityName, type LatLng, straightM } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { Clock } from '../common/clock';
import { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { walkS } from './offer-ranking';
import { type Rider, mayBook } from './passage-sql';
import type { StopPair } from './passages.service';

export interface WalkablePair extends StopPair {
  walkToM: number;
  walkFromM: number;
}

export interface Ends {
  city: CityName;
  from: LatLng;
  to: LatLng;
}

export interface Reach {
  walkM: number;
  /** Bounds the work where hundreds of lines meet. Those nearest to the two ends are kept. */
  mostPairs: number;
}

type PairRow = StopPair & { board: LatLng; alight: LatLng; rideS: number };

const metresPerDegree = 111_195;
/** The next best pairs of stops on a line may have a seat when the best has none. */
const pairsPerLine = 3;

function around(alias: string, { lat, lng }: LatLng, radiusM: number): Prisma.Sql {
  const latSpan = radiusM / metresPerDegree;
  const lngSpan = latSpan / Math.cos((lat * Math.PI) / 180);
  const stop = Prisma.raw(alias);
  return Prisma.sql`${stop}."removedAt" IS NULL
    AND ${stop}.lat BETWEEN ${lat - latSpan} AND ${lat + latSpan}
    AND ${stop}.lng BETWEEN ${lng - lngSpan} AND ${lng + lngSpan}`;
}

@Injectable()
export class NearbyStops {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly cities: CitiesService,
  ) {}

  /** Stops of one line, in riding order, within a walk along streets of each end. Quickest first. */
  async listPairs(
    rider: Rider,
    { city, from, to }: Ends,
    { walkM: limitM, mostPairs }: Reach,
  ): Promise<WalkablePair[]> {
    const inBoxes = await this.prisma.db.$queryRaw<PairRow[]>`
      SELECT a."lineId", a.id AS "fromStopId", b.id AS "toStopId", b."offsetS" - a."offsetS" AS "rideS",
        json_build_object('lat', a.lat, 'lng', a.lng) AS board, json_build_object('lat', b.lat, 'lng', b.lng) AS alight
      FROM "Stop" a JOIN "Stop" b ON b."lineId" = a."lineId" AND b.direction = a.direction AND b."order" > a."order"
      JOIN "Line" l ON l.id = a."lineId" AND l.status = 'active'
        AND ${mayBook(rider, Prisma.sql`${this.clock.today()}::date`)}
      WHERE ${around('a', from, limitM)} AND ${around('b', to, limitM)}
      ORDER BY (point(a.lat, a.lng) <-> point(${from.lat}, ${from.lng}))
        + (point(b.lat, b.lng) <-> point(${to.lat}, ${to.lng}))
      LIMIT ${mostPairs}`;
    const rows = inBoxes.filter(
      ({ board, alight }) => straightM(from, board) <= limitM && straightM(to, alight) <= limitM,
    );
    if (rows.length === 0) return [];

    const map = this.cities.get(city);
    const walksTo = map.walk(
      from,
      rows.map(({ board }) => board),
      limitM,
    );
    const walksFrom = map.walk(
      to,
      rows.map(({ alight }) => alight),
      limitM,
    );
    const kept = new Map<string, number>();
    return rows
      .flatMap(({ lineId, fromStopId, toStopId, rideS }, index) => {
        const [toM, fromM] = [walksTo[index], walksFrom[index]];
        if (toM === null || fromM === null) return [];
        const pair = {
          lineId,
          fromStopId,
          toStopId,
          walkToM: Math.round(toM),
          walkFromM: Math.round(fromM),
        };
        return { pair, totalS: rideS + walkS(toM + fromM) };
      })
      .sort((a, b) => a.totalS - b.totalS)
      .map(({ pair }) => pair)
      .filter(({ lineId }) => {
        const count = (kept.get(lineId) ?? 0) + 1;
        kept.set(lineId, count);
        return count <= pairsPerLine;
      });
  }
}
