import { type LatLng, stopRadiusM, straightM } from '@fleet/contracts';
import { type Fix, topSpeedMps } from './clean-track';
import type { Itinerary } from './road';

/** One trip on its itinerary. */
export interface Run extends Itinerary {
  /** When it is due at the first stop, an announced delay included. */
  dueMs: number;
}

export interface Mark extends LatLng {
  atMs: number;
  alongM: number;
}

export interface Progress {
  /** The last point on the route. Null on the way to the first stop. */
  reached: Mark | null;
  /** Before that: where it began to move forwards along the route. */
  setOff: Mark | null;
  /** The first stop that the vehicle has not left. */
  nextOrder: number;
  atStop: boolean;
  /** Whether the last point was away from the route. */
  isAway: boolean;
}

/** What a point showed about one stop. */
export interface Visit {
  order: number;
  arrivedMs?: number;
  departedMs?: number;
  skipped?: boolean;
}

export const notUnderWay: Progress = {
  reached: null,
  setOff: null,
  nextOrder: 0,
  atStop: false,
  isAway: false,
};

const onRouteM = 150;

/** Across a longer silence, the time at a stop would be a guess. The backlog fills it in. */
const longestGapMs = 150_000;

const joinsAfterM = 150;
const mostEarlyMs = 600_000;

const markOf = ({ lat, lng, atMs }: Fix, alongM: number): Mark => ({ lat, lng, atMs, alongM });

/**
 * A bus on its way to the first stop often drives part of its own route. So away from that stop it
 * joins only by moving forwards, at a place where it could be by now.
 */
function join({ road, stops, dueMs }: Run, progress: Progress, fix: Fix): Progress {
  if (straightM(fix, stops[0]) <= stopRadiusM)
    return { ...progress, reached: markOf(fix, stops[0].alongM) };
  const { alongM, offM } = road.locate(fix);
  const behind = stops.findLast((stop) => stop.alongM <= alongM) ?? stops[0];
  const isTooEarly = behind !== stops[0] && dueMs + behind.offsetS * 1000 > fix.atMs + mostEarlyMs;
  if (offM > onRouteM || isTooEarly) return notUnderWay;
  const here = markOf(fix, alongM);
  const setOff = progress.setOff && progress.setOff.alongM <= alongM ? progress.setOff : here;
  if (alongM - setOff.alongM < joinsAfterM) return { ...notUnderWay, setOff };
  const ahead = stops.findIndex((stop) => stop.alongM + stopRadiusM >= setOff.alongM);
  return { ...notUnderWay, reached: setOff, nextOrder: Math.max(0, ahead) };
}

/** How far along a point is, never less than before. Null when it is away from the route. */
function measure({ road, stops }: Run, from: Mark, nextOrder: number, fix: Fix): number | null {
  const furthestM = from.alongM + onRouteM + (topSpeedMps * (fix.atMs - from.atMs)) / 1000;
  const spot = road.locate(fix, from.alongM, furthestM, from.alongM + straightM(from, fix));
  if (spot.offM <= onRouteM) return spot.alongM;
  // A stop inside a compound may lie further than that from the mapped road.
  const stop = stops[nextOrder];
  return straightM(fix, stop) <= stopRadiusM ? Math.max(from.alongM, stop.alongM) : null;
}

function crossingMs(from: Mark, to: Mark, alongM: number): number | undefined {
  if (to.atMs - from.atMs > longestGapMs) return undefined;
  const share = Math.max(0, alongM - from.alongM) / (to.alongM - from.alongM || 1);
  return Math.round(from.atMs + Math.min(1, share) * (to.atMs - from.atMs));
}

/** Takes one point, later than all before it. */
export function advance(
  run: Run,
  before: Progress,
  fix: Fix,
): { progress: Progress; visits: Visit[] } {
  const progress = before.reached ? before : join(run, before, fix);
  const { reached: from, isAway } = progress;
  if (!from) return { progress, visits: [] };
  const { stops } = run;
  let { nextOrder: order, atStop } = progress;
  const lastOrder = stops.length - 1;
  const visits: Visit[] = [];

  const alongM = measure(run, from, order, fix);
  if (alongM === null) {
    if (atStop && order < lastOrder) {
      visits.push({ order, departedMs: from.atMs });
      [order, atStop] = [order + 1, false];
    }
    return { progress: { ...progress, nextOrder: order, atStop, isAway: true }, visits };
  }

  const here = markOf(fix, alongM);
  for (; alongM >= stops[order].alongM - stopRadiusM; order++, atStop = false) {
    const stop = stops[order];
    const isLeft = order < lastOrder && alongM > stop.alongM + stopRadiusM;
    const visit: Visit = { order };
    if (isAway && isLeft) visit.skipped = true;
    else {
      if (!atStop)
        visit.arrivedMs = isAway ? fix.atMs : crossingMs(from, here, stop.alongM - stopRadiusM);
      if (isLeft) visit.departedMs = crossingMs(from, here, stop.alongM + stopRadiusM);
    }
    if (visit.skipped || visit.arrivedMs || visit.departedMs) visits.push(visit);
    atStop = true;
    if (!isLeft) break;
  }
  return { progress: { ...notUnderWay, reached: here, nextOrder: order, atStop }, visits };
}

/** Every stop's visit, from a trip's points in time order. */
export function listVisits(run: Run, points: Fix[]): Visit[] {
  const byOrder = new Map<number, Visit>();
  let progress = notUnderWay;
  for (const point of points) {
    const step = advance(run, progress, point);
    progress = step.progress;
    for (const { order, arrivedMs, departedMs, skipped } of step.visits)
      byOrder.set(order, {
        order,
        arrivedMs: arrivedMs ?? byOrder.get(order)?.arrivedMs,
        departedMs,
        skipped,
      });
  }
  return [...byOrder.values()];
}
