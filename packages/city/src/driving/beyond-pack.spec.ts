import { listUnmappedAreas, openCity } from '..';
import { gridTown } from '../testing';
import { openMap } from '../testing/open-map';
import { at } from '../testing/sketch';

const [home, shop, airport] = [at(50, 50), at(350, 300), { lat: 30.1128, lng: 31.3998 }];
const outline = openCity('cairo');
let town;
beforeAll(async () => (town = await openMap(gridTown(at(0, 0), 5))));

it('says where it has streets', () => {
  expect([home, airport].map(town.hasStreetsAt)).toEqual([true, false]);
  expect(outline.hasStreetsAt(home)).toBe(false);
  expect(listUnmappedAreas(town).map(({ en }) => en)).toContain('Maadi');
});

it("takes the outline's roads to a point beyond the pack, and its own between the others", () => {
  const [far, near] = [town.route(home, airport, 'day'), town.route(home, shop, 'day')];
  expect(far).toEqual(outline.route(home, airport, 'day'));
  const { durationS } = town.table([airport, home, shop], 'day');
  expect(durationS[3]).toBeCloseTo(far.durationS, 1);
  expect(durationS[5]).toBeCloseTo(near.durationS, 1);
  expect(town.table([airport], 'day').distanceM[0]).toBe(0);
});
