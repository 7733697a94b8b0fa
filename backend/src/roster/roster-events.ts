import type { LatLng } from '@fleet/contracts';
import { defineEvent } from '../common/events';

/** A guardian has claimed a pupil's row. The listener makes their Child, and calls `linkChild`. */
export const pupilClaimed = defineEvent<{
  staffId: string;
  guardianId: string;
  name: string;
  school: string;
}>('pupilClaimed');

/** The pin that a rider set has gone with their account. `home` is where their address alone points. */
export const pinWithdrawn = defineEvent<{ staffId: string; siteId: string; home: LatLng | null }>(
  'pinWithdrawn',
);
