import {
  type DelayTripsDto,
  type ExtraRunDto,
  type ManyTripsDto,
  type Names,
  type SwapCrewDto,
  horizonDays,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import { type Actor, managesPartner } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { distinct, idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { Prisma, Trip } from '../generated/prisma/client';
import { LineAccess, runsLine } from '../lines/line-access';
import { LineParties } from '../lines/line-parties';
import { PrismaService } from '../prisma/prisma.service';
import { tripCrewsChanged } from './trip-events';
import { TripMaker } from './trip-maker';
import { TripNews } from './trip-news';
import { TripStore } from './trip-store';

const labels = {
  swapped: { en: "Changed a trip's vehicle or driver", ar: 'تغيير مركبة أو سائق رحلة' },
  delayed: { en: 'Delayed a trip', ar: 'تأخير رحلة' },
  cancelled: { en: 'Cancelled a trip', ar: 'إلغاء رحلة' },
  added: { en: 'Added an extra run', ar: 'إضافة رحلة إضافية' },
} satisfies Record<string, Names>;

/** What a partner's dispatcher can do to trips. */
@Injectable()
export class TripControl {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly audit: AuditService,
    private readonly lines: LineAccess,
    private readonly parties: LineParties,
    private readonly store: TripStore,
    private readonly maker: TripMaker,
    private readonly news: TripNews,
  ) {}

  swap(actor: Actor, tripId: string, crew: SwapCrewDto): Promise<void> {
    return this.prisma.transaction(async () => {
      const [trip] = await this.lockOwn(actor, [tripId], ['scheduled', 'started']);
      const { seats: capacity } = await this.parties.getCrew(trip.partnerId, crew);
      const isNewDriver = crew.driverId !== trip.driverId;
      const swapped = await this.prisma.db.trip.update({
        where: { id: tripId },
        data: {
          ...crew,
          capacity,
          crewPinned: true,
          handedOverAt: isNewDriver && trip.state === 'started' ? this.clock.now() : undefined,
          formerDriverIds: isNewDriver ? { push: trip.driverId } : undefined,
        },
      });
      await this.store.requireFreeCrew([tripId]);
      if (crew.vehicleId !== trip.vehicleId) await this.news.tellOfNewVehicle([swapped]);
      if (isNewDriver) await this.news.tellDriver(swapped);
      await this.events.emit(tripCrewsChanged, { tripIds: [tripId] });
      await this.news.refresh([swapped], { accessChanged: true });
      await this.record(actor, [swapped], 'swapped', { ...crew });
    });
  }

  delay(actor: Actor, { tripIds, delayMin, note }: DelayTripsDto): Promise<void> {
    return this.prisma.transaction(async () => {
      await this.lockOwn(actor, tripIds, ['scheduled']);
      const delayS = delayMin * 60;
      const trips = await this.prisma.db.trip.updateManyAndReturn({
        where: { id: { in: tripIds }, delayS: { not: delayS } },
        data: { delayS, note },
      });
      await this.store.flagClashes(trips);
      await this.news.tellRiders(trips, delayS ? 'tripDelayed' : 'tripRetimed');
      await this.news.refresh(trips);
      await this.record(actor, trips, 'delayed', { delayMin, note });
    });
  }

  cancel(actor: Actor, { tripIds, note }: ManyTripsDto): Promise<void> {
    return this.prisma.transaction(async () => {
      const trips = await this.lockOwn(actor, tripIds, ['scheduled']);
      await this.store.cancel(idsOf(trips), 'dispatcher', note);
      await this.record(actor, trips, 'cancelled', { note });
    });
  }

  addRun(actor: Actor, dto: ExtraRunDto): Promise<string> {
    return this.prisma.transaction(async () => {
      await this.lines.get(actor, dto.lineId, runsLine);
      const startAt = new Date(dto.startAt);
      if (
        startAt < this.clock.inSeconds(-3600) ||
        startAt > this.clock.inSeconds(horizonDays * 86_400)
      ) {
        throw ApiError.atField('startAt', 'runOutOfRange', { days: horizonDays });
      }
      const trip = await this.maker.createExtraRun({ ...dto, startAt });
      await this.record(actor, [trip], 'added', { startAt: dto.startAt });
      return trip.id;
    });
  }

  async resolveIssue(actor: Actor, id: string): Promise<void> {
    if (!actor.partnerId) throw new ApiError('notFound');
    const { trip } = await this.prisma.db.tripIssue.update({
      where: { id, trip: { partnerId: actor.partnerId } },
      data: { resolvedAt: this.clock.now(), resolvedById: actor.id },
      include: { trip: true },
    });
    await this.news.refresh([trip]);
  }

  private async lockOwn(actor: Actor, ids: string[], states: Trip['state'][]): Promise<Trip[]> {
    const trips = (await this.store.lock(ids)).filter((trip) =>
      managesPartner(actor, trip.partnerId),
    );
    if (trips.length < distinct(ids).length) throw new ApiError('notFound');
    const unfit = trips.find(({ state }) => !states.includes(state));
    if (unfit) throw new ApiError('tripNotScheduled', { trip: unfit.name });
    return trips;
  }

  private async record(
    actor: Actor,
    trips: Trip[],
    action: keyof typeof labels,
    details: Prisma.InputJsonObject,
  ): Promise<void> {
    for (const { id, name, companyId, partnerId } of trips) {
      await this.audit.record({
        actorId: actor.id,
        action: `trip.${action}`,
        label: labels[action],
        subjectId: id,
        companyId,
        partnerId,
        details: { name, ...details },
      });
    }
  }
}
