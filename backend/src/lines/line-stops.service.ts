import { type Direction, directions, straightM } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { idsOf, minBy } from '../common/collections';
import type { Stop } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import type { StopDraft } from './line-draft';
import { type LineWithWays, stopsOf, toStopRow } from './line-rows';

/** With an id, a stop that the line has already. */
export type KeptStop = StopDraft & { id?: string };

export interface StoredStops {
  stopIds: Record<Direction, string[]>;
  /** The former stops that went, or moved far enough to tell their riders. */
  movedIds: string[];
}

const noticeableM = 30;

/** Gives each draft the id of the nearest stop within a distance, each id once. */
export function matchStops(stops: Stop[], drafts: StopDraft[], withinM: number): KeptStop[] {
  const free = new Set(stops);
  return drafts.map((draft) => {
    const nearest = minBy([...free], (stop) => straightM(stop, draft));
    const isSame = nearest && straightM(nearest, draft) <= withinM && free.delete(nearest);
    return isSame ? { ...draft, id: nearest.id } : draft;
  });
}

/** Rewrites a line's stops in place, so that what points at a kept stop stays as it is. */
@Injectable()
export class LineStops {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  async store(line: LineWithWays, ways: Record<Direction, KeptStop[]>): Promise<StoredStops> {
    const { stop } = this.prisma.db;
    const stored: StoredStops = { stopIds: { toSite: [], toHome: [] }, movedIds: [] };
    for (const direction of directions) {
      const now: Stop[] = [];
      for (const [order, { id, ...draft }] of ways[direction].entries()) {
        const data = { lineId: line.id, ...toStopRow(draft, direction, order) };
        now.push(await (id ? stop.update({ where: { id }, data }) : stop.create({ data })));
      }
      stored.stopIds[direction] = idsOf(now);
      for (const old of stopsOf(line, direction)) {
        const kept = now.find(({ id }) => id === old.id);
        if (!kept || straightM(old, kept) > noticeableM) stored.movedIds.push(old.id);
        if (kept) continue;
        const replacedById = minBy(now, (other) => straightM(old, other))?.id;
        await stop.update({
          where: { id: old.id },
          data: { removedAt: this.clock.now(), replacedById },
        });
      }
    }
    return stored;
  }
}
