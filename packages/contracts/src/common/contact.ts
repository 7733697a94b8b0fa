import { isEmail } from 'class-validator';
import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { latinDigits, withoutDirectionMarks } from './digits';

/** An Egyptian mobile as `+201…`, however it was typed, or null. */
export function parsePhone(text: string): string | null {
  const typed = latinDigits(withoutDirectionMarks(text)).trim();
  const phone = parsePhoneNumberFromString(typed, { defaultCountry: 'EG', extract: false });
  return phone && /^\+201[0125]\d{8}$/.test(phone.number) ? phone.number : null;
}

export function parseEmail(text: string): string | null {
  const email = latinDigits(withoutDirectionMarks(text)).trim().toLowerCase();
  return isEmail(email) && !email.includes('"') ? email : null;
}

export const isEmailContact = (contact: string): boolean => contact.includes('@');

/** A mobile or an email address in its one stored form, or null. */
export function parseContact(text: string): string | null {
  return isEmailContact(text) ? parseEmail(text) : parsePhone(text);
}

/** A stored contact as people write it: `010 0123 4567`. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+2(0\d\d)(\d{4})(\d{4})$/, '$1 $2 $3');
}
