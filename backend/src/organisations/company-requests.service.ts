import {
  type AnswerCompanyRequestDto,
  type CompanyRequestState,
  type CompanyRequestView,
  type CompanyRequestsQuery,
  type MyCompanyRequest,
  type Page,
  type RequestCompanyDto,
  pageWindow,
  userRoom,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { CompanyRequest } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { accountDeleted } from '../users/user-events';
import { UsersService } from '../users/users.service';
import { listAdminIds } from './overseers';
import { companyRequestAccepted, companyRiderRemoved } from './organisation-events';
import { SetupLog } from './setup-log.service';
import { toColleague } from './views';

const outcomes = {
  accepted: { from: ['pending', 'declined', 'removed'], notice: 'companyRequestAccepted' },
  declined: { from: ['pending'], notice: 'companyRequestDeclined' },
  removed: { from: ['accepted'], notice: 'companyLeft' },
} as const satisfies Record<string, { from: CompanyRequestState[]; notice: string }>;

/** People who ask to ride with a company by typing its code. */
@Injectable()
export class CompanyRequestsService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly users: UsersService,
    private readonly inbox: InboxService,
    private readonly realtime: Realtime,
    private readonly log: SetupLog,
  ) {}

  onModuleInit(): void {
    this.events.on(accountDeleted, ({ userId }) =>
      this.prisma.db.companyRequest.deleteMany({ where: { userId } }),
    );
  }

  /** Asking twice gives the same request, and tells the admins once. */
  request(
    { id: userId }: { id: string },
    { code, note }: RequestCompanyDto,
  ): Promise<MyCompanyRequest> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const company = await db.company.findUnique({ where: { joinCode: code } });
      if (!company) throw ApiError.atField('code', 'companyCodeUnknown');
      await this.prisma.lock(`user:${userId}`);
      const key = { userId, companyId: company.id };
      const earlier = await db.companyRequest.findUnique({ where: { userId_companyId: key } });
      if (earlier?.state === 'declined' || earlier?.state === 'removed')
        throw new ApiError('companyRequestRefused', { company: company.name });
      // Someone who was accepted may since have left through the staff list.
      const hasLeft =
        earlier?.state === 'accepted' && (await this.users.get(userId)).companyId !== company.id;
      if (earlier && !hasLeft)
        return { id: earlier.id, state: earlier.state, companyName: company.name };

      const asked = { note, state: 'pending' as const, requestedAt: this.clock.now() };
      const { id, state } = await db.companyRequest.upsert({
        where: { userId_companyId: key },
        create: { ...key, ...asked },
        update: asked,
      });
      const adminIds = await listAdminIds(db, { companyId: company.id });
      await this.inbox.notify(
        adminIds.map((adminId) => ({ userId: adminId, kind: 'companyRequested' })),
      );
      this.realtime.refresh(adminIds.map(userRoom), ['/company']);
      return { id, state, companyName: company.name };
    });
  }

  async listMine(userId: string): Promise<MyCompanyRequest[]> {
    const requests = await this.prisma.db.companyRequest.findMany({
      where: { userId },
      include: { company: true },
      orderBy: { requestedAt: 'desc' },
      take: 20,
    });
    return requests.map(({ id, state, company }) => ({ id, state, companyName: company.name }));
  }

  async list(companyId: string, query: CompanyRequestsQuery): Promise<Page<CompanyRequestView>> {
    const { db } = this.prisma;
    const where = { companyId, state: query.state ?? undefined };
    const requests = await db.companyRequest.findMany({
      where,
      orderBy: [{ requestedAt: 'desc' }, { id: 'asc' }],
      ...pageWindow(query),
    });
    const users = await db.user.findMany({
      where: { id: { in: requests.map(({ userId }) => userId) } },
    });
    const people = new Map(users.map((user) => [user.id, toColleague(user)]));
    const items = requests.map(({ id, userId, note, state, requestedAt }) => ({
      id,
      note,
      state,
      person: people.get(userId)!,
      requestedAt: requestedAt.toISOString(),
    }));
    return { items, total: await db.companyRequest.count({ where }) };
  }

  answer(
    actorId: string,
    companyId: string,
    id: string,
    { accept, staffId }: AnswerCompanyRequestDto,
  ): Promise<void> {
    return this.prisma.transaction(async () => {
      const { userId } = await this.settle(
        actorId,
        { id, companyId },
        accept ? 'accepted' : 'declined',
      );
      if (!accept) return;
      // They ride with one company. Forgetting the earlier one lets them ask it again one day.
      await this.prisma.db.companyRequest.deleteMany({
        where: { userId, state: 'accepted', id: { not: id } },
      });
      await this.users.update(userId, { companyId });
      await this.events.emit(companyRequestAccepted, {
        companyId,
        userId,
        staffId: staffId ?? null,
      });
    });
  }

  remove(actorId: string, companyId: string, id: string): Promise<void> {
    return this.prisma.transaction(async () => {
      const { userId } = await this.settle(actorId, { id, companyId }, 'removed');
      if ((await this.users.get(userId)).companyId === companyId)
        await this.users.update(userId, { companyId: null });
      await this.events.emit(companyRiderRemoved, { companyId, userId });
    });
  }

  private async settle(
    actorId: string,
    where: { id: string; companyId: string },
    state: keyof typeof outcomes,
  ): Promise<CompanyRequest> {
    const { companyRequest } = this.prisma.db;
    const request = orNotFound(
      await companyRequest.findUnique({ where, include: { company: true } }),
    );
    const { from, notice } = outcomes[state];
    const { count } = await companyRequest.updateMany({
      where: { ...where, state: { in: [...from] } },
      data: { state },
    });
    if (count === 0) throw new ApiError('conflict');
    const { userId, companyId, company } = request;
    await this.inbox.notify([{ userId, kind: notice, values: { company: company.name } }]);
    this.realtime.refresh([userRoom(userId)], ['/company-requests']);
    await this.log.record(actorId, `companyRequest.${state}`, { companyId, subjectId: userId });
    return request;
  }
}
