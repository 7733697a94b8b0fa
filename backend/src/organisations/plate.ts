import { latinDigits, withoutDirectionMarks } from '@fleet/contracts';

/** One spelling for a plate, so that the same vehicle cannot be added twice. */
export function tidyPlate(typed: string): string {
  return latinDigits(withoutDirectionMarks(typed))
    .toUpperCase()
    .replace(/[\s-]/g, '')
    .replace(/\p{Script=Arabic}|\d+/gu, ' $& ')
    .replace(/\s+/g, ' ')
    .trim();
}
