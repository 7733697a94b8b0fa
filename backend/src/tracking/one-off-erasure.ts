import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { Events } from '../common/events';
import { Jobs } from '../jobs/jobs.service';
import { PrismaService } from '../prisma/prisma.service';
import { TripStore } from '../trips/trip-store';
import { accountDeleted } from '../users/user-events';

const job = 'erase-one-off-trips';

/** A tenth of a degree, about 10 km, still shows the partner which side of the city it was. */
const roughly = (degrees: number): number => Math.round(degrees * 10) / 10;

/**
 * A one-off trip leads to its rider's door, so its road and points go with their account. A sweep
 * does it, since the trip may still be running and its driver's points may arrive late.
 */
@Injectable()
export class OneOffErasure implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly audit: AuditService,
    private readonly trips: TripStore,
  ) {}

  onModuleInit(): void {
    this.jobs.define({ name: job, everyS: 3600, run: () => this.eraseAll() });
    this.events.on(accountDeleted, () => this.jobs.wake(job));
  }

  private async eraseAll(): Promise<void> {
    const due = await this.prisma.db.$queryRaw<{ id: string }[]>`
      SELECT id FROM "Trip" trip
      WHERE "requestId" IS NOT NULL AND "riderId" IS NULL AND state IN ('completed', 'cancelled')
        AND ("routeId" <> id::text OR EXISTS (SELECT FROM "TripProgress" WHERE "tripId" = trip.id))`;
    for (const { id } of due) await this.prisma.transaction(() => this.erase(id));
  }

  /** The rough route takes the trip's id, which marks the trip as done. */
  private async erase(tripId: string): Promise<void> {
    const { db } = this.prisma;
    const [{ routeId }] = await this.trips.lock([tripId]);
    const where = { tripId };
    await db.locationFix.deleteMany({ where });
    await db.tripProgress.deleteMany({ where });
    if (routeId === tripId) return;

    // The trip was named after its destination.
    await this.audit.forgetName(tripId);
    const path = [];
    for (const stop of await db.tripStop.findMany({ where, orderBy: { order: 'asc' } })) {
      const data = { lat: roughly(stop.lat), lng: roughly(stop.lng) };
      await db.tripStop.updateMany({ where: { tripId, order: stop.order }, data });
      path.push(data);
    }
    await db.trip.update({
      where: { id: tripId },
      data: { route: { create: { id: tripId, path } } },
    });
    await db.tripRoute.deleteMany({ where: { id: routeId, trips: { none: {} } } });
  }
}
