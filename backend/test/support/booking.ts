import { randomUUID } from 'node:crypto';
import { type JourneyDto, bookingsApi, drivingApi, inboxApi, trackingApi } from '@fleet/contracts';
import { type BookableLine, corridor } from '../../src/testing/bookable-line';
import type { TestApp, TestPerson } from '.';

export * from '../../src/testing/bookable-line';

export const request = (journey: JourneyDto, waitlist = false) => ({
  ...journey,
  clientId: randomUUID(),
  waitlist,
});

export async function book(rider: TestPerson, journey: JourneyDto, waitlist = false) {
  const [seat] = await rider.call(bookingsApi.book, {
    body: { legs: [request(journey, waitlist)] },
  });
  return seat;
}

export const view = (rider: TestPerson, { id }: { id: string }) =>
  rider.call(bookingsApi.get, { params: { id } });

export const cancel = (rider: TestPerson, { id }: { id: string }) =>
  rider.call(bookingsApi.cancel, { params: { id } });

export const noticeKinds = async (person: TestPerson) =>
  (await person.call(inboxApi.list)).items.map(({ kind }) => kind);

export const refusal = (code: string) => expect.objectContaining({ code });

/** The driver's actions on one trip to the site, each made at the app's present time. */
export function drive(app: TestApp, line: BookableLine, tripId: string) {
  let seq = 0;
  const action = () => ({
    tripId,
    clientId: randomUUID(),
    at: app.clock.now().toISOString(),
    seq: ++seq,
  });
  const stopIds = line.stopIds.toSite;
  return {
    start: () => line.driver.call(drivingApi.start, { body: action() }),
    end: () => line.driver.call(drivingApi.end, { body: action() }),
    report: (order: number) =>
      line.driver.call(trackingApi.send, {
        body: { tripId, ...corridor[order], speedKmh: 0, at: action().at },
      }),
    pass: (order: number, event: 'arrived' | 'left') =>
      line.driver.call(drivingApi.passStop, {
        body: { ...action(), stopId: stopIds[order], event },
      }),
    mark: (seat: { id: string }, status: 'no_show' | 'picked_up' | 'pending', order = 0) =>
      line.driver.call(drivingApi.mark, {
        body: { ...action(), stopId: stopIds[order], memberRefs: [seat.id], status },
      }),
  };
}
