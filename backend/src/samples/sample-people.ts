import { type CityName, type Role, addServiceDays, shownName } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { Clock } from '../common/clock';
import { idsOf } from '../common/collections';
import type { User } from '../generated/prisma/client';
import type { CreatedLine, LineDraft } from '../lines/line-draft';
import { withWays } from '../lines/line-rows';
import { chooseStops } from '../members/member-rows';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { StandingSeats } from '../seats/standing-seats';
import { type Grant, UsersService } from '../users/users.service';
import { sampleContact, simulatedDriverDomain } from './sample-accounts';
import { type SampleLine, sampleHistoryDays, sampleName } from './sample-cities';
import type { Crew } from './sample-timetables';

/** The sample's accounts, crews and riders. */
@Injectable()
export class SamplePeople {
  private count = 0;

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly seats: StandingSeats,
  ) {}

  /** One that the sign-in pages offer. */
  addAccount(role: Role, city: CityName, grant: Grant): Promise<string> {
    return this.addPerson(sampleContact(role, city), city, grant);
  }

  async addPerson(contact: string, city: CityName, grant: Grant): Promise<string> {
    const { id } = await this.addUser(contact, city);
    return (await this.users.grant(id, grant)).id;
  }

  async actAs(userId: string): Promise<Actor> {
    return { ...(await this.users.get(userId)), sessionId: userId };
  }

  /** The driver is a simulated one unless another is given. */
  async addCrew(
    { category, seats }: SampleLine,
    { city, partnerId, driverId }: Pick<LineDraft, 'city' | 'driverId'> & { partnerId: string },
  ): Promise<Crew> {
    const contact = `driver${this.count}${simulatedDriverDomain}`;
    const driver = driverId ?? (await this.addPerson(contact, city, { role: 'driver', partnerId }));
    const data = { partnerId, plate: `أ ب ج ${4000 + this.count}`, category, seats };
    return { driverId: driver, vehicleId: (await this.prisma.db.vehicle.create({ data })).id };
  }

  /** Seated together, as a plan seats them: joining one by one is slow, and tells the admin each time. */
  async addRiders(
    city: CityName,
    { id: lineId, stopIds }: CreatedLine,
    count: number,
    sampleRiderId?: string,
  ): Promise<void> {
    const { db } = this.prisma;
    const today = this.clock.today();
    const stops = stopIds.toSite.slice(0, -1);
    const riders = sampleRiderId
      ? [{ user: await this.users.get(sampleRiderId), stopId: stops[stops.length - 2] }]
      : [];
    for (let index = 0; index < count; index++) {
      const user = await this.addUser(`rider${this.count}@${city}.example`, city);
      riders.push({ user, stopId: stops[index % stops.length] });
    }
    const line = await db.line.findUniqueOrThrow({ where: { id: lineId }, include: withWays });
    const members = await db.lineMember.createManyAndReturn({
      data: riders.map(({ user, stopId }) => ({
        ...chooseStops(line, stopId),
        lineId,
        userId: user.id,
        name: shownName(user),
        state: 'active',
        // The others also rode the past trips. On the sample rider's phone those would show as
        // running while the simulator adds them.
        validFrom: toDbDate(
          user.id === sampleRiderId ? today : addServiceDays(today, -sampleHistoryDays),
        ),
        joinedAt: this.clock.now(),
      })),
    });
    await this.seats.followMembers(idsOf(members));
  }

  private addUser(contact: string, city: CityName): Promise<User> {
    return this.users.ensure(contact, { name: sampleName(this.count++), city, isSample: true });
  }
}
