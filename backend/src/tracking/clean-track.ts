import { type LatLng, straightM } from '@fleet/contracts';

export interface Fix extends LatLng {
  atMs: number;
  speedKmh: number | null;
  heading: number | null;
}

const maxKmh = 200;

/** How far a phone's position may be out without having moved. */
const noiseM = 150;

/** A reading this much above both neighbours, and above what the positions show, is a glitch. */
const spikeKmh = 45;

/** After this many fixes that agree with each other, it is the earlier position that was wrong. */
const agreeingFixes = 3;

function impliedKmh(a: Fix, b: Fix, slackM = 0): number {
  return (Math.max(0, straightM(a, b) - slackM) / Math.abs(b.atMs - a.atMs)) * 3600;
}

const canFollow = (a: Fix, b: Fix): boolean => impliedKmh(a, b, noiseM) <= maxKmh;

function withoutJumps(fixes: Fix[]): Fix[] {
  let kept: Fix[] = [];
  let doubted: Fix[] = [];
  for (const fix of fixes) {
    if (kept.length === 0 || canFollow(kept[kept.length - 1], fix)) {
      kept.push(fix);
      doubted = [];
      continue;
    }
    doubted =
      doubted.length && canFollow(doubted[doubted.length - 1], fix) ? [...doubted, fix] : [fix];
    if (doubted.length < agreeingFixes && doubted.length <= kept.length) continue;
    // A phone's first fixes are often stale ones from somewhere else.
    if (kept.length < doubted.length) kept = [];
    kept.push(...doubted);
    doubted = [];
  }
  return kept;
}

function isSpike(fix: Fix, neighbours: Fix[]): boolean {
  if (fix.speedKmh === null || neighbours.length === 0) return false;
  const supported = neighbours.map((other) =>
    Math.max(other.speedKmh ?? 0, impliedKmh(fix, other)),
  );
  // A bus that pulls away between two sparse fixes is no glitch, so town speeds always pass.
  return fix.speedKmh > Math.max(40, ...supported) + spikeKmh;
}

/** The fixes that can be true, in time order. Shuffling or repeating the input changes nothing. */
export function cleanTrack(fixes: Fix[]): Fix[] {
  const ordered = fixes
    .filter(({ lat, lng, speedKmh }) => (lat !== 0 || lng !== 0) && (speedKmh ?? 0) <= maxKmh)
    .sort(
      (a, b) =>
        a.atMs - b.atMs ||
        a.lat - b.lat ||
        a.lng - b.lng ||
        (a.speedKmh ?? -1) - (b.speedKmh ?? -1),
    )
    .filter((fix, index, all) => fix.atMs !== all[index - 1]?.atMs);
  return withoutJumps(ordered).filter(
    (fix, index, all) => !isSpike(fix, [all[index - 1], all[index + 1]].filter(Boolean)),
  );
}

export function summariseTrack(points: Fix[]): { maxSpeedKmh: number; distanceM: number } {
  let [distanceM, anchor] = [0, points[0]];
  for (const point of points) {
    // Counting in strides keeps a parked phone's jitter from adding up.
    const strideM = straightM(anchor, point);
    if (strideM >= 25) [distanceM, anchor] = [distanceM + strideM, point];
  }
  return {
    distanceM: Math.round(distanceM),
    maxSpeedKmh: points.reduce((most, { speedKmh }) => Math.max(most, speedKmh ?? 0), 0),
  };
}
