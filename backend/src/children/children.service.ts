import {
  type AddChildDto,
  type ChildEvent,
  type ChildView,
  firstName,
  maxChildren,
} from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { ApiError, orNotFound } from '../common/api-error';
import { idsOf } from '../common/collections';
import { Events } from '../common/events';
import { InboxService } from '../inbox/inbox.service';
import { namesOf } from '../lines/line-rows';
import { JoiningService } from '../members/joining.service';
import { MembersService } from '../members/members.service';
import { PrismaService } from '../prisma/prisma.service';
import { RosterAccounts } from '../roster/roster-accounts.service';
import { pupilClaimed } from '../roster/roster-events';
import { SeatLedger } from '../seats/seat-ledger';
import { accountDeleted } from '../users/user-events';
import { UsersService } from '../users/users.service';

const asView = { id: true, name: true, school: true } as const;
const eventsShown = 30;

@Injectable()
export class ChildrenService implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly users: UsersService,
    private readonly inbox: InboxService,
    private readonly joining: JoiningService,
    private readonly members: MembersService,
    private readonly ledger: SeatLedger,
    private readonly roster: RosterAccounts,
  ) {}

  onModuleInit(): void {
    this.events.on(pupilClaimed, async ({ staffId, guardianId, name, school }) => {
      await this.roster.linkChild(
        staffId,
        guardianId,
        (await this.ensure(guardianId, name, school)).id,
      );
    });
    this.events.on(accountDeleted, ({ userId }) =>
      this.prisma.db.child.deleteMany({ where: { parentId: userId } }),
    );
  }

  list(parentId: string): Promise<ChildView[]> {
    return this.prisma.db.child.findMany({
      where: { parentId },
      select: asView,
      orderBy: { name: 'asc' },
    });
  }

  add(parentId: string, { name, school, code, stopId }: AddChildDto): Promise<ChildView> {
    return this.prisma.transaction(async () => {
      const child = await this.ensure(parentId, name, school);
      await this.joining.joinChild({
        guardianId: parentId,
        childId: child.id,
        name: firstName(name),
        code,
        stopId,
      });
      return child;
    });
  }

  async listEvents(parentId: string, childId: string): Promise<ChildEvent[]> {
    const { db } = this.prisma;
    orNotFound(await db.child.findFirst({ where: { id: childId, parentId } }));
    const seats = await db.seat.findMany({
      where: { userId: parentId, childId, OR: [{ state: 'missed' }, { boardedAt: { not: null } }] },
      orderBy: { boardAt: 'desc' },
      take: eventsShown,
    });
    const tripId = { in: seats.map((seat) => seat.tripId) };
    const marks = await db.pickupEvent.findMany({
      where: { tripId, memberRef: { in: idsOf(seats) } },
      orderBy: [{ at: 'desc' }, { seq: 'desc' }],
      take: eventsShown,
    });
    const stops = new Map(
      (await db.tripStop.findMany({ where: { tripId } })).map((stop) => [
        stop.stopId,
        namesOf(stop),
      ]),
    );
    return marks.map(({ id, status, stopId, at }) => ({
      id,
      status,
      stop: stops.get(stopId) ?? { ar: '', en: '' },
      at: at.toISOString(),
    }));
  }

  remove(parentId: string, childId: string): Promise<void> {
    return this.prisma.transaction(async () => {
      await this.prisma.db.child.delete({ where: { id: childId, parentId } });
      // First, so that a seat from the school's roster stays the school's.
      await this.roster.unlinkChild(childId);
      await this.members.erase({ childId });
      await this.ledger.erase({ childId });
      await this.inbox.forgetSubjects([childId]);
    });
  }

  /** Adding the same name again is the same child, so a retry or a second line makes no twin. */
  private async ensure(parentId: string, name: string, school: string): Promise<ChildView> {
    const { child } = this.prisma.db;
    await this.users.grant(parentId, { role: 'parent' });
    const row = { parentId, name };
    const view = await child.upsert({
      where: { parentId_name: row },
      create: { ...row, school },
      update: { school },
      select: asView,
    });
    if ((await child.count({ where: { parentId } })) > maxChildren)
      throw new ApiError('setUpLimit', { max: maxChildren });
    return view;
  }
}
