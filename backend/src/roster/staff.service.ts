import { ROSTER_MAX_ROWS, parseEmail } from '@fleet/contracts';
import type { LatLng, RotationDto, ServiceDate, StaffDto } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { idsOf } from '../common/collections';
import type { StaffMember } from '../generated/prisma/client';
import { RosterSeats } from '../members/roster-seats.service';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { fold } from './import/fold';
import { locateHome } from './locate-homes';
import { OwnSites, type FullSite } from './own-sites';
import { RosterAccounts } from './roster-accounts.service';
import { dateAhead, searchKeyOf } from './staff-rows';

type Details = Pick<StaffMember, 'name' | 'address' | 'shiftId' | 'staffNo' | 'phone' | 'email'>;

/** Changes to one person at a time: joiners, movers, corrected pins and leavers. */
@Injectable()
export class StaffService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly cities: CitiesService,
    private readonly ownSites: OwnSites,
    private readonly seats: RosterSeats,
    private readonly accounts: RosterAccounts,
  ) {}

  async add(actor: Actor, siteId: string, dto: StaffDto): Promise<StaffMember> {
    const site = await this.ownSites.get(actor, siteId);
    return this.ownSites.exclusively(siteId, async () => {
      const details = await this.checked(site, dto);
      const headCount = await this.prisma.db.staffMember.count({
        where: { siteId, leavesOn: null },
      });
      if (headCount >= ROSTER_MAX_ROWS) throw new ApiError('rosterTooManyRows');
      const pin = locateHome(this.cities.get(site.company.city), details);
      const data = { ...details, ...pin, ...this.dated(dto), searchKey: searchKeyOf(details) };
      const person = await this.prisma.db.staffMember.create({
        data: { ...data, siteId, companyId: site.companyId },
      });
      await this.accounts.announceInvitations(site);
      return person;
    });
  }

  /** Their seat stays until they are given another, so that a change never strands anyone. */
  async update(actor: Actor, id: string, dto: StaffDto): Promise<StaffMember> {
    const { person, site } = await this.ownSites.getPerson(actor, id);
    return this.ownSites.exclusively(site.id, async () => {
      const details = await this.checked(site, dto, id);
      const hasMoved = fold(details.address) !== fold(person.address);
      const updated = await this.write(person, {
        ...details,
        ...(hasMoved && locateHome(this.cities.get(site.company.city), details)),
        ...((hasMoved || details.shiftId !== person.shiftId) && this.dated(dto)),
      });
      await this.accounts.announceInvitations(site);
      return updated;
    });
  }

  async setPin(actor: Actor, id: string, { lat, lng }: LatLng): Promise<StaffMember> {
    const { person, site } = await this.ownSites.getPerson(actor, id);
    this.cities.requireServed(site.company.city, { lat, lng });
    return this.write(person, { lat, lng, pinSource: 'admin' });
  }

  async leave(actor: Actor, id: string, date?: ServiceDate | null): Promise<void> {
    const { person } = await this.ownSites.getPerson(actor, id);
    const fromDate = dateAhead(date, this.clock.today());
    await this.ownSites.exclusively(person.siteId, () => this.recordLeavers([person], fromDate));
  }

  async recordLeavers(people: StaffMember[], fromDate: ServiceDate | null): Promise<void> {
    if (people.length === 0) return;
    const leavesOn = toDbDate(fromDate ?? this.clock.today());
    await this.prisma.db.staffMember.updateMany({
      where: { id: { in: idsOf(people) } },
      data: { leavesOn },
    });
    await this.seats.end(idsOf(people), fromDate ?? undefined);
    await this.accounts.unlinkLeavers();
  }

  /** A new phone or email is a new invitation. */
  write(person: StaffMember, changes: Partial<StaffMember>): Promise<StaffMember> {
    const after = { ...person, ...changes };
    const invited = after.invited || after.phone !== person.phone || after.email !== person.email;
    const data = { ...changes, invited, searchKey: searchKeyOf(after) };
    return this.prisma.db.staffMember.update({ where: { id: person.id }, data });
  }

  async setRotation(
    actor: Actor,
    siteId: string,
    { shiftIds, fromDate }: RotationDto,
  ): Promise<void> {
    const { shifts } = await this.ownSites.get(actor, siteId);
    if (shiftIds.length === 0) {
      await this.prisma.db.shiftRotation.deleteMany({ where: { siteId } });
      return;
    }
    const chosen = shifts.filter(({ id }) => shiftIds.includes(id));
    const weeks = new Set(chosen.map(({ days }) => days.toSorted().join()));
    if (chosen.length < 2 || chosen.length !== shiftIds.length || weeks.size > 1) {
      throw ApiError.atField('shiftIds', 'rosterBadRotation');
    }
    const data = { siteId, shiftIds, fromDate: toDbDate(fromDate) };
    await this.prisma.db.shiftRotation.upsert({ where: { siteId }, create: data, update: data });
  }

  private dated({ fromDate }: StaffDto): Pick<StaffMember, 'fromDate'> {
    const date = dateAhead(fromDate, this.clock.today());
    return { fromDate: date ? toDbDate(date) : null };
  }

  private async checked(site: FullSite, dto: StaffDto, ownId?: string): Promise<Details> {
    const { name, address, shiftId, staffNo = null, phone = null, email = null } = dto;
    if (!idsOf(site.shifts).includes(shiftId)) throw ApiError.atField('shiftId', 'invalid');
    if (email && !parseEmail(email)) throw ApiError.atField('email', 'invalid');
    const where = { siteId: site.id, staffNo, id: { not: ownId } };
    const holder = staffNo && (await this.prisma.db.staffMember.findFirst({ where }));
    if (holder) throw ApiError.atField('staffNo', 'rosterStaffNoTaken', { name: holder.name });
    return { name, address, shiftId, staffNo, phone, email };
  }
}
