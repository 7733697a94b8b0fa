import fc from 'fast-check';
import { learnTimings } from './eta';
import { listVisits } from './progress';
import { placeStops } from './road';
import { freshState, track } from './trip-tracker';

const dueMs = Date.parse('2027-01-10T05:00:00Z');
const place = (northM, eastM = 0) => ({ lat: 30 + northM / 111_195, lng: 31 + eastM / 96_297 });
const fixAt = (atS, northM, eastM = 0) => ({
  ...place(northM, eastM),
  atMs: dueMs + atS * 1000,
  speedKmh: 36,
  heading: 0,
});

/** Stops this far north, 2 km and 200 s apart. */
function tripThrough(northsM = [0, 2000, 4000, 6000]) {
  const stops = northsM.map((northM, order) => ({
    ...place(northM),
    alongM: order * 2000,
    offsetS: order * 200,
  }));
  return {
    id: 'trip',
    ...placeStops(stops, stops),
    ...learnTimings(stops, []),
    dueMs,
    delayS: 0,
  };
}

/** A fix every 5 s. `where` gives metres north and east; by default the bus keeps to its plan. */
const fixesOf = (fromS, toS, where = (atS) => [atS * 10]) =>
  Array.from({ length: (toS - fromS) / 5 + 1 }, (_, step) =>
    fixAt(fromS + step * 5, ...where(fromS + step * 5)),
  );

function follow(fixes, trip = tripThrough()) {
  let state = freshState;
  return fixes.flatMap((fix) => {
    const tracked = track(trip, state, [fix]);
    state = tracked.state;
    return tracked.update ?? [];
  });
}

it('times each stop from entering its radius to leaving it', () => {
  expect(listVisits(tripThrough(), fixesOf(0, 600))).toEqual([
    { order: 0, arrivedMs: dueMs, departedMs: dueMs + 8000 },
    { order: 1, arrivedMs: dueMs + 192_000, departedMs: dueMs + 208_000 },
    { order: 2, arrivedMs: dueMs + 392_000, departedMs: dueMs + 408_000 },
    { order: 3, arrivedMs: dueMs + 592_000 },
  ]);
});

it('gives ETAs that lean early, and none for a passed stop', () => {
  const { etaS, lateS } = follow(fixesOf(0, 300)).at(-1);
  expect(etaS.slice(0, 2)).toEqual([null, null]);
  expect(etaS[3]).toBeGreaterThan(240);
  expect(etaS[3]).toBeLessThan(300);
  expect(Math.abs(lateS)).toBeLessThan(15);
});

it("does not count a stop's usual wait once the bus has left it", () => {
  const trip = { ...tripThrough(), stretchS: [0, 200, 500, 200], dwellS: [0, 316, 0, 0] };
  const updates = follow(fixesOf(0, 210), trip);
  expect(updates[38].etaS[2]).toBeGreaterThan(400);
  expect(updates.at(-1).etaS[2]).toBeLessThan(190);
});

it('holds an early bus at its first stop, and counts a standing one as late', () => {
  expect(follow([fixAt(-600, 0)])[0]).toMatchObject({ atStop: true, lateS: 0 });
  expect(follow([fixAt(-600, 0)])[0].etaS[1]).toBeGreaterThan(600);
  expect(follow([fixAt(0, 0), fixAt(700, 0)])[1].lateS).toBe(700);
});

it('passes no stop while the bus drives its own route backwards to the first', () => {
  const updates = follow(fixesOf(0, 600, (atS) => [6000 - atS * 10]));
  expect(new Set(updates.map(({ nextOrder }) => nextOrder))).toEqual(new Set([0]));
  expect(updates.at(-1).atStop).toBe(true);
});

it('picks up a bus whose phone began half-way', () => {
  expect(follow(fixesOf(250, 300)).at(-1).nextOrder).toBe(2);
});

it('tells the way out from the way back on one road', () => {
  const fixes = fixesOf(0, 500, (atS) => [atS <= 400 ? atS * 10 : 8000 - atS * 10]);
  const updates = follow(fixes, tripThrough([0, 2000, 4000, 2000]));
  expect([updates[60].nextOrder, updates.at(-1).nextOrder, updates.at(-1).atStop]).toEqual([
    2,
    3,
    false,
  ]);
});

it('flags a detour and the stop that it skipped', () => {
  const fixes = fixesOf(0, 350, (atS) => [atS * 10, Math.max(0, 1000 - Math.abs(atS - 200) * 10)]);
  expect(follow(fixes).map(({ offRoute }) => offRoute)).toContain(true);
  expect(follow(fixes).at(-1)).toMatchObject({ offRoute: false, nextOrder: 2 });
  expect(listVisits(tripThrough(), fixes)[1]).toEqual({ order: 1, skipped: true });
});

it('invents no time for a stop that was passed in a long silence', () => {
  const fixes = [...fixesOf(0, 50), fixAt(300, 3000)];
  expect(follow(fixes).at(-1).nextOrder).toBe(2);
  expect(listVisits(tripThrough(), fixes).map(({ order }) => order)).toEqual([0]);
});

it('never moves the marker or the next stop back, in whatever order fixes come', () => {
  const rises = (values) => expect(values).toEqual(values.toSorted());
  const check = (fixes) => {
    const updates = follow(fixes);
    rises(updates.map(({ at }) => at));
    rises(updates.map(({ nextOrder }) => nextOrder));
    for (const { etaS } of updates) {
      const ahead = etaS.filter((each) => each !== null);
      expect(ahead).toEqual(ahead.toSorted((a, b) => a - b));
    }
  };
  fc.assert(fc.property(fc.shuffledSubarray([...fixesOf(0, 600), ...fixesOf(0, 600)]), check), {
    seed: 3,
  });
});

describe('learned stretches', () => {
  const stops = [0, 600, 1200].map((offsetS) => ({ offsetS }));
  const runOf = (tookS) => [
    { arrivedMs: 1, departedMs: dueMs },
    { arrivedMs: dueMs + tookS * 1000 },
  ];

  it('follow the usual run, not one bad day', () => {
    expect(learnTimings(stops, [900, 900, 900, 5000].map(runOf)).stretchS[1]).toBe(900);
  });

  it('correct the plan of a stretch that nobody has driven yet', () => {
    expect(learnTimings(stops, [runOf(1200)]).stretchS[2]).toBe(750);
  });
});
