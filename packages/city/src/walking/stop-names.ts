import { boxAround } from '../box-index';
import type { Names } from '../city';
import type { Terrain } from '../network/terrain';
import { ARABIC_LETTER } from '../osm/name-tags';
import { straightM, type Point } from '../plane';
import { DRIVABLE, STOPPABLE } from '../road-map';

const LANDMARK_M = 70;
const CROSSING_M = 90;
const ON_STREET_M = 15;

function findLandmark({ labels }: Terrain, point: Point): Names | undefined {
  return labels
    .within(boxAround(point, LANDMARK_M))
    .filter((label) => label.kind === 'landmark' && straightM(label, point) <= LANDMARK_M)
    .sort((a, b) => straightM(a, point) - straightM(b, point))[0]?.name;
}

/** Two names in one script are joined in that script, as a word of the other would turn them round. */
function join(first: Names, joint: Names, second: Names): Names {
  const joinIn = (language: keyof Names): string => {
    const [before, after] = [first[language], second[language]];
    const arabic = [before, after].filter((name) => ARABIC_LETTER.test(name)).length;
    return before + joint[arabic === 2 ? 'ar' : arabic === 0 ? 'en' : language] + after;
  };
  return { ar: joinIn('ar'), en: joinIn('en') };
}

/** What a rider would call the place: its landmark, else its crossing, if the map names either. */
export function nameKerb(terrain: Terrain, point: Point): Names | undefined {
  const { streets } = terrain;
  const edge = streets.snap(point, STOPPABLE, ON_STREET_M)?.edge;
  const street = edge === undefined ? undefined : streets.nameOf(edge);
  const landmark = findLandmark(terrain, point);
  if (!street) return landmark;
  if (landmark) return join(landmark, { ar: '، ', en: ', ' }, street);
  const crossing = streets
    .snapAll(point, DRIVABLE, CROSSING_M)
    .map((snap) => streets.nameOf(snap.edge))
    .find((name) => name && name.ar !== street.ar);
  return crossing && join(street, { ar: ' مع ', en: ' at ' }, crossing);
}
