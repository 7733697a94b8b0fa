import type { ServiceDate } from '@fleet/contracts';
import { defineEvent } from '../common/events';

/** A line's status, stops, departures or crew changed, so its trips have to follow. */
export const linesChanged = defineEvent<{ lineIds: string[] }>('linesChanged');

/** These stops were moved or removed. Emitted before `linesChanged`. */
export const stopsMoved = defineEvent<{ lineId: string; stopIds: string[] }>('stopsMoved');

/** The line runs for the last time on the day before `fromDate`. Another may take its place. */
export const lineEnding = defineEvent<{
  lineId: string;
  fromDate: ServiceDate;
  successorId?: string;
}>('lineEnding');
