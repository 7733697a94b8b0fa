import {
  type Board,
  type BoardQuery,
  type BoardTrip,
  type CityName,
  type IssueView,
  type LocationUpdate,
  type Names,
  shownName,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Actor } from '../common/actor';
import { Clock } from '../common/clock';
import { groupBy, idsOf } from '../common/collections';
import type { Prisma } from '../generated/prisma/client';
import { namesOf } from '../lines/line-rows';
import { PrismaService } from '../prisma/prisma.service';
import { overseenBy } from '../trips/trip-access';
import { withStops } from '../trips/trip-rows';
import {
  type BoardScope,
  type TripRow,
  selectBoarded,
  selectExpected,
  selectIssues,
  selectPositions,
  selectTrips,
} from './board-query';

/** The read side of the dispatch board. It takes the same number of queries for any fleet. */
@Injectable()
export class DispatchService {
  /** By route, which never changes once it is stored. */
  private readonly stopNames = new LRUCache<string, Names[]>({ max: 40_000 });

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
    const [rows, expected, boarded, positions, issues] = await Promise.all([
      this.read<TripRow>(selectTrips(scope)),
      this.readByTrip<{ count: number }>(selectExpected(scope)),
      this.readByTrip<{ count: number }>(selectBoarded(scope)),
      this.readByTrip<LocationUpdate>(selectPositions(scope)),
      this.readByTrip<IssueView>(selectIssues(scope)),
    ]);
    await this.loadStopNames(rows.filter(({ state }) => state === 'started'));
    return rows.map(({ more: [routeId, isOneOff, name, displayName], ...trip }) => {
      const isRunning = trip.state === 'started';
      const position = (isRunning && positions.get(trip.id)?.[0]) || null;
      return Object.assign(trip, {
        driverName: shownName({ name, displayName }) || null,
        expected: isOneOff ? 1 : (expected.get(trip.id)?.[0].count ?? 0),
        boarded: boarded.get(trip.id)?.[0].count ?? 0,
        position,
        offRoute: position?.offRoute ?? false,
        stopNames: (isRunning && this.stopNames.get(routeId)) || [],
        issues: (issues.get(trip.id) ?? []).map(({ id, kind, detail, note, at }) => ({
          id,
          kind,
          detail,
          note,
          at,
        })),
      });
    });
  }

  private async read<Row>(query: Prisma.Sql): Promise<Row[]> {
    const [{ json }] = await this.prisma.db.$queryRaw<{ json: string }[]>(query);
    return JSON.parse(json);
  }

  private async readByTrip<Row>(query: Prisma.Sql): Promise<Map<string, Row[]>> {
    return groupBy(await this.read<Row & { tripId: string }>(query), ({ tripId }) => tripId);
  }

  private async getOwnCity({ managedCompanyId, partnerId }: Actor): Promise<CityName> {
    const { company, partner } = this.prisma.db;
    const own = managedCompanyId
      ? await company.findUniqueOrThrow({ where: { id: managedCompanyId } })
      : await partner.findUniqueOrThrow({ where: { id: partnerId ?? '' } });
    return own.city;
  }

  private async loadStopNames(running: TripRow[]): Promise<void> {
    const missing = running.filter(({ more: [routeId] }) => !this.stopNames.has(routeId));
    if (missing.length === 0) return;
    const trips = await this.prisma.db.trip.findMany({
      where: { id: { in: idsOf(missing) } },
      select: { routeId: true, ...withStops },
    });
    for (const { routeId, stops } of trips) this.stopNames.set(routeId, stops.map(namesOf));
  }
}
