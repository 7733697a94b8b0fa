import { distanceSteps, findLeastDetour, lesser, timeSteps } from './detour';
import type { Draft } from './draft';
import type { IntSet } from './int-set';
import type { Line } from './line';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Offer } from './offer';
import type { Random } from './random';
import { TUNING } from './tuning';

const ROUNDING_S = 1e-6;

/** Finds the cheapest way to seat one rider, judged by its cost for each waiting rider it serves. */
export class Insertion {
  line = NONE;
  type = NONE;
  stop = NONE;
  /** NONE when the line calls at the stop already. */
  position = NONE;
  /** What the way found costs, before it is shared. */
  cost = Infinity;
  /** Whether a better way is overlooked now and then, which varies the result of a greedy rebuild. */
  blinks = false;
  /** Tries every stop at every position on the exact roads, where the search trusts the sketch. */
  thorough = true;
  /** 0 ignores how many riders a new stop serves; 1 divides its cost among them. */
  sharing = 0.5;
  /** No way that costs this much is considered. */
  allowance = Infinity;

  private rider = NONE;
  private score = Infinity;
  private optionCount = 0;
  /** Pairs of a stop and the number who wait within reach of it. */
  private readonly options: Int32Array;
  private mostDemand = 0;
  private untilBlink = 0;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly random: Random,
  ) {
    this.options = new Int32Array(2 * draft.model.roads.stopCount);
  }

  begin(rider: number, onlyStop: number): void {
    const { options, draft } = this;
    const { optionStart, optionStop } = draft.model.reach;
    const { oneLinePerStop } = draft.model;
    const end = optionStart[rider + 1];
    let count = 0;
    let mostDemand = 1;
    for (let option = optionStart[rider]; option < end; option++) {
      const stop = optionStop[option];
      if (oneLinePerStop && draft.callers.count[stop] > 0) continue;
      if (onlyStop >= 0 && stop !== onlyStop) continue;
      const demand = draft.seating.countWaitingAt(stop);
      options[2 * count] = stop;
      options[2 * count++ + 1] = demand;
      mostDemand -= lesser(0, mostDemand - demand);
    }
    this.rider = rider;
    this.line = NONE;
    this.score = Infinity;
    this.optionCount = count;
    this.mostDemand = mostDemand;
  }

  /** Tries a full line that calls within the rider's walk, with a larger vehicle or a fine. */
  tryStanding(line: Line, stop: number): void {
    const { offer } = line;
    if (offer.stale) offer.refresh(line, this.objective);
    if (offer.cost < this.score && offer.cost < this.allowance) {
      this.keep(offer.cost, 1, line.id, offer.type, stop, NONE);
    }
  }

  /**
   * The line most likely to win goes first, as its score rules out the others sooner. A rider's stops
   * lie close together, so any one stands in for all to choose a position, with some leeway.
   */
  tryLines(candidates: IntSet, first: number): void {
    if (this.optionCount === 0) return;
    const { lines, model } = this.draft;
    const { legs, rowSize, stepM, stepS } = model.sketch;
    const row = Math.imul(this.options[2 * this.random.below(this.optionCount)], rowSize);
    const leewayM = model.reach.spreadM[this.rider] * TUNING.leeway;
    const leewaySteps = ((model.reach.spreadS[this.rider] * TUNING.leeway) / stepS) & 0x7fff;
    const { items, size } = candidates;
    for (let index = first < 0 ? 0 : -1; index < size; index++) {
      const id = index < 0 ? first : items[index];
      if (id === first && index >= 0) continue;
      const line = lines[id];
      const { offer } = line;
      if (offer.stale) offer.refresh(line, this.objective);
      const most = this.mostCost(offer);
      if (offer.leastWithStop >= most) continue;
      if (this.thorough) {
        this.tryLine(line);
        continue;
      }
      const least = findLeastDetour(legs, row, line, leewaySteps);
      const leastCost = offer.cost + ((least >> 8) * stepM - leewayM) * offer.costPerM;
      if (leastCost < most) this.tryPosition(line, least & 0xff);
    }
  }

  /** No stop of the rider's can beat the nearest by more than the round trip between the two. */
  tryLine(line: Line): void {
    const { roads, reach } = this.draft.model;
    const { offer } = line;
    const { rider, options } = this;
    const home = reach.nearestStop(rider);
    if (offer.stale) offer.refresh(line, this.objective);
    for (let position = 0; position <= line.size; position++) {
      const from = line.stopAt(position - 1);
      const to = line.stopAt(position);
      const leastLateS = roads.detourS(from, home, to) - reach.spreadS[rider] - offer.slackS;
      const leastFine = leastLateS > ROUNDING_S ? leastLateS * offer.lateFine : 0;
      const most = this.mostCost(offer) - offer.cost - leastFine;
      if (!(most > (roads.detourM(from, home, to) - reach.spreadM[rider]) * offer.costPerM))
        continue;
      for (let option = 0; option < this.optionCount; option++) {
        const stop = options[2 * option];
        const addedM = roads.detourM(from, stop, to);
        this.consider(line, position, option, addedM, roads.detourS(from, stop, to));
      }
    }
  }

  private tryPosition(line: Line, position: number): void {
    const { options, optionCount } = this;
    const { legs, rowSize, stepM, stepS } = this.draft.model.sketch;
    const { route } = line;
    const rowIn = Math.imul(route[2 * position], rowSize);
    const rowOut = (Math.imul(route[2 * position + 2], rowSize) + 1) | 0;
    const direct = route[2 * position + 1];
    for (let option = 0; option < optionCount; option++) {
      const at = options[option << 1] << 1;
      const detour = (legs[(rowIn + at) | 0] + legs[(rowOut + at) | 0] - direct) | 0;
      this.consider(
        line,
        position,
        option,
        distanceSteps(detour) * stepM,
        timeSteps(detour) * stepS,
      );
    }
  }

  private consider(
    line: Line,
    position: number,
    option: number,
    addedM: number,
    addedS: number,
  ): void {
    const { model } = this.draft;
    const { offer } = line;
    const stop = this.options[2 * option];
    let cost = offer.cost + addedM * offer.costPerM + model.stopCost[stop];
    if (addedS > offer.slackS) cost += (addedS - offer.slackS) * offer.lateFine;
    const stranded = model.oneLinePerStop ? model.reach.captives[stop] - offer.room : 0;
    if (stranded > 0) cost += stranded * this.objective.seatFine;
    const credit = this.credit(offer.room, this.options[2 * option + 1]);
    if (!(cost < this.score * credit && cost < this.allowance) || this.blink()) return;
    if (this.draft.callers.count[stop] > 0 && line.positionOf(stop) >= 0) return;
    this.keep(cost, credit, line.id, offer.type, stop, position);
  }

  tryNewLine(): void {
    const { draft } = this;
    const { model } = draft;
    let found = false;
    for (let type = 0; type < model.typeCount; type++) {
      const seats = model.seats[type];
      if (model.fixedCost[type] >= this.allowance || draft.idle[type] < 1) continue;
      if (model.fixedCost[type] >= this.score * this.credit(seats, this.mostDemand)) continue;
      for (let option = 0; option < this.optionCount; option++) {
        const stop = this.options[2 * option];
        const cost = model.vehicleCost(type, model.roads.soloM[stop]) + model.stopCost[stop];
        const credit = this.credit(seats, this.options[2 * option + 1]);
        if (cost >= this.score * credit || cost >= this.allowance) continue;
        if (this.line !== NONE && this.blink()) continue;
        this.keep(cost, credit, 0, type, stop, 0);
        found = true;
      }
    }
    if (found) this.line = draft.spareLine().id;
  }

  private blink(): boolean {
    if (!this.blinks || this.untilBlink-- > 0) return false;
    this.untilBlink = this.random.below(2 / TUNING.blinkRate);
    return true;
  }

  /** A new stop on this line has to cost less than this to be chosen. */
  private mostCost({ room }: Offer): number {
    return Math.min(this.score * this.credit(room, this.mostDemand), this.allowance);
  }

  /** What the cost of a new stop is divided by. */
  private credit(room: number, waiting: number): number {
    return 1 + this.sharing * (lesser(room, waiting) - 1);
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
