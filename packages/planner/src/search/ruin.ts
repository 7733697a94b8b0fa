import type { Draft } from './draft';
import { IntSet } from './int-set';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
import { TailSwap } from './tail-swap';
import { TUNING } from './tuning';

const SHORT_STRING = 2;

/** Takes apart the lines around one stop: string removals (as in SISR), after a change of shape. */
export class Ruin {
  /** The lines nearest to the centre, nearest first. */
  readonly near: IntSet;
  /** For each of those lines, its stop nearest to the centre. */
  private readonly nearStop: Int32Array;
  private readonly tails: TailSwap;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly random: Random,
  ) {
    this.near = new IntSet(draft.model.maxLines);
    this.nearStop = new Int32Array(draft.model.maxLines);
    this.tails = new TailSwap(draft);
  }

  run(centre: number): void {
    const { random, near, objective } = this;
    const strings = 1 + random.below(TUNING.mostStrings);
    const waitingBefore = this.draft.waiting.size;
    this.findNear(centre, TUNING.nearLines);
    if (near.size === 0) return;
    if (random.chance(TUNING.alongRate)) this.moveAlong();

    if (random.chance(TUNING.tailSwapRate)) this.swapTails();
    else if (!objective.fleetPinned) {
      if (random.chance(TUNING.vehicleChangeRate)) this.changeVehicle();
      else if (random.chance(TUNING.lineDropRate)) this.dropLine();
    }
    for (let index = 0; index < strings && index < near.size; index++) {
      this.removeString(near.items[index], TUNING.longestString);
      if (this.draft.waiting.size - waitingBefore >= TUNING.enoughRiders) break;
    }
  }

  /** Frees seats at the centre, and moves on to another stop of that line, where they may be used. */
  private moveAlong(): void {
    const { draft, near } = this;
    const line = near.items[0];
    if (draft.size[line] <= SHORT_STRING) return;
    this.removeString(line, SHORT_STRING);
    const position = this.random.below(draft.size[line]);
    this.findNear(draft.stops[line * draft.width + position], TUNING.nearLines);
  }

  findNear(centre: number, wanted: number): void {
    const { near } = this;
    const { callers, callerStart, callerCount, model } = this.draft;
    const around = model.roads.around(centre);
    near.clear();
    for (let rank = 0; rank < around.length && near.size < wanted; rank++) {
      const stop = around[rank];
      for (let index = 0; index < callerCount[stop]; index++) {
        const line = callers[callerStart[stop] + index];
        if (near.add(line)) this.nearStop[line] = stop;
      }
    }
  }

  private nearPosition(line: number): number {
    const { draft } = this;
    const stop = this.nearStop[line];
    return draft.callsAt(line, stop)
      ? draft.positionOf(line, stop)
      : this.random.below(draft.size[line]);
  }

  private removeString(line: number, maxString: number): void {
    const { draft, random } = this;
    const size = draft.size[line];
    if (size === 0) return;
    const count = 1 + random.below(Math.min(size, maxString));
    const spares = count > 1 && count < size && random.chance(TUNING.splitStringRate);
    const kept = spares ? 1 + random.below(size - count) : 0;
    const span = count + kept;
    const position = this.nearPosition(line);
    const lowest = Math.max(0, position - span + 1);
    const from = lowest + random.below(Math.min(position, size - span) - lowest + 1);
    const before = spares ? 1 + random.below(count - 1) : count;
    if (spares) draft.removeStops(line, from + before + kept, count - before);
    draft.removeStops(line, from, before);
    draft.measure(line);
    // An emptied line that keeps its vehicle looks free to the rebuild, and tends to be refilled.
    const mayRetire = draft.size[line] === 0 && !this.objective.fleetPinned;
    if (mayRetire && random.chance(0.5)) draft.setType(line, NONE);
  }

  private swapTails(): void {
    const { random, near } = this;
    if (near.size < 2) return;
    const line = near.items[0];
    const other = near.items[1 + random.below(Math.min(3, near.size - 1))];
    const position = this.nearPosition(line) + random.below(2);
    this.tails.swap(line, position, other, this.nearPosition(other) + random.below(2));
    this.refit(line);
    this.refit(other);
  }

  /** A smaller vehicle sheds stops, perhaps to a new line; a larger one may absorb a neighbour. */
  private changeVehicle(): void {
    const { draft, random, near } = this;
    const { seats } = draft.model;
    const line = near.items[0];
    const type = this.idleType();
    if (type === NONE || type === draft.type[line]) return;
    const grows = seats[type] > seats[draft.type[line]];
    draft.setType(line, type);
    this.trim(line);
    const other = near.size > 1 ? near.items[1 + random.below(Math.min(3, near.size - 1))] : NONE;
    const otherType = this.idleType();
    if (other !== NONE && grows && random.chance(0.5)) draft.clearLine(other);
    else if (otherType !== NONE) {
      const target = other === NONE || (!grows && random.chance(0.5)) ? draft.spareLine() : other;
      draft.setType(target, otherType);
      this.trim(target);
    }
  }

  private dropLine(): void {
    const { draft } = this;
    const line = this.near.items[0];
    draft.clearLine(line);
    if (this.random.chance(0.5)) draft.setType(line, this.idleType());
  }

  private idleType(): number {
    const type = this.random.below(this.draft.model.typeCount);
    return this.draft.idle[type] >= 1 ? type : NONE;
  }

  private refit(line: number): void {
    if (this.draft.size[line] === 0) return this.draft.setType(line, NONE);
    this.objective.fitVehicle(line);
    this.trim(line);
  }

  /** Removes neighbouring stops until the line keeps its limits. */
  trim(line: number): void {
    const { draft, random } = this;
    if (!draft.breaksLimits(line)) return;
    let position = random.chance(0.5)
      ? this.nearPosition(line)
      : random.below(2) * draft.size[line];
    while (draft.breaksLimits(line)) {
      position = Math.min(position, draft.size[line] - 1);
      draft.removeStops(line, position, 1);
      draft.measure(line);
    }
  }
}
