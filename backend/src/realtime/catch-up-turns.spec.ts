import { CatchUpTurns, longestWaitMs } from './catch-up-turns';

it('makes nobody wait on an ordinary morning', () => {
  const turns = new CatchUpTurns();
  const waits = Array.from({ length: 5000 }, (_, index) => turns.take(index * 200));
  expect(Math.max(...waits)).toBe(0);
});

it('spreads a rush over a quarter of an hour at most, and forgets it afterwards', () => {
  const turns = new CatchUpTurns();
  const waits = Array.from({ length: 6000 }, () => turns.take(0));
  expect(waits.slice(100, 103)).toEqual([0, 200, 400]);
  expect(Math.max(...waits)).toBeLessThanOrEqual(longestWaitMs);
  expect(turns.take(longestWaitMs + 1000)).toBe(0);
});
