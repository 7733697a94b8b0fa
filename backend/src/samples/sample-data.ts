import { type CityName, cityNames } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ChildrenService } from '../children/children.service';
import { CitiesService } from '../cities/cities.service';
import { newJoinCode } from '../common/codes';
import type { CompanyKind } from '../generated/prisma/client';
import type { CreatedLine, LineDraft } from '../lines/line-draft';
import { LinesService } from '../lines/lines.service';
import { MemberAdmin } from '../members/member-admin.service';
import { PrismaService } from '../prisma/prisma.service';
import { RosterImports } from '../roster/imports.service';
import { UsersService } from '../users/users.service';
import { loopDriverContact, reliefDriverContact } from './sample-accounts';
import { type SampleLine, sampleCities } from './sample-cities';
import { SamplePeople } from './sample-people';
import { SamplePlaces } from './sample-places';
import { writeSampleRoster } from './sample-roster';
import { commuteTimes, publicTimes } from './sample-timetables';

/** Fills an empty demo: for each city a company, a school, a partner, their lines and an account a role. */
@Injectable()
export class SampleData {
  constructor(
    private readonly prisma: PrismaService,
    private readonly users: UsersService,
    private readonly cities: CitiesService,
    private readonly people: SamplePeople,
    private readonly places: SamplePlaces,
    private readonly lines: LinesService,
    private readonly memberAdmin: MemberAdmin,
    private readonly children: ChildrenService,
    private readonly imports: RosterImports,
  ) {}

  async addOperator(): Promise<void> {
    await this.people.addAccount('operator', 'cairo', { role: 'operator' });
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
    await this.people.addAccount('partner', city, { role: 'partner', partnerId });
    const driverId = await this.people.addAccount('driver', city, { role: 'driver', partnerId });
    const riderId = await this.people.addAccount('rider', city, { role: 'rider' });
    for (const contact of [loopDriverContact(city), reliefDriverContact(city)]) {
      await this.people.addPerson(contact, city, { role: 'driver', partnerId });
    }
    await db.vehicle.create({
      data: { partnerId, plate: 'س م ل 1000', category: 'minibus', seats: 28 },
    });
    await db.vehicle.create({
      data: { partnerId, plate: 'ن ق ل 2000', category: 'van', seats: 14 },
    });

    const company = await this.addCompany(sample.company, 'company', city, sample.companyLines[0]);
    const adminId = await this.people.addAccount('companyAdmin', city, {
      role: 'companyAdmin',
      companyId: company.companyId,
    });
    await this.addRoster(adminId, city, company.siteId);
    await this.users.update(riderId, { companyId: company.companyId });
    const [home, work] = this.places.locate(
      city,
      sample.publicLine.stops.filter((_, index, all) => index === 0 || index === all.length - 1),
    );
    for (const [kind, { name, lat, lng }] of Object.entries({ home, work })) {
      await this.prisma.db.savedPlace.create({
        data: { userId: riderId, kind, label: name.en, lat, lng },
      });
    }
    for (const [index, line] of sample.companyLines.entries()) {
      const ways = this.places.route(city, line);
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
      await this.people.addRiders(city, created, line.riders, index === 0 ? riderId : undefined);
    }

    const booking = { audience: 'public' as const, baseFarePiastres: 1500, farePerKmPiastres: 100 };
    await this.addLine(sample.publicLine, {
      city,
      partnerId,
      kind: 'private',
      stops: this.places.route(city, sample.publicLine),
      departures: publicTimes(await this.people.addCrew(sample.publicLine, { city, partnerId })),
      booking,
    });

    await this.addSchool(city, partnerId);
  }

  private async addRoster(adminId: string, city: CityName, siteId: string): Promise<void> {
    const csv = writeSampleRoster(
      this.cities.get(city),
      this.places.locate(city, sampleCities[city].homeAreas),
    );
    const admin = await this.people.actAs(adminId);
    const { id } = await this.imports.upload(admin, siteId, Buffer.from(csv));
    await this.imports.commit(admin, id, {});
  }

  private async addSchool(city: CityName, partnerId: string): Promise<void> {
    const { school: name, schoolLine } = sampleCities[city];
    const school = await this.addCompany(name, 'school', city, schoolLine);
    const stops = this.places.route(city, schoolLine);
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

    const parentId = await this.people.addAccount('parent', city, { role: 'parent' });
    const [code, stopId] = [line.code, line.stopIds.toSite[1]];
    await this.children.add(parentId, { name: 'Farida Sample', school: name, code, stopId });
    const member = await this.prisma.db.lineMember.findFirstOrThrow({ where: { lineId: line.id } });
    const adminId = await this.people.addPerson(`school@${city}.example`, city, {
      role: 'companyAdmin',
      companyId: school.companyId,
    });
    await this.memberAdmin.decide(await this.people.actAs(adminId), line.id, member.id, true);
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
    const { name: place, lat, lng } = this.places.locate(city, line.stops.slice(-1))[0];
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
    return this.lines.create({
      ...draft,
      name,
      seats,
      ...(await this.people.addCrew(line, draft)),
    });
  }
}
