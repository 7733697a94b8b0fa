import { type LocationUpdate, straightM } from '@fleet/contracts';
import { type Fix, cleanTrack } from './clean-track';
import { predictEtas, shareLeft } from './eta';
import { type Progress, type StopVisit, advance, isOffRoute, noProgress } from './progress';
import type { RouteShape } from './route-shape';

/** What the tracker keeps about a trip between batches. */
export interface TrackerState {
  progress: Progress;
  /** The latest fixes as they came, for judging the next ones. */
  recent: Fix[];
}

export const freshState: TrackerState = { progress: noProgress, recent: [] };

export interface TrackedTrip {
  id: string;
  shape: RouteShape;
  /** Each stop's planned seconds after the first. */
  offsetsS: number[];
  stretchS: number[];
  plannedStartMs: number;
  delayS: number;
}

export interface Tracked {
  state: TrackerState;
  visits: StopVisit[];
  /** Null when no fix was both possible and newer than the last. */
  update: LocationUpdate | null;
  /** The speed that two fixes in a row reached. */
  sustainedKmh: number;
}

const recentFixes = 6;

/** Town driving, as the crow flies. */
const approachMPerS = 6;

function describe(trip: TrackedTrip, progress: Progress, fix: Fix): Tracked['update'] {
  const { shape, offsetsS, stretchS } = trip;
  const { nextOrder, atStop, alongM } = progress;
  const untilDueS = (trip.plannedStartMs - fix.atMs) / 1000 + trip.delayS;
  const approachS = atStop ? 0 : straightM(fix, shape.stops[0]) / approachMPerS;
  const waitS = nextOrder === 0 ? Math.max(0, untilDueS, approachS) : 0;
  const whereabouts = {
    stopsAlongM: shape.stopsAlongM,
    stretchS,
    alongM,
    nextOrder,
    atStop,
    waitS,
  };
  const plannedS =
    offsetsS[nextOrder] -
    shareLeft(whereabouts) * (offsetsS[nextOrder] - (offsetsS[nextOrder - 1] ?? 0));
  const offRoute = isOffRoute(progress);
  const { lat, lng, speedKmh, heading } = fix;
  return {
    tripId: trip.id,
    lat,
    lng,
    speedKmh,
    heading,
    nextOrder,
    atStop,
    offRoute,
    at: new Date(fix.atMs).toISOString(),
    lateS: Math.round((fix.atMs - trip.plannedStartMs) / 1000 + waitS - plannedS),
    // Off its road, any number would be a guess.
    etaS: offRoute ? stretchS.map(() => null) : predictEtas(whereabouts),
  };
}

/** Takes a batch of fixes in, in any order. Those older than the marker never move it. */
export function track(trip: TrackedTrip, before: TrackerState, fixes: Fix[]): Tracked {
  const all = [...before.recent, ...fixes.filter(({ atMs }) => atMs > before.progress.atMs)].sort(
    (a, b) => a.atMs - b.atMs,
  );
  const clean = cleanTrack(all);
  const newer = clean.filter(({ atMs }) => atMs > before.progress.atMs);
  let { progress } = before;
  const visits: StopVisit[] = [];
  for (const fix of newer) {
    const step = advance(trip.shape, progress, fix, fix.atMs >= trip.plannedStartMs - 300_000);
    progress = step.progress;
    visits.push(...step.visits);
  }
  const speeds = clean.map((fix, index) =>
    Math.min(fix.speedKmh ?? 0, clean[index - 1]?.speedKmh ?? 0),
  );
  return {
    state: { progress, recent: all.slice(-recentFixes) },
    visits,
    update: newer.length ? describe(trip, progress, newer[newer.length - 1]) : null,
    sustainedKmh: Math.max(0, ...speeds),
  };
}
