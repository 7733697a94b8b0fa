import type { RosterField } from '@fleet/contracts';
import { fold } from './fold';

export const HEADER_WITHIN_ROWS = 30;

/** Within a field, the earlier heading wins when a file has two of them. */
const HEADINGS: Record<Exclude<RosterField, 'ignore'>, string> = {
  staffNo:
    'staff no|staff number|staff id|employee no|employee number|employee id|employee code|emp no|emp id|student id|student no|badge|رقم الموظف|كود الموظف|الرقم الوظيفي|رقم الطالب|كود الطالب|رقم القيد|الكود|id|code',
  name: 'name|full name|employee name|staff name|student name|pupil name|الاسم|الاسم بالكامل|الاسم الكامل|الاسم الرباعي|الاسم الثلاثي|اسم الموظف|اسم العامل|اسم الطالب|اسم التلميذ|employee|student|pupil|الموظف|الطالب',
  phone:
    'guardian phone|parent phone|parent mobile|هاتف ولي الأمر|موبايل ولي الأمر|تليفون ولي الأمر|رقم ولي الأمر|mobile|mobile no|mobile number|mobile phone|الموبايل|رقم الموبايل|المحمول|رقم المحمول|phone|phone no|phone number|telephone|tel|cell|الهاتف|رقم الهاتف|التليفون|رقم التليفون|الجوال',
  email: 'email|email address|mail|البريد الإلكتروني|البريد|الإيميل',
  address:
    'home address|address|residence|home|عنوان السكن|عنوان المنزل|العنوان|العنوان بالتفصيل|محل الإقامة|السكن',
  shift:
    'shift|shift name|shift time|shift hours|working hours|work hours|hours|الوردية|الشيفت|الشفت|مواعيد العمل|ساعات العمل|المواعيد|الدوام|الفترة|shift start|start time|start|from|بداية الوردية|الحضور|من',
  shiftEnd: 'shift end|end time|end|to|نهاية الوردية|الانصراف|إلى',
  lat: 'lat|latitude|خط العرض|دائرة العرض',
  lng: 'lng|lon|long|longitude|خط الطول',
  pin: 'pin|coordinates|lat lng|gps|map link|الإحداثيات|اللوكيشن',
};

/** Columns that hold a piece of a field, and are joined to it. */
const PARTS = {
  name: 'first name|middle name|last name|surname|family name|الاسم الأول|اسم الأب|اسم العائلة',
  address:
    'building|house no|street|district|area|neighbourhood|neighborhood|رقم العمارة|رقم المنزل|الشارع|الحي|المنطقة',
};

/** "Phone (optional)" and "الموبايل*" are still the phone. */
const headingKey = (heading: string): string =>
  fold(heading.replace(/\([^()]*\)/g, '')).replace(/ال/g, '');

function indexOfHeadings(lists: Record<string, string>): Map<string, [RosterField, number]> {
  return new Map(
    Object.entries(lists).flatMap(([field, list]) =>
      list.split('|').map((heading, rank) => [headingKey(heading), [field as RosterField, rank]]),
    ),
  );
}

const wholes = indexOfHeadings(HEADINGS);
const parts = indexOfHeadings(PARTS);

/** A heading in two languages ("Name / الاسم") is known by either half. */
function lookUp(index: typeof wholes, heading: string): [RosterField, number] | undefined {
  if (heading.length > 80) return undefined;
  return [heading, ...heading.split(/[/|]| - /)]
    .map((text) => index.get(headingKey(text)))
    .find(Boolean);
}

/** What each column holds, going by its heading. */
export function guessFields(headings: string[]): RosterField[] {
  const best = new Map<RosterField, { column: number; rank: number }>();
  headings.forEach((heading, column) => {
    const [field, rank] = lookUp(wholes, heading) ?? ['ignore', 0];
    if (rank < (best.get(field)?.rank ?? Infinity)) best.set(field, { column, rank });
  });
  const fields = headings.map((heading): RosterField => {
    const [field] = lookUp(parts, heading) ?? ['ignore'];
    return field === 'name' && best.has('name') ? 'ignore' : field;
  });
  for (const [field, { column }] of best) if (field !== 'ignore') fields[column] = field;
  return fields;
}

/** The first row with the most known headings; failing that, the first of the widest. */
export function findHeader(rows: { cells: string[] }[]): { index: number; score: number } {
  const scores = rows.slice(0, HEADER_WITHIN_ROWS).map(({ cells }) => {
    const known = guessFields(cells.slice(0, 200)).filter((field) => field !== 'ignore').length;
    return known > 0 ? known : Math.min(cells.filter(Boolean).length, 999) / 1000;
  });
  const score = Math.max(0, ...scores);
  return { index: Math.max(0, scores.indexOf(score)), score };
}
