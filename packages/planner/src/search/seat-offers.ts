import type { Draft } from './draft';
import { NONE } from './model';
import type { Objective } from './objective';

/** What each line asks for one more rider. Worked out again only for lines that have changed. */
export class SeatOffers {
  /** The line's own vehicle, unless it is full and a larger one costs less than the fine. */
  readonly type: Int32Array;
  /** That upgrade or fine. Infinite where the line can take nobody. */
  readonly cost: Float64Array;
  readonly costPerM: Float64Array;
  /** How many riders could share a new stop. */
  readonly room: Int32Array;
  /** The driving time that one more stop may add without a fine. */
  readonly slackS: Float64Array;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
  ) {
    const { maxLines } = draft.model;
    this.type = new Int32Array(maxLines);
    this.cost = new Float64Array(maxLines);
    this.costPerM = new Float64Array(maxLines);
    this.room = new Int32Array(maxLines);
    this.slackS = new Float64Array(maxLines);
  }

  /** Readies a line that has changed for the hot loop. */
  refresh(line: number): void {
    const { stops, size, width, stale, model } = this.draft;
    const end = line * width + size[line];
    for (let cell = line * width; cell <= end; cell++) model.roads.draw(stops[cell]);
    stale[line] = 0;
    this.update(line);
  }

  update(line: number): void {
    const { draft, objective } = this;
    const { model } = draft;
    const own = draft.type[line];
    const load = draft.load[line];
    this.cost[line] = Infinity;
    if (own === NONE || load >= model.maxLoad) return;

    const standing = load - model.seats[own];
    let bestType = own;
    let best = standing < 0 ? 0 : objective.seatFine;
    if (standing >= 0 && !objective.fleetPinned) {
      const lengthM = draft.lengthM[line];
      const paid = model.vehicleCost(own, lengthM) + (standing > 0 ? standing * best : 0);
      for (let type = 0; type < model.typeCount; type++) {
        const upgrade = model.vehicleCost(type, lengthM) - paid;
        if (model.seats[type] <= load || draft.idle[type] < 1 || upgrade >= best) continue;
        best = upgrade;
        bestType = type;
      }
    }
    const spareS = model.maxRideS - draft.rideS[line];
    this.type[line] = bestType;
    this.cost[line] = best;
    this.costPerM[line] = model.costPerM[bestType];
    this.room[line] = Math.max(1, model.seats[bestType] - load);
    this.slackS[line] = (spareS > 0 ? spareS : 0) - model.dwellS;
  }
}
