import type { MatchLevel } from '../city';
import { REACH_M, type Atlas } from './atlas';
import { ELSEWHERE, isRegion, misfits, readContext, type Context } from './context';
import type { Hit, Mention } from './mentions';
import { endsClean, findType, spareNumbers, startsClean } from './name-bounds';
import type { Spot } from './plane';
import { NEARBY, STREET_TYPE_NAMES } from './vocabulary';
import type { Word } from './words';

/** One way to understand an address. The cheapest wins; a wrong letter costs 1. */
export interface Reading {
  entry: number;
  spot: Spot;
  match: MatchLevel;
  cost: number;
  houseNumber?: number;
  /** It lies outside the area that the address names, so it can only be offered. */
  contradicted: boolean;
  /** It lies in an area that the address names. */
  located: boolean;
}

/** No address names more places than this; a heap of common words does. */
const MAX_CLUES = 4;
const MAX_SUBJECTS = 16;
const TYPO_COST = 0.95;
const MISSING_HOUSE_COST = 0.6;
const AREA_ONLY_COST = 1.2;

function place(
  atlas: Atlas,
  context: Context,
  spot: Spot,
): Pick<Reading, 'spot' | 'cost' | 'contradicted' | 'located'> {
  const each = misfits(atlas, context, spot);
  const cost = each.reduce((sum, misfit) => sum + misfit, context.cost);
  return {
    spot,
    cost,
    located: each.some((misfit) => misfit < 1),
    contradicted: each.includes(ELSEWHERE) && each.every((misfit) => misfit >= 1),
  };
}

function readStreet(atlas: Atlas, context: Context, hit: Hit, houseNumber?: number): Reading[] {
  const { entry } = hit;
  // Most streets of a common name are in other districts, and their houses need no look.
  const middle = place(atlas, context, atlas.centre(entry));
  if (middle.contradicted && atlas.extentM(entry) < REACH_M.street)
    return [
      { ...middle, entry, cost: middle.cost + hit.cost + MISSING_HOUSE_COST, match: 'street' },
    ];
  const houses = houseNumber === undefined ? [] : atlas.houses(entry);
  const exact = houses
    .filter(({ number }) => number === houseNumber)
    .map(({ spot, doubtM }): Reading => {
      const placed = place(atlas, context, spot);
      const cost = placed.cost + hit.cost + (doubtM > 0 ? 0.3 + doubtM / 100 : 0);
      return {
        ...placed,
        entry,
        cost,
        houseNumber,
        match: hit.cost < TYPO_COST ? 'exact' : 'street',
      };
    });
  if (exact.some(({ cost }) => cost < context.cost + hit.cost + MISSING_HOUSE_COST)) return exact;
  // Failing the house itself, the nearest number on its side of the street.
  const apart = (number: number): number => {
    const difference = Math.abs(number - (houseNumber ?? 0));
    return difference + (difference % 2) * 4;
  };
  const neighbours = houses.sort((a, b) => apart(a.number) - apart(b.number)).slice(0, 1);
  const spots = [
    ...neighbours.map(({ spot }) => spot),
    ...atlas.spotsAlong(
      entry,
      context.clues.length > 0 ? Math.min(12, Math.ceil(atlas.extentM(entry) / 250)) : 1,
    ),
  ];
  let best = place(atlas, context, spots[0]);
  for (const spot of best.cost === context.cost ? [] : spots.slice(1)) {
    const placed = place(atlas, context, spot);
    if (placed.cost < best.cost - 0.02) best = placed;
  }
  const cost = best.cost + hit.cost + (houseNumber === undefined ? 0 : MISSING_HOUSE_COST);
  return [...exact, { ...best, entry, cost, match: 'street' }];
}

/** Streets and shops borrow their district's name, and the district is what people mean. */
const namesArea = (atlas: Atlas, { places }: Mention): boolean =>
  places.some(({ entry, cost }) => cost < 0.6 && atlas.kind(entry) !== 'landmark');

function streetReadings(
  atlas: Atlas,
  words: Word[],
  mention: Mention,
  context: Context,
): Reading[] {
  const { from, to } = mention;
  // Half of a longer name is another street.
  if (!startsClean(words, mention, context) || !endsClean(words, mention, context)) return [];
  const typeAt = findType(words, mention);
  const start = typeAt === from - 1 ? typeAt : from;
  const numbers = spareNumbers(words, mention, context);
  const numberAt = numbers.includes(start - 1) ? start - 1 : numbers.at(0);
  const isMarked = typeAt !== undefined || numberAt === start - 1;

  if (!isMarked && (namesArea(atlas, mention) || (to === from + 1 && words[from].kind !== 'name')))
    return [];
  const isNearby = NEARBY.has(words[start - 1]?.text);
  const houseNumber = numberAt === undefined || isNearby ? undefined : Number(words[numberAt].text);
  const type = typeAt === undefined ? '' : words[typeAt].text;
  const strayNumbers = Math.max(0, numbers.length - 1);
  return mention.streets.flatMap((hit) => {
    const ownType = STREET_TYPE_NAMES[atlas.arrays.streetType[hit.entry]];
    const typeCost = ownType === (type || 'شارع') ? 0 : type ? 0.55 : 0.15;
    const extra = typeCost + (isMarked ? 0 : 0.4) + (isNearby ? 1 : 0) + strayNumbers;
    return readStreet(atlas, context, hit, houseNumber).map((reading) => ({
      ...reading,
      cost: reading.cost + extra,
    }));
  });
}

function placeReadings(atlas: Atlas, words: Word[], mention: Mention, context: Context): Reading[] {
  const isWhole = startsClean(words, mention, context) && endsClean(words, mention, context);
  const isStreetName = findType(words, mention) !== undefined;
  if (isStreetName || (isRegion(words, mention) && words.length > 1)) return [];
  const hasNumber = spareNumbers(words, mention, context).length > 0;
  const isArea = namesArea(atlas, mention);
  return mention.places.flatMap(({ entry, cost }): Reading[] => {
    const kind = atlas.kind(entry);
    if (isArea && kind === 'landmark') return [];
    if (!isWhole && (kind === 'landmark' || cost > 0.5 || !endsClean(words, mention, context)))
      return [];
    const placed = place(atlas, context, atlas.centre(entry));
    // The smallest place says most. A boundary's middle may be desert, so a named point is better.
    const vagueness =
      kind === 'boundary' ? 0.9 : kind === 'landmark' ? 0.25 : REACH_M[kind] / 20_000;
    const total =
      placed.cost + cost + vagueness + (isWhole ? 0 : 0.5) + (hasNumber ? AREA_ONLY_COST : 0);
    return [
      {
        ...placed,
        entry,
        cost: total,
        match: kind === 'landmark' && !hasNumber ? 'street' : 'area',
      },
    ];
  });
}

/** Cheapest first. Subjects that leave too much unexplained to be offered are not worked out. */
export function listReadings(atlas: Atlas, words: Word[], mentions: Mention[]): Reading[] {
  const subjects = mentions
    .map((mention) => ({ mention, context: readContext(atlas, words, mentions, mention) }))
    .filter(({ context }) => context.clues.length <= MAX_CLUES)
    .sort((a, b) => a.context.cost - b.context.cost)
    .slice(0, MAX_SUBJECTS);
  const readings: Reading[] = [];
  for (const { mention, context } of subjects) {
    if (readings.some(({ cost, contradicted }) => !contradicted && cost + 1 < context.cost)) break;
    readings.push(
      ...streetReadings(atlas, words, mention, context),
      ...placeReadings(atlas, words, mention, context),
    );
  }
  return readings.sort((a, b) => a.cost - b.cost);
}
