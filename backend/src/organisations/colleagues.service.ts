import {
  type ColleagueView,
  type DriverView,
  type InviteDto,
  type NameSearchQuery,
  type Page,
  isEmailContact,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import type { Prisma } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { PrismaService } from '../prisma/prisma.service';
import { type Grant, UsersService } from '../users/users.service';
import { containing, isInUse, listLineNames } from './queries';
import { SetupLog } from './setup-log.service';
import { toColleague, toListedDriver } from './views';

/** A role in one company or partner. */
type Post = Extract<Grant, { companyId: string } | { partnerId: string }>;

function holdersOf(post: Post): Prisma.UserWhereInput {
  const place =
    'companyId' in post ? { managedCompanyId: post.companyId } : { partnerId: post.partnerId };
  return { ...place, roles: { has: post.role } };
}

/** The admins and drivers of companies and partners. */
@Injectable()
export class ColleaguesService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly users: UsersService,
    private readonly inbox: InboxService,
    private readonly log: SetupLog,
  ) {}

  invite(actorId: string | null, post: Post, { name, contact }: InviteDto): Promise<ColleagueView> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const { role, ...place } = post;
      const organisation = orNotFound(
        'companyId' in post
          ? await db.company.findUnique({ where: { id: post.companyId } })
          : await db.partner.findUnique({ where: { id: post.partnerId } }),
      );
      const known = await this.users.ensure(contact, { name, city: organisation.city });
      // A name that the person gave is theirs to keep.
      if (!known.name) await this.users.update(known.id, { name });
      const user = await this.users.grant(known.id, post);
      if (!known.roles.includes(role)) {
        const kind = role === 'driver' ? 'madeDriver' : 'madeAdmin';
        await this.inbox.notify([
          { userId: user.id, kind, values: { organisation: organisation.name } },
        ]);
        await this.log.record(actorId, `${role}.granted`, {
          ...place,
          subjectId: user.id,
          details: { organisation: organisation.name },
        });
      }
      if (role !== 'driver') return toColleague(user);
      const listed = { listedName: name, listedByEmail: isEmailContact(contact) };
      return toListedDriver(await this.users.update(user.id, listed));
    });
  }

  remove(actorId: string, post: Post, userId: string): Promise<void> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const { role, ...place } = post;
      orNotFound(await db.user.findFirst({ where: { id: userId, ...holdersOf(post) } }));
      if (role === 'driver' && (await isInUse(db, { driverId: userId })))
        throw new ApiError('driverInUse');
      await this.users.revoke(userId, role);
      await this.log.record(actorId, `${role}.revoked`, { ...place, subjectId: userId });
    });
  }

  async listDrivers(partnerId: string, query: NameSearchQuery): Promise<Page<DriverView>> {
    const { db } = this.prisma;
    const wanted = containing(query.search);
    const where = {
      ...holdersOf({ role: 'driver', partnerId }),
      OR: [{ listedName: wanted }, { listedName: null, name: wanted }],
    };
    const drivers = await db.user.findMany({
      where,
      orderBy: [{ listedName: 'asc' }, { name: 'asc' }, { id: 'asc' }],
      ...pageWindow(query),
    });
    const lines = await listLineNames(db, partnerId, 'driverId');
    return {
      items: drivers.map((driver) => ({
        ...toListedDriver(driver),
        lines: lines.get(driver.id) ?? [],
      })),
      total: await db.user.count({ where }),
    };
  }
}
