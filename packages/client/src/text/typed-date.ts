import {
  type ServiceDate,
  isServiceDate,
  latinDigits,
  withoutDirectionMarks,
} from '@fleet/contracts';

/** `06/01/2027`. Egypt writes the day first, in both languages. */
export const writeTypedDate = (date: ServiceDate): string => date.split('-').reverse().join('/');

/** Reads day, month and year, or year, month and day, in either script's digits. */
export function readTypedDate(text: string): ServiceDate | null {
  const parts = latinDigits(withoutDirectionMarks(text))
    .trim()
    .split(/[-/. ]+/);
  if (parts.length !== 3) return null;
  const [year, month, day] = parts[0].length === 4 ? parts : parts.reverse();
  const date = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isServiceDate(date) ? date : null;
}
