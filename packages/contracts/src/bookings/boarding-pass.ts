import { latinDigits } from '../common';
import { passCodeOf } from '../seats';
import type { Passenger } from '../trips';

const qrPrefix = 'fleet-pass:';

/** What a pass's QR code holds. The seat's id is random, and only its rider and crew know it. */
export const passTextOf = (seatId: string): string => qrPrefix + seatId;

type Holder = Pick<Passenger, 'memberRef' | 'status'>;

export type PassCheck<P> =
  { verdict: 'valid' | 'alreadyUsed'; passenger: P } | { verdict: 'otherTrip' | 'unreadable' };

/** Checks a scanned or typed pass against the driver's own list, so it needs no connection. */
export function checkPass<P extends Holder>(text: string, passengers: P[]): PassCheck<P> {
  const scanned = text.startsWith(qrPrefix);
  // Codes are hexadecimal, so an O can only be a misread zero.
  const code = latinDigits(text).replace(/[\s-]/g, '').toUpperCase().replaceAll('O', '0');
  if (!scanned && !/^[\dA-F]{6}$/.test(code)) return { verdict: 'unreadable' };

  const holders = passengers.filter(({ memberRef }) =>
    scanned ? passTextOf(memberRef) === text : passCodeOf(memberRef) === code,
  );
  const unused = holders.find(({ status }) => status === 'pending' || status === 'no_show');
  if (unused) return { verdict: 'valid', passenger: unused };
  return holders[0] ? { verdict: 'alreadyUsed', passenger: holders[0] } : { verdict: 'otherTrip' };
}
