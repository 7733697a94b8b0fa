import type { Draft } from './draft';
import type { IntSet } from './int-set';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
import type { SeatOffers } from './seat-offers';
import { TUNING } from './tuning';

/** A rider who is looking for a seat, and the best that they have found so far. */
export interface Seeker {
  readonly rider: number;
  readonly score: number;
  readonly allowance: number;
  /** What the cost of a new stop is divided by at most, on a line with this much room. */
  mostCredit(room: number): number;
}

/**
 * The most promising place for a rider on each line. A rider's stops lie close together, so one of
 * them (the anchor) stands in for all, with an allowance for how far apart they are.
 */
export class ShortList {
  /** The place that `takeBest` took. */
  line = NONE;
  cell = NONE;
  private count = 0;
  private readonly lines: Int32Array;
  private readonly cells: Int32Array;
  /** The least that each place might score. */
  private readonly scores: Float64Array;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly offers: SeatOffers,
    private readonly random: Random,
  ) {
    const { maxLines } = draft.model;
    this.lines = new Int32Array(maxLines);
    this.cells = new Int32Array(maxLines);
    this.scores = new Float64Array(maxLines);
  }

  /** The hot loop. */
  fill(seeker: Seeker, anchorStop: number, candidates: IntSet): void {
    const { draft, offers, lines, cells, scores } = this;
    const { rider, score, allowance } = seeker;
    const { model, stops, legM, legS, stale, size, width } = draft;
    const { stepM, stepS, sketches, sketchSize } = model.roads;
    const { lateFine } = this.objective;
    const anchor = model.roads.sketchAt[anchorStop];
    const spreadM = model.reach.spreadM[rider] * TUNING.spread;
    const spreadS = model.reach.spreadS[rider] * TUNING.spread;
    // At most one place is overlooked, so that one draw serves for all.
    let untilBlink = this.random.below(1 / TUNING.blinkRate);
    let count = 0;
    for (let index = 0; index < candidates.size; index++) {
      const line = candidates.items[index];
      if (stale[line] === 1) offers.refresh(line);
      const seatCost = offers.cost[line];
      const credit = seeker.mostCredit(offers.room[line]);
      const most = score * credit < allowance ? score * credit : allowance;
      if (seatCost >= most) continue;

      const costPerM = offers.costPerM[line];
      const slackS = offers.slackS[line] + spreadS;
      const end = line * width + size[line];
      let least = most - seatCost + spreadM * costPerM;
      let bestCell = NONE;
      let stepsInM = model.closedRoutes ? sketches[anchor] : 0;
      let stepsInS = 0;
      for (let cell = line * width; cell <= end; cell++) {
        const next = stops[cell] * sketchSize + anchor;
        const addedM = (stepsInM + sketches[next + 2]) * stepM - legM[cell];
        const lateS = (stepsInS + sketches[next + 3]) * stepS - legS[cell] - slackS;
        // The positive part of the lateness, without a branch.
        const cost = addedM * costPerM + (lateS + Math.abs(lateS)) * 0.5 * lateFine;
        if (cost < least && untilBlink-- !== 0) {
          least = cost;
          bestCell = cell;
        }
        stepsInM = sketches[next];
        stepsInS = sketches[next + 1];
      }
      if (bestCell === NONE) continue;
      lines[count] = line;
      cells[count] = bestCell;
      scores[count++] = (seatCost + least - spreadM * costPerM) / credit;
    }
    this.count = count;
  }

  /** Takes the most promising place off the list. False if none could beat the seeker's score. */
  takeBest({ score }: Seeker): boolean {
    const { lines, cells, scores } = this;
    if (this.count === 0) return false;
    const last = --this.count;
    let best = last;
    for (let index = 0; index < last; index++) if (scores[index] < scores[best]) best = index;
    if (scores[best] >= score) return false;
    this.line = lines[best];
    this.cell = cells[best];
    lines[best] = lines[last];
    cells[best] = cells[last];
    scores[best] = scores[last];
    return true;
  }
}
