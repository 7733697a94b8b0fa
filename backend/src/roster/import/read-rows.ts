import {
  parseEmail,
  parsePhone,
  latinDigits,
  type ImportPreview,
  type LatLng,
  type RosterField,
  type RowFault,
  type RowProblem,
  type RowWarning,
} from '@fleet/contracts';
import { fold } from './fold';
import type { Grid } from './read-grid';
import { readShiftText, type ShiftReading } from './shift-text';

export interface RosterRow {
  row: number;
  staffNo: string | null;
  name: string;
  phone: string | null;
  email: string | null;
  address: string;
  pin: LatLng | null;
  /** Null stands for the site's only shift. Rows that spell a shift alike share one reading. */
  shift: ShiftReading | null;
}

export interface RowContext {
  isInArea(point: LatLng): boolean;
  /** A site with one shift needs no shift column. */
  hasOneShift: boolean;
}

const MAX_LENGTH = { staffNo: 40, name: 120, address: 300, shift: 60 } as const;
const BLANK = /^(?:[-–—_.?]*|n\/?a|#n\/a|null|none|لا ?يوجد)$/i;
const DEGREES = String.raw`(-?\d{1,3}[.,]\d+(?:e[+-]?\d\d?)?)`;
const COORDINATES = new RegExp(String.raw`(?<![\d.-])${DEGREES}°?(?: ?N)?[\s,;،]+${DEGREES}`, 'i');
const TOTAL = /^(?:(?:grand|sub)?total|(?:ال)?(?:اجمالي|مجموع))\d*$/;

export function unmappedFields(
  fields: RosterField[],
  hasOneShift: boolean,
): ImportPreview['unmapped'] {
  const has = (field: RosterField): boolean => fields.includes(field);
  const held = {
    name: has('name'),
    address: has('address') || has('pin') || (has('lat') && has('lng')),
    shift: has('shift') || hasOneShift,
  };
  return (['name', 'address', 'shift'] as const).filter((field) => !held[field]);
}

/** The people in a table. Every row that is left out, or loses a value, is named with the cause. */
export function readRows(
  grid: Grid,
  fields: RosterField[],
  context: RowContext,
): { rows: RosterRow[]; problems: RowProblem[] } {
  const rows: RosterRow[] = [];
  const problems: RowProblem[] = [];
  const shiftCells = new Map<string, ReturnType<typeof readShiftText>>();
  const headingLine = grid.headings.join();

  for (const { row, cells } of grid.rows) {
    // Printed reports repeat their headings on each page, and end in a total.
    if (cells.join() === headingLine || isTotal(cells)) continue;
    const text = (field: RosterField, glue = ' '): string =>
      cells.filter((cell, column) => fields[column] === field && !BLANK.test(cell)).join(glue);
    const report = (cause: RowFault | RowWarning, value: string, skipped: boolean): null => {
      problems.push({ row, cause, value: value.slice(0, 80), skipped });
      return null;
    };
    const optional = <T>(
      value: string,
      cause: RowWarning,
      read: (v: string) => T | null,
    ): T | null =>
      value ? (read(latinDigits(value.slice(0, 300))) ?? report(cause, value, false)) : null;

    const values = {
      staffNo: latinDigits(text('staffNo')).replace(/^(\d+)\.0+$/, '$1'),
      name: text('name'),
      address: latinDigits(text('address', '، ')),
      shift: [text('shift'), text('shiftEnd')].filter(Boolean).join(' - '),
    };
    const pinText = text('pin') || `${text('lat')} ${text('lng')}`.trim();
    const fault = findFault(values, cells.slice(grid.headings.length), pinText, context);
    if (fault) {
      report(...fault, true);
      continue;
    }
    const shift = values.shift
      ? (shiftCells.get(values.shift) ?? readShiftText(values.shift))
      : null;
    if (shift) shiftCells.set(values.shift, shift);
    if (typeof shift === 'string') {
      report(shift, values.shift, true);
      continue;
    }
    const pin = optional(pinText, 'badPin', readPin);
    rows.push({
      ...values,
      row,
      shift,
      staffNo: values.staffNo || null,
      phone: optional(text('phone', ' / '), 'badPhone', readPhone),
      email: optional(text('email'), 'badEmail', parseEmail),
      pin: pin && !context.isInArea(pin) ? report('pinOutsideArea', pinText, false) : pin,
    });
  }
  return { rows, problems };
}

function findFault(
  values: Record<keyof typeof MAX_LENGTH, string>,
  extraCells: string[],
  pinText: string,
  { hasOneShift }: RowContext,
): [RowFault, string] | null {
  // An unquoted comma in an address pushes every later value one column along.
  if (extraCells.length > 0) return ['extraCells', extraCells.join(', ')];
  if (!values.name) return ['noName', values.address];
  if (!values.address && !pinText) return ['noAddress', values.name];
  if (!values.shift && !hasOneShift) return ['noShift', values.name];
  const long = (Object.keys(MAX_LENGTH) as (keyof typeof MAX_LENGTH)[]).find(
    (field) => values[field].length > MAX_LENGTH[field],
  );
  return long ? ['tooLong', values[long]] : null;
}

function isTotal(cells: string[]): boolean {
  const words = cells.filter((cell) => /\p{L}/u.test(cell));
  return words.length === 1 && TOTAL.test(fold(words[0]));
}

/** The first mobile in the cell, which may have been formatted as a number. */
function readPhone(text: string): string | null {
  // 1.01E+09 has lost digits, and padding it with zeros would invite a stranger.
  if (/e\+?\d/i.test(text)) return null;
  const plain = /^\d{1,3}(,\d{3})+(\.0+)?$/.test(text) ? text.replace(/,/g, '') : text;
  const candidates = [plain.replace(/[.,]0{1,2}$/, ''), ...plain.split(/[/,;،]| - /)];
  return candidates.map((candidate) => parsePhone(candidate)).find(Boolean) ?? null;
}

/** Two decimals, with either decimal mark, bare or in a map link. */
function readPin(text: string): LatLng | null {
  const pair = COORDINATES.exec(text);
  if (!pair) return null;
  const [lat, lng] = pair.slice(1).map((part) => Number(part.replace(',', '.')));
  return { lat, lng };
}
