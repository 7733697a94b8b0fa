import type { Context } from './context';
import { isEdge, type Mention } from './mentions';
import type { Word } from './words';

export const startsClean = (words: Word[], { from }: Mention, { clues }: Context): boolean =>
  isEdge(words, from) || clues.some(({ to }) => to === from);

export const endsClean = (words: Word[], { to }: Mention, { unknown }: Context): boolean =>
  isEdge(words, to) || !unknown.includes(to);

/** Where the word for "street" stands that belongs to this name. */
export function findType(words: Word[], { from, to }: Mention): number | undefined {
  const [before, after] = [words[from - 1], words[to]];
  // In "Haram St Giza" the type is spent on the name before it.
  const isSpent = before?.trails && !before.startsPart && words[from - 2].kind === 'name';
  if (before?.kind === 'streetType' && !words[from].startsPart && !isSpent) return from - 1;
  // In "12 Street 9" the 12 is a house.
  const isHouse = words[to - 1].kind === 'number' && words[to + 1]?.startsPart === false;
  return after?.trails && !after.startsPart && !isHouse ? to : undefined;
}

/** Where the numbers stand that are part of no name, and so may be the house's. */
export function spareNumbers(words: Word[], subject: Mention, { clues }: Context): number[] {
  return [...words.keys()].filter(
    (at) =>
      words[at].kind === 'number' &&
      (words[at - 1]?.kind !== 'streetType' || words[at].startsPart) &&
      ![subject, ...clues].some(({ from, to }) => at >= from && at < to),
  );
}
