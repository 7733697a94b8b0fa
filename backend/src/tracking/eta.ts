/** Estimates are cut by this much, because a missed bus is worse than a wait. */
const earlyLean = 0.88;

export function median(values: number[]): number {
  const sorted = values.toSorted((a, b) => a - b);
  return (sorted[Math.floor((sorted.length - 1) / 2)] + sorted[Math.floor(sorted.length / 2)]) / 2;
}

/** A stretch's usual time. The planned time counts as one past run, so it fades as runs add up. */
export const learnStretchS = (plannedS: number, pastS: number[]): number =>
  median([plannedS, ...pastS]);

export interface Whereabouts {
  stopsAlongM: number[];
  /** The usual seconds from arriving at the stop before to arriving at each stop. */
  stretchS: number[];
  alongM: number;
  nextOrder: number;
  atStop: boolean;
  /** Until the vehicle can be at the next stop, and may leave it. Only the first stop has such a wait. */
  waitS?: number;
}

/** The share of the stretch to the next stop that is still to drive. */
export function shareLeft({
  stopsAlongM,
  alongM,
  nextOrder,
  atStop,
}: Omit<Whereabouts, 'stretchS'>): number {
  if (atStop || nextOrder === 0) return 0;
  const lengthM = stopsAlongM[nextOrder] - stopsAlongM[nextOrder - 1];
  return Math.min(1, Math.max(0, (stopsAlongM[nextOrder] - alongM) / (lengthM || 1)));
}

/** Seconds to each stop, or null for one that is passed. */
export function predictEtas(whereabouts: Whereabouts): (number | null)[] {
  const { stretchS, nextOrder, waitS = 0 } = whereabouts;
  let drivingS = 0;
  return stretchS.map((usualS, order) => {
    if (order < nextOrder) return null;
    drivingS += order === nextOrder ? usualS * shareLeft(whereabouts) : usualS;
    return Math.round(waitS + drivingS * earlyLean);
  });
}
