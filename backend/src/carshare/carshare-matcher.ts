import { timeBandAt } from '@fleet/city';
import { type NoticeKind, clockToMinute, userRoom } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { Clock } from '../common/clock';
import { distinct, groupBy, idsOf } from '../common/collections';
import type { CarShareGroup, CarShareProfile } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { LineParties } from '../lines/line-parties';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { type Commuter, type Group, matchCommuters } from './matching';
import { planSharedDay } from './saving';

export const isRunning = ({ driverId, plate }: CarShareGroup): boolean =>
  driverId !== null || plate !== null;

const toCommuter = (profile: CarShareProfile): Commuter => ({
  ...profile,
  id: profile.userId,
  arriveMinute: clockToMinute(profile.arriveTime),
});

/** Keeps a company's groups in step with its profiles and vehicles. */
@Injectable()
export class CarShareMatcher {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly cities: CitiesService,
    private readonly parties: LineParties,
    private readonly inbox: InboxService,
    private readonly realtime: Realtime,
  ) {}

  /**
   * Makes a change, matches again, and tells everyone whose group differs. The change returns the
   * group that it touched, whose route is then worked out again.
   */
  rematch(companyId: string, change: () => Promise<string | null>): Promise<void> {
    return this.prisma.transaction(async () => {
      await this.prisma.lock(`carshare:${companyId}`);
      const before = await this.describeGroups(companyId);
      await this.regroup(companyId, await change());
      await this.announce(companyId, before, await this.describeGroups(companyId));
    });
  }

  private async regroup(companyId: string, touchedId: string | null): Promise<void> {
    const { db } = this.prisma;
    const where = { companyId };
    // Whoever saved last comes last, so an edit that no longer suits a group moves only its author.
    const profiles = await db.carShareProfile.findMany({
      where,
      orderBy: [{ savedAt: 'asc' }, { userId: 'asc' }],
    });
    const membersOf = groupBy(profiles, ({ groupId }) => groupId);
    const current = (await db.carShareGroup.findMany({ where, orderBy: { id: 'asc' } })).map(
      ({ id, plate }) => ({
        id,
        members: (membersOf.get(id) ?? []).map(toCommuter),
        hasCompanyVehicle: plate !== null,
      }),
    );
    const lineUp = ({ members }: Group): string => idsOf(members).sort().join();
    const idOfLineUp = new Map(current.map((group) => [lineUp(group), group.id]));

    const keptIds: string[] = [];
    for (const group of matchCommuters(profiles.map(toCommuter), current)) {
      const sameId = idOfLineUp.get(lineUp(group));
      if (sameId && sameId !== touchedId) keptIds.push(sameId);
      else keptIds.push(await this.store(companyId, { ...group, id: group.id ?? sameId ?? null }));
    }
    await db.carShareGroup.deleteMany({ where: { companyId, id: { notIn: keptIds } } });
  }

  private async store(
    companyId: string,
    { id, members, hasCompanyVehicle }: Group,
  ): Promise<string> {
    const { db } = this.prisma;
    const [{ officeId, arriveMinute }] = members;
    const office = await db.site.findUniqueOrThrow({
      where: { id: officeId },
      include: { company: true },
    });
    const city = this.cities.get(office.company.city);
    const table = city.table([...members, office], timeBandAt(arriveMinute));
    const drivers = hasCompanyVehicle ? [] : members.filter(({ canDrive }) => canDrive);
    const starts = (drivers.length ? drivers : members).map((member) => members.indexOf(member));
    const { start, ...distances } = planSharedDay(table, starts);
    const data = { ...distances, driverId: drivers.length ? members[start].id : null };

    const { id: groupId } = await (id
      ? db.carShareGroup.update({ where: { id }, data })
      : db.carShareGroup.create({ data: { ...data, companyId, createdAt: this.clock.now() } }));
    await db.carShareProfile.updateMany({ where: { groupId }, data: { groupId: null } });
    await db.carShareProfile.updateMany({
      where: { userId: { in: idsOf(members) } },
      data: { groupId },
    });
    return groupId;
  }

  /** By person, a text that changes when their group's members or vehicle do. */
  private async describeGroups(companyId: string): Promise<Map<string, string>> {
    const groups = await this.prisma.db.carShareGroup.findMany({
      where: { companyId },
      include: { members: { orderBy: { userId: 'asc' } } },
    });
    return new Map(
      groups.filter(isRunning).flatMap(({ members, driverId, plate }) => {
        const ids = members.map(({ userId }) => userId);
        return ids.map((id) => [id, [driverId, plate, ...ids].join()] as const);
      }),
    );
  }

  private async announce(
    companyId: string,
    before: Map<string, string>,
    after: Map<string, string>,
  ): Promise<void> {
    const people = distinct([...before.keys(), ...after.keys()]);
    const changed = await this.prisma.db.carShareProfile.findMany({
      where: { userId: { in: people.filter((id) => before.get(id) !== after.get(id)) } },
    });
    const kindFor = (id: string): NoticeKind => {
      if (!after.has(id)) return 'carShareEnded';
      return before.has(id) ? 'carShareChanged' : 'carShareMatched';
    };
    await this.inbox.notify(
      changed.map(({ userId }) => ({
        userId,
        kind: kindFor(userId),
        subject: { type: 'carShare', id: userId },
      })),
    );
    const admins = await this.parties.listAdminIds({ companyId });
    this.realtime.refresh([...people, ...admins].map(userRoom), ['/carshare']);
  }
}
