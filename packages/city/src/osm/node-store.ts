import { Column } from '../column';

/** The nodes near the city. Ids arrive in rising order, so a binary search stands in for a map. */
export class NodeStore {
  readonly lngE7 = new Column(Int32Array);
  readonly latE7 = new Column(Int32Array);
  private readonly ids = new Column(Float64Array);

  add(id: number, lng: number, lat: number): number {
    this.ids.push(id);
    this.lngE7.push(Math.round(lng * 1e7));
    this.latE7.push(Math.round(lat * 1e7));
    return this.ids.length - 1;
  }

  /** The node's index, or -1 if it was clipped away. */
  find(id: number): number {
    const { values, length } = this.ids;
    let low = 0;
    let high = length - 1;
    while (low <= high) {
      const middle = (low + high) >>> 1;
      if (values[middle] === id) return middle;
      if (values[middle] < id) low = middle + 1;
      else high = middle - 1;
    }
    return -1;
  }

  lng(node: number): number {
    return this.lngE7.values[node] / 1e7;
  }

  lat(node: number): number {
    return this.latE7.values[node] / 1e7;
  }

  coordinates(nodes: number[]): number[] {
    const line: number[] = [];
    for (const node of nodes) line.push(this.lng(node), this.lat(node));
    return line;
  }
}
