import type { Draft } from './draft';
import { NONE } from './model';

/** Small enough that walks and rides only ever decide between plans of equal cost. */
const TIE_BREAK = 1e-10;

/** What the search minimises: the plan's cost, plus preferences, plus fines for broken limits. */
export class Objective {
  /** For each rider over a vehicle's seats. Infinite makes the limit hard. */
  seatFine = Infinity;
  /** For each second over the longest ride. Infinite makes the limit hard. */
  lateFine = Infinity;
  /** For each second of a ride, since time left over is room for another stop. */
  timeValue = 0;
  /** More than any one rider can cost to carry. */
  readonly waitingFine: number;
  private readonly tieBreak: number;
  /** Each line's value when it was last committed. */
  private readonly values: Float64Array;
  private readonly pending: Float64Array;
  private readonly boarded: Uint8Array;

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
    this.boarded = new Uint8Array(stopCount);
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

  /** Sends the riders of edited lines to their line's nearest stop. True if a stop fell empty. */
  shortenWalks(): boolean {
    const { draft, boarded } = this;
    const { reach, formerLine, formerStop, moveCost } = draft.model;
    let dropped = false;
    for (let index = 0; index < draft.edited.size; index++) {
      const line = draft.edited.items[index];
      const first = line * draft.width;
      for (let cell = first; cell < first + draft.size[line]; cell++)
        boarded[draft.stops[cell]] = 1;
      for (let seat = first; seat < first + draft.load[line]; seat++) {
        const rider = draft.riders[seat];
        let option = reach.optionStart[rider];
        while (boarded[reach.optionStop[option]] === 0) option++;
        const stays = moveCost > 0 && formerLine[rider] === line && boarded[formerStop[rider]] > 0;
        draft.stopOf[rider] = stays ? formerStop[rider] : reach.optionStop[option];
        boarded[draft.stopOf[rider]] = 2;
      }
      for (let position = draft.size[line] - 1; position >= 0; position--) {
        const stop = draft.stops[first + position];
        if (boarded[stop] === 1) {
          draft.removeStops(line, position, 1);
          draft.measure(line);
          dropped = true;
        }
        boarded[stop] = 0;
      }
    }
    return dropped;
  }

  /** The total walk and ride, weighted so as to break ties only. */
  discomfort(): number {
    const { draft } = this;
    const { reach } = draft.model;
    let sum = 0;
    for (let line = 0; line < draft.lineLimit; line++) sum += draft.rideS[line];
    for (const rider of reach.riders) {
      if (draft.lineOf[rider] === NONE) continue;
      let option = reach.optionStart[rider];
      while (reach.optionStop[option] !== draft.stopOf[rider]) option++;
      sum += reach.optionWalkM[option];
    }
    return sum * this.tieBreak;
  }

  fitVehicle(line: number): number {
    const { draft } = this;
    const { model } = draft;
    let bestType = draft.type[line];
    let best = Infinity;
    for (let type = 0; type < model.typeCount; type++) {
      if (type !== draft.type[line] && draft.idle[type] < 1) continue;
      const standing = draft.load[line] - model.seats[type];
      const fine = standing > 0 ? standing * this.seatFine : 0;
      const value = model.vehicleCost(type, draft.lengthM[line]) + fine;
      if (value < best) {
        best = value;
        bestType = type;
      }
    }
    if (bestType !== draft.type[line]) draft.setType(line, bestType);
    return best;
  }

  private extras(line: number): number {
    const { draft } = this;
    const { model } = draft;
    const first = line * draft.width;
    const lateS = draft.rideS[line] - model.maxRideS;
    let value = draft.rideS[line] * this.timeValue + (lateS > 0 ? lateS * this.lateFine : 0);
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
