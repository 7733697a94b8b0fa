import type { MapName, NamedPlace } from '../map-data';
import type { Tags } from './elements';

export const ARABIC_LETTER = /\p{Script=Arabic}/u;
const ALIAS_KEYS = ['alt_name', 'old_name', 'short_name', 'loc_name', 'official_name'].flatMap(
  (key) => [key, `${key}:ar`, `${key}:en`],
);
const LANDMARK_KEYS = [
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'aeroway',
  'historic',
  'office',
  'public_transport',
  'building',
];
const kindByPlace = new Map<string | undefined, NamedPlace['kind']>([
  ['city', 'town'],
  ['town', 'town'],
  ['borough', 'district'],
  ['suburb', 'district'],
  ['village', 'neighbourhood'],
  ['hamlet', 'neighbourhood'],
  ['quarter', 'neighbourhood'],
  ['neighbourhood', 'neighbourhood'],
  ['locality', 'neighbourhood'],
  ['island', 'neighbourhood'],
  ['square', 'landmark'],
]);

/** `name` is in whichever language the mapper chose, so its script decides where it goes. */
export function readName(tags: Tags): MapName | null {
  const { name } = tags;
  const isArabic = name !== undefined && ARABIC_LETTER.test(name);
  const ar = tags['name:ar'] ?? (isArabic ? name : undefined);
  const en = tags['name:en'] ?? (isArabic ? undefined : name);
  if (!ar && !en) return null;
  const aliases = [name, ...ALIAS_KEYS.flatMap((key) => tags[key]?.split(';'))].filter(
    (alias): alias is string => !!alias && alias !== ar && alias !== en,
  );
  return { ...(ar && { ar }), ...(en && { en }), ...(aliases.length > 0 && { aliases }) };
}

export function readPlaceKind(tags: Tags): NamedPlace['kind'] | null {
  const kind = kindByPlace.get(tags.place);
  if (kind) return kind;
  // Compounds and industrial zones are mapped as named land use.
  if (tags.landuse === 'residential' || tags.landuse === 'industrial') return 'neighbourhood';
  const isLandmark = tags.railway === 'station' || LANDMARK_KEYS.some((key) => tags[key]);
  return isLandmark ? 'landmark' : null;
}

/** The leading number of "12", "١٢ أ" or "12-14". */
export function readHouseNumber(tags: Tags): number | null {
  const text = tags['addr:housenumber'];
  if (text === undefined) return null;
  // Both Arabic sets of digits start at a multiple of 16.
  const latin = text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
  const number = Number(/\d+/.exec(latin)?.[0]);
  return number > 0 && number <= 0xffff ? number : null;
}

export function isWater(tags: Tags): boolean {
  return tags.natural === 'water' || tags.waterway === 'riverbank' || tags.landuse === 'reservoir';
}
