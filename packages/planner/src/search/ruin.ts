import type { Draft } from './draft';
import { IntSet } from './int-set';
import type { Line } from './line';
import { NONE } from './model';
import type { Objective } from './objective';
import type { Random } from './random';
import { swapTails } from './tail-swap';
import { TUNING } from './tuning';

const SHORT_STRING = 2;
/** A change of shape pairs the nearest line with one of the next few. */
const PARTNERS = 3;

/** Takes apart the lines around one stop: string removals (as in SISR), after a change of shape. */
export class Ruin {
  /** The lines nearest to the centre, nearest first. */
  readonly near: IntSet;
  /** For each of those lines, its stop nearest to the centre. */
  private readonly nearStop: Int32Array;

  constructor(
    private readonly draft: Draft,
    private readonly objective: Objective,
    private readonly random: Random,
  ) {
    this.near = new IntSet(draft.model.maxLines);
    this.nearStop = new Int32Array(draft.model.maxLines);
  }

  run(centre: number): void {
    const { random, near, draft } = this;
    const strings = (TUNING.fewestStrings + random.next() * TUNING.moreStrings) | 0;
    const enough = draft.seating.waitingCount + TUNING.enoughRiders;
    const start = random.chance(TUNING.alongRate) ? this.moveAlong(centre) : centre;
    this.findNear(start, TUNING.nearLines);
    if (near.size === 0) return;

    if (random.chance(TUNING.tailSwapRate)) this.swapTails();
    else if (!this.objective.fleetPinned) {
      if (random.chance(TUNING.vehicleChangeRate)) this.changeVehicle();
      else if (random.chance(TUNING.lineDropRate)) this.dropLine();
    }
    for (let index = 0; index < strings && index < near.size; index++) {
      this.removeString(this.nearLine(index), TUNING.longestString);
      if (draft.seating.waitingCount >= enough) break;
    }
  }

  findNear(centre: number, wanted: number): void {
    const { near } = this;
    const { count, start, lines } = this.draft.callers;
    const around = this.draft.model.sketch.around(centre);
    near.clear();
    for (let rank = 0; rank < around.length && near.size < wanted; rank++) {
      const stop = around[rank];
      for (let index = count[stop] - 1; index >= 0; index--) {
        const line = lines[start[stop] + index];
        if (near.add(line)) this.nearStop[line] = stop;
      }
    }
  }

  nearLine(rank: number): Line {
    return this.draft.lines[this.near.items[rank]];
  }

  /** Removes neighbouring stops until the line keeps its limits. */
  trim(line: Line): void {
    if (!line.breaksLimits()) return;
    const { random } = this;
    let position = random.chance(0.5) ? this.nearPosition(line) : random.below(2) * line.size;
    while (line.size > 0 && line.breaksLimits()) {
      position = Math.min(position, line.size - 1);
      this.draft.removeStops(line, position, 1);
    }
  }

  /** Frees seats at the centre, and returns another stop of that line, where they may be used. */
  private moveAlong(centre: number): number {
    this.findNear(centre, 1);
    if (this.near.size === 0) return centre;
    const line = this.nearLine(0);
    if (line.size <= SHORT_STRING) return centre;
    this.removeString(line, SHORT_STRING);
    return line.stopAt(this.random.below(line.size));
  }

  private nearPosition(line: Line): number {
    const position = line.positionOf(this.nearStop[line.id]);
    return position >= 0 ? position : this.random.below(line.size);
  }

  private removeString(line: Line, maxString: number): void {
    const { draft, random } = this;
    const { size } = line;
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
    // An emptied line that keeps its vehicle looks free to the rebuild, and tends to be refilled.
    const mayRetire = line.size === 0 && !this.objective.fleetPinned;
    if (mayRetire && random.chance(0.5)) draft.setType(line, NONE);
  }

  private drawPartner(): Line {
    return this.nearLine(1 + this.random.below(Math.min(PARTNERS, this.near.size - 1)));
  }

  private swapTails(): void {
    const { random } = this;
    if (this.near.size < 2) return;
    const line = this.nearLine(0);
    const other = this.drawPartner();
    const position = this.nearPosition(line) + random.below(2);
    swapTails(this.draft, line, position, other, this.nearPosition(other) + random.below(2));
    this.refit(line);
    this.refit(other);
  }

  /** A smaller vehicle sheds stops, perhaps to a new line; a larger one may absorb a neighbour. */
  private changeVehicle(): void {
    const { draft, random } = this;
    const line = this.nearLine(0);
    const type = this.drawIdleType();
    if (type === NONE || type === line.type) return;
    const grows = draft.model.seats[type] > line.seats;
    draft.setType(line, type);
    this.trim(line);
    const other = this.near.size > 1 ? this.drawPartner() : undefined;
    const otherType = this.drawIdleType();
    if (other && grows && random.chance(0.5)) draft.clearLine(other);
    else if (otherType !== NONE) {
      const target = !other || (!grows && random.chance(0.5)) ? draft.spareLine() : other;
      draft.setType(target, otherType);
      this.trim(target);
    }
  }

  private dropLine(): void {
    const line = this.nearLine(0);
    this.draft.clearLine(line);
    if (this.random.chance(0.5)) this.draft.setType(line, this.drawIdleType());
  }

  private drawIdleType(): number {
    const type = this.random.below(this.draft.model.typeCount);
    return this.draft.idle[type] >= 1 ? type : NONE;
  }

  private refit(line: Line): void {
    if (line.size === 0) return this.draft.setType(line, NONE);
    this.objective.fitVehicle(line);
    this.trim(line);
  }
}
