import { openCity } from '@fleet/city';
import {
  brokenLimits,
  chainBuses,
  examplePlanSettings,
  officeWeek,
  riderIdsOf,
  straightM,
} from '@fleet/contracts';
import fc from 'fast-check';
import { PlanEditor } from '../plan-editor';
import { freshJob, joinShifts, splitByShift } from './plan-job';
import { openShift, searchShift } from './plan-shift';

const city = openCity('cairo');
const site = { lat: 30.0735, lng: 31.0175 };
const shifts = [
  {
    id: 'day',
    name: 'Day',
    startTime: '07:00',
    endTime: '15:00',
    days: officeWeek,
    rotatesWith: [],
  },
  {
    id: 'late',
    name: 'Late',
    startTime: '15:00',
    endTime: '23:00',
    days: officeWeek,
    rotatesWith: [],
  },
];
const unwatched = { onCost() {}, onCheckpoint() {}, shouldStop: () => false };

function inputsFor(people, settings = {}) {
  return {
    site,
    shifts,
    rotationFrom: null,
    settings: { ...examplePlanSettings, ...settings },
    people: people.map((each, id) => ({
      id: String(id),
      name: `P${id}`,
      shiftId: 'day',
      approximate: false,
      household: null,
      ...each,
    })),
  };
}

async function plan(inputs) {
  const job = freshJob(inputs);
  const outcomes = [];
  for (const task of splitByShift(job)) {
    outcomes.push(
      await searchShift(
        city,
        (await openShift(city, task)).prepared,
        { iterations: 200 },
        unwatched,
      ),
    );
  }
  return joinShifts(job, outcomes);
}

const anyHome = fc
  .tuple(fc.nat(1000), fc.nat(1000))
  .map(([north, east]) => ({ lat: 30.0 + north / 1e4, lng: 31.18 + east / 6e3 }));
const anyPeople = fc.array(
  fc.record({ home: fc.option(anyHome, { freq: 10 }), shiftId: fc.constantFrom('day', 'late') }),
  { minLength: 1, maxLength: 25, size: 'max' },
);
const dokki = { lat: 30.038, lng: 31.205 };

function expectEveryoneOnce({ lines, unplaced }, inputs) {
  expect([...lines.flatMap(riderIdsOf), ...unplaced.map(({ id }) => id)].sort()).toEqual(
    inputs.people.map(({ id }) => id).sort(),
  );
  for (const line of lines) {
    expect(line.toHome.stops.flatMap(({ riders }) => riders.map(({ id }) => id)).sort()).toEqual(
      riderIdsOf(line).sort(),
    );
  }
}

describe('planning a site', () => {
  it('accounts for everyone once, and keeps every limit both ways', () =>
    fc.assert(
      fc.asyncProperty(
        anyPeople,
        fc.integer({ min: 200, max: 800 }),
        fc.integer({ min: 40, max: 100 }),
        async (people, maxWalkM, maxRideMin) => {
          const inputs = inputsFor(people, { maxWalkM, maxRideMin });
          const result = await plan(inputs);
          expectEveryoneOnce(result, inputs);
          expect(
            result.lines.flatMap((line) => brokenLimits(line, result.lines, inputs.settings)),
          ).toEqual([]);
        },
      ),
      { seed: 1, numRuns: 15 },
    ));

  it('names the ride limit that would take someone in', async () => {
    const [left] = (await plan(inputsFor([{ home: dokki }], { maxRideMin: 10 }))).unplaced;
    expect(left.reason).toBe('rideTooLong');
    expect(
      (await plan(inputsFor([{ home: dokki }], { maxRideMin: left.neededRideMin }))).unplaced,
    ).toEqual([]);
  });

  it('uses a preferred stop, and keeps away from a forbidden one', async () => {
    const firstStop = async (settings) =>
      (await plan(inputsFor([{ home: dokki }], settings))).lines[0].toSite.stops[0];
    const usual = await firstStop({});
    const gate = { lat: dokki.lat + 0.002, lng: dokki.lng, name: 'Club gate' };
    expect((await firstStop({ preferredStops: [gate] })).name.en).toBe('Club gate');
    expect(
      straightM(await firstStop({ forbiddenStops: [{ ...usual, name: 'Market' }] }), usual),
    ).toBeGreaterThan(100);
  });

  it('gives siblings one stop, and lets one bus bring a shift in and take another home', async () => {
    const near = { lat: dokki.lat + 0.004, lng: dokki.lng };
    const { lines } = await plan(
      inputsFor([
        { home: dokki, household: 'a' },
        { home: near, household: 'a' },
        { home: dokki, shiftId: 'late' },
      ]),
    );
    expect(lines[0].toSite.stops).toHaveLength(1);
    expect(chainBuses(lines, shifts)).toEqual([{ inLine: 2, homeLine: 1, waitMin: 25 }]);
  });

  it('loses nobody through any run of edits', async () => {
    const inputs = inputsFor(
      fc.sample(anyHome, { seed: 2, numRuns: 14 }).map((home) => ({ home })),
      { maxRideMin: 120 },
    );
    const start = await plan(inputs);
    const anyEdit = fc.record({
      kind: fc.constantFrom('movePerson', 'takeOff', 'giveStop', 'moveStop', 'setVehicle', 'lock'),
      personId: fc.nat(13).map(String),
      line: fc.integer({ min: 1, max: 3 }),
      toLine: fc.constantFrom(undefined, 1, 2),
      stop: fc.nat(2),
      to: anyHome,
      vehicleType: fc.constantFrom('Sedan', 'Bus'),
    });
    fc.assert(
      fc.property(fc.array(anyEdit, { maxLength: 5 }), (edits) => {
        let result = start;
        for (const edit of edits) {
          try {
            result = new PlanEditor(city, inputs, result).apply(edit) as typeof start;
          } catch (error) {
            expect(['notFound', 'planLineFixed', 'planTooFarToWalk', 'planNoKerb']).toContain(
              error.code,
            );
          }
          expectEveryoneOnce(result, inputs);
        }
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
