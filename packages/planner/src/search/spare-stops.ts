import { hasBit } from './bits';
import type { Line } from './line';
import { type Model, NONE } from './model';

/** Finds a stop that a line does not need, since all who could board there can walk to another. */
export class SpareStops {
  /** The riders who can walk to one of the line's stops, and to several. All zero between uses. */
  private readonly once: Int32Array;
  private readonly twice: Int32Array;

  constructor(private readonly model: Model) {
    this.once = new Int32Array(model.reach.wordCount);
    this.twice = new Int32Array(model.reach.wordCount);
  }

  /** Its position, or NONE. */
  find(line: Line): number {
    const { once, twice } = this;
    const { crowdStart, crowds } = this.model.reach;
    const { riders, size } = line;
    for (let position = 0; position < size; position++) {
      const stop = line.stopAt(position);
      for (let cell = crowdStart[stop]; cell < crowdStart[stop + 1]; cell += 2) {
        const word = crowds[cell];
        twice[word] |= once[word] & crowds[cell + 1];
        once[word] |= crowds[cell + 1];
      }
    }
    let spare = NONE;
    for (let position = 0; position < size && spare === NONE; position++) {
      const stop = line.stopAt(position);
      let dependants = 0;
      for (let cell = crowdStart[stop]; cell < crowdStart[stop + 1]; cell += 2) {
        dependants |= riders[crowds[cell]] & crowds[cell + 1] & ~twice[crowds[cell]];
      }
      if (dependants === 0 && !this.sparesAMove(line, stop)) spare = position;
    }
    for (let position = 0; position < size; position++) {
      const stop = line.stopAt(position);
      for (let cell = crowdStart[stop]; cell < crowdStart[stop + 1]; cell += 2) {
        once[crowds[cell]] = twice[crowds[cell]] = 0;
      }
    }
    return spare;
  }

  private sparesAMove(line: Line, stop: number): boolean {
    const { moveCost, formerRiders, formerStop } = this.model;
    if (moveCost === 0 || line.id >= formerRiders.length) return false;
    for (const rider of formerRiders[line.id]) {
      if (formerStop[rider] === stop && hasBit(line.riders, rider)) return true;
    }
    return false;
  }
}
