import { BestLines } from './best-lines';
import { changeFleet } from './fleet-change';
import { repair } from './repair';
import type { Search } from './search';
import { TUNING } from './tuning';

const STEPS_PER_ROUND = 25;
/** For this share of its steps a run is not judged: it is still leaving where it began. */
const GRACE = 0.25;

/** Where an annealing run starts. Every run ends cold, with a whole line's cost as the fine. */
interface Heat {
  temperature: number;
  seatFine: number;
  lateFinePerMinute: number;
}

function between(from: number, to: number, progress: number): number {
  return from * (to / from) ** progress;
}

/**
 * Anneals the whole plan, runs fleet trials until they stop paying, and starts again. Annealing
 * settles on a mix of vehicles early and cannot leave it, since a new mix pays only after many
 * further steps. A trial gives it those steps before judging it.
 */
export class Optimiser {
  readonly best = new BestLines();
  /** Shares of the first plan's cost, which give temperatures and fines their scale. */
  private readonly perRider: number;
  private readonly perVisit: number;
  private readonly perLine: number;
  private readonly visitCount: number;

  constructor(private readonly search: Search) {
    const { draft, model } = search;
    repair(search);
    this.best.offer(search);
    const { lines } = this.best;
    const cost =
      lines.reduce(
        (sum, { line, type }) => sum + model.vehicleCost(type, draft.lengthM[line]),
        0,
      ) || 1;
    this.visitCount = Math.max(
      1,
      lines.reduce((sum, { stops }) => sum + stops.length, 0),
    );
    this.perRider = cost / Math.max(1, model.reach.riders.length - draft.waiting.size);
    this.perVisit = cost / this.visitCount;
    this.perLine = cost / Math.max(1, lines.length);
  }

  /** Yields after every few steps, without end. `spent` is the share of the budget that has gone. */
  *run(spent: () => number): Generator<void> {
    while (this.search.model.reach.riders.length > 0) {
      const current = new BestLines();
      yield* this.annealAll(spent, current);
      yield* this.runTrials(spent, current);
    }
  }

  /** Makes the draft valid and records it, as the search may end at any step. */
  finish(record = this.best): void {
    if (!this.search.draft.keepsLimits()) repair(this.search);
    this.offer(record);
  }

  private *annealAll(spent: () => number, record: BestLines): Generator<void> {
    const { search } = this;
    const heat = search.model.moveCost > 0 ? this.drawTrialHeat() : this.fullHeat();
    const firstStep = search.steps;
    const spentBefore = spent();
    search.load(this.best.lines);
    search.focus.turnTo(search.model.reach.riders);
    for (let progress = 0; progress < 1;) {
      this.round(heat, progress, progress > GRACE ? record : new BestLines());
      yield;
      progress = Math.max(
        (spent() - spentBefore) / (1 - spentBefore) / TUNING.annealShare,
        (search.steps - firstStep) / this.visitCount / TUNING.annealStepsPerVisit,
      );
    }
    this.finish(record);
  }

  private *runTrials(spent: () => number, current: BestLines): Generator<void> {
    const patience = TUNING.patiencePerLine * (current.lines.length + 1);
    let least = current.value;
    for (let failures = 0; failures < patience; failures++) {
      const target =
        current.value + this.drawTolerance(TUNING.trialTolerance * this.perVisit * (1 - spent()));
      const result = new BestLines();
      this.search.load(current.lines);
      yield* this.trial(target, result);
      if (result.value < target) current.adopt(result);
      if (result.value < least - this.perVisit / 10) [least, failures] = [result.value, 0];
    }
  }

  private *trial(target: number, result: BestLines): Generator<void> {
    const { search, perVisit } = this;
    const { objective } = search;
    const heat = this.drawTrialHeat();
    search.focus.turnTo(changeFleet(search, TUNING.fleetSlack * perVisit));
    objective.fleetPinned = true;
    this.setFines(heat, 0);
    search.seatWaiting('farFirst');
    for (let steps = 0; steps < TUNING.trialSteps; steps += STEPS_PER_ROUND) {
      const progress = steps / TUNING.trialSteps;
      objective.fleetPinned = progress < TUNING.pinnedShare;
      this.round(heat, progress, result);
      yield;
      const hopeless = objective.total() > target + TUNING.giveUp * perVisit * (1 - progress);
      if (hopeless && progress > GRACE) return;
    }
    this.finish(result);
  }

  private round(heat: Heat, progress: number, record: BestLines): void {
    const { search } = this;
    this.setFines(heat, progress);
    search.objective.revalue();
    const temperature = between(heat.temperature, TUNING.cold * this.perVisit, progress);
    for (let step = 0; step < STEPS_PER_ROUND; step++) {
      if (search.step(this.drawTolerance(temperature))) this.offer(record);
    }
  }

  private offer(record: BestLines): void {
    record.offer(this.search);
    if (record.value < this.best.value) this.best.adopt(record);
  }

  private fullHeat(): Heat {
    return {
      temperature: TUNING.hot * this.perVisit,
      seatFine: TUNING.seatFine * this.perRider,
      lateFinePerMinute: TUNING.lateFine * this.perVisit,
    };
  }

  /** No one setting suits every neighbourhood, so each trial draws its own. */
  private drawTrialHeat(): Heat {
    const vary = (): number => 2 ** (1.5 * this.search.random.next() - 0.5);
    return {
      temperature: (TUNING.trialHot * this.perVisit * vary() ** 2) / 1.5,
      seatFine: TUNING.trialSeatFine * this.perRider * vary(),
      lateFinePerMinute: TUNING.trialLateFine * this.perVisit * vary(),
    };
  }

  /** Fines stay mild for most of a run, since broken limits are a short cut between good plans. */
  private setFines(heat: Heat, progress: number): void {
    const { objective } = this.search;
    const strictness = (progress + 2 * progress ** 3) / 3;
    objective.seatFine = between(heat.seatFine, this.perLine, strictness);
    objective.lateFine = between(heat.lateFinePerMinute, this.perLine, strictness) / 60;
  }

  private drawTolerance(temperature: number): number {
    return -temperature * Math.log(1 - this.search.random.next());
  }
}
