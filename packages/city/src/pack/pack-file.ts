import { randomUUID } from 'node:crypto';
import { closeSync, existsSync, fstatSync, openSync, readSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { CityName } from '../city';

export const packPath = (packDir: string, city: CityName): string => join(packDir, `${city}.pack`);

/** Reads straight into shared memory. Null if there is no such file. */
export function readPackFile(path: string): SharedArrayBuffer | null {
  if (!existsSync(path)) return null;
  const file = openSync(path, 'r');
  try {
    const bytes = new Uint8Array(new SharedArrayBuffer(fstatSync(file).size));
    for (let done = 0, read = 1; read > 0 && done < bytes.length; done += read) {
      read = readSync(file, bytes, done, bytes.length - done, done);
    }
    return bytes.buffer;
  } finally {
    closeSync(file);
  }
}

/** The old pack stays in place until the new one is wholly on disk. */
export async function writePackFile(path: string, buffer: SharedArrayBuffer): Promise<void> {
  const draft = `${path}.${randomUUID()}.tmp`;
  try {
    await writeFile(draft, new Uint8Array(buffer), { flush: true });
    await rename(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}
