import { type Direction, type ServiceDate, addServiceDays, sameKerbM } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import type { Prisma } from '../generated/prisma/client';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import type { FormerTimes } from './dated-routes';
import { DeparturesService } from './departures.service';
import type { DepartureDraft, LineDraft } from './line-draft';
import { LineParties } from './line-parties';
import { type LineWithWays, stopsOf, toDepartureRow, withWays } from './line-rows';
import { type KeptStop, LineStops, type StoredStops, matchStops } from './line-stops.service';
import { LinesService } from './lines.service';
import { countPlaces } from './places-taken';

/**
 * Gives a running line a plan's stops and times from a date. It stays the same line, with the same
 * trips, so its code, crew, members, bookings and chats need no moving.
 */
@Injectable()
export class LineReplanning {
  constructor(
    private readonly prisma: PrismaService,
    private readonly parties: LineParties,
    private readonly lines: LinesService,
    private readonly stops: LineStops,
    private readonly departures: DeparturesService,
  ) {}

  /** The caller seats people at the stops, and then emits `stopsMoved` and `linesChanged`. */
  async rewrite(lineId: string, draft: LineDraft, fromDate: ServiceDate): Promise<StoredStops> {
    const { db } = this.prisma;
    await this.prisma.lock(`line:${lineId}`);
    const line = await db.line.findUniqueOrThrow({ where: { id: lineId }, include: withWays });
    await this.keepRouteUntil(line, addServiceDays(fromDate, -1));
    await this.followTerms(line, draft);
    for (const departure of draft.departures) await this.retime(line, departure, fromDate);
    const match = (direction: Direction): KeptStop[] => {
      const [before, site] = [stopsOf(line, direction), direction === 'toSite' ? -1 : 0];
      const kept = matchStops(before, draft.stops[direction], sameKerbM);
      // The site is the same stop, even when its pin has moved.
      const siteId = before.at(site)?.id;
      return kept.map((stop) =>
        stop === kept.at(site)
          ? { ...stop, id: siteId }
          : { ...stop, id: stop.id === siteId ? undefined : stop.id },
      );
    };
    const ways = { toSite: match('toSite'), toHome: match('toHome') };
    return this.stops.store(line, ways);
  }

  /** The vehicle stays until its partner swaps it. Meanwhile those who do not fit wait for a seat. */
  async askForSeats(lineId: string, fromDate: ServiceDate): Promise<void> {
    const { db } = this.prisma;
    const line = await db.line.findUniqueOrThrow({ where: { id: lineId } });
    const seats = await countPlaces(db, lineId, toDbDate(fromDate));
    if (seats > line.seats)
      await this.parties.tellAdmins(line, 'lineOutgrown', { date: fromDate, seats });
  }

  /** A route that was due to start after that day is overtaken, and never runs. */
  private async keepRouteUntil(line: LineWithWays, date: ServiceDate): Promise<void> {
    const [lineId, lastDate] = [line.id, toDbDate(date)];
    const times: FormerTimes = Object.fromEntries(
      line.departures.map(({ id, days, departTime, dayOffset }) => [
        id,
        { days, departTime, dayOffset },
      ]),
    );
    const route = line.formerRoutes.find((former) => former.lastDate >= lastDate) ?? {
      stops: line.stops,
      times,
    };
    const { formerRoute } = this.prisma.db;
    await formerRoute.deleteMany({ where: { lineId, lastDate: { gte: lastDate } } });
    await formerRoute.create({
      data: { ...route, lineId, lastDate } as Prisma.FormerRouteUncheckedCreateInput,
    });
  }

  /** What a partner has been offered, or has accepted, is a contract that a plan leaves alone. */
  private async followTerms(line: LineWithWays, draft: LineDraft): Promise<void> {
    const { planId, shiftId, partnerId, ratePiastres } = draft;
    const isFree = line.offerState === 'none' || line.offerState === 'declined';
    const isOffered = isFree && Boolean(partnerId);
    const updated = await this.prisma.db.line.update({
      where: { id: line.id },
      data: {
        planId,
        shiftId,
        ...(!line.vehicleId && { seats: draft.seats }),
        ...(isFree && { ratePiastres }),
        ...(isOffered && { partnerId, offerState: 'offered' }),
      },
    });
    if (isOffered) await this.lines.announceOffer(updated);
  }

  /** When the time changes, those that were set for some dates in its place lapse with it. */
  private async retime(
    line: LineWithWays,
    draft: DepartureDraft,
    fromDate: ServiceDate,
  ): Promise<void> {
    const { departure } = this.prisma.db;
    const row = toDepartureRow(draft);
    const old = line.departures.find(
      ({ direction, forMembers, validTo }) => direction === row.direction && forMembers && !validTo,
    );
    if (!old) {
      await departure.create({ data: { ...row, lineId: line.id } });
      return;
    }
    const validFrom = old.validFrom && new Date(Math.min(+old.validFrom, +toDbDate(fromDate)));
    await departure.update({ where: { id: old.id }, data: { ...row, validFrom } });
    if (old.departTime === row.departTime && old.dayOffset === row.dayOffset) return;
    await this.departures.writeTimes(old.id, { fromDate }, []);
  }
}
