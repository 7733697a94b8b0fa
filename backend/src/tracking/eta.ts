import { type LatLng, stopRadiusM, straightM } from '@fleet/contracts';
import type { Progress, Run } from './progress';
import type { Waypoint } from './road';

/** How many of the latest runs of a stretch are remembered. */
export const runsRemembered = 20;

/** A bus that set off this recently met much the same traffic. */
export const sameTrafficMs = 4 * 3_600_000;

/** An ETA is this share of the likely time: a missed bus is worse than a wait. */
const earlyShare = 0.86;

/** Stretches end where a stop's radius begins. This covers the rest of the way to the kerb. */
const pullInS = 8;

/** For the part of a journey that is not on the route. */
const crowFlightMps = 6;

/** The plan weighs as much as this much driving. */
const planTrustS = 1800;

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);

/** The mean, without the fastest and the slowest once there are enough. */
function usualOf(values: number[]): number {
  const kept = values.length < 4 ? values : values.toSorted((a, b) => a - b).slice(1, -1);
  return sum(kept) / kept.length;
}

/** When one run came to and left a stop, where that is known. */
export interface StopTimes {
  arrivedMs?: number;
  departedMs?: number;
}

/** What to expect on a route, by the order of its stops. */
export interface Timings {
  /** From reaching the stop before to reaching this one. */
  stretchS: number[];
  /** From reaching this stop to leaving it. Zero until a run has shown it. */
  dwellS: number[];
}

const secondsBetween = (fromMs?: number, toMs?: number): number[] =>
  fromMs && toMs && toMs >= fromMs ? [(toMs - fromMs) / 1000] : [];

/** A bus waits at its first stop for its time, which is no part of the stretch after it. */
function listTookS(runs: StopTimes[][], order: number): number[] {
  const from = order === 1 ? 'departedMs' : 'arrivedMs';
  return runs.flatMap((run) => secondsBetween(run[order - 1]?.[from], run[order]?.arrivedMs));
}

/**
 * The seconds to expect to each stop from the one before. The plan counts as one more run, so that
 * a single odd day does not decide. It is first corrected by how wrong it has proved elsewhere.
 */
function learnStretches(stops: Pick<Waypoint, 'offsetS'>[], runs: StopTimes[][]): number[] {
  const stretches = stops.slice(1).map(({ offsetS }, before) => ({
    plannedS: offsetS - stops[before].offsetS,
    tookS: listTookS(runs, before + 1),
  }));
  const driven = stretches.filter(({ tookS }) => tookS.length);
  const planError =
    (planTrustS + sum(driven.map(({ tookS }) => usualOf(tookS)))) /
    (planTrustS + sum(driven.map(({ plannedS }) => plannedS)));
  return [
    0,
    ...stretches.map(({ plannedS, tookS }) =>
      Math.round(usualOf([plannedS * planError, ...tookS])),
    ),
  ];
}

export function learnTimings(stops: Pick<Waypoint, 'offsetS'>[], runs: StopTimes[][]): Timings {
  const dwellS = stops.map((_, order) => {
    const seenS = runs.flatMap((run) =>
      secondsBetween(run[order]?.arrivedMs, run[order]?.departedMs),
    );
    return order > 0 && seenS.length ? Math.round(usualOf(seenS)) : 0;
  });
  return { stretchS: learnStretches(stops, runs), dwellS };
}

const shareOf = (partM: number, wholeM: number): number => Math.min(1, Math.max(0, partM / wholeM));

/** The expected seconds from the first stop to a spot on the route. */
function secondsTo(alongM: number, stops: Waypoint[], { stretchS, dwellS }: Timings): number {
  const order = stops.findIndex((stop, index) => index > 0 && alongM < stop.alongM - stopRadiusM);
  if (order < 0) return sum(stretchS);
  const fromM = stops[order - 1].alongM - (order === 1 ? 0 : stopRadiusM);
  const [doneM, lengthM] = [alongM - fromM, Math.max(1, stops[order].alongM - stopRadiusM - fromM)];
  // The time spent at the stop before belongs to its own few metres, not to the whole stretch.
  const stopM = 2 * stopRadiusM;
  const atStopS = lengthM > stopM ? Math.min(dwellS[order - 1] ?? 0, stretchS[order]) : 0;
  const driveFromM = atStopS ? stopM : 0;
  return (
    sum(stretchS.slice(0, order)) +
    atStopS * shareOf(doneM, stopM) +
    (stretchS[order] - atStopS) * shareOf(doneM - driveFromM, lengthM - driveFromM)
  );
}

export interface Forecast {
  /** To each stop, by order. Null once it is passed. */
  etaS: (number | null)[];
  /** Behind `dueMs` and the planned times, at the next stop. It does not lean. */
  lateS: number;
}

export function forecast(
  run: Run & Timings,
  progress: Progress,
  point: LatLng & { atMs: number },
): Forecast {
  const { stops, dueMs, stretchS } = run;
  const { reached, nextOrder, atStop, isAway } = progress;
  const untilDueS = (dueMs - point.atMs) / 1000;
  const nextS = sum(stretchS.slice(0, nextOrder + 1));
  // Negative at a stop: part of the stretch after it is already done.
  const toNextS =
    reached && !isAway
      ? nextS - secondsTo(reached.alongM, stops, run)
      : straightM(point, stops[nextOrder]) / crowFlightMps;
  // It does not leave the first stop before its time, and that wait is certain.
  const waitS = nextOrder === 0 ? Math.max(0, untilDueS - toNextS) : 0;

  let driveS = toNextS;
  const etaS = stops.map((_, order) => {
    if (order < nextOrder) return null;
    if (order === nextOrder && atStop) return 0;
    if (order > nextOrder) driveS += stretchS[order];
    return Math.max(0, Math.round(waitS + earlyShare * driveS + pullInS));
  });
  const lateS = Math.round(waitS + Math.max(0, toNextS) - untilDueS - stops[nextOrder].offsetS);
  return { etaS, lateS };
}
