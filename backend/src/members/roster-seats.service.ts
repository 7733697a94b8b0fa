import type { ServiceDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { distinct } from '../common/collections';
import type { LineMember } from '../generated/prisma/client';
import { withWays } from '../lines/line-rows';
import { countPlaces } from '../lines/places-taken';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { runAtOnce } from './joining.service';
import { Places } from './places';

export interface Placement {
  staffId: string;
  /** The first name, which drivers see. */
  name: string;
  /** With `childId`, the guardian. */
  userId?: string | null;
  childId?: string | null;
  lineId: string;
  stopId: string;
  homeStopId?: string | null;
  walkM?: number | null;
  /** Rides one week in this many, counted from the week that the place starts in. */
  everyWeeks?: number;
  /** Starts later than the rest, as a rotating crew's second week does. */
  fromDate?: ServiceDate;
  toDate?: ServiceDate | null;
}

/** The places of roster rows, which have a seat with or without an account. */
@Injectable()
export class RosterSeats {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly places: Places,
  ) {}

  /** Adds or moves people from a date. Their other places end the day before. */
  place(placements: Placement[], fromDate: ServiceDate): Promise<void> {
    return this.prisma.transaction(async () => {
      const before = await this.places.list({
        staffId: { in: distinct(placements.map(({ staffId }) => staffId)) },
      });
      await this.places.endFrom(before, fromDate);
      const members = await this.prisma.db.lineMember.createManyAndReturn({
        data: placements.map(({ fromDate: ownStart, toDate, walkM, ...placement }) => ({
          ...placement,
          walkM: typeof walkM === 'number' ? Math.round(walkM) : null,
          state: 'active' as const,
          validFrom: toDbDate(ownStart ?? fromDate),
          validTo: toDate ? toDbDate(toDate) : null,
          joinedAt: this.clock.now(),
        })),
      });
      await this.carrySkips(before, members);
      await this.endJoinedTwins(members);
      for (const lineId of distinct(members.map((member) => member.lineId)))
        await this.makeRoom(lineId);
      await this.places.announce(members, 'placeGiven');
    });
  }

  /** Without a date they lose their seats and their access at once. */
  end(staffIds: string[], fromDate?: ServiceDate): Promise<void> {
    return this.prisma.transaction(async () => {
      const members = await this.places.list({ staffId: { in: staffIds } });
      if (fromDate && fromDate > this.clock.today()) return this.places.endFrom(members, fromDate);
      await this.places.end(members, 'removed', 'placeEnded');
    });
  }

  link(
    staffId: string,
    { userId, childId = null }: { userId: string; childId?: string | null },
  ): Promise<void> {
    return this.prisma.transaction(async () => {
      const members = await this.places.list({ staffId });
      await this.endJoinedTwins(members.map((member) => ({ ...member, userId, childId })));
      await this.places.update(members, { userId, childId }, 'placeGiven');
    });
  }

  unlink(staffId: string): Promise<void> {
    return this.prisma.transaction(async () =>
      this.places.update(await this.places.list({ staffId }), { userId: null, childId: null }),
    );
  }

  /** A plan counts only the roster, so the latest to join by code wait if the line is now too full. */
  private async makeRoom(lineId: string): Promise<void> {
    const joined = await this.places.list({ lineId, staffId: null, state: 'active' });
    if (joined.length === 0) return;
    const { seats } = await this.places.lockLine(lineId);
    const excess = (await countPlaces(this.prisma.db, lineId, this.places.today)) - seats;
    if (excess > 0)
      await this.places.update(joined.slice(-excess), { state: 'waitlisted' }, 'placeWaitlisted');
  }

  /** Leave that someone has announced still holds on their new line. */
  private async carrySkips(before: LineMember[], after: LineMember[]): Promise<void> {
    const { memberSkip } = this.prisma.db;
    const skips = await memberSkip.findMany({
      where: { memberId: { in: before.map(({ id }) => id) }, toDate: { gte: this.places.today } },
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

  /** One person never holds both a roster seat and a seat joined by code for the same hours. */
  private async endJoinedTwins(members: LineMember[]): Promise<void> {
    const joined = await this.places.list({
      staffId: null,
      userId: { in: distinct(members.map(({ userId }) => userId)) },
    });
    if (joined.length === 0) return;
    const lines = await this.prisma.db.line.findMany({
      where: { id: { in: distinct([...joined, ...members].map(({ lineId }) => lineId)) } },
      include: withWays,
    });
    const lineOf = ({ lineId }: LineMember): (typeof lines)[number] =>
      lines.find(({ id }) => id === lineId) as (typeof lines)[number];
    for (const twin of joined) {
      const roster = members.find(
        (member) =>
          member.userId === twin.userId &&
          member.childId === twin.childId &&
          runAtOnce(lineOf(member), lineOf(twin)),
      );
      if (roster) await this.places.endFrom([twin], fromDbDate(roster.validFrom));
    }
  }
}
