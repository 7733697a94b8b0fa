import { Refusal, errorTexts } from '@fleet/contracts';

/** Checked before a file is read: a video picked by mistake would use up the phone's memory. */
export function requireSize(bytes: number, maxBytes: number): void {
  const { status, en: message } = errorTexts.tooLarge;
  if (bytes > maxBytes) throw new Refusal({ status, code: 'tooLarge', message });
}
