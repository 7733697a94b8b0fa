/** Arabic-Indic and Persian digits, and the Arabic decimal sign, as their Latin twins. */
export function latinDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16)).replace(/٫/g, '.');
}

/** Drops the invisible direction marks that come along when right-to-left text is copied. */
export function withoutDirectionMarks(text: string): string {
  return text.replace(/[\u061C\u200B\u200E\u200F\u202A-\u202E\u2066-\u2069\uFEFF]/g, '');
}
