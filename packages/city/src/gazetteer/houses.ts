import { Column } from '../column';
import type { HouseNumbers } from '../map-data';
import { indexSegments, streetKey, type Entry } from './entries';
import { allNames } from './name-forms';
import { segmentGapM, toSpot } from './plane';
import type { GazetteerArrays } from './section';

const UNNAMED_REACH_M = 60;
const NAMED_REACH_M = 200;
/** A house that is this little further from a second street may be numbered on either. */
const CORNER_M = 12;

type HouseArrays = Pick<
  GazetteerArrays,
  'houseStart' | 'houseNumber' | 'houseSpot' | 'houseDoubtM'
>;

/** Puts each house on the street that it names, or else on the nearest ones. */
export function assignHouses(entries: Entry[], houses: HouseNumbers): HouseArrays {
  const streets = entries.filter(({ kind }) => kind === 'street');
  const segments = Float32Array.from(streets.flatMap((street) => street.segments));
  const streetOf = streets.flatMap((street, id) =>
    Array<number>(street.segments.length / 4).fill(id),
  );
  const index = indexSegments(segments);
  const statedKeys = houses.streetNames.map(streetKey);
  const keys = streets.map(({ name }) =>
    statedKeys.length > 0 ? allNames(name).map(streetKey) : [],
  );
  const found = {
    street: new Column(Uint32Array),
    house: new Column(Uint32Array),
    doubtM: new Column(Uint8Array),
  };
  const houseStart = new Uint32Array(entries.length + 1);
  const spotOf = (house: number): { x: number; y: number } =>
    toSpot(houses.lngE7[house] / 1e7, houses.latE7[house] / 1e7);
  const add = (street: number, house: number, doubtM: number): void => {
    found.street.push(street);
    found.house.push(house);
    found.doubtM.push(doubtM);
    houseStart[street + 1]++;
  };

  for (let house = 0; index && house < houses.number.length; house++) {
    const spot = spotOf(house);
    const stated = houses.street[house] < 0 ? null : statedKeys[houses.street[house]];
    const reachM = stated ? NAMED_REACH_M : UNNAMED_REACH_M;
    const gaps = new Map<number, number>();
    for (const hit of index.search(
      spot.x - reachM,
      spot.y - reachM,
      spot.x + reachM,
      spot.y + reachM,
    ))
      gaps.set(
        streetOf[hit],
        Math.min(gaps.get(streetOf[hit]) ?? Infinity, segmentGapM(segments, hit, spot)),
      );
    const named = stated ? [...gaps.keys()].find((id) => keys[id].includes(stated)) : undefined;
    if (named !== undefined) {
      add(named, house, 0);
      continue;
    }
    const leastM = Math.min(...gaps.values());
    for (const [street, gap] of gaps)
      if (gap <= Math.min(UNNAMED_REACH_M, leastM + CORNER_M))
        add(street, house, Math.ceil(gap - leastM));
  }

  for (let entry = 0; entry < entries.length; entry++) houseStart[entry + 1] += houseStart[entry];
  const count = found.house.length;
  const next = houseStart.slice();
  const houseNumber = new Uint16Array(count);
  const houseSpot = new Float32Array(2 * count);
  const houseDoubtM = new Uint8Array(count);
  for (let i = 0; i < count; i++) {
    const at = next[found.street.values[i]]++;
    const { x, y } = spotOf(found.house.values[i]);
    houseNumber[at] = houses.number[found.house.values[i]];
    houseSpot[2 * at] = x;
    houseSpot[2 * at + 1] = y;
    houseDoubtM[at] = found.doubtM.values[i];
  }
  return { houseStart, houseNumber, houseSpot, houseDoubtM };
}
