import {
  type Board,
  type BoardPosition,
  type BoardQuery,
  type BoardTrip,
  type CityName,
  type IssueView,
  shownName,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../common/actor';
import { Clock } from '../common/clock';
import { groupBy } from '../common/collections';
import type { Prisma } from '../generated/prisma/client';
import { namesOf } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';
import { overseenBy } from '../trips/trip-access';
import { withStops } from '../trips/trip-rows';
import {
  type BoardScope,
  type TripColumns,
  selectBoarded,
  selectExpected,
  selectIssues,
  selectPositions,
  selectTrips,
} from './board-query';

/** Enough for the 20 s until the board is fetched again. */
const namedStops = 2;

/** The read side of the dispatch board. It takes the same number of queries for any fleet. */
@Injectable()
export class DispatchService {
  /** By route, which never changes once it is stored. */
  private readonly stops = new LRUCache<string, BoardTrip['nextStops']>({ max: 40_000 });

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
  ) {}

  async getBoard(actor: Actor, query: BoardQuery): Promise<Board> {
    const [today, owners] = [this.clock.today(), overseenBy(actor)];
    const date = query.date ?? today;
    const city = owners ? await this.getOwnCity(actor) : (query.city ?? 'cairo');
    const trips = await this.listTrips({ owners, city, date, isToday: date === today });
    return { date, city, trips, serverTime: this.clock.now().toISOString() };
  }

  private async listTrips(scope: BoardScope): Promise<BoardTrip[]> {
    const [trips, expected, boarded, positions, issues] = await Promise.all([
      this.read<TripColumns>(selectTrips(scope)),
      this.readByTrip<{ count: number }>(selectExpected(scope)),
      this.readByTrip<{ count: number }>(selectBoarded(scope)),
      this.readByTrip<BoardPosition>(selectPositions(scope)),
      this.readByTrip<IssueView>(selectIssues(scope)),
    ]);
    await this.loadStops(trips);
    return trips.id.map((id, row) => {
      const isRunning = trips.state[row] === 'started';
      const position = (isRunning && positions.get(id)?.[0]) || null;
      const stops = (isRunning && this.stops.get(trips.routeId[row])) || [];
      const nextOrder = position?.nextOrder ?? 0;
      return {
        id,
        name: trips.name[row],
        direction: trips.direction[row],
        state: trips.state[row],
        simulated: trips.simulated[row],
        delayS: trips.delayS[row],
        note: trips.note[row],
        serviceDate: trips.serviceDate[row],
        plannedStartAt: trips.plannedStartAt[row],
        startedAt: trips.startedAt[row],
        companyName: trips.companyName[row],
        plate: trips.plate[row],
        controllable: trips.controllable[row],
        driverName:
          shownName({ name: trips.fullName[row], displayName: trips.displayName[row] }) || null,
        expected: trips.isOneOff[row] ? 1 : (expected.get(id)?.[0].count ?? 0),
        boarded: boarded.get(id)?.[0].count ?? 0,
        position,
        offRoute: position?.offRoute ?? false,
        nextStops: stops.slice(nextOrder, nextOrder + namedStops),
        issues: (issues.get(id) ?? []).map(({ id, kind, detail, note, at }) => ({
          id,
          kind,
          detail,
          note,
          at,
        })),
      };
    });
  }

  private async read<Answer>(query: Prisma.Sql): Promise<Answer> {
    const [{ json }] = await this.prisma.db.$queryRaw<{ json: string }[]>(query);
    return JSON.parse(json);
  }

  private async readByTrip<Row>(query: Prisma.Sql): Promise<Map<string, Row[]>> {
    return groupBy(await this.read<(Row & { tripId: string })[]>(query), ({ tripId }) => tripId);
  }

  private async getOwnCity({ managedCompanyId, partnerId }: Actor): Promise<CityName> {
    const { company, partner } = this.prisma.db;
    const own = managedCompanyId
      ? await company.findUniqueOrThrow({ where: { id: managedCompanyId } })
      : await partner.findUniqueOrThrow({ where: { id: partnerId ?? '' } });
    return own.city;
  }

  private async loadStops({ id, state, routeId }: TripColumns): Promise<void> {
    const missing = id.filter(
      (_, row) => state[row] === 'started' && !this.stops.has(routeId[row]),
    );
    if (missing.length === 0) return;
    const trips = await this.prisma.db.trip.findMany({
      where: { id: { in: missing } },
      select: { routeId: true, ...withStops },
    });
    for (const trip of trips) {
      const stops = trip.stops.map((stop) => ({ order: stop.order, name: namesOf(stop) }));
      this.stops.set(trip.routeId, stops);
    }
  }
}
