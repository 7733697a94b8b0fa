import fc from 'fast-check';
import { allocate } from './allocation';

const claim = fc.record({
  state: fc.constantFrom('held', 'waiting'),
  isMember: fc.boolean(),
  bumped: fc.boolean(),
  fromOrder: fc.nat(3),
  length: fc.integer({ min: 1, max: 3 }),
});
const claims = fc.array(claim, { maxLength: 14 }).map((all) =>
  all.map((each, seq) => ({
    ...each,
    seq,
    id: String(seq),
    toOrder: each.fromOrder + each.length,
  })),
);

it('never overfills a stretch, and leaves nobody waiting who would fit', () => {
  fc.assert(
    fc.property(claims, fc.integer({ min: 1, max: 5 }), (all, seats) => {
      const { bumped, promoted } = allocate(all, seats);
      const seated = all.filter((each) =>
        each.state === 'held' ? !bumped.includes(each) : promoted.includes(each),
      );
      const stretches = [0, 1, 2, 3, 4, 5].map(
        (at) => seated.filter(({ fromOrder, toOrder }) => fromOrder <= at && at < toOrder).length,
      );
      expect(Math.max(...stretches)).toBeLessThanOrEqual(seats);
      for (const left of all.filter((each) => !seated.includes(each)))
        expect(stretches.slice(left.fromOrder, left.toOrder)).toContain(seats);
    }),
    { seed: 1, numRuns: 300 },
  );
});

it('takes the latest booking off a smaller vehicle, and never a member before it', () => {
  const held = (id, isMember, seq) => ({
    id,
    isMember,
    seq,
    state: 'held' as const,
    bumped: false,
    fromOrder: 0,
    toOrder: 1,
  });
  expect(
    allocate([held('early', false, 1), held('late', false, 2), held('member', true, 3)], 2).bumped,
  ).toMatchObject([{ id: 'late' }]);
});
