import { type BusAtStop, busFailed, findRestrictionEnd } from './strike-rules';

const day = (count: number) => new Date(Date.UTC(2027, 0, count));
const rules = { freeCancelMin: 60, strikeLimit: 3, strikeWindowDays: 30, restrictionDays: 7 };

it.each([
  [[1, 2], 3, null],
  [[31, 1, 15], 32, 38],
  [[1, 15, 32], 33, null],
  [[1, 2, 3], 10, null],
  [[1, 2, 3, 20], 21, 27],
])('strikes on days %j limit a rider on day %i until %s', (strikes, now, end) => {
  expect(findRestrictionEnd(strikes.map(day), rules, day(now))).toEqual(end && day(end));
});

const at = (time: string) => new Date(`2027-01-10T${time}Z`);
const unseen: BusAtStop = {
  tripState: 'started',
  skipped: false,
  arrivedAt: null,
  departedAt: null,
  markedAt: null,
};

it.each<[string, Partial<BusAtStop>, boolean]>([
  ['is still on its way', {}, false],
  ['came early and waited', { arrivedAt: at('06:50'), departedAt: at('07:00') }, false],
  ['left early', { arrivedAt: at('06:50'), departedAt: at('06:59') }, true],
  ['came 5 minutes late', { arrivedAt: at('07:05'), markedAt: at('07:08') }, false],
  ['came over 5 minutes late', { arrivedAt: at('07:05:01') }, true],
  ['skipped the stop', { skipped: true, markedAt: at('07:01') }, true],
  ['finished without coming', { tripState: 'completed' }, true],
])('a 07:00 bus that %s', (_, bus, failed) => {
  expect(busFailed(at('07:00'), { ...unseen, ...bus })).toBe(failed);
});
