import { createHash } from 'node:crypto';
import {
  type DriverTrip,
  type LatLng,
  type MarkDto,
  type PickupStatus,
  type PointDto,
  drivingApi,
  headingOf,
  straightM,
} from '@fleet/contracts';
import type { ApiCaller } from '../common/api-caller';
import { minBy } from '../common/collections';

export interface Step {
  atMs: number;
  /** Safe to repeat: its client id depends only on the trip and the step. */
  perform(driver: ApiCaller, trip: DriverTrip): Promise<void>;
}

export interface TripScript {
  steps: Step[];
  pointAt(atMs: number): PointDto;
}

const dwellMs = 40_000;

const digestOf = (text: string): Buffer => createHash('sha256').update(text).digest();

/** From 0 to 1, and always the same for one text. */
const luckOf = (text: string): number => digestOf(text).readUInt16BE() / 65_536;

function uuidOf(text: string): string {
  return digestOf(text)
    .toString('hex')
    .replace(/^(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-4$3-8$4-$5');
}

/** The road from each stop to the next. */
function splitLegs({ path, stops }: DriverTrip): LatLng[][] {
  let rest = path;
  return stops.slice(1).map((stop, index) => {
    const end =
      index === stops.length - 2
        ? rest.length - 1
        : rest.indexOf(minBy(rest, (point) => straightM(point, stop)) as LatLng);
    const leg = [stops[index], ...rest.slice(1, end), stop];
    rest = rest.slice(end);
    return leg;
  });
}

function driveAlong(leg: LatLng[], share: number, durationMs: number): Omit<PointDto, 'at'> {
  const lengths = leg.slice(1).map((point, index) => straightM(leg[index], point));
  const totalM = lengths.reduce((sum, lengthM) => sum + lengthM, 0);
  let [index, leftM] = [0, totalM * share];
  while (index < lengths.length - 1 && leftM > lengths[index]) leftM -= lengths[index++];
  const [from, to, part] = [leg[index], leg[index + 1], leftM / (lengths[index] || 1)];
  return {
    lat: from.lat + (to.lat - from.lat) * part,
    lng: from.lng + (to.lng - from.lng) * part,
    heading: headingOf(from, to),
    speedKmh: share < 1 ? Math.round((totalM / durationMs) * 3600) : 0,
  };
}

/** How a simulated driver does a trip: a little late, with the odd no-show. */
export function scriptTrip(trip: DriverTrip): TripScript {
  const startMs = Date.parse(trip.plannedStartAt) + trip.delayS * 1000;
  const pace = 0.97 + luckOf(trip.id) ** 2 * 0.2;
  const arrivalsMs = trip.stops.map(
    ({ plannedAt }) => startMs + (Date.parse(plannedAt) - Date.parse(trip.plannedStartAt)) * pace,
  );
  // The bus pulls away from its first stop at once, so a new demo has something moving.
  const leavesMs = arrivalsMs.map((atMs, order) => atMs + (order ? dwellMs : 0));
  const legs = splitLegs(trip);

  const action = (
    key: string,
    atMs: number,
  ): { tripId: string; clientId: string; at: string; seq: number } => ({
    tripId: trip.id,
    clientId: uuidOf(`${trip.id} ${key}`),
    at: new Date(atMs).toISOString(),
    seq: Math.round(atMs),
  });

  async function serveStop(
    driver: ApiCaller,
    { passengers }: DriverTrip,
    order: number,
  ): Promise<void> {
    for (const { memberRef, fromOrder, toOrder } of passengers) {
      const isAbsent = !trip.school && luckOf(memberRef) < 0.06;
      const boarding: PickupStatus = isAbsent ? 'no_show' : 'picked_up';
      const status =
        fromOrder === order ? boarding : toOrder === order && !isAbsent ? 'dropped' : null;
      if (!status) continue;
      const body: MarkDto = {
        ...action(`${memberRef} ${status}`, arrivalsMs[order]),
        stopId: trip.stops[order].stopId,
        memberRefs: [memberRef],
        status,
      };
      await driver.call(drivingApi.mark, { body });
    }
  }

  const endMs = leavesMs[leavesMs.length - 1];
  return {
    steps: [
      {
        atMs: startMs,
        perform: (driver) => driver.call(drivingApi.start, { body: action('start', startMs) }),
      },
      ...arrivalsMs.map((atMs, order): Step => ({
        atMs,
        perform: (driver, now) => serveStop(driver, now, order),
      })),
      {
        atMs: endMs,
        perform: (driver) => driver.call(drivingApi.end, { body: action('end', endMs) }),
      },
    ],
    pointAt(atMs) {
      const leg = Math.min(
        Math.max(
          0,
          leavesMs.findLastIndex((leftMs) => leftMs <= atMs),
        ),
        legs.length - 1,
      );
      const durationMs = Math.max(1000, arrivalsMs[leg + 1] - leavesMs[leg]);
      const share = Math.min(1, Math.max(0, (atMs - leavesMs[leg]) / durationMs));
      return { ...driveAlong(legs[leg], share, durationMs), at: new Date(atMs).toISOString() };
    },
  };
}
