import type { Language } from '@fleet/contracts';
import { I18n } from 'i18n-js';
import { ar } from 'make-plural';

type EnglishPlural = { zero?: string; one: string; other: string };
type ArabicPlural = { zero?: string } & Record<'one' | 'two' | 'few' | 'many' | 'other', string>;
type English = Record<string, string | EnglishPlural>;

/** A plural is chosen by `count`. `%{name}` is a placeholder. */
export type Translate<Key extends string> = (
  key: Key,
  values?: Record<string, string | number>,
) => string;

export type Messages<Key extends string> = Record<Language, Translate<Key>>;

/** The texts of one screen or feature. The types make Arabic cover every key and plural form. */
export function defineMessages<Texts extends English>(texts: {
  en: Texts;
  ar: { [Key in keyof NoInfer<Texts>]: Texts[Key] extends string ? string : ArabicPlural | string };
}): Messages<keyof Texts & string> {
  const i18n = new I18n(texts, { defaultSeparator: '\u0000' });
  // Arabic has a form for zero, which a text may leave to `other`.
  i18n.pluralization.register('ar', (_, count) => [ar(count), 'other']);
  const translator =
    (locale: Language): Translate<string> =>
    (key, values) =>
      i18n.t(key, { ...values, locale });
  return { en: translator('en'), ar: translator('ar') };
}
