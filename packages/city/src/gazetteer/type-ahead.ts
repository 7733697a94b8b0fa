import FlatQueue from 'flatqueue';
import { LRUCache } from 'lru-cache';
import type { Geocoded, LatLng, Place } from '../city';
import type { Atlas } from './atlas';
import { MAX_ADDRESS_LENGTH } from './geocode';
import type { Labels } from './labels';
import { isLatin, searchKey, splitType } from './name-forms';
import { gapM, toSpot } from './plane';
import { bisect, ownerOf } from './section';
import { prefixCost, skeleton, spell } from './spelling';

const MAX_SOUND_ALIKES = 3000;
const REMEMBERED_ENTRIES = 400_000;

function offer(costs: Map<number, number>, entry: number, cost: number): void {
  costs.set(entry, Math.min(cost, costs.get(entry) ?? Infinity));
}

export class TypeAhead {
  private readonly lineStart = [0];
  /** Everyone's first letters are the same few, and they match the most names. */
  private readonly byKey = new LRUCache<string, Map<number, number>>({
    maxSize: REMEMBERED_ENTRIES,
    sizeCalculation: (costs) => costs.size + 20,
    memoMethod: (key) => this.findKey(key),
  });

  constructor(
    private readonly atlas: Atlas,
    private readonly labels: Labels,
    private readonly geocode: (address: string) => Geocoded,
  ) {
    for (const { index } of atlas.text.searchText.matchAll(/\n/g)) this.lineStart.push(index + 1);
  }

  search(text: string, { near, limit = 8 }: { near?: LatLng; limit?: number } = {}): Place[] {
    const { atlas } = this;
    const costs =
      text.length > MAX_ADDRESS_LENGTH ? new Map<number, number>() : this.complete(text, limit);
    const origin = near && toSpot(near.lng, near.lat);
    const queue = new FlatQueue<number>();
    costs.forEach((cost, entry) => {
      const awayKm = origin ? gapM(origin, atlas.centre(entry)) / 1000 : 0;
      queue.push(entry, cost + atlas.arrays.obscurity[entry] + 0.25 * Math.log1p(awayKm));
    });
    const ranked = Array.from(
      { length: Math.min(queue.length, 2 * limit) },
      () => queue.pop() ?? 0,
    ).map((entry) => {
      const match = ['street', 'landmark'].includes(atlas.kind(entry)) ? 'street' : 'area';
      return this.labels.toPlace({ entry, spot: atlas.centre(entry), match });
    });
    // What no single name begins with may be a whole address, or a pasted position.
    const whole = ranked.length === 0 ? this.geocode(text) : null;
    const places = whole ? [...(whole.best ? [whole.best] : []), ...whole.alternatives] : ranked;
    return places
      .filter((place, i) => places.findIndex(({ label }) => label.ar === place.label.ar) === i)
      .slice(0, limit);
  }

  private findKey(key: string): Map<number, number> {
    const { searchText } = this.atlas.text;
    const costs = new Map<number, number>();
    for (let at = searchText.indexOf(key); at >= 0; at = searchText.indexOf(key, at + 1)) {
      const opensName = at === 0 || '|\n'.includes(searchText[at - 1]);
      const endsWord = ' |\n'.includes(searchText.charAt(at + key.length));
      offer(costs, ownerOf(this.lineStart, at), (opensName ? 0 : 0.6) + (endsWord ? 0 : 0.2));
    }
    return costs;
  }

  private complete(text: string, limit: number): Map<number, number> {
    const { skeletons, spellings } = this.atlas.text;
    const key = searchKey(text);
    if (key.trim().length < 2) return new Map();
    const written = this.byKey.memo(key);

    const { words } = splitType(text);
    const spelling = spell(words);
    const sounds = skeleton(spelling);
    if (written.size >= limit || sounds.length < 2 || !isLatin(words)) return written;
    const costs = new Map(written);
    const first = bisect(skeletons.length, (form) => skeletons[form] < sounds);
    for (
      let form = first;
      form < first + MAX_SOUND_ALIKES && skeletons[form]?.startsWith(sounds);
      form++
    ) {
      const cost = prefixCost(spelling, spellings[form], 0.5);
      if (cost < Infinity) offer(costs, this.atlas.arrays.formEntry[form], 0.2 + 4 * cost);
    }
    return costs;
  }
}
