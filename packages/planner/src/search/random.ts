/** Mulberry32. The search draws tens of millions of numbers, so the generator must inline. */
export class Random {
  private readonly state = new Int32Array(1);

  constructor(seed: number) {
    this.state[0] = Math.imul(seed, 0x9e3779b1);
  }

  /** Uniform in [0, 1). */
  next(): number {
    let bits = (this.state[0] = (this.state[0] + 0x6d2b79f5) | 0);
    bits = Math.imul(bits ^ (bits >>> 15), bits | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 2) / 2 ** 30;
  }

  below(limit: number): number {
    return (this.next() * limit) | 0;
  }

  exponential(mean: number): number {
    return -mean * Math.log(1 - this.next());
  }

  pick<Item>(items: readonly Item[]): Item {
    return items[this.below(items.length)];
  }

  chance(probability: number): boolean {
    return this.next() < probability;
  }
}
