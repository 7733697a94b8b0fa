import { FILLERS, ORDINALS, STREET_TYPES, SYNONYMS, TRAILING_TYPES } from './vocabulary';

export interface Word {
  text: string;
  kind: 'name' | 'number' | 'ordinal' | 'streetType';
  /** A comma or dash comes before it. */
  startsPart: boolean;
  /** A street type in English, which can follow its name. */
  trails?: boolean;
}

const FOLDED: Record<string, string> = { ة: 'ه', ى: 'ي', ی: 'ي', ک: 'ك', ڤ: 'ف', چ: 'ج', پ: 'ب' };

/** Removes the differences that writers ignore: hamzas, vowel marks, case and the set of digits. */
export function normalise(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}ـء'’`]/gu, '')
    .replace(/[ةىیکڤچپ]/g, (letter) => FOLDED[letter])
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

// In order: a break, "6th", a Latin word with digits for letters ("ma3adi"), a number, Arabic.
const TOKEN =
  /[,،;؛\n()]|\s-|-\s|\d+(?:st|nd|rd|th)\b|(?:[2357](?=[a-z][a-z\d][a-z]))?[a-z](?:[a-z]|[23578](?!\d))*|\d+|[ا-ي]+/g;

function classify(token: string): Omit<Word, 'startsPart'> {
  if (/^\d+$/.test(token)) return { text: token.replace(/^0+(?=\d)/, ''), kind: 'number' };
  const ordinal =
    /^(\d+)(?:st|nd|rd|th)$/.exec(token)?.[1] ?? ORDINALS.get(token.replace(/^ال/, ''));
  if (ordinal) return { text: ordinal, kind: 'ordinal' };
  const type = STREET_TYPES.get(token);
  if (type) return { text: type, kind: 'streetType', trails: TRAILING_TYPES.has(token) };
  return { text: SYNONYMS.get(token) ?? token, kind: 'name' };
}

export function toWords(text: string): Word[] {
  const words: Word[] = [];
  let startsPart = true;
  for (const token of normalise(text).match(TOKEN) ?? []) {
    if (!/[\p{L}\d]/u.test(token)) startsPart = true;
    else if (!FILLERS.has(token)) {
      words.push({ ...classify(token), startsPart });
      startsPart = false;
    }
  }
  return words;
}
