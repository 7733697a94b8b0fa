import type { Draft } from './draft';
import type { Random } from './random';

export enum StopOrder {
  Random,
  BusiestFirst,
  FarFirst,
  NearFirst,
}

const LAST_RANK = 2 ** 14 - 1;
/** Up to here, an insertion sort is quicker than a call to the library's. */
const FEW_STOPS = 40;

/** The order in which the draft's freed stops are served. */
export class StopQueue {
  /** A rank in the high half, and the stop in the low. */
  private readonly keys: Int32Array;
  private readonly remoteness: Int32Array;

  constructor(
    private readonly draft: Draft,
    private readonly random: Random,
  ) {
    const { soloM } = draft.model.roads;
    const farthestM = soloM.reduce((most, lengthM) => Math.max(most, lengthM), 1);
    this.remoteness = new Int32Array(soloM.map((lengthM) => (LAST_RANK * lengthM) / farthestM));
    this.keys = new Int32Array(soloM.length);
  }

  /** Returns how many there are. */
  fill(order: StopOrder): number {
    const { keys } = this;
    const { items, size } = this.draft.freed;
    for (let index = 0; index < size; index++) {
      const key = (this.rank(items[index], order) << 16) | items[index];
      let at = index;
      for (; size <= FEW_STOPS && at > 0 && keys[at - 1] > key; at--) keys[at] = keys[at - 1];
      keys[at] = key;
    }
    if (size > FEW_STOPS) keys.subarray(0, size).sort();
    return size;
  }

  stopAt(index: number): number {
    return this.keys[index] & 0xffff;
  }

  private rank(stop: number, order: StopOrder): number {
    if (order === StopOrder.FarFirst) return LAST_RANK - this.remoteness[stop];
    if (order === StopOrder.NearFirst) return this.remoteness[stop];
    const rank = this.random.below(LAST_RANK);
    if (order === StopOrder.Random) return rank;
    return ((rank + LAST_RANK / 2) / (1 + this.draft.seating.countWaitingAt(stop))) | 0;
  }
}
