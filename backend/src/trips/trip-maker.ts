import { randomUUID } from 'node:crypto';
import { type CityName, type Direction, cairoDate } from '@fleet/contracts';
import { Injectable } from '@nestjs/common';
import { ApiError } from '../common/api-error';
import type { Trip } from '../generated/prisma/client';
import { routeOn } from '../lines/dated-routes';
import type { StopDraft } from '../lines/line-draft';
import { LineParties } from '../lines/line-parties';
import { withWays } from '../lines/line-rows';
import { toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { TripNews } from './trip-news';
import { courseOf, courseThrough, inheritedFrom } from './trip-rows';
import { type NewTrip, TripStore } from './trip-store';

export interface ExtraRun {
  lineId: string;
  direction: Direction;
  startAt: Date;
  forMembers: boolean;
  vehicleId?: string | null;
  driverId?: string | null;
  simulated?: boolean;
}

export interface OneOff {
  requestId: string;
  riderId: string;
  partnerId: string;
  vehicleId: string;
  driverId: string;
  city: CityName;
  name: string;
  startAt: Date;
  stops: StopDraft[];
}

/** Trips outside the timetable. Both refuse a crew that is busy, or is not the partner's. */
@Injectable()
export class TripMaker {
  constructor(
    private readonly prisma: PrismaService,
    private readonly parties: LineParties,
    private readonly store: TripStore,
    private readonly news: TripNews,
  ) {}

  createExtraRun({
    lineId,
    direction,
    startAt,
    forMembers,
    simulated,
    ...chosen
  }: ExtraRun): Promise<Trip> {
    return this.prisma.transaction(async () => {
      const line = await this.prisma.db.line.findUniqueOrThrow({
        where: { id: lineId },
        include: withWays,
      });
      if (line.status !== 'active') throw new ApiError('lineState');
      const course = courseOf(routeOn(line, cairoDate(startAt)), direction);
      if (course.stops.length === 0) throw new ApiError('noWayHome');
      const crew = {
        vehicleId: chosen.vehicleId ?? (line.vehicleId as string),
        driverId: chosen.driverId ?? (line.driverId as string),
      };
      return this.create(
        { course, startAt },
        { ...inheritedFrom(line), ...crew, direction, forMembers, simulated },
      );
    });
  }

  createOneOff({ stops, startAt, ...fields }: OneOff): Promise<Trip> {
    const course = courseThrough(stops.map((stop) => ({ ...stop, id: randomUUID() })));
    return this.prisma.transaction(() => this.create({ course, startAt }, fields));
  }

  private async create(
    timed: Omit<NewTrip, 'fields'>,
    fields: Omit<NewTrip['fields'], 'capacity' | 'serviceDate'>,
  ): Promise<Trip> {
    const { seats: capacity } = await this.parties.getCrew(fields.partnerId, fields);
    const serviceDate = toDbDate(cairoDate(timed.startAt));
    const [trip] = await this.store.create([
      { ...timed, fields: { ...fields, capacity, serviceDate, crewPinned: true } },
    ]);
    await this.store.requireFreeCrew([trip.id]);
    if (!trip.simulated) await this.news.tellDriver(trip);
    return trip;
  }
}
