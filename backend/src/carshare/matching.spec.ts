import { straightM } from '@fleet/contracts';
import fc from 'fast-check';
import { type Commuter, canShare, hasVehicle, matchCommuters } from './matching';

const person = (id: string, northKm = 0, more = {}): Commuter => ({
  id,
  officeId: 'office',
  lat: 30 + northKm / 111.2,
  lng: 31,
  arriveMinute: 540,
  canDrive: false,
  ...more,
});
const driver = { canDrive: true };
const lineUps = (groups) => groups.map(({ members }) => members.map(({ id }) => id).join(''));

const crowds = fc
  .array(
    fc.record({
      lat: fc.integer({ min: 0, max: 50 }).map((step) => 30 + step / 1000),
      lng: fc.integer({ min: 0, max: 50 }).map((step) => 31 + step / 1000),
      officeId: fc.constantFrom('north', 'south'),
      arriveMinute: fc.integer({ min: 510, max: 560 }),
      canDrive: fc.nat(3).map((draw) => draw === 0),
    }),
    { maxLength: 40, size: 'max' },
  )
  .map((people) => people.map((fields, index) => ({ ...fields, id: `p${index}` })));
const seeded = { seed: 8, numRuns: 150 };

const saved = (groups) => groups.map((group, index) => ({ ...group, id: `g${index}` }));
const without = (groups, gone) =>
  groups.map((group) => ({ ...group, members: group.members.filter((one) => one !== gone) }));

function expectSound(people: Commuter[], groups) {
  const placed = groups.flatMap(({ members }) => members);
  expect(new Set(placed).size).toBe(placed.length);
  const brokenPairs = groups.flatMap(({ members }) =>
    members.filter((a) =>
      members.some(
        (b) =>
          a.officeId !== b.officeId ||
          straightM(a, b) > 3000 ||
          Math.abs(a.arriveMinute - b.arriveMinute) > 20,
      ),
    ),
  );
  expect(brokenPairs).toEqual([]);
  expect(groups.filter(({ members }) => members.length < 2 || members.length > 4)).toEqual([]);

  const left = people.filter((one) => !placed.includes(one));
  const couldRide = left.filter(
    (one) =>
      left.some((other) => other !== one && canShare(one, other)) ||
      groups.some(({ members }) => members.length < 4 && members.every((m) => canShare(m, one))),
  );
  expect(couldRide).toEqual([]);
}

it('makes groups within every limit, and leaves out nobody who could ride', () => {
  fc.assert(
    fc.property(crowds, (people) => expectSound(people, matchCommuters(people, []))),
    seeded,
  );
});

it('after someone leaves, stays sound and breaks up no other group that has a vehicle', () => {
  fc.assert(
    fc.property(crowds, fc.nat(), (people, draw) => {
      const gone = people[draw % people.length];
      const before = saved(matchCommuters(people, []));
      const rest = people.filter((one) => one !== gone);
      const after = matchCommuters(rest, without(before, gone));
      expectSound(rest, after);
      for (const group of before.filter((one) => hasVehicle(one) && !one.members.includes(gone)))
        expect(after.find(({ id }) => id === group.id).members).toEqual(
          expect.arrayContaining(group.members),
        );
    }),
    seeded,
  );
});

it('changes nothing when nothing has changed', () => {
  fc.assert(
    fc.property(crowds, (people) => {
      const groups = saved(matchCommuters(people, []));
      expect(lineUps(matchCommuters(people, groups))).toEqual(lineUps(groups));
    }),
    seeded,
  );
});

it('holds every pair to 3 km, not only each person and the driver', () => {
  const people = [person('a', 0, driver), person('b', -1.9), person('c', 2)];
  expect(lineUps(matchCommuters(people, []))).toEqual(['ab']);
});

it('allows 20 minutes and not 21, across midnight too', () => {
  const at = (arriveMinute) => person('a', 0, { arriveMinute });
  expect(canShare(at(540), at(560))).toBe(true);
  expect(canShare(at(540), at(561))).toBe(false);
  expect(canShare(at(1430), at(5))).toBe(true);
});

it('keeps a group whose driver left only if the company gave it a vehicle', () => {
  const members = [person('a'), person('b')];
  const [bare] = matchCommuters(members, [{ id: 'g', members, hasCompanyVehicle: false }]);
  const [given] = matchCommuters(members, [{ id: 'g', members, hasCompanyVehicle: true }]);
  expect([bare.id, hasVehicle(bare)]).toEqual([null, false]);
  expect([given.id, hasVehicle(given)]).toEqual(['g', true]);
});
