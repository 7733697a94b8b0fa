import type { BookingRules } from '@fleet/contracts';

/** Drivers carry no coins under half a pound. */
const smallestCoinPiastres = 50;

/** The distance part is rounded to the nearest coin; a flat fare is charged as it was set. */
export function fareFor(
  rules: Pick<BookingRules, 'baseFarePiastres' | 'farePerKmPiastres'>,
  rideM: number,
): number {
  const coins = Math.round((rules.farePerKmPiastres * rideM) / (1000 * smallestCoinPiastres));
  return rules.baseFarePiastres + coins * smallestCoinPiastres;
}
