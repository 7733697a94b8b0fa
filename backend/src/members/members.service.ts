import {
  type Membership,
  type ServiceDate,
  type SkipDto,
  cairoDate,
  shownName,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { orNotFound } from '../common/api-error';
import { idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { LineMember } from '../generated/prisma/client';
import { lastingRoute } from '../lines/dated-routes';
import { requireOrdered } from '../lines/departures.service';
import { LineParties } from '../lines/line-parties';
import { type LineWithWays, withWays } from '../lines/line-rows';
import { livePlaces } from '../lines/places-taken';
import { companyRiderRemoved } from '../organisations/organisation-events';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted, userRenamed } from '../users/user-events';
import { UsersService } from '../users/users.service';
import { chooseStops, firstDateOf, toMembership } from './member-rows';
import { Places } from './places';

/** What riders and guardians do with their own places. */
@Injectable()
export class MembersService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly users: UsersService,
    private readonly parties: LineParties,
    private readonly places: Places,
  ) {}

  onModuleInit(): void {
    this.events.on(userRenamed, async ({ userId }) => {
      await this.places.update(await this.places.list({ userId, childId: null }), {
        name: shownName(await this.users.get(userId)),
      });
    });
    this.events.on(companyRiderRemoved, async ({ userId, companyId }) => {
      const places = await this.places.list({ userId, childId: null, line: { companyId } });
      await this.places.end(places, 'removed', 'placeEnded');
    });
    this.events.on(accountDeleted, ({ userId }) => this.erase({ userId }));
  }

  async listMine(userId: string, id?: string): Promise<Membership[]> {
    const { today } = this.places;
    const members = await this.prisma.db.lineMember.findMany({
      where: { id, userId, ...livePlaces(today) },
      include: {
        line: { include: withWays },
        skips: { where: { toDate: { gte: today } }, orderBy: { fromDate: 'asc' } },
      },
      orderBy: [{ validFrom: 'asc' }, { seq: 'asc' }],
    });
    const names = await this.parties.name(members.map(({ line }) => line));
    return members.map((member) => toMembership(member, names, today));
  }

  changeStop(userId: string, id: string, stopId: string): Promise<void> {
    return this.withOwn(userId, id, (member, line) => {
      const route = lastingRoute(line, firstDateOf(member, this.places.today));
      return this.places.update([member], { ...chooseStops(route, stopId), walkM: null });
    });
  }

  skip(userId: string, id: string, { fromDate, toDate, direction }: SkipDto): Promise<void> {
    requireOrdered(fromDate, toDate);
    return this.withOwn(userId, id, async (member) => {
      const skip = {
        fromDate: toDbDate(fromDate),
        toDate: toDbDate(toDate),
        direction: direction ?? null,
      };
      const { memberSkip } = this.prisma.db;
      const parts = await this.places.listParts(member);
      await memberSkip.deleteMany({ where: { ...skip, memberId: { in: idsOf(parts) } } });
      await memberSkip.createMany({ data: parts.map((part) => ({ ...skip, memberId: part.id })) });
      await this.places.announce(parts);
    });
  }

  /** Returns the dates on which the seat has been taken meanwhile. */
  unskip(userId: string, id: string, skipId: string): Promise<ServiceDate[]> {
    return this.withOwn(userId, id, async (member) => {
      const { memberSkip } = this.prisma.db;
      const parts = await this.places.listParts(member);
      const memberId = { in: idsOf(parts) };
      const { fromDate, toDate, direction } = await memberSkip.delete({
        where: { id: skipId, memberId: id },
      });
      await memberSkip.deleteMany({ where: { memberId, fromDate, toDate, direction } });
      await this.places.announce(parts);
      const waiting = await this.prisma.db.seat.findMany({
        where: { memberId, state: 'waiting' },
        orderBy: { boardAt: 'asc' },
      });
      return [...new Set(waiting.map(({ boardAt }) => cairoDate(boardAt)))];
    });
  }

  leave(userId: string, id: string): Promise<void> {
    return this.withOwn(userId, id, async (member) =>
      this.places.end(await this.places.listParts(member), 'left'),
    );
  }

  /**
   * Ends the places of a person or a child, and leaves their past trips anonymous.
   * A roster row's place is the company's, and stays without the account.
   */
  async erase(who: { userId: string } | { childId: string }): Promise<void> {
    const { db } = this.prisma;
    const nobody = { userId: null, childId: null };
    const joined = { ...who, staffId: null };
    await db.memberSkip.deleteMany({ where: { member: who } });
    await this.places.end(await this.places.list(joined), 'left');
    await this.places.update(await this.places.list(who), nobody);
    await db.lineMember.updateMany({ where: joined, data: { ...nobody, name: '', walkM: null } });
    await db.lineMember.updateMany({ where: who, data: nobody });
  }

  private withOwn<Result>(
    userId: string,
    id: string,
    work: (member: LineMember, line: LineWithWays) => Promise<Result>,
  ): Promise<Result> {
    return this.prisma.transaction(async () => {
      const member = orNotFound((await this.places.list({ id, userId }))[0]);
      return work(member, await this.places.lockLine(member.lineId));
    });
  }
}
