import type { Geocoded } from '../city';
import { readAddress } from './address';
import { REACH_M, type Atlas } from './atlas';
import type { Labels } from './labels';
import type { Mentions } from './mentions';
import { bareSpelling, splitType } from './name-forms';
import { findPastedPosition } from './pasted-position';
import { gapM, toSpot } from './plane';
import { listReadings, type Reading } from './readings';

export const MAX_ADDRESS_LENGTH = 300;
const MAX_LINK_LENGTH = 2000;
const MAX_WORDS = 30;
const MAX_ALTERNATIVES = 5;
const SAME_SPOT_M = 300;
/** A rival that costs less than this more is as good an answer. */
const TIE_COST = 0.14;
/** A street whose name fits worse by this much only sounds alike, or is of another type. */
const NAMESAKE_COST = 0.25;
const OFFER_COST = 3;

function isSamePlace(atlas: Atlas, a: Reading, b: Reading): boolean {
  if (a.entry === b.entry && b.houseNumber === undefined) return true;
  const reachM = ({ entry }: Reading): number =>
    atlas.kind(entry) === 'street' ? SAME_SPOT_M : REACH_M[atlas.kind(entry)];
  return gapM(a.spot, b.spot) < Math.min(reachM(a), reachM(b));
}

/** A name typed letter for letter as the map has it is not put in doubt by others that sound like it. */
function onlySoundsAlike(atlas: Atlas, best: Reading, other: Reading): boolean {
  const keyOf = ({ entry }: Reading): string =>
    bareSpelling(splitType(atlas.names(entry).ar).words);
  return best.nameCost === 0 && other.nameCost > 0 && keyOf(best) !== keyOf(other);
}

/** With no area given, a house number is too weak to choose: the other street may be unnumbered. */
function isRival(atlas: Atlas, best: Reading, other: Reading): boolean {
  if (other.contradicted) return false;
  const areStreets = [best, other].every(({ entry }) => atlas.kind(entry) === 'street');
  if (areStreets && onlySoundsAlike(atlas, best, other)) return false;
  const isNamesake = other.nameCost - best.nameCost < NAMESAKE_COST;
  if (areStreets && isNamesake && !best.located && other.entry !== best.entry)
    return other.cost - best.cost < 0.7;
  // Parts of one district share its name, and either is a fair answer for the district.
  if (best.match === 'area' && gapM(best.spot, other.spot) < REACH_M.town) return false;
  return other.cost - best.cost < TIE_COST;
}

export function geocode(
  atlas: Atlas,
  labels: Labels,
  mentions: Mentions,
  address: string,
): Geocoded {
  const position = address.length <= MAX_LINK_LENGTH ? findPastedPosition(address) : null;
  if (position) {
    const label = labels.describe(toSpot(position.lng, position.lat));
    return { best: { ...position, label, match: 'exact' }, alternatives: [] };
  }
  const words =
    address.length > MAX_ADDRESS_LENGTH || address.includes('://') ? [] : readAddress(address);
  if (words.length > MAX_WORDS) return { best: null, alternatives: [] };

  const read = (allowTypo: boolean): Reading[] =>
    listReadings(atlas, words, mentions.list(words, allowTypo));
  let readings = read(false);
  const first = readings.find(({ contradicted }) => !contradicted);
  const isUnsolved = !first || (first.match === 'area' && first.cost > 1.5);
  if (isUnsolved && words.length <= MAX_WORDS / 2) readings = read(true);

  const winner = readings.find(({ contradicted }) => !contradicted);
  const distinct = winner ? [winner] : [];
  for (const reading of readings) {
    if (distinct.length > MAX_ALTERNATIVES || reading.cost > readings[0].cost + OFFER_COST) break;
    if (!distinct.some((kept) => isSamePlace(atlas, kept, reading))) distinct.push(reading);
  }
  const places = distinct.map((reading) => labels.toPlace(reading));
  if (!winner || distinct.slice(1).some((other) => isRival(atlas, winner, other)))
    return { best: null, alternatives: places.slice(0, MAX_ALTERNATIVES) };
  return { best: places[0], alternatives: places.slice(1) };
}
