import { openCity } from '@fleet/city';
import {
  type CityName,
  type Direction,
  type LatLng,
  type Names,
  type Role,
  addServiceDays,
  cityNames,
  clockToMinute,
  directions,
  minuteToClock,
  officeWeek,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ChildrenService } from '../children/children.service';
import { CitiesService } from '../cities/cities.service';
import type { Actor } from '../common/actor';
import { Clock } from '../common/clock';
import { newJoinCode } from '../common/codes';
import type { CompanyKind } from '../generated/prisma/client';
import type { CreatedLine, DepartureDraft, LineDraft, StopDraft } from '../lines/line-draft';
import { LineRouter } from '../lines/line-router';
import { LinesService } from '../lines/lines.service';
import { JoiningService } from '../members/joining.service';
import { MemberAdmin } from '../members/member-admin.service';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { RosterImports } from '../roster/imports.service';
import { type Grant, UsersService } from '../users/users.service';
import {
  loopDriverContact,
  reliefDriverContact,
  sampleContact,
  simulatedDriverDomain,
} from './sample-accounts';
import { type SampleLine, sampleCities, sampleName } from './sample-cities';
import { writeSampleRoster } from './sample-roster';

type Ways = Record<Direction, StopDraft[]>;
type Crew = { vehicleId: string; driverId: string };

const everyDay = [0, 1, 2, 3, 4, 5, 6];
export const sampleHistoryDays = 7;

/** In by ten minutes before the start, and out a quarter of an hour after the end. */
function commuteTimes(ways: Ways, start: string, end: string): DepartureDraft[] {
  const rideMin = Math.ceil((ways.toSite.at(-1)?.offsetS ?? 0) / 300) * 5;
  return [
    {
      direction: 'toSite',
      days: officeWeek,
      departTime: minuteToClock(clockToMinute(start) - 10 - rideMin),
    },
    { direction: 'toHome', days: officeWeek, departTime: minuteToClock(clockToMinute(end) + 15) },
  ];
}

/** Two buses share the line round the clock, so one leaves each end every two hours. */
function publicTimes(secondCrew: Crew): DepartureDraft[] {
  return Array.from({ length: 12 }, (_, slot) =>
    directions.map((direction, way) => ({
      direction,
      days: everyDay,
      departTime: minuteToClock(slot * 120),
      forMembers: false,
      ...((slot + way) % 2 ? secondCrew : {}),
    })),
  ).flat();
}

