import { Column } from '../column';
import type { Boundary, NameData, NamedPlace, NamedStreet } from '../map-data';
import type { Tags } from './elements';
import { readHouseNumber, readName, readPlaceKind } from './name-tags';

/** Gathers what the gazetteer is built from. */
export class NameCollector {
  readonly streets: NamedStreet[] = [];
  readonly boundaries: Boundary[] = [];
  private readonly places: NamedPlace[] = [];
  private readonly number = new Column(Uint16Array);
  private readonly lngE7 = new Column(Int32Array);
  private readonly latE7 = new Column(Int32Array);
  private readonly street = new Column(Int32Array);
  private readonly streetIndexes = new Map<string, number>();

  /** A node, or the middle of an area, which may be a house, a place or both. */
  addPoint(tags: Tags, lng: number, lat: number): void {
    const number = readHouseNumber(tags);
    if (number !== null) {
      this.number.push(number);
      this.lngE7.push(Math.round(lng * 1e7));
      this.latE7.push(Math.round(lat * 1e7));
      this.street.push(this.streetIndex(tags['addr:street']));
    }
    const name = readName(tags);
    const kind = name && readPlaceKind(tags);
    if (name && kind) this.places.push({ name, kind, lat, lng });
  }

  finish(): NameData {
    const { streets, places, boundaries } = this;
    const houses = {
      number: this.number.toArray(),
      lngE7: this.lngE7.toArray(),
      latE7: this.latE7.toArray(),
      street: this.street.toArray(),
      streetNames: [...this.streetIndexes.keys()],
    };
    return { streets, places, boundaries, houses };
  }

  private streetIndex(name: string | undefined): number {
    if (!name) return -1;
    const index = this.streetIndexes.get(name) ?? this.streetIndexes.size;
    this.streetIndexes.set(name, index);
    return index;
  }
}
