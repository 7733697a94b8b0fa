import { randomUUID } from 'node:crypto';
import {
  type CityName,
  type DriverTrip,
  addServiceDays,
  cairoDate,
  cairoInstant,
  cityNames,
  clockToMinute,
  drivingApi,
  earliestStartS,
  pointEveryS,
  serviceDates,
  weekdayOf,
} from '@fleet/contracts';
import { Injectable, Logger, type OnModuleDestroy } from '@nestjs/common';
import { setTimeout as sleep } from 'node:timers/promises';
import { SessionsService } from '../auth/sessions.service';
import { ApiCaller } from '../common/api-caller';
import { ApiError } from '../common/api-error';
import { Clock } from '../common/clock';
import { idsOf } from '../common/collections';
import type { Line, User } from '../generated/prisma/client';
import { PrismaService } from '../prisma/prisma.service';
import { type ExtraRun, TripMaker } from '../trips/trip-maker';
import { PassengerLists } from '../trips/passenger-lists';
import {
  loopDriverContact,
  reliefDriverContact,
  sampleContact,
  simulatedDriverDomain,
} from './sample-accounts';
import { sampleCities, sampleHistoryDays } from './sample-cities';
import { driveTrip } from './simulated-driver';

const tokenLifeMs = 600_000;
const historyPauseS = 3;

/** Keeps the demo alive at any hour. Its drivers sign in and call the API as phones do. */
@Injectable()
export class Simulator implements OnModuleDestroy {
  private readonly logger = new Logger(Simulator.name);
  private readonly stopping = new AbortController();
  private readonly callers = new Map<string, { caller: ApiCaller; sinceMs: number }>();
  private drivenUpToMs = new Map<string, number>();
  private work: Promise<unknown> = Promise.resolve();
  private url = '';

  constructor(
    private readonly prisma: PrismaService,
    private readonly clock: Clock,
    private readonly sessions: SessionsService,
    private readonly maker: TripMaker,
    private readonly lists: PassengerLists,
  ) {}

  start(url: string): void {
    this.url = url;
    this.work = Promise.all([
      this.keepDriving(),
      this.addHistory().catch((error: unknown) => this.logger.error(error)),
    ]);
  }

  async onModuleDestroy(): Promise<void> {
    this.stopping.abort();
    await this.work;
  }

  /** Ends early at shutdown. */
  private pause(seconds: number): Promise<null> {
    return sleep(seconds * 1000, null, { signal: this.stopping.signal }).catch(() => null);
  }

  private async keepDriving(): Promise<void> {
    const { signal } = this.stopping;
    while (!signal.aborted) {
      const turn = this.pause(pointEveryS);
      await this.tick().catch((error: unknown) => this.logger.error(error));
      await turn;
    }
  }

  private async tick(): Promise<void> {
    const { db } = this.prisma;
    for (const city of cityNames) await this.keepRunsGoing(city);
    const drivers = await db.user.findMany({
      where: { isSample: true, email: { endsWith: simulatedDriverDomain } },
    });
    const theirs = { driverId: { in: idsOf(drivers) } };
    await db.trip.updateMany({
      where: { ...theirs, simulated: false, state: 'scheduled' },
      data: { simulated: true },
    });
    await db.trip.updateMany({
      where: { NOT: theirs, simulated: true, state: 'scheduled' },
      data: { simulated: false },
    });
    const due = await db.trip.findMany({
      where: {
        ...theirs,
        state: { in: ['scheduled', 'started'] },
        plannedStartAt: { lte: this.clock.now() },
      },
    });

    const before = this.drivenUpToMs;
    this.drivenUpToMs = new Map();
    for (const user of drivers.filter(({ id }) => due.some(({ driverId }) => driverId === id))) {
      const driver = await this.signIn(user);
      const { trips } = await driver.call(drivingApi.trips);
      for (const trip of trips.filter(({ id }) => idsOf(due).includes(id))) {
        const nowMs = this.clock.now().getTime();
        await driveTrip(driver, trip, before.get(trip.id) ?? 0, nowMs);
        this.drivenUpToMs.set(trip.id, nowMs);
      }
    }
  }

