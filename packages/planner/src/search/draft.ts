import { IntSet } from './int-set';
import { type Model, NONE } from './model';
import { Network } from './network';

/** A line on its own, outside any network. `boarding[i]` is the stop of `riders[i]`. */
export interface LineCopy {
  line: number;
  type: number;
  stops: Int32Array;
  riders: Int32Array;
  boarding: Int32Array;
}

/** A network whose edits can be taken back. A line or rider is saved when first changed. */
export class Draft extends Network {
  readonly edited: IntSet;
  /** Riders with no seat. */
  readonly waiting: IntSet;
  /** By line: 1 once it has changed, for whoever keeps figures about it to clear. */
  readonly stale: Uint8Array;
  private readonly moved: IntSet;
  /** Scratch space by stop, all zero between uses. */
  private readonly marked: Uint8Array;
  private readonly savedType: Int32Array;
  private readonly savedSize: Int32Array;
  private readonly savedLoad: Int32Array;
  private readonly savedStops: Int32Array;
  private readonly savedRiders: Int32Array;
  private readonly savedLineOf: Int32Array;
  private readonly savedStopOf: Int32Array;

  constructor(model: Model) {
    super(model);
    this.edited = new IntSet(model.maxLines);
    this.waiting = new IntSet(model.riderCount);
    for (const rider of model.reach.riders) this.waiting.add(rider);
    this.stale = new Uint8Array(model.maxLines);
    this.moved = new IntSet(model.riderCount);
    this.marked = new Uint8Array(model.roads.stopCount);
    this.savedType = new Int32Array(model.maxLines);
    this.savedSize = new Int32Array(model.maxLines);
    this.savedLoad = new Int32Array(model.maxLines);
    this.savedStops = new Int32Array(this.stops.length);
    this.savedRiders = new Int32Array(this.stops.length);
    this.savedLineOf = new Int32Array(model.riderCount);
    this.savedStopOf = new Int32Array(model.riderCount);
  }

  edit(line: number): void {
    this.stale[line] = 1;
    if (this.edited.add(line)) this.save(line);
  }

  private save(line: number): void {
    const { stops, riders, savedStops, savedRiders } = this;
    const first = line * this.width;
    this.savedType[line] = this.type[line];
    const stopEnd = first + (this.savedSize[line] = this.size[line]);
    const seatEnd = first + (this.savedLoad[line] = this.load[line]);
    for (let cell = first; cell < stopEnd; cell++) savedStops[cell] = stops[cell];
    for (let seat = first; seat < seatEnd; seat++) savedRiders[seat] = riders[seat];
  }

  setType(line: number, type: number): void {
    this.edit(line);
    this.assignType(line, type);
  }

  /** The caller boards somebody there, and calls `measure`. */
  addStop(line: number, position: number, stop: number): void {
    this.edit(line);
    const { stops } = this;
    const at = line * this.width + position;
    for (let cell = at - position + this.size[line]++; cell > at; cell--) {
      stops[cell] = stops[cell - 1];
    }
    stops[at] = stop;
    this.link(line, stop);
  }

  /** Takes out a run of stops, whose riders are left waiting. The caller calls `measure`. */
  removeStops(line: number, position: number, count: number): void {
    this.edit(line);
    const { stops, riders, stopOf, marked } = this;
    const first = line * this.width;
    const from = first + position;
    for (let cell = from; cell < from + count; cell++) marked[stops[cell]] = 1;
    for (let seat = first + this.load[line] - 1; seat >= first; seat--) {
      if (marked[stopOf[riders[seat]]] === 1) this.vacate(line, seat);
    }
    for (let cell = from; cell < from + count; cell++) {
      marked[stops[cell]] = 0;
      this.unlink(line, stops[cell]);
    }
    const end = first + (this.size[line] -= count);
    for (let cell = from; cell < end; cell++) stops[cell] = stops[cell + count];
  }

  board(rider: number, line: number, stop: number): void {
    this.edit(line);
    this.riders[line * this.width + this.load[line]++] = rider;
    this.move(rider, line, stop);
    this.waiting.delete(rider);
  }

  /** On its own, this only sends a rider to another stop of their line. */
  move(rider: number, line: number, stop: number): void {
    if (this.moved.add(rider)) {
      this.savedLineOf[rider] = this.lineOf[rider];
      this.savedStopOf[rider] = this.stopOf[rider];
    }
    this.lineOf[rider] = line;
    this.stopOf[rider] = stop;
  }

