import {
  type ShiftDto,
  type ShiftView,
  type SiteDto,
  type SiteView,
  maxShiftsPerSite,
  maxSites,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { ApiError, orNotFound } from '../common/api-error';
import type { Shift, Site } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { nameTaken, orTaken } from './queries';
import { SetupLog } from './setup-log.service';
import { toShift, toSite } from './views';

const include = { shifts: { orderBy: { startTime: 'asc' } } } as const;

@Injectable()
export class SitesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly cities: CitiesService,
    private readonly log: SetupLog,
  ) {}

  async list(companyId: string): Promise<SiteView[]> {
    const sites = await this.prisma.db.site.findMany({
      where: { companyId },
      include,
      orderBy: { name: 'asc' },
    });
    return sites.map(toSite);
  }

  /** Adds a site or, with `id`, changes it. */
  save(
    actorId: string | null,
    companyId: string,
    { name, place }: SiteDto,
    id?: string,
  ): Promise<SiteView> {
    return this.prisma.transaction(async () => {
      const { company, site } = this.prisma.db;
      const { city } = await company.findUniqueOrThrow({ where: { id: companyId } });
      this.cities.requireServed(city, place, 'place');
      if (id) await this.getSite(companyId, id);
      else if ((await site.count({ where: { companyId } })) >= maxSites)
        throw new ApiError('setUpLimit', { max: maxSites });
      const data = { companyId, name, address: place.label, lat: place.lat, lng: place.lng };
      const saved = await orTaken(
        id ? site.update({ where: { id }, data, include }) : site.create({ data, include }),
        nameTaken(name),
      );
      await this.log.record(actorId, 'site.saved', {
        companyId,
        subjectId: saved.id,
        details: { name },
      });
      return toSite(saved);
    });
  }

  remove(actorId: string, companyId: string, id: string): Promise<void> {
    return this.prisma.transaction(async () => {
      const { name } = await this.getSite(companyId, id);
      if (await this.isUsed({ siteId: id })) throw new ApiError('siteInUse');
      await this.prisma.db.site.delete({ where: { id } });
      await this.log.record(actorId, 'site.removed', {
        companyId,
        subjectId: id,
        details: { name },
      });
    });
  }

  /** Adds a shift to a site, or changes one. */
  saveShift(
    actorId: string | null,
    companyId: string,
    dto: ShiftDto,
    target: { siteId: string } | { id: string },
  ): Promise<ShiftView> {
    return this.prisma.transaction(async () => {
      const { shift } = this.prisma.db;
      const data = { ...dto, days: [...new Set(dto.days)].sort() };
      if ('id' in target) {
        await this.getShift(companyId, target.id);
      } else {
        await this.getSite(companyId, target.siteId);
        if ((await shift.count({ where: target })) >= maxShiftsPerSite)
          throw new ApiError('setUpLimit', { max: maxShiftsPerSite });
      }
      const write =
        'id' in target
          ? shift.update({ where: target, data })
          : shift.create({ data: { ...data, ...target } });
      const saved = await orTaken(write, nameTaken(dto.name));
      await this.log.record(actorId, 'shift.saved', {
        companyId,
        subjectId: saved.id,
        details: data,
      });
      return toShift(saved);
    });
  }

  removeShift(actorId: string, companyId: string, id: string): Promise<void> {
    return this.prisma.transaction(async () => {
      const { name } = await this.getShift(companyId, id);
      if (await this.isUsed({ shiftId: id })) throw new ApiError('shiftInUse');
      await this.prisma.db.shift.delete({ where: { id } });
      await this.log.record(actorId, 'shift.removed', {
        companyId,
        subjectId: id,
        details: { name },
      });
    });
  }

  private async getSite(companyId: string, id: string): Promise<Site> {
    return orNotFound(await this.prisma.db.site.findUnique({ where: { id, companyId } }));
  }

  private async getShift(companyId: string, id: string): Promise<Shift> {
    return orNotFound(
      await this.prisma.db.shift.findUnique({ where: { id, site: { companyId } } }),
    );
  }

  private async isUsed(by: { siteId: string } | { shiftId: string }): Promise<boolean> {
    const { line, staffMember } = this.prisma.db;
    const lines = await line.count({ where: { ...by, status: { not: 'archived' } } });
    return lines > 0 || (await staffMember.count({ where: by })) > 0;
  }
}
