import {
  type CarShareGroupView,
  type CompanyCarShare,
  type MyCarShare,
  type PageQuery,
  pageWindow,
  shownName,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { byId } from '../common/collections';
import type { CarShareGroup, CarShareProfile } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { isRunning } from './carshare-matcher';
import { employerOf } from './carshare.service';
import { estimateSaving, exampleKmPiastres } from './saving';

type GroupRow = CarShareGroup & { members: CarShareProfile[] };

const withMembers = { members: { orderBy: { savedAt: 'asc' } } } as const;

/** Shows first names and times. A home is shown only to the person who lives there. */
@Injectable()
export class CarShareReader {
  constructor(private readonly prisma: PrismaService) {}

  async mine(actor: Actor): Promise<MyCarShare> {
    const { db } = this.prisma;
    const companyId = employerOf(actor);
    if (!companyId) return { offices: [], profile: null, group: null };
    const offices = await db.site.findMany({
      where: { companyId },
      select: { id: true, name: true },
      orderBy: { name: 'asc' },
    });
    const row = await db.carShareProfile.findUnique({
      where: { userId: actor.id, companyId },
      include: { group: { include: withMembers } },
    });
    if (!row) return { offices, profile: null, group: null };
    const { lat, lng, homeLabel: label, officeId, arriveTime, leaveTime, canDrive, group } = row;
    const shown = group && isRunning(group) ? await this.views(companyId, [group], actor.id) : [];
    return {
      offices,
      profile: { home: { lat, lng, label }, officeId, arriveTime, leaveTime, canDrive },
      group: shown[0] ?? null,
    };
  }

  async listGroups(companyId: string, query: PageQuery): Promise<CompanyCarShare> {
    const { db } = this.prisma;
    const where = { companyId, members: { some: {} } };
    const groups = await db.carShareGroup.findMany({
      where,
      include: withMembers,
      orderBy: [{ createdAt: 'desc' }, { id: 'asc' }],
      ...pageWindow(query),
    });
    const ownRate = await this.findRate(companyId);
    return {
      items: await this.views(companyId, groups),
      total: await db.carShareGroup.count({ where }),
      unmatched: await db.carShareProfile.count({ where: { companyId, groupId: null } }),
      kmPiastres: ownRate ?? exampleKmPiastres,
      exampleRate: ownRate === null,
    };
  }

  private async findRate(companyId: string): Promise<number | null> {
    const rate = await this.prisma.db.carShareRate.findUnique({ where: { companyId } });
    return rate?.kmPiastres ?? null;
  }

  private async views(
    companyId: string,
    groups: GroupRow[],
    viewerId?: string,
  ): Promise<CarShareGroupView[]> {
    const { db } = this.prisma;
    const ids = groups.flatMap(({ members }) => members.map(({ userId }) => userId));
    const people = await db.user.findMany({ where: { id: { in: ids } } });
    const names = new Map(people.map((person) => [person.id, shownName(person)]));
    const nameOf = (id: string): string => names.get(id) ?? '';
    const offices = byId(await db.site.findMany({ where: { companyId } }));
    const rate = await this.findRate(companyId);
    const vehicleOf = ({ plate, model, driverId }: GroupRow): CarShareGroupView['vehicle'] => {
      if (plate) return { kind: 'company', plate, model };
      return driverId ? { kind: 'member', ownerName: nameOf(driverId) } : null;
    };
    return groups.map((group) => ({
      id: group.id,
      officeName: offices.get(group.members[0].officeId)?.name ?? '',
      members: group.members.map(({ userId, arriveTime, leaveTime }) => ({
        name: nameOf(userId),
        arriveTime,
        leaveTime,
        isMe: userId === viewerId,
      })),
      vehicle: vehicleOf(group),
      saving: estimateSaving(group, rate),
    }));
  }
}
