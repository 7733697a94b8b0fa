import {
  type CreatePartnerDto,
  type NameSearchQuery,
  type Page,
  type PartnerChoice,
  type PartnerListing,
  type PartnerView,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { orNotFound } from '../common/api-error';
import { PrismaService } from '../prisma/prisma.service';
import { ColleaguesService } from './colleagues.service';
import { containing, nameTaken, orTaken } from './queries';
import { SetupLog } from './setup-log.service';
import { toColleague, toPartner } from './views';

const withFleet = { vehicles: { where: { active: true }, select: { seats: true } } };

@Injectable()
export class PartnersService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly colleagues: ColleaguesService,
    private readonly log: SetupLog,
  ) {}

  async get(id: string): Promise<PartnerView> {
    return toPartner(orNotFound(await this.prisma.db.partner.findUnique({ where: { id } })));
  }

  async list(query: NameSearchQuery): Promise<Page<PartnerListing>> {
    const { db } = this.prisma;
    const where = { name: containing(query.search) };
    const partners = await db.partner.findMany({
      where,
      include: withFleet,
      orderBy: [{ name: 'asc' }, { city: 'asc' }],
      ...pageWindow(query),
    });
    const partnerId = { in: partners.map(({ id }) => id) };
    const admins = await db.user.findMany({
      where: { partnerId, roles: { has: 'partner' } },
      orderBy: { name: 'asc' },
    });
    const lines = await db.line.groupBy({
      by: ['partnerId'],
      where: { partnerId, status: 'active' },
      _count: true,
    });
    const items = partners.map((partner) => ({
      ...toPartner(partner),
      admins: admins.filter((admin) => admin.partnerId === partner.id).map(toColleague),
      vehicles: partner.vehicles.length,
      activeLines: lines.find((group) => group.partnerId === partner.id)?._count ?? 0,
    }));
    return { items, total: await db.partner.count({ where }) };
  }

  async listChoices(companyId: string): Promise<PartnerChoice[]> {
    const { db } = this.prisma;
    const { city } = await db.company.findUniqueOrThrow({ where: { id: companyId } });
    const partners = await db.partner.findMany({
      where: { city },
      include: withFleet,
      orderBy: { name: 'asc' },
    });
    return partners.map(({ id, name, vehicles }) => ({
      id,
      name,
      vehicles: vehicles.length,
      largestSeats: Math.max(0, ...vehicles.map(({ seats }) => seats)),
    }));
  }

  create(actorId: string | null, { admin, ...data }: CreatePartnerDto): Promise<PartnerView> {
    return this.prisma.transaction(async () => {
      const partner = await orTaken(this.prisma.db.partner.create({ data }), nameTaken(data.name));
      await this.log.record(actorId, 'partner.created', { partnerId: partner.id, details: data });
      await this.colleagues.invite(actorId, { role: 'partner', partnerId: partner.id }, admin);
      return toPartner(partner);
    });
  }

  update(
    actorId: string,
    id: string,
    data: Partial<Pick<PartnerView, 'name' | 'dispatchPhone'>>,
  ): Promise<PartnerView> {
    return this.prisma.transaction(async () => {
      const { name } = { ...(await this.get(id)), ...data };
      await this.log.record(actorId, 'partner.changed', { partnerId: id, details: { name } });
      return toPartner(
        await orTaken(this.prisma.db.partner.update({ where: { id }, data }), nameTaken(name)),
      );
    });
  }
}
