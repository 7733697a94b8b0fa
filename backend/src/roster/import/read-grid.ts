import { ROSTER_MAX_BYTES, ROSTER_MAX_COLUMNS, ROSTER_MAX_ROWS } from '@fleet/contracts';
import { decode } from 'iconv-lite';
import { detect } from 'jschardet';
import Papa from 'papaparse';
import { findHeader, HEADER_WITHIN_ROWS } from './columns';
import { tidy } from './fold';
import { readWorkbook } from './read-workbook';
import { ApiError } from '../../common/api-error';

export interface GridRow {
  /** As the spreadsheet numbers it, from 1. */
  row: number;
  cells: string[];
}

/** A file's table, without its title and empty rows. */
export interface Grid {
  headings: string[];
  rows: GridRow[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const ENCODINGS = [
  'utf-8',
  'utf-8-sig',
  'utf-16',
  'utf-16-le',
  'utf-16-be',
  'windows-1256',
  'windows-1252',
];

/** Reads CSV or .xlsx bytes. Of several sheets or delimiters, the best header row decides. */
export async function readGrid(bytes: Buffer): Promise<Grid> {
  if (bytes.length > ROSTER_MAX_BYTES) throw new ApiError('rosterTooLarge');
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const table = isZip
    ? bestOf((await readWorkbook(bytes)).map(filledRows), (rows) => rows)
    : readCsv(bytes);
  const { index } = findHeader(table);
  const rows = table.slice(index + 1);
  if (rows.length === 0) throw new ApiError('rosterEmpty');
  if (rows.length > ROSTER_MAX_ROWS) throw new ApiError('rosterTooManyRows');
  if (table.some(({ cells }) => cells.length > ROSTER_MAX_COLUMNS)) {
    throw new ApiError('rosterTooManyColumns');
  }
  return { headings: table[index].cells, rows };
}

function readCsv(bytes: Buffer): GridRow[] {
  const { encoding } = detect(bytes, { detectEncodings: ENCODINGS });
  if (!encoding) throw new ApiError(bytes.length ? 'rosterUnreadable' : 'rosterEmpty');
  // The decoder takes plain UTF-16 to mean little-endian, whatever the byte-order mark says.
  const name = bytes[0] === 0xfe && bytes[1] === 0xff ? 'utf-16be' : encoding.replace(/-sig$/i, '');
  const text = decode(bytes, name).replace(/\r\n?/g, '\n');
  // Papa's own guess is misled by title rows, and by the commas inside addresses.
  const opening = text.trimStart().slice(0, 64 * 1024);
  const delimiter = bestOf(DELIMITERS, (delimiter) =>
    filledRows(Papa.parse<string[]>(opening, { delimiter }).data.slice(0, 200)),
  );
  return parseCsv(text, delimiter);
}

function parseCsv(text: string, delimiter: string): GridRow[] {
  const rows: GridRow[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step: ({ data, errors }) => {
      row += 1;
      // An open quote swallows the rows after it, who would then look like leavers.
      if (errors.length > 0 && data.some((cell) => cell.includes('\n'))) {
        throw new ApiError('rosterOpenQuote', { row });
      }
      const cells = tidyCells(data);
      if (cells.length > 0) rows.push({ row, cells });
      if (rows.length > ROSTER_MAX_ROWS + HEADER_WITHIN_ROWS) {
        throw new ApiError('rosterTooManyRows');
      }
    },
  });
  return rows;
}

function filledRows(table: string[][]): GridRow[] {
  return table
    .map((cells, index) => ({ row: index + 1, cells: tidyCells(cells) }))
    .filter(({ cells }) => cells.length > 0);
}

function tidyCells(cells: string[]): string[] {
  // ="010…" and '010… are how spreadsheets are told to keep a value as text.
  const tidied = cells.map((cell) => tidy(cell).replace(/^="(.*)"$|^'(?=[\d+=@-])/, '$1'));
  while (tidied.at(-1) === '') tidied.pop();
  return tidied;
}

function bestOf<T>(choices: T[], rowsOf: (choice: T) => GridRow[]): T {
  const scores = choices.map((choice) => findHeader(rowsOf(choice)).score);
  return choices[scores.indexOf(Math.max(...scores))];
}
