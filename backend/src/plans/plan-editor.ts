import { type City, type Kerb } from '@fleet/city';
import { isSameKerb, riderIdsOf, straightM } from '@fleet/contracts';
import type { LatLng, PlanEditDto, PlanInputs, PlannedLine, PlanResult } from '@fleet/contracts';
import { ApiError, orNotFound } from '../common/api-error';
import { minBy } from '../common/collections';
import { isAllowedStop } from './pipeline/candidate-stops';
import { FARTHEST_WALK_M, LineDrawer, TooFarToWalk } from './pipeline/draw-line';
import { isFixed, shiftTaskOf, sketchOf, type LineSketch } from './pipeline/shift-task';

type Stops = LineSketch['stops'];

const KERB_SEARCH_M = 250;
const KERBS_TRIED = 6;
const MOST_STOPS = 60;

/** One edit of a plan. It may break a limit, which then shows; only the lines touched are redrawn. */
export class PlanEditor {
  private lines: PlannedLine[];
  private unplaced: PlanResult['unplaced'];

  constructor(
    private readonly city: City,
    private readonly inputs: PlanInputs,
    result: PlanResult,
  ) {
    this.lines = result.lines;
    this.unplaced = result.unplaced;
  }

  apply(edit: PlanEditDto): PlanResult {
    const given = <Key extends keyof PlanEditDto>(key: Key): NonNullable<PlanEditDto[Key]> => {
      const value = edit[key];
      if (value === undefined || value === null) throw ApiError.atField(`edit.${key}`, 'required');
      return value;
    };
    const edits: Record<PlanEditDto['kind'], () => void> = {
      movePerson: () => this.movePerson(given('personId'), edit.toLine),
      takeOff: () => this.takeOff(given('personId')),
      moveStop: () => this.moveStop(this.editable(given('line')), given('stop'), given('to')),
      giveStop: () => this.giveStop(this.editable(given('line')), given('stop'), edit.toLine),
      setVehicle: () => this.setVehicle(this.editable(given('line')), given('vehicleType')),
      lock: () => this.put({ ...this.getLine(given('line')), locked: true }),
      unlock: () => this.put({ ...this.getLine(given('line')), locked: false }),
    };
    edits[edit.kind]();
    return {
      lines: this.lines.filter(({ riderCount }) => riderCount > 0),
      unplaced: this.unplaced,
    };
  }

  private takeOff(id: string): void {
    orNotFound(this.inputs.people.find((person) => person.id === id));
    const line = this.lines.find((candidate) => riderIdsOf(candidate).includes(id));
    if (!line) return;
    const { stops } = sketchOf(this.editable(line.number));
    this.redraw(
      line,
      stops.map((stop) => ({ ...stop, riderIds: stop.riderIds.filter((other) => other !== id) })),
    );
    this.unplaced = [...this.unplaced, { id, reason: 'takenOff' }];
  }

  /** To the line's nearest stop within the walk, else to the near kerb that adds the least. */
  private movePerson(id: string, toLine?: number): void {
    const { home, name, shiftId } = orNotFound(
      this.inputs.people.find((person) => person.id === id),
    );
    if (!home) throw new ApiError('planNoPin', { name });
    this.takeOff(id);
    this.unplaced = this.unplaced.filter((person) => person.id !== id);
    const { settings, site } = this.inputs;
    const served = toLine ? sketchOf(this.editable(toLine)).stops.map(({ kerb }) => kerb) : [];
    const walks = this.city.walk(home, served, settings.maxWalkM);
    const inReach = served.flatMap((kerb, at) =>
      walks[at] === null ? [] : { kerb, walkM: walks[at] },
    );
    const newKerb = (): Kerb | undefined => {
      const near = this.kerbsNear(home, settings.maxWalkM);
      const kerbs =
        near.length > 0
          ? near.slice(0, KERBS_TRIED)
          : this.kerbsNear(home, FARTHEST_WALK_M).slice(0, 1);
      const next = minBy([site, ...served], (point) => straightM(point, home)) ?? site;
      const metres = (from: LatLng, to: LatLng): number =>
        this.city.route(from, to, 'day').distanceM;
      return minBy(kerbs, (kerb) => metres(next, kerb) + metres(kerb, next));
    };
    const kerb = minBy(inReach, ({ walkM }) => walkM)?.kerb ?? newKerb();
    if (!kerb) throw new ApiError('planTooFarToWalk', { name });
    this.addStop(shiftId, toLine, { kerb, riderIds: [id] });
  }

