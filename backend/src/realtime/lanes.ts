/** Runs work in the order that it comes, only so much at a time. */
export class Lanes {
  private readonly tails: Promise<unknown>[];
  private next = 0;

  constructor(count: number) {
    this.tails = Array.from({ length: count }, () => Promise.resolve());
  }

  run<Result>(work: () => Promise<Result>): Promise<Result> {
    const lane = this.next++ % this.tails.length;
    const result = this.tails[lane].then(work);
    this.tails[lane] = result.catch(() => null);
    return result;
  }
}
