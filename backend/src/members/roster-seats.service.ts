import type { ServiceDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { Clock } from '../common/clock';
import { distinct, groupBy } from '../common/collections';
import type { LineMember } from '../generated/prisma/client';
import { withWays } from '../lines/line-rows';
import { countPlaces, stillValid } from '../lines/places-taken';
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
  approximate?: boolean;
  /** Starts later than the rest. */
  fromDate?: ServiceDate;
  /** A leaver's last day. */
  toDate?: ServiceDate | null;
}

function covers(member: LineMember, placement: Placement, fromDate: ServiceDate): boolean {
  const { lineId, stopId, homeStopId = null, toDate = null } = placement;
  return (
    member.lineId === lineId &&
    member.stopId === stopId &&
    member.homeStopId === homeStopId &&
    fromDbDate(member.validFrom) <= (placement.fromDate ?? fromDate) &&
    (member.validTo && fromDbDate(member.validTo)) === toDate
  );
}

/** The places of roster rows, which have a seat with or without an account. */
@Injectable()
export class RosterSeats {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly places: Places,
  ) {}

  /**
   * Adds or moves people from a date, and tells them. Their other places end the day before.
   * Whoever has that very place already keeps it, and hears nothing.
   */
  place(placements: Placement[], fromDate: ServiceDate): Promise<void> {
    return this.prisma.transaction(async () => {
      const { lineMember } = this.prisma.db;
      const before = await this.places.list({
        staffId: { in: placements.map(({ staffId }) => staffId) },
      });
      const held = groupBy(before, ({ staffId }) => staffId);
      const heldBy = ({ staffId }: Placement): LineMember[] => held.get(staffId) ?? [];
      const startOf = (placement: Placement): ServiceDate => placement.fromDate ?? fromDate;
      const moves: Placement[] = [];
      for (const placement of placements) {
        const same = heldBy(placement).find((member) => covers(member, placement, fromDate));
        const { walkM = null, approximate = false } = placement;
        if (!same) moves.push(placement);
        else if (same.walkM !== walkM || same.approximate !== approximate)
          await lineMember.update({ where: { id: same.id }, data: { walkM, approximate } });
      }
      for (const [date, group] of groupBy(moves, startOf))
        await this.places.endFrom(group.flatMap(heldBy), date);
      const members = await lineMember.createManyAndReturn({
        data: moves.map(({ fromDate: ownStart, toDate, ...placement }) => ({
          ...placement,
          state: 'active' as const,
          validFrom: toDbDate(ownStart ?? fromDate),
          validTo: toDate ? toDbDate(toDate) : null,
          joinedAt: this.clock.now(),
        })),
      });
      await this.places.carrySkips(before, members);
      await this.endJoinedTwins(members);
      for (const lineId of distinct(placements.map((placement) => placement.lineId)))
        await this.makeRoom(lineId, fromDate);
      for (const [isMove, group] of groupBy(members, ({ staffId }) => held.has(staffId)))
        await this.places.announce(group, isMove ? 'placeMoved' : 'placeGiven');
    });
  }

  /** Ends these people's places on lines that no longer carry them, and tells them. */
  async unseat(staffIds: string[], lineIds: string[], fromDate: ServiceDate): Promise<void> {
    const members = await this.places.list({
      staffId: { in: staffIds },
      lineId: { in: lineIds },
      ...stillValid(toDbDate(fromDate)),
    });
    await this.places.endFrom(members, fromDate);
    await this.places.announce(members, 'placeEnded');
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
  private async makeRoom(lineId: string, fromDate: ServiceDate): Promise<void> {
    const joined = await this.places.list({
      lineId,
      staffId: null,
      state: 'active',
      ...stillValid(toDbDate(fromDate)),
    });
    if (joined.length === 0) return;
    const { seats } = await this.places.lockLine(lineId);
    const excess = (await countPlaces(this.prisma.db, lineId, toDbDate(fromDate))) - seats;
    for (const member of excess > 0 ? joined.slice(-excess) : [])
      await this.places.updateFrom(member, fromDate, { state: 'waitlisted' }, 'placeWaitlisted');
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
