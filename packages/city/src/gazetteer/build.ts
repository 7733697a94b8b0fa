import type { NameData, PackSection } from '../map-data';
import { listEntries, type Entry } from './entries';
import { assignHouses } from './houses';
import { allNames, nameForms, searchKey, splitType } from './name-forms';
import { KINDS, LATIN_FORM, SHORT_FORM, type GazetteerArrays, type GazetteerText } from './section';
import { skeleton } from './spelling';
import { STREET_TYPE_NAMES } from './vocabulary';

const compare = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Kinds are listed from large to small. Long streets and twice-named places are better known. */
function obscurityOf({ kind, name, segments }: Entry): number {
  const fame = kind === 'street' ? 0.2 * Math.log1p(segments.length / 80) : 0;
  return 0.15 * KINDS.indexOf(kind) + (name.en && name.ar ? 0 : 0.3) - Math.min(fame, 0.5);
}

export function buildGazetteer(data: NameData): PackSection {
  const entries = listEntries(data);
  const forms = entries
    .flatMap(({ name, kind }, entry) =>
      nameForms(name, kind === 'street').map((form) => ({
        ...form,
        entry,
        key: skeleton(form.spelling),
      })),
    )
    .sort((a, b) => compare(a.key, b.key) || compare(a.spelling, b.spelling));
  const segmentStart = new Uint32Array(entries.length + 1);
  entries.forEach(({ segments }, entry) => {
    segmentStart[entry + 1] = segmentStart[entry] + segments.length / 4;
  });
  const arrays: GazetteerArrays = {
    kind: Uint8Array.from(entries, ({ kind }) => KINDS.indexOf(kind)),
    streetType: Uint8Array.from(entries, ({ name }) =>
      Math.max(0, STREET_TYPE_NAMES.indexOf(splitType(allNames(name)[0]).type)),
    ),
    obscurity: Float32Array.from(entries, obscurityOf),
    centre: Float32Array.from(entries.flatMap(({ centre }) => [centre.x, centre.y])),
    segmentStart,
    segments: Float32Array.from(entries.flatMap(({ segments }) => segments)),
    ...assignHouses(entries, data.houses),
    formEntry: Uint32Array.from(forms, ({ entry }) => entry),
    formFlags: Uint8Array.from(
      forms,
      ({ latin, short }) => (latin ? LATIN_FORM : 0) | (short ? SHORT_FORM : 0),
    ),
  };
  const json: GazetteerText = {
    ar: entries.map(({ name }) => allNames(name)[0]),
    en: entries.map(({ name }) => name.en ?? ''),
    skeletons: forms.map(({ key }) => key),
    spellings: forms.map(({ spelling }) => spelling),
    searchText: entries
      .map(({ name }) => [...new Set(allNames(name).map(searchKey))].join('|'))
      .join('\n'),
  };
  return { arrays, json };
}
