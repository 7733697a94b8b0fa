import { defineEvent } from '../common/events';

/** A guardian has claimed a pupil's row. The listener makes their Child, and calls `linkChild`. */
export const pupilClaimed = defineEvent<{
  staffId: string;
  guardianId: string;
  name: string;
  school: string;
}>('pupilClaimed');
