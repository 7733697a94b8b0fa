import { Refusal } from '@fleet/contracts';
import type { Entry } from './entries';

/** Long enough for a database to restart with the queue's order kept. */
const patienceMs = 60_000;

export const isServerFault = (error: unknown): boolean =>
  error instanceof Refusal && error.code === 'serverFault';

/** Whether the server would refuse `entry` for good, were it to arrive before `earlier`. */
export function dependsOn(entry: Entry, earlier: Entry): boolean {
  if (entry.kind === 'message') return false;
  if (earlier.kind === 'start')
    return entry.kind === 'fare' || entry.body.tripId === earlier.body.tripId;
  if (earlier.kind === 'walkOn' && entry.kind === 'mark')
    return entry.body.memberRefs.includes(earlier.body.clientId);
  return false;
}

/**
 * What the server keeps failing on: an entry by its `seq`, or a trip's points by the trip's id. It is
 * never given up, but after a minute the rest of the queue goes round it.
 */
export class Stuck {
  /** Tried in this round already. */
  readonly passed = new Set<number | string>();
  private readonly firstFaultMs = new Map<number | string, number>();

  /** Lets a failure through, unless it is time to go round. */
  async attempt(key: number | string, sending: Promise<void>): Promise<void> {
    try {
      await sending;
      this.firstFaultMs.delete(key);
    } catch (error) {
      if (!isServerFault(error)) throw error;
      const firstMs = this.firstFaultMs.get(key) ?? Date.now();
      this.firstFaultMs.set(key, firstMs);
      if (Date.now() - firstMs < patienceMs) throw error;
      this.passed.add(key);
    }
  }

  /** The oldest entry that is still to be tried, and needs nothing that is stuck. */
  findNext(queued: Entry[]): Entry | undefined {
    const stuck = queued.filter(({ seq }) => this.passed.has(seq));
    return queued.find((entry) => !stuck.some((each) => each === entry || dependsOn(entry, each)));
  }
}
