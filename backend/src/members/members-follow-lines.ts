import type { ServiceDate } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { byId } from '../common/collections';
import { Events } from '../common/events';
import type { Stop } from '../generated/prisma/client';
import { lineEnding, linesChanged, stopsMoved } from '../lines/line-events';
import { stopsOf } from '../lines/line-rows';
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
    this.events.on(stopsMoved, ({ lineId, stopIds }) => this.reseat(lineId, stopIds));
    this.events.on(lineEnding, ({ lineId, fromDate, successorId }) =>
      this.wind(lineId, fromDate, successorId),
    );
  }

  private async loadStops(lineId: string): Promise<Map<string, Stop>> {
    return byId(await this.prisma.db.stop.findMany({ where: { lineId } }));
  }

  /** Whoever's stop moved or went gets the nearest one, and is told. */
  private async reseat(lineId: string, movedIds: string[]): Promise<void> {
    const [line, stops] = [await this.places.lockLine(lineId), await this.loadStops(lineId)];
    const siteId = stopsOf(line, 'toSite').at(-1)?.id;
    for (const member of await this.places.list({ lineId })) {
      const isAffected =
        member.stopId === siteId ||
        !member.homeStopId ||
        [member.stopId, member.homeStopId].some((id) => movedIds.includes(id));
      if (isAffected)
        await this.places.update(
          [member],
          { ...stopsNear(line, stops.get(member.stopId) as Stop), walkM: null },
          'stopChanged',
        );
    }
  }

  /** Those who joined by code move to the line that takes over. The roster seats its own people. */
  private async wind(lineId: string, fromDate: ServiceDate, successorId?: string): Promise<void> {
    const members = await this.places.list({ lineId });
    await this.places.endFrom(members, fromDate);
    const joined = members.filter(({ staffId }) => !staffId);
    if (!successorId) return this.places.announce(joined, 'placeEnded');

    const { lineMember } = this.prisma.db;
    const [successor, stops] = [
      await this.places.lockLine(successorId),
      await this.loadStops(lineId),
    ];
    const barred = await lineMember.findMany({
      where: { lineId, state: { in: ['removed', 'declined'] } },
    });
    const moved = await lineMember.createManyAndReturn({
      data: [...joined, ...barred].map(({ state, userId, childId, name, joinedAt, stopId }) => ({
        state,
        userId,
        childId,
        name,
        joinedAt,
        ...stopsNear(successor, stops.get(stopId) as Stop),
        lineId: successorId,
        validFrom: toDbDate(fromDate),
      })),
    });
    await this.places.announce(
      moved.filter(({ state }) => state === 'active'),
      'stopChanged',
    );
  }
}
