import Flatbush from 'flatbush';

export type Box = [west: number, south: number, east: number, north: number];

export const boxAround = ({ x, y }: { x: number; y: number }, radiusM: number): Box => [
  x - radiusM,
  y - radiusM,
  x + radiusM,
  y + radiusM,
];

/** The box of the points from `start` up to `end`. */
export function boxOf(x: Float32Array, y: Float32Array, start: number, end: number): Box {
  const box: Box = [x[start], y[start], x[start], y[start]];
  for (let point = start + 1; point < end; point++) {
    box[0] = Math.min(box[0], x[point]);
    box[1] = Math.min(box[1], y[point]);
    box[2] = Math.max(box[2], x[point]);
    box[3] = Math.max(box[3], y[point]);
  }
  return box;
}

/** A spatial index as bytes for a pack. Flatbush cannot be empty, so no items give no bytes. */
export function buildBoxIndex(count: number, boxAt: (item: number) => Box): Uint8Array {
  if (count === 0) return new Uint8Array(0);
  const index = new Flatbush(count, 16, Float32Array);
  for (let item = 0; item < count; item++) index.add(...boxAt(item));
  index.finish();
  return new Uint8Array(index.data);
}

export class BoxIndex {
  private readonly index: Flatbush | null;

  constructor(bytes: Uint8Array) {
    this.index = bytes.length > 0 ? Flatbush.from(bytes.buffer, bytes.byteOffset) : null;
  }

  search(box: Box, accept?: (item: number) => boolean): number[] {
    return this.index?.search(box[0], box[1], box[2], box[3], accept) ?? [];
  }
}
