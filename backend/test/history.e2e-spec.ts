import { drivingApi, historyApi, trackingApi } from '@fleet/contracts';
import { TestApp, addCommute, addOrganisations } from './support';

const sunday = '2027-01-10';
const query = { fromDate: '2026-10-13', toDate: sunday };
let app: TestApp;
let commute, tripId;

beforeAll(async () => {
  app = await TestApp.start({ now: `${sunday}T05:00:00Z` });
  commute = await addCommute(app, { name: '=Heliopolis' });
  tripId = (await commute.trip(sunday)).id;
  await commute.start(tripId);
  const points = [50, 72, 190, 61].map((speedKmh, step) => ({
    lat: 30.093 - step * 0.0007,
    lng: 31.315,
    speedKmh,
    at: app.clock.inSeconds(step * 5).toISOString(),
  }));
  app.clock.advance(60);
  await commute.driver.call(trackingApi.sendBacklog, { body: { tripId, points } });
  await commute.driver.call(drivingApi.end, { body: commute.action(tripId) });
});
afterAll(() => app.close());

it('replays a trip whose max speed is its highest point', async () => {
  const { points, maxSpeedKmh } = await commute.dispatcher.call(historyApi.replay, {
    params: { id: tripId },
  });
  expect([points.map(({ speedKmh }) => speedKmh), maxSpeedKmh]).toEqual([[50, 72, 61], 72]);
});

it('lists and exports at most 90 days, with names kept as text', async () => {
  expect(await commute.dispatcher.call(historyApi.list, { query })).toMatchObject({
    total: 1,
    items: [{ id: tripId }],
  });
  const { bytes } = await commute.admin.call(historyApi.export, { query });
  expect(bytes.toString()).toMatch(
    /2027-01-10,"'=Heliopolis",\w+,Hossam,completed,07:00,07:00,07:01,0.2,72$/,
  );
  await expect(
    commute.dispatcher.call(historyApi.list, { query: { ...query, fromDate: '2026-10-12' } }),
  ).rejects.toMatchObject({ code: 'rangeTooLong' });
});

it("keeps a partner's history from other partners", async () => {
  const { dispatcher } = await addOrganisations(app);
  expect(
    (await dispatcher.call(historyApi.list, { query: { ...query, vehicleId: commute.vehicle.id } }))
      .total,
  ).toBe(0);
  await expect(
    dispatcher.call(historyApi.replay, { params: { id: tripId } }),
  ).rejects.toMatchObject({ status: 404 });
});
