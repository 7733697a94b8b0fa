import { ROSTER_MAX_SHIFTS, type ImportShift, type ShiftHours } from '@fleet/contracts';
import { fold } from './fold';
import type { RosterRow } from './read-rows';
import { ApiError } from '../../common/api-error';
import type { ShiftReading } from './shift-text';

export interface SiteShift extends ShiftHours {
  id: string;
  name: string;
}

export interface ShiftedRow extends Omit<RosterRow, 'shift'> {
  shift: ImportShift;
}

const hoursKey = ({ startTime, endTime }: ShiftHours): string => `${startTime}-${endTime}`;

/** Gives each row one of the site's shifts, or a new one. `chosen` are the admin's own hours. */
export function resolveShifts(
  rows: RosterRow[],
  siteShifts: SiteShift[],
  chosen: (ShiftHours & { key: string })[] = [],
): { rows: ShiftedRow[]; shifts: ImportShift[] } {
  const cells = new Set(rows.map(({ shift }) => shift));
  const likelyEnds = new Set([...cells].map((cell) => cell?.readings[0].endTime));
  const shifts = new Map<string, ImportShift>();
  const byCell = new Map<ShiftReading | null, ImportShift>();
  for (const cell of cells) {
    const found = cell ? shiftFor(cell, siteShifts, likelyEnds, chosen) : known(siteShifts[0]);
    const identity =
      found.shiftId ?? (found.assumed ? found.key : `${found.name} ${hoursKey(found)}`);
    if (!shifts.has(identity)) shifts.set(identity, found);
    if (shifts.size > ROSTER_MAX_SHIFTS) throw new ApiError('rosterTooManyShifts');
    byCell.set(cell, shifts.get(identity) ?? found);
  }
  const shifted = rows.map((row) => ({ ...row, shift: byCell.get(row.shift) as ImportShift }));
  for (const { shift } of shifted) shift.people += 1;
  return { rows: shifted, shifts: [...shifts.values()] };
}

function shiftFor(
  cell: ShiftReading,
  siteShifts: SiteShift[],
  likelyEnds: Set<string | undefined>,
  chosen: (ShiftHours & { key: string })[],
): ImportShift {
  const key = cell.name ? fold(cell.name) : hoursKey(cell.readings[0]);
  const own = chosen.find((hours) => hours.key === key);
  const { hours, assumed } = own ? { hours: own, assumed: false } : likeliest(cell, likelyEnds);
  const startsAlike = (shift: SiteShift): boolean =>
    cell.guessed && !cell.name && shift.startTime === hours.startTime;
  const withHours = (wanted: ShiftHours[]): SiteShift | undefined =>
    siteShifts.find((shift) => wanted.some((reading) => hoursKey(reading) === hoursKey(shift)));
  const named = siteShifts.find(
    (shift) => fold(shift.name) === key && (cell.guessed || hoursKey(shift) === hoursKey(hours)),
  );
  const existing =
    named ??
    (cell.guessed && !own ? siteShifts.find(startsAlike) : withHours([hours])) ??
    (assumed && !cell.guessed ? withHours(cell.readings) : undefined);
  if (existing) return { ...known(existing), key };
  const { startTime, endTime } = hours;
  const name = cell.name ?? hoursKey(hours);
  return { key, name, startTime, endTime, shiftId: null, assumed, people: 0 };
}

/** "8-4" is a day shift. "11-7" is the night shift where another one ends at 23:00. */
function likeliest(
  { readings, guessed }: ShiftReading,
  likelyEnds: Set<string | undefined>,
): { hours: ShiftHours; assumed: boolean } {
  const [first] = readings;
  const isOfficeHours = first.startTime >= '06:00' && first.startTime < '10:00';
  if (readings.length === 1 || isOfficeHours) return { hours: first, assumed: guessed };
  const following = readings.find(({ startTime }) => likelyEnds.has(startTime));
  return { hours: following ?? first, assumed: true };
}

function known({ id, name, startTime, endTime }: SiteShift): ImportShift {
  return { key: id, name, startTime, endTime, shiftId: id, assumed: false, people: 0 };
}
