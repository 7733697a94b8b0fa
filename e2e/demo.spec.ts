import {
  addServiceDays,
  cairoDate,
  canStartAt,
  drivingApi,
  historyApi,
  tripsApi,
} from '@fleet/contracts';
import { button, shown } from './line';
import { describeInBrowser, waitFor } from './support';

describeInBrowser(
  'the sample data',
  (stage) => {
    it('has a simulated bus on its way to the sample rider, at any hour', async () => {
      const page = await stage.open('/app/?sample=rider');
      await shown(page, /^Live$/).waitFor();
      await shown(page, /^Simulated$/).waitFor();
      await button(page, /^Seat booking/).click();
      await button(page, 'Find seats').click();
      await shown(page, /seats left/).waitFor();
    });

    it.each(['cairo', 'alexandria'])(
      'gives the %s accounts a trip to start, a child and a history',
      async (city) => {
        const [driver, parent, partner] = [
          await stage.sample('driver', city),
          await stage.sample('parent', city),
          await stage.sample('partner', city),
        ];
        await waitFor(async () =>
          (await driver.call(drivingApi.trips)).trips.some(
            (trip) => trip.state === 'scheduled' && canStartAt(trip, Date.now()),
          ),
        );
        expect((await parent.call(tripsApi.mine))[0].ride.childId).not.toBeNull();
        const toDate = addServiceDays(cairoDate(new Date()), -1);
        const query = { fromDate: addServiceDays(toDate, -7), toDate };
        await waitFor(
          async () =>
            (await partner.call(historyApi.list, { query })).items.some(
              ({ maxSpeedKmh }) => maxSpeedKmh > 0,
            ),
          120,
        );
        expect(stage.server.process.output).not.toMatch(/"level":(50|60)/);
      },
    );
  },
  { samples: true },
);
