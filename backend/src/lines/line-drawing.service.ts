import {
  type CityName,
  type CreateLineDto,
  type Direction,
  type LatLng,
  type Names,
  type StopDto,
  directions,
  straightM,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { idsOf, minBy } from '../common/collections';
import { Events } from '../common/events';
import type { Stop } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { toDepartureDraft } from './departures.service';
import type { StopDraft } from './line-draft';
import { linesChanged, stopsMoved } from './line-events';
import { LineRouter } from './line-router';
import { type LineWithWays, namesOf, stopsOf, toStopRow, withWays } from './line-rows';
import { LinesService } from './lines.service';

type Point = LatLng & { name: Names; id?: string };

/** Riders are told when their stop moves further than this. */
const noticeableM = 30;

/** A kerb going home within this distance of a drawn stop is taken to be the same stop. */
const sameStopM = 150;

const usualTimes = { toSite: '07:00', toHome: '17:00' };

/** Lines drawn by hand. The way home runs back through the same stops. */
@Injectable()
export class LineDrawing {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly audit: AuditService,
    private readonly router: LineRouter,
    private readonly lines: LinesService,
  ) {}

  /** The line belongs to the caller's company, or else to their partner. */
  create(actor: Actor, { stops, departures, ...dto }: CreateLineDto): Promise<string> {
    return this.prisma.transaction(async () => {
      const { db } = this.prisma;
      const { managedCompanyId: companyId } = actor;
      const partnerId = companyId ? null : actor.partnerId;
      if (!companyId && !partnerId) throw new ApiError('forbidden');
      const { city } = companyId
        ? await db.company.findUniqueOrThrow({ where: { id: companyId } })
        : await db.partner.findUniqueOrThrow({ where: { id: partnerId ?? '' } });
      const points = stops.map(({ lat, lng, label }) => ({
        lat,
        lng,
        name: { ar: label, en: label },
      }));
      const { id } = await this.lines.create({
        ...dto,
        city,
        companyId,
        partnerId,
        stops: this.routeBothWays(city, points, departures),
        departures: departures.map(toDepartureDraft),
      });
      const label = { en: 'Drew a line', ar: 'رسم خط' };
      await this.audit.record({
        actorId: actor.id,
        action: 'line.created',
        label,
        subjectId: id,
        companyId,
        partnerId,
        details: { name: dto.name },
      });
      return id;
    });
  }

  async redraw(lineId: string, stops: StopDto[]): Promise<void> {
    const line = await this.prisma.db.line.findUniqueOrThrow({
      where: { id: lineId },
      include: withWays,
    });
    const before = stopsOf(line, 'toSite');
    const points = stops.map(({ id, lat, lng, label }, index): Point => {
      const old = before.find((stop) => stop.id === id);
      if (id && (!old || stops.findIndex((stop) => stop.id === id) !== index))
        throw new ApiError('stopUnknown');
      const keepsName = old && [old.nameAr, old.nameEn].includes(label);
      return { id: old?.id, lat, lng, name: keepsName ? namesOf(old) : { ar: label, en: label } };
    });
    const drafts = this.routeBothWays(line.city, points, line.departures);
    const ids = { toSite: points.map(({ id }) => id), toHome: matchHomeStops(line, drafts.toHome) };
    const stopIds: string[] = [];
    for (const direction of directions)
      stopIds.push(...(await this.store(line, direction, drafts[direction], ids[direction])));
    await this.events.emit(stopsMoved, { lineId, stopIds });
    await this.events.emit(linesChanged, { lineIds: [lineId] });
  }

  private routeBothWays(
    city: CityName,
    points: Point[],
    departures: { direction: Direction; departTime: string }[],
  ): Record<Direction, StopDraft[]> {
    const route = (direction: Direction, ordered: Point[]): StopDraft[] =>
      this.router.route(
        city,
        ordered,
        departures.find((each) => each.direction === direction)?.departTime ??
          usualTimes[direction],
      );
    return { toSite: route('toSite', points), toHome: route('toHome', points.toReversed()) };
  }

  /** Returns the stops that moved or went. */
  private async store(
    line: LineWithWays,
    direction: Direction,
    drafts: StopDraft[],
    ids: (string | undefined)[],
  ): Promise<string[]> {
    const { stop } = this.prisma.db;
    const now: Stop[] = [];
    for (const [order, draft] of drafts.entries()) {
      const [id, data] = [ids[order], { lineId: line.id, ...toStopRow(draft, direction, order) }];
      now.push(await (id ? stop.update({ where: { id }, data }) : stop.create({ data })));
    }
    const before = stopsOf(line, direction);
    for (const gone of before.filter(({ id }) => !ids.includes(id))) {
      const replacedById = minBy(now, (other) => straightM(gone, other))?.id;
      await stop.update({
        where: { id: gone.id },
        data: { removedAt: this.clock.now(), replacedById },
      });
    }
    return idsOf(
      before.filter(
        (old) => !now.some((kept) => kept.id === old.id && straightM(old, kept) <= noticeableM),
      ),
    );
  }
}

function matchHomeStops(line: LineWithWays, drafts: StopDraft[]): (string | undefined)[] {
  const free = new Set(stopsOf(line, 'toHome'));
  return drafts.map((draft) => {
    const nearest = minBy([...free], (stop) => straightM(stop, draft));
    return nearest && straightM(nearest, draft) <= sameStopM && free.delete(nearest)
      ? nearest.id
      : undefined;
  });
}
