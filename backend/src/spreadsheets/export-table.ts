import type { FileReply } from '@fleet/contracts';
import { unparse } from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

export type TableCell = string | number | null;

export interface TableExport {
  /** The file's name, without its ending. */
  name: string;
  format: 'csv' | 'xlsx';
  header: string[];
  rows: TableCell[][];
  rightToLeft?: boolean;
}

/** Without it, Excel reads UTF-8 as Windows-1256. */
const byteOrderMark = '\uFEFF';

/** Papa Parse's own pattern misses a formula that spans lines. */
const startsFormula = /^[=+\-@\t\r]/;

function toCsv({ header, rows }: TableExport): Uint8Array {
  return Buffer.from(byteOrderMark + unparse([header, ...rows], { escapeFormulae: startsFormula }));
}

/** A cell of an .xlsx file carries its type, so text is never read as a formula. */
function toXlsx({ header, rows, rightToLeft }: TableExport): Promise<Uint8Array> {
  const columns = header.map((title, column) => {
    const longest = rows.reduce(
      (most, row) => Math.max(most, String(row[column] ?? '').length),
      title.length,
    );
    return { width: Math.min(50, longest + 2) };
  });
  const titles = header.map((value) => ({ value, fontWeight: 'bold' as const }));
  return writeExcelFile([titles, ...rows], { columns, rightToLeft, stickyRowsCount: 1 }).toBuffer();
}

/** A table as a download that opens correctly in Arabic Excel, where users' text stays text. */
export async function exportTable(table: TableExport): Promise<FileReply> {
  const fileName = `${table.name}.${table.format}`;
  return table.format === 'csv'
    ? { fileName, bytes: toCsv(table), contentType: 'text/csv; charset=utf-8' }
    : {
        fileName,
        bytes: await toXlsx(table),
        contentType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
      };
}
