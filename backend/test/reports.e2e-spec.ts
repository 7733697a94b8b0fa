import { calendarApi, drivingApi, reportsApi, tripControlApi } from '@fleet/contracts';
import { parse } from 'papaparse';
import { TestApp } from './support';
import { addCommute, addOrganisations } from './support/commute';

const month = '2027-01-15';
let app: TestApp;
let commute: Awaited<ReturnType<typeof addCommute>>;

/** Drives a trip with these marks for Salma and Omar, and ends it this many minutes behind its plan. */
async function drive(date: string, marks: string[], lateMin: number, note?: string) {
  const { trip, start, driver, action, stopIds } = commute;
  const { id, plannedStartAt, plannedEndAt } = await trip(date);
  app.clock.set(plannedStartAt);
  await start(id);
  const seats = await app.db.seat.findMany({ where: { tripId: id }, orderBy: { name: 'desc' } });
  app.clock.advance(120);
  for (const [index, status] of marks.entries()) {
    await driver.call(drivingApi.mark, {
      body: { ...action(id), stopId: stopIds[0], memberRefs: [seats[index].id], status },
    });
  }
  app.clock.set(new Date(plannedEndAt.getTime() + lateMin * 60_000));
  await driver.call(drivingApi.end, { body: { ...action(id), note } });
}

beforeAll(async () => {
  app = await TestApp.start({ now: '2027-01-10T03:00:00Z' });
  const departures = [
    { direction: 'toSite', days: [0, 1, 2, 3, 4], departTime: '07:00', validTo: '2027-01-18' },
  ];
  commute = await addCommute(app, { name: '=Heliopolis', seats: 4, departures });
  const { admin, dispatcher, join, trip } = commute;
  await join(0, 'Salma Adel');
  await join(0, 'Omar Nabil');
  await admin.call(calendarApi.add, {
    body: { kind: 'holiday', name: 'Day off', fromDate: '2027-01-17', toDate: '2027-01-17' },
  });
  await app.settle();

  await drive('2027-01-10', ['picked_up', 'picked_up'], 5);
  await drive('2027-01-11', ['picked_up', 'no_show'], 18);
  await drive('2027-01-12', [], -20, 'Engine');
  await dispatcher.call(tripControlApi.cancel, {
    body: { tripIds: [(await trip('2027-01-13')).id], note: 'Fog' },
  });
});
afterAll(() => app.close());

it('gives the company and the partner the same statement', async () => {
  const report = await commute.admin.call(reportsApi.month, { query: { month } });

  expect(report.total).toMatchObject({
    planned: 6,
    run: 2,
    cutShort: 1,
    cancelled: 1,
    upcoming: 2,
    amountPiastres: 100_000,
    punctuality: 0.5,
    occupancy: 3 / 8,
    noShowShare: 0.25,
  });
  expect(report.lines).toMatchObject([
    { name: '=Heliopolis', ratePiastres: 50_000, suggestsReplan: false },
  ]);
  expect(report.days.map(({ date }) => date.slice(-2))).toEqual([
    '10',
    '11',
    '12',
    '13',
    '14',
    '18',
  ]);
  expect(await commute.dispatcher.call(reportsApi.month, { query: { month } })).toEqual(report);
  expect(
    (await commute.admin.call(reportsApi.month, { query: { month: '2026-12-31' } })).lines,
  ).toEqual([]);
});

it('lists who was late because of the bus, and who did not show up', async () => {
  const list = async (kind, paging = {}) =>
    commute.admin.call(reportsApi.incidents, { query: { month, kind, ...paging } });
  const late = await list('late');

  expect(late.items.map(({ date, cause }) => `${date.slice(-2)} ${cause}`)).toEqual([
    '13 noBus',
    '13 noBus',
    '12 cutShort',
    '12 cutShort',
    '11 late',
  ]);
  expect(await list('late', { offset: 4, limit: 1 })).toMatchObject({
    total: 5,
    items: [{ name: 'Salma', lateS: 18 * 60 }],
  });
  expect(await list('late', { offset: 25 })).toEqual({ total: 5, items: [] });
  expect((await list('noShows')).items).toMatchObject([{ name: 'Omar', date: '2027-01-11' }]);
});

it('shows other companies and partners nothing, and refuses a driver', async () => {
  const { admin, dispatcher } = await addOrganisations(app);
  const query = { month, lineId: commute.line.id };
  for (const stranger of [admin, dispatcher]) {
    expect((await stranger.call(reportsApi.month, { query })).lines).toEqual([]);
    expect(
      (await stranger.call(reportsApi.incidents, { query: { ...query, kind: 'late' } })).total,
    ).toBe(0);
  }
  await expect(commute.driver.call(reportsApi.month, { query })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

it('exports each table, with amounts in pounds and a total', async () => {
  const read = async (table: string) => {
    const response = await fetch(
      `${app.url}/api/reports/export?month=${month}&table=${table}&format=csv`,
      { headers: { authorization: `Bearer ${commute.admin.accessToken}` } },
    );
    return parse<Record<string, string>>(await response.text(), { header: true }).data;
  };

  expect(await read('statement')).toMatchObject([
    { Line: "'=Heliopolis", Run: '2', 'Rate (EGP)': '500' },
    { Line: 'Total', 'Amount (EGP)': '1000' },
  ]);
  expect((await read('trips')).map((row) => row['Amount (EGP)'])).toEqual([
    '500',
    '500',
    '0',
    '0',
    '0',
    '0',
  ]);
  expect(await read('noShows')).toMatchObject([{ Name: 'Omar', 'Planned time': '07:00' }]);
});
