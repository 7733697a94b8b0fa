declare module 'osm-pbf-parser' {
  import type { Transform } from 'node:stream';

  /** Takes `{ type, data }` for an inflated block, and gives an array of its elements. */
  export class PrimitivesParser extends Transform {}
}

declare module 'osm-pbf-parser/lib/parsers.js' {
  interface Message<Fields> {
    decode(bytes: Buffer): Fields;
    encode(fields: Fields): Buffer;
  }

  export const osm: { HeaderBlock: Message<object>; PrimitiveBlock: Message<object> };

  export const file: {
    BlobHeader: Message<{ type: string; datasize: number }>;
    Blob: Message<{ raw?: Buffer | null; zlib_data?: Buffer | null }>;
  };
}
