import {
  type Board,
  type BoardQuery,
  type BoardTrip,
  type CityName,
  type ServiceDate,
  addServiceDays,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { type Actor, isOperator, managesPartner } from '../common/actor';
import { Clock } from '../common/clock';
import { byId, distinct, groupBy, idsOf } from '../common/collections';
import type { Prisma } from '../generated/prisma/client';
import { LineParties } from '../lines/line-parties';
import { namesOf } from '../lines/line-rows';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { onTheList } from '../trips/trip-access';
import { toLocationUpdate } from '../trips/trip-views';
import { toSummary } from '../trips/trip-rows';

const openIssuesKeptDays = 7;

function overseenBy(actor: Actor): Prisma.TripWhereInput {
  if (isOperator(actor)) return {};
  const { managedCompanyId: companyId, partnerId } = actor;
  return {
    OR: [
      ...(companyId ? [{ companyId }] : []),
      ...(partnerId && managesPartner(actor, partnerId) ? [{ partnerId }] : []),
    ],
  };
}

const countsByTrip = (groups: { tripId: string; _count: number }[]): Map<string, number> =>
  new Map(groups.map(({ tripId, _count }) => [tripId, _count]));

/** The read side of the dispatch board. It takes the same number of queries for any fleet. */
@Injectable()
export class DispatchService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly parties: LineParties,
  ) {}

  async getBoard(actor: Actor, query: BoardQuery): Promise<Board> {
    const date = query.date ?? this.clock.today();
    const city = isOperator(actor) ? (query.city ?? 'cairo') : await this.getOwnCity(actor);
    const trips = await this.listTrips(actor, {
      AND: [
        overseenBy(actor),
        isOperator(actor) ? { city } : {},
        this.shownOn(date),
        // A trip that left the timetable is gone, unlike one cancelled for the day.
        { OR: [{ cancelCause: null }, { cancelCause: { not: 'timetable' } }] },
      ],
    });
    return { date, city, trips, serverTime: this.clock.now().toISOString() };
  }

  private shownOn(date: ServiceDate): Prisma.TripWhereInput {
    const onTheDate = { serviceDate: toDbDate(date) };
    if (date !== this.clock.today()) return onTheDate;
    const since = (days: number): Prisma.DateTimeFilter => ({
      gte: toDbDate(addServiceDays(date, -days)),
      lt: onTheDate.serviceDate,
    });
    return {
      OR: [
        onTheDate,
        { state: 'started' },
        // A night shift's trip home belongs to yesterday.
        { state: 'scheduled', serviceDate: since(1) },
        { serviceDate: since(openIssuesKeptDays), issues: { some: { resolvedAt: null } } },
      ],
    };
  }

  private async getOwnCity({ managedCompanyId, partnerId }: Actor): Promise<CityName> {
    const { company, partner } = this.prisma.db;
    const own = managedCompanyId
      ? await company.findUniqueOrThrow({ where: { id: managedCompanyId } })
      : await partner.findUniqueOrThrow({ where: { id: partnerId ?? '' } });
    return own.city;
  }

  private async listTrips(actor: Actor, where: Prisma.TripWhereInput): Promise<BoardTrip[]> {
    const { db } = this.prisma;
    const trips = await db.trip.findMany({
      where,
      include: { progress: true, issues: { where: { resolvedAt: null }, orderBy: { at: 'desc' } } },
      orderBy: [{ plannedStartAt: 'asc' }, { id: 'asc' }],
    });
    const tripId = { in: idsOf(trips) };
    const runningIds = idsOf(trips.filter(({ state }) => state === 'started'));
    const [names, drivers, stops, expected, boarded] = await Promise.all([
      this.parties.name(trips),
      db.user
        .findMany({ where: { id: { in: distinct(trips.map(({ driverId }) => driverId)) } } })
        .then(byId),
      db.tripStop
        .findMany({ where: { tripId: { in: runningIds } }, orderBy: { order: 'asc' } })
        .then((rows) => groupBy(rows, (stop) => stop.tripId)),
      db.seat
        .groupBy({ by: ['tripId'], where: { tripId, ...onTheList }, _count: true })
        .then(countsByTrip),
      db.pickupEvent
        .groupBy({
          by: ['tripId'],
          where: { tripId, current: true, status: { in: ['picked_up', 'dropped'] } },
          _count: true,
        })
        .then(countsByTrip),
    ]);

    return trips.map((trip) => {
      const controllable = managesPartner(actor, trip.partnerId);
      const progress = trip.state === 'started' ? trip.progress : null;
      return {
        ...toSummary(trip, names.crew(trip)),
        controllable,
        companyName: names.company(trip),
        partnerName: names.partner(trip),
        vehicleId: trip.vehicleId,
        driverId: trip.driverId,
        driverPhone: controllable ? (drivers.get(trip.driverId)?.phone ?? null) : null,
        startedAt: trip.startedAt?.toISOString() ?? null,
        endedAt: trip.endedAt?.toISOString() ?? null,
        capacity: trip.capacity,
        expected: trip.riderId ? 1 : (expected.get(trip.id) ?? 0),
        boarded: boarded.get(trip.id) ?? 0,
        position: progress && toLocationUpdate(progress),
        offRoute: progress?.offRoute ?? false,
        stopNames: (stops.get(trip.id) ?? []).map(namesOf),
        issues: trip.issues.map(({ id, kind, detail, note, at }) => ({
          id,
          kind,
          detail,
          note,
          at: at.toISOString(),
        })),
      };
    });
  }
}
