import {
  type CompanyListing,
  type CompanyOverview,
  type CompanyView,
  type CreateCompanyDto,
  type NameSearchQuery,
  type Page,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { orNotFound } from '../common/api-error';
import { newJoinCode } from '../common/codes';
import { PrismaService } from '../prisma/prisma.service';
import { ColleaguesService } from './colleagues.service';
import { containing, nameTaken, orTaken } from './queries';
import { SetupLog } from './setup-log.service';
import { toColleague, toCompany } from './views';

@Injectable()
export class CompaniesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly colleagues: ColleaguesService,
    private readonly log: SetupLog,
  ) {}

  async list(query: NameSearchQuery): Promise<Page<CompanyListing>> {
    const { db } = this.prisma;
    const where = { name: containing(query.search) };
    const companies = await db.company.findMany({
      where,
      include: { _count: { select: { sites: true } } },
      orderBy: [{ name: 'asc' }, { city: 'asc' }],
      ...pageWindow(query),
    });
    const shown = { in: companies.map(({ id }) => id) };
    const admins = await db.user.findMany({
      where: { managedCompanyId: shown },
      orderBy: { name: 'asc' },
    });
    const lines = await db.line.groupBy({
      by: ['companyId'],
      where: { companyId: shown, status: 'active' },
      _count: true,
    });
    const items = companies.map((company) => ({
      ...toCompany(company),
      admins: admins.filter((admin) => admin.managedCompanyId === company.id).map(toColleague),
      sites: company._count.sites,
      activeLines: lines.find(({ companyId }) => companyId === company.id)?._count ?? 0,
    }));
    return { items, total: await db.company.count({ where }) };
  }

  async getOverview(companyId: string): Promise<CompanyOverview> {
    const { db } = this.prisma;
    return {
      ...toCompany(await db.company.findUniqueOrThrow({ where: { id: companyId } })),
      sites: await db.site.count({ where: { companyId } }),
      shifts: await db.shift.count({ where: { site: { companyId } } }),
      pendingRequests: await db.companyRequest.count({ where: { companyId, state: 'pending' } }),
    };
  }

  create(actorId: string | null, { admin, ...details }: CreateCompanyDto): Promise<CompanyView> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const data = { ...details, joinCode: await newJoinCode(db) };
      const company = await orTaken(db.company.create({ data }), nameTaken(data.name));
      await this.log.record(actorId, 'company.created', { companyId: company.id, details });
      await this.colleagues.invite(actorId, { role: 'companyAdmin', companyId: company.id }, admin);
      return toCompany(company);
    });
  }

  rename(actorId: string, id: string, name: string): Promise<CompanyView> {
    return this.prisma.transaction(async () => {
      const { company } = this.prisma.db;
      orNotFound(await company.findUnique({ where: { id } }));
      await this.log.record(actorId, 'company.renamed', { companyId: id, details: { name } });
      return toCompany(
        await orTaken(company.update({ where: { id }, data: { name } }), nameTaken(name)),
      );
    });
  }

  renewCode(actorId: string, id: string): Promise<CompanyView> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      await this.log.record(actorId, 'company.codeRenewed', { companyId: id });
      return toCompany(
        await db.company.update({ where: { id }, data: { joinCode: await newJoinCode(db) } }),
      );
    });
  }
}
