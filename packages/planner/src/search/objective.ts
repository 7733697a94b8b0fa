import { hasBit } from './bits';
import type { Draft } from './draft';
import type { Line } from './line';
import { NONE } from './model';
import { TUNING } from './tuning';

/** Small enough that the length of a ride only ever decides between plans of equal cost. */
const TIE_BREAK = 1e-13;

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
  private readonly costPerRideS: number;
  private readonly hasCharges: boolean;

  constructor(readonly draft: Draft) {
    const { model } = draft;
    const farthestM = model.roads.soloM.reduce((most, lengthM) => Math.max(most, lengthM));
    const dearest = Math.max(
      0,
      ...Array.from(model.seats, (_, type) => model.vehicleCost(type, farthestM)),
    );
    const dearestStop = model.stopCost.reduce((most, cost) => Math.max(most, cost));
    this.waitingFine = 100 * (1 + dearest + dearestStop + model.moveCost);
    this.costPerRideS = TIE_BREAK * (1 + dearest);
    this.hasCharges = model.moveCost > 0 || model.stopCost.some((cost) => cost !== 0);
  }

  total(): number {
    let sum = this.draft.seating.waitingCount * this.waitingFine;
    for (const line of this.draft.lines) sum += line.value;
    return sum;
  }

  /** Tidies each edited line, gives it its cheapest vehicle, and returns the change in their value. */
  settle(): number {
    const { draft } = this;
    const { edited, lines } = draft;
    for (let index = 0; index < edited.size; index++) {
      const line = lines[edited.items[index]];
      draft.tidy(line);
      if (line.size === 0) draft.setType(line, NONE);
    }
    let change = 0;
    for (let index = 0; index < edited.size; index++) {
      const line = lines[edited.items[index]];
      if (line.size > 0) this.fitVehicle(line);
      line.pendingValue = this.price(line);
      change += line.pendingValue - line.value;
    }
    return change;
  }

  /** What the edits so far have saved, with every line on the vehicle that it has. */
  saving(): number {
    const { edited, lines } = this.draft;
    let saving = 0;
    for (let index = 0; index < edited.size; index++) {
      const line = lines[edited.items[index]];
      saving += line.value - this.price(line);
    }
    return saving;
  }

  setFines(seatFine: number, lateFine: number): void {
    this.seatFine = seatFine;
    this.lateFine = lateFine;
    for (const line of this.draft.lines) line.offer.stale = true;
  }

  /** Keeps the edits, and values the lines that break a limit at the fines now in force. */
  revalue(): void {
    const { draft } = this;
    for (const line of draft.lines) {
      const isEmptyHire = line.size === 0 && line.type !== NONE;
      if (line.breaksLimits() || isEmptyHire) draft.edit(line);
    }
    this.settle();
    draft.commit();
  }

  /** Makes the limits hard, and frees the fleet. */
  harden(): void {
    this.setFines(Infinity, Infinity);
    this.fleetPinned = false;
  }

  /** Gives a line the cheapest vehicle that it may have. */
  fitVehicle(line: Line): void {
    if (this.fleetPinned) return;
    const { draft } = this;
    let bestType = line.type;
    let best = this.priceOnVehicle(line, bestType);
    for (let type = 0; type < draft.model.typeCount; type++) {
      const value = this.priceOnVehicle(line, type);
      if (value >= best || draft.idle[type] < 1) continue;
      best = value;
      bestType = type;
    }
    if (bestType !== line.type) draft.setType(line, bestType);
  }

  /** The vehicle's cost, with any fine for those who would stand. */
  priceOnVehicle(line: Line, type: number): number {
    const { model } = this.draft;
    const standing = line.load - model.seats[type];
    const fine = standing > 0 ? standing * this.seatFine * line.seatWeight : 0;
    return model.vehicleCost(type, line.lengthM) + fine;
  }

  private price(line: Line): number {
    const charges = this.hasCharges ? this.sumCharges(line) : 0;
    if (line.size === 0) return charges;
    const lateS = line.rideS - this.draft.model.maxRideS;
    const fine = lateS > 0 ? (lateS + TUNING.lateBaseS) * this.lateFine * line.lateWeight : 0;
    return this.priceOnVehicle(line, line.type) + fine + charges + line.rideS * this.costPerRideS;
  }

  /** For its stops, and for each rider of the starting plan's line who has lost their place. */
  private sumCharges(line: Line): number {
    const { stopCost, moveCost, formerRiders, formerStop } = this.draft.model;
    let sum = 0;
    for (let position = 0; position < line.size; position++) sum += stopCost[line.stopAt(position)];
    if (line.id >= formerRiders.length) return sum;
    for (const rider of formerRiders[line.id]) {
      const stays = hasBit(line.riders, rider) && line.positionOf(formerStop[rider]) !== NONE;
      if (!stays) sum += moveCost;
    }
    return sum;
  }
}
