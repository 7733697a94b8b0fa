import type { Gazetteer, Geocoded } from '../city';
import type { PackSection } from '../map-data';
import { Atlas } from './atlas';
import { geocode } from './geocode';
import { Labels } from './labels';
import { Mentions } from './mentions';
import { toSpot } from './plane';
import type { GazetteerArrays, GazetteerText } from './section';
import { TypeAhead } from './type-ahead';

export { buildGazetteer } from './build';

export function openGazetteer(section: PackSection): Gazetteer {
  const atlas = new Atlas(section.arrays as GazetteerArrays, section.json as GazetteerText);
  const labels = new Labels(atlas);
  const mentions = new Mentions(atlas);
  const find = (address: string): Geocoded => geocode(atlas, labels, mentions, address);
  const typeAhead = new TypeAhead(atlas, labels, find);
  return {
    geocode: find,
    search: (text, options) => typeAhead.search(text, options),
    describe: ({ lat, lng }) => labels.describe(toSpot(lng, lat)),
  };
}