  private moveStop(line: PlannedLine, index: number, to: LatLng): void {
    const { stops } = sketchOf(line);
    const { riderIds } = orNotFound(stops[index]);
    const [kerb] = this.kerbsNear(to, KERB_SEARCH_M);
    if (!kerb) throw new ApiError('planNoKerb');
    this.redraw(line, withStop(stops.toSpliced(index, 1), { kerb, riderIds }));
  }

  private giveStop(line: PlannedLine, index: number, toLine?: number): void {
    const { stops } = sketchOf(line);
    const stop = orNotFound(stops[index]);
    this.redraw(line, stops.toSpliced(index, 1));
    this.addStop(line.shiftId, toLine, stop);
  }

  private setVehicle(line: PlannedLine, vehicleType: string): void {
    orNotFound(this.inputs.settings.vehicleTypes.find(({ name }) => name === vehicleType));
    this.redraw({ ...line, vehicleType }, sketchOf(line).stops);
  }

  private addStop(shiftId: string, toLine: number | undefined, stop: Stops[number]): void {
    if (toLine) {
      const line = this.editable(toLine);
      if (line.shiftId !== shiftId) throw new ApiError('planOtherShift');
      return this.redraw(line, withStop(sketchOf(line).stops, stop));
    }
    const types = this.inputs.settings.vehicleTypes.toSorted((a, b) => a.seats - b.seats);
    const type =
      types.find(({ seats, onHand }) => seats >= stop.riderIds.length && onHand !== 0) ?? types[0];
    const number = Math.max(0, ...this.lines.map((line) => line.number)) + 1;
    this.redraw({ shiftId, number, lineId: null, vehicleType: type.name }, [stop]);
  }

  private redraw(
    line: Pick<PlannedLine, 'shiftId' | 'number' | 'lineId' | 'vehicleType'>,
    all: Stops,
  ): void {
    const stops = all.filter(({ riderIds }) => riderIds.length > 0);
    if (stops.length > MOST_STOPS) throw new ApiError('planTooManyStops', { max: MOST_STOPS });
    const drawer = new LineDrawer(this.city, shiftTaskOf(this.inputs, line.shiftId));
    try {
      this.put(drawer.draw({ ...line, stops }, ['toSite', 'toHome']));
    } catch (error) {
      throw error instanceof TooFarToWalk
        ? new ApiError('planTooFarToWalk', { name: error.personName })
        : error;
    }
  }

  private kerbsNear(point: LatLng, limitM: number): Kerb[] {
    return this.city
      .kerbsNear(point, limitM)
      .filter((kerb) => isAllowedStop(kerb, this.inputs.settings));
  }

  private put(line: PlannedLine): void {
    this.lines = [...this.lines.filter(({ number }) => number !== line.number), line].sort(
      (a, b) => a.number - b.number,
    );
  }

  private getLine(number: number): PlannedLine {
    return orNotFound(this.lines.find((line) => line.number === number));
  }

  private editable(number: number): PlannedLine {
    const line = this.getLine(number);
    if (isFixed(line)) throw new ApiError('planLineFixed', { line: number });
    return line;
  }
}

function withStop(stops: Stops, added: Stops[number]): Stops {
  const at = stops.findIndex(({ kerb }) => isSameKerb(kerb, added.kerb));
  if (at < 0) return [...stops, added];
  return stops.with(at, { ...stops[at], riderIds: [...stops[at].riderIds, ...added.riderIds] });
}
