import type { Draft } from './draft';
import type { IntSet } from './int-set';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
import { SeatOffers } from './seat-offers';
import { type Seeker, ShortList } from './short-list';

/** Finds the cheapest way to seat one rider, judged by its cost for each waiting rider it serves. */
export class Insertion implements Seeker {
  rider = NONE;
  line = NONE;
  type = NONE;
  stop = NONE;
  /** NONE when the line calls at the stop already. */
  position = NONE;
  /** The chance of overlooking a place, which varies the result of a greedy rebuild. */
  blinkRate = 0;
  /** Tries every stop at every position on the exact matrices, where the search trusts sketches. */
  thorough = true;
  /** 0 ignores how many riders a new stop serves; 1 divides its cost among them. */
  sharing = 0.5;
  /** No way that costs this much is considered. */
  allowance = Infinity;
  /** What the way found costs, before it is shared. */
  cost = Infinity;
  score = Infinity;

  private readonly offers: SeatOffers;
  private readonly shortList: ShortList;
  private optionCount = 0;
  private readonly optionStop: Int32Array;
  private readonly optionDemand: Int32Array;
  private mostDemand = 0;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly random: Random,
  ) {
    const { model } = draft;
    const room = model.problem.riders.reduce(
      (most, { options }) => Math.max(most, options.length),
      1,
    );
    this.offers = new SeatOffers(draft, objective);
    this.optionStop = new Int32Array(room);
    this.optionDemand = new Int32Array(room);
    this.shortList = new ShortList(draft, objective, this.offers, random);
  }

  /** `demand` counts, by stop, the waiting riders who can walk there. */
  begin(rider: number, demand: Int32Array, onlyStop = NONE): void {
    const { optionStop, optionDemand } = this;
    const { reach, oneLinePerStop } = this.draft.model;
    const end = reach.optionStart[rider + 1];
    let count = 0;
    let mostDemand = 1;
    for (let option = reach.optionStart[rider]; option < end; option++) {
      const stop = reach.optionStop[option];
      if (oneLinePerStop && this.draft.callerCount[stop] > 0) continue;
      if (onlyStop !== NONE && stop !== onlyStop) continue;
      optionStop[count] = stop;
      mostDemand = Math.max(mostDemand, (optionDemand[count++] = Math.max(1, demand[stop])));
    }
    this.rider = rider;
    this.line = NONE;
    this.score = Infinity;
    this.optionCount = count;
    this.mostDemand = mostDemand;
  }

  /** Tries the full lines that call within the rider's walk, with a larger vehicle or a fine. */
  tryServedStops(): void {
    const { draft, offers } = this;
    if (draft.visitsInReach[this.rider] === 0) return;
    const { reach } = draft.model;
    const end = reach.optionStart[this.rider + 1];
    for (let option = reach.optionStart[this.rider]; option < end; option++) {
      const stop = reach.optionStop[option];
      for (let index = 0; index < draft.callerCount[stop]; index++) {
        const line = draft.callers[draft.callerStart[stop] + index];
        offers.update(line);
        const score = offers.cost[line];
        if (score < this.score && score < this.allowance)
          this.keep(score, 1, line, offers.type[line], stop, NONE);
      }
    }
  }

  tryLines(lines: IntSet): void {
    if (this.optionCount === 0) return;
    if (this.thorough) {
      for (let index = 0; index < lines.size; index++) this.tryLine(lines.items[index]);
      return;
    }
    const { shortList } = this;
    shortList.fill(this, this.optionStop[this.random.below(this.optionCount)], lines);
    while (shortList.takeBest(this)) this.tryPosition(shortList.line, shortList.cell);
  }

  tryLine(line: number): void {
    const { draft, offers } = this;
    offers.update(line);
    if (offers.cost[line] >= this.score * this.mostCredit(offers.room[line])) return;
    const first = line * draft.width;
    for (let cell = first; cell <= first + draft.size[line]; cell++) this.tryPosition(line, cell);
  }

  private tryPosition(line: number, cell: number): void {
    const { draft, offers, optionStop, optionDemand, optionCount, thorough } = this;
    const { model, stops } = draft;
    const { roads, stopCost } = model;
    const { distanceM, durationS, stopCount, sketches, sketchAt, sketchSize, stepM, stepS } = roads;
    const { lateFine } = this.objective;
    const position = cell - line * draft.width;
    const previous = position > 0 ? stops[cell - 1] : 0;
    const next = stops[cell];
    const ridesIn = position > 0 ? 1 : 0;
    const paysIn = model.closedRoutes ? 1 : ridesIn;
    const room = offers.room[line];
    const costPerM = offers.costPerM[line];
    const baseCost = offers.cost[line] - draft.legM[cell] * costPerM;
    const spareS = offers.slackS[line] + draft.legS[cell];
    for (let option = 0; option < optionCount; option++) {
      const stop = optionStop[option];
      let addedM: number;
      let addedS: number;
      if (thorough) {
        const legIn = previous * stopCount + stop;
        const legOut = stop * stopCount + next;
        addedM = distanceM[legOut] + (paysIn ? distanceM[legIn] : 0);
        addedS = durationS[legOut] + (ridesIn ? durationS[legIn] : 0);
      } else {
        const legIn = previous * sketchSize + sketchAt[stop];
        const legOut = next * sketchSize + sketchAt[stop] + 2;
        addedM = (sketches[legIn] * paysIn + sketches[legOut]) * stepM;
        addedS = (sketches[legIn + 1] * ridesIn + sketches[legOut + 1]) * stepS;
      }
      let cost = baseCost + addedM * costPerM + stopCost[stop];
      if (addedS > spareS) cost += (addedS - spareS) * lateFine;
      const stranded = model.oneLinePerStop ? model.reach.captives[stop] - room : 0;
      if (stranded > 0) cost += stranded * this.objective.seatFine;
      const credit = this.credit(room, optionDemand[option]);
      if (!(cost < this.score * credit && cost < this.allowance) || draft.callsAt(line, stop))
        continue;
      if (this.random.chance(this.blinkRate)) continue;
      this.keep(cost, credit, line, offers.type[line], stop, position);
    }
  }

  tryNewLine(): void {
    const { draft } = this;
    const { model } = draft;
    const { distanceM, stopCount } = model.roads;
    let found = false;
    for (let type = 0; type < model.typeCount; type++) {
      const seats = model.seats[type];
      if (draft.idle[type] < 1 || model.fixedCost[type] >= this.allowance) continue;
      if (model.fixedCost[type] >= this.score * this.mostCredit(seats)) continue;
      for (let option = 0; option < this.optionCount; option++) {
        const stop = this.optionStop[option];
        const lengthM = distanceM[stop * stopCount] + (model.closedRoutes ? distanceM[stop] : 0);
        const cost = model.vehicleCost(type, lengthM) + model.stopCost[stop];
        const credit = this.credit(seats, this.optionDemand[option]);
        if (cost >= this.score * credit || cost >= this.allowance) continue;
        if (this.line !== NONE && this.random.chance(this.blinkRate)) continue;
        this.keep(cost, credit, 0, type, stop, 0);
        found = true;
      }
    }
    if (found) this.line = draft.spareLine();
  }

  mostCredit(room: number): number {
    return this.credit(room, this.mostDemand);
  }

  /** What the cost of a new stop is divided by. */
  private credit(room: number, waiting: number): number {
    // The smaller of the two, without a branch.
    const served = waiting + ((room - waiting) & ((room - waiting) >> 31));
    return 1 + this.sharing * (served - 1);
  }

  private keep(
    cost: number,
    credit: number,
    line: number,
    type: number,
    stop: number,
    position: number,
  ): void {
    this.cost = cost;
    this.score = cost / credit;
    this.line = line;
    this.type = type;
    this.stop = stop;
    this.position = position;
  }
}