/** Fills an empty demo: for each city a company, a school, a partner, their lines and an account a role. */
@Injectable()
export class SampleData {
  private people = 0;

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly users: UsersService,
    private readonly cities: CitiesService,
    private readonly router: LineRouter,
    private readonly lines: LinesService,
    private readonly joining: JoiningService,
    private readonly memberAdmin: MemberAdmin,
    private readonly children: ChildrenService,
    private readonly imports: RosterImports,
  ) {}

  async addOperator(): Promise<void> {
    await this.addAccount('operator', 'cairo', { role: 'operator' });
  }

  /** Adds nothing once any partner exists. */
  addCities(): Promise<void> {
    return this.prisma.transaction(async () => {
      if (await this.prisma.db.partner.count()) return;
      for (const city of cityNames) await this.addCity(city);
    });
  }

  private async addCity(city: CityName): Promise<void> {
    const { db } = this.prisma;
    const sample = sampleCities[city];
    const { id: partnerId } = await db.partner.create({ data: { name: sample.partner, city } });
    await this.addAccount('partner', city, { role: 'partner', partnerId });
    const driverId = await this.addAccount('driver', city, { role: 'driver', partnerId });
    const riderId = await this.addAccount('rider', city, { role: 'rider' });
    for (const contact of [loopDriverContact(city), reliefDriverContact(city)]) {
      await this.addPerson(contact, city, { role: 'driver', partnerId });
    }
    await db.vehicle.create({
      data: { partnerId, plate: 'س م ل 1000', category: 'minibus', seats: 28 },
    });
    await db.vehicle.create({
      data: { partnerId, plate: 'ن ق ل 2000', category: 'van', seats: 14 },
    });

    const company = await this.addCompany(sample.company, 'company', city, sample.companyLines[0]);
    const adminId = await this.addAccount('companyAdmin', city, {
      role: 'companyAdmin',
      companyId: company.companyId,
    });
    await this.addRoster(await this.actAs(adminId), city, company.siteId);
    await this.users.update(riderId, { companyId: company.companyId });
    const [home, work] = this.locate(
      city,
      sample.publicLine.stops.filter((_, index, all) => index === 0 || index === all.length - 1),
    );
    for (const [kind, { name, lat, lng }] of Object.entries({ home, work })) {
      await this.prisma.db.savedPlace.create({
        data: { userId: riderId, kind, label: name.en, lat, lng },
      });
    }
    for (const [index, line] of sample.companyLines.entries()) {
      const ways = this.route(city, line);
      const created = await this.addLine(line, {
        companyId: company.companyId,
        city,
        partnerId,
        kind: 'employee',
        stops: ways,
        departures: commuteTimes(ways, '09:00', '17:00'),
        ratePiastres: line.seats * 2500,
        driverId: index === 1 ? driverId : undefined,
        booking: { audience: 'public', baseFarePiastres: 3500 },
      });
      await this.addRiders(city, created, line.riders, index === 0 ? riderId : undefined);
    }

    const booking = { audience: 'public' as const, baseFarePiastres: 1500, farePerKmPiastres: 100 };
    await this.addLine(sample.publicLine, {
      city,
      partnerId,
      kind: 'private',
      stops: this.route(city, sample.publicLine),
      departures: publicTimes(await this.addCrew(sample.publicLine, { city, partnerId })),
      booking,
    });

    await this.addSchool(city, partnerId);
  }

  private async addRoster(admin: Actor, city: CityName, siteId: string): Promise<void> {
    const csv = writeSampleRoster(
      this.cities.get(city),
      this.locate(city, sampleCities[city].homeAreas),
    );
    const { id } = await this.imports.upload(admin, siteId, Buffer.from(csv));
    await this.imports.commit(admin, id, {});
  }

  private async addSchool(city: CityName, partnerId: string): Promise<void> {
    const { school: name, schoolLine } = sampleCities[city];
    const school = await this.addCompany(name, 'school', city, schoolLine);
    const stops = this.route(city, schoolLine);
    const departures = commuteTimes(stops, '08:00', '14:00');
    const line = await this.addLine(schoolLine, {
      companyId: school.companyId,
      city,
      partnerId,
      kind: 'school',
      stops,
      departures,
      ratePiastres: 30_000,
    });

    const parentId = await this.addAccount('parent', city, { role: 'parent' });
    const [code, stopId] = [line.code, line.stopIds.toSite[1]];
    await this.children.add(parentId, { name: 'Farida Sample', school: name, code, stopId });
    const member = await this.prisma.db.lineMember.findFirstOrThrow({ where: { lineId: line.id } });
    const adminId = await this.addPerson(`school@${city}.example`, city, {
      role: 'companyAdmin',
      companyId: school.companyId,
    });
    await this.memberAdmin.decide(await this.actAs(adminId), line.id, member.id, true);
  }

  private async actAs(userId: string): Promise<Actor> {
    return { ...(await this.users.get(userId)), sessionId: userId };
  }

  private async addCompany(
    name: string,
    kind: CompanyKind,
    city: CityName,
    line: SampleLine,
  ): Promise<{ companyId: string; siteId: string }> {
    const { db } = this.prisma;
    const { id: companyId } = await db.company.create({
      data: { name, kind, city, joinCode: await newJoinCode(db) },
    });
    const { name: place, lat, lng } = this.locate(city, line.stops.slice(-1))[0];
    const site = await db.site.create({
      data: { companyId, name: place.en, address: place.en, lat, lng },
    });
    return { companyId, siteId: site.id };
  }

  private async addLine(
    line: SampleLine,
    draft: Omit<LineDraft, 'name' | 'seats'> & { partnerId: string },
  ): Promise<CreatedLine> {
    const { name, seats } = line;
    return this.lines.create({ ...draft, name, seats, ...(await this.addCrew(line, draft)) });
  }

  /** The driver is a simulated one unless another is given. */
  private async addCrew(
    { category, seats }: SampleLine,
    { city, partnerId, driverId }: Pick<LineDraft, 'city' | 'driverId'> & { partnerId: string },
  ): Promise<Crew> {
    const contact = `driver${this.people}${simulatedDriverDomain}`;
    const driver = driverId ?? (await this.addPerson(contact, city, { role: 'driver', partnerId }));
    const data = { partnerId, plate: `أ ب ج ${4000 + this.people}`, category, seats };
    return { driverId: driver, vehicleId: (await this.prisma.db.vehicle.create({ data })).id };
  }

  private async addRiders(
    city: CityName,
    { id, code, stopIds }: CreatedLine,
    count: number,
    sampleRiderId?: string,
  ): Promise<void> {
    const stops = stopIds.toSite.slice(0, -1);
    if (sampleRiderId)
      await this.joining.join(sampleRiderId, { code, stopId: stops[stops.length - 2] });
    for (let index = 0; index < count; index++) {
      const userId = await this.addPerson(`rider${this.people}@${city}.example`, city, {
        role: 'rider',
      });
      await this.joining.join(userId, { code, stopId: stops[index % stops.length] });
    }
    // They also rode the past trips that the simulator adds.
    const validFrom = toDbDate(addServiceDays(this.clock.today(), -sampleHistoryDays));
    await this.prisma.db.lineMember.updateMany({ where: { lineId: id }, data: { validFrom } });
  }

  private locate(city: CityName, places: string[]): (LatLng & { name: Names })[] {
    const outline = openCity(city);
    return places.map((place) => {
      const { best } = outline.geocode(place);
      if (!best) throw new Error(`The outline of ${city} has no ${place}.`);
      const { lat, lng } = this.cities.get(city).kerbsNear(best, 400)[0] ?? best;
      return { name: best.label, lat, lng };
    });
  }

  private route(city: CityName, { stops }: SampleLine): Ways {
    const points = this.locate(city, stops);
    return {
      toSite: this.router.route(city, points, '08:00'),
      toHome: this.router.route(city, points.toReversed(), '17:00'),
    };
  }

  private addAccount(role: Role, city: CityName, grant: Grant): Promise<string> {
    return this.addPerson(sampleContact(role, city), city, grant);
  }

  private async addPerson(contact: string, city: CityName, grant: Grant): Promise<string> {
    const { id } = await this.users.ensure(contact, {
      name: sampleName(this.people++),
      city,
      isSample: true,
    });
    return (await this.users.grant(id, grant)).id;
  }
}
