import { stopRadiusM, straightM } from '@fleet/contracts';
import type { Fix } from './clean-track';
import type { RouteShape } from './route-shape';

export interface Progress {
  /** The last fix taken in. */
  atMs: number;
  alongM: number;
  /** The first stop that the vehicle has not left. */
  nextOrder: number;
  atStop: boolean;
  /** Fixes in a row that were away from the road. */
  offFixes: number;
  /** Before the first stop: where on the road the vehicle began to move forward along it. */
  joinedAtM: number | null;
}

export interface StopVisit {
  order: number;
  arrivedAt?: Date;
  departedAt?: Date;
  skipped?: boolean;
}

export const noProgress: Progress = {
  atMs: 0,
  alongM: 0,
  nextOrder: 0,
  atStop: false,
  offFixes: 0,
  joinedAtM: null,
};

const offRouteM = 250;
const leftStopM = 120;

/** Forward travel that shows a vehicle has begun its route, though it never came to the first stop. */
const begunM = 400;

const reachMPerS = 45;

export const isOffRoute = ({ offFixes, nextOrder }: Progress): boolean =>
  offFixes >= 3 && nextOrder > 0;

/** A driver on the way to the first stop may cross the route, or drive it backwards. */
function approach(
  shape: RouteShape,
  before: Progress,
  fix: Fix,
): { progress: Progress; hasBegun: boolean } {
  const { alongM, offM } = shape.place(fix, 0, Infinity);
  const joinedAtM = offM > offRouteM ? null : Math.min(before.joinedAtM ?? alongM, alongM);
  const hasBegun = joinedAtM !== null && alongM - joinedAtM >= begunM;
  return {
    progress: { ...before, atMs: fix.atMs, joinedAtM, alongM: hasBegun ? alongM : 0 },
    hasBegun,
  };
}

/** Takes one newer fix in. Progress never goes backwards. `isDue` is whether the trip's time has come. */
export function advance(
  shape: RouteShape,
  before: Progress,
  fix: Fix,
  isDue: boolean,
): { progress: Progress; visits: StopVisit[] } {
  const { stops, stopsAlongM } = shape;
  const isAt = (order: number, radiusM: number): boolean => straightM(fix, stops[order]) <= radiusM;
  const at = new Date(fix.atMs);
  let progress: Progress;

  if (before.nextOrder === 0 && !before.atStop && !isAt(0, stopRadiusM)) {
    const approaching = approach(shape, before, fix);
    if (!approaching.hasBegun || !isDue)
      return { progress: { ...approaching.progress, alongM: 0 }, visits: [] };
    progress = approaching.progress;
  } else {
    const reachM = before.offFixes
      ? Infinity
      : 500 + (reachMPerS * (fix.atMs - before.atMs)) / 1000;
    const { alongM, offM } = shape.place(fix, before.alongM, before.alongM + reachM);
    const isOn = offM <= offRouteM;
    progress = {
      ...before,
      atMs: fix.atMs,
      alongM: isOn ? alongM : before.alongM,
      offFixes: isOn ? 0 : before.offFixes + 1,
    };
  }

  const visits: StopVisit[] = [];
  const last = stops.length - 1;
  while (progress.nextOrder < last) {
    const order = progress.nextOrder;
    const hasLeft =
      (progress.atStop || progress.alongM > stopsAlongM[order] + stopRadiusM) &&
      !isAt(order, leftStopM);
    if (!hasLeft && !(progress.alongM >= stopsAlongM[order + 1] && isAt(order + 1, stopRadiusM)))
      break;
    // A stop passed between two fixes on the road was served. One that the bus drove round was not.
    const skipped =
      !progress.atStop &&
      (before.offFixes > 0 || (before.joinedAtM ?? 0) > stopsAlongM[order] + begunM);
    visits.push({
      order,
      departedAt: at,
      skipped,
      arrivedAt:
        skipped || progress.atStop ? undefined : passingTime(before, progress, stopsAlongM[order]),
    });
    progress = { ...progress, nextOrder: order + 1, atStop: false };
  }
  if (!progress.atStop && isAt(progress.nextOrder, stopRadiusM)) {
    visits.push({ order: progress.nextOrder, arrivedAt: at });
    progress = { ...progress, atStop: true };
  }
  return { progress: progress.nextOrder > 0 ? { ...progress, joinedAtM: null } : progress, visits };
}

function passingTime(before: Progress, after: Progress, alongM: number): Date {
  const share = Math.min(
    1,
    Math.max(0, (alongM - before.alongM) / (after.alongM - before.alongM || 1)),
  );
  return new Date(before.atMs ? before.atMs + (after.atMs - before.atMs) * share : after.atMs);
}
