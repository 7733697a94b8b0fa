import fc from 'fast-check';
import { gridTown, PlainDijkstra } from '../testing';
import { openMap } from '../testing/open-map';
import { at, sketch, type Sketch } from '../testing/sketch';

const street = { highway: 'residential' };
// a - b - c
// |   |   |
// d - e - f
const nodes = { a: [0, 300], b: [300, 300], c: [600, 300], d: [0, 0], e: [300, 0], f: [600, 0] };
const oneWay = { ...street, oneway: 'yes' };
const blocks = (changes = {}) =>
  ({
    nodes,
    ways: { de: oneWay, ef: oneWay, fc: oneWay, cb: oneWay, ba: oneWay, ad: oneWay, eb: street },
    ...changes,
  }) as Sketch;
const restriction = (value, members, more = {}) => ({
  relations: [{ tags: { type: 'restriction', restriction: value, ...more }, members }],
});
const metres = async (map, from, to) =>
  Math.round((await openMap(sketch(map))).route(at(...from), at(...to), 'day').distanceM);

describe('driving rules', () => {
  it('goes round the block rather than against a one-way', async () => {
    expect(await metres(blocks(), [100, 0], [200, 0])).toBe(100);
    expect(await metres(blocks(), [200, 0], [100, 0])).toBe(1100);
  });

  it.each([
    ['no restriction', {}, 600],
    ['a banned turn', restriction('no_left_turn', ['from:de', 'via:e', 'to:eb']), 1200],
    ['a forced turn', restriction('only_straight_on', ['from:de', 'via:e', 'to:ef']), 1200],
    ['a ban over three ways', restriction('no_u_turn', ['from:de', 'via:eb', 'to:ba']), 1200],
    [
      'a ban that spares cars',
      restriction('no_left_turn', ['from:de', 'via:e', 'to:eb'], { except: 'motorcar' }),
      600,
    ],
    [
      'a ban whose ways do not meet',
      restriction('only_straight_on', ['from:de', 'via:e', 'to:fc']),
      600,
    ],
    [
      'a bollard',
      {
        nodes: { ...nodes, g: [300, 150, { barrier: 'bollard' }] },
        ways: { defcbad: oneWay, egb: street },
      },
      1200,
    ],
  ])('obeys %s', async (_, changes, expectedM) => {
    expect(await metres(blocks(changes), [150, 0], [150, 300])).toBe(expectedM);
  });

  it('snaps past a street that cannot be left', async () => {
    const map = blocks({
      nodes: { ...nodes, g: [300, -200] },
      ways: { defcbad: oneWay, eg: oneWay },
    });
    const { path } = (await openMap(sketch(map))).route(at(290, -100), at(500, 0), 'day');
    expect(path.slice(0, 2)).toEqual(
      [at(290, -100), at(290, 0)].map(({ lat, lng }) => ({
        lat: expect.closeTo(lat, 6),
        lng: expect.closeTo(lng, 6),
      })),
    );
  });

  it('reaches a main road kerb on its own side', async () => {
    const map = { nodes, ways: { def: { highway: 'primary' } } };
    expect(await metres(map, [100, -3], [400, -3])).toBe(300);
    expect(await metres(map, [100, -3], [400, 3])).toBe(700);
  });

  it('times each band by its own speeds, up to the limit', async () => {
    const map = { nodes, ways: { de: street, ef: { ...street, maxspeed: '18' } } } as Sketch;
    const city = await openMap(sketch(map), {
      night: { residential: 36 },
      day: { residential: 9 },
    });
    expect(city.route(at(0, 0), at(600, 0), 'night').durationS).toBeCloseTo(30 + 60, 0);
    expect(city.table([at(0, 0), at(600, 0)], 'day').durationS[1]).toBeCloseTo(240, 0);
  });

  it('refuses a position that is not one', async () => {
    const city = await openMap(sketch(blocks()));
    expect(() => city.route({ lat: NaN, lng: 31 }, at(0, 0), 'day')).toThrow(RangeError);
  });
});

describe('random towns', () => {
  const SIDE = 6;
  const grid = gridTown(at(0, 0), SIDE).filter((element) => element.type === 'node');
  const blocksOfGrid = grid.flatMap(({ id }) => [
    ...(id % SIDE ? [[id, id + 1]] : []),
    ...(id + SIDE <= grid.length ? [[id, id + SIDE]] : []),
  ]);
  const roadTags = fc.record({
    highway: fc.constantFrom('primary', 'tertiary', 'residential', 'service', 'trunk_link'),
    oneway: fc.constantFrom('no', 'no', 'no', 'yes', '-1'),
  });
  const towns = fc.tuple(
    fc.array(roadTags, { minLength: blocksOfGrid.length, maxLength: blocksOfGrid.length }),
    fc.array(fc.tuple(fc.nat(blocksOfGrid.length - 1), fc.nat(1), fc.nat(11)), {
      minLength: 15,
      maxLength: 30,
    }),
    fc.array(fc.tuple(fc.nat(5000), fc.nat(5500)), { minLength: 6, maxLength: 6 }),
  );

  it('match Dijkstra, and break no one-way or restriction', async () => {
    const check = async ([tags, picks, spots]) => {
      const ways = blocksOfGrid.map((refs, id) => ({ type: 'way', id, refs, tags: tags[id] }));
      const bans = picks.map(([from, end, choice]) => {
        const via = ways[from].refs[end];
        const meeting = ways.filter(({ refs }) => refs.includes(via));
        return { from: ways[from], via, to: meeting[choice % meeting.length] };
      });
      const relations = bans.map(({ from, via, to }, id) => ({
        type: 'relation',
        id,
        tags: { type: 'restriction', restriction: 'no_left_turn' },
        members: [
          { type: 'way', id: from.id, role: 'from' },
          { type: 'node', id: via, role: 'via' },
          { type: 'way', id: to.id, role: 'to' },
        ],
      }));
      const far = ({ refs }, via) => refs.find((ref) => ref !== via);
      const forbidden = [
        ...bans.map(({ from, via, to }) => [far(from, via), via, far(to, via)]),
        ...ways.filter((way) => way.tags.oneway === 'yes').map(({ refs }) => refs.toReversed()),
        ...ways.filter((way) => way.tags.oneway === '-1').map(({ refs }) => refs),
      ];
      const city = await openMap([...grid, ...ways, ...relations]);
      const points = spots.map(([x, y]) => at(x / 10, y / 10));
      const table = city.table(points, 'day');
      const dijkstra = new PlainDijkstra(city, 'day');
      points.forEach((from, row) =>
        dijkstra.row(from, points).forEach(({ durationS }, column) => {
          const route = city.route(from, points[column], 'day');
          expect(route.durationS).toBeCloseTo(durationS, 1);
          expect(table.durationS[row * points.length + column]).toBeCloseTo(durationS, 1);
          const passed = route.path.map(
            ({ lat, lng }) =>
              grid.find((node) => Math.hypot(node.lat - lat, node.lon - lng) < 1e-6)?.id ?? 0,
          );
          expect(forbidden.filter((run) => `,${passed},`.includes(`,${run},`))).toEqual([]);
        }),
      );
    };
    await fc.assert(fc.asyncProperty(towns, check), { seed: 3, numRuns: 40, endOnFailure: true });
  });
});
