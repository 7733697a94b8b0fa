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
  /** The part of the cost that is due to a street's spelling and type. */
  nameCost: number;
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

/** Callers adjust it in place: a common name has hundreds of readings, and copying them is slow. */
function place(atlas: Atlas, context: Context, entry: number, spot: Spot): Reading {
  const each = misfits(atlas, context, spot);
  return {
    entry,
    spot,
    match: 'street',
    cost: each.reduce((sum, misfit) => sum + misfit, context.cost),
    houseNumber: undefined,
    nameCost: 0,
    located: each.some((misfit) => misfit < 1),
    contradicted: each.includes(ELSEWHERE) && each.every((misfit) => misfit >= 1),
  };
}

function charge(reading: Reading, cost: number): Reading {
  reading.cost += cost;
  return reading;
}

function readStreet(atlas: Atlas, context: Context, hit: Hit, houseNumber?: number): Reading[] {
  const { entry } = hit;
  // Most streets of a common name are in other districts, and their houses need no look.
  const middle = place(atlas, context, entry, atlas.centre(entry));
  if (middle.contradicted && atlas.extentM(entry) < REACH_M.street)
    return [charge(middle, hit.cost + MISSING_HOUSE_COST)];
  const houses = houseNumber === undefined ? [] : atlas.housesLike(entry, houseNumber);
  const exact = houses
    .filter(({ number }) => number === houseNumber)
    .map(({ spot, doubtM }) => {
      const reading = place(atlas, context, entry, spot);
      reading.houseNumber = houseNumber;
      if (hit.cost < TYPO_COST) reading.match = 'exact';
      return charge(reading, hit.cost + (doubtM > 0 ? 0.3 + doubtM / 100 : 0));
    });
  if (exact.some(({ cost }) => cost < context.cost + hit.cost + MISSING_HOUSE_COST)) return exact;
  let best = houses.length > 0 ? place(atlas, context, entry, houses[0].spot) : middle;
  if (best.cost > context.cost) {
    const count = Math.min(12, Math.ceil(atlas.extentM(entry) / 250));
    for (const spot of atlas.spotsAlong(entry, count)) {
      const placed = place(atlas, context, entry, spot);
      if (placed.cost < best.cost - 0.02) best = placed;
    }
  }
  return [...exact, charge(best, hit.cost + (houseNumber === undefined ? 0 : MISSING_HOUSE_COST))];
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
  // In "شارع فوزي معاذ", معاذ ends the street's name and does not begin another.
  const isSurname =
    words[from - 2]?.kind === 'streetType' &&
    !words[from - 1].startsPart &&
    !words[from].startsPart;
  if (isSurname && !isMarked && !isNearby) return [];
  const houseNumber = numberAt === undefined || isNearby ? undefined : Number(words[numberAt].text);
  const type = typeAt === undefined ? '' : words[typeAt].text;
  const strayNumbers = Math.max(0, numbers.length - 1);
  return mention.streets.flatMap((hit) => {
    const ownType = STREET_TYPE_NAMES[atlas.arrays.streetType[hit.entry]];
    const typeCost = ownType === (type || 'شارع') ? 0 : type ? 0.55 : 0.15;
    const extra = typeCost + (isMarked ? 0 : 0.4) + (isNearby ? 1 : 0) + strayNumbers;
    return readStreet(atlas, context, hit, houseNumber).map((reading) => {
      reading.nameCost = hit.cost + typeCost;
      return charge(reading, extra);
    });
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
    const placed = place(atlas, context, entry, atlas.centre(entry));
    // The smallest place says most. A boundary's middle may be desert, so a named point is better.
    const vagueness =
      kind === 'boundary' ? 0.9 : kind === 'landmark' ? 0.25 : REACH_M[kind] / 20_000;
    if (kind !== 'landmark' || hasNumber) placed.match = 'area';
    return [
      charge(placed, cost + vagueness + (isWhole ? 0 : 0.5) + (hasNumber ? AREA_ONLY_COST : 0)),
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
