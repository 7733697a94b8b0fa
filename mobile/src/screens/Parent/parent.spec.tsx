import { childrenApi, membersApi, tripsApi } from '@fleet/contracts';
import { screen } from '@testing-library/react-native';
import { server } from '../../../test/fake-server';
import { aRide, aTrip, aUser, inS } from '../../../test/fixtures';
import { openApp, press } from '../../../test/open-app';

const child = { id: 'child', name: 'Laila Adel', school: 'Nile School' };

async function openChildren() {
  server.on(childrenApi.list, [child]).on(childrenApi.events, []);
  await openApp(aUser({ roles: ['parent'] }));
}

it("keeps showing the day's drop-off once the trip is over", async () => {
  const trip = aTrip({ state: 'completed' }, Date.now());
  const ride = aRide(trip, { childId: child.id, status: 'dropped', statusAt: inS(0) });
  server
    .on(membersApi.mine, [{ childId: child.id, state: 'active' }])
    .on(tripsApi.mine, [{ ...trip, ride }]);
  await openChildren();
  expect(await screen.findByText(/^Dropped off at \d\d:\d\d\s+No trip/)).toBeTruthy();
});

it('asks only for a code to put a child without a line on one', async () => {
  await openChildren();
  await press(/Not on a line/);
  await press('Join a school line');
  expect(await screen.findByLabelText("Child's name")).toHaveDisplayValue('Laila Adel');
  expect(screen.getByLabelText('School')).toHaveDisplayValue('Nile School');
});
