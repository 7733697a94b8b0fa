import type { MapName } from '../map-data';
import { spell } from './spelling';
import { AREA_TYPES, TITLES } from './vocabulary';
import { toWords, type Word } from './words';

export const SHORT_FORM_COST = 0.35;

export const allNames = ({ ar, en, aliases = [] }: MapName): string[] =>
  [ar, en, ...aliases].filter((name) => name !== undefined);

export const isLatin = (words: Word[]): boolean => words.some(({ text }) => /[a-z]/.test(text));

/** Parts "شارع النيل" or "Nile Street" into its type and its own name. */
export function splitType(name: string): { type: string; words: Word[] } {
  const words = toWords(name.split(',')[0]);
  const at = [0, words.length - 1].find((i) => words[i]?.kind === 'streetType');
  if (at === undefined || words.length === 1) return { type: '', words };
  return { type: words[at].text, words: words.toSpliced(at, 1) };
}

/** A name without its article, which mappers write or leave out at will. */
export const bareSpelling = (words: Word[]): string => spell(words).replace(/^ال/, '');

interface Form {
  spelling: string;
  latin: boolean;
  short: boolean;
}

function shortAreaNames(words: Word[]): Word[][] {
  const bare = words.filter(({ text }) => !AREA_TYPES.has(text));
  // Police districts are numbered: "قسم أول مدينة نصر".
  const unnumbered = words.filter(({ text, kind }) => kind !== 'ordinal' && text !== 'قسم');
  const isPoliceDistrict = words[0]?.text === 'قسم' || words.at(-1)?.kind === 'ordinal';
  return [bare, isPoliceDistrict ? unnumbered : []].filter((form) =>
    form.some(({ kind, text }) => kind === 'name' && !AREA_TYPES.has(text)),
  );
}

/** The ways in which a name may be written, in full and shortened. */
export function nameForms(name: MapName, isStreet: boolean): Form[] {
  const forms = new Map<string, Form>();
  const add = (words: Word[], short: boolean): void => {
    const spelling = spell(words);
    if (spelling && !forms.has(spelling))
      forms.set(spelling, { spelling, latin: isLatin(words), short });
  };
  const full = allNames(name).map((text) =>
    isStreet ? splitType(text).words : toWords(text.split(',')[0]),
  );
  for (const words of full) add(words, false);
  for (const words of full) {
    const shortened = isStreet
      ? [words.filter(({ text }) => !TITLES.has(text))]
      : [...shortAreaNames(words), words.filter(({ kind }) => kind !== 'streetType')];
    for (const form of shortened) add(form, true);
  }
  return [...forms.values()];
}

/** Words as type-ahead compares them, each after a space. Nearly every name has "street" in it. */
export const searchKey = (text: string): string =>
  toWords(text)
    .filter((word) => word.text !== 'شارع')
    .map((word) => ` ${word.text.replace(/^ال/, '')}`)
    .join('');
