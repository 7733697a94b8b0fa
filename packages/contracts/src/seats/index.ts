export type SeatState = 'held' | 'waiting' | 'skipped' | 'missed' | 'cancelled' | 'released';

/** The short code on a boarding pass. Both phones can work it out offline. */
export const passCodeOf = (seatId: string): string => seatId.slice(0, 6).toUpperCase();
