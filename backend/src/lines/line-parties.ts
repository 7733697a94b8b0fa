import { type CrewView, type NoticeKind, type TextValues, shownName } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import { byId, distinct } from '../common/collections';
import type { Line, Vehicle } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { listAdminIds } from '../organisations/overseers';
import { PrismaService } from '../prisma/prisma.service';

/** A line or a trip. */
interface Run {
  companyId: string | null;
  partnerId: string | null;
  vehicleId: string | null;
  driverId: string | null;
}

export interface PartyNames {
  crew(run: Run): CrewView;
  company(run: Run): string | null;
  partner(run: Run): string | null;
}

/** Looks up the company, partner, vehicle and driver behind lines and trips. */
@Injectable()
export class LineParties {
  constructor(
    private readonly prisma: PrismaService,
    private readonly inbox: InboxService,
  ) {}

  /** Four queries, however many runs there are. */
  async name(runs: Run[]): Promise<PartyNames> {
    const { db } = this.prisma;
    const among = (key: keyof Run): { where: { id: { in: string[] } } } => ({
      where: { id: { in: distinct(runs.map((run) => run[key])) } },
    });
    const companies = byId(await db.company.findMany(among('companyId')));
    const partners = byId(await db.partner.findMany(among('partnerId')));
    const vehicles = byId(await db.vehicle.findMany(among('vehicleId')));
    const drivers = byId(await db.user.findMany(among('driverId')));
    return {
      company: (run) => companies.get(run.companyId ?? '')?.name ?? null,
      partner: (run) => partners.get(run.partnerId ?? '')?.name ?? null,
      crew(run) {
        const [driver, vehicle] = [
          drivers.get(run.driverId ?? ''),
          vehicles.get(run.vehicleId ?? ''),
        ];
        return {
          driverName: (driver && shownName(driver)) || null,
          plate: vehicle?.plate ?? null,
          vehicleCategory: vehicle?.category ?? null,
        };
      },
    };
  }

  /** The vehicle, if it and the driver are this partner's and in service. */
  async getCrew(
    partnerId: string,
    crew: { vehicleId: string; driverId: string },
  ): Promise<Vehicle> {
    const { db } = this.prisma;
    const vehicle = await db.vehicle.findFirst({
      where: { id: crew.vehicleId, partnerId, active: true },
    });
    const driver = await db.user.findFirst({
      where: { id: crew.driverId, partnerId, roles: { has: 'driver' } },
    });
    if (!vehicle || !driver)
      throw ApiError.atField(vehicle ? 'driverId' : 'vehicleId', 'crewUnknown');
    return vehicle;
  }

  /** Tells the admins of both the line's company and its partner. */
  async tellAdmins(line: Line, kind: NoticeKind, values: TextValues = {}): Promise<void> {
    const admins = distinct([
      ...(await this.listAdminIds({ companyId: line.companyId })),
      ...(await this.listAdminIds({ partnerId: line.partnerId })),
    ]);
    await this.inbox.notify(
      admins.map((userId) => ({ userId, kind, values: { ...values, line: line.name } })),
    );
  }

  /** The admins of the company if there is one, else of the partner. */
  listAdminIds(owner: Partial<Run>): Promise<string[]> {
    return listAdminIds(this.prisma.db, owner);
  }
}
