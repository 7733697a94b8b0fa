import type { Draft } from './draft';
import { NONE } from './model';
import type { Random } from './random';
import { TUNING } from './tuning';

const REMEMBERED_CHANGES = 8;

/**
 * Chooses where the next step works. Good plans are full and nearly late everywhere, so most gains
 * lie where a limit is broken or something has just changed.
 */
export class Focus {
  private riders: Int32Array;
  private readonly changed = new Int32Array(REMEMBERED_CHANGES);
  private changeCount = 0;
  private readonly faulty: Int32Array;

  constructor(
    private readonly draft: Draft,
    private readonly random: Random,
  ) {
    this.riders = draft.model.reach.riders;
    this.faulty = new Int32Array(draft.model.maxLines);
  }

  /** Later steps work around these riders, unless a line draws them away. */
  turnTo(riders: Int32Array): void {
    this.riders = riders;
  }

  /** Call before committing a step that changed the plan's value. */
  noteChange(): void {
    const { items, size } = this.draft.edited;
    this.changed[this.changeCount++ % REMEMBERED_CHANGES] = items[this.random.below(size)];
  }

  /** The stop to work around. */
  next(): number {
    const { draft, random, riders } = this;
    let line = random.chance(TUNING.faultRate) ? this.drawFaultyLine() : NONE;
    if (line === NONE && random.chance(TUNING.followRate)) {
      line = this.changed[random.below(REMEMBERED_CHANGES)];
    }
    const rider =
      line === NONE || draft.load[line] === 0
        ? riders[random.below(riders.length)]
        : draft.riders[line * draft.width + random.below(draft.load[line])];
    return draft.model.reach.nearestStop(rider);
  }

  private drawFaultyLine(): number {
    const { draft, faulty } = this;
    let count = 0;
    for (let line = 0; line < draft.lineLimit; line++) {
      if (draft.breaksLimits(line)) faulty[count++] = line;
    }
    return count === 0 ? NONE : faulty[this.random.below(count)];
  }
}
