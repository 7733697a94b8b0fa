import type { MatchLevel } from '../city';
import { REACH_M, type Atlas } from './atlas';
import { ELSEWHERE, isRegion, misfits, readContext, type Context } from './context';
import { isEdge, type Hit, type Mention } from './mentions';
import { splitType } from './name-forms';
import type { Spot } from './plane';
import { NEARBY } from './vocabulary';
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
  // Failing the house itself, the nearest number on its side of the street.
  const apart = (number: number): number => {
    const difference = Math.abs(number - (houseNumber ?? 0));
    return difference + (difference % 2) * 4;
  };
  const neighbours = houses.sort((a, b) => apart(a.number) - apart(b.number)).slice(0, 1);
  const spots = [
    ...neighbours.map(({ spot }) => spot),
    ...atlas.spotsAlong(entry, context.clues.length > 0 ? 12 : 1),
  ];
  let best = place(atlas, context, spots[0]);
  for (const spot of best.cost === context.cost ? [] : spots.slice(1)) {
    const placed = place(atlas, context, spot);
    if (placed.cost < best.cost - 0.02) best = placed;
  }
  const cost = best.cost + hit.cost + (houseNumber === undefined ? 0 : MISSING_HOUSE_COST);
  return [...exact, { ...best, entry, cost, match: 'street' }];
}

function streetReadings(
  atlas: Atlas,
  words: Word[],
  mention: Mention,
  context: Context,
): Reading[] {
  const { from, to } = mention;
  const startsClean = isEdge(words, from) || context.clues.some((clue) => clue.to === from);
  const endsClean = isEdge(words, to) || !context.unknown.includes(to);
  // Half of a longer name is another street.
  if (!startsClean || !endsClean) return [];
  const typeAt = [from - 1, to].find(
    (at) => words[at]?.kind === 'streetType' && !words[Math.max(at, from)].startsPart,
  );
  const start = typeAt === from - 1 ? typeAt : from;
  const isFree = (at: number): boolean =>
    words[at]?.kind === 'number' &&
    (at < from || at >= to) &&
    words[at - 1]?.kind !== 'streetType' &&
    !context.clues.some((clue) => at >= clue.from && at < clue.to);
  const numberAt = [start - 1, ...words.keys()].find(isFree);
  const isMarked = typeAt !== undefined || numberAt === start - 1;
  const namesArea = mention.places.some(
    ({ entry, cost }) => cost < 0.6 && atlas.kind(entry) !== 'landmark',
  );
  if (!isMarked && (namesArea || (to === from + 1 && words[from].kind !== 'name'))) return [];
  const isNearby = NEARBY.has(words[start - 1]?.text);
  const houseNumber = numberAt === undefined || isNearby ? undefined : Number(words[numberAt].text);
  const type = typeAt === undefined ? '' : words[typeAt].text;
  const strayNumbers = words.filter((_, at) => at !== numberAt && isFree(at)).length;
  return mention.streets.flatMap((hit) => {
    const ownType = splitType(atlas.text.ar[hit.entry]).type || 'شارع';
    const typeCost = ownType === (type || 'شارع') ? 0 : type ? 0.4 : 0.15;
    const extra = typeCost + (isMarked ? 0 : 0.4) + (isNearby ? 1 : 0) + strayNumbers;
    return readStreet(atlas, context, hit, houseNumber).map((reading) => ({
      ...reading,
      cost: reading.cost + extra,
    }));
  });
}

function placeReadings(atlas: Atlas, words: Word[], mention: Mention, context: Context): Reading[] {
  const { from, to } = mention;
  const isWhole = isEdge(words, from) && isEdge(words, to);
  const isStreetName =
    words[from - 1]?.kind === 'streetType' ||
    (words[to]?.kind === 'streetType' && !words[to].startsPart);
  if (isStreetName || (isRegion(words, mention) && words.length > 1)) return [];
  const hasNumber = words.some(({ kind }, at) => kind === 'number' && (at < from || at >= to));
  return mention.places.flatMap(({ entry, cost }): Reading[] => {
    const kind = atlas.kind(entry);
    if (!isWhole && (kind === 'landmark' || cost > 0.5 || !isEdge(words, to))) return [];
    const placed = place(atlas, context, atlas.centre(entry));
    // The smallest place says most. A boundary's middle may be desert, so a named point is better.
    const vagueness =
      kind === 'boundary' ? 0.9 : kind === 'landmark' ? 0.7 : REACH_M[kind] / 20_000;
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

export function listReadings(atlas: Atlas, words: Word[], mentions: Mention[]): Reading[] {
  return mentions
    .flatMap((mention) => {
      const context = readContext(atlas, words, mentions, mention);
      return [
        ...streetReadings(atlas, words, mention, context),
        ...placeReadings(atlas, words, mention, context),
      ];
    })
    .sort((a, b) => a.cost - b.cost);
}