  /** Leaves a rider waiting, and drops their stop if nobody else boards there. */
  alight(rider: number): void {
    const line = this.lineOf[rider];
    const stop = this.stopOf[rider];
    const first = line * this.width;
    let boarding = 0;
    this.edit(line);
    for (let seat = first + this.load[line] - 1; seat >= first; seat--) {
      if (this.riders[seat] === rider) this.vacate(line, seat);
      else if (this.stopOf[this.riders[seat]] === stop) boarding++;
    }
    if (boarding > 0) return;
    this.removeStops(line, this.positionOf(line, stop), 1);
    this.measure(line);
  }

  commit(): void {
    this.edited.clear();
    this.moved.clear();
  }

  rollBack(): void {
    const { edited, moved, lineOf, stopOf, savedLineOf, savedStopOf, waiting } = this;
    for (let index = 0; index < moved.size; index++) {
      const rider = moved.items[index];
      stopOf[rider] = savedStopOf[rider];
      if (savedLineOf[rider] === NONE) waiting.add(rider);
      else if (lineOf[rider] === NONE) waiting.delete(rider);
      lineOf[rider] = savedLineOf[rider];
    }
    // A stop has room for only so many callers, so all leave before any return.
    for (let index = 0; index < edited.size; index++) this.relink(edited.items[index], false);
    for (let index = 0; index < edited.size; index++) this.restore(edited.items[index]);
    this.commit();
  }

  /** Unlinks the stops that a line has gained, or links those that it has lost. */
  private relink(line: number, lost: boolean): void {
    const { marked } = this;
    const first = line * this.width;
    const these = lost ? this.savedStops : this.stops;
    const others = lost ? this.stops : this.savedStops;
    const end = first + (lost ? this.savedSize : this.size)[line];
    const otherEnd = first + (lost ? this.size : this.savedSize)[line];
    for (let cell = first; cell < otherEnd; cell++) marked[others[cell]] = 1;
    for (let cell = first; cell < end; cell++) {
      if (marked[these[cell]] === 1) continue;
      if (lost) this.link(line, these[cell]);
      else this.unlink(line, these[cell]);
    }
    for (let cell = first; cell < otherEnd; cell++) marked[others[cell]] = 0;
  }

  private restore(line: number): void {
    const { stops, riders, savedStops, savedRiders } = this;
    const first = line * this.width;
    this.relink(line, true);
    const stopEnd = first + (this.size[line] = this.savedSize[line]);
    const seatEnd = first + (this.load[line] = this.savedLoad[line]);
    for (let cell = first; cell < stopEnd; cell++) stops[cell] = savedStops[cell];
    for (let seat = first; seat < seatEnd; seat++) riders[seat] = savedRiders[seat];
    this.assignType(line, this.savedType[line]);
    this.measure(line);
    this.stale[line] = 1;
  }

  copyLine(line: number): LineCopy {
    const first = line * this.width;
    const riders = this.riders.slice(first, first + this.load[line]);
    return {
      line,
      type: this.type[line],
      stops: this.stops.slice(first, first + this.size[line]),
      riders,
      boarding: riders.map((rider) => this.stopOf[rider]),
    };
  }

  copyLines(): LineCopy[] {
    const copies: LineCopy[] = [];
    for (let line = 0; line < this.lineLimit; line++) {
      if (this.size[line] > 0) copies.push(this.copyLine(line));
    }
    return copies;
  }

  clearLine(line: number): void {
    this.removeStops(line, 0, this.size[line]);
    this.setType(line, NONE);
    this.measure(line);
  }

  replaceLines(copies: LineCopy[]): void {
    for (let line = 0; line < this.lineLimit; line++) this.clearLine(line);
    for (const { line, type, stops, riders, boarding } of copies) {
      this.setType(line, type);
      stops.forEach((stop, position) => this.addStop(line, position, stop));
      riders.forEach((rider, seat) => this.board(rider, line, boarding[seat]));
      this.measure(line);
    }
  }

  private vacate(line: number, seat: number): void {
    const rider = this.riders[seat];
    this.riders[seat] = this.riders[line * this.width + --this.load[line]];
    this.move(rider, NONE, this.stopOf[rider]);
    this.waiting.add(rider);
  }
}
