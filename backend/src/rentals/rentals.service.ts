import {
  type Names,
  type NoticeKind,
  type Page,
  type PageQuery,
  type RentalDto,
  type RentalOfferDto,
  type RentalState,
  type RentalView,
  pageWindow,
  userRoom,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { type Actor, isOperator } from '../common/actor';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { byId, distinct } from '../common/collections';
import type { Prisma, RentalRequest } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { listAdminIds, listOperatorIds } from '../organisations/overseers';
import { ownCompanyId } from '../organisations/own-organisation';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';

const stillOpen = { in: ['submitted', 'offered'] } satisfies Prisma.EnumRentalStateFilter;

const news: Record<RentalState, { kind: NoticeKind; label: Names }> = {
  submitted: { kind: 'rentalRequested', label: { en: 'Asked for a rental', ar: 'طلب إيجار' } },
  offered: { kind: 'rentalOffered', label: { en: 'Offered a rental', ar: 'عرض إيجار' } },
  accepted: { kind: 'rentalAccepted', label: { en: 'Accepted a rental', ar: 'قبول إيجار' } },
  declined: { kind: 'rentalDeclined', label: { en: 'Declined a rental', ar: 'رفض إيجار' } },
};

@Injectable()
export class RentalsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly realtime: Realtime,
    private readonly audit: AuditService,
  ) {}

  /** One company's, or with no company everyone's, with those that await an answer first. */
  async list(query: PageQuery, companyId?: string): Promise<Page<RentalView>> {
    const { rentalRequest } = this.prisma.db;
    const where = { companyId };
    const newest = [{ createdAt: 'desc' as const }, { id: 'asc' as const }];
    const orderBy = companyId ? newest : [{ state: 'asc' as const }, ...newest];
    const rows = await rentalRequest.findMany({ where, orderBy, ...pageWindow(query) });
    return { items: await this.views(rows), total: await rentalRequest.count({ where }) };
  }

  create(actor: Actor, dto: RentalDto): Promise<RentalView> {
    return this.prisma.transaction(async () => {
      if (dto.startDate < this.clock.today())
        throw ApiError.atField('startDate', 'rentalStartsInPast');
      const rental = await this.prisma.db.rentalRequest.create({
        data: {
          ...dto,
          companyId: ownCompanyId(actor),
          startDate: toDbDate(dto.startDate),
          createdAt: this.clock.now(),
        },
      });
      return this.announce(actor, rental);
    });
  }

  offer(actor: Actor, id: string, { monthPiastres, note }: RentalOfferDto): Promise<RentalView> {
    const data = { state: 'offered' as const, monthPiastres, offerNote: note ?? null };
    return this.move(actor, { id }, { state: stillOpen }, data);
  }

  accept(actor: Actor, id: string, monthPiastres: number): Promise<RentalView> {
    const own = { id, companyId: ownCompanyId(actor) };
    return this.move(actor, own, { state: 'offered', monthPiastres }, { state: 'accepted' });
  }

  decline(actor: Actor, id: string): Promise<RentalView> {
    const companyId = isOperator(actor) ? undefined : ownCompanyId(actor);
    return this.move(actor, { id, companyId }, { state: stillOpen }, { state: 'declined' });
  }

  private move(
    actor: Actor,
    own: { id: string; companyId?: string },
    condition: Prisma.RentalRequestWhereInput,
    data: Prisma.RentalRequestUpdateManyMutationInput,
  ): Promise<RentalView> {
    return this.prisma.transaction(async () => {
      const { rentalRequest } = this.prisma.db;
      orNotFound(await rentalRequest.findUnique({ where: own }));
      const where = { ...own, ...condition };
      const [moved] = await rentalRequest.updateManyAndReturn({ where, data });
      if (!moved) throw new ApiError('requestMovedOn');
      return this.announce(actor, moved);
    });
  }

  /** Tells the other side, and keeps a record of who agreed to what. */
  private async announce(actor: Actor, rental: RentalRequest): Promise<RentalView> {
    const { id, companyId, state, monthPiastres } = rental;
    const [view] = await this.views([rental]);
    const admins = await listAdminIds(this.prisma.db, { companyId });
    const operators = await listOperatorIds(this.prisma.db);
    const forCompany = state === 'offered' || (state === 'declined' && isOperator(actor));
    await this.inbox.notify(
      (forCompany ? admins : operators).map((userId) => ({
        userId,
        kind: news[state].kind,
        values: { company: view.companyName, date: view.startDate },
        subject: forCompany ? { type: 'rental', id } : undefined,
      })),
    );
    await this.audit.record({
      actorId: actor.id,
      action: `rental.${state}`,
      label: news[state].label,
      subjectId: id,
      companyId,
      details: { monthPiastres },
    });
    this.realtime.refresh([...admins, ...operators].map(userRoom), ['/rentals']);
    return view;
  }

  private async views(rows: RentalRequest[]): Promise<RentalView[]> {
    const where = { id: { in: distinct(rows.map(({ companyId }) => companyId)) } };
    const companies = byId(await this.prisma.db.company.findMany({ where }));
    return rows.map(({ id, state, category, count, months, monthPiastres, ...row }) => ({
      id,
      state,
      category,
      count,
      months,
      startDate: fromDbDate(row.startDate),
      companyName: companies.get(row.companyId)?.name ?? '',
      offer: monthPiastres
        ? { monthPiastres, totalPiastres: monthPiastres * count * months, note: row.offerNote }
        : null,
    }));
  }
}
