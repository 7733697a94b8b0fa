import fc from 'fast-check';
import { latestMark } from './mark-order';

it("trusts one phone's sequence over its clock", () => {
  const marks = [
    { source: 'a', seq: 2, at: new Date(1000) },
    { source: 'a', seq: 1, at: new Date(9000) },
  ];
  expect(latestMark(marks).seq).toBe(2);
});

it('gives the same mark in any order of arrival', () => {
  const mark = fc.record({
    source: fc.constantFrom('a', 'b', 'c'),
    seq: fc.nat(9),
    at: fc.nat(5).map((ms) => new Date(ms)),
  });
  const marks = fc.uniqueArray(mark, { minLength: 1, selector: ({ source, seq }) => source + seq });
  const shuffled = marks.chain((all) =>
    fc.tuple(fc.constant(all), fc.shuffledSubarray(all, { minLength: all.length })),
  );
  fc.assert(
    fc.property(shuffled, ([a, b]) => latestMark(a) === latestMark(b)),
    { seed: 1 },
  );
});
