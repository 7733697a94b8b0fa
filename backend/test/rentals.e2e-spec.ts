import { inboxApi, rentalsApi } from '@fleet/contracts';
import { TestApp, addOrganisations } from './support';

const wish = { category: 'van', count: 3, startDate: '2027-02-01', months: 12 };
let app: TestApp;
let operator;

beforeAll(async () => {
  app = await TestApp.start({ now: '2027-01-10T07:00:00Z' });
  operator = await app.person({ grant: { role: 'operator' } });
});
afterAll(() => app.close());

const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

async function requested() {
  const { admin } = await addOrganisations(app);
  const params = { id: (await admin.call(rentalsApi.create, { body: wish })).id };
  return {
    admin,
    params,
    offer: (monthPiastres) => operator.call(rentalsApi.offer, { params, body: { monthPiastres } }),
    accept: (monthPiastres) => admin.call(rentalsApi.accept, { params, body: { monthPiastres } }),
  };
}

it('is accepted only at the price on offer, and is then final', async () => {
  const { admin, params, offer, accept } = await requested();
  await refused(accept(20_000_00), 'requestMovedOn');
  await offer(20_000_00);
  await offer(22_000_00);
  await refused(accept(20_000_00), 'requestMovedOn');
  expect(await accept(22_000_00)).toMatchObject({
    state: 'accepted',
    offer: { totalPiastres: 22_000_00 * 3 * 12 },
  });
  await refused(offer(30_000_00), 'requestMovedOn');
  await refused(admin.call(rentalsApi.decline, { params }), 'requestMovedOn');
  expect((await operator.call(inboxApi.list, { query: {} })).items[0].kind).toBe('rentalAccepted');
});

it('can be declined by either side, and by no other company', async () => {
  const [ours, theirs] = [await requested(), await requested()];
  await ours.offer(20_000_00);
  await refused(theirs.admin.call(rentalsApi.decline, { params: ours.params }), 'notFound');
  await ours.admin.call(rentalsApi.decline, { params: ours.params });
  await operator.call(rentalsApi.decline, { params: theirs.params });
  await refused(ours.accept(20_000_00), 'requestMovedOn');
  expect((await theirs.admin.call(rentalsApi.list, { query: {} })).items).toMatchObject([
    { id: theirs.params.id, state: 'declined' },
  ]);
});

it('refuses a start in the past', async () => {
  const { admin } = await addOrganisations(app);
  const body = { ...wish, startDate: '2027-01-09' };
  await refused(admin.call(rentalsApi.create, { body }), 'rentalStartsInPast');
});
