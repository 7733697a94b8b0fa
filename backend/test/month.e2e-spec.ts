import { randomUUID } from 'node:crypto';
import {
  cairoInstant,
  calendarApi,
  chatApi,
  drivingApi,
  officeWeek,
  reportsApi,
  serviceDates,
  trackingApi,
  tripControlApi,
  weekdayOf,
} from '@fleet/contracts';
import fc from 'fast-check';
import { TestApp, addCommute, addOrganisations, cairoStops } from './support';
import { PatchyPhone } from './support/patchy-phone';

// To stay quick, each line runs one day a week, and one in six also goes home.
// FULL_MONTH=1 runs them all both ways on all five days.
function departuresOf(index: number) {
  const days = process.env.FULL_MONTH ? officeWeek : [index % 5];
  return [
    { direction: 'toSite', days, departTime: '07:00' },
    { direction: 'toHome', days, departTime: '17:00' },
  ].slice(0, process.env.FULL_MONTH || index % 6 === 0 ? 2 : 1);
}

const [vehicles, holiday, ratePiastres] = [60, '2027-02-15', 50_000];
const dates = serviceDates('2027-02-01', '2027-02-28');
const departMinute = { toSite: 7 * 60, toHome: 17 * 60 };

const rolls = fc.sample(fc.noBias(fc.nat(9999)), { seed: 6, numRuns: 50_000 });
const seeded = (from: number) => () => rolls[from++ % rolls.length] / 10_000;
const random = seeded(0);

/** What the drivers and the dispatcher did, counted apart from the server. */
const tally = { planned: 0, run: 0, cutShort: 0, cancelled: 0, notRun: 0, boarded: 0, noShows: 0 };
const happened = { swaps: 0, offlineDays: 0 };
const logs = new Map<string, { marks: string[]; statuses: object; texts: string[] }>();
const phones = new Map<string, PatchyPhone>();
let app: TestApp;
let organisations;
const lines = [];

function phoneOf(driver) {
  if (!phones.has(driver.id))
    phones.set(driver.id, new PatchyPhone(driver, seeded(phones.size * 311)));
  return phones.get(driver.id);
}

/** Queues one trip's work on the driver's phone. */
async function drive(line, driver, trip) {
  const [phone, tripId] = [phoneOf(driver), trip.id];
  const log = { marks: [], statuses: {}, texts: [] };
  logs.set(tripId, log);
  const after = (minutes: number) => new Date(+trip.plannedStartAt + minutes * 60_000);
  const refs = trip.seats.map(({ id }) => id);
  const mark = (memberRefs: string[], status: string, minutes: number) => {
    const action = line.action(tripId, after(minutes));
    phone.add(drivingApi.mark, { ...action, stopId: trip.stops[0].stopId, memberRefs, status });
    for (const ref of memberRefs) {
      log.marks.push(`${action.seq} ${ref} ${status}`);
      log.statuses[ref] = status;
    }
  };

  phone.add(drivingApi.start, line.action(tripId, after(0)));
  mark(refs, 'picked_up', 3);
  // A correction, made after the phone's clock was put back.
  if (random() < 0.15) mark([refs[0]], 'no_show', 2);
  for (let count = random() < 0.2 ? 3 : 0; count > 0; count--) {
    log.texts.push(`رسالة ${count}`);
    phone.add(chatApi.send, { threadId: tripId, clientId: randomUUID(), text: log.texts.at(-1) });
  }
  if (random() < 0.1) {
    const { lat, lng } = trip.stops[0];
    const points = [2, 0, 1].map((at) => ({
      lat,
      lng,
      speedKmh: 30 + at,
      at: after(at).toISOString(),
    }));
    phone.add(trackingApi.sendBacklog, { tripId, points });
    Object.assign(log, { maxSpeedKmh: 32 });
  }
  const note = random() < 0.02 ? 'Flat tyre' : undefined;
  phone.add(drivingApi.end, { ...line.action(tripId, after(30)), note });

  tally[note ? 'cutShort' : 'run']++;
  for (const status of Object.values(log.statuses))
    tally[status === 'no_show' ? 'noShows' : 'boarded']++;
}

