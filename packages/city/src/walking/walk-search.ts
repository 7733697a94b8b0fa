import FlatQueue from 'flatqueue';
import { offRoadM, type Snap, type StreetArrays } from '../network/streets';
import { WALKABLE } from '../road-map';

/** Dijkstra on foot from one point, as far as a limit. Answers hold until the next run. */
export class WalkSearch {
  /** The junctions within the limit. */
  readonly reached: number[] = [];
  private readonly walkM: Float64Array;
  private readonly queue = new FlatQueue<number>();
  private from?: Snap;

  constructor(private readonly streets: StreetArrays) {
    this.walkM = new Float64Array(streets.firstExit.length - 1).fill(Infinity);
  }

  run(from: Snap, limitM: number): void {
    const { walkM, queue, reached } = this;
    const { start, firstExit, exits, lengthM, flags } = this.streets;
    for (const junction of reached) walkM[junction] = Infinity;
    reached.length = 0;
    this.from = from;
    const reach = (junction: number, totalM: number): void => {
      if (totalM > limitM || totalM >= walkM[junction]) return;
      if (walkM[junction] === Infinity) reached.push(junction);
      walkM[junction] = totalM;
      queue.push(junction, totalM);
    };
    reach(start[2 * from.edge], offRoadM(from) + from.share * lengthM[from.edge]);
    reach(start[2 * from.edge + 1], offRoadM(from) + (1 - from.share) * lengthM[from.edge]);
    while (queue.length > 0) {
      const soFarM = queue.peekValue() as number;
      const junction = queue.pop() as number;
      if (soFarM > walkM[junction]) continue;
      for (let at = firstExit[junction]; at < firstExit[junction + 1]; at++) {
        const course = exits[at];
        if (flags[course >> 1] & WALKABLE) reach(start[course ^ 1], soFarM + lengthM[course >> 1]);
      }
    }
  }

  hasReached(junction: number): boolean {
    return this.walkM[junction] < Infinity;
  }

  /** Exact within the limit; past it, only known to be past it. */
  metresTo(edge: number, share: number): number {
    const { walkM, from } = this;
    const { start, lengthM } = this.streets;
    const roundM = Math.min(
      walkM[start[2 * edge]] + share * lengthM[edge],
      walkM[start[2 * edge + 1]] + (1 - share) * lengthM[edge],
    );
    if (from?.edge !== edge) return roundM;
    return Math.min(roundM, offRoadM(from) + Math.abs(share - from.share) * lengthM[edge]);
  }
}
