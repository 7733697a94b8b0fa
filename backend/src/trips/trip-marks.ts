import { randomUUID } from 'node:crypto';
import {
  type MarkDto,
  type PickupStatus,
  type TripActionDto,
  type WalkOnDto,
  pickupEvent,
  userRoom,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { distinct, groupBy, idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { Trip } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { latestMark } from './mark-order';
import { staffOf } from './trip-access';
import { type Doing, TripActions, droveTrip } from './trip-actions';
import { type StatusChange, tripMarked } from './trip-events';
import { TripNews } from './trip-news';

type Marking = TripActionDto & { stopId: string; status: PickupStatus };

/** Pickup marks are facts: they are always recorded, also on a full bus or a closed trip. */
@Injectable()
export class TripMarks {
  constructor(
    private readonly prisma: PrismaService,
    private readonly events: Events,
    private readonly realtime: Realtime,
    private readonly audit: AuditService,
    private readonly actions: TripActions,
    private readonly news: TripNews,
  ) {}

  mark(actor: Actor, dto: MarkDto): Promise<void> {
    return this.actions.perform(actor, dto, async (doing) => {
      const { trip } = doing;
      const memberRefs = distinct(dto.memberRefs);
      if (trip.school && memberRefs.length > 1) throw new ApiError('markEachChild');
      await this.record(actor, doing, dto, await this.getPassengers(trip, memberRefs));
      if (droveTrip(actor, trip)) return;
      await this.audit.record({
        actorId: actor.id,
        action: 'trip.marked',
        label: { en: 'Marked passengers for a driver', ar: 'تسجيل ركاب نيابة عن السائق' },
        subjectId: trip.id,
        companyId: trip.companyId,
        partnerId: trip.partnerId,
        details: { name: trip.name, status: dto.status, memberRefs },
      });
    });
  }

  addWalkOn(actor: Actor, dto: WalkOnDto): Promise<void> {
    return this.actions.perform(actor, dto, async (doing) => {
      const { db } = this.prisma;
      const stops = await db.tripStop.findMany({ where: { tripId: dto.tripId } });
      const fromOrder = stops.find(({ stopId }) => stopId === dto.stopId)?.order ?? 0;
      await db.walkOn.create({
        data: {
          id: dto.clientId,
          tripId: dto.tripId,
          name: dto.name,
          fromOrder,
          toOrder: stops.length - 1,
        },
      });
      await this.record(
        actor,
        doing,
        { ...dto, status: 'picked_up' },
        new Map([[dto.clientId, null]]),
      );
    });
  }

  /** Each passenger's account, or null where they have none. */
  private async getPassengers(
    trip: Trip,
    memberRefs: string[],
  ): Promise<Map<string, string | null>> {
    const where = { tripId: trip.id, id: { in: memberRefs } };
    const seats = await this.prisma.db.seat.findMany({ where });
    const walkOns = await this.prisma.db.walkOn.findMany({ where });
    const accounts = new Map<string, string | null>([
      ...seats.map(({ id, userId }) => [id, userId] as const),
      ...walkOns.map(({ id }) => [id, null] as const),
    ]);
    if (trip.requestId && memberRefs.includes(trip.id)) accounts.set(trip.id, trip.riderId);
    if (accounts.size < memberRefs.length) throw new ApiError('passengerUnknown');
    return accounts;
  }

  private async record(
    actor: Actor,
    { trip, at, conflict }: Doing,
    marking: Marking,
    accounts: Map<string, string | null>,
  ): Promise<void> {
    const { pickupEvent: marks, tripStop } = this.prisma.db;
    const { tripId, stopId, status, clientId, seq } = marking;
    const wasRunning = trip.startedAt !== null && (!trip.endedAt || at <= trip.endedAt);
    if (!wasRunning && !conflict) throw new ApiError('tripNotRunning');
    // A phone that was offline while the line was redrawn may name a stop that the trip has lost.
    const isKnown =
      (await tripStop.count({ where: { tripId, stopId } })) ||
      (await this.prisma.db.stop.count({ where: { id: stopId, lineId: trip.lineId ?? tripId } }));
    if (!isKnown) throw new ApiError('stopUnknown');

    const earlier = groupBy(
      await marks.findMany({ where: { tripId, memberRef: { in: [...accounts.keys()] } } }),
      (mark) => mark.memberRef,
    );
    const added = [...accounts.keys()].map((memberRef) => ({
      id: randomUUID(),
      tripId,
      stopId,
      memberRef,
      status,
      at,
      clientId,
      seq,
      authorId: actor.id,
      source: actor.sessionId,
      current: false,
    }));
    const standing = added.map((mark) =>
      latestMark([...(earlier.get(mark.memberRef) ?? []), mark]),
    );
    await marks.createMany({ data: added });
    await marks.updateMany({
      where: { tripId, memberRef: { in: [...accounts.keys()] }, current: true },
      data: { current: false },
    });
    await marks.updateMany({ where: { id: { in: idsOf(standing) } }, data: { current: true } });

    const changes = standing
      .map(({ memberRef, ...mark }): StatusChange => ({
        memberRef,
        stopId: mark.stopId,
        status: mark.status,
        at: mark.at,
        previous: earlier.get(memberRef)?.find(({ current }) => current)?.status ?? 'pending',
      }))
      .filter((change) => change.status !== change.previous);
    await this.announce(trip, changes, accounts);
  }

  private async announce(
    trip: Trip,
    marks: StatusChange[],
    accounts: Map<string, string | null>,
  ): Promise<void> {
    if (marks.length === 0) return;
    const tripId = trip.id;
    await this.events.emit(tripMarked, { tripId, marks });
    const own = (memberRef: string): ReturnType<typeof userRoom>[] =>
      distinct([accounts.get(memberRef)]).map(userRoom);
    for (const { memberRef, stopId, status, at } of marks) {
      this.realtime.emit(pickupEvent, [...staffOf(trip), ...own(memberRef)], {
        tripId,
        stopId,
        memberRef,
        status,
        at: at.toISOString(),
      });
    }
    this.realtime.refresh(
      [...staffOf(trip), ...marks.flatMap(({ memberRef }) => own(memberRef))],
      ['/trips', '/driving'],
    );
    if (!marks.some(({ status }) => status === 'picked_up')) return;
    const aboard = await this.prisma.db.pickupEvent.count({
      where: { tripId, current: true, status: 'picked_up' },
    });
    if (aboard > trip.capacity)
      await this.news.raise(trip, { kind: 'overCapacity', detail: String(aboard) });
  }
}
