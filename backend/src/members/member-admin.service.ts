import {
  type MemberListing,
  type MemberState,
  type Page,
  type PageQuery,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { type Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { byId, distinct } from '../common/collections';
import type { LineMember } from '../generated/prisma/client';
import { LineAccess, ownsLine } from '../lines/line-access';
import { namesOf } from '../lines/line-rows';
import { livePlaces } from '../lines/places-taken';
import { PrismaService } from '../prisma/prisma.service';
import { Places } from './places';

/** What a line's owner does with its members. */
@Injectable()
export class MemberAdmin {
  constructor(
    private readonly prisma: PrismaService,
    private readonly access: LineAccess,
    private readonly places: Places,
  ) {}

  /** A company sees its own staff in full. Everyone else is shown by first name. */
  async list(actor: Actor, lineId: string, query: PageQuery): Promise<Page<MemberListing>> {
    const { db } = this.prisma;
    const line = await this.access.get(
      actor,
      lineId,
      (_, seen) => ownsLine(actor, seen) || seen.offerState === 'accepted',
    );
    const where = { lineId, ...livePlaces(this.places.today) };
    const members = await db.lineMember.findMany({
      where,
      orderBy: [{ state: 'asc' }, { seq: 'asc' }],
      ...pageWindow(query),
    });
    const stops = byId(
      await db.stop.findMany({
        where: { lineId },
        select: { id: true, nameAr: true, nameEn: true },
      }),
    );
    const staffIds = ownsLine(actor, line) ? distinct(members.map(({ staffId }) => staffId)) : [];
    const staff = byId(
      await db.staffMember.findMany({
        where: { id: { in: staffIds } },
        select: { id: true, name: true },
      }),
    );
    const userIds = distinct(members.map(({ userId, childId }) => (childId ? null : userId)));
    const colleagues = byId(
      ownsLine(actor, line) && line.companyId
        ? await db.user.findMany({ where: { id: { in: userIds }, companyId: line.companyId } })
        : [],
    );
    const items = members.map((member): MemberListing => ({
      id: member.id,
      name:
        staff.get(member.staffId ?? '')?.name ??
        colleagues.get(member.userId ?? '')?.name ??
        member.name,
      state: member.state as MemberState,
      source: member.staffId ? 'roster' : 'code',
      isChild: line.kind === 'school',
      hasAccount: member.userId !== null,
      stop: namesOf(orNotFound(stops.get(member.stopId))),
      walkM: member.walkM,
      approximate: member.approximate,
      joinedAt: member.joinedAt.toISOString(),
    }));
    return { items, total: await db.lineMember.count({ where }) };
  }

  decide(actor: Actor, lineId: string, memberId: string, approve: boolean): Promise<void> {
    const label = approve
      ? { en: 'Approved a member', ar: 'قبول عضو' }
      : { en: 'Declined a member', ar: 'رفض عضو' };
    return this.access.change(
      { actor, lineId, action: 'member.decided', label, details: { memberId, approve } },
      async (line) => {
        const member = await this.get(lineId, memberId);
        if (member.state !== 'pending') throw new ApiError('conflict');
        if (!approve) return this.places.end([member], 'declined', 'placeEnded');
        if (await this.places.hasRoom(line))
          return this.places.update([member], { state: 'active' }, 'placeGiven');
        return this.places.update([member], { state: 'waitlisted' });
      },
    );
  }

  remove(actor: Actor, lineId: string, memberId: string): Promise<void> {
    const label = { en: 'Removed a member', ar: 'حذف عضو' };
    return this.access.change(
      { actor, lineId, action: 'member.removed', label, details: { memberId } },
      async () => {
        const parts = await this.places.listParts(await this.get(lineId, memberId));
        await this.places.end(parts.slice(1), 'removed');
        await this.places.end(parts.slice(0, 1), 'removed', 'placeEnded');
      },
    );
  }

  private async get(lineId: string, id: string): Promise<LineMember> {
    return orNotFound((await this.places.list({ id, lineId }))[0]);
  }
}
