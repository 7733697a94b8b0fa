import { randomUUID } from 'node:crypto';
import { createClient, queryKeyOf } from '@fleet/client';
import { authApi, inboxApi, tripsApi } from '@fleet/contracts';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { FakeSocket } from '../../../test/fake-socket';
import { server } from '../../../test/fake-server';
import { aLiveTrip, aPosition, aRide, aTrip, aUser, inS } from '../../../test/fixtures';
import { cut, layOut, openApp, press, type, welcome } from '../../../test/open-app';
import { phone } from '../../../test/phone';
import { client } from '../../api/client';
import { keepSavedQueries } from '../../api/saved-queries';
import { deviceStore } from '../../storage/device-store';
import { signInStore } from '../../storage/sign-in-store';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

async function openRide(user = aUser()) {
  const trip = aTrip({ state: 'started' });
  const ride = aRide(trip, { walkM: 120 });
  server.on(tripsApi.mine, [{ ...trip, ride }]).on(tripsApi.get, () => aLiveTrip(trip, ride));
  await openApp(user);
  await layOut();
  await press(/On the way/);
  await layOut();
  await screen.findByText('Waiting for the first position');
  return trip;
}

const hear = (position) => act(async () => void server.socket.emit('location', position));

const vehicleLatitude = () =>
  screen.getAllByTestId('marker').find((marker) => within(marker).queryByLabelText('Vehicle')).props
    .coordinate.latitude;

it('signs up into the keychain, and passes the name, the city gate and the role picker', async () => {
  welcome(aUser({ name: '', city: null, roles: ['rider', 'driver'] }));
  server.on(authApi.requestCode, { expiresInS: 300, resendInS: 30 });
  await openApp();
  await type('Mobile number or email', '0123');
  await press('Send code');
  await screen.findByText('Enter an Egyptian mobile number or an email address.');

  await type('Mobile number or email', '٠١٠٠١٢٣٤٥٦٧');
  await press('Send code');
  await type('Code', '١٢٣٤٥٦');
  await type('Full name', 'Mona Adel');
  await press('Continue');
  await press(/Alexandria/);
  await press(/Your line, your seat/);
  await layOut();
  await screen.findByText('No lines yet — ask your company code or request a vehicle');
  expect(JSON.parse(phone.keychain.get('fleet-app'))).toMatchObject({
    refreshToken: 'refresh',
    user: { name: 'Mona Adel', city: 'alexandria' },
  });
});

it('moves the marker with each point, and never back in time', async () => {
  const trip = await openRide();
  await hear(aPosition(trip, { lat: 30.088 }));
  await screen.findByText('At your stop in 6 min');
  await hear(aPosition(trip, { lat: 30.084, at: inS(1), etaS: [null, 290, 900] }));
  await hear(aPosition(trip, { lat: 30.089, at: inS(-20) }));
  await waitFor(() => expect(vehicleLatitude()).toBe(30.084));
  expect(screen.getByText('At your stop in 4 min')).toBeOnTheScreen();
});

it('tells a silent bus from being offline, and gives no ETA for either', async () => {
  const trip = await openRide();
  await hear(aPosition(trip, { at: inS(-180) }));
  await screen.findByText('Signal lost · updated 3 min ago');
  await cut();
  await screen.findByText('You are offline · updated 3 min ago');
  expect(screen.getByText('On the way')).toBeOnTheScreen();
});

it('has the trips after a restart with no connection, and nothing after signing out', async () => {
  const user = aUser();
  const trip = await openRide(user);
  await cut();
  const restarted = createClient({
    serverUrl: '',
    store: signInStore,
    language: 'en',
    socket: new FakeSocket(jest.fn()),
  });
  keepSavedQueries(restarted);
  await restarted.session.restore();
  restarted.live.close();
  expect(restarted.queries.getQueryData(queryKeyOf(tripsApi.mine))).toMatchObject([
    { id: trip.id },
  ]);

  await act(() => client.session.signOut());
  expect(deviceStore.list(`fleet/saved/${user.id}`)).toEqual([]);
});

it('lists notices by day with readable dates, and marks one read when it is opened', async () => {
  const values = { trip: 'Heliopolis', date: '2027-01-10', time: '07:20' };
  const notice = {
    id: randomUUID(),
    kind: 'tripDelayed',
    values,
    subject: null,
    createdAt: inS(0),
    read: false,
  };
  server.on(inboxApi.list, { items: [notice], total: 1, unread: 1 }).on(inboxApi.markRead);
  await openApp(aUser());
  await press('Menu (1)');
  await press(/Inbox/);
  await screen.findByText('Today');
  await press(/Sun 10 Jan/);
  await waitFor(() => expect(server.bodiesOf(inboxApi.markRead)).toEqual([{ ids: [notice.id] }]));
});

it('registers for push, and a tap on an alert opens its subject', async () => {
  Constants.expoConfig.extra.pushProjectId = 'project';
  const trip = aTrip({ state: 'cancelled', note: 'Ring Road closed' });
  server.on(inboxApi.registerDevice).on(tripsApi.get, aLiveTrip(trip, aRide(trip)));
  await openApp(aUser());
  await waitFor(() =>
    expect(server.bodiesOf(inboxApi.registerDevice)).toEqual([
      { token: 'ExponentPushToken[test]' },
    ]),
  );
  await act(async () => phone.tapPush({ subject: { type: 'trip', id: trip.id } }));
  await layOut();
  await screen.findByText(/Ring Road closed/);
  expect(screen.getByRole('button', { name: 'Find the next bus' })).toBeEnabled();
});
