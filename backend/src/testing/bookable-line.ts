import {
  type BookingRules,
  type Direction,
  type LatLng,
  type ServiceDate,
  type JourneyDto,
  straightM,
} from '@fleet/contracts';
import { randomUUID } from 'node:crypto';
import type { DepartureDraft, LineDraft, StopDraft } from '../lines/line-draft';
import { LinesService } from '../lines/lines.service';
import { toDbDate } from '../prisma/db-dates';
import type { TestApp, TestPerson } from './test-app';

/** Four stops across Nasr City, about two kilometres apart. */
export const corridor: LatLng[] = [31.31, 31.33, 31.35, 31.37].map((lng) => ({ lat: 30.06, lng }));

export const everyDay = [0, 1, 2, 3, 4, 5, 6];

/** Ten minutes from each stop to the next. */
export function draftStops(points: LatLng[]): StopDraft[] {
  let alongM = 0;
  return points.map((point, index) => {
    const before = points[index - 1];
    alongM += before ? Math.round(straightM(before, point)) : 0;
    const name = { en: `Stop ${index + 1}`, ar: `محطة ${index + 1}` };
    return { ...point, name, offsetS: index * 600, alongM, path: before ? [before, point] : [] };
  });
}

export interface BookableLineOptions extends Partial<Omit<LineDraft, 'booking'>> {
  points?: LatLng[];
  booking?: Partial<BookingRules>;
}

export interface BookableLine {
  id: string;
  code: string;
  stopIds: Record<Direction, string[]>;
  partnerId: string;
  owner: TestPerson;
  driver: TestPerson;
  addVehicle(seats: number): Promise<string>;
  /** The `run`-th trip of that date, between two stops given by their order. */
  journey(
    date: ServiceDate,
    options?: { from?: number; to?: number; run?: number; direction?: Direction },
  ): Promise<JourneyDto>;
}

/** A running public line of a new partner, at EGP 25 in cash, with its trips made. */
export async function addBookableLine(
  app: TestApp,
  { points = corridor, seats = 2, booking, ...draft }: BookableLineOptions = {},
): Promise<BookableLine> {
  const { db } = app;
  const { id: partnerId } = await db.partner.create({
    data: { name: `Coaches ${randomUUID()}`, city: 'cairo' },
  });
  const owner = await app.person({ grant: { role: 'partner', partnerId } });
  const driver = await app.person({ name: 'Samir Fathy', grant: { role: 'driver', partnerId } });
  const addVehicle = async (size: number): Promise<string> =>
    (
      await db.vehicle.create({
        data: {
          partnerId,
          plate: randomUUID().slice(0, 7),
          category: 'van',
          seats: size,
        },
      })
    ).id;

  const secondCrew = {
    vehicleId: await addVehicle(seats),
    driverId: (await app.person({ grant: { role: 'driver', partnerId } })).id,
  };
  const departures: DepartureDraft[] = [
    { direction: 'toSite', days: everyDay, departTime: '07:00' },
    { direction: 'toSite', days: everyDay, departTime: '07:20', forMembers: false, ...secondCrew },
    { direction: 'toHome', days: everyDay, departTime: '17:00' },
  ];

  const line = await app.get(LinesService).create({
    name: 'Nasr Road',
    kind: 'private',
    city: 'cairo',
    seats,
    partnerId,
    vehicleId: await addVehicle(seats),
    driverId: driver.id,
    stops: { toSite: draftStops(points), toHome: draftStops(points.toReversed()) },
    departures,
    booking: { audience: 'public', payer: 'rider', baseFarePiastres: 2500, ...booking },
    ...draft,
  });
  await app.settle();

  return {
    ...line,
    partnerId,
    owner,
    driver,
    addVehicle,
    async journey(date, { from = 0, to = points.length - 1, run = 0, direction = 'toSite' } = {}) {
      const trip = await db.trip.findFirstOrThrow({
        where: { lineId: line.id, serviceDate: toDbDate(date), direction },
        orderBy: { plannedStartAt: 'asc' },
        skip: run,
      });
      const stopIds = line.stopIds[direction];
      return { tripId: trip.id, fromStopId: stopIds[from], toStopId: stopIds[to] };
    },
  };
}
