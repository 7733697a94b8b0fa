import {
  type NoticeKind,
  type TextValues,
  cairoClock,
  cairoDate,
  threadRoom,
  tripRoom,
  userRoom,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { addSeconds } from 'date-fns';
import { Clock } from '../common/clock';
import { byId, distinct, groupBy, idsOf } from '../common/collections';
import type { Trip, TripIssueKind } from '../generated/prisma/client';
import { InboxService } from '../inbox/inbox.service';
import { LineParties } from '../lines/line-parties';
import { PrismaService } from '../prisma/prisma.service';
import { Realtime } from '../realtime/realtime.service';
import { fleetRoomsOf, staffOf } from './trip-access';

export interface Issue {
  kind: TripIssueKind;
  /** Raising the same key again on a trip adds nothing. The kind, by default. */
  key?: string;
  detail?: string;
  note?: string | null;
  reporterId?: string;
}

interface Telling {
  /** The kind to use when one person has several of the trips. */
  several?: NoticeKind;
  values?: (trip: Trip) => TextValues;
  onceKey?: string;
  only?: (seat: { id: string; boardAt: Date }) => boolean;
}

const urgentIssues: TripIssueKind[] = ['breakdown', 'endRefused', 'doubleBooked', 'conflict'];

/** Tells riders, drivers and dispatchers what has happened to trips. */
@Injectable()
export class TripNews {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly inbox: InboxService,
    private readonly realtime: Realtime,
    private readonly parties: LineParties,
  ) {}

  /** Makes every open screen that shows these trips fetch them again. */
  async refresh(trips: Trip[], { accessChanged = false } = {}): Promise<void> {
    if (trips.length === 0) return;
    const seated = await this.prisma.db.seat.groupBy({
      by: ['userId'],
      where: { tripId: { in: idsOf(trips) } },
    });
    const people = distinct([
      ...seated.map(({ userId }) => userId),
      ...trips.flatMap((trip) => [trip.riderId, ...trip.formerDriverIds]),
    ]);
    this.realtime.refresh(distinct([...people.map(userRoom), ...trips.flatMap(staffOf)]), [
      '/trips',
      '/driving',
      '/dispatch',
      '/bookings',
    ]);
    if (accessChanged)
      this.realtime.recheck(trips.flatMap(({ id }) => [tripRoom(id), threadRoom(id)]));
  }

  /** Each seat's time at its stop, as its rider knows it. */
  async loadBoardingTimes(tripIds: string[]): Promise<Map<string, Date>> {
    const seats = await this.prisma.db.seat.findMany({
      where: { tripId: { in: tripIds }, userId: { not: null } },
      select: { id: true, boardAt: true },
    });
    return new Map(seats.map(({ id, boardAt }) => [id, boardAt]));
  }

  /** One notice a person, about the first of their trips. Nobody hears of a trip that is past. */
  async tellRiders(
    trips: Trip[],
    kind: NoticeKind,
    { several = kind, values, onceKey, only = () => true }: Telling = {},
  ): Promise<void> {
    const now = this.clock.now();
    const coming = byId(
      trips.filter(
        (trip) =>
          trip.state === 'started' || addSeconds(trip.plannedEndAt, trip.delayS + 3600) > now,
      ),
    );
    if (coming.size === 0) return;
    const seats = await this.prisma.db.seat.findMany({
      where: {
        tripId: { in: [...coming.keys()] },
        state: { in: ['held', 'waiting'] },
        userId: { not: null },
      },
      select: { id: true, tripId: true, userId: true, boardAt: true },
      orderBy: { boardAt: 'asc' },
    });
    const oneOffs = [...coming.values()]
      .filter(({ riderId }) => riderId)
      .map((trip) => ({ tripId: trip.id, userId: trip.riderId, boardAt: trip.plannedStartAt }));
    await this.inbox.notify(
      [...groupBy([...seats.filter(only), ...oneOffs], ({ userId }) => userId as string)].map(
        ([userId, rides]) => {
          const trip = coming.get(rides[0].tripId) as Trip;
          const at = addSeconds(rides[0].boardAt, trip.delayS);
          return {
            userId,
            kind: rides.some(({ tripId }) => tripId !== trip.id) ? several : kind,
            values: {
              trip: trip.name,
              date: cairoDate(at),
              time: cairoClock(at),
              note: trip.note ?? '',
              ...values?.(trip),
            },
            subject: { type: 'trip', id: trip.id },
            onceKey: onceKey && `${onceKey}:${trip.id}`,
            freshForS: Math.max(600, (at.getTime() - now.getTime()) / 1000),
          };
        },
      ),
    );
  }

  async tellOfNewVehicle(trips: Trip[]): Promise<void> {
    if (trips.length === 0) return;
    const names = await this.parties.name(trips);
    await this.tellRiders(trips, 'vehicleChanged', {
      values: (trip) => ({ plate: names.crew(trip).plate ?? '' }),
    });
  }

  async tellDriver({ id, driverId, name, plannedStartAt: at }: Trip): Promise<void> {
    await this.inbox.notify([
      {
        userId: driverId,
        kind: 'tripAssigned',
        subject: { type: 'trip', id },
        values: { trip: name, date: cairoDate(at), time: cairoClock(at) },
      },
    ]);
  }

  /** Puts an issue on the dispatch board, once. The urgent kinds alert the dispatchers too. */
  async raise(
    trip: Pick<Trip, 'id' | 'name' | 'partnerId' | 'companyId'>,
    issue: Issue,
  ): Promise<void> {
    const data = { ...issue, tripId: trip.id, key: issue.key ?? issue.kind, at: this.clock.now() };
    const { count } = await this.prisma.db.tripIssue.createMany({ data, skipDuplicates: true });
    if (count === 0) return;
    this.realtime.refresh(fleetRoomsOf(trip), ['/dispatch']);
    if (!urgentIssues.includes(issue.kind)) return;
    const admins = await this.parties.listAdminIds({ partnerId: trip.partnerId });
    await this.inbox.notify(
      admins.map((userId) => ({
        userId,
        kind: 'tripNeedsAttention',
        values: { trip: trip.name },
        subject: { type: 'trip', id: trip.id },
        onceKey: `${issue.kind}:${trip.id}`,
      })),
    );
  }
}
