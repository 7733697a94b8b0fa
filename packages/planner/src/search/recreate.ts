import { listBits } from './bits';
import type { Draft } from './draft';
import { FreeSeatFinder } from './free-seat';
import { Insertion } from './insertion';
import { IntSet } from './int-set';
import type { Line } from './line';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
import { StopQueue, type StopOrder } from './stop-queue';
import { TUNING } from './tuning';

/** Seats those who wait at the draft's freed stops, one stop after another, each in the cheapest way. */
export class Recreate {
  /** The lines that may gain stops. */
  readonly candidates: IntSet;
  readonly insertion: Insertion;
  /** Beyond this many candidates, a new line takes the place of the fullest. */
  maxCandidates = Infinity;

  /** How many full lines are searched for a rider who can step over to another. */
  private readonly chainLines: number;
  private readonly freeSeats: FreeSeatFinder;
  private readonly queue: StopQueue;
  private readonly passedOver: number[] = [];

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly random: Random,
  ) {
    const { maxLines, oneLinePerStop } = draft.model;
    this.chainLines = oneLinePerStop ? maxLines : TUNING.chainLines;
    this.candidates = new IntSet(maxLines);
    this.insertion = new Insertion(draft, objective, random);
    this.freeSeats = new FreeSeatFinder(draft);
    this.queue = new StopQueue(draft, random);
  }

  /**
   * Whoever cannot be seated is left waiting. With a finite allowance, it gives up and returns false
   * at the first rider who cannot be seated for what is left of that.
   */
  run(order: StopOrder, allowance: number): boolean {
    const { insertion, queue, passedOver, random } = this;
    const { seating, freedBy } = this.draft;
    const turn = random.chance(TUNING.anyRiderRate) ? random.below(32) : 0;
    const count = queue.fill(order);
    let affordable = true;
    insertion.allowance = allowance;
    for (let index = 0; index < count && affordable;) {
      const stop = queue.stopAt(index);
      const rider = seating.findWalker(seating.waiting, stop, turn);
      if (rider < 0) index++;
      else if (this.seat(rider, freedBy[stop], turn)) continue;
      else if (allowance === Infinity) this.passOver(rider);
      else affordable = false;
    }
    while (passedOver.length > 0) seating.toggleHidden(passedOver.pop() ?? NONE);
    insertion.allowance = Infinity;
    return affordable;
  }

  /** The next run tries to seat this waiting rider too. */
  enqueue(rider: number): void {
    const { freed, freedBy, model } = this.draft;
    const stop = model.reach.nearestStop(rider);
    if (freed.add(stop)) freedBy[stop] = NONE;
  }

  /** The next run, or the present one, leaves this waiting rider alone. */
  passOver(rider: number): void {
    this.draft.seating.toggleHidden(rider);
    this.passedOver.push(rider);
  }

  /** In a re-plan, puts riders back on their former line and stop, bar those of a random few stops. */
  returnRiders(): void {
    const { draft, insertion } = this;
    const { formerLine, formerStop } = draft.model;
    const phase = this.random.next();
    const movingShare = this.random.next() / 2;
    for (const rider of listBits(draft.seating.waiting)) {
      if (formerLine[rider] === NONE) continue;
      const line = draft.lines[formerLine[rider]];
      const stop = formerStop[rider];
      // A hash of the stop, so that those who share one are all returned or all set free.
      if (line.load >= line.seats || (phase * stop * stop) % 1 < movingShare) continue;
      if (line.positionOf(stop) === NONE) {
        insertion.begin(rider, stop);
        insertion.tryLine(line);
        if (insertion.line === NONE) continue;
        this.addStop(line);
      }
      draft.edit(line);
      draft.seating.board(rider, line);
    }
  }

  private seat(rider: number, formerLine: number, turn: number): boolean {
    const { draft, insertion, candidates, freeSeats } = this;
    if (freeSeats.seatNearby(rider)) return true;
    const { servedCount, reached, boardsAt } = freeSeats;
    if (servedCount > 0 && freeSeats.seatByChain(candidates, this.chainLines, turn)) return true;

    insertion.begin(rider, NONE);
    for (let index = 0; index < servedCount; index++) {
      insertion.tryStanding(draft.lines[reached.items[index]], boardsAt[reached.items[index]]);
    }
    insertion.tryLines(candidates, formerLine);
    if (!this.objective.fleetPinned) insertion.tryNewLine();
    if (insertion.line < 0) return false;

    const line = draft.lines[insertion.line];
    draft.edit(line);
    if (insertion.type !== line.type) {
      // Another line has taken the last such vehicle, so the rider asks again.
      if (draft.idle[insertion.type] < 1) return true;
      draft.setType(line, insertion.type);
      this.addCandidate(line);
    }
    if (insertion.position >= 0) this.addStop(line);
    insertion.allowance -= insertion.cost;
    draft.seating.board(rider, line);
    draft.seating.boardAt(insertion.stop, line, line.seats);
    return true;
  }

  private addStop(line: Line): void {
    const { position, stop, thorough } = this.insertion;
    this.draft.addStop(line, position, stop);
    if (thorough) line.measure();
  }

  private addCandidate({ id }: Line): void {
    const { candidates } = this;
    if (!candidates.add(id) || candidates.size <= this.maxCandidates) return;
    let fullest = id;
    for (let index = 0; index < candidates.size; index++) {
      const other = candidates.items[index];
      if (fullest === id || (other !== id && this.usedShare(other) > this.usedShare(fullest))) {
        fullest = other;
      }
    }
    candidates.delete(fullest);
  }

  private usedShare(id: number): number {
    const { lines, model } = this.draft;
    return Math.max(lines[id].load / model.maxLoad, lines[id].rideS / model.maxRideS);
  }
}
