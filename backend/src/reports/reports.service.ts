import {
  type FileReply,
  type IncidentsQuery,
  type Language,
  type MonthQuery,
  type MonthReport,
  type Page,
  type ReportExportQuery,
  type RiderIncident,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { groupBy } from '../common/collections';
import { Prisma } from '../generated/prisma/client';
import { LineParties } from '../lines/line-parties';
import { PrismaService } from '../prisma/prisma.service';
import { type TableExport, exportTable } from '../spreadsheets/export-table';
import { type TripFacts, runsHalfEmpty, sumFigures } from './figures';
import { incidentsSql, tripFactsSql } from './report-queries';
import { incidentsTable, statementTable, tripsTable } from './report-tables';

type IncidentRow = Omit<RiderIncident, 'plannedAt'> & { plannedAt: Date; total: number };

/** A company and its partner read the same trips through the same sums, so their figures agree. */
@Injectable()
export class ReportsService {
  constructor(
    private readonly prisma: PrismaService,
    private readonly parties: LineParties,
  ) {}

  async getMonth(actor: Actor, query: MonthQuery): Promise<MonthReport> {
    const trips = await this.listTrips(actor, query);
    const names = await this.parties.name(trips);
    const byContract = groupBy(
      trips,
      ({ lineId, partnerId, ratePiastres }) => `${lineId} ${partnerId} ${ratePiastres}`,
    );
    const lines = [...byContract.values()].map((own) => {
      const latest = own[own.length - 1];
      return {
        ...sumFigures(own),
        lineId: latest.lineId,
        name: latest.name,
        companyName: names.company(latest),
        partnerName: names.partner(latest),
        ratePiastres: latest.ratePiastres,
        seats: latest.capacity,
        suggestsReplan: runsHalfEmpty(own),
      };
    });
    const days = [...groupBy(trips, ({ date }) => date)].map(([date, own]) => ({
      ...sumFigures(own),
      date,
    }));
    return {
      total: sumFigures(trips),
      days: days.sort((a, b) => a.date.localeCompare(b.date)),
      lines: lines.sort((a, b) => a.name.localeCompare(b.name, 'ar', { numeric: true })),
    };
  }

  async listIncidents(actor: Actor, query: IncidentsQuery): Promise<Page<RiderIncident>> {
    const all = incidentsSql(actor, query, query.kind);
    const { skip, take } = pageWindow(query);
    const page = await this.readIncidents(Prisma.sql`${all} LIMIT ${take} OFFSET ${skip}`);
    if (page.items.length > 0 || skip === 0) return page;
    // A page past the end has no row to carry the total.
    return { ...(await this.readIncidents(Prisma.sql`${all} LIMIT 1`)), items: [] };
  }

  async export(actor: Actor, query: ReportExportQuery): Promise<FileReply> {
    const language = query.language ?? actor.language;
    return exportTable({
      ...(await this.buildTable(actor, query, language)),
      name: `${query.table}-${query.month.slice(0, 7)}`,
      format: query.format,
      rightToLeft: language === 'ar',
    });
  }

  private async buildTable(
    actor: Actor,
    query: ReportExportQuery,
    language: Language,
  ): Promise<Pick<TableExport, 'header' | 'rows'>> {
    if (query.table === 'statement') {
      const { lines, total } = await this.getMonth(actor, query);
      return statementTable(lines, total, language);
    }
    if (query.table === 'trips') {
      const trips = await this.listTrips(actor, query);
      const names = await this.parties.name(trips);
      return tripsTable(
        trips.map((trip) => ({ ...trip, ...names.crew(trip) })),
        language,
      );
    }
    const { items } = await this.readIncidents(incidentsSql(actor, query, query.table));
    return incidentsTable(items, language);
  }

  private listTrips(actor: Actor, query: MonthQuery): Promise<TripFacts[]> {
    return this.prisma.db.$queryRaw<TripFacts[]>(tripFactsSql(actor, query));
  }

  private async readIncidents(sql: Prisma.Sql): Promise<Page<RiderIncident>> {
    const rows = await this.prisma.db.$queryRaw<IncidentRow[]>(sql);
    return {
      total: rows[0]?.total ?? 0,
      items: rows.map(({ total: _total, ...row }) => ({
        ...row,
        plannedAt: row.plannedAt.toISOString(),
      })),
    };
  }
}
