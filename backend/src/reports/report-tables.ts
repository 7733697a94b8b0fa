import {
  type Language,
  type LineFigures,
  type Names,
  type RiderIncident,
  cairoClock,
} from '@fleet/contracts';
import type { TableCell, TableExport } from '../spreadsheets/export-table';
import { type TripFacts, chargeOf } from './figures';

type Table = Pick<TableExport, 'header' | 'rows'>;
type Column<Row> = [en: string, ar: string, cell: (row: Row) => TableCell | Names];

const words = {
  toSite: { en: 'Way in', ar: 'ذهاب' },
  toHome: { en: 'Way home', ar: 'عودة' },
  run: { en: 'Run', ar: 'تمت' },
  cutShort: { en: 'Cut short', ar: 'لم تكتمل' },
  cancelled: { en: 'Cancelled', ar: 'أُلغيت' },
  notRun: { en: 'Not run', ar: 'لم تُنفَّذ' },
  upcoming: { en: 'To come', ar: 'قادمة' },
  extra: { en: 'Extra', ar: 'إضافية' },
  planned: { en: 'Planned', ar: 'مخططة' },
  late: { en: 'The bus was late', ar: 'تأخرت المركبة' },
  noBus: { en: 'The bus did not run', ar: 'لم تعمل المركبة' },
  noShow: { en: 'No show', ar: 'لم يحضر' },
  total: { en: 'Total', ar: 'الإجمالي' },
};

const pounds = (piastres: number | null): number | null => piastres && piastres / 100;
const minutes = (seconds: number | null): number | null => seconds && Math.round(seconds / 60);
const percent = (share: number | null): number | null => share && Math.round(share * 100);

function tabulate<Row>(columns: Column<Row>[], rows: Row[], language: Language): Table {
  const inLanguage = (cell: TableCell | Names): TableCell =>
    cell !== null && typeof cell === 'object' ? cell[language] : cell;
  return {
    header: columns.map(([en, ar]) => inLanguage({ en, ar }) as string),
    rows: rows.map((row) => columns.map(([, , cell]) => inLanguage(cell(row)))),
  };
}

type StatementRow = Omit<LineFigures, 'lineId' | 'seats' | 'suggestsReplan'>;

const counts = ['planned', 'extra', 'run', 'cutShort', 'cancelled', 'notRun', 'upcoming'] as const;

export function statementTable(
  lines: StatementRow[],
  total: Omit<StatementRow, 'name' | 'companyName' | 'partnerName' | 'ratePiastres'>,
  language: Language,
): Table {
  const totalRow = {
    ...total,
    name: words.total[language],
    companyName: null,
    partnerName: null,
    ratePiastres: null,
  };
  return tabulate<StatementRow>(
    [
      ['Line', 'الخط', (line) => line.name],
      ['Company', 'الجهة', (line) => line.companyName],
      ['Partner', 'الشريك', (line) => line.partnerName],
      ...counts.map((key): Column<StatementRow> => [
        words[key].en,
        words[key].ar,
        (line) => line[key],
      ]),
      ['Rate (EGP)', 'السعر (ج.م)', (line) => pounds(line.ratePiastres)],
      ['Amount (EGP)', 'المبلغ (ج.م)', (line) => pounds(line.amountPiastres)],
      ['On time (%)', 'في الموعد (%)', (line) => percent(line.punctuality)],
      ['Occupancy (%)', 'الإشغال (%)', (line) => percent(line.occupancy)],
      ['No-shows', 'الغياب', (line) => line.noShows],
    ],
    [...lines, totalRow],
    language,
  );
}

export function tripsTable(
  trips: (TripFacts & { plate: string | null; driverName: string | null })[],
  language: Language,
): Table {
  return tabulate(
    [
      ['Date', 'التاريخ', (trip) => trip.date],
      ['Time', 'الوقت', (trip) => cairoClock(trip.plannedStartAt)],
      ['Line', 'الخط', (trip) => trip.name],
      ['Direction', 'الاتجاه', (trip) => words[trip.direction]],
      ['Kind', 'النوع', (trip) => (trip.extra ? words.extra : words.planned)],
      ['Outcome', 'النتيجة', (trip) => words[trip.outcome]],
      ['Plate', 'اللوحة', (trip) => trip.plate],
      ['Driver', 'السائق', (trip) => trip.driverName],
      ['Minutes late', 'دقائق التأخير', (trip) => minutes(trip.lateS)],
      ['Boarded', 'الركاب', (trip) => trip.boarded],
      ['No-shows', 'الغياب', (trip) => trip.noShows],
      ['Amount (EGP)', 'المبلغ (ج.م)', (trip) => pounds(chargeOf(trip))],
    ],
    trips,
    language,
  );
}

export function incidentsTable(incidents: RiderIncident[], language: Language): Table {
  return tabulate(
    [
      ['Date', 'التاريخ', (row) => row.date],
      ['Name', 'الاسم', (row) => row.name],
      ['Staff number', 'الرقم الوظيفي', (row) => row.staffNumber],
      ['Line', 'الخط', (row) => row.lineName],
      ['Planned time', 'الموعد المخطط', (row) => cairoClock(row.plannedAt)],
      ['What happened', 'ما حدث', (row) => words[row.cause]],
      ['Minutes late', 'دقائق التأخير', (row) => minutes(row.lateS)],
    ],
    incidents,
    language,
  );
}
