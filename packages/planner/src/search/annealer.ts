import { BestLines } from './best-lines';
import { repair } from './repair';
import type { Scale } from './scale';
import type { Search } from './search';
import { StopOrder } from './stop-queue';
import { TUNING } from './tuning';

const STEPS_PER_ROUND = 25;
const MOST_WEIGHT = 1000;

/** Where a run starts, in multiples of the scale. */
export interface Heat {
  temperature: number;
  seatFine: number;
  /** For a minute. */
  lateFine: number;
  /** The higher, the longer the fines stay mild. Broken limits are a short cut between good plans. */
  leniency: number;
  /** In a round, the fine of a line that is over a limit grows by this share. */
  growth: number;
}

/** Runs the search's steps while it cools and the fines rise, and keeps the best valid lines. */
export class Annealer {
  /** The best of the present run. */
  record = new BestLines();
  private heat: Heat = TUNING.foundingHeat;
  /** With too few vehicles, a fine is always cheaper than a rider left out, and no plan is valid. */
  private hasHardLimits = false;

  constructor(
    private readonly search: Search,
    private readonly scale: Scale,
    /** The best of all runs. */
    private readonly best: BestLines,
  ) {}

  /** Starts from the draft as it stands, and first seats whoever is waiting. */
  begin(heat: Heat): void {
    const { search } = this;
    this.heat = heat;
    this.record = new BestLines();
    this.hasHardLimits = this.best.unseated > 0 && search.random.chance(TUNING.hardRate);
    this.setFines(0);
    search.seatWaiting(StopOrder.FarFirst);
    search.objective.revalue();
  }

  /** A few steps, at this share of the way through the run. */
  round(progress: number): void {
    const { search, scale, heat } = this;
    this.adaptWeights();
    this.setFines(progress);
    search.objective.revalue();
    const temperature = scale.perVisit * between(heat.temperature, TUNING.cold, progress);
    for (let step = 0; step < STEPS_PER_ROUND; step++) {
      if (search.step(search.random.exponential(temperature))) this.offer();
    }
  }

  /** Makes the draft valid and records it. */
  end(): BestLines {
    if (this.search.draft.faulty.size > 0) repair(this.search);
    this.offer();
    return this.record;
  }

  private offer(): void {
    this.record.offer(this.search);
    if (this.record.value < this.best.value) this.best.adopt(this.record);
  }

  private setFines(progress: number): void {
    if (this.hasHardLimits) return this.search.objective.setFines(Infinity, Infinity);
    const { seatFine, lateFine, leniency } = this.heat;
    const { perRider, perVisit, perLine } = this.scale;
    const strictness = progress ** leniency;
    const lastFine = TUNING.lastFine * perLine;
    this.search.objective.setFines(
      between(seatFine * perRider, lastFine, strictness),
      between(lateFine * perVisit, lastFine, strictness) / 60,
    );
  }

  /** A line cannot settle down over a limit, yet the others stay free to cross theirs. */
  private adaptWeights(): void {
    const growth = 1 + this.heat.growth;
    const decay = 1 / (1 + this.heat.growth * TUNING.forgiveness);
    const adapt = (weight: number, isOver: boolean): number =>
      isOver ? Math.min(MOST_WEIGHT, weight * growth) : Math.max(1, weight * decay);
    for (const line of this.search.draft.lines) {
      line.seatWeight = adapt(line.seatWeight, line.load > line.seats);
      line.lateWeight = adapt(line.lateWeight, line.isLate());
    }
  }
}

function between(from: number, to: number, progress: number): number {
  return from * (to / from) ** progress;
}
