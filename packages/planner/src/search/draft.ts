import { Callers } from './callers';
import { IntSet } from './int-set';
import { Line } from './line';
import { type Model, NONE } from './model';
import { Seating } from './seating';
import { SpareStops } from './spare-stops';

/** The lines being worked on. Every edit can be taken back, up to the last commit. */
export class Draft {
  /** A line with no vehicle is not in use. The first are those of the starting plan. */
  readonly lines: Line[];
  readonly callers: Callers;
  readonly seating: Seating;
  /** Vehicles of each type that no line has. */
  readonly idle: Float64Array;
  readonly edited: IntSet;
  /** Stops where riders may have been left waiting, and by stop the line that left them. */
  readonly freed: IntSet;
  readonly freedBy: Int32Array;
  /** As of the last commit: the lines that break a limit, and those with a free seat. */
  readonly faulty: IntSet;
  readonly roomy: IntSet;
  private readonly spareStops: SpareStops;

  constructor(readonly model: Model) {
    this.lines = [];
    for (const id of model.start.lines.keys()) this.lines.push(new Line(id, model));
    this.callers = new Callers(model.reach);
    this.seating = new Seating(model.reach);
    this.idle = model.onHand.slice();
    this.edited = new IntSet(model.maxLines);
    this.freed = new IntSet(model.roads.stopCount);
    this.freedBy = new Int32Array(model.roads.stopCount);
    this.faulty = new IntSet(model.maxLines);
    this.roomy = new IntSet(model.maxLines);
    this.spareStops = new SpareStops(model);
  }

  /** A line that is not in use. Those of the starting plan are kept for their own riders. */
  spareLine(): Line {
    const { lines, model } = this;
    let id = model.start.lines.length;
    while (id < lines.length && lines[id].type !== NONE) id++;
    if (id === lines.length) lines.push(new Line(id, model));
    return lines[id];
  }

  /** Call before changing a line or its riders. */
  edit(line: Line): void {
    line.offer.stale = true;
    if (this.edited.add(line.id)) line.save();
  }

  setType(line: Line, type: number): void {
    this.edit(line);
    this.assignType(line, type);
  }

  addStop(line: Line, position: number, stop: number): void {
    this.edit(line);
    line.insert(position, stop);
    this.callers.add(stop, line.id);
  }

  /** Takes out a run of stops. Whoever on the line can walk to one of them is left waiting. */
  removeStops(line: Line, position: number, count: number): void {
    this.edit(line);
    for (let at = position; at < position + count; at++) {
      const stop = line.stopAt(at);
      this.seating.alightAt(stop, line);
      this.callers.delete(stop, line.id);
      this.freed.add(stop);
      this.freedBy[stop] = line.id;
    }
    line.remove(position, count);
  }

  clearLine(line: Line): void {
    this.removeStops(line, 0, line.size);
    this.assignType(line, NONE);
    line.measure();
  }

  /** Drops the stops that an edited line can do without, and measures it. */
  tidy(line: Line): void {
    const { spareStops } = this;
    for (let spare = spareStops.find(line); spare !== NONE; spare = spareStops.find(line)) {
      this.callers.delete(line.stopAt(spare), line.id);
      line.remove(spare, 1);
    }
    line.measure();
    line.offer.stale = true;
  }

  commit(): void {
    const { edited, faulty, roomy } = this;
    for (let index = 0; index < edited.size; index++) {
      const line = this.lines[edited.items[index]];
      line.value = line.pendingValue;
      line.copy = undefined;
      faulty.toggle(line.id, line.breaksLimits());
      roomy.toggle(line.id, line.load < line.seats);
    }
    this.callers.commit();
    this.seating.commit();
    edited.clear();
    this.freed.clear();
  }

  rollBack(): void {
    const { edited } = this;
    for (let index = 0; index < edited.size; index++) {
      const line = this.lines[edited.items[index]];
      line.restore();
      line.offer.stale = true;
      if (line.type !== line.savedType) this.assignType(line, line.savedType);
    }
    this.callers.rollBack();
    this.seating.rollBack(this.lines);
    edited.clear();
    this.freed.clear();
  }

  private assignType(line: Line, type: number): void {
    if (line.type !== NONE) this.idle[line.type]++;
    if (type !== NONE) this.idle[type]--;
    line.type = type;
    line.seats = type === NONE ? 0 : this.model.seats[type];
  }
}
