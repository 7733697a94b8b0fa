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
  private riders: number[] = [];
  private readonly changed = new Int32Array(REMEMBERED_CHANGES).fill(NONE);
  private changeCount = 0;

  constructor(
    private readonly draft: Draft,
    private readonly random: Random,
  ) {}

  /** Later steps work around these riders, unless a line draws them away. None stands for all. */
  turnTo(riders: number[]): void {
    this.riders = riders;
    this.changed.fill(NONE);
  }

  /** Call before committing a step that changed the plan's value. */
  noteChange(): void {
    const { items, size } = this.draft.edited;
    this.changed[this.changeCount++ % REMEMBERED_CHANGES] = items[this.random.below(size)];
  }

  /** The stop to work around. */
  next(): number {
    const { random, riders } = this;
    const { faulty, lines, model } = this.draft;
    let id = NONE;
    if (faulty.size > 0 && random.chance(TUNING.faultRate)) {
      id = faulty.items[random.below(faulty.size)];
    } else if (random.chance(TUNING.followRate)) {
      id = this.changed[random.below(REMEMBERED_CHANGES)];
    }
    if (id >= 0 && lines[id].size > 0) return lines[id].stopAt(random.below(lines[id].size));
    const { reach } = model;
    return reach.nearestStop(
      riders.length > 0 ? random.pick(riders) : random.below(reach.riderCount),
    );
  }
}
