import { type LatLng, stopRadiusM, straightM } from '@fleet/contracts';
import type { Progress, Run } from './progress';
import type { Waypoint } from './road';

/** How many of the latest runs of a stretch are remembered. */
export const runsRemembered = 10;

/** The pace so far counts for half once the trip has driven this long. */
const paceHalfTrustS = 1800;

/** An ETA is this share of the likely time, less a margin: a missed bus is worse than a wait. */
const earlyShare = 0.9;
const earlyMarginS = 5;

/** For the part of a journey that is not on the route. */
const crowFlightMps = 6;

export function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** When one run came to and left a stop, where that is known. */
export interface StopTimes {
  arrivedMs?: number;
  departedMs?: number;
}

/**
 * The seconds to expect to each stop from the one before, given past runs, newest first. The
 * plan counts as one more run, so that a single odd day does not decide.
 */
export function learnStretches(stops: Pick<Waypoint, 'offsetS'>[], runs: StopTimes[][]): number[] {
  return stops.map(({ offsetS }, order) => {
    if (order === 0) return 0;
    const tookS = runs.flatMap((run) => {
      // A bus waits at its first stop for its time, which is no part of the stretch.
      const fromMs = order === 1 ? run[0]?.departedMs : run[order - 1]?.arrivedMs;
      const toMs = run[order]?.arrivedMs;
      return fromMs && toMs && toMs >= fromMs ? (toMs - fromMs) / 1000 : [];
    });
    const plannedS = offsetS - stops[order - 1].offsetS;
    return Math.round(median([plannedS, ...tookS.slice(0, runsRemembered)]));
  });
}

/** The expected seconds from the first stop to a spot on the route. */
function secondsTo(alongM: number, stops: Waypoint[], stretchS: number[]): number {
  let totalS = 0;
  for (let order = 1; order < stops.length; order++) {
    const fromM = stops[order - 1].alongM - (order === 1 ? 0 : stopRadiusM);
    const toM = stops[order].alongM - stopRadiusM;
    if (alongM < toM)
      return totalS + (stretchS[order] * Math.max(0, alongM - fromM)) / Math.max(1, toM - fromM);
    totalS += stretchS[order];
  }
  return totalS;
}

/** Above 1 when today's trip is slower than expected. */
function paceOf({ stops }: Run, stretchS: number[], { setOff, reached }: Progress): number {
  if (!setOff || !reached) return 1;
  const expectedS =
    secondsTo(reached.alongM, stops, stretchS) - secondsTo(setOff.alongM, stops, stretchS);
  const tookS = (reached.atMs - setOff.atMs) / 1000;
  return Math.min(1.3, (tookS + paceHalfTrustS) / (expectedS + paceHalfTrustS));
}

export interface Forecast {
  /** To each stop, by order. Null once it is passed. */
  etaS: (number | null)[];
  /** Behind `dueMs` and the planned times, at the next stop. It does not lean. */
  lateS: number;
}

export function forecast(
  run: Run,
  stretchS: number[],
  progress: Progress,
  point: LatLng & { atMs: number },
): Forecast {
  const { stops, dueMs } = run;
  const { reached, nextOrder, atStop, isAway } = progress;
  const pace = paceOf(run, stretchS, progress);
  const untilDueS = (dueMs - point.atMs) / 1000;
  const nextS = stretchS.slice(0, nextOrder + 1).reduce((sum, each) => sum + each, 0);
  // Negative at a stop: part of the stretch after it is already done.
  const toNextS =
    reached && !isAway
      ? pace * (nextS - secondsTo(reached.alongM, stops, stretchS))
      : straightM(point, stops[nextOrder]) / crowFlightMps;
  // It does not leave the first stop before its time, and that wait is certain.
  const waitS = nextOrder === 0 ? Math.max(0, untilDueS - toNextS) : 0;

  let driveS = toNextS;
  const etaS = stops.map((_, order) => {
    if (order < nextOrder) return null;
    if (order === nextOrder && atStop) return 0;
    if (order > nextOrder) driveS += pace * stretchS[order];
    return Math.max(0, Math.round(waitS + earlyShare * driveS - earlyMarginS));
  });
  const lateS = Math.round(waitS + Math.max(0, toNextS) - untilDueS - stops[nextOrder].offsetS);
  return { etaS, lateS };
}
