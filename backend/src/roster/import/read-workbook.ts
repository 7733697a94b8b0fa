import { ROSTER_MAX_COLUMNS, ROSTER_MAX_ROWS } from '@fleet/contracts';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { ApiError } from '../../common/api-error';

const MAX_UNPACKED_BYTES = 50 * 1024 * 1024;
const MAX_PARTS = 200;
/** Deflate packs at most about 1,000 to 1, so one chunk overshoots the limit by 16 MB at worst. */
const CHUNK_BYTES = 16 * 1024;
const SHEET_ROWS = 1_048_576;

/** Every sheet's cells, as text. */
export async function readWorkbook(bytes: Buffer): Promise<string[][][]> {
  try {
    const parts = unpackWithinLimit(bytes);
    refuseFarCells(parts);
    // The library reads what was measured, not the archive's own word for its sizes.
    const sheets = await readXlsxFile(Buffer.from(zipSync(parts, { level: 0 })));
    if (sheets.length === 0) throw new ApiError('rosterEmpty');
    return sheets.map(({ data }) => data.map((cells) => cells.map(cellText)));
  } catch (error) {
    throw error instanceof ApiError ? error : new ApiError('rosterUnreadable');
  }
}

function unpackWithinLimit(bytes: Buffer): Record<string, Buffer> {
  const chunks = new Map<string, Uint8Array[]>();
  let unpackedBytes = 0;
  const unzip = new Unzip((file) => {
    if (!/\.(xml|rels)$/.test(file.name)) return;
    const received: Uint8Array[] = [];
    chunks.set(file.name, received);
    file.ondata = (error, chunk) => {
      if (error) throw error;
      unpackedBytes += chunk.length;
      received.push(chunk);
    };
    file.start();
  });
  unzip.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
    unzip.push(bytes.subarray(at, at + CHUNK_BYTES), at + CHUNK_BYTES >= bytes.length);
    if (unpackedBytes > MAX_UNPACKED_BYTES || chunks.size > MAX_PARTS) {
      throw new ApiError('rosterUnpacksTooLarge');
    }
  }
  return Object.fromEntries([...chunks].map(([name, parts]) => [name, Buffer.concat(parts)]));
}

/** The library pads each sheet to a full rectangle, so one far cell would take gigabytes. */
function refuseFarCells(parts: Record<string, Buffer>): void {
  let paddedCells = 0;
  let paddedRows = 0;
  for (const part of Object.values(parts)) {
    let lastRow = 0;
    let lastFilledRow = 0;
    let lastColumn = 0;
    for (const [tag] of part.toString('latin1').matchAll(/<(?:\w{1,20}:)?(?:c|row)\s[^<>]*>/g)) {
      const [, letters = '', digits = '0'] = /\sr\s*=\s*["']([A-Z]*)([^"']*)/.exec(tag) ?? [];
      lastRow = Math.max(lastRow, Number(digits));
      if (!letters || tag.endsWith('/>')) continue;
      lastFilledRow = Math.max(lastFilledRow, Number(digits));
      const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
      lastColumn = Math.max(lastColumn, column);
    }
    paddedRows += lastRow;
    paddedCells += lastFilledRow * lastColumn;
  }
  if (!(paddedRows <= 2 * SHEET_ROWS && paddedCells <= 2 * ROSTER_MAX_ROWS * ROSTER_MAX_COLUMNS)) {
    throw new ApiError('rosterUnpacksTooLarge');
  }
}

function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return String(cell ?? '');
  // Excel keeps a time of day as a moment on its day zero, sometimes a hair short of the minute.
  const iso = new Date(cell.getTime() + 500).toISOString();
  return cell.getUTCFullYear() < 1905 ? iso.slice(11, 16) : iso.slice(0, 10);
}
