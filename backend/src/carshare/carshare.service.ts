import type { CarShareProfileDto, CarShareVehicleDto } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { Jobs } from '../jobs/jobs.service';
import { companyRiderRemoved } from '../organisations/organisation-events';
import { tidyPlate } from '../organisations/plate';
import { PrismaService } from '../prisma/prisma.service';
import { accountDeleted } from '../users/user-events';
import { CarShareMatcher } from './carshare-matcher';

/** An admin commutes too, without having to ask to join their own company. */
export const employerOf = (actor: Actor): string | null =>
  actor.companyId ?? actor.managedCompanyId;

@Injectable()
export class CarShareService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly cities: CitiesService,
    private readonly matcher: CarShareMatcher,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, ({ userId }) => this.leave(userId));
    this.events.on(companyRiderRemoved, ({ userId, companyId }) => this.leave(userId, companyId));
    this.jobs.define({ name: 'drop-carshare-leavers', everyS: 300, run: () => this.dropLeavers() });
  }

  save(actor: Actor, { home, ...choices }: CarShareProfileDto): Promise<void> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const [userId, companyId] = [actor.id, employerOf(actor)];
      if (!companyId) throw new ApiError('carShareNeedsCompany');
      const office = await db.site.findUnique({
        where: { id: choices.officeId, companyId },
        include: { company: true },
      });
      if (!office) throw ApiError.atField('officeId', 'notFound');
      this.cities.requireServed(office.company.city, home, 'home');
      await this.leave(userId, { not: companyId });

      const { lat, lng, label: homeLabel } = home;
      const data = { ...choices, lat, lng, homeLabel, companyId, savedAt: this.clock.now() };
      await this.matcher.rematch(companyId, async () => {
        const upsert = { where: { userId }, create: { ...data, userId }, update: data };
        return (await db.carShareProfile.upsert(upsert)).groupId;
      });
    });
  }

  /** With `companyId`, only if their profile is with such a company. */
  async leave(userId: string, companyId?: string | { not: string }): Promise<void> {
    const where = { userId, companyId };
    const profile = await this.prisma.db.carShareProfile.findFirst({ where });
    if (!profile) return;
    await this.matcher.rematch(profile.companyId, async () => {
      const { carShareProfile } = this.prisma.db;
      const latest = await carShareProfile.findFirst({ where });
      await carShareProfile.deleteMany({ where });
      return latest?.groupId ?? null;
    });
  }

  setVehicle(companyId: string, id: string, vehicle: CarShareVehicleDto | null): Promise<void> {
    return this.matcher.rematch(companyId, async () => {
      const { carShareGroup } = this.prisma.db;
      orNotFound(await carShareGroup.findUnique({ where: { id, companyId } }));
      const plate = vehicle && tidyPlate(vehicle.plate);
      if (plate === '') throw ApiError.atField('plate', 'invalid');
      if (plate && (await carShareGroup.count({ where: { companyId, plate, id: { not: id } } })))
        throw ApiError.atField('plate', 'carShareVehicleTaken');
      await carShareGroup.update({ where: { id }, data: { plate, model: vehicle?.model ?? null } });
      return id;
    });
  }

  async setRate(companyId: string, kmPiastres: number): Promise<void> {
    await this.prisma.db.carShareRate.upsert({
      where: { companyId },
      create: { companyId, kmPiastres },
      update: { kmPiastres },
    });
  }

  /** People also leave a company through its roster, and a deleted site takes its profiles along. */
  private async dropLeavers(): Promise<void> {
    const { db } = this.prisma;
    const leavers = await db.$queryRaw<{ userId: string; companyId: string }[]>`
      SELECT p."userId", p."companyId" FROM "CarShareProfile" p JOIN "User" u ON u.id = p."userId"
      WHERE p."companyId" IS DISTINCT FROM coalesce(u."companyId", u."managedCompanyId")`;
    for (const { userId, companyId } of leavers) await this.leave(userId, companyId);
    await db.carShareGroup.deleteMany({ where: { members: { none: {} } } });
  }
}
