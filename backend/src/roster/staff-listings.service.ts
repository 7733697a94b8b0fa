import { doubtfulPins, pageWindow } from '@fleet/contracts';
import type { AccountState, Page, RosterSummary, StaffQuery, StaffView } from '@fleet/contracts';
import { sumOf } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { Clock } from '../common/clock';
import { distinct, idsOf } from '../common/collections';
import type { Prisma, StaffMember } from '../generated/prisma/client';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fold } from './import/fold';
import { homeOf } from './locate-homes';
import { OwnSites } from './own-sites';
import { heldFrom, stillThereOn } from './staff-rows';

@Injectable()
export class StaffListings {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly ownSites: OwnSites,
  ) {}

  async summary(actor: Actor, siteId: string): Promise<RosterSummary> {
    await this.ownSites.get(actor, siteId);
    const groups = await this.prisma.db.staffMember.groupBy({
      by: ['shiftId', 'pinSource'],
      where: { siteId, ...stillThereOn(this.clock.today()) },
      _count: { _all: true, userId: true, leavesOn: true },
    });
    const count = (test: (group: (typeof groups)[number]) => boolean): number =>
      sumOf(groups.filter(test), ({ _count }) => _count._all);
    const rotation = await this.prisma.db.shiftRotation.findUnique({ where: { siteId } });
    return {
      people: count(() => true),
      noPin: count(({ pinSource }) => pinSource === 'none'),
      approximate: count(({ pinSource }) => pinSource === 'area' || pinSource === 'street'),
      linked: sumOf(groups, ({ _count }) => _count.userId),
      leaving: sumOf(groups, ({ _count }) => _count.leavesOn),
      byShift: Object.fromEntries(
        groups.map(({ shiftId }) => [shiftId, count((group) => group.shiftId === shiftId)]),
      ),
      rotation: rotation && {
        shiftIds: rotation.shiftIds,
        fromDate: fromDbDate(rotation.fromDate),
      },
    };
  }

  async list(actor: Actor, siteId: string, query: StaffQuery): Promise<Page<StaffView>> {
    await this.ownSites.get(actor, siteId);
    const today = this.clock.today();
    const isReview = query.filter === 'doubtful';
    const where: Prisma.StaffMemberWhereInput = {
      siteId,
      shiftId: query.shiftId ?? undefined,
      searchKey: query.search ? { contains: fold(query.search) } : undefined,
      pinSource: isReview ? { in: doubtfulPins } : undefined,
      ...(query.filter === 'left' ? { leavesOn: { lte: toDbDate(today) } } : stillThereOn(today)),
    };
    const rows = await this.prisma.db.staffMember.findMany({
      where,
      orderBy: [
        ...(isReview ? [{ pinSource: 'asc' } as const] : []),
        { name: 'asc' },
        { id: 'asc' },
      ],
      ...pageWindow(query),
    });
    return {
      items: await this.views(rows),
      total: await this.prisma.db.staffMember.count({ where }),
    };
  }

  async view(row: StaffMember): Promise<StaffView> {
    return (await this.views([row]))[0];
  }

  private async views(rows: StaffMember[]): Promise<StaffView[]> {
    if (rows.length === 0) return [];
    const { db } = this.prisma;
    const today = this.clock.today();
    const company = await db.company.findUniqueOrThrow({ where: { id: rows[0].companyId } });
    const places = await db.lineMember.findMany({
      where: { staffId: { in: idsOf(rows) }, ...heldFrom(today) },
      select: { staffId: true, line: { select: { name: true } } },
      orderBy: { validFrom: 'asc' },
    });
    const lineNames = new Map(places.map(({ staffId, line }) => [staffId, line.name]));
    const contacts = [
      { phone: { in: distinct(rows.map(({ phone }) => phone)) } },
      { email: { in: distinct(rows.map(({ email }) => email)) } },
    ];
    const alike = await db.staffMember.findMany({
      where: { companyId: company.id, AND: [{ OR: contacts }, stillThereOn(today)] },
      select: { id: true, phone: true, email: true },
    });
    const accountOf = ({ id, userId, phone, email, invited }: StaffMember): AccountState => {
      if (userId) return 'linked';
      if (!phone && !email) return 'noContact';
      const isShared = alike.some(
        (other) =>
          other.id !== id && ((phone && other.phone === phone) || (email && other.email === email)),
      );
      if (isShared && company.kind !== 'school') return 'shared';
      return invited ? 'invited' : 'declined';
    };
    return rows.map((row) => {
      const { id, staffNo, name, phone, email, address, shiftId, pinSource, fromDate, leavesOn } =
        row;
      return {
        ...{ id, staffNo, name, phone, email, address, shiftId, pinSource },
        home: homeOf(row),
        account: accountOf(row),
        fromDate: fromDate && fromDate > toDbDate(today) ? fromDbDate(fromDate) : null,
        leavesOn: leavesOn && fromDbDate(leavesOn),
        lineName: lineNames.get(id) ?? null,
      };
    });
  }
}
