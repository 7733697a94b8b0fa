/** A set of small integers that never allocates. Its members are `items[0]` to `items[size - 1]`. */
export class IntSet {
  readonly items: Int32Array;
  size = 0;
  private readonly place: Int32Array;

  constructor(limit: number) {
    this.items = new Int32Array(limit);
    this.place = new Int32Array(limit);
  }

  has(value: number): boolean {
    const at = this.place[value];
    return at < this.size && this.items[at] === value;
  }

  /** False if the value was there already. */
  add(value: number): boolean {
    if (this.has(value)) return false;
    this.place[value] = this.size;
    this.items[this.size++] = value;
    return true;
  }

  delete(value: number): void {
    if (!this.has(value)) return;
    const last = this.items[--this.size];
    this.items[this.place[value]] = last;
    this.place[last] = this.place[value];
  }

  toggle(value: number, isMember: boolean): void {
    if (isMember) this.add(value);
    else this.delete(value);
  }

  clear(): void {
    this.size = 0;
  }
}
