import type { Draft } from './draft';
import { NONE } from './model';

const SERVED = 1;
const BOARDED = 2;

/**
 * Sends each rider of the edited lines to their line's nearest stop, or in a re-plan to the one they
 * had. True if that left a stop empty, and so dropped it.
 */
export function shortenWalks(draft: Draft): boolean {
  const { stopMarks } = draft;
  const { reach, formerLine, formerStop, moveCost } = draft.model;
  let dropped = false;
  for (let index = 0; index < draft.edited.size; index++) {
    const line = draft.edited.items[index];
    const first = line * draft.width;
    for (let cell = first; cell < first + draft.size[line]; cell++)
      stopMarks[draft.stops[cell]] = SERVED;
    for (let seat = first; seat < first + draft.load[line]; seat++) {
      const rider = draft.riders[seat];
      let option = reach.optionStart[rider];
      while (stopMarks[reach.optionStop[option]] === 0) option++;
      const stays = moveCost > 0 && formerLine[rider] === line && stopMarks[formerStop[rider]] > 0;
      const stop = stays ? formerStop[rider] : reach.optionStop[option];
      if (stop !== draft.stopOf[rider]) draft.move(rider, line, stop);
      stopMarks[stop] = BOARDED;
    }
    for (let position = draft.size[line] - 1; position >= 0; position--) {
      const stop = draft.stops[first + position];
      if (stopMarks[stop] !== BOARDED) {
        draft.removeStops(line, position, 1);
        draft.measure(line);
        dropped = true;
      }
      stopMarks[stop] = 0;
    }
  }
  return dropped;
}

export function sumWalksM(draft: Draft): number {
  const { reach } = draft.model;
  let sumM = 0;
  for (const rider of reach.riders) {
    if (draft.lineOf[rider] === NONE) continue;
    let option = reach.optionStart[rider];
    while (reach.optionStop[option] !== draft.stopOf[rider]) option++;
    sumM += reach.optionWalkM[option];
  }
  return sumM;
}
