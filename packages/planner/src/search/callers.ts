import type { Reach } from './reach';

/** A line may gain a stop from each of two plans that are crossed, and in a swap of tails. */
const SPARE_CALLERS = 4;

/** The lines that call at each stop: `count[stop]` cells of `lines`, from `start[stop]`. */
export class Callers {
  readonly start: Int32Array;
  readonly count: Int32Array;
  readonly lines: Int32Array;
  /** Pairs of a stop and a line since the last commit. The line is inverted where it left. */
  private readonly trail: number[] = [];
  private trailSize = 0;

  constructor({ walkerCount }: Reach) {
    let cells = 0;
    this.start = walkerCount.map((walkers) => {
      const room = 2 * walkers + SPARE_CALLERS;
      return (cells += room) - room;
    });
    this.count = new Int32Array(walkerCount.length);
    this.lines = new Int32Array(cells);
  }

  add(stop: number, line: number): void {
    this.link(stop, line);
    this.trail[this.trailSize++] = stop;
    this.trail[this.trailSize++] = line;
  }

  delete(stop: number, line: number): void {
    this.unlink(stop, line);
    this.trail[this.trailSize++] = stop;
    this.trail[this.trailSize++] = ~line;
  }

  commit(): void {
    this.trailSize = 0;
  }

  rollBack(): void {
    const { trail } = this;
    for (let at = this.trailSize - 2; at >= 0; at -= 2) {
      const line = trail[at + 1];
      if (line < 0) this.link(trail[at], ~line);
      else this.unlink(trail[at], line);
    }
    this.commit();
  }

  private link(stop: number, line: number): void {
    this.lines[this.start[stop] + this.count[stop]++] = line;
  }

  private unlink(stop: number, line: number): void {
    const { lines } = this;
    const last = this.start[stop] + --this.count[stop];
    let cell = last;
    while (lines[cell] !== line) cell--;
    lines[cell] = lines[last];
  }
}
