import { REACH_M, type Atlas } from './atlas';
import type { Hit, Mention } from './mentions';
import type { Spot } from './plane';
import { AREA_TYPES, GOVERNORATE_SEATS, NEARBY, REGIONS } from './vocabulary';
import type { Word } from './words';

/** A spot with this misfit is not where the address says. */
export const ELSEWHERE = 2;

/** What the rest of an address says about where its subject is. */
export interface Context {
  clues: { from: number; to: number; hits: Hit[]; cap: number }[];
  /** Words that name nothing on the map. */
  unknown: number[];
  cost: number;
}

export const isRegion = (words: Word[], { from, to }: Mention): boolean =>
  to === from + 1 && REGIONS.has(words[from].text);

const leastCost = (hits: Hit[]): number =>
  hits.reduce((least, { cost }) => Math.min(least, cost), Infinity);

function clueHits(atlas: Atlas, words: Word[], { from, streets, places }: Mention): Hit[] {
  const before = words[from - 1];
  const pointedAt =
    before !== undefined && (NEARBY.has(before.text) || before.kind === 'streetType');
  const areas = places.filter(({ entry }) => atlas.kind(entry) !== 'landmark');
  const hits = pointedAt ? [...streets, ...places] : areas.length > 0 ? areas : places;
  const least = leastCost(hits);
  return hits.filter(({ cost }) => cost <= least + 0.5);
}

/** Explains the words outside the subject, longest names first. */
export function readContext(
  atlas: Atlas,
  words: Word[],
  mentions: Mention[],
  subject: Mention,
): Context {
  const taken = words.map((_, at) => at >= subject.from && at < subject.to);
  const clues: Context['clues'] = [];
  let cost = 0;
  for (const mention of mentions.toSorted((a, b) => b.to - b.from - (a.to - a.from))) {
    const { from, to } = mention;
    if (taken.slice(from, to).includes(true) || isRegion(words, mention)) continue;
    if (
      to === from + 1 &&
      (words[from].kind !== 'name' ||
        NEARBY.has(words[from].text) ||
        AREA_TYPES.has(words[from].text))
    )
      continue;
    const hits = clueHits(atlas, words, mention);
    if (hits.length === 0) continue;
    taken.fill(true, from, to);
    cost += 0.3 + leastCost(hits);
    // A shop's name or "Giza" can favour a spot, but is too loose to rule one out.
    const isLoose =
      GOVERNORATE_SEATS.has(words[from].text) ||
      hits.every(({ entry }) => atlas.kind(entry) === 'landmark');
    clues.push({ from, to, hits, cap: isLoose ? 1 : ELSEWHERE });
  }
  const isName = ({ kind, text }: Word, at: number): boolean =>
    kind === 'name'
      ? ![NEARBY, AREA_TYPES, REGIONS].some((set) => set.has(text))
      : kind === 'number' && words[at - 1]?.kind === 'streetType' && !words[at].startsPart;
  const unknown = words.flatMap((word, at) => (!taken[at] && isName(word, at) ? [at] : []));
  return { clues, unknown, cost: cost + 1.5 * unknown.length };
}

/** For each clue, 0 inside it, growing with the distance up to the clue's cap. */
export function misfits(atlas: Atlas, { clues }: Context, spot: Spot): number[] {
  return clues.map(({ hits, cap }) => {
    // Where the map has the area's boundary, being near its centre is second best.
    const bounded = hits.some(({ entry }) => atlas.kind(entry) === 'boundary');
    let least = cap;
    for (const { entry } of hits) {
      const kind = atlas.kind(entry);
      const reaches = atlas.distanceM(entry, spot) / REACH_M[kind];
      if (kind === 'boundary' && reaches === 0) return 0;
      least = Math.min(least, (bounded ? 0.6 : 0) + 0.2 * reaches + Math.max(0, reaches - 1));
    }
    return least;
  });
}
