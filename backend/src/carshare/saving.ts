import type { TravelTable } from '@fleet/city';
import { type CarShareSaving, sumOf, toWholePounds } from '@fleet/contracts';
import { minBy } from '../common/collections';

/** Made up, and shown as an example until a company sets its own. */
export const exampleKmPiastres = 5_00;

const workDaysAMonth = 22;
const highestShownShare = 0.5;

/** A day's road distance to the office and back. */
export interface DayDistances {
  soloM: number;
  sharedM: number;
}

function listOrders(items: number[]): number[][] {
  if (items.length <= 1) return [items];
  return items.flatMap((item, index) =>
    listOrders(items.toSpliced(index, 1)).map((rest) => [item, ...rest]),
  );
}

/**
 * The shortest shared day that starts and ends at one of the homes in `starts`. The table holds the
 * homes and then the office. One-way streets can give the way home an order of its own.
 */
export function planSharedDay(
  { size, distanceM }: Pick<TravelTable, 'size' | 'distanceM'>,
  starts: number[],
): DayDistances & { start: number } {
  const office = size - 1;
  const homes = Array.from({ length: office }, (_, index) => index);
  const lengthM = (path: number[]): number =>
    path.slice(1).reduce((sum, to, leg) => sum + distanceM[path[leg] * size + to], 0);
  const sharedM = (start: number): number => {
    const orders = listOrders(homes.filter((home) => home !== start));
    const shortestM = (from: number, to: number): number =>
      Math.min(...orders.map((order) => lengthM([from, ...order, to])));
    return shortestM(start, office) + shortestM(office, start);
  };
  const start = minBy(starts, sharedM) as number;
  return {
    start,
    soloM: Math.round(sumOf(homes, (home) => lengthM([home, office, home]))),
    sharedM: Math.round(sharedM(start)),
  };
}

export function estimateSaving(
  { soloM, sharedM }: DayDistances,
  ownKmPiastres: number | null,
): CarShareSaving {
  const savedM = Math.max(0, Math.min(soloM - sharedM, soloM * highestShownShare));
  const kmPiastres = ownKmPiastres ?? exampleKmPiastres;
  return {
    monthPiastres: toWholePounds((savedM / 1000) * workDaysAMonth * kmPiastres),
    share: soloM > 0 ? savedM / soloM : 0,
    exampleRate: ownKmPiastres === null,
  };
}