/** One direction of one day. Returns the phones that stay offline until the night. */
async function runWave(date: string, direction: 'toSite' | 'toHome', spares) {
  const { dispatcher } = organisations;
  const isDue = (each) => each.direction === direction && each.days.includes(weekdayOf(date));
  const due = date === holiday ? [] : lines.filter(({ departures }) => departures.some(isDue));
  const [free, online, offline] = [[...spares], [], []];
  app.clock.set(cairoInstant(date, departMinute[direction] - 30));
  for (const line of due) {
    const { id } = await line.trip(date, direction);
    const luck = random();
    tally.planned++;
    if (luck < 0.02) {
      await dispatcher.call(tripControlApi.cancel, { body: { tripIds: [id], note: 'No bus' } });
      tally.cancelled++;
    } else if (luck < 0.04) tally.notRun++;
    else {
      const spare = luck < 0.1 && free.pop();
      if (spare) {
        await dispatcher.call(tripControlApi.swap, { params: { id }, body: spare.crew });
        happened.swaps++;
      }
      const { driver } = spare || line;
      const trip = await app.db.trip.findUniqueOrThrow({
        where: { id },
        include: { stops: { orderBy: { order: 'asc' } } },
      });
      const seats = await app.db.seat.findMany({ where: { tripId: id }, orderBy: { name: 'asc' } });
      expect(seats).toHaveLength(2);
      await drive(line, driver, { ...trip, seats });
      (luck > 0.95 ? offline : online).push(phoneOf(driver));
    }
  }
  app.clock.advance(3600);
  await Promise.all(online.map((phone) => phone.flush()));
  happened.offlineDays += offline.length;
  return offline;
}

beforeAll(async () => {
  app = await TestApp.start({ now: cairoInstant('2027-01-31', 23 * 60) });
  organisations = await addOrganisations(app);
  for (let index = 0; index < vehicles; index++) {
    const departures = departuresOf(index);
    const line = await addCommute(app, {
      organisations,
      departures,
      stops: cairoStops.slice(0, 3),
    });
    await line.join(0, 'Amal Zaki');
    await line.join(0, 'Bassem Nour');
    lines.push({ ...line, departures });
  }
  const spares = [await organisations.addCrew(), await organisations.addCrew()];

  for (const date of dates) {
    if (weekdayOf(date) === 0) await app.runJob('schedule-trips');
    // Decreed at a week's notice, when its trips already exist.
    if (date === '2027-02-08') {
      const body = { kind: 'holiday', name: 'By decree', fromDate: holiday, toDate: holiday };
      await organisations.admin.call(calendarApi.add, { body });
      await app.settle();
    }
    const offline = [
      ...(await runWave(date, 'toSite', spares)),
      ...(await runWave(date, 'toHome', spares)),
    ];
    // The server gives their trips up as not run before these phones come back.
    app.clock.set(cairoInstant(date, 23 * 60));
    await app.runJob('close-forgotten-trips');
    for (const phone of offline) await phone.flush();
  }
}, 3_600_000);

afterAll(async () => {
  phones.forEach((phone) => phone.close());
  await app.close();
});

it('met every kind of trouble', () => {
  const faults = [...phones.values()].map((phone) => phone.faults);
  const counts = {
    ...tally,
    ...happened,
    drops: faults.reduce((sum, { drops }) => sum + drops, 0),
    repeats: faults.reduce((sum, { repeats }) => sum + repeats, 0),
  };
  expect(Object.entries(counts).filter(([, count]) => count === 0)).toEqual([]);
});

it('has every mark once, and each passenger as the driver last marked them', async () => {
  const trips = await app.db.trip.findMany({
    where: { pickups: { some: {} } },
    include: { pickups: true },
  });
  expect(trips).toHaveLength(logs.size);
  for (const { id, pickups, maxSpeedKmh } of trips) {
    const log = logs.get(id);
    const marks = pickups.map(({ seq, memberRef, status }) => `${seq} ${memberRef} ${status}`);
    const current = pickups
      .filter((mark) => mark.current)
      .map((mark) => [mark.memberRef, mark.status]);
    expect(marks.sort()).toEqual(log.marks.toSorted());
    expect(current.sort()).toEqual(Object.entries(log.statuses).sort());
    expect(maxSpeedKmh).toBe(log['maxSpeedKmh'] ?? 0);
  }
});

it('has every message once, in the order it was written', async () => {
  const written = [...logs].filter(([, { texts }]) => texts.length);
  for (const [id, { texts }] of written) {
    const thread = await organisations.dispatcher.call(chatApi.list, { params: { id } });
    expect(thread.map(({ text }) => text)).toEqual(texts);
  }
  expect(await app.db.message.count()).toBe(written.length * 3);
});

it('gives company and partner the statement that the drivers counted', async () => {
  for (const reader of [organisations.admin, organisations.dispatcher]) {
    const { total } = await reader.call(reportsApi.month, { query: { month: dates[0] } });
    expect(total).toMatchObject({
      ...tally,
      upcoming: 0,
      amountPiastres: tally.run * ratePiastres,
    });
  }
});
