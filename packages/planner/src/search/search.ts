import { Draft, type LineCopy } from './draft';
import { type Model, NONE } from './model';
import { Objective } from './objective';
import { Random } from './random';
import { Recreate, type RiderOrder } from './recreate';
import { Ruin } from './ruin';
import { TUNING } from './tuning';
import { shortenWalks } from './walks';

const ORDERS: RiderOrder[] = [
  'random',
  'random',
  'farFirst',
  'farFirst',
  'nearFirst',
  'leastChoiceFirst',
];
/** How many of those who were left without a seat get another try in a step. */
const RETRIED_RIDERS = 4;
const THOROUGH_RATE = 0.02;

/** One ruin-and-recreate step at a time, on one draft. */
export class Search {
  readonly draft: Draft;
  readonly objective: Objective;
  readonly random: Random;
  readonly recreate: Recreate;
  readonly ruin: Ruin;
  steps = 0;
  private focus: Int32Array;
  private centre = NONE;

  constructor(
    readonly model: Model,
    seed: number,
  ) {
    this.draft = new Draft(model);
    this.objective = new Objective(this.draft);
    this.random = new Random(seed);
    this.recreate = new Recreate(this.draft, this.objective, this.random);
    this.ruin = new Ruin(this.draft, this.objective, this.random);
    this.focus = model.reach.riders;
  }

  load(lines: LineCopy[]): void {
    this.objective.harden();
    this.draft.replaceLines(lines);
    this.objective.revalue();
  }

  /** Later steps work around these riders. */
  focusOn(riders: Int32Array): void {
    this.focus = riders;
    this.centre = NONE;
  }

  /** Seats everybody who is waiting, on any line, under the fines in force. */
  seatWaiting(order: RiderOrder): void {
    const { draft, recreate } = this;
    recreate.candidates.clear();
    for (let line = 0; line < draft.lineLimit; line++) {
      if (draft.type[line] !== NONE) recreate.candidates.add(line);
    }
    this.enqueueFrom(0);
    recreate.insertion.blinkRate = 0;
    recreate.insertion.thorough = true;
    recreate.setSharing(1);
    recreate.run(order);
  }

  /** Rebuilds one neighbourhood, and keeps the result if it is less than `tolerance` worse. */
  step(tolerance: number): boolean {
    const { draft, objective, random, recreate, model } = this;
    const waitingBefore = draft.waiting.size;
    this.steps++;
    this.chooseCentre();
    this.ruin.run(this.centre);
    this.enqueueFrom(waitingBefore);
    this.chooseCandidates();

    recreate.insertion.blinkRate = TUNING.blinkRate;
    recreate.insertion.thorough = random.chance(THOROUGH_RATE);
    recreate.setSharing(random.next());
    if (model.moveCost > 0) recreate.returnRiders();
    recreate.run(ORDERS[random.below(ORDERS.length)]);

    const limit = tolerance - (draft.waiting.size - waitingBefore) * objective.waitingFine;
    let change = objective.settle();
    if (change < limit && shortenWalks(draft)) change = objective.settle();
    if (change < limit) objective.commit();
    else draft.rollBack();
    return change < limit;
  }

  private enqueueFrom(first: number): void {
    const { waiting } = this.draft;
    for (let index = first; index < waiting.size; index++)
      this.recreate.queue.add(waiting.items[index]);
  }

  /** Stays put for a few steps, while that part of the matrices is in the cache. */
  private chooseCentre(): void {
    const { random, focus } = this;
    const { reach } = this.model;
    const { waiting } = this.draft;
    if (this.centre === NONE || random.chance(1 / TUNING.stepsPerCentre)) {
      this.centre = reach.nearestStop(focus[random.below(focus.length)]);
    }
    for (let retry = 0; retry < RETRIED_RIDERS && retry < waiting.size; retry++) {
      const rider = waiting.items[random.below(waiting.size)];
      this.recreate.queue.add(rider);
      if (retry === 0 && random.chance(0.25)) this.centre = reach.nearestStop(rider);
    }
  }

  /** The ruined lines, those nearby, and a sample of the rest that have seats, as they may pass by. */
  private chooseCandidates(): void {
    const { draft } = this;
    const { edited, lineLimit } = draft;
    const { near } = this.ruin;
    const { candidates } = this.recreate;
    candidates.clear();
    for (let index = 0; index < edited.size; index++) candidates.add(edited.items[index]);
    for (let index = 0; index < near.size; index++) candidates.add(near.items[index]);
    let line = this.random.below(lineLimit);
    for (let left = Math.min(lineLimit, TUNING.farLines); left > 0; left--) {
      if (draft.type[line] !== NONE && draft.freeSeats(line) > 0) candidates.add(line);
      line = line + 1 === lineLimit ? 0 : line + 1;
    }
  }
}
