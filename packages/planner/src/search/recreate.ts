import type { Draft } from './draft';
import { FreeSeatFinder } from './free-seat';
import { Insertion } from './insertion';
import { IntSet } from './int-set';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
import { TUNING } from './tuning';

export type RiderOrder = 'random' | 'farFirst' | 'nearFirst' | 'leastChoiceFirst';

const RIDER_ID_RANGE = 2 ** 20;

/** Seats waiting riders one after another, each in the cheapest way. */
export class Recreate {
  /** The lines that may gain stops. */
  readonly candidates: IntSet;
  readonly insertion: Insertion;
  /** The riders to seat. */
  readonly queue: IntSet;
  /** Beyond this many candidates, a new line takes the place of the fullest. */
  maxCandidates = Infinity;

  private readonly freeSeats: FreeSeatFinder;
  private readonly demand: Int32Array;
  private readonly sortKeys: Float64Array;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly random: Random,
  ) {
    const { model } = draft;
    this.candidates = new IntSet(model.maxLines);
    this.insertion = new Insertion(draft, objective, random);
    this.queue = new IntSet(model.riderCount);
    this.freeSeats = new FreeSeatFinder(draft);
    this.demand = new Int32Array(model.roads.stopCount);
    this.sortKeys = new Float64Array(model.riderCount);
  }

  /**
   * Empties the queue. Whoever cannot be seated is left waiting. With a finite allowance, it gives up
   * and returns false at the first rider who cannot be seated for what is left of that.
   */
  run(order: RiderOrder, allowance = Infinity): boolean {
    const { queue, sortKeys, insertion } = this;
    insertion.allowance = allowance;
    let affordable = true;
    const count = queue.size;
    // A stop that only one line may serve leaves a chain as the only way in.
    const chainLines = this.draft.model.oneLinePerStop ? this.draft.lineLimit : TUNING.chainLines;
    for (let index = 0; index < count; index++) {
      const rider = queue.items[index];
      sortKeys[index] = Math.floor(this.rank(rider, order)) * RIDER_ID_RANGE + rider;
      this.addDemand(rider, 1);
    }
    sortPrefix(sortKeys, count);
    for (let index = 0; index < count; index++) {
      const key = sortKeys[index];
      const rider = (key - Math.floor(key / RIDER_ID_RANGE) * RIDER_ID_RANGE) | 0;
      if (!queue.has(rider)) continue;
      if (affordable && !this.freeSeats.seat(rider, chainLines)) {
        affordable = this.insert(rider) || allowance === Infinity;
      }
      this.dequeue(rider);
    }
    insertion.allowance = Infinity;
    return affordable;
  }

  private rank(rider: number, order: RiderOrder): number {
    const { reach, roads } = this.draft.model;
    if (order === 'random') return this.random.next() * 1e6;
    if (order === 'leastChoiceFirst') {
      return (reach.optionStart[rider + 1] - reach.optionStart[rider] + this.random.next()) * 1e3;
    }
    const toSiteM = roads.distanceM[reach.nearestStop(rider) * roads.stopCount];
    return order === 'farFirst' ? -toSiteM : toSiteM;
  }

  private insert(rider: number): boolean {
    const { draft, insertion, candidates } = this;
    insertion.begin(rider, this.demand);
    insertion.tryServedStops();
    insertion.tryLines(candidates);
    if (!this.objective.fleetPinned) insertion.tryNewLine();

    if (!this.applyInsertion(rider)) return false;
    insertion.allowance -= insertion.cost;

    const { line, stop } = insertion;
    const { walkers, walkerStart } = draft.model.reach;
    let others = Math.min(this.demand[stop] - 1, draft.freeSeats(line));
    for (let cell = walkerStart[stop]; others > 0 && cell < walkerStart[stop + 1]; cell++) {
      const walker = walkers[cell];
      if (walker === rider || !this.queue.has(walker)) continue;
      draft.board(walker, line, stop);
      this.dequeue(walker);
      others--;
    }
    return true;
  }

  private applyInsertion(rider: number): boolean {
    const { draft } = this;
    const { line, type, stop, position } = this.insertion;
    if (line === NONE) return false;
    // Another line may have taken the last such vehicle since this one offered it.
    if (draft.idle[type] >= 1) draft.setType(line, type);
    if (position !== NONE) {
      draft.addStop(line, position, stop);
      draft.measure(line);
    }
    draft.board(rider, line, stop);
    if (!this.candidates.has(line)) this.addCandidate(line);
    return true;
  }

  /** In a re-plan, puts riders back on their former line and stop, bar those of a random few stops. */
  returnRiders(): void {
    const { draft, insertion, queue } = this;
    const { formerLine, formerStop } = draft.model;
    const phase = this.random.next();
    const movingShare = this.random.next() / 2;
    for (let index = queue.size - 1; index >= 0; index--) {
      const rider = queue.items[index];
      const line = formerLine[rider];
      const stop = formerStop[rider];
      if (line === NONE || draft.type[line] === NONE || draft.freeSeats(line) <= 0) continue;
      // A hash of the stop, so that those who share one are all returned or all set free.
      if ((phase * stop * stop) % 1 < movingShare) continue;
      if (draft.callsAt(line, stop)) draft.board(rider, line, stop);
      else {
        insertion.begin(rider, this.demand, stop);
        insertion.tryLine(line);
        if (!this.applyInsertion(rider)) continue;
      }
      queue.delete(rider);
    }
  }

  private addCandidate(line: number): void {
    const { candidates, draft } = this;
    if (candidates.size >= this.maxCandidates) {
      let fullest = candidates.items[0];
      for (let index = 1; index < candidates.size; index++) {
        const other = candidates.items[index];
        if (this.usedShare(other) > this.usedShare(fullest)) fullest = other;
      }
      candidates.delete(fullest);
    }
    if (draft.type[line] !== NONE) candidates.add(line);
  }

  private usedShare(line: number): number {
    const { load, rideS, model } = this.draft;
    return Math.max(load[line] / model.maxLoad, rideS[line] / model.maxRideS);
  }

  private dequeue(rider: number): void {
    this.queue.delete(rider);
    this.addDemand(rider, -1);
  }

  private addDemand(rider: number, change: number): void {
    const { optionStart, optionStop } = this.draft.model.reach;
    const end = optionStart[rider + 1];
    for (let option = optionStart[rider]; option < end; option++) {
      this.demand[optionStop[option]] += change;
    }
  }
}

function sortPrefix(keys: Float64Array, count: number): void {
  if (count > 40) {
    keys.subarray(0, count).sort();
    return;
  }
  for (let next = 1; next < count; next++) {
    const key = keys[next];
    let at = next;
    for (; at > 0 && keys[at - 1] > key; at--) keys[at] = keys[at - 1];
    keys[at] = key;
  }
}
