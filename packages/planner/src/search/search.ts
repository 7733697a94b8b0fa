import { Draft, type LineCopy } from './draft';
import { Focus } from './focus';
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
/** What rounding leaves of a step that rebuilt the same lines. */
const NO_CHANGE = 1e-6;

/** One ruin-and-recreate step at a time, on one draft. */
export class Search {
  readonly draft: Draft;
  readonly objective: Objective;
  readonly random: Random;
  readonly recreate: Recreate;
  readonly ruin: Ruin;
  readonly focus: Focus;
  steps = 0;

  constructor(
    readonly model: Model,
    seed: number,
  ) {
    this.draft = new Draft(model);
    this.objective = new Objective(this.draft);
    this.random = new Random(seed);
    this.recreate = new Recreate(this.draft, this.objective, this.random);
    this.ruin = new Ruin(this.draft, this.objective, this.random);
    this.focus = new Focus(this.draft, this.random);
  }

  load(lines: LineCopy[]): void {
    this.objective.harden();
    this.draft.replaceLines(lines);
    this.objective.revalue();
  }

  /** Seats everybody who is waiting, on any line, under the fines in force. */
  seatWaiting(order: RiderOrder): void {
    this.offerAllLines(0);
    this.recreate.run(order);
  }

  /** Seats a line's riders on the others. Gives up, with false, at the first who does not fit. */
  reseat(line: number, order: RiderOrder): boolean {
    const waitingBefore = this.draft.waiting.size;
    this.draft.clearLine(line);
    this.offerAllLines(waitingBefore);
    return this.recreate.run(order, Number.MAX_VALUE);
  }

  private offerAllLines(firstWaiting: number): void {
    const { draft, recreate } = this;
    recreate.candidates.clear();
    for (let line = 0; line < draft.lineLimit; line++) {
      if (draft.type[line] !== NONE) recreate.candidates.add(line);
    }
    this.enqueueFrom(firstWaiting);
    recreate.insertion.blinkRate = 0;
    recreate.insertion.thorough = true;
    recreate.insertion.sharing = 1;
  }

  /** Rebuilds one neighbourhood, and keeps the result if it is less than `tolerance` worse. */
  step(tolerance: number): boolean {
    const { draft, objective, random, recreate, model } = this;
    const waitingBefore = draft.waiting.size;
    this.steps++;
    this.ruin.run(this.chooseCentre());
    this.enqueueFrom(waitingBefore);
    this.chooseCandidates();

    recreate.insertion.blinkRate = TUNING.blinkRate;
    recreate.insertion.thorough = random.chance(TUNING.thoroughRate);
    recreate.insertion.sharing = random.next();
    if (model.moveCost > 0) recreate.returnRiders();
    // Giving up early is quicker, but overlooks what a smaller vehicle would save in the end.
    const thrifty = waitingBefore === 0 && random.chance(TUNING.thriftRate);
    const allowance = thrifty ? tolerance + objective.saving() : Infinity;
    if (!recreate.run(ORDERS[random.below(ORDERS.length)], allowance)) {
      draft.rollBack();
      return false;
    }

    const limit = tolerance - (draft.waiting.size - waitingBefore) * objective.waitingFine;
    let change = objective.settle();
    if (change < limit && shortenWalks(draft)) change = objective.settle();
    if (change < limit && Math.abs(change) > NO_CHANGE) this.focus.noteChange();
    if (change < limit) objective.commit();
    else draft.rollBack();
    return change < limit;
  }

  private enqueueFrom(first: number): void {
    const { waiting } = this.draft;
    for (let index = first; index < waiting.size; index++)
      this.recreate.queue.add(waiting.items[index]);
  }

  /** Also queues a few of those who have no seat, and sometimes works around one of them. */
  private chooseCentre(): number {
    const { random } = this;
    const { waiting } = this.draft;
    let centre = this.focus.next();
    for (let retry = 0; retry < RETRIED_RIDERS && retry < waiting.size; retry++) {
      const rider = waiting.items[random.below(waiting.size)];
      this.recreate.queue.add(rider);
      if (retry === 0 && random.chance(0.25)) centre = this.model.reach.nearestStop(rider);
    }
    return centre;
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
