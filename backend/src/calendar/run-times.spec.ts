import { addServiceDays, cairoClock } from '@fleet/contracts';
import fc from 'fast-check';
import { findRun } from './run-times';

const daily = {
  direction: 'toSite' as const,
  days: [0, 1, 2, 3, 4, 5, 6],
  departTime: '07:00',
  dayOffset: 0,
  fromDate: null,
  toDate: null,
  changes: [],
};
const rule = (kind, isOwn = false, toSiteShiftMin = 0) => ({
  kind,
  isOwn,
  name: 'Feast',
  fromDate: null,
  toDate: null,
  toSiteShiftMin,
  toHomeShiftMin: 0,
});
const startOf = (timetable, date, calendar = []) =>
  findRun({ ...daily, ...timetable }, calendar, date)['startAt'].toISOString();

it("keeps to Cairo's clocks on every day of the year", () => {
  fc.assert(
    fc.property(
      fc.nat(365),
      (days) => cairoClock(startOf({}, addServiceDays('2027-01-01', days))) === '07:00',
    ),
    { seed: 1, numRuns: 365 },
  );
});

it('runs once in the hour that the spring change skips, and in the one that autumn repeats', () => {
  expect(startOf({ departTime: '00:30', dayOffset: 1 }, '2027-04-29')).toBe(
    '2027-04-29T22:30:00.000Z',
  );
  expect(startOf({ departTime: '23:30' }, '2027-10-28')).toBe('2027-10-28T20:30:00.000Z');
});

it('shifts a late departure past midnight, on its own service date', () => {
  expect(startOf({ departTime: '23:30' }, '2027-02-10', [rule('shiftedHours', false, 60)])).toBe(
    '2027-02-10T22:30:00.000Z',
  );
});

it("lets a company work through its city's holiday, whichever was entered first", () => {
  expect(findRun(daily, [rule('holiday')], '2027-01-25')).toEqual({ holiday: 'Feast' });
  expect(findRun(daily, [rule('extraDay', true), rule('holiday')], '2027-01-25')).toHaveProperty(
    'startAt',
  );
});

it("runs one weekday's departures on an extra day, and not every one", () => {
  const line = [
    { ...daily, days: [0, 1, 2, 3] },
    { ...daily, days: [4], departTime: '15:00' },
  ];
  const running = (date) =>
    line.map((each) => findRun(each, [rule('extraDay')], date, line) !== null);
  expect([running('2027-01-15'), running('2027-01-14')]).toEqual([
    [true, false],
    [false, true],
  ]);
});
