import { isUsable, onPhoneClock, toFix } from './fixes';

const at = { latitude: 30, longitude: 31 };

it.each([
  ['driving', { speed: 10, heading: 90 }, { speedKmh: 36, heading: 90 }],
  ['standing, on Android', { speed: 0, heading: 0 }, { speedKmh: 0, heading: null }],
  ['unknown, on iOS', { speed: -1, heading: -1 }, { speedKmh: null, heading: null }],
  ['unknown, in a browser', { speed: null, heading: NaN }, { speedKmh: null, heading: null }],
])('reads speed and heading when %s', (_, reading, fix) => {
  expect(toFix({ ...at, ...reading }, 0)).toMatchObject(fix);
});

it('leaves out a reading that is invalid or far too rough', () => {
  const usable = [8, null, -1, 1500].map((accuracy) => isUsable({ ...at, accuracy }));
  expect(usable).toEqual([true, true, false, false]);
});

it.each([600_000, -600_000])('reads either clock when the server is %i ms ahead', (aheadMs) => {
  const [nowMs, takenMs] = [5_000_000, 4_998_000];
  expect(onPhoneClock(takenMs, nowMs, nowMs + aheadMs)).toBe(takenMs);
  expect(onPhoneClock(takenMs + aheadMs, nowMs, nowMs + aheadMs)).toBe(takenMs);
});
