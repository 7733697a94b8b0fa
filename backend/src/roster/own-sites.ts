import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { orNotFound } from '../common/api-error';
import type { Company, Shift, Site, StaffMember } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';

export type FullSite = Site & { company: Company; shifts: Shift[] };

/** Reads what belongs to the company that the caller runs. Anything else is not found. */
@Injectable()
export class OwnSites {
  constructor(private readonly prisma: PrismaService) {}

  async get(actor: Actor, id: string): Promise<FullSite> {
    const companyId = orNotFound(actor.managedCompanyId);
    const include = { company: true, shifts: { orderBy: { startTime: 'asc' } } } as const;
    return orNotFound(await this.prisma.db.site.findFirst({ where: { id, companyId }, include }));
  }

  async getPerson(actor: Actor, id: string): Promise<{ person: StaffMember; site: FullSite }> {
    const person = orNotFound(await this.prisma.db.staffMember.findUnique({ where: { id } }));
    return { person, site: await this.get(actor, person.siteId) };
  }

  /** Runs a change to a site's roster, plans or approvals, one at a time. */
  exclusively<Result>(siteId: string, change: () => Promise<Result>): Promise<Result> {
    return this.prisma.transaction(async () => {
      await this.prisma.lock(`roster:${siteId}`);
      return change();
    });
  }
}
