import {
  type CityName,
  type CreateLineDto,
  type Direction,
  type LatLng,
  type Names,
  type StopDto,
} from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { AuditService } from '../audit/audit.service';
import type { Actor } from '../common/actor';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { Events } from '../common/events';
import { PrismaService } from '../prisma/prisma.service';
import { findRouteStart } from './dated-routes';
import { toDepartureDraft } from './departures.service';
import type { StopDraft } from './line-draft';
import { linesChanged, stopsMoved } from './line-events';
import { LineRouter } from './line-router';
import { namesOf, stopsOf, withWays } from './line-rows';
import { LineStops, matchStops } from './line-stops.service';
import { LinesService } from './lines.service';

type Point = LatLng & { name: Names; id?: string };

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
    private readonly stops: LineStops,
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

  /** Redraws the newest route. Where a re-plan has set one for a later date, that is the one. */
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
    const { movedIds } = await this.stops.store(line, {
      toSite: drafts.toSite.map((draft, index) => ({ ...draft, id: points[index].id })),
      toHome: matchStops(stopsOf(line, 'toHome'), drafts.toHome, sameStopM),
    });
    const today = this.clock.today();
    const fromDate = findRouteStart(line, today) ?? today;
    await this.events.emit(stopsMoved, { lineId, stopIds: movedIds, fromDate });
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
}
