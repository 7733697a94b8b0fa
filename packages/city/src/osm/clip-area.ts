import booleanPointInPolygon from '@turf/boolean-point-in-polygon';
import type { LatLng } from '../city';

/** About 1.1 km. */
const CELL_DEG = 0.01;
/** Roads just outside the service area are kept, since the best route may use them. */
const MARGIN_CELLS = 5;
/** Rivers and districts reach further out than the roads, and need their nodes to keep their shape. */
const NODE_MARGIN_CELLS = 25;

/** The service area and its margin as a grid, so that testing a point is one look-up. */
export class ClipArea {
  private readonly west: number;
  private readonly south: number;
  private readonly columns: number;
  private readonly rows: number;
  private readonly cells: Uint8Array;

  constructor(polygon: readonly LatLng[]) {
    const lngs = polygon.map(({ lng }) => lng);
    const lats = polygon.map(({ lat }) => lat);
    this.west = Math.min(...lngs) - NODE_MARGIN_CELLS * CELL_DEG;
    this.south = Math.min(...lats) - NODE_MARGIN_CELLS * CELL_DEG;
    this.columns = Math.ceil((Math.max(...lngs) - this.west) / CELL_DEG) + NODE_MARGIN_CELLS;
    this.rows = Math.ceil((Math.max(...lats) - this.south) / CELL_DEG) + NODE_MARGIN_CELLS;
    this.cells = new Uint8Array(this.columns * this.rows);

    const coordinates = [[...polygon, polygon[0]].map(({ lng, lat }) => [lng, lat])];
    for (let cell = 0; cell < this.cells.length; cell++) {
      const lng = this.west + ((cell % this.columns) + 0.5) * CELL_DEG;
      const lat = this.south + (Math.floor(cell / this.columns) + 0.5) * CELL_DEG;
      if (booleanPointInPolygon([lng, lat], { type: 'Polygon', coordinates })) this.spread(cell);
    }
    for (const { lng, lat } of polygon) this.spread(this.cellAt(lng, lat));
  }

  get north(): number {
    return this.south + this.rows * CELL_DEG;
  }

  contains(lng: number, lat: number): boolean {
    return this.cells[this.cellAt(lng, lat)] === 1;
  }

  isNear(lng: number, lat: number): boolean {
    return this.cellAt(lng, lat) >= 0;
  }

  private cellAt(lng: number, lat: number): number {
    const column = Math.floor((lng - this.west) / CELL_DEG);
    const row = Math.floor((lat - this.south) / CELL_DEG);
    const isOnGrid = column >= 0 && column < this.columns && row >= 0 && row < this.rows;
    return isOnGrid ? row * this.columns + column : -1;
  }

  private spread(cell: number): void {
    for (let row = -MARGIN_CELLS; row <= MARGIN_CELLS; row++) {
      const middle = cell + row * this.columns;
      this.cells.fill(1, middle - MARGIN_CELLS, middle + MARGIN_CELLS + 1);
    }
  }
}
