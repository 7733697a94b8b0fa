import type { Draft } from './draft';
import { NONE } from './model';
import { TUNING } from './tuning';
import { sumWalksM } from './walks';

/** Small enough that walks and rides only ever decide between plans of equal cost. */
const TIE_BREAK = 1e-10;

/** What the search minimises: the plan's cost, plus preferences, plus fines for broken limits. */
export class Objective {
  /** For each rider over a vehicle's seats. Infinite makes the limit hard. */
  seatFine = Infinity;
  /** For each second over the longest ride. Infinite makes the limit hard. */
  lateFine = Infinity;
  /** While set, lines keep their vehicles and none is opened. */
  fleetPinned = false;
  /** More than any one rider can cost to carry. */
  readonly waitingFine: number;
  private readonly tieBreak: number;
  /** Each line's value when it was last committed. */
  private readonly values: Float64Array;
  private readonly pending: Float64Array;

  constructor(private readonly draft: Draft) {
    const { model } = draft;
    const { distanceM, stopCount } = model.roads;
    const farthestM = model.reach.optionStop.reduce(
      (most, stop) => Math.max(most, distanceM[stop * stopCount]),
      0,
    );
    const dearest = Math.max(
      0,
      ...model.seats.map((_, type) => model.vehicleCost(type, farthestM)),
    );
    const dearestStop = model.stopCost.reduce((most, cost) => Math.max(most, cost), 0);
    this.waitingFine = 100 * (1 + dearest + dearestStop + model.moveCost);
    this.tieBreak = TIE_BREAK * (1 + dearest);
    this.values = new Float64Array(model.maxLines);
    this.pending = new Float64Array(model.maxLines);
  }

  total(): number {
    let sum = this.draft.waiting.size * this.waitingFine;
    for (let line = 0; line < this.draft.lineLimit; line++) sum += this.values[line];
    return sum;
  }

  /** Gives each edited line its cheapest vehicle, and returns the change in the lines' value. */
  settle(): number {
    const { draft } = this;
    const { edited } = draft;
    let change = 0;
    for (let index = 0; index < edited.size; index++) {
      const line = edited.items[index];
      if (draft.size[line] === 0) draft.setType(line, NONE);
    }
    for (let index = 0; index < edited.size; index++) {
      const line = edited.items[index];
      this.pending[line] = draft.size[line] === 0 ? 0 : this.fitVehicle(line) + this.extras(line);
      change += this.pending[line] - this.values[line];
    }
    return change;
  }

  /** What the edits so far have saved, with every line on the vehicle that it has. */
  saving(): number {
    const { draft } = this;
    const { edited } = draft;
    let saving = 0;
    for (let index = 0; index < edited.size; index++) {
      const line = edited.items[index];
      saving += this.values[line];
      if (draft.size[line] > 0)
        saving -= this.onVehicle(line, draft.type[line]) + this.extras(line);
    }
    return saving;
  }

  /** Keeps the edits, as last settled. */
  commit(): void {
    const { edited } = this.draft;
    for (let index = 0; index < edited.size; index++) {
      this.values[edited.items[index]] = this.pending[edited.items[index]];
    }
    this.draft.commit();
  }

  /** Values every line afresh, after the fines have changed. */
  revalue(): void {
    for (let line = 0; line < this.draft.lineLimit; line++) this.draft.edit(line);
    this.settle();
    this.commit();
  }

  /** Makes the limits hard, and frees the fleet. */
  harden(): void {
    this.seatFine = this.lateFine = Infinity;
    this.fleetPinned = false;
  }

  /** The total walk and ride, weighted so as to break ties only. */
  discomfort(): number {
    const { draft } = this;
    let sum = sumWalksM(draft);
    for (let line = 0; line < draft.lineLimit; line++) sum += draft.rideS[line];
    return sum * this.tieBreak;
  }

  /** Gives a line the cheapest vehicle that it may have, and returns that cost with any seat fine. */
  fitVehicle(line: number): number {
    const { draft } = this;
    const { model } = draft;
    let bestType = draft.type[line];
    let best = Infinity;
    for (let type = 0; type < model.typeCount; type++) {
      if (type !== draft.type[line] && (draft.idle[type] < 1 || this.fleetPinned)) continue;
      const value = this.onVehicle(line, type);
      if (value < best) {
        best = value;
        bestType = type;
      }
    }
    if (bestType !== draft.type[line]) draft.setType(line, bestType);
    return best;
  }

  private onVehicle(line: number, type: number): number {
    const { model, load, lengthM } = this.draft;
    const standing = load[line] - model.seats[type];
    return model.vehicleCost(type, lengthM[line]) + (standing > 0 ? standing * this.seatFine : 0);
  }

  private extras(line: number): number {
    const { draft } = this;
    const { model } = draft;
    const first = line * draft.width;
    const lateS = draft.rideS[line] - model.maxRideS;
    let value = lateS > 0 ? (lateS + TUNING.lateBaseS) * this.lateFine : 0;
    for (let cell = first; cell < first + draft.size[line]; cell++) {
      value += model.stopCost[draft.stops[cell]];
    }
    if (model.moveCost === 0) return value;
    for (let seat = first; seat < first + draft.load[line]; seat++) {
      const rider = draft.riders[seat];
      const former = model.formerLine[rider];
      const stays = former === line && model.formerStop[rider] === draft.stopOf[rider];
      if (former !== NONE && !stays) value += model.moveCost;
    }
    return value;
  }
}
