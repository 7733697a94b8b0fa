import { listBits } from './bits';
import type { Line } from './line';
import { NONE } from './model';
import type { Search } from './search';
import { StopOrder } from './stop-queue';

/** With only so many lines open to new stops at once, the first plan takes linear time. */
const OPEN_LINES = 24;
const MOST_ROUNDS = 8;

/** Brings every line within the limits, and seats whoever can be seated. It also makes the first plan. */
export function repair(search: Search): void {
  const { draft, objective, recreate } = search;
  objective.harden();
  trimAll(search);
  // Another round is needed if a vehicle was freed, or if dropping a stop made a ride longer.
  for (let round = 1; round <= MOST_ROUNDS && draft.seating.waitingCount > 0; round++) {
    recreate.maxCandidates = round < MOST_ROUNDS ? OPEN_LINES : 0;
    if (round > 1 && search.model.oneLinePerStop) giveStopsTheirOwnLines(search);
    search.seatWaiting(StopOrder.FarFirst);
    trimAll(search);
  }
  recreate.maxCandidates = Infinity;
}

/** A rider whose stops all belong to full lines gets on only if one of them leaves its line. */
function giveStopsTheirOwnLines({ draft, model }: Search): void {
  const { callers, seating } = draft;
  const lineAt = (stop: number): Line => draft.lines[callers.lines[callers.start[stop]]];
  for (const rider of listBits(seating.waiting)) {
    const types = [...model.seats.keys()].filter((type) => draft.idle[type] >= 1);
    const [largest] = types.sort((a, b) => model.seats[b] - model.seats[a]);
    const stops = model.reach.listOptions(rider);
    const isTaken = (stop: number): boolean =>
      callers.count[stop] > 0 && lineAt(stop).load >= lineAt(stop).seats;
    if (largest === undefined || !stops.every(isTaken)) continue;
    const stop = stops.find((candidate) => lineAt(candidate).size > 1);
    if (stop === undefined) continue;

    const former = lineAt(stop);
    draft.removeStops(former, former.positionOf(stop), 1);
    const line = draft.spareLine();
    draft.setType(line, largest);
    draft.addStop(line, 0, stop);
    seating.board(rider, line);
  }
}

function trimAll({ draft, ruin, objective }: Search): void {
  for (const line of draft.lines) {
    draft.edit(line);
    for (draft.tidy(line); line.breaksLimits(); draft.tidy(line)) ruin.trim(line);
  }
  objective.revalue();
}

/**
 * The fill rule: no vehicle is hired for riders who all fit on the other lines, even where their
 * detours cost more than it does. A vehicle with no fixed price is not a hire.
 */
export function dissolveSpareLines(search: Search): void {
  const { draft, model } = search;
  const countFreeSeats = (): number =>
    draft.lines.reduce((sum, { seats, load }) => sum + seats - load, 0);
  for (let again = true; again;) {
    again = false;
    for (const line of draft.lines.toSorted((a, b) => a.load - b.load)) {
      if (line.type === NONE || model.fixedCost[line.type] === 0) continue;
      if (line.seats <= countFreeSeats() && dissolve(search, line)) again = true;
    }
  }
}

function dissolve(search: Search, line: Line): boolean {
  const { draft, objective } = search;
  for (const order of [StopOrder.BusiestFirst, StopOrder.FarFirst, StopOrder.Random]) {
    objective.fleetPinned = true;
    const seated = search.reseat(line, order);
    objective.harden();
    if (seated && Number.isFinite(objective.settle())) {
      draft.commit();
      return true;
    }
    draft.rollBack();
  }
  return false;
}
