import type { Draft } from './draft';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
import { SKETCH_FIELDS } from './roads';
import { TUNING } from './tuning';

/** Finds the cheapest way to seat one rider, judged by its cost for each waiting rider it serves. */
export class Insertion {
  line = NONE;
  type = NONE;
  stop = NONE;
  /** NONE when the line calls at the stop already. */
  position = NONE;
  /** The chance of overlooking a place, which varies the result of a greedy rebuild. */
  blinkRate = 0;
  /** Tries every stop at every position, where the search trusts the anchor. */
  thorough = true;
  /** By number of riders served: what the cost is divided by. */
  readonly credit: Float64Array;

  private score = Infinity;
  private rider = NONE;
  private optionCount = 0;
  private readonly optionStop: Int32Array;
  private readonly optionDemand: Int32Array;
  private mostDemand = 0;
  private anchor: Uint16Array = new Uint16Array(0);
  private spreadM = 0.5;
  private spreadS = 0.5;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly random: Random,
  ) {
    const { model } = draft;
    this.credit = new Float64Array(draft.width).fill(1);
    const room = model.problem.riders.reduce(
      (most, { options }) => Math.max(most, options.length),
      1,
    );
    this.optionStop = new Int32Array(room);
    this.optionDemand = new Int32Array(room);
  }

  /** `demand` counts, by stop, the waiting riders who can walk there. */
  begin(rider: number, demand: Int32Array, onlyStop = NONE): void {
    const { reach, roads, oneLinePerStop, maxLoad } = this.draft.model;
    this.rider = rider;
    this.line = NONE;
    this.score = Infinity;
    this.optionCount = this.mostDemand = 0;
    for (let option = reach.optionStart[rider]; option < reach.optionStart[rider + 1]; option++) {
      const stop = reach.optionStop[option];
      if (oneLinePerStop && this.draft.callerCount[stop] > 0) continue;
      if (onlyStop !== NONE && stop !== onlyStop) continue;
      const waiting = Math.min(demand[stop], maxLoad);
      this.optionStop[this.optionCount] = stop;
      this.optionDemand[this.optionCount++] = waiting;
      if (waiting > this.mostDemand) this.mostDemand = waiting;
    }
    if (this.thorough || this.optionCount === 0) return;
    this.anchor = roads.sketch(this.optionStop[this.random.below(this.optionCount)]);
    this.spreadM = reach.spreadM[rider] * TUNING.spread;
    this.spreadS = reach.spreadS[rider] * TUNING.spread;
  }

  /** Tries the full lines that call within the rider's walk, with a larger vehicle or a fine. */
  tryServedStops(): void {
    const { draft } = this;
    const { reach, maxLoad } = draft.model;
    const end = reach.optionStart[this.rider + 1];
    for (let option = reach.optionStart[this.rider]; option < end; option++) {
      const stop = reach.optionStop[option];
      for (let index = 0; index < draft.callerCount[stop]; index++) {
        const line = draft.callers[draft.callerStart[stop] + index];
        if (draft.load[line] >= maxLoad) continue;
        const type = this.typeForOneMore(line);
        const score = this.seatCost(line, type);
        if (score < this.score) this.keep(score, line, type, stop, NONE);
      }
    }
  }

  /**
   * The hot loop. A rider's stops lie close together, so one of them (the anchor) picks the position
   * on the line, and the others are tried only there.
   */
  tryLine(line: number): void {
    const { draft, anchor } = this;
    const { model, stops, legM, legS } = draft;
    if (draft.type[line] === NONE || draft.load[line] >= model.maxLoad || this.optionCount === 0)
      return;
    const type = this.typeForOneMore(line);
    const seatCost = this.seatCost(line, type);
    const room = Math.max(1, model.seats[type] - draft.load[line]);
    const allowance = this.score * this.credit[Math.min(room, this.mostDemand)] - seatCost;
    if (!(allowance > 0)) return;

    const first = line * draft.width;
    const end = first + draft.size[line];
    if (this.thorough) {
      for (let cell = first; cell <= end; cell++)
        this.tryPosition(line, cell, type, seatCost, room);
      return;
    }

    const { stepM, stepS } = model.roads;
    const { lateFine } = this.objective;
    const costPerM = model.costPerM[type];
    const slackS = this.slackS(line) + this.spreadS;
    let least = allowance + this.spreadM * costPerM;
    let bestCell = NONE;
    let stepsInM = model.closedRoutes ? anchor[2] : 0;
    let stepsInS = 0;
    for (let cell = first; cell <= end; cell++) {
      const next = stops[cell] * SKETCH_FIELDS;
      const addedM = (stepsInM + anchor[next]) * stepM - legM[cell];
      const lateS = (stepsInS + anchor[next + 1]) * stepS - legS[cell] - slackS;
      const cost = addedM * costPerM + (lateS > 0 ? lateS * lateFine : 0);
      if (cost < least && !this.random.chance(this.blinkRate)) {
        least = cost;
        bestCell = cell;
      }
      stepsInM = anchor[next + 2];
      stepsInS = anchor[next + 3];
    }
    if (bestCell !== NONE) this.tryPosition(line, bestCell, type, seatCost, room);
  }

  /** The driving time that one more stop may add to a line without a fine. */
  private slackS(line: number): number {
    const { model, rideS } = this.draft;
    return (rideS[line] < model.maxRideS ? model.maxRideS - rideS[line] : 0) - model.dwellS;
  }

  private tryPosition(
    line: number,
    cell: number,
    type: number,
    seatCost: number,
    room: number,
  ): void {
    const { draft, credit, optionStop, optionDemand, optionCount } = this;
    const { model, stops } = draft;
    const { distanceM, durationS, stopCount } = model.roads;
    const { lateFine } = this.objective;
    const position = cell - line * draft.width;
    const costPerM = model.costPerM[type];
    const slackS = this.slackS(line);
    const fromRow = position > 0 ? stops[cell - 1] * stopCount : 0;
    const paysApproach = position > 0 || model.closedRoutes;
    const next = stops[cell];
    for (let option = 0; option < optionCount; option++) {
      const stop = optionStop[option];
      const share = credit[optionDemand[option] < room ? optionDemand[option] : room];
      let addedM = distanceM[stop * stopCount + next] - draft.legM[cell];
      if (paysApproach) addedM += distanceM[fromRow + stop];
      let cost = seatCost + addedM * costPerM + model.stopCost[stop];
      if (cost >= this.score * share) continue;
      let addedS = durationS[stop * stopCount + next] - draft.legS[cell];
      if (position > 0) addedS += durationS[fromRow + stop];
      if (addedS > slackS) cost += (addedS - slackS) * lateFine;
      const stranded = model.oneLinePerStop ? model.reach.captives[stop] - room : 0;
      if (stranded > 0) cost += stranded * this.objective.seatFine;
      if (!(cost < this.score * share) || draft.callsAt(line, stop)) continue;
      if (!this.random.chance(this.blinkRate)) this.keep(cost / share, line, type, stop, position);
    }
  }

  tryNewLine(): void {
    const { draft } = this;
    const { model } = draft;
    const { distanceM, stopCount } = model.roads;
    let found = false;
    for (let type = 0; type < model.typeCount; type++) {
      const seats = model.seats[type];
      if (draft.idle[type] < 1) continue;
      if (model.fixedCost[type] >= this.score * this.credit[Math.min(seats, this.mostDemand)])
        continue;
      for (let option = 0; option < this.optionCount; option++) {
        const stop = this.optionStop[option];
        const lengthM = distanceM[stop * stopCount] + (model.closedRoutes ? distanceM[stop] : 0);
        const cost = model.vehicleCost(type, lengthM) + model.stopCost[stop];
        const score = cost / this.credit[Math.min(seats, this.optionDemand[option])];
        if (score >= this.score || (this.line !== NONE && this.random.chance(this.blinkRate)))
          continue;
        this.keep(score, 0, type, stop, 0);
        found = true;
      }
    }
    if (found) this.line = draft.spareLine();
  }

  /** The line's own vehicle, unless it is full and a larger one costs less than the fine. */
  private typeForOneMore(line: number): number {
    const { draft } = this;
    const { model } = draft;
    let bestType = draft.type[line];
    if (draft.freeSeats(line) > 0 || this.objective.fleetPinned) return bestType;
    let best = this.objective.seatFine;
    for (let type = 0; type < model.typeCount; type++) {
      if (model.seats[type] <= draft.load[line] || draft.idle[type] < 1) continue;
      const cost = this.seatCost(line, type);
      if (cost < best) {
        best = cost;
        bestType = type;
      }
    }
    return bestType;
  }

  private seatCost(line: number, type: number): number {
    const { draft } = this;
    const standing = -draft.freeSeats(line);
    if (type === draft.type[line]) return standing < 0 ? 0 : this.objective.seatFine;
    const lengthM = draft.lengthM[line];
    const upgrade =
      draft.model.vehicleCost(type, lengthM) - draft.model.vehicleCost(draft.type[line], lengthM);
    return standing > 0 ? upgrade - standing * this.objective.seatFine : upgrade;
  }

  private keep(score: number, line: number, type: number, stop: number, position: number): void {
    this.score = score;
    this.line = line;
    this.type = type;
    this.stop = stop;
    this.position = position;
  }
}
