export const ROSTER_MAX_BYTES = 10 * 1024 * 1024;
export const ROSTER_MAX_ROWS = 20_000;
export const ROSTER_MAX_COLUMNS = 100;
export const ROSTER_MAX_SHIFTS = 24;

/** What a column of a roster file can hold. Several `name` or `address` columns are joined. */
export const ROSTER_FIELDS = [
  'staffNo',
  'name',
  'phone',
  'email',
  'address',
  'shift',
  'shiftEnd',
  'lat',
  'lng',
  'pin',
  'ignore',
] as const;
export type RosterField = (typeof ROSTER_FIELDS)[number];

export interface RosterColumn {
  heading: string;
  samples: string[];
  field: RosterField;
}

/** Causes that leave a row out. */
export type RowFault =
  'noName' | 'noAddress' | 'noShift' | 'badShift' | 'shiftIsDate' | 'tooLong' | 'extraCells';
/** Causes that drop one value and keep the person. */
export type RowWarning = 'badPhone' | 'badEmail' | 'badPin' | 'pinOutsideArea';

export interface RowProblem {
  /** As the spreadsheet numbers it, from 1. */
  row: number;
  cause: RowFault | RowWarning;
  value: string;
  skipped: boolean;
}

export interface ShiftHours {
  startTime: string;
  endTime: string;
}

export interface ImportShift extends ShiftHours {
  /** What identifies this shift among the file's, for `shiftHours` in the choices. */
  key: string;
  name: string;
  /** Null when the import will create it. */
  shiftId: string | null;
  /** The file did not settle the hours ("Morning", "11-7"), so they want a look. */
  assumed: boolean;
  people: number;
}

export type ChangedField =
  'staffNo' | 'name' | 'phone' | 'email' | 'address' | 'pin' | 'shift' | 'returned';

export interface PreviewPerson {
  name: string;
  staffNo: string | null;
  address: string;
}

export interface PreviewRow extends PreviewPerson {
  row: number;
}

export interface KnownPerson extends PreviewPerson {
  id: string;
}

export interface FieldChange {
  field: ChangedField;
  before: string;
  after: string;
}

export interface ImportPreview {
  id: string;
  fileName: string;
  columns: RosterColumn[];
  /** Required fields that no column holds. Nothing can be saved until this is empty. */
  unmapped: ('name' | 'address' | 'shift')[];
  shifts: ImportShift[];
  added: PreviewRow[];
  changed: (PreviewRow & { changes: FieldChange[] })[];
  unchangedCount: number;
  missing: KnownPerson[];
  duplicates: (PreviewRow & { sameAsRow: number })[];
  /** Rows that may or may not be someone already on the roster. Each needs an answer. */
  unsure: (PreviewRow & { candidates: KnownPerson[] })[];
  problems: RowProblem[];
}

export interface ImportResult {
  added: number;
  changed: number;
  unchanged: number;
  removed: number;
  skipped: number;
  shiftsCreated: number;
}
