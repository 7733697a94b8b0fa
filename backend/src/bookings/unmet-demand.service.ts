import {
  type LatLng,
  type UnmetDemandQuery,
  type UnmetDemandView,
  addServiceDays,
  cairoDate,
  cairoMinute,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { CitiesService } from '../cities/cities.service';
import { Clock } from '../common/clock';
import { Prisma } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import type { Ends } from './nearby-stops.service';

/** About a kilometre: fine enough to draw a line by, too coarse to show anyone's home. */
const onGrid = (degrees: number): number => Math.round(degrees * 100) / 100;

interface DemandRow {
  from: LatLng;
  to: LatLng;
  searches: number;
  peakHour: number;
}

@Injectable()
export class UnmetDemand {
  /** Someone who refreshes or tries other hours is one journey. Kept in memory, so no row names them. */
  private readonly counted = new LRUCache<string, true>({ max: 50_000 });

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly cities: CitiesService,
  ) {}

  async record(userId: string, { city, from, to }: Ends, wantedAt: Date): Promise<void> {
    const date = cairoDate(wantedAt);
    const cells = [from.lat, from.lng, to.lat, to.lng].map(onGrid);
    const key = [userId, date, ...cells].join();
    if (this.counted.has(key)) return;
    this.counted.set(key, true);
    await this.prisma.db.$executeRaw`
      INSERT INTO "UnmetDemand" (city, date, hour, "fromLat", "fromLng", "toLat", "toLng", searches)
      VALUES (${city}::"City", ${date}::date, ${Math.floor(cairoMinute(wantedAt) / 60)}, ${Prisma.join(cells)}, 1)
      ON CONFLICT ON CONSTRAINT "UnmetDemand_pkey" DO UPDATE SET searches = "UnmetDemand".searches + 1`;
  }

  /** The hundred journeys most asked for. */
  async list({ city, days }: UnmetDemandQuery): Promise<UnmetDemandView[]> {
    const rows = await this.prisma.db.$queryRaw<DemandRow[]>`
      SELECT json_build_object('lat', "fromLat", 'lng', "fromLng") AS from,
        json_build_object('lat', "toLat", 'lng', "toLng") AS to,
        sum(searches)::int AS searches, (array_agg(hour ORDER BY searches DESC, hour))[1] AS "peakHour"
      FROM (
        SELECT "fromLat", "fromLng", "toLat", "toLng", hour, sum(searches) AS searches FROM "UnmetDemand"
        WHERE city = ${city}::"City" AND date > ${addServiceDays(this.clock.today(), -days)}::date
        GROUP BY 1, 2, 3, 4, 5
      ) hourly
      GROUP BY "fromLat", "fromLng", "toLat", "toLng" ORDER BY 3 DESC, "fromLat", "fromLng" LIMIT 100`;
    const map = this.cities.get(city);
    const named = (point: LatLng): UnmetDemandView['from'] => ({
      ...point,
      name: map.describe(point),
    });
    return rows.map((row) => ({ ...row, from: named(row.from), to: named(row.to) }));
  }
}
