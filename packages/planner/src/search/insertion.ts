import type { Draft } from './draft';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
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
  mayUpsize = true;
  /** By number of riders served: what the cost is divided by. */
  readonly credit: Float64Array;

  private score = Infinity;
  private rider = NONE;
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
    this.credit = new Float64Array(draft.width).fill(1);
    const room = Math.max(model.roads.stopCount, model.reach.optionStop.length);
    this.optionStop = new Int32Array(room);
    this.optionDemand = new Int32Array(room);
  }

  /** `demand` counts, by stop, the waiting riders who can walk there. */
  begin(rider: number, demand: Int32Array): void {
    const { reach, oneLinePerStop, maxLoad } = this.draft.model;
    this.rider = rider;
    this.line = NONE;
    this.score = Infinity;
    this.optionCount = this.mostDemand = 0;
    for (let option = reach.optionStart[rider]; option < reach.optionStart[rider + 1]; option++) {
      const stop = reach.optionStop[option];
      if (oneLinePerStop && this.draft.callerCount[stop] > 0) continue;
      const waiting = Math.min(demand[stop], maxLoad);
      this.optionStop[this.optionCount] = stop;
      this.optionDemand[this.optionCount++] = waiting;
      if (waiting > this.mostDemand) this.mostDemand = waiting;
    }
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

  /** Tries each of the rider's stops at each position of a line. This is the hot loop. */
  tryLine(line: number): void {
    const { draft, credit, optionStop, optionDemand, optionCount } = this;
    const { model, stops, legM, legS } = draft;
    if (draft.type[line] === NONE || draft.load[line] >= model.maxLoad) return;
    const type = this.typeForOneMore(line);
    const seatCost = this.seatCost(line, type);
    const room = Math.max(1, model.seats[type] - draft.load[line]);
    const mostCredit = credit[Math.min(room, this.mostDemand)];
    if (optionCount === 0 || seatCost >= this.score * mostCredit) return;

    const { distanceM, durationS, inboundM, inboundS, stopCount, toStride, fromStride } =
      model.roads;
    const { lateFine, timeValue } = this.objective;
    const costPerM = model.costPerM[type];
    const slackS = Math.max(0, model.maxRideS - draft.rideS[line]) - model.dwellS;
    const anchor = model.reach.nearestStop(this.rider);
    const spreadM = model.reach.spreadM[this.rider] * TUNING.spread;
    const spreadS = model.reach.spreadS[this.rider] * TUNING.spread;
    const first = line * draft.width;
    const end = first + draft.size[line];

    for (let cell = first; cell <= end; cell++) {
      const previous = cell > first ? stops[cell - 1] * fromStride : 0;
      const next = stops[cell];
      const paysApproach = cell > first || model.closedRoutes;
      // A rider's stops lie close together, so the detour to one bounds the detour to the rest.
      let leastM = distanceM[anchor * stopCount + next] - legM[cell] - spreadM;
      if (paysApproach) leastM += inboundM[anchor * toStride + previous];
      let least = seatCost + leastM * costPerM;
      if (least >= this.score * mostCredit) continue;
      let leastLateS = durationS[anchor * stopCount + next] - legS[cell] - spreadS - slackS;
      if (cell > first) leastLateS += inboundS[anchor * toStride + previous];
      if (leastLateS > 0) least += leastLateS * lateFine;
      if (least >= this.score * mostCredit) continue;

      for (let option = 0; option < optionCount; option++) {
        const stop = optionStop[option];
        const share = credit[optionDemand[option] < room ? optionDemand[option] : room];
        let addedM = distanceM[stop * stopCount + next] - legM[cell];
        if (paysApproach) addedM += inboundM[stop * toStride + previous];
        let cost = seatCost + addedM * costPerM + model.stopCost[stop];
        if (cost >= this.score * share) continue;
        let addedS = durationS[stop * stopCount + next] - legS[cell];
        if (cell > first) addedS += inboundS[stop * toStride + previous];
        cost += (addedS + model.dwellS) * timeValue;
        if (addedS > slackS) cost += (addedS - slackS) * lateFine;
        if (!(cost < this.score * share) || draft.callsAt(line, stop)) continue;
        if (!this.random.chance(this.blinkRate)) {
          this.keep(cost / share, line, type, stop, cell - first);
        }
      }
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
    if (draft.freeSeats(line) > 0 || !this.mayUpsize) return bestType;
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
