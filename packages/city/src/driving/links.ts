/** A link is three numbers in a row: the node at its other end, its cost and its arc. */
export const LINK_SIZE = 3;

/** Each node's links in one direction, in one pool, while contraction adds and removes them. */
export class Links {
  pool = new Int32Array(1024);
  readonly start: Int32Array;
  readonly end: Int32Array;
  private readonly limit: Int32Array;
  private used = 0;

  constructor(nodeCount: number) {
    this.start = new Int32Array(nodeCount);
    this.end = new Int32Array(nodeCount);
    this.limit = new Int32Array(nodeCount);
  }

  /** Where the link stands in the pool, or -1. */
  find(node: number, other: number): number {
    for (let at = this.start[node]; at < this.end[node]; at += LINK_SIZE) {
      if (this.pool[at] === other) return at;
    }
    return -1;
  }

  set(node: number, other: number, cost: number, arc: number): void {
    let at = this.find(node, other);
    if (at < 0) {
      if (this.end[node] === this.limit[node]) this.move(node);
      at = this.end[node];
      this.end[node] += LINK_SIZE;
    }
    this.pool[at] = other;
    this.pool[at + 1] = cost;
    this.pool[at + 2] = arc;
  }

  remove(node: number, other: number): void {
    const at = this.find(node, other);
    const last = (this.end[node] -= LINK_SIZE);
    for (let part = 0; part < LINK_SIZE; part++) this.pool[at + part] = this.pool[last + part];
  }

  private move(node: number): void {
    const length = this.end[node] - this.start[node];
    const room = Math.max(4 * LINK_SIZE, 2 * length);
    if (this.used + room > this.pool.length) {
      const grown = new Int32Array(2 * (this.used + room));
      grown.set(this.pool);
      this.pool = grown;
    }
    this.pool.copyWithin(this.used, this.start[node], this.end[node]);
    this.start[node] = this.used;
    this.end[node] = this.used + length;
    this.limit[node] = this.used += room;
  }
}
