import type { Kerb } from '@fleet/city';
import type {
  LatLng,
  PlanInputs,
  PlannedLine,
  PlanPerson,
  PlanSettings,
  PlanShift,
} from '@fleet/contracts';

export type PinnedPerson = PlanPerson & { home: LatLng };

/** A line before it is drawn: who boards where, in order to the site. */
export interface LineSketch {
  vehicleType: string;
  stops: { kerb: Kerb; riderIds: string[] }[];
  /** Kept from the line that this one continues. */
  number: number | null;
  lineId: string | null;
}

/** Everything needed to plan one shift. Shifts share no bus, so each is planned by itself. */
export interface ShiftTask {
  site: LatLng;
  shift: PlanShift;
  settings: PlanSettings;
  people: PinnedPerson[];
  /** Lines to start from. */
  start: LineSketch[];
  /** Whether moving someone off their starting line or stop has a price. */
  fewestChanges: boolean;
  seed: number;
}

export const hasPin = (person: PlanPerson): person is PinnedPerson => person.home !== null;

export const isFixed = (line: PlannedLine): boolean => line.locked || line.approved;

export function sketchOf({ vehicleType, toSite, number, lineId }: PlannedLine): LineSketch {
  const stops = toSite.stops.map(({ lat, lng, name, riders }) => ({
    kerb: { lat, lng, name },
    riderIds: riders.map(({ id }) => id),
  }));
  return { vehicleType, stops, number, lineId };
}

export function shiftTaskOf(inputs: PlanInputs, shiftId: string): ShiftTask {
  const { site, settings, shifts } = inputs;
  const shift = shifts.find(({ id }) => id === shiftId);
  if (!shift) throw new Error(`The plan has no shift ${shiftId}`);
  const people = inputs.people.filter(hasPin).filter((person) => person.shiftId === shiftId);
  return { site, shift, settings, people, start: [], fewestChanges: false, seed: 1 };
}
