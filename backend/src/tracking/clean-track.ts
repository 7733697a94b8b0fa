import { type LatLng, straightM } from '@fleet/contracts';

/** One reading of a phone's GPS. It becomes a point of the trip only if it is possible. */
export interface Fix extends LatLng {
  atMs: number;
  speedKmh: number | null;
  heading: number | null;
}

const topSpeedKmh = 200;
export const topSpeedMps = topSpeedKmh / 3.6;
const gpsErrorM = 50;

/** A reading above this needs the positions to bear it out, and not only the next reading. */
const unusualKmh = 140;

/** The longest run of false fixes that can be bridged: an hour's worth. */
const lookBack = 720;

/** What can be judged from one fix alone. A phone without a position reports 0,0. */
function isSane({ lat, lng, speedKmh }: Fix): boolean {
  const isNowhere = Math.abs(lat) < 0.1 && Math.abs(lng) < 0.1;
  return !isNowhere && (speedKmh ?? 0) <= topSpeedKmh;
}

/** By time, one to an instant. Of two that disagree, the same one stays whichever came first. */
export function inTimeOrder<Each extends Fix>(fixes: Each[]): Each[] {
  return fixes
    .toSorted(
      (a, b) =>
        a.atMs - b.atMs ||
        a.lat - b.lat ||
        a.lng - b.lng ||
        (a.speedKmh ?? -1) - (b.speedKmh ?? -1) ||
        (a.heading ?? -1) - (b.heading ?? -1),
    )
    .filter((fix, index, sorted) => fix.atMs !== sorted[index - 1]?.atMs);
}

const secondsBetween = (a: Fix, b: Fix): number => Math.abs(b.atMs - a.atMs) / 1000;

interface Chain {
  count: number;
  lengthM: number;
  last: Fix;
  before: Chain | null;
}

const beats = (a: Chain, b: Chain): boolean =>
  a.count === b.count ? a.lengthM < b.lengthM : a.count > b.count;

/**
 * The most fixes that one vehicle could have driven through, by the shortest way. Judging each
 * fix by the one before would let a false first fix throw away all the true ones after it.
 */
function withoutJumps(fixes: Fix[]): Fix[] {
  const endingAt: Chain[] = [];
  const bestUpTo: Chain[] = [];
  fixes.forEach((last, index) => {
    let best: Chain = { count: 1, lengthM: 0, last, before: null };
    for (let earlier = index - 1; earlier >= Math.max(0, index - lookBack); earlier--) {
      if (bestUpTo[earlier].count + 1 < best.count) break;
      const before = endingAt[earlier];
      const stepM = straightM(before.last, last);
      if (stepM > gpsErrorM + topSpeedMps * secondsBetween(before.last, last)) continue;
      const chain = { count: before.count + 1, lengthM: before.lengthM + stepM, last, before };
      if (beats(chain, best)) best = chain;
    }
    endingAt.push(best);
    bestUpTo.push(index === 0 || beats(best, bestUpTo[index - 1]) ? best : bestUpTo[index - 1]);
  });
  const kept: Fix[] = [];
  for (let chain = bestUpTo.at(-1) ?? null; chain; chain = chain.before) kept.push(chain.last);
  return kept.reverse();
}

function bearsOut(neighbour: Fix, fix: Fix, speedKmh: number): boolean {
  const gapS = secondsBetween(neighbour, fix);
  const drivenKmh = (straightM(neighbour, fix) / gapS) * 3.6;
  const readKmh = speedKmh > unusualKmh ? 0 : (neighbour.speedKmh ?? 0);
  const gainKmh = Math.min(80, 40 + 2 * gapS);
  return speedKmh <= Math.max(drivenKmh, readKmh) + gainKmh;
}

function hasLikelySpeed(fix: Fix, index: number, fixes: Fix[]): boolean {
  const speedKmh = fix.speedKmh ?? 0;
  if (fixes.length === 1) return speedKmh <= unusualKmh;
  return [fixes[index - 1], fixes[index + 1]].some((near) => near && bearsOut(near, fix, speedKmh));
}

/** The points of a trip. They depend on the set of its fixes, not on their order or repeats. */
export function cleanTrack(fixes: Fix[]): Fix[] {
  return withoutJumps(inTimeOrder(fixes.filter(isSane))).filter(hasLikelySpeed);
}

/** Steps shorter than this are the wander of a standing phone. */
const shortestStepM = 20;

export function summariseTrack(points: Fix[]): { maxSpeedKmh: number; distanceM: number } {
  let [maxSpeedKmh, distanceM, from] = [0, 0, points[0]];
  for (const point of points) {
    maxSpeedKmh = Math.max(maxSpeedKmh, point.speedKmh ?? 0);
    const stepM = straightM(from, point);
    if (stepM >= shortestStepM) [distanceM, from] = [distanceM + stepM, point];
  }
  return { maxSpeedKmh, distanceM: Math.round(distanceM) };
}
