import { open, type FileHandle } from 'node:fs/promises';
import { basename } from 'node:path';
import { inflateSync } from 'node:zlib';
import { PrimitivesParser } from 'osm-pbf-parser';
import { file as messages } from 'osm-pbf-parser/lib/parsers.js';
import { CityDataError } from '../errors';
import type { OsmElement } from './elements';

/** Both limits are the PBF format's own. */
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_BLOCK_BYTES = 32 * 1024 * 1024;

interface Frame {
  type: string;
  start: number;
  bytes: number;
}

async function readBytes(handle: FileHandle, start: number, bytes: number): Promise<Buffer> {
  const { buffer } = await handle.read(Buffer.alloc(bytes), 0, bytes, start);
  return buffer;
}

/**
 * The parser's own stream drops an unfinished last block without a word. Listing the blocks first
 * finds a cut-off download at once, before any work is done on it.
 */
async function listFrames(handle: FileHandle, size: number, name: string): Promise<Frame[]> {
  const frames: Frame[] = [];
  const requireBytes = (end: number): void => {
    if (end <= size) return;
    throw new CityDataError('truncatedFile', `${name} is cut short. Download it again.`);
  };
  let position = 0;
  do {
    requireBytes(position + 4);
    const headerBytes = (await readBytes(handle, position, 4)).readUInt32BE();
    if (headerBytes > MAX_HEADER_BYTES) throw new Error('a block header is too long');
    const start = position + 4 + headerBytes;
    requireBytes(start);
    const header = messages.BlobHeader.decode(await readBytes(handle, position + 4, headerBytes));
    if (!(header.datasize > 0 && header.datasize <= MAX_BLOCK_BYTES)) {
      throw new Error('a block has an impossible size');
    }
    position = start + header.datasize;
    requireBytes(position);
    frames.push({ type: header.type, start, bytes: header.datasize });
  } while (position < size);
  if (frames[0].type !== 'OSMHeader') throw new Error('it has no OpenStreetMap header');
  return frames;
}

function inflateBlock(bytes: Buffer): Buffer {
  const { raw, zlib_data: deflated } = messages.Blob.decode(bytes);
  if (deflated) return inflateSync(deflated, { maxOutputLength: MAX_BLOCK_BYTES });
  if (raw) return raw;
  throw new Error('only zlib compression is supported');
}

/** A file's elements, one block at a time, with the share of the file read so far. */
export async function* readBlocks(
  file: string,
): AsyncGenerator<{ elements: OsmElement[]; share: number }> {
  const name = basename(file);
  let handle: FileHandle | undefined;
  try {
    handle = await open(file);
    const { size } = await handle.stat();
    const parser = new PrimitivesParser();
    for (const { type, start, bytes } of await listFrames(handle, size, name)) {
      parser.write({ type, data: inflateBlock(await readBytes(handle, start, bytes)) });
      yield { elements: parser.read() ?? [], share: (start + bytes) / size };
    }
  } catch (cause) {
    if (cause instanceof CityDataError) throw cause;
    const message = `${name} cannot be read as an .osm.pbf file: ${(cause as Error).message}.`;
    throw new CityDataError('unreadableFile', message, { cause });
  } finally {
    await handle?.close();
  }
}
