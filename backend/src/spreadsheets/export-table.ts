import path from 'node:path';
import type { FileReply } from '@fleet/contracts';
import { unparse } from 'papaparse';
import Piscina from 'piscina';
import { installRoot } from '../common/install-root';
import type { Table } from './workbook.worker';

export type { TableCell } from './workbook.worker';

export interface TableExport extends Table {
  /** The file's name, without its ending. */
  name: string;
  format: 'csv' | 'xlsx';
}

/** Without it, Excel reads UTF-8 as Windows-1256. */
const byteOrderMark = '\uFEFF';

/** Papa Parse's own pattern misses a formula that spans lines. */
const startsFormula = /^[=+\-@\t\r]/;

function toCsv({ header, rows }: TableExport): Uint8Array {
  return Buffer.from(byteOrderMark + unparse([header, ...rows], { escapeFormulae: startsFormula }));
}

let workbookWriter: Piscina<Table, Uint8Array> | undefined;

/** On a thread, since a large workbook would hold up every bus's position for a second. */
function toXlsx(table: Table): Promise<Uint8Array> {
  workbookWriter ??= new Piscina({
    filename: path.join(installRoot, 'backend/dist/spreadsheets/workbook.worker.js'),
    name: 'writeWorkbook',
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10_000,
  });
  return workbookWriter.run(table);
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
