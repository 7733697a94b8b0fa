import { estimateSaving, planSharedDay } from './saving';

/** Homes and then the office, at these metres along one road. */
const road = (...at: number[]) => ({
  size: at.length,
  distanceM: Float32Array.from(at.flatMap((from) => at.map((to) => Math.abs(from - to)))),
});

it('starts at the driver whose route is shortest, and counts both ways', () => {
  const table = road(2000, 0, 1000, 20_000);
  expect(planSharedDay(table, [0, 1])).toEqual({ start: 1, soloM: 114_000, sharedM: 40_000 });
  expect(planSharedDay(table, [0])).toEqual({ start: 0, soloM: 114_000, sharedM: 44_000 });
});

it('prices the distance saved over 22 days, and shows between nothing and half', () => {
  expect(estimateSaving({ soloM: 100_000, sharedM: 60_000 }, 4_00)).toEqual({
    monthPiastres: 40 * 22 * 4_00,
    share: 0.4,
    exampleRate: false,
  });
  expect(estimateSaving({ soloM: 100_000, sharedM: 30_000 }, 4_00)).toMatchObject({
    monthPiastres: 50 * 22 * 4_00,
    share: 0.5,
  });
  expect(estimateSaving({ soloM: 1000, sharedM: 5000 }, null)).toEqual({
    monthPiastres: 0,
    share: 0,
    exampleRate: true,
  });
});
