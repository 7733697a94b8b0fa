import { latinDigits, withoutDirectionMarks } from '@fleet/contracts';

/** A cell as its author sees it: no direction marks, one space between words, plain letters. */
export function tidy(text: string): string {
  return withoutDirectionMarks(text)
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize('NFKC');
}

/** A key under which the usual spellings of one name, heading or address are equal. */
export function fold(text: string): string {
  return latinDigits(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/ة/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/(?<=\d)\D{1,3}?(?=\d)/g, (gap) => (/\p{L}/u.test(gap) ? gap : '/'))
    .replace(/[^\p{L}\p{N}/]|ـ|(?<!\d)\/|\/(?!\d)/gu, '');
}
