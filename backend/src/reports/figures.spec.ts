import fc from 'fast-check';
import { type TripFacts, runsHalfEmpty, sumFigures } from './figures';

const trip = (facts: Partial<TripFacts>) =>
  ({
    extra: false,
    outcome: 'run',
    ratePiastres: 50_000,
    capacity: 14,
    lateS: 0,
    unmarked: false,
    boarded: 7,
    noShows: 1,
    ...facts,
  }) as TripFacts;

it('charges only the trips that were driven to the end', () => {
  const trips = [
    trip({}),
    trip({ extra: true }),
    trip({ outcome: 'cutShort' }),
    trip({ outcome: 'cancelled' }),
    trip({ ratePiastres: null }),
  ];
  expect(sumFigures(trips)).toMatchObject({
    planned: 4,
    extra: 1,
    run: 3,
    amountPiastres: 100_000,
  });
});

it('counts five minutes behind as on time, and leaves out trips with no time', () => {
  expect(sumFigures([-60, 300, 301, 900, null].map((lateS) => trip({ lateS })))).toMatchObject({
    timed: 4,
    punctuality: 0.5,
  });
});

it('does not take a trip that the driver never marked for an empty one', () => {
  expect(sumFigures([trip({}), trip({ boarded: 0, noShows: 0, unmarked: true })]).occupancy).toBe(
    0.5,
  );
  expect(sumFigures([trip({}), trip({ boarded: 0, noShows: 0 })]).occupancy).toBe(0.25);
  expect(sumFigures([])).toMatchObject({ occupancy: null, punctuality: null, noShowShare: null });
});

it('suggests a re-plan after ten half-empty trips', () => {
  expect(runsHalfEmpty(Array(9).fill(trip({})))).toBe(false);
  expect(runsHalfEmpty(Array(10).fill(trip({})))).toBe(true);
  expect(runsHalfEmpty(Array(10).fill(trip({ boarded: 8 })))).toBe(false);
});

it('accounts for every trip once', () => {
  const facts = fc.record({
    extra: fc.boolean(),
    boarded: fc.nat(30),
    outcome: fc.constantFrom('run', 'cutShort', 'cancelled', 'notRun', 'upcoming'),
  });
  fc.assert(
    fc.property(fc.array(facts), (list) => {
      const { planned, extra, run, cutShort, cancelled, notRun, upcoming, occupancy } = sumFigures(
        list.map(trip),
      );
      expect([planned + extra, run + cutShort + cancelled + notRun + upcoming]).toEqual([
        list.length,
        list.length,
      ]);
      expect(occupancy ?? 0).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});
