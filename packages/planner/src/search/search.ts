import { Draft, type LineCopy } from './draft';
import { type Model, NONE } from './model';
import { Objective } from './objective';
import { Random } from './random';
import { Recreate, type RiderOrder } from './recreate';
import { Ruin } from './ruin';
import { TUNING } from './tuning';

const ORDERS: RiderOrder[] = [
  'random',
  'random',
  'farFirst',
  'farFirst',
  'nearFirst',
  'leastChoiceFirst',
];
const RETRIED_RIDERS = 4;
const FIRST_PLAN_LINES = 24;

/** One ruin-and-recreate step at a time, on one draft. */
export class Search {
  readonly draft: Draft;
  readonly objective: Objective;
  readonly random: Random;
  readonly recreate: Recreate;
  readonly ruin: Ruin;
  meanSize = 1;
  private centre = 0;
  tried = [0, 0, 0, 0, 0];
  won = [0, 0, 0, 0, 0];

  constructor(
    readonly model: Model,
    seed: number,
  ) {
    this.draft = new Draft(model);
    this.objective = new Objective(this.draft);
    this.random = new Random(seed);
    this.recreate = new Recreate(this.draft, this.objective, this.random);
    this.ruin = new Ruin(this.draft, this.objective, this.random);
  }

  /** Brings every line within the hard limits, and seats everybody who can be seated. */
  repair(): void {
    const { draft, objective, recreate } = this;
    objective.seatFine = objective.lateFine = Infinity;
    objective.timeValue = 0;
    recreate.insertion.blinkRate = 0;
    recreate.maxCandidates = FIRST_PLAN_LINES;
    recreate.chainLines = this.model.oneLinePerStop ? Infinity : TUNING.chain;
    recreate.setSharing(1);
    for (let round = 0; round < 4; round++) {
      recreate.candidates.clear();
      for (let line = 0; line < draft.lineLimit; line++) {
        if (draft.type[line] === NONE) continue;
        this.ruin.trim(line);
        recreate.candidates.add(line);
      }
      for (let index = 0; index < draft.waiting.size; index++)
        recreate.queue.add(draft.waiting.items[index]);
      recreate.run('farFirst');
      objective.shortenWalks();
      if (this.isValid()) break;
    }
    for (let line = 0; line < draft.lineLimit; line++) this.ruin.trim(line);
    recreate.maxCandidates = Infinity;
    objective.revalue();
  }

  load(lines: LineCopy[]): void {
    this.draft.replaceLines(lines);
    this.objective.revalue();
  }

  isValid(): boolean {
    for (let line = 0; line < this.draft.lineLimit; line++) {
      if (this.draft.breaksLimits(line)) return false;
    }
    return true;
  }

  /** Rebuilds one neighbourhood, and keeps the result if it is at most `tolerance` worse. */
  step(tolerance: number): boolean {
    const { draft, objective, random, recreate, ruin } = this;
    const { reach } = this.model;
    const { waiting, edited } = draft;
    const waitingBefore = waiting.size;
    if (this.centre === 0 || random.chance(1 / TUNING.stay)) {
      this.centre = reach.nearestStop(reach.riders[random.below(reach.riders.length)]);
    }
    for (let retry = 0; retry < RETRIED_RIDERS && retry < waitingBefore; retry++) {
      const rider = waiting.items[random.below(waitingBefore)];
      recreate.queue.add(rider);
      if (retry === 0 && random.chance(0.5)) this.centre = reach.nearestStop(rider);
    }
    ruin.run(this.centre, this.meanSize);
    for (let index = waitingBefore; index < waiting.size; index++)
      recreate.queue.add(waiting.items[index]);

    const { candidates } = recreate;
    candidates.clear();
    for (let index = 0; index < edited.size; index++) candidates.add(edited.items[index]);
    for (let index = 0; index < ruin.near.size; index++) candidates.add(ruin.near.items[index]);
    const offset = random.below(draft.lineLimit);
    for (let index = 0; index < draft.lineLimit && index < TUNING.others; index++) {
      const line = (offset + index) % draft.lineLimit;
      if (draft.type[line] !== NONE && draft.freeSeats(line) > 0) candidates.add(line);
    }
    recreate.insertion.blinkRate = TUNING.blink;
    recreate.chainLines = this.model.oneLinePerStop ? Infinity : TUNING.chain;
    recreate.setSharing(random.next() * 2 * TUNING.power);
    recreate.run(ORDERS[random.below(ORDERS.length)]);

    const limit = tolerance - (waiting.size - waitingBefore) * objective.waitingFine;
    let change = objective.settle();
    if (change < limit && objective.shortenWalks()) change = objective.settle();
    this.tried[ruin.kind]++;
    if (change < limit) {
      if (Math.abs(change) > 1e-6) this.won[ruin.kind]++;
      objective.commit();
    } else draft.rollBack();
    return change < limit;
  }
}
