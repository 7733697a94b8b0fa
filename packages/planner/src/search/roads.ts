import type { Problem } from '../problem';
import { orderByPlace } from './place-order';

export const SITE = 0;
/** Stands for a leg with no road, since Infinity cannot be subtracted again. */
export const NO_ROAD = 1e13;

/**
 * The legs between the stops that somebody can walk to, numbered so that neighbours are side by side.
 * Every line runs from the site to the site. A leg's time includes the halt before it, and the leg
 * out of the site takes no time, and no distance on an open route.
 */
export class Roads {
  readonly stopCount: number;
  /** By stop: its number in the problem. */
  readonly original: Uint16Array;
  /** By the problem's stop: its number here, or SITE if it is not used. */
  readonly renumbered: Uint16Array;
  /** By stop: the length of a line that calls nowhere else. */
  readonly soloM: Float64Array;

  constructor(
    private readonly problem: Problem,
    usedStops: Set<number>,
  ) {
    this.original = new Uint16Array([SITE, ...usedStops]);
    orderByPlace(problem, this.original.subarray(1));
    this.stopCount = this.original.length;
    this.renumbered = new Uint16Array(problem.stopCount);
    this.original.forEach((stop, index) => (this.renumbered[stop] = index));
    this.soloM = new Float64Array(this.stopCount).map(
      (_, stop) => this.legM(SITE, stop) + this.legM(stop, SITE),
    );
  }

  legM(from: number, to: number): number {
    const { problem, original } = this;
    if (from === SITE && (to === SITE || !problem.closedRoutes)) return 0;
    const lengthM = problem.distanceM[original[from] * problem.stopCount + original[to]];
    return lengthM < NO_ROAD ? lengthM : NO_ROAD;
  }

  legS(from: number, to: number): number {
    const { problem, original } = this;
    if (from === SITE) return 0;
    const driveS = problem.durationS[original[from] * problem.stopCount + original[to]];
    return driveS < NO_ROAD ? problem.dwellS + driveS : NO_ROAD;
  }

  detourM(from: number, stop: number, to: number): number {
    return this.legM(from, stop) + this.legM(stop, to) - this.legM(from, to);
  }

  detourS(from: number, stop: number, to: number): number {
    return this.legS(from, stop) + this.legS(stop, to) - this.legS(from, to);
  }
}
