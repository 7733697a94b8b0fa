import {
  firstName,
  type LatLng,
  type MyRosterPlace,
  type RosterInvitation,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { byId, distinct } from '../common/collections';
import { Events } from '../common/events';
import type { Prisma, StaffMember } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { Jobs } from '../jobs/jobs.service';
import { RosterSeats } from '../members/roster-seats.service';
import { companyRequestAccepted, companyRiderRemoved } from '../organisations/organisation-events';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';
import { UsersService } from '../users/users.service';
import { homeOf, locateHome } from './locate-homes';
import { OwnSites, type FullSite } from './own-sites';
import { pinWithdrawn, pupilClaimed } from './roster-events';
import { stillThereOn } from './staff-rows';

/** Who a roster row is: invitations, links to accounts, and their ending. */
@Injectable()
export class RosterAccounts implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly inbox: InboxService,
    private readonly users: UsersService,
    private readonly cities: CitiesService,
    private readonly seats: RosterSeats,
    private readonly ownSites: OwnSites,
  ) {}

  onModuleInit(): void {
    this.jobs.define({ name: 'unlink-leavers', everyS: 60, run: () => this.unlinkLeavers() });
    this.events.on(accountDeleted, ({ userId }) => this.unlinkWhere({ userId }));
    this.events.on(companyRiderRemoved, ({ companyId, userId }) =>
      this.unlinkWhere({ companyId, userId }),
    );
    this.events.on(companyRequestAccepted, async ({ companyId, userId, staffId }) => {
      if (!staffId) return;
      const where = { id: staffId, companyId, ...stillThereOn(this.clock.today()) };
      await this.link(orNotFound(await this.prisma.db.staffMember.findFirst({ where })), userId);
    });
  }

  async listInvitations(actor: Actor): Promise<RosterInvitation[]> {
    return this.describe(await this.rowsInviting(actor.id));
  }

  async answer(actor: Actor, id: string, accepts: boolean): Promise<void> {
    const row = orNotFound(
      (await this.rowsInviting(actor.id)).find((invited) => invited.id === id),
    );
    if (accepts) await this.link(row, actor.id);
    else await this.prisma.db.staffMember.update({ where: { id }, data: { invited: false } });
  }

  async listMyPlaces(actor: Actor): Promise<MyRosterPlace[]> {
    const rows = await this.prisma.db.staffMember.findMany({ where: { userId: actor.id } });
    return (await this.describe(rows)).map((place, index) => {
      const confirmed = rows[index].pinSource === 'rider';
      return { ...place, confirmed, home: confirmed ? homeOf(rows[index]) : null };
    });
  }

  async confirmPin(actor: Actor, id: string, { lat, lng }: LatLng): Promise<void> {
    const { db } = this.prisma;
    const row = orNotFound(await db.staffMember.findFirst({ where: { id, userId: actor.id } }));
    const { city } = await db.company.findUniqueOrThrow({ where: { id: row.companyId } });
    this.cities.requireServed(city, { lat, lng });
    await db.staffMember.update({ where: { id }, data: { lat, lng, pinSource: 'rider' } });
  }

  async unlink(actor: Actor, id: string): Promise<void> {
    await this.ownSites.getPerson(actor, id);
    await this.unlinkWhere({ id });
  }

  async inviteAgain(actor: Actor, id: string): Promise<void> {
    const { site } = await this.ownSites.getPerson(actor, id);
    await this.prisma.db.staffMember.update({ where: { id }, data: { invited: true } });
    await this.announceInvitations(site);
  }

  /** Tells those who have an account already. The others find it on Home when they sign up. */
  async announceInvitations({ id: siteId, company }: FullSite): Promise<void> {
    const candidates = await this.prisma.db.$queryRaw<{ id: string }[]>`
      SELECT u.id FROM "StaffMember" s JOIN "User" u ON u.phone = s.phone
       WHERE s."siteId" = ${siteId}::uuid AND s."userId" IS NULL AND s.invited
      UNION
      SELECT u.id FROM "StaffMember" s JOIN "User" u ON u.email = s.email
       WHERE s."siteId" = ${siteId}::uuid AND s."userId" IS NULL AND s.invited`;
    for (const { id: userId } of candidates) {
      const rows = (await this.rowsInviting(userId)).filter((row) => row.siteId === siteId);
      const values = { company: company.name };
      await this.inbox.notify(
        rows.map(({ id }) => ({
          userId,
          kind: 'rosterInvited',
          values,
          onceKey: `rosterInvited:${id}`,
        })),
      );
    }
  }

  /** A pupil's seat shows to their guardian once it is tied to a Child. */
  async linkChild(staffId: string, guardianId: string, childId: string): Promise<void> {
    await this.prisma.db.staffMember.update({
      where: { id: staffId, userId: guardianId },
      data: { childId },
    });
    await this.seats.link(staffId, { userId: guardianId, childId });
  }

  unlinkChild(childId: string): Promise<void> {
    return this.unlinkWhere({ childId });
  }

  unlinkLeavers(): Promise<void> {
    return this.unlinkWhere({ leavesOn: { lte: toDbDate(this.clock.today()) } });
  }

  /** A contact on two of a company's rows invites neither, except that pupils share a guardian. */
  private async rowsInviting(userId: string): Promise<StaffMember[]> {
    const { phone, email } = await this.users.get(userId);
    const contacts = [phone && { phone }, email && { email }].filter((contact) => !!contact);
    const rows = await this.prisma.db.staffMember.findMany({
      where: { AND: [{ OR: contacts }, stillThereOn(this.clock.today())] },
      orderBy: { name: 'asc' },
      take: 100,
    });
    if (rows.length === 0) return [];
    const schools = await this.prisma.db.company.findMany({
      where: { id: { in: distinct(rows.map(({ companyId }) => companyId)) }, kind: 'school' },
    });
    const isClear = (row: StaffMember): boolean =>
      schools.some(({ id }) => id === row.companyId) ||
      rows.every((other) => other === row || other.companyId !== row.companyId);
    return rows.filter((row) => row.invited && !row.userId && isClear(row));
  }

  private link({ id, siteId, companyId, name }: StaffMember, userId: string): Promise<void> {
    return this.ownSites.exclusively(siteId, async () => {
      const { db } = this.prisma;
      const company = await db.company.findUniqueOrThrow({ where: { id: companyId } });
      const isPupil = company.kind === 'school';
      if (!isPupil && (await db.staffMember.count({ where: { companyId, userId } })) > 0) {
        throw new ApiError('rosterAlreadyLinked');
      }
      const { count } = await db.staffMember.updateMany({
        where: { id, userId: null },
        data: { userId },
      });
      if (count === 0) throw new ApiError('conflict');
      if (isPupil) {
        await this.events.emit(pupilClaimed, {
          staffId: id,
          guardianId: userId,
          name,
          school: company.name,
        });
      } else {
        await this.users.update(userId, { companyId });
        await this.seats.link(id, { userId });
      }
    });
  }

  private unlinkWhere(where: Prisma.StaffMemberWhereInput): Promise<void> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      for (const row of await db.staffMember.findMany({
        where: { AND: [where, { userId: { not: null } }] },
      })) {
        // A pin that the account set goes with it, and the row falls back on its address.
        const { city } = await db.company.findUniqueOrThrow({ where: { id: row.companyId } });
        const pin =
          row.pinSource === 'rider' &&
          locateHome(this.cities.get(city), { address: row.filePin ?? row.address });
        const { lat, lng } = await db.staffMember.update({
          where: { id: row.id },
          data: { ...pin, userId: null, childId: null, invited: false },
        });
        const home = lat === null || lng === null ? null : { lat, lng };
        if (pin)
          await this.events.emit(pinWithdrawn, { staffId: row.id, siteId: row.siteId, home });
        await this.seats.unlink(row.id);
        const user = await this.users.get(orNotFound(row.userId));
        if (user.companyId === row.companyId) await this.users.update(user.id, { companyId: null });
      }
    });
  }

  private async describe(rows: StaffMember[]): Promise<RosterInvitation[]> {
    const where = { id: { in: distinct(rows.map(({ siteId }) => siteId)) } };
    const sites = byId(await this.prisma.db.site.findMany({ where, include: { company: true } }));
    return rows.map(({ id, name, siteId }) => {
      const { company, name: siteName } = orNotFound(sites.get(siteId));
      return {
        id,
        siteName,
        companyName: company.name,
        firstName: firstName(name),
        pupil: company.kind === 'school',
      };
    });
  }
}
