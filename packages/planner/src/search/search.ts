import { listBits } from './bits';
import { Draft } from './draft';
import { Focus } from './focus';
import type { Line } from './line';
import { layLines, type LineCopy } from './line-copy';
import { type Model, NONE } from './model';
import { Objective } from './objective';
import { Random } from './random';
import { Recreate } from './recreate';
import { Ruin } from './ruin';
import { StopOrder } from './stop-queue';
import { TUNING } from './tuning';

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

  /** Leaves the limits hard. */
  load(lines: LineCopy[]): void {
    this.objective.harden();
    layLines(this.draft, lines);
    for (const line of this.draft.lines) line.seatWeight = line.lateWeight = 1;
    this.objective.revalue();
  }

  /** Seats everybody who is waiting, on any line, under the fines in force. */
  seatWaiting(order: StopOrder): void {
    for (const rider of listBits(this.draft.seating.waiting)) this.recreate.enqueue(rider);
    this.offerAllLines();
    this.recreate.run(order, Infinity);
  }

  /** Seats a line's riders on the others. Gives up, with false, at the first who does not fit. */
  reseat(line: Line, order: StopOrder): boolean {
    for (const rider of listBits(this.draft.seating.waiting)) this.recreate.passOver(rider);
    this.draft.clearLine(line);
    this.offerAllLines();
    return this.recreate.run(order, Number.MAX_VALUE);
  }

  /** Rebuilds one neighbourhood, and keeps it if it is less than `tolerance` worse. True if better. */
  step(tolerance: number): boolean {
    const { draft, objective, random, recreate, model } = this;
    const { insertion } = recreate;
    const waitingBefore = draft.seating.waitingCount;
    this.steps++;
    this.ruin.run(waitingBefore > 0 ? this.retryUnseated() : this.focus.next());
    this.chooseCandidates();

    insertion.blinks = true;
    insertion.thorough = random.chance(TUNING.thoroughRate);
    insertion.sharing = random.next();
    if (insertion.thorough) this.measureEdited();
    if (model.moveCost > 0) recreate.returnRiders();
    // Giving up early is quicker, but overlooks what a smaller vehicle would save in the end.
    const thrifty = waitingBefore === 0 && random.chance(TUNING.thriftRate);
    const refundable = model.moveCost * draft.seating.waitingCount;
    const allowance = thrifty ? tolerance + objective.saving() + refundable : Infinity;
    if (!recreate.run(random.pick(TUNING.orders), allowance)) {
      draft.rollBack();
      return false;
    }

    const unseated = draft.seating.waitingCount - waitingBefore;
    const change = objective.settle() + unseated * objective.waitingFine;
    if (!(change < tolerance)) {
      draft.rollBack();
      return false;
    }
    if (Math.abs(change) > NO_CHANGE) this.focus.noteChange();
    const wasFaulty = draft.faulty.size > 0;
    draft.commit();
    return change < 0 || wasFaulty;
  }

  private offerAllLines(): void {
    const { draft, recreate } = this;
    recreate.candidates.clear();
    for (const line of draft.lines) {
      if (line.type !== NONE && recreate.maxCandidates > 0) recreate.candidates.add(line.id);
    }
    recreate.insertion.blinks = false;
    recreate.insertion.sharing = 1;
    recreate.insertion.thorough = this.objective.seatFine === Infinity;
    if (recreate.insertion.thorough) this.measureEdited();
  }

  private measureEdited(): void {
    const { edited, lines } = this.draft;
    for (let index = 0; index < edited.size; index++) lines[edited.items[index]].measure();
  }

  /** Queues a few of those who have no seat, and returns a stop to work around: sometimes theirs. */
  private retryUnseated(): number {
    const { random } = this;
    const waiting = listBits(this.draft.seating.waiting);
    let rider = NONE;
    for (let retry = 0; retry < RETRIED_RIDERS; retry++) {
      this.recreate.enqueue((rider = random.pick(waiting)));
    }
    return random.chance(0.25) ? this.model.reach.nearestStop(rider) : this.focus.next();
  }

  /** The ruined lines, those nearby, and some of the rest that have seats, as they may pass by. */
  private chooseCandidates(): void {
    const { edited, roomy, lines } = this.draft;
    const { near } = this.ruin;
    const { candidates } = this.recreate;
    candidates.clear();
    for (let index = 0; index < edited.size; index++) candidates.add(edited.items[index]);
    for (let index = 0; index < near.size; index++) candidates.add(near.items[index]);
    let index = this.random.below(roomy.size);
    for (let left = Math.min(roomy.size, TUNING.farLines); left > 0; left--) {
      candidates.add(roomy.items[index]);
      if (++index === roomy.size) index = 0;
    }
    // A stop that only one line may serve leaves a chain, over any line, as the only way in.
    if (this.model.oneLinePerStop) for (const { id } of lines) candidates.add(id);
  }
}
