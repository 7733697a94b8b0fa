import type { Line } from './line';
import { MOST_STEPS } from './sketch';

/** Keeps the low half of a sum of sketched legs positive. A local copy compiles to a constant. */
const BIAS = MOST_STEPS;

/**
 * The hot loop: where on a line the stop with this row of the sketch costs least. The answer has the
 * position in its low byte and, above that, the price in steps of distance, lateness included.
 */
export function findLeastDetour(legs: Int32Array, row: number, line: Line, leeway: number): number {
  const { route, offer } = line;
  const { lateRatio } = offer;
  const onTime = (BIAS + offer.slackSteps + leeway) | 0;
  const end = (line.size << 1) + 2;
  let least = 0x3fffffff;
  let legIn = legs[(row + 1) | 0];
  for (let cell = 1; cell < end; cell = (cell + 2) | 0) {
    const next = (row + (route[(cell + 1) | 0] << 1)) | 0;
    const detour = (((legIn + legs[next]) | 0) + ((BIAS - route[cell]) | 0)) | 0;
    const late = ((detour & 0xffff) - onTime) | 0;
    const price = ((detour >> 16) + Math.imul(late & ~(late >> 31), lateRatio)) | 0;
    least = lesser(least, (price << 8) | (cell >> 1));
    legIn = legs[(next + 1) | 0];
  }
  return least;
}

/** The steps of time in a sum of up to two sketched legs less a third. */
export function timeSteps(legs: number): number {
  return ((legs + BIAS) & 0xffff) - BIAS;
}

export function distanceSteps(legs: number): number {
  return (legs + BIAS) >> 16;
}

/** Without a branch, which the processor could not predict. */
export function lesser(a: number, b: number): number {
  const gap = (b - a) | 0;
  return (a + (gap & (gap >> 31))) | 0;
}
