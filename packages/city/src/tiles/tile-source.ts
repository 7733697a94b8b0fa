import GeoJSONVT from 'geojson-vt';
import { LRUCache } from 'lru-cache';
import { fromGeojsonVt } from 'vt-pbf';
import type { Box } from '../box-index';
import type { Terrain } from '../network/terrain';
import { listFeatures } from './tile-features';

export const tileZooms = { min: 6, max: 14 } as const;
const EXTENT = 4096;
const BUFFER = 64;
const CACHE_BYTES = 48 * 1024 * 1024;
/** Counted for each entry, so that empty tiles cannot fill memory. */
const ENTRY_BYTES = 256;

export const tileKey = (z: number, x: number, y: number): string => `${z}/${x}/${y}`;

/** Tiles that were drawn ahead of time, by `tileKey`. */
export type DrawnTiles = Record<string, Uint8Array>;

/**
 * Cuts tiles on demand from the routing data. Giving geojson-vt all of Cairo at once would hold
 * every street as objects, so it gets only what one tile shows.
 */
export class TileSource {
  private readonly cache = new LRUCache<string, Uint8Array>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + ENTRY_BYTES,
  });

  constructor(
    private readonly terrain: Terrain,
    private readonly drawn: DrawnTiles = {},
  ) {}

  tile(z: number, x: number, y: number): Uint8Array | null {
    const isOnGrid = [x, y].every((at) => Number.isInteger(at) && at >= 0 && at < 2 ** z);
    if (!isOnGrid || !Number.isInteger(z) || z < tileZooms.min || z > tileZooms.max) return null;
    const key = tileKey(z, x, y);
    if (key in this.drawn) return this.drawn[key].slice();
    const bytes = this.cache.get(key) ?? this.draw(z, x, y);
    this.cache.set(key, bytes);
    return bytes.length > 0 ? bytes : null;
  }

  private draw(z: number, x: number, y: number): Uint8Array {
    const options = { maxZoom: tileZooms.max, indexMaxZoom: 0, extent: EXTENT, buffer: BUFFER };
    const layers = Object.entries(listFeatures(this.terrain, this.boxOf(z, x, y), z)).flatMap(
      ([name, features]) => {
        const tile = new GeoJSONVT({ type: 'FeatureCollection', features }, options).getTile(
          z,
          x,
          y,
        );
        return tile?.features.length ? [[name, tile]] : [];
      },
    );
    // The copy lets go of the encoder's larger buffer.
    return fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: EXTENT }).slice();
  }

  private boxOf(z: number, x: number, y: number): Box {
    const { plane } = this.terrain;
    const margin = BUFFER / EXTENT;
    const east = (column: number): number => plane.x((column / 2 ** z) * 360 - 180);
    const north = (row: number): number =>
      plane.y((Math.atan(Math.sinh(Math.PI * (1 - (2 * row) / 2 ** z))) * 180) / Math.PI);
    return [east(x - margin), north(y + 1 + margin), east(x + 1 + margin), north(y - margin)];
  }
}
