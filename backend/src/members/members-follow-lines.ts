import type { ServiceDate } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { byId } from '../common/collections';
import { Events } from '../common/events';
import type { Stop } from '../generated/prisma/client';
import { lineEnding, linesChanged, stopsMoved } from '../lines/line-events';
import { stopsOf } from '../lines/line-rows';
import { stillValid } from '../lines/places-taken';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { stopsNear } from './member-rows';
import { Places } from './places';

/** Keeps members in step with what happens to their lines. */
@Injectable()
export class MembersFollowLines implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly places: Places,
  ) {}

  onModuleInit(): void {
    this.events.on(linesChanged, ({ lineIds }) => this.places.admitWaiting(lineIds));
    this.events.on(stopsMoved, (moved) => this.reseat(moved.lineId, moved.stopIds, moved.fromDate));
    this.events.on(lineEnding, ({ lineId, fromDate }) => this.wind(lineId, fromDate));
  }

  /** Whoever's stop moved or went gets the nearest one, and is told. */
  private async reseat(lineId: string, movedIds: string[], fromDate: ServiceDate): Promise<void> {
    const line = await this.places.lockLine(lineId);
    const stops = byId(await this.prisma.db.stop.findMany({ where: { lineId } }));
    const siteId = stopsOf(line, 'toSite').at(-1)?.id;
    const hasWayHome = stopsOf(line, 'toHome').length > 0;
    for (const member of await this.places.list({ lineId, ...stillValid(toDbDate(fromDate)) })) {
      const isAffected =
        member.stopId === siteId ||
        (hasWayHome && !member.homeStopId) ||
        [member.stopId, member.homeStopId].some((id) => id && movedIds.includes(id));
      if (!isAffected) continue;
      const nearest = { ...stopsNear(line, stops.get(member.stopId) as Stop), walkM: null };
      const notice = toDbDate(fromDate) > this.places.today ? 'placeMoved' : 'stopChanged';
      await this.places.updateFrom(member, fromDate, nearest, notice);
    }
  }

  private async wind(lineId: string, fromDate: ServiceDate): Promise<void> {
    const members = await this.places.list({ lineId, ...stillValid(toDbDate(fromDate)) });
    await this.places.endFrom(members, fromDate);
    await this.places.announce(members, 'placeEnded');
  }
}
