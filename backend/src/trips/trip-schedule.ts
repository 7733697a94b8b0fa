import { addServiceDays, horizonDays, serviceDates } from '@fleet/contracts';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { calendarChanged } from '../calendar/calendar-events';
import { CalendarService } from '../calendar/calendar.service';
import { Clock } from '../common/clock';
import { byId, distinct, groupBy, idsOf } from '../common/collections';
import { Events } from '../common/events';
import type { Prisma, Trip } from '../generated/prisma/client';
import { Jobs } from '../jobs/jobs.service';
import { linesChanged } from '../lines/line-events';
import { withWays } from '../lines/line-rows';
import { fromDbDate, toDbDate } from '../prisma/db-dates';
import { PrismaService } from '../prisma/prisma.service';
import { tripCrewsChanged, tripsCreated } from './trip-events';
import { TripNews } from './trip-news';
import { planOf } from './trip-rows';
import { type NewTrip, TripStore } from './trip-store';
import { listWantedTrips, runKey } from './wanted-trips';

type Pair = { trip: Trip; wanted: NewTrip };

const linesPerBatch = 25;

/** Departures are whole minutes, so any re-plan moves every stop's time by less than this. */
const noticeableMs = 60_000;

const isWithdrawn = ({ cancelCause }: Trip): boolean =>
  cancelCause === 'timetable' || cancelCause === 'holiday';

/** What has to change in a trip's own row, its plan aside. A crew that the dispatcher chose stays. */
function listChanges({ trip, wanted: { fields } }: Pair): Prisma.TripUncheckedUpdateInput {
  const keepsCrew = trip.crewPinned && trip.partnerId === fields.partnerId;
  const crewKeys = keepsCrew ? [] : (['driverId', 'vehicleId', 'capacity'] as const);
  const changed = (['name', 'partnerId', 'ratePiastres', ...crewKeys] as const).filter(
    (key) => trip[key] !== fields[key],
  );
  return {
    ...Object.fromEntries(changed.map((key) => [key, fields[key]])),
    ...(changed.includes('driverId') && { formerDriverIds: { push: trip.driverId } }),
    ...(trip.state === 'cancelled' && { state: 'scheduled', cancelCause: null, note: null }),
  };
}

