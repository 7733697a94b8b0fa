import {
  type LineDetail,
  type LineListing,
  type LinesQuery,
  type Page,
  pageWindow,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../common/actor';
import { orNotFound } from '../common/api-error';
import { Clock } from '../common/clock';
import { groupBy, idsOf, pick } from '../common/collections';
import type { Departure, Line, Prisma } from '../generated/prisma/client';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { findRouteStart } from './dated-routes';
import { linesSeenBy, ownsLine, runsLine } from './line-access';
import { LineParties } from './line-parties';
import { bookingRulesOf, toLineView, withWays } from './line-rows';
import { livePlaces, mostRiding } from './places-taken';

/** Lines as their companies and partners see them. */
@Injectable()
export class LineListings {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly parties: LineParties,
  ) {}

  async list(actor: Actor, query: LinesQuery): Promise<Page<LineListing>> {
    const { line } = this.prisma.db;
    const where: Prisma.LineWhereInput = {
      ...linesSeenBy(actor),
      status: query.status ?? { not: 'archived' },
      name: query.search
        ? { contains: query.search.replace(/[\\%_]/g, '\\$&'), mode: 'insensitive' }
        : undefined,
    };
    const lines = await line.findMany({
      where,
      include: { departures: withWays.departures },
      orderBy: [{ status: 'asc' }, { name: 'asc' }, { id: 'asc' }],
      ...pageWindow(query),
    });
    return { items: await this.describe(actor, lines), total: await line.count({ where }) };
  }

  async get(actor: Actor, id: string): Promise<LineDetail> {
    const line = orNotFound(
      await this.prisma.db.line.findFirst({
        where: { id, ...linesSeenBy(actor) },
        include: withWays,
      }),
    );
    const [listing] = await this.describe(actor, [line]);
    return {
      ...listing,
      ...toLineView(line, listing.companyName),
      requiresApproval: line.requiresApproval,
      booking: bookingRulesOf(line),
      routeFrom: findRouteStart(line, this.clock.today()),
    };
  }

  private async describe(
    actor: Actor,
    lines: (Line & { departures: Departure[] })[],
  ): Promise<LineListing[]> {
    const names = await this.parties.name(lines);
    const today = toDbDate(this.clock.today());
    const places = await this.prisma.db.lineMember.findMany({
      where: { lineId: { in: idsOf(lines) }, ...livePlaces(today) },
      select: { lineId: true, state: true, validFrom: true, validTo: true },
    });
    const placesByLine = groupBy(places, ({ lineId }) => lineId);
    return lines.map((line) => {
      const held = placesByLine.get(line.id) ?? [];
      const active = held.filter(({ state }) => state === 'active');
      const isOwner = ownsLine(actor, line);
      return {
        ...pick(line, ['id', 'name', 'kind', 'status', 'city', 'seats']),
        ...pick(line, ['partnerId', 'offerState', 'ratePiastres', 'vehicleId', 'driverId']),
        isOwner,
        ...names.crew(line),
        companyName: names.company(line),
        partnerName: names.partner(line),
        code: isOwner ? line.code : null,
        isPartner: runsLine(actor, line),
        members: mostRiding(active, today),
        applicants: held.length - active.length,
        departTime:
          line.departures.find(({ direction }) => direction === 'toSite')?.departTime ?? null,
      };
    });
  }
}