  /** A simulated bus is always out on the sample rider's line, and the sample driver can always start a trip. */
  private async keepRunsGoing(city: CityName): Promise<void> {
    const { db } = this.prisma;
    const find = (email: string): Promise<User | null> => db.user.findUnique({ where: { email } });
    const [looper, driver, rider] = [
      await find(loopDriverContact(city)),
      await find(sampleContact('driver', city)),
      await find(sampleContact('rider', city)),
    ];
    const isIdle = async ({ id }: User): Promise<boolean> => {
      const startable = {
        state: 'scheduled' as const,
        plannedStartAt: { lt: this.clock.inSeconds(earliestStartS) },
      };
      return !(await db.trip.count({
        where: { driverId: id, OR: [{ state: 'started' }, startable] },
      }));
    };

    if (looper?.partnerId && rider && (await isIdle(looper))) {
      const line = await db.line.findFirst({
        where: {
          partnerId: looper.partnerId,
          status: 'active',
          members: { some: { userId: rider.id } },
        },
        orderBy: { createdAt: 'asc' },
      });
      const vehicle = await db.vehicle.findFirst({
        where: { partnerId: looper.partnerId, plate: { endsWith: '1000' }, active: true },
      });
      if (vehicle)
        await this.tryRun(line, {
          startAt: this.clock.now(),
          driverId: looper.id,
          vehicleId: vehicle.id,
          simulated: true,
        });
    }
    if (driver && (await isIdle(driver))) {
      await this.tryRun(
        await db.line.findFirst({ where: { driverId: driver.id, status: 'active' } }),
        { startAt: this.clock.inSeconds(600) },
      );
    }
  }

  /** Whoever is trying the demo may have given the crew other work. */
  private async tryRun(
    line: Line | null,
    run: Pick<ExtraRun, 'startAt'> & Partial<ExtraRun>,
  ): Promise<void> {
    if (!line) return;
    await this.maker
      .createExtraRun({ lineId: line.id, direction: 'toSite', forMembers: true, ...run })
      .catch((error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
      });
  }

  /** Fills in the week before the sample lines were made, and carries on after a restart. */
  private async addHistory(): Promise<void> {
    const { db } = this.prisma;
    const names = Object.values(sampleCities).flatMap(({ companyLines }) =>
      companyLines.map(({ name }) => name),
    );
    const departures = await db.departure.findMany({
      where: { line: { name: { in: names }, status: 'active' } },
      include: { line: true },
    });
    if (departures.length === 0) return;
    const madeOn = cairoDate(departures[0].line.createdAt);
    for (const date of serviceDates(
      addServiceDays(madeOn, -sampleHistoryDays),
      addServiceDays(madeOn, -1),
    ).toReversed()) {
      for (const { line, direction, departTime } of departures.filter(({ days }) =>
        days.includes(weekdayOf(date)),
      )) {
        const startAt = cairoInstant(date, clockToMinute(departTime));
        if (await db.trip.count({ where: { lineId: line.id, plannedStartAt: startAt } })) continue;
        // The embedded database shares the server's one thread, so pages need room between trips.
        await this.pause(historyPauseS);
        if (this.stopping.signal.aborted) return;
        const relief = await db.user.findUniqueOrThrow({
          where: { email: reliefDriverContact(line.city) },
        });
        const { id } = await this.maker.createExtraRun({
          driverId: relief.id,
          lineId: line.id,
          direction,
          startAt,
          forMembers: true,
          simulated: true,
        });
        const trip: DriverTrip = await this.lists.getWithPassengers(id);
        await driveTrip(await this.signIn(relief), trip, 0, Infinity);
      }
    }
  }

  private async signIn(user: User): Promise<ApiCaller> {
    const known = this.callers.get(user.id);
    if (known && Date.now() - known.sinceMs < tokenLifeMs) return known.caller;
    const { accessToken } = await this.sessions.open(user, randomUUID());
    const caller = new ApiCaller(this.url, accessToken);
    this.callers.set(user.id, { caller, sinceMs: Date.now() });
    return caller;
  }
}
