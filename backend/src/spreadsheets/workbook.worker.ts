import writeExcelFile from 'write-excel-file/node';

export type TableCell = string | number | null;

export interface Table {
  header: string[];
  rows: TableCell[][];
  rightToLeft?: boolean;
}

/** A cell of an .xlsx file carries its type, so text is never read as a formula. */
export function writeWorkbook({ header, rows, rightToLeft }: Table): Promise<Uint8Array> {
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
