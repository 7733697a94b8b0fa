import {
  type CityName,
  type Language,
  type Role,
  isEmailContact,
  userRoom,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import type { Prisma, User } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { accountDeleted, userRenamed } from './user-events';

export type Grant =
  | { role: 'rider' | 'parent' | 'operator' }
  | { role: 'companyAdmin'; companyId: string }
  | { role: 'partner' | 'driver'; partnerId: string };

export interface NewUser {
  name?: string;
  city?: CityName;
  language?: Language;
  isSample?: boolean;
}

type Changes = Partial<
  Pick<
    User,
    | 'name'
    | 'displayName'
    | 'phone'
    | 'email'
    | 'city'
    | 'language'
    | 'companyId'
    | 'listedName'
    | 'listedByEmail'
    | 'mutedSubjects'
    | 'wantedPlace'
  >
>;

const byContact = (contact: string): { email: string } | { phone: string } =>
  isEmailContact(contact) ? { email: contact } : { phone: contact };

/** The only writer of users. Contacts are in the form that `parseContact` gives. */
@Injectable()
export class UsersService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly realtime: Realtime,
  ) {}

  get(id: string): Promise<User> {
    return this.prisma.db.user.findUniqueOrThrow({ where: { id } });
  }

  findByContact(contact: string): Promise<User | null> {
    return this.prisma.db.user.findUnique({ where: byContact(contact) });
  }

  /** The account of a contact, opened now if there is none. Inviting someone starts here. */
  ensure(contact: string, fresh: NewUser = {}): Promise<User> {
    return this.prisma.transaction(async () => {
      await this.prisma.lock(`contact:${contact}`);
      const data = { ...fresh, ...byContact(contact), createdAt: this.clock.now() };
      const known = await this.findByContact(contact);
      return known ?? this.prisma.db.user.create({ data: { ...data, roles: ['rider'] } });
    });
  }

  update(id: string, changes: Changes): Promise<User> {
    return this.prisma.transaction(async () => {
      const user = await this.write(id, changes);
      if (changes.name !== undefined || changes.displayName !== undefined) {
        await this.events.emit(userRenamed, { userId: id });
      }
      return user;
    });
  }

  /** A person manages one company at most, and works with one partner at most. */
  grant(id: string, grant: Grant): Promise<User> {
    return this.change(id, (user) => {
      const managedCompanyId = 'companyId' in grant ? grant.companyId : user.managedCompanyId;
      const partnerId = 'partnerId' in grant ? grant.partnerId : user.partnerId;
      const isElsewhere =
        (user.managedCompanyId ?? managedCompanyId) !== managedCompanyId ||
        (user.partnerId ?? partnerId) !== partnerId;
      if (isElsewhere) throw new ApiError('alreadyElsewhere');
      return { roles: [...new Set([...user.roles, grant.role])], managedCompanyId, partnerId };
    });
  }

  revoke(id: string, role: Role): Promise<User> {
    return this.change(id, (user) => {
      const roles = user.roles.filter((held) => held !== role);
      return {
        roles,
        managedCompanyId: roles.includes('companyAdmin') ? user.managedCompanyId : null,
        partnerId: roles.includes('partner') || roles.includes('driver') ? user.partnerId : null,
      };
    });
  }

  /** Erases the person everywhere. The emptied row stays, so their trips remain, anonymous. */
  erase(id: string): Promise<void> {
    return this.prisma.transaction(async () => {
      await this.events.emit(accountDeleted, { userId: id });
      await this.write(id, {
        name: '',
        displayName: null,
        listedName: null,
        phone: null,
        email: null,
        roles: [],
        city: null,
        companyId: null,
        managedCompanyId: null,
        partnerId: null,
        mutedSubjects: [],
        wantedPlace: null,
        deletedAt: this.clock.now(),
      });
    });
  }

  private change(id: string, decide: (user: User) => Prisma.UserUpdateInput): Promise<User> {
    return this.prisma.transaction(async () => {
      await this.prisma.lock(`user:${id}`);
      return this.write(id, decide(await this.get(id)));
    });
  }

  private async write(id: string, data: Prisma.UserUpdateInput): Promise<User> {
    const user = await this.prisma.db.user.update({ where: { id, deletedAt: null }, data });
    this.realtime.recheck([userRoom(id)]);
    this.realtime.refresh([userRoom(id)], ['/me']);
    return user;
  }
}