/** Keeps the coming trips equal to what the lines and the calendar say, however often it runs. */
@Injectable()
export class TripSchedule implements OnModuleInit {
  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly events: Events,
    private readonly jobs: Jobs,
    private readonly calendar: CalendarService,
    private readonly store: TripStore,
    private readonly news: TripNews,
  ) {}

  onModuleInit(): void {
    this.jobs.define({
      name: 'schedule-trips',
      everyS: 3600,
      run: (signal) => this.scheduleAll({}, signal),
    });
    this.events.on(linesChanged, ({ lineIds, mustGoThrough }) =>
      this.schedule(lineIds, { refuseClashes: !mustGoThrough }),
    );
    this.events.on(calendarChanged, ({ city, companyId }) =>
      this.scheduleAll(city ? { city } : { companyId }),
    );
  }

  private async scheduleAll(where: Prisma.LineWhereInput, signal?: AbortSignal): Promise<void> {
    const ids = idsOf(
      await this.prisma.db.line.findMany({
        where: { ...where, status: 'active' },
        select: { id: true },
        orderBy: { id: 'asc' },
      }),
    );
    for (let from = 0; from < ids.length && !signal?.aborted; from += linesPerBatch) {
      await this.schedule(ids.slice(from, from + linesPerBatch), { refuseClashes: false });
    }
  }

  schedule(lineIds: string[], { refuseClashes }: { refuseClashes: boolean }): Promise<void> {
    return this.prisma.transaction(async () => {
      for (const id of lineIds.toSorted()) await this.prisma.lock(`line:${id}`);
      // Yesterday's service date still has the night shift's trip home.
      const today = this.clock.today();
      const dates = serviceDates(addServiceDays(today, -1), addServiceDays(today, horizonDays));
      const { trips: wanted, holidays, stoppedLineIds } = await this.loadWanted(lineIds, dates);
      const where = { lineId: { in: lineIds }, serviceDate: { gte: toDbDate(dates[0]) } };
      const existing = await this.store.lock(
        idsOf(await this.prisma.db.trip.findMany({ where, select: { id: true } })),
      );

      const now = this.clock.now();
      const isAhead = ({ course, startAt }: NewTrip): boolean =>
        planOf(course, startAt).plannedEndAt > now;
      const keyOf = (trip: Trip): string => runKey(trip.departureId, fromDbDate(trip.serviceDate));
      const [pairs, unwanted]: [Pair[], Trip[]] = [[], []];
      for (const trip of existing) {
        const want = wanted.get(keyOf(trip));
        wanted.delete(keyOf(trip));
        const isOpen =
          trip.state === 'scheduled'
            ? trip.plannedEndAt > now
            : trip.state === 'cancelled' && isWithdrawn(trip) && want && isAhead(want);
        if (isOpen && want) pairs.push({ trip, wanted: want });
        else if (isOpen && (trip.departureId || stoppedLineIds.includes(trip.lineId ?? '')))
          unwanted.push(trip);
      }

      for (const [holiday, trips] of groupBy(unwanted, (trip) => holidays.get(keyOf(trip)))) {
        await this.store.cancel(idsOf(trips), holiday ? 'holiday' : 'timetable', holiday ?? null);
      }
      const touched = [
        ...(await this.revise(pairs)),
        ...(await this.store.create([...wanted.values()].filter(isAhead))),
      ];
      await (refuseClashes
        ? this.store.requireFreeCrew(idsOf(touched))
        : this.store.flagClashes(touched));
    });
  }

  private async loadWanted(
    lineIds: string[],
    dates: string[],
  ): Promise<ReturnType<typeof listWantedTrips> & { stoppedLineIds: string[] }> {
    const { db } = this.prisma;
    const lines = await db.line.findMany({ where: { id: { in: lineIds } }, include: withWays });
    const vehicleIds = distinct(
      lines.flatMap((line) => [line, ...line.departures].map(({ vehicleId }) => vehicleId)),
    );
    const vehicles = byId(await db.vehicle.findMany({ where: { id: { in: vehicleIds } } }));
    const rulesOf = await this.calendar.loadRules(dates[0]);
    const all = lines.map((line) =>
      listWantedTrips(line, rulesOf(line), dates, (id) => vehicles.get(id)?.seats ?? 0),
    );
    return {
      trips: new Map(all.flatMap(({ trips }) => [...trips])),
      holidays: new Map(all.flatMap(({ holidays }) => [...holidays])),
      stoppedLineIds: idsOf(lines.filter(({ status }) => status !== 'active')),
    };
  }

  /** Brings existing trips into line, tells their riders, and returns those that changed. */
  private async revise(pairs: Pair[]): Promise<Trip[]> {
    const { db } = this.prisma;
    const isRetimed = ({ trip, wanted }: Pair): boolean => +trip.plannedStartAt !== +wanted.startAt;
    const replanned = pairs.filter(
      (pair) => isRetimed(pair) || pair.trip.routeId !== pair.wanted.course.routeId,
    );
    const edited = pairs.filter((pair) => Object.keys(listChanges(pair)).length > 0);
    const changedIds = distinct([...replanned, ...edited].map(({ trip }) => trip.id));
    if (changedIds.length === 0) return [];

    const toldTimes = await this.news.loadBoardingTimes(replanned.map(({ trip }) => trip.id));
    await this.store.replan(replanned.map(({ trip, wanted }) => ({ ...wanted, id: trip.id })));
    for (const pair of edited)
      await db.trip.update({ where: { id: pair.trip.id }, data: listChanges(pair) });
    const changed = byId(await db.trip.findMany({ where: { id: { in: changedIds } } }));
    const where = (test: (pair: Pair, now: Trip) => boolean): Trip[] =>
      pairs.flatMap((pair) => {
        const now = changed.get(pair.trip.id);
        return now && test(pair, now) ? now : [];
      });
    const wasRunning = ({ trip }: Pair): boolean => trip.state === 'scheduled';
    const restored = where((pair) => !wasRunning(pair));

    await this.events.emit(tripCrewsChanged, { tripIds: edited.map(({ trip }) => trip.id) });
    await this.events.emit(tripsCreated, { tripIds: idsOf(restored) });
    await this.news.tellRiders(restored, 'tripRestored');
    await this.news.tellRiders(
      where((pair) => wasRunning(pair) && replanned.includes(pair)),
      'tripRetimed',
      { only: ({ id, boardAt }) => Math.abs(+boardAt - +(toldTimes.get(id) ?? 0)) >= noticeableMs },
    );
    await this.news.tellOfNewVehicle(
      where((pair, now) => wasRunning(pair) && now.vehicleId !== pair.trip.vehicleId),
    );
    await this.news.refresh([...changed.values()], { accessChanged: true });
    return [...changed.values()];
  }
}
