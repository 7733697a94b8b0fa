import { BUILDINGS, INDOOR_LEVELS, INDOORS } from './vocabulary';
import { toWords, type Word } from './words';

const isCount = (word: Word | undefined): boolean =>
  word !== undefined &&
  (word.kind === 'number' || word.kind === 'ordinal' || INDOOR_LEVELS.has(word.text));

/** The words of an address that can be found on a map: no floor, flat, or letter after the number. */
export function readAddress(address: string): Word[] {
  const words = toWords(address.replace(/(?<=[\d٠-٩])\/[\d٠-٩]+/g, ''));
  const dropped = new Set<number>();
  words.forEach(({ text }, at) => {
    const [before, after] = [words[at - 1], words[at + 1]];
    if (INDOORS.has(text)) {
      const countBefore = isCount(before) && before.kind !== 'number' && !dropped.has(at - 1);
      // "3rd floor" is the one form whose count comes first.
      if (text === 'floor' && countBefore) dropped.add(at).add(at - 1);
      else if (isCount(after)) dropped.add(at).add(at + 1);
    } else if (BUILDINGS.has(text) && after?.kind === 'number' && before?.kind !== 'streetType')
      dropped.add(at);
    else if (/^[abcابج]$/.test(text) && before?.kind === 'number' && at === 1) dropped.add(at);
  });
  return words
    .map((word, at) => (dropped.has(at - 1) ? { ...word, startsPart: true } : word))
    .filter((_, at) => !dropped.has(at));
}
