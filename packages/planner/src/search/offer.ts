import type { Line } from './line';
import type { Objective } from './objective';
import { MOST_STEPS } from './sketch';

/** Keeps a detour's price, times 256, within a word. */
const MOST_LATE_RATIO = 64;

/** What a line asks for one more rider. Worked out again only once it has changed. */
export class Offer {
  stale = true;
  /** The line's own vehicle, unless it is full and a larger one costs less than the fine. */
  type = 0;
  /** That upgrade or fine. Infinite where the line can take nobody. */
  cost = Infinity;
  /** The same with a new stop that lies on the way, whose halt alone may make the line late. */
  leastWithStop = Infinity;
  costPerM = 0;
  /** How many riders could share a new stop. */
  room = 0;
  /** The time that a new stop may add without a fine, and the fine for each second beyond. */
  slackS = 0;
  lateFine = 0;
  /** In the sketch's steps: the slack, and the distance that costs as much as a step of lateness. */
  slackSteps = 0;
  lateRatio = 0;

  refresh(line: Line, objective: Objective): void {
    const { model, idle } = objective.draft;
    const { load, lengthM } = line;
    this.stale = false;
    this.cost = this.leastWithStop = Infinity;
    if (line.seats === 0 || load >= model.maxLoad || line.size >= model.maxStops) return;

    let bestType = line.type;
    let best = load < line.seats ? 0 : objective.seatFine * line.seatWeight;
    if (load >= line.seats && !objective.fleetPinned) {
      const paid = objective.priceOnVehicle(line, line.type);
      for (let type = 0; type < model.typeCount; type++) {
        if (model.seats[type] <= load || idle[type] < 1) continue;
        const upgrade = model.vehicleCost(type, lengthM) - paid;
        if (upgrade >= best) continue;
        best = upgrade;
        bestType = type;
      }
    }
    const { stepM, stepS } = model.sketch;
    this.type = bestType;
    this.cost = best;
    this.costPerM = model.costPerM[bestType];
    this.room = Math.max(1, model.seats[bestType] - load);
    this.slackS = Math.max(0, model.maxRideS - line.rideS);
    this.lateFine = objective.lateFine * line.lateWeight;
    const overS = model.problem.dwellS - this.slackS;
    this.leastWithStop = overS > 0 ? best + overS * this.lateFine : best;
    this.slackSteps = Math.min(2 * MOST_STEPS, this.slackS / stepS) | 0;
    this.lateRatio =
      Math.min(MOST_LATE_RATIO, (this.lateFine * stepS) / (this.costPerM * stepM)) | 0;
  }
}
