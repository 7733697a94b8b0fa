import { type NoticeKind, type ServiceDate, addServiceDays } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { byId, distinct, idsOf } from '../common/collections';
import type { Line, LineMember, Prisma } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { type LineWithWays, withWays } from '../lines/line-rows';
import { countPlaces, livePlaces } from '../lines/places-taken';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { StandingSeats } from '../seats/standing-seats';
import { describePlace, firstDateOf } from './member-rows';

/** What every change to members shares: seats follow, the waitlist moves up, and people are told. */
@Injectable()
export class Places {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly standing: StandingSeats,
  ) {}

  get today(): Date {
    return toDbDate(this.clock.today());
  }

  list(where: Prisma.LineMemberWhereInput): Promise<LineMember[]> {
    return this.prisma.db.lineMember.findMany({
      where: { AND: [where, livePlaces(this.today)] },
      orderBy: { seq: 'asc' },
    });
  }

  /** Locks the line too, so that its places are counted by one change at a time. */
  async lockLine(id: string): Promise<LineWithWays> {
    await this.prisma.lock(`line:${id}`);
    return this.prisma.db.line.findUniqueOrThrow({ where: { id }, include: withWays });
  }

  async hasRoom(line: Line, fromDate = this.today): Promise<boolean> {
    return (await countPlaces(this.prisma.db, line.id, fromDate)) < line.seats;
  }

  /** Changes places, and makes their seats follow. */
  async update(
    members: LineMember[],
    data: Prisma.LineMemberUncheckedUpdateManyInput,
    notice?: NoticeKind,
  ): Promise<void> {
    if (members.length === 0) return;
    const where = { id: { in: idsOf(members) } };
    await this.announce(
      await this.prisma.db.lineMember.updateManyAndReturn({ where, data }),
      notice,
    );
  }

  /** Changes a place from a date. One that is in use before then goes on as a second row. */
  async updateFrom(
    member: LineMember,
    fromDate: ServiceDate,
    data: Partial<LineMember>,
    notice: NoticeKind,
  ): Promise<void> {
    const validFrom = toDbDate(fromDate);
    if (member.state !== 'active' || validFrom <= this.today || validFrom <= member.validFrom)
      return this.update([member], data, notice);
    await this.endFrom([member], fromDate);
    const next = await this.prisma.db.lineMember.create({
      data: { ...member, ...data, validFrom, id: undefined },
    });
    await this.carrySkips([member], [next]);
    await this.announce([next], notice);
  }

  /** A place with the rows that it continues, or goes on as, on its own line. */
  listParts({ lineId, staffId, userId, childId }: LineMember): Promise<LineMember[]> {
    return this.list({ lineId, staffId, userId, childId });
  }

  /** Leave that someone has announced still holds in their next place. */
  async carrySkips(before: LineMember[], after: LineMember[]): Promise<void> {
    const { memberSkip } = this.prisma.db;
    const skips = await memberSkip.findMany({
      where: { memberId: { in: idsOf(before) }, toDate: { gte: this.today } },
      include: { member: true },
    });
    await memberSkip.createMany({
      data: skips.flatMap(({ member, fromDate, toDate, direction }) =>
        after
          .filter(({ staffId }) => staffId === member.staffId)
          .map(({ id }) => ({ memberId: id, fromDate, toDate, direction })),
      ),
    });
  }

  /** For places that have just been written. */
  async announce(members: LineMember[], notice?: NoticeKind): Promise<void> {
    if (members.length === 0) return;
    await this.standing.followMembers(idsOf(members));
    const riders = members.filter(({ userId }) => userId);
    if (!notice || riders.length === 0) return;
    const where = { id: { in: distinct(riders.map(({ lineId }) => lineId)) } };
    const lines = byId(await this.prisma.db.line.findMany({ where, include: withWays }));
    await this.inbox.notify(
      riders.map((rider) => {
        const { userId, lineId, childId, stopId } = rider;
        const line = lines.get(lineId) as LineWithWays;
        return {
          userId: userId as string,
          kind: notice,
          values: describePlace(line, stopId, firstDateOf(rider, this.today)),
          subject: childId
            ? { type: 'child', id: childId }
            : notice === 'placeEnded'
              ? undefined
              : { type: 'line', id: lineId },
        };
      }),
    );
  }

  /** Ends places at once, access included. */
  async end(
    members: LineMember[],
    state: 'left' | 'removed' | 'declined',
    notice?: NoticeKind,
  ): Promise<void> {
    await this.update(members, { state }, notice);
    await this.admitWaiting(members.map(({ lineId }) => lineId));
  }

  /** Lets places run until the day before a date. */
  async endFrom(members: LineMember[], fromDate: ServiceDate): Promise<void> {
    const validTo = toDbDate(addServiceDays(fromDate, -1));
    const isUnused = (member: LineMember): boolean => member.validFrom > validTo;
    await this.update(members.filter(isUnused), { state: 'left' });
    await this.update(
      members.filter(
        (member) => !isUnused(member) && (!member.validTo || member.validTo > validTo),
      ),
      { validTo },
    );
  }

  async admitWaiting(lineIds: string[]): Promise<void> {
    for (const member of await this.list({
      lineId: { in: distinct(lineIds) },
      state: 'waitlisted',
    })) {
      const line = await this.lockLine(member.lineId);
      if (await this.hasRoom(line, toDbDate(firstDateOf(member, this.today))))
        await this.update([member], { state: 'active' }, 'placeGiven');
    }
  }
}
