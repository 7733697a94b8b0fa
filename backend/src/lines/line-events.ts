import type { ServiceDate } from '@fleet/contracts';
import { defineEvent } from '../common/events';

/** A line's status, stops, departures or crew changed, so its trips have to follow. */
export const linesChanged = defineEvent<{
  lineIds: string[];
  /** A crew that is then wanted twice at once goes to the dispatcher, and is not refused. */
  mustGoThrough?: boolean;
}>('linesChanged');

/** These stops move or go, from a date. Emitted before `linesChanged`. */
export const stopsMoved = defineEvent<{ lineId: string; stopIds: string[]; fromDate: ServiceDate }>(
  'stopsMoved',
);

/** The line runs for the last time on the day before `fromDate`. */
export const lineEnding = defineEvent<{
  lineId: string;
  fromDate: ServiceDate;
}>('lineEnding');
