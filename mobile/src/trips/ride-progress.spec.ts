import { aPosition, aRide, aTrip, inS } from '../../test/fixtures';
import { findNextTrip, rideProgress } from './ride-progress';

const nowMs = Date.parse('2027-01-10T05:00:00Z');
const running = aTrip({ state: 'started' }, nowMs);
const seen = (agoS: number, changes = {}) =>
  aPosition(running, { at: inS(-agoS, nowMs), ...changes });

it.each([
  ['counts down between points', {}, seen(10), 'coming', 390],
  ['gives no number before the first point', {}, null, 'coming', null],
  ['gives no number from a silent bus', {}, seen(61), 'coming', null],
  ['knows the bus is at the stop', {}, seen(0, { atStop: true }), 'atStop', null],
  ['does not say so on an old point', {}, seen(61, { atStop: true }), 'coming', null],
  ['knows the bus has gone', {}, seen(0, { nextOrder: 2 }), 'passed', null],
  ['times the far end once aboard', { status: 'picked_up' }, seen(0), 'aboard', 1000],
  ['is over once dropped', { status: 'dropped' }, seen(0), 'over', null],
  ['shows a skipped day', { seatState: 'skipped' }, seen(0), 'notRiding', null],
])('%s', (_, ride, position, stage, etaS) => {
  expect(rideProgress(running, aRide(running, ride), position, nowMs)).toMatchObject({
    stage,
    etaS,
  });
});

it('says to leave a walk and two minutes before the bus, and never on the way home', () => {
  const trip = aTrip({ delayS: 300 }, nowMs);
  const ride = aRide(trip, { walkM: 360 });
  expect(rideProgress(trip, ride, null, nowMs).leaveAtMs).toBe(
    nowMs + (600 + 300 - 300 - 120) * 1000,
  );
  expect(rideProgress({ ...trip, direction: 'toHome' }, ride, null, nowMs).leaveAtMs).toBeNull();
});

describe('the trip that Home leads with', () => {
  function at(hours: number, changes = {}, ride = {}) {
    const trip = aTrip(changes, nowMs + hours * 3600_000);
    return { ...trip, ride: aRide(trip, ride) };
  }
  const evening = at(9);

  it.each([
    ['a running trip, however late', at(-3, { state: 'started' }), true],
    ['a cancelled trip that the rider would still wait for', at(1, { state: 'cancelled' }), true],
    ['a cancelled trip that is past', at(-1, { state: 'cancelled' }), false],
    ['a trip that never started', at(-3), false],
    ['a skipped trip', at(1, {}, { seatState: 'skipped' }), false],
    ['a trip that the rider has left', at(0, { state: 'started' }, { status: 'dropped' }), false],
  ])('%s', (_, trip, leads) => {
    expect(findNextTrip([evening, trip], nowMs)).toBe(leads ? trip : evening);
  });
});
