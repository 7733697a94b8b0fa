import { NONE } from './model';
import type { Search } from './search';
import { shortenWalks } from './walks';

/** With only so many lines open to new stops at once, the first plan takes linear time. */
const OPEN_LINES = 24;
const MOST_ROUNDS = 8;

/** Brings every line within the limits, and seats whoever can be seated. It also makes the first plan. */
export function repair(search: Search): void {
  const { draft, objective, recreate } = search;
  objective.harden();
  recreate.maxCandidates = OPEN_LINES;
  trimAll(search);
  // Another round is needed if a vehicle was freed, or if dropping a stop made a ride longer.
  for (let round = 0; round < MOST_ROUNDS; round++) {
    if (round > 0 && search.model.oneLinePerStop) giveStopsTheirOwnLines(search);
    search.seatWaiting('farFirst');
    shortenWalks(draft);
    trimAll(search);
    objective.revalue();
    if (draft.waiting.size === 0) break;
  }
  recreate.maxCandidates = Infinity;
}

/** A rider whose stops all belong to full lines gets on only if one of them leaves its line. */
function giveStopsTheirOwnLines({ draft, model }: Search): void {
  for (const rider of draft.waiting.items.slice(0, draft.waiting.size)) {
    const types = [...model.seats.keys()].filter((type) => draft.idle[type] >= 1);
    const [largest] = types.sort((a, b) => model.seats[b] - model.seats[a]);
    const { optionStart, optionStop } = model.reach;
    const lineAt = (stop: number): number => draft.callers[draft.callerStart[stop]];
    const stops = optionStop.subarray(optionStart[rider], optionStart[rider + 1]);
    const stuck = stops.every(
      (stop) => draft.callerCount[stop] > 0 && draft.freeSeats(lineAt(stop)) <= 0,
    );
    const stop = stops.find((candidate) => draft.size[lineAt(candidate)] > 1);
    if (!stuck || stop === undefined || largest === undefined) continue;

    const former = lineAt(stop);
    draft.removeStops(former, draft.positionOf(former, stop), 1);
    draft.measure(former);
    const line = draft.spareLine();
    draft.setType(line, largest);
    draft.addStop(line, 0, stop);
    draft.board(rider, line, stop);
    draft.measure(line);
  }
}

function trimAll({ draft, ruin }: Search): void {
  for (let line = 0; line < draft.lineLimit; line++) ruin.trim(line);
}

/**
 * The fill rule: no vehicle is hired for riders who all fit on the other lines, even where their
 * detours cost more than it does. A vehicle with no fixed price is not a hire.
 */
export function dissolveSpareLines(search: Search): void {
  const { draft, model } = search;
  for (let again = true; again;) {
    again = false;
    const lines = draft.copyLines().sort((a, b) => a.riders.length - b.riders.length);
    const countFreeSeats = (): number =>
      lines.reduce((sum, { line }) => sum + (draft.size[line] > 0 ? draft.freeSeats(line) : 0), 0);
    for (const { line } of lines) {
      const type = draft.type[line];
      if (type === NONE || model.fixedCost[type] === 0) continue;
      if (model.seats[type] <= countFreeSeats() && dissolve(search, line)) again = true;
    }
  }
}

function dissolve(search: Search, line: number): boolean {
  const { draft, objective } = search;
  for (const order of ['leastChoiceFirst', 'farFirst', 'random'] as const) {
    objective.fleetPinned = true;
    const seated = search.reseat(line, order);
    objective.fleetPinned = false;
    if (seated) shortenWalks(draft);
    if (seated && draft.keepsLimits()) {
      objective.revalue();
      return true;
    }
    draft.rollBack();
  }
  return false;
}
