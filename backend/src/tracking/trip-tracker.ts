import type { LocationUpdate } from '@fleet/contracts';
import { type Fix, cleanTrack, inTimeOrder } from './clean-track';
import { type Timings, forecast } from './eta';
import { type Progress, type Run, type Visit, advance, notUnderWay } from './progress';

/** What the tracker keeps about a trip between batches. */
export interface TrackerState {
  /** The time of the point that the marker shows. */
  markerMs: number;
  progress: Progress;
  /** The latest fixes, doubtful ones included: those after them may yet bear them out. */
  recent: Fix[];
}

export const freshState: TrackerState = { markerMs: 0, progress: notUnderWay, recent: [] };

export interface TrackedTrip extends Run, Timings {
  id: string;
  delayS: number;
}

export interface Tracked {
  state: TrackerState;
  visits: Visit[];
  /** Null when no fix was both possible and newer than the marker. */
  update: LocationUpdate | null;
  /** The speed that two points in a row reached. */
  sustainedKmh: number;
}

const recentFixes = 6;

/** A shorter spell away from the road is a poor signal or a way round a blockage. */
const offRouteAfterMs = 30_000;

export function toStopTimes({ order, arrivedMs, departedMs, skipped }: Visit): {
  order: number;
  arrivedAt: Date | null;
  departedAt: Date | null;
  skipped?: boolean;
} {
  const toDate = (atMs?: number): Date | null => (atMs ? new Date(atMs) : null);
  return { order, skipped, arrivedAt: toDate(arrivedMs), departedAt: toDate(departedMs) };
}

function describe(trip: TrackedTrip, progress: Progress, point: Fix): LocationUpdate {
  const { atMs, ...position } = point;
  const { nextOrder, atStop, isAway, reached } = progress;
  const { etaS, lateS } = forecast(trip, progress, point);
  const hasArrived = atStop && nextOrder === trip.stops.length - 1;
  return {
    ...position,
    tripId: trip.id,
    at: new Date(atMs).toISOString(),
    nextOrder,
    atStop,
    offRoute: isAway && !hasArrived && atMs - (reached?.atMs ?? atMs) >= offRouteAfterMs,
    etaS,
    lateS: lateS + trip.delayS,
  };
}

/** Takes a batch of fixes in, in any order. Those older than the marker never move it. */
export function track(trip: TrackedTrip, before: TrackerState, fixes: Fix[]): Tracked {
  const known = inTimeOrder([...before.recent, ...fixes]);
  const points = cleanTrack(known);
  const newer = points.filter(({ atMs }) => atMs > before.markerMs);
  let { progress } = before;
  const visits = newer.flatMap((point) => {
    const step = advance(trip, progress, point);
    progress = step.progress;
    return step.visits;
  });
  const marker = newer.at(-1);
  return {
    state: {
      markerMs: marker?.atMs ?? before.markerMs,
      progress,
      recent: known.slice(-recentFixes),
    },
    visits,
    update: marker ? describe(trip, progress, marker) : null,
    sustainedKmh: points.reduce(
      (most, { speedKmh }, index) =>
        Math.max(most, Math.min(speedKmh ?? 0, points[index - 1]?.speedKmh ?? 0)),
      0,
    ),
  };
}
