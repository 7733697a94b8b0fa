import { boxOf } from '../box-index';
import type { LatLng } from '../city';
import type { Terrain } from '../network/terrain';
import { TileSource, tileKey, tileZooms, type DrawnTiles } from './tile-source';

/** Up to here a tile can hold so many roads that drawing it would hold up the server. */
const LAST_DRAWN_ZOOM = 13;

export function tileAt({ lat, lng }: LatLng, z: number): [x: number, y: number] {
  const south = 0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI);
  return [Math.floor((lng / 360 + 0.5) * 2 ** z), Math.floor(south * 2 ** z)];
}

/** Draws the wide tiles over the roads once, for the pack. */
export function drawWideTiles(terrain: Terrain): DrawnTiles {
  const { plane, streets } = terrain;
  const [west, south, east, north] = boxOf(
    streets.arrays.x,
    streets.arrays.y,
    0,
    streets.arrays.x.length,
  );
  const source = new TileSource(terrain);
  const drawn: DrawnTiles = {};
  for (let z: number = tileZooms.min; z <= LAST_DRAWN_ZOOM; z++) {
    const [left, top] = tileAt(plane.unproject(west, north), z);
    const [right, bottom] = tileAt(plane.unproject(east, south), z);
    for (let x = left; x <= right; x++) {
      for (let y = top; y <= bottom; y++) {
        const bytes = source.tile(z, x, y);
        if (bytes) drawn[tileKey(z, x, y)] = bytes;
      }
    }
  }
  return drawn;
}
