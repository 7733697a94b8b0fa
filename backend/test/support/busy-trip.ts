import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  addServiceDays,
  bookingsApi,
  drivingApi,
  locationEvent,
  membersApi,
  tripControlApi,
  tripRoom,
} from '@fleet/contracts';
import { Outbox } from '../../../mobile/src/outbox/outbox';
import { type TestApp, waitFor } from '../../src/testing';
import { addBookableLine, corridor, request } from './booking';
import { openClient } from './real-client';

function memoryStore() {
  const kept = new Map();
  return {
    find: (key) => kept.get(key),
    list: () => [],
    save: (key, value) => void kept.set(key, value),
    remove: (key) => void kept.delete(key),
    removeAll: () => null,
  };
}

/**
 * A running trip with the phone's own outbox and client at `url`. Its driver reports, marks and
 * writes, a rider watches, and others book tomorrow's trip, trying again until they get an answer.
 */
export async function startBusyTrip(app: TestApp, url: string, watcherUrl = url) {
  const line = await addBookableLine(app, { seats: 60 });
  const stopId = line.stopIds.toSite[0];
  const rider = await app.person();
  await rider.call(membersApi.join, { body: { code: line.code, stopId } });
  const driver = await app.person({ grant: { role: 'driver', partnerId: line.partnerId } });
  const crew = { driverId: driver.id, vehicleId: await line.addVehicle(60) };
  const startAt = new Date().toISOString();
  await line.owner.call(tripControlApi.addRun, {
    body: { lineId: line.id, direction: 'toSite', startAt, forMembers: true, ...crew },
  });
  const { id: tripId } = await app.db.trip.findFirstOrThrow({ where: crew });
  const seat = await app.db.seat.findFirstOrThrow({ where: { tripId } });
  const action = (seq) => ({ tripId, clientId: randomUUID(), at: new Date().toISOString(), seq });
  await driver.call(drivingApi.start, { body: action(1) });

  const [phone, watcher] = [
    await openClient(app, driver, url),
    await openClient(app, rider, watcherUrl),
  ];
  const outbox = new Outbox({
    userId: driver.id,
    store: memoryStore(),
    link: phone.live,
    onDelivered: () => null,
  });
  const heard: string[] = [];
  watcher.live.join(tripRoom(tripId));
  watcher.live.on(locationEvent, ({ at }) => heard.push(at));

  const made = { points: [], marks: [], messages: [], bookings: [] };
  // A trip keeps one point a second, so these start in the past and each takes the next second.
  const firstMs = Math.floor(Date.now() / 1000) * 1000 - 3600_000;
  function report() {
    const at = new Date(firstMs + made.points.length * 1000).toISOString();
    made.points.push(at);
    outbox.addPoint({ tripId, ...corridor[0], speedKmh: 0, at });
  }

  function work() {
    report();
    outbox.add('mark', (seq) => {
      const status = made.marks.length % 2 ? 'pending' : 'picked_up';
      const body = { ...action(seq), stopId, memberRefs: [seat.id], status } as const;
      made.marks.push(body.clientId);
      return body as never;
    });
    const text = `Message ${made.messages.length}`;
    made.messages.push(text);
    outbox.add('message', () => ({ threadId: tripId, clientId: randomUUID(), text }));
  }

  const journey = await line.journey(addServiceDays(app.clock.today(), 2));
  async function book(booker) {
    const body = { legs: [request(journey)] };
    const booking = () => booker.call(bookingsApi.book, { body });
    const [{ id }] = await waitFor<{ id: string }[]>(
      () => booking().catch((error) => (error.status < 500 ? Promise.reject(error) : null)),
      90,
    );
    made.bookings.push(id);
  }

  async function readStored() {
    const where = { tripId };
    const fixes = await app.db.locationFix.findMany({ where, orderBy: { at: 'asc' } });
    const marks = await app.db.pickupEvent.findMany({ where, orderBy: { seq: 'asc' } });
    const messages = await app.db.message.findMany({
      where: { threadId: tripId },
      orderBy: { number: 'asc' },
    });
    const seats = await app.db.seat.findMany({ where: { tripId: journey.tripId, memberId: null } });
    return {
      points: fixes.map(({ at }) => at.toISOString()),
      marks: marks.map(({ clientId }) => clientId),
      messages: messages.map(({ text }) => text),
      bookings: seats.map(({ id }) => id).sort(),
    };
  }

  return {
    watcher,
    /** Does `fault` in the midst of writes, and checks that each is stored once and in order. */
    async survives(fault: () => Promise<unknown>) {
      const bookers = await Promise.all(Array.from({ length: 6 }, () => app.person()));
      const bookings = [];
      let faulting;
      for (const [step, booker] of bookers.entries()) {
        work();
        bookings.push(book(booker.at(url)));
        await sleep(15);
        if (step === 3) faulting = fault();
      }
      await Promise.all([faulting, ...bookings]);
      await waitFor(async () => {
        if (outbox.entries.getState().some(({ failure }) => !failure)) return false;
        const stored = await app.db.locationFix.count({ where: { tripId } });
        return stored === made.points.length;
      }, 90);
      expect(await readStored()).toEqual({ ...made, bookings: made.bookings.toSorted() });
    },
    /** Waits until the rider's marker moves again. */
    async isWatched() {
      const from = made.points.length;
      await waitFor(async () => {
        report();
        await sleep(300);
        return made.points.indexOf(heard.at(-1)) >= from;
      }, 90);
    },
    close() {
      outbox.close();
      for (const client of [phone, watcher]) client.live.close();
    },
  };
}
