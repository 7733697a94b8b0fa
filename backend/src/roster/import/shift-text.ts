import { latinDigits, minuteToClock, minutesPerDay, type ShiftHours } from '@fleet/contracts';
import { fold } from './fold';

/** What a shift cell can mean, the likeliest reading first. */
export interface ShiftReading {
  /** Null when the cell holds only hours. */
  name: string | null;
  readings: ShiftHours[];
  /** The cell gave no hours, or only a start. */
  guessed: boolean;
}

const NOON_MIN = 12 * 60;
const MERIDIEM = String.raw`a\.?m\.?|p\.?m\.?|(?:صباح|مساء|ظهر|عصر)[\u064bاأ]*|ص|م`;
const TIME = String.raw`(\d{1,2})(?:[:.٫]?(\d\d)(?::00)?)? ?(${MERIDIEM})?`;
const RANGE = new RegExp(
  String.raw`(?<![\d:])(?:(?:from|من) )?${TIME} ?(?:[-‐-―−~:]|to|till|until|[إا]ل[ىي]|حت[ىي]|لـ?) ?${TIME}(?![\d:\p{L}])`,
  'iu',
);
const START_ONLY = new RegExp(String.raw`^(?=.*(?:[:.]|\p{L}))${TIME}$`, 'iu');
const MONTH = '(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[a-z]*';
const DATE = new RegExp(
  String.raw`^(?:\d{1,4}[-/.]\d{1,2}[-/]\d{1,4}|\d{1,2}[- ]${MONTH}|${MONTH}[- ]\d{1,2})(?![\d:])`,
  'i',
);
const USUAL_STARTS: [RegExp, number][] = [
  [/night|third|ليل|ثالث|تالت|سهر/, 0],
  [/evening|afternoon|second|مساي|مساء|ثاني|تاني/, 16 * 60],
];

export function readShiftText(cell: string): ShiftReading | 'badShift' | 'shiftIsDate' {
  const text = latinDigits(cell);
  // Excel turns "8-4" into the 8th of April or the 4th of August, and which is not recorded.
  if (DATE.test(text)) return 'shiftIsDate';
  const start = START_ONLY.exec(text);
  if (start) {
    const [startMin] = minutesOf(start.slice(1), false);
    return startMin === undefined ? 'badShift' : eightHoursFrom(startMin, null);
  }
  const range = RANGE.exec(text);
  if (!range) {
    if (!/\p{L}|^\d$/u.test(text) || /\d:\d/.test(text)) return 'badShift';
    const usual = USUAL_STARTS.find(([words]) => words.test(fold(text)));
    return eightHoursFrom(usual?.[1] ?? 8 * 60, cell);
  }
  const readings = readRange(range.slice(1, 4), range.slice(4, 7));
  const name = text.replace(RANGE, '').replace(/^[\s():,-]+|[\s():,-]+$/g, '');
  return readings.length > 0 ? { name: name || null, readings, guessed: false } : 'badShift';
}

function readRange(from: string[], to: string[]): ShiftHours[] {
  const isFullClock = [from, to].some(([hour]) => Number(hour) > 12 || Number(hour) === 0);
  const isPadded = from[0].length === 2 && from[1] !== undefined && to[0].length === 2;
  const pairs = minutesOf(from, isFullClock).flatMap((startMin) =>
    minutesOf(to, isFullClock).map((endMin) => ({ startMin, endMin })),
  );
  const lengthOf = (pair: (typeof pairs)[number]): number =>
    (pair.endMin - pair.startMin + minutesPerDay) % minutesPerDay;
  const written = pairs.find(
    ({ startMin, endMin }) => startMin < NOON_MIN + 60 && startMin >= 60 && endMin < NOON_MIN + 60,
  );
  // "07:00-12:00" means what it says; "09:00-05:00" would last 20 hours, so it does not.
  if (isPadded && from[0].startsWith('0') && written && lengthOf(written) > 0) {
    if (lengthOf(written) <= NOON_MIN) return [hours(written.startMin, written.endMin)];
  }
  const longestMin = pairs.length === 1 ? minutesPerDay : NOON_MIN;
  return pairs
    .filter((pair) => lengthOf(pair) > 0 && lengthOf(pair) <= longestMin)
    .map(({ startMin, endMin }) => hours(startMin, endMin));
}

/** One time, or both that a twelve-hour clock allows, the daytime one first. */
function minutesOf([hourText, minuteText, meridiem]: string[], isFullClock: boolean): number[] {
  const hour = Number(hourText);
  const minute = Number(minuteText ?? 0);
  if (hour > 24 || minute > 59) return [];
  if (hour > 12 || hour === 0 || (isFullClock && !meridiem)) return [(hour % 24) * 60 + minute];
  const morningMin = (hour % 12) * 60 + minute;
  if (meridiem) return [/^[aص]/i.test(meridiem) ? morningMin : morningMin + NOON_MIN];
  const both = [morningMin, morningMin + NOON_MIN];
  return hour % 12 < 6 && !hourText.startsWith('0') ? both.reverse() : both;
}

function eightHoursFrom(startMin: number, name: string | null): ShiftReading {
  return { name, readings: [hours(startMin, startMin + 8 * 60)], guessed: true };
}

function hours(startMin: number, endMin: number): ShiftHours {
  return { startTime: minuteToClock(startMin), endTime: minuteToClock(endMin) };
}
