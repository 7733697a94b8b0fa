import type { LineCopy } from './draft';
import type { Search } from './search';
import { TUNING } from './tuning';

export const STEPS_PER_ROUND = 50;

function between(from: number, to: number, progress: number): number {
  return from * (to / from) ** progress;
}

/** Simulated annealing over a search's steps. It keeps the best valid lines that it has seen. */
export class Annealer {
  best: LineCopy[] = [];
  bestValue = Infinity;
  /** What a rider costs in the first plan. Temperatures and fines are multiples of it. */
  private readonly unit: number;
  private finishing = false;

  constructor(private readonly search: Search) {
    const { draft, objective, model } = search;
    this.offer();
    const seated = model.reach.riders.length - draft.waiting.size;
    const value = objective.total() - draft.waiting.size * objective.waitingFine;
    this.unit = value / Math.max(1, seated) || 1;
  }

  /** `progress` runs from 0 to 1 over the budget. */
  round(progress: number, steps: number): void {
    const { search, unit } = this;
    const { objective, random, draft } = search;
    if (progress > 0.95 && !this.finishing) {
      this.finishing = true;
      search.repair();
      this.offer();
    }
    let lines = 0;
    let visits = 0;
    for (let line = 0; line < draft.lineLimit; line++) {
      visits += draft.size[line];
      if (draft.size[line] > 0) lines++;
    }
    search.meanSize = Math.max(2, visits / Math.max(1, lines));
    if (!this.finishing) {
      objective.seatFine = unit * between(TUNING.seat0, TUNING.seat1, progress);
      objective.lateFine = (unit / 60) * between(TUNING.late0, TUNING.late1, progress);
      objective.timeValue = (unit / 60) * TUNING.timeValue * (1 - progress);
      objective.revalue();
    }
    const temperature = unit * between(TUNING.hot, TUNING.cold, progress);
    for (let step = 0; step < steps; step++) {
      if (search.step(-temperature * Math.log(1 - random.next()))) this.offer();
    }
  }

  offer(): void {
    const { search } = this;
    const { objective, draft } = search;
    if (!search.isValid()) return;
    let value = objective.total();
    for (let line = 0; line < draft.lineLimit; line++)
      value -= draft.rideS[line] * objective.timeValue;
    if (value >= this.bestValue) return;
    value += objective.discomfort();
    if (value >= this.bestValue) return;
    this.bestValue = value;
    this.best = draft.copyLines();
  }
}
