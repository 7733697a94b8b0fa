export const KINDS = [
  'town',
  'boundary',
  'district',
  'neighbourhood',
  'street',
  'landmark',
] as const;
export type Kind = (typeof KINDS)[number];

export const LATIN_FORM = 1;
export const SHORT_FORM = 2;

/** An entry is a street, a boundary or a place. Columns named `…Start` index the columns after them. */
export type GazetteerArrays = {
  kind: Uint8Array;
  /** Indexes `STREET_TYPE_NAMES`. */
  streetType: Uint8Array;
  /** `x, y` for each entry. */
  centre: Float32Array;
  /** Lower for what people are more likely to be looking for. */
  obscurity: Float32Array;
  segmentStart: Uint32Array;
  /** A street's line or a boundary's rings. */
  segments: Float32Array;
  houseStart: Uint32Array;
  houseNumber: Uint16Array;
  houseSpot: Float32Array;
  /** How much nearer the house is to another street, in metres. Above 0 for corner houses. */
  houseDoubtM: Uint8Array;
  /** Forms are sorted by skeleton, then by spelling. */
  formEntry: Uint32Array;
  formFlags: Uint8Array;
};

export interface GazetteerText {
  ar: string[];
  /** Empty where the map has one name. */
  en: string[];
  skeletons: string[];
  spellings: string[];
  /** One line for each entry, holding the search keys of its names. */
  searchText: string;
}

/** The first index below `length` that is not before what is sought. */
export function bisect(length: number, isBefore: (index: number) => boolean): number {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (isBefore(middle)) low = middle + 1;
    else high = middle;
  }
  return low;
}

export const ownerOf = (starts: ArrayLike<number>, index: number): number =>
  bisect(starts.length, (entry) => starts[entry] <= index) - 1;
