import { aPassenger, aTrip, inS } from '../../test/fixtures';
import { toFix } from '../location/fixes';
import { applyAction, applyQueued } from './apply-action';
import { currentStop, detectStopEvent, listLeftUnmarked, nextStep, tripTotals } from './stop-work';

const passengers = [aPassenger('Salma', { toOrder: 1 }), aPassenger('Omar', { fromOrder: 1 })];
const trip = aTrip({ state: 'started', passengers });
const entry = (kind, details = {}) => ({
  kind,
  seq: 1,
  body: { tripId: trip.id, clientId: 'id', at: inS(0), ...details },
});
const pass = (order, event) => entry('passStop', { stopId: trip.stops[order].stopId, event });
const mark = (index, status) =>
  entry('mark', { memberRefs: [passengers[index].memberRef], status });
const after = (...entries) => applyQueued([trip], entries)[0];
const northOfFirstStop = (metres, accuracy = 10) =>
  toFix(
    {
      latitude: trip.stops[0].lat + metres / 111_195,
      longitude: trip.stops[0].lng,
      speed: 8,
      accuracy,
    },
    0,
  );

it('leads through a trip one step at a time, dropping before boarding', () => {
  const day = [
    ['arrive', pass(0, 'arrived')],
    ['boardAll', mark(0, 'picked_up')],
    ['leave', pass(0, 'left')],
    ['arrive', pass(1, 'arrived')],
    ['dropAll', mark(0, 'dropped')],
    ['boardAll', mark(1, 'no_show')],
    ['leave', pass(1, 'left')],
    ['arrive', pass(2, 'arrived')],
    ['end', entry('end')],
  ];
  const steps = day.map(
    (_, done) => nextStep(after(...day.slice(0, done).map(([, made]) => made))).step,
  );
  expect(steps).toEqual(day.map(([step]) => step));
});

it('offers no bulk mark on a school trip', () => {
  expect(nextStep({ ...after(pass(0, 'arrived')), school: true })).toEqual({ step: 'markEach' });
});

it('keeps those who were driven past in view', () => {
  const later = after(pass(0, 'left'));
  expect(listLeftUnmarked(later, currentStop(later))).toEqual([passengers[0]]);
});

it('detects arriving and leaving, but not from a vague fix, nor with people unmarked', () => {
  expect(detectStopEvent(trip, northOfFirstStop(70))).toBe('arrived');
  expect(detectStopEvent(trip, northOfFirstStop(90))).toBeUndefined();
  expect(detectStopEvent(trip, northOfFirstStop(70, 500))).toBeUndefined();
  expect(detectStopEvent(after(pass(0, 'arrived')), northOfFirstStop(300))).toBeUndefined();
  const done = after(pass(0, 'arrived'), mark(0, 'picked_up'));
  expect(detectStopEvent(done, northOfFirstStop(120))).toBeUndefined();
  expect(detectStopEvent(done, { ...northOfFirstStop(300), speedKmh: 0 })).toBeUndefined();
  expect(detectStopEvent(done, northOfFirstStop(300))).toBe('left');
});

it('shows an action once when both the server and the queue hold it, and a failed one never', () => {
  const walkOn = entry('walkOn', { stopId: trip.stops[0].stopId });
  expect(applyAction(after(walkOn), walkOn).passengers).toHaveLength(3);
  expect(after({ ...walkOn, failure: { code: 'tripNotRunning' } })).toEqual(trip);
});

it('reads speeds in km/h, and -1 as unknown', () => {
  const place = { latitude: 30, longitude: 31 };
  expect(toFix({ ...place, speed: 10, heading: 0 }, 0)).toMatchObject({ speedKmh: 36, heading: 0 });
  expect(toFix({ ...place, speed: -1, heading: NaN }, 0)).toMatchObject({
    speedKmh: null,
    heading: null,
  });
});

it('totals those who rode, those who did not come, and only the cash that was taken', () => {
  const passengers = [
    aPassenger('Salma', { status: 'dropped', farePiastres: 2500, cashTaken: true }),
    aPassenger('Omar', { status: 'picked_up', farePiastres: 2500 }),
    aPassenger('Nour', { status: 'no_show', farePiastres: 2500 }),
    aPassenger('Hany'),
  ];
  expect(tripTotals(aTrip({ passengers }))).toEqual({ carried: 2, noShows: 1, cashPiastres: 2500 });
});
