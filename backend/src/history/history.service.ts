import {
  type CrewView,
  type FileReply,
  type HistoryQuery,
  type Page,
  type PastTrip,
  type TripReplay,
  addServiceDays,
  maxHistoryDays,
  pageWindow,
  serviceDaysBetween,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import type { Prisma, Trip } from '../generated/prisma/client';
import { requireOrdered } from '../lines/departures.service';
import { LineParties } from '../lines/line-parties';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { type TableCell, exportTable } from '../spreadsheets/export-table';
import { summariseTrack } from '../tracking/clean-track';
import { TrackService } from '../tracking/track.service';
import { PassengerLists } from '../trips/passenger-lists';
import { overseenBy } from '../trips/trip-access';
import { toSummary } from '../trips/trip-rows';
import { exportedFields, headers, toExportedRow } from './history-table';

const maxExported = 100_000;

const newestFirst: Prisma.TripOrderByWithRelationInput[] = [
  { serviceDate: 'desc' },
  { plannedStartAt: 'desc' },
  { id: 'asc' },
];

function toPastTrip(trip: Trip, crew: CrewView): PastTrip {
  const { maxSpeedKmh, distanceM } = trip;
  return {
    ...toSummary(trip, crew),
    maxSpeedKmh,
    distanceM,
    startedAt: trip.startedAt?.toISOString() ?? null,
    endedAt: trip.endedAt?.toISOString() ?? null,
  };
}

function tripsSeenBy(actor: Actor): Prisma.TripWhereInput {
  const owners = overseenBy(actor);
  if (!owners) return {};
  const { companyId, partnerId } = owners;
  return { OR: [...(companyId ? [{ companyId }] : []), ...(partnerId ? [{ partnerId }] : [])] };
}

@Injectable()
export class HistoryService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly parties: LineParties,
    private readonly lists: PassengerLists,
    private readonly tracks: TrackService,
  ) {}

  async list(actor: Actor, query: HistoryQuery): Promise<Page<PastTrip>> {
    const where = this.toFilter(actor, query);
    const [items, total] = await Promise.all([
      this.read(where, pageWindow(query)),
      this.count(where),
    ]);
    return { items, total };
  }

  async export(actor: Actor, query: HistoryQuery): Promise<FileReply> {
    const where = this.toFilter(actor, query);
    if ((await this.count(where)) > maxExported)
      throw new ApiError('tooManyTrips', { max: maxExported });
    const rows: TableCell[][] = [];
    // A week at a time, so that live positions get their turn in between.
    for (let day = query.toDate; day >= query.fromDate; day = addServiceDays(day, -7)) {
      const week = { gt: toDbDate(addServiceDays(day, -7)), lte: toDbDate(day) };
      const trips = await this.prisma.db.trip.findMany({
        where: { AND: [where, { serviceDate: week }], NOT: this.stillToCome },
        select: exportedFields,
        orderBy: newestFirst,
      });
      const names = await this.parties.name(trips);
      for (const trip of trips) rows.push(toExportedRow(trip, names.crew(trip), actor.language));
    }
    return exportTable({
      name: `trips-${query.fromDate}-${query.toDate}`,
      format: 'csv',
      header: headers[actor.language],
      rows,
    });
  }

  async replay(actor: Actor, id: string): Promise<TripReplay> {
    const view = await this.lists.inspect(actor, id);
    const trip = await this.prisma.db.trip.findUniqueOrThrow({ where: { id } });
    const fixes = await this.tracks.read(trip);
    const points = fixes.map(({ atMs, lat, lng, speedKmh, heading }) => ({
      lat,
      lng,
      speedKmh,
      heading,
      at: new Date(atMs).toISOString(),
    }));
    // A running trip's figures are not stored until it ends.
    const soFar = trip.state === 'started' && summariseTrack(fixes);
    return { ...view, ...toPastTrip(trip, view), ...soFar, points };
  }

  private toFilter(
    actor: Actor,
    { fromDate, toDate, vehicleId }: HistoryQuery,
  ): Prisma.TripWhereInput {
    requireOrdered(fromDate, toDate);
    if (serviceDaysBetween(fromDate, toDate) >= maxHistoryDays)
      throw new ApiError('rangeTooLong', { days: maxHistoryDays });
    return {
      serviceDate: { gte: toDbDate(fromDate), lte: toDbDate(toDate) },
      vehicleId: vehicleId ?? undefined,
      ...tripsSeenBy(actor),
    };
  }

  private get stillToCome(): Prisma.TripWhereInput {
    return { startedAt: null, plannedStartAt: { gt: this.clock.now() } };
  }

  /** All of the dates are counted from an index alone, and only the latest days from the table. */
  private async count(where: Prisma.TripWhereInput): Promise<number> {
    const { trip } = this.prisma.db;
    const latest = { serviceDate: { gte: toDbDate(addServiceDays(this.clock.today(), -2)) } };
    const all = await trip.count({ where, select: { serviceDate: true } });
    return (
      all.serviceDate - (await trip.count({ where: { AND: [where, latest, this.stillToCome] } }))
    );
  }

  private async read(
    where: Prisma.TripWhereInput,
    window: { skip: number; take: number },
  ): Promise<PastTrip[]> {
    const trips = await this.prisma.db.trip.findMany({
      where: { ...where, NOT: this.stillToCome },
      orderBy: newestFirst,
      ...window,
    });
    const names = await this.parties.name(trips);
    return trips.map((trip) => toPastTrip(trip, names.crew(trip)));
  }
}
