import fc from 'fast-check';
import {
  addServiceDays,
  cairoClock,
  cairoDate,
  cairoInstant,
  isServiceDate,
  minuteToClock,
  parseClock,
} from './cairo-time';

it.each([
  ['2027-01-10', 7 * 60, '2027-01-10T05:00:00.000Z'],
  ['2027-07-10', 7 * 60, '2027-07-10T04:00:00.000Z'],
  ['2027-01-10', 25 * 60, '2027-01-10T23:00:00.000Z'],
  ['2027-01-10', -30, '2027-01-09T21:30:00.000Z'],
])('finds the instant of %s at minute %i', (date, minute, instant) => {
  expect(cairoInstant(date, minute).toISOString()).toBe(instant);
});

it('moves a time that the spring change skips an hour on', () => {
  expect(cairoClock(cairoInstant('2027-04-30', 30))).toBe('01:30');
});

it('takes the first turn of a time that the autumn change repeats', () => {
  expect(cairoInstant('2027-10-28', 23 * 60 + 30).toISOString()).toBe('2027-10-28T20:30:00.000Z');
});

it('reads back every time after the first hour of any day', () => {
  const minutes = fc.integer({ min: 60, max: 1439 });
  fc.assert(
    fc.property(fc.nat(1000), minutes, (days, minute) => {
      const date = addServiceDays('2026-01-01', days);
      const instant = cairoInstant(date, minute);
      expect([cairoDate(instant), cairoClock(instant)]).toEqual([date, minuteToClock(minute)]);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it("agrees with the engine's own clock for Cairo in every hour of a year", () => {
  const clock = new Intl.DateTimeFormat('en-GB', { timeZone: 'Africa/Cairo', timeStyle: 'short' });
  const hours = Array.from({ length: 8760 }, (_, hour) => new Date(Date.UTC(2027, 0, 1, hour, 59)));
  expect(hours.map(cairoClock)).toEqual(hours.map((hour) => clock.format(hour)));
});

it('reads clock times as typed, and only real dates', () => {
  expect(['7:30', '٠٧.٣٠', '24:00', '7:3'].map(parseClock)).toEqual(['07:30', '07:30', null, null]);
  expect(['2028-02-29', '2027-02-29', '2027-13-01'].map(isServiceDate)).toEqual([
    true,
    false,
    false,
  ]);
});
