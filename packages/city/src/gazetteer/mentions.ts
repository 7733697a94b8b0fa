import { LRUCache } from 'lru-cache';
import type { Atlas } from './atlas';
import { isLatin, SHORT_FORM_COST } from './name-forms';
import { LATIN_FORM, SHORT_FORM } from './section';
import { skeleton, SOUNDS, spell, spellingCost } from './spelling';
import { NEARBY } from './vocabulary';
import type { Word } from './words';

export interface Hit {
  entry: number;
  cost: number;
}

/** A run of words, `from` up to but not including `to`, and what it may name. */
export interface Mention {
  from: number;
  to: number;
  streets: Hit[];
  places: Hit[];
}

const MAX_NAME_WORDS = 10;
/** Every namesake and area is kept, but only so many names that merely sound alike. */
const MAX_LOOSE_HITS = 80;
const MIN_LETTERS_FOR_TYPO = 7;
/** The cache is sized in hits, and an entry's key and lists weigh about as much as five. */
const REMEMBERED_HITS = 300_000;
const ENTRY_HITS = 5;

function withOneSoundChanged(key: string): Set<string> {
  const keys = new Set([key]);
  for (let at = 0; at <= key.length; at++)
    for (const sound of ['', ...SOUNDS])
      keys
        .add(key.slice(0, at) + sound + key.slice(at))
        .add(key.slice(0, at) + sound + key.slice(at + 1));
  return keys;
}

type Named = Pick<Mention, 'streets' | 'places'>;

function lookUp(atlas: Atlas, spelling: string, latin: boolean, typo: boolean): Hit[] {
  const { skeletons, spellings } = atlas.text;
  const { formEntry, formFlags } = atlas.arrays;
  if (/^[aeiou]*$/.test(spelling)) return [];
  const limit = typo ? 1.3 : Math.min(0.9, 0.1 + 0.08 * spelling.length);
  const costs = new Map<number, number>();
  for (const key of typo ? withOneSoundChanged(skeleton(spelling)) : [skeleton(spelling)]) {
    let cost = Infinity;
    const first = atlas.firstForm.get(key);
    if (first === undefined) continue;
    for (let form = first; skeletons[form] === key; form++) {
      if (form === first || spellings[form] !== spellings[form - 1])
        cost = spellingCost(
          spelling,
          spellings[form],
          latin || (formFlags[form] & LATIN_FORM) > 0,
          limit,
        );
      const total = cost + (formFlags[form] & SHORT_FORM ? SHORT_FORM_COST : 0);
      if (total < (costs.get(formEntry[form]) ?? Infinity)) costs.set(formEntry[form], total);
    }
  }
  const hits = [...costs].map(([entry, cost]) => ({ entry, cost })).sort((a, b) => a.cost - b.cost);
  return hits.filter(
    ({ entry, cost }, rank) =>
      rank < MAX_LOOSE_HITS ||
      cost <= hits[0].cost + 0.1 ||
      !['street', 'landmark'].includes(atlas.kind(entry)),
  );
}

/** Whether a name can end just before this word without cutting another name in two. */
export function isEdge(words: Word[], at: number): boolean {
  if (at === 0 || at === words.length || words[at].startsPart) return true;
  return [words[at - 1], words[at]].some(
    ({ kind, text }) => kind === 'number' || kind === 'streetType' || NEARBY.has(text),
  );
}

/** Finds the runs of words that name something. Districts and common names recur, so it remembers. */
export class Mentions {
  private readonly known = new LRUCache<string, Named>({
    maxSize: REMEMBERED_HITS,
    sizeCalculation: ({ streets, places }) => ENTRY_HITS + streets.length + places.length,
  });

  constructor(private readonly atlas: Atlas) {}

  list(words: Word[], allowTypo: boolean): Mention[] {
    const mentions: Mention[] = [];
    const spelt = words.map((word) => spell([word]));
    for (let from = 0; from < words.length; from++) {
      const mayBeTypo = allowTypo && isEdge(words, from);
      let spelling = '';
      for (let to = from + 1; to <= Math.min(words.length, from + MAX_NAME_WORDS); to++) {
        spelling += spelt[to - 1];
        const typo = mayBeTypo && spelling.length >= MIN_LETTERS_FOR_TYPO;
        const named = this.find(spelling, isLatin(words.slice(from, to)), typo);
        const isBareNumber = to === from + 1 && words[from].kind !== 'name';
        const [streets, places] = [named.streets, isBareNumber ? [] : named.places];
        if (streets.length + places.length > 0) mentions.push({ from, to, streets, places });
      }
    }
    return mentions;
  }

  private find(spelling: string, latin: boolean, typo: boolean): Named {
    const key = `${spelling} ${latin} ${typo}`;
    const known = this.known.get(key);
    if (known) return known;
    const hits = lookUp(this.atlas, spelling, latin, typo);
    const isStreet = ({ entry }: Hit): boolean => this.atlas.kind(entry) === 'street';
    const named = { streets: hits.filter(isStreet), places: hits.filter((hit) => !isStreet(hit)) };
    if (hits.length > 0) this.known.set(key, named);
    return named;
  }
}
