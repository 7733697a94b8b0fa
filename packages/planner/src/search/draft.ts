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

/** A network whose edits can be taken back. A line is saved when it is first edited. */
export class Draft extends Network {
  readonly edited: IntSet;
  /** Riders with no seat. */
  readonly waiting: IntSet;
  private readonly savedType: Int32Array;
  private readonly savedSize: Int32Array;
  private readonly savedLoad: Int32Array;
  private readonly savedStops: Int32Array;
  private readonly savedRiders: Int32Array;
  private readonly savedBoarding: Int32Array;

  constructor(model: Model) {
    super(model);
    this.edited = new IntSet(model.maxLines);
    this.waiting = new IntSet(model.riderCount);
    for (const rider of model.reach.riders) this.waiting.add(rider);
    this.savedType = new Int32Array(model.maxLines);
    this.savedSize = new Int32Array(model.maxLines);
    this.savedLoad = new Int32Array(model.maxLines);
    this.savedStops = new Int32Array(this.stops.length);
    this.savedRiders = new Int32Array(this.stops.length);
    this.savedBoarding = new Int32Array(this.stops.length);
  }

  edit(line: number): void {
    if (!this.edited.add(line)) return;
    const { stops, riders, stopOf, savedStops, savedRiders, savedBoarding } = this;
    const first = line * this.width;
    this.savedType[line] = this.type[line];
    const size = (this.savedSize[line] = this.size[line]);
    const load = (this.savedLoad[line] = this.load[line]);
    for (let cell = first; cell < first + size; cell++) savedStops[cell] = stops[cell];
    for (let cell = first; cell < first + load; cell++) {
      savedBoarding[cell] = stopOf[(savedRiders[cell] = riders[cell])];
    }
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
    const { stops, riders, stopOf } = this;
    const first = line * this.width;
    const from = first + position;
    for (let seat = first + this.load[line] - 1; seat >= first; seat--) {
      const stop = stopOf[riders[seat]];
      let cell = from;
      while (cell < from + count && stops[cell] !== stop) cell++;
      if (cell < from + count) this.vacate(line, seat);
    }
    for (let cell = from; cell < from + count; cell++) this.unlink(line, stops[cell]);
    const end = first + (this.size[line] -= count);
    for (let cell = from; cell < end; cell++) stops[cell] = stops[cell + count];
  }

  board(rider: number, line: number, stop: number): void {
    this.edit(line);
    this.riders[line * this.width + this.load[line]++] = rider;
    this.lineOf[rider] = line;
    this.stopOf[rider] = stop;
    this.waiting.delete(rider);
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
  }

  rollBack(): void {
    const { edited, stops, riders, lineOf, stopOf, waiting, width } = this;
    for (let index = 0; index < edited.size; index++) {
      const line = edited.items[index];
      const first = line * width;
      const seatEnd = first + this.load[line];
      for (let cell = first; cell < first + this.size[line]; cell++) this.unlink(line, stops[cell]);
      for (let seat = first; seat < seatEnd; seat++) {
        lineOf[riders[seat]] = NONE;
        waiting.add(riders[seat]);
      }
    }
    for (let index = 0; index < edited.size; index++) {
      const line = edited.items[index];
      const first = line * width;
      const stopEnd = first + (this.size[line] = this.savedSize[line]);
      const seatEnd = first + (this.load[line] = this.savedLoad[line]);
      for (let cell = first; cell < stopEnd; cell++) {
        this.link(line, (stops[cell] = this.savedStops[cell]));
      }
      for (let seat = first; seat < seatEnd; seat++) {
        const rider = (riders[seat] = this.savedRiders[seat]);
        lineOf[rider] = line;
        stopOf[rider] = this.savedBoarding[seat];
        waiting.delete(rider);
      }
      this.assignType(line, this.savedType[line]);
      this.measure(line);
    }
    edited.clear();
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
    this.lineOf[rider] = NONE;
    this.waiting.add(rider);
  }
}
